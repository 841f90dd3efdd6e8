const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship ES modules or Flow, matched by the prefix of their name. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@shopify',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  // Reading a global through Jest's sandbox is slow, and Drizzle and React read these constantly.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Object', 'Set', 'Symbol'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(displayName, preset, otherPlatform) {
  return {
    ...sharedOptions,
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: ['**/*.test.tsx', `!**/*.${otherPlatform}.test.tsx`],
    testEnvironment: '<rootDir>/test/jest/nativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/nativeSetup.js'],
  };
}

module.exports = {
  // The first test of a run transforms React Native and every route.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/jest/environment.js',
    },
    createNativeProject('ios', iosPreset, 'android'),
    createNativeProject('android', androidPreset, 'ios'),
  ],
};
