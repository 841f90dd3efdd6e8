import { execFileSync } from 'node:child_process';

function runAutolinking(command, platform) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** The names of the packages whose native code a build for `platform` would contain. */
export function listLinkedPackages(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]),
  ];
}
