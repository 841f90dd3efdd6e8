// Puts CanvasKit, the build of Skia for browsers, among the preview's static files.
const { copyFileSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, 'public', fileName),
  );
}
