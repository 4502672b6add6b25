const shippedUntranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@expo',
  '@gorhom',
  '@metrc',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `node_modules/(?!(${shippedUntranspiled.join('|')})/)`,
  ],
  // The first test of a run also waits for React Native to be transpiled.
  testTimeout: 120_000,
};
