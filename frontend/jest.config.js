const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'uuid',
  'three',
  'clipper2-ts',
  'polylabel',
  'tinyqueue',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mockNativeModules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
