const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer imports only from the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'modals', 'hooks'],
  ['api', 'atoms', 'platform'],
  ['domain'],
  ['generated'],
];

const SOURCE_RESTRICTIONS = [
  {
    regex: '^(\\.\\.?/)+(dev|test|benchmarks)/',
    message: 'src/ never imports development code.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import from lucide-react-native/icons/<name>: Metro does not tree-shake.',
  },
];

const NATIVE_RESTRICTION = {
  regex:
    '^(@/platform/native|react-native-(maps|pdf|config|share|keychain|device-info)$|@dr.pogodin/|@react-native-documents/|@react-native-community/geolocation|@sayem314/)',
  message: 'Use PlatformServices; only src/platform/native imports this.',
};

// Dependencies pull in Node's types, so the `lib` setting alone accepts most of these.
const MISSING_API_MESSAGE =
  'Hermes or React Native lacks this API, or implements only part of it.';
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'process',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'URL',
];
const MISSING_PROPERTIES = [
  ...['formatToParts', 'groupBy', 'throwIfAborted', 'toSorted'].map(
    property => ({property}),
  ),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
  {object: 'AbortSignal'},
];

function createImportRule(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...SOURCE_RESTRICTIONS, ...patterns]},
      ],
    },
  };
}

function createLayerRestriction(layerIndex) {
  const directories = LAYERS.slice(0, layerIndex).flat().join('|');
  return {
    regex: `^(@/|(\\.\\./)+)(${directories})(/|$)`,
    message: 'Imports point one way: see docs/architecture.md.',
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'src/generated/',
      'dev/.storage/',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      // NativeWind classes are the norm; an inline style carries a calculated value.
      'react-native/no-inline-styles': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: {
        jest: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
      },
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({name, message: MISSING_API_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(api => ({
          ...api,
          message: MISSING_API_MESSAGE,
        })),
      ],
    },
  },
  createImportRule(['App.tsx', 'src/**'], [NATIVE_RESTRICTION]),
  createImportRule(
    ['src/screens/**'],
    [
      NATIVE_RESTRICTION,
      {
        regex: '^(@/screens/|(\\.\\./)+\\w+Screen(/|$))',
        message: 'No screen imports another screen.',
      },
    ],
  ),
  createImportRule(
    ['src/{components,modals,hooks}/**'],
    [NATIVE_RESTRICTION, createLayerRestriction(1)],
  ),
  createImportRule(
    ['src/{api,atoms,platform}/**'],
    [NATIVE_RESTRICTION, createLayerRestriction(2)],
  ),
  createImportRule(['src/platform/native/**'], [createLayerRestriction(2)]),
  createImportRule(
    ['src/domain/**'],
    [
      createLayerRestriction(3),
      {
        regex: '^(react|jotai|@react|@shopify)',
        message: 'src/domain is pure TypeScript.',
      },
    ],
  ),
];
