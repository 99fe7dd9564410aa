// These packages publish JSX, Flow or ES modules for React Native.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'socket.io-client',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test/app'],
  globalSetup: '<rootDir>/test/app/support/buildMapPage.cjs',
  setupFiles: ['<rootDir>/test/app/support/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/configureTests.js'],
  moduleNameMapper: {
    // The CommonJS build does not export the transport that the fake network extends.
    '^socket.io-client$':
      '<rootDir>/node_modules/socket.io-client/build/esm/index.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
