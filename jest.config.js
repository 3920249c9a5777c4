const {
  REACT_NATIVE_DIRECTORIES,
  SEPARATE_DIRECTORIES,
} = require('./test/support/testDirectories');

// These packages ship Flow or rely on Expo's Babel preset.
const BABEL_PACKAGES = [
  'react-native',
  'react-native-(ble-plx|blob-util|tcp-socket|udp)',
  '@react-native/.*',
  '(jest-)?expo.*',
  '@expo.*',
];

// These packages ship ES modules or JSX, but no Flow.
const TYPESCRIPT_PACKAGES = [
  'react-native-(?!ble-plx|blob-util|tcp-socket|udp)[^/]*',
  '@react-native-[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@noble',
  'd3-[^/]*',
  'internmap',
  'delaunator',
  'robust-predicates',
  'supercluster',
  'kdbush',
  'flatqueue',
  'react-error-boundary',
  'uuid',
];

// These and their tests need no Babel plugin: neither worklets on a UI thread nor a hoisted `jest.mock`.
const TYPESCRIPT_DIRECTORIES = [
  'dev',
  'models',
  'protocols',
  'services',
  'translation',
];

const ROOT_PATTERN = __dirname.replace(/[^\w/]/g, '\\$&');
const TYPESCRIPT_TRANSFORMER =
  '<rootDir>/test/support/typescriptTransformer.js';

const toPathPatterns = directories =>
  directories.map(directory => `<rootDir>/test/${directory}/`);

const common = {
  clearMocks: true,
  restoreMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    [`/node_modules/(${TYPESCRIPT_PACKAGES.join('|')})/.*\\.(mjs|[jt]sx?)$`]:
      TYPESCRIPT_TRANSFORMER,
    [`^${ROOT_PATTERN}/(test/)?(${TYPESCRIPT_DIRECTORIES.join('|')})/.*\\.ts$`]:
      TYPESCRIPT_TRANSFORMER,
    // Without the engine, the preset compiles classes and async functions down to ES5, unlike on the phone.
    '\\.[jt]sx?$': [
      'babel-jest',
      {caller: {name: 'metro', platform: 'ios', engine: 'hermes'}},
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...BABEL_PACKAGES, ...TYPESCRIPT_PACKAGES].join('|')})/)`,
    // Large, and already CommonJS.
    '/react-native/Libraries/Renderer/implementations/',
    '/expo/virtual/streams',
  ],
  // Reading a global inside Jest's sandbox is many times slower than reading a variable.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'DataView',
    'Error',
    'Float32Array',
    'Float64Array',
    'Infinity',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'Set',
    'String',
    'Uint8Array',
    'Uint8ClampedArray',
  ],
};

module.exports = {
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: toPathPatterns([
        ...SEPARATE_DIRECTORIES,
        ...REACT_NATIVE_DIRECTORIES,
      ]),
    },
    {
      ...common,
      displayName: 'react-native',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/support/setUpReactNative.ts',
      ],
      setupFilesAfterEnv: [
        ...common.setupFilesAfterEnv,
        '<rootDir>/test/support/resetReactNative.ts',
      ],
      testMatch: toPathPatterns(REACT_NATIVE_DIRECTORIES).map(
        directory => `${directory}**/*.test.{ts,tsx}`,
      ),
    },
  ],
  testTimeout: 120_000,
};
