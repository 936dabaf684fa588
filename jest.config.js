const moduleNameMapper = {'^@/(.*)$': '<rootDir>/src/$1'};
const transform = {
  '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
  '\\.(ttf|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
};
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@exodus',
  'lucide-react-native',
  'nativewind',
  'uuid',
  'flatbush',
  'flatqueue',

  'metar-taf-parser',
  'suncalc',
  'magvar',
];
const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform,
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
const NODE_TEST_PATTERN = '/(src/domain|dev|test/projects)/.*\\.test\\.ts$';

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testRegex: NODE_TEST_PATTERN,
      moduleNameMapper,
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '<rootDir>/test/jest/environment.js',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [NODE_TEST_PATTERN],
      moduleNameMapper: {
        '\\.(svg|css)$': '<rootDir>/test/jest/EmptyComponent.js',
        ...moduleNameMapper,
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    },
  ],
};
