// Generates the native projects in a temporary directory and checks what they ask of the system.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import { listLinkedPackages } from './autolinking.mjs';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'marzano-prebuild-'));
const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

before(() => {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', projectDirectory, '--no-install'], { stdio: 'pipe' });
});

after(() => rmSync(projectDirectory, { recursive: true }));

function readPlist(fileName) {
  const xml = readFileSync(path.join(projectDirectory, 'ios/Marzano', fileName), 'utf8');
  return { ...plist.default.parse(xml) };
}

async function readPermissions(filePath) {
  const { manifest } = await readAndroidManifestAsync(filePath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => $);
}

test('iOS has entitlements for time-sensitive notifications and the Live Activity only', () => {
  assert.deepEqual(readPlist('Marzano.entitlements'), {
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': ['group.app.marzano'],
  });
});

test('iOS asks for no background mode and no protected resource of its own', () => {
  const keys = Object.keys(readPlist('Info.plist'));
  // The development client adds this key, and its build phase strips it from a release.
  assert.deepEqual(
    keys.filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    ['NSLocalNetworkUsageDescription'],
  );
});

test('iOS supports Live Activities', () => {
  assert.equal(readPlist('Info.plist').NSSupportsLiveActivities, true);
});

test('Android and the linked packages ask for the expected permissions only', async () => {
  const manifestPaths = listLinkedPackages('android')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const declarations = (
    await Promise.all([manifestPath, ...manifestPaths].map(readPermissions))
  ).flat();
  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
  }

  assert.deepEqual([...names].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('Android asks for SCHEDULE_EXACT_ALARM only before USE_EXACT_ALARM exists', async () => {
  const declaration = (await readPermissions(manifestPath)).find(
    (permission) => permission['android:name'] === 'android.permission.SCHEDULE_EXACT_ALARM',
  );
  assert.equal(declaration['android:maxSdkVersion'], '32');
});

test('Android keeps the database out of cloud backups', async () => {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});
