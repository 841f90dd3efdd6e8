// Checks the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { describe, test } from 'node:test';

import { listLinkedPackages } from './autolinking.mjs';

const LOCK_SCREEN_PACKAGES = { ios: 'expo-widgets', android: 'react-native-notify-kit' };
const NATIVE_DIRECTORIES = { ios: ['ios', 'apple'], android: ['android'] };
const MAX_ANDROID_BYTECODE_BYTES = 6_800_000;

function findExportedFile(platform, extension) {
  const directory = `dist/native/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return fileName && `${directory}/${fileName}`;
}

function listBundledSources(platform) {
  return JSON.parse(readFileSync(findExportedFile(platform, '.map'), 'utf8')).sources;
}

function getPackageName(source) {
  return /^\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
}

for (const platform of ['ios', 'android']) {
  describe(platform, () => {
    const sources = listBundledSources(platform);
    const bundledPackages = [...new Set(sources.map(getPackageName).filter(Boolean))];
    const linkedPackages = listLinkedPackages(platform);

    test('the bundle holds nothing from dev/, test/, e2e/ or bench/', () => {
      assert.ok(sources.includes('/src/root.tsx'));
      const developmentSources = sources.filter((source) =>
        /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./.test(source),
      );
      assert.deepEqual(developmentSources, []);
    });

    test('autolinking finds every bundled package that has native code', () => {
      const unlinkedPackages = bundledPackages.filter(
        (name) =>
          !linkedPackages.includes(name) &&
          NATIVE_DIRECTORIES[platform].some((directory) =>
            existsSync(`node_modules/${name}/${directory}`),
          ),
      );
      assert.deepEqual(unlinkedPackages, []);
    });

    test('only its own lock-screen library is bundled and linked', () => {
      const isLockScreenPackage = (name) => Object.values(LOCK_SCREEN_PACKAGES).includes(name);
      const expected = [LOCK_SCREEN_PACKAGES[platform]];
      assert.deepEqual(bundledPackages.filter(isLockScreenPackage), expected);
      assert.deepEqual(linkedPackages.filter(isLockScreenPackage), expected);
    });

    test("Skia's install script has put its binaries in place", () => {
      assert.ok(existsSync(`node_modules/@shopify/react-native-skia/libs/${platform}`));
    });
  });
}

test('the Android bytecode is within its size limit', (context) => {
  const bytecodePath = findExportedFile('android', '.hbc');
  if (!bytecodePath) return context.skip('exported with --no-bytecode');
  const { size } = statSync(bytecodePath);
  context.diagnostic(`Android bytecode: ${size} bytes, limit ${MAX_ANDROID_BYTECODE_BYTES}`);
  assert.ok(size <= MAX_ANDROID_BYTECODE_BYTES);
});
