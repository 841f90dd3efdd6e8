// Usage: node scripts/serve-preview.mjs PORT
// Serves the exported preview. `expo serve` would answer a route such as /history with 404.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve('dist/preview');
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

createServer((request, response) => {
  const { pathname } = new URL(request.url, 'http://localhost');
  const requestedPath = path.join(EXPORT_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
}).listen(Number(process.argv[2]), '127.0.0.1');
