// These packages ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@noble',
  'd3-.*',
  'internmap',
  'delaunator',
  'robust-predicates',
  'supercluster',
  'kdbush',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [
    '<rootDir>/test/ardupilot/',
    '<rootDir>/test/e2e/',
    '<rootDir>/test/recordings/',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 120_000,
};
