// Runs test/native twice: as iOS and as Android.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
  'd3-dsv',
];

module.exports = {
  // With a cold cache, a file's first test also compiles the whole app.
  testTimeout: 400_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro finds a marker's @3x file by its plain name, and Jest does not.
    moduleNameMapper: { '^(\\./\\w+)\\.png$': ['$1@3x.png'] },
  })),
};
