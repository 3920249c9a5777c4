const fs = require('node:fs');

const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const tseslint = require('typescript-eslint');

const ADAPTER_INTERFACES = 'adapters/*.ts';
const LAYERS = {
  models: 'models/**',
  adapters: ADAPTER_INTERFACES,
  native: 'adapters/native/**',
  protocols: 'protocols/**',
  services: 'services/**',
  components: 'components/**',
  stylesheets: 'stylesheets/**',
  translation: 'translation/**',
  assets: 'assets/**',
  app: 'App.tsx',
  dev: 'dev/**',
  test: 'test/**',
};

const ALLOWED_IMPORTS = {
  models: [],
  adapters: ['models'],
  native: ['models', 'adapters', 'assets'],
  protocols: ['models', 'adapters'],
  services: ['models', 'adapters', 'protocols'],
  stylesheets: ['models'],
  translation: ['models'],
  assets: [],
  components: [
    'models',
    'adapters',
    'services',
    'stylesheets',
    'translation',
    'assets',
  ],
  app: [
    'models',
    'adapters',
    'services',
    'components',
    'stylesheets',
    'translation',
  ],
};

/** A directory may import only the ones before it. */
const DIRECTORY_ORDER = {
  services: [
    'common',
    'planner',
    'alerts',
    'database',
    'echogram',
    'scans',
    'waters',
    'core',
    'connection',
    'sonar',
    'depthMap',
    'terrain',
    'boat',
    'rods',
    'catches',
    'firmware',
    'map',
    'areas',
    'casting',
    'transfer',
    'background',
  ],
  components: [
    'generic',
    'queries',
    'saveSpot',
    'echogram',
    'map',
    'terrain',
    'devices',
    'autopilot',
    'casting',
    'catches',
    'rods',
    'alerts',
    'transfer',
    'records',
    'mapScreen',
    'live',
    'settings',
    'app',
  ],
};

const directoryZones = Object.entries(DIRECTORY_ORDER).flatMap(
  ([root, names]) => {
    for (const entry of fs.readdirSync(`${__dirname}/${root}`, {
      withFileTypes: true,
    })) {
      if (entry.isDirectory() && !names.includes(entry.name)) {
        throw new Error(`Add ${root}/${entry.name} to DIRECTORY_ORDER`);
      }
    }
    return names.slice(0, -1).map((name, index) => ({
      target: `${root}/${name}/**`,
      from: names.slice(index + 1).map(later => `${root}/${later}/**`),
    }));
  },
);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: LAYERS[layer],
  from: Object.keys(LAYERS)
    .filter(
      other => other !== layer && other !== 'app' && !allowed.includes(other),
    )
    .map(other => LAYERS[other]),
}));

const PHONE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'expo-audio',
  'expo-file-system',
  'expo-file-system/legacy',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-sqlite',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-udp',
  'react-native-yamap-plus',
];

function restrictImports(paths) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [{regex: '^node:'}, {regex: '/App$', caseSensitive: true}],
      },
    ],
  };
}

module.exports = tseslint.config(
  {ignores: ['android', 'ios', '**/.expo', 'coverage']},
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...directoryZones]},
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'components/**', 'dev/**/*.tsx', 'adapters/**/*.tsx'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['App.tsx', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement > JSXExpressionContainer > Literal, JSXText[value=/^ +$/]',
          message:
            'React Native reports an error for a string outside Text, even a space.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'components/**', 'stylesheets/**', 'translation/**'],
    rules: restrictImports(PHONE_LIBRARIES),
  },
  {
    files: ['models/**', ADAPTER_INTERFACES, 'protocols/**', 'services/**'],
    rules: restrictImports([
      ...PHONE_LIBRARIES,
      'react-native',
      {name: 'react', allowTypeImports: true},
    ]),
  },
  {
    files: ['**/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off'},
  },
  {files: ['test/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['test/**'],
    ignores: ['test/adapters/**', 'test/support/setUpReactNative.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['mock', 'doMock', 'resetModules'].map(property => ({
          object: 'jest',
          property,
          message:
            'In `npm test`, the files outside test/adapters share a module registry.',
        })),
      ],
    },
  },
);
