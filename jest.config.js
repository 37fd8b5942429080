const SUPPORT = '<rootDir>/__tests__/support/jest';

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  // Resolves the root-relative import paths, such as domain/time.
  modulePaths: ['<rootDir>'],
};

const nodeOptions = {
  ...sharedOptions,
  transform: {'\\.tsx?$': `${SUPPORT}/esbuildTransformer.js`},
};

const reactNativeOptions = {
  ...sharedOptions,
  preset: '@react-native/jest-preset',
  testEnvironment: 'node',
  testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
  resolver: `${SUPPORT}/resolver.js`,
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {plugins: [`${__dirname}/__tests__/support/jest/dynamicImportPlugin.js`]},
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|@shopify/flash-list|@firebase/util|standard-navigation)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [`${SUPPORT}/setUpReactNative.ts`],
};

// These tests share the Functions emulator, its one project and its clock.
const serialOptions = {runner: `${SUPPORT}/serialRunner.js`};

module.exports = {
  maxWorkers: '50%',
  testTimeout: 120_000,
  projects: [
    {...nodeOptions, displayName: 'unit', testRegex: '__tests__/(domain|src|dev|indexes)/.*\\.test\\.ts$'},
    {...reactNativeOptions, displayName: 'component', testRegex: '__tests__/(src|dev)/.*\\.test\\.tsx$'},
    {...nodeOptions, displayName: 'server', testRegex: '__tests__/(functions|rules)/.*\\.test\\.ts$'},
    {
      ...reactNativeOptions,
      ...serialOptions,
      displayName: 'app',
      testRegex: '__tests__/(app|acceptance)/.*\\.test\\.tsx?$',
    },
    {...nodeOptions, ...serialOptions, displayName: 'e2e', testRegex: '__tests__/e2e/.*\\.test\\.ts$'},
  ],
};
