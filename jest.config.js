const SUPPORT = '<rootDir>/__tests__/support/jest';

const ESBUILD_TRANSFORMER = `${SUPPORT}/esbuildTransformer.js`;

/** These paths under node_modules hold ES modules, which Jest cannot load uncompiled. */
const ES_MODULE_PATHS = [
  '@?firebase/.*(esm/|\\.esm\\.js|\\.rn\\.js|\\.mjs)',
  '@react-navigation/|standard-navigation/',
  // The dependencies of pdfkit.
  '(@noble|brotli|dfa|fontkit|linebreak|png-js|restructure|unicode-properties|unicode-trie)/',
].join('|');

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  // Resolves the root-relative import paths, such as domain/time.
  modulePaths: ['<rootDir>'],
};

const nodeOptions = {
  ...sharedOptions,
  transform: {'\\.(m?js|tsx?)$': ESBUILD_TRANSFORMER},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PATHS})`],
};

const reactNativeOptions = {
  ...sharedOptions,
  // Projects with one id share a transform cache.
  id: 'fieldwatt-react-native',
  preset: '@react-native/jest-preset',
  testEnvironment: 'node',
  testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
  resolver: `${SUPPORT}/resolver.js`,
  transform: {
    [`node_modules/(${ES_MODULE_PATHS}).*(?<!\\.png)$`]: ESBUILD_TRANSFORMER,
    '\\.(m?js|tsx?)$': `${SUPPORT}/babelTransformer.js`,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    '/__tests__/support/jest/.*\\.js$',
    `node_modules/(?!react-native|@react-native|@shopify/flash-list|${ES_MODULE_PATHS})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [`${SUPPORT}/setUpReactNative.ts`],
};

// These tests share the Functions emulator, its one project and its clock.
const serialOptions = {runner: `${SUPPORT}/serialRunner.js`};

module.exports = {
  // A timer or socket that a library leaves open must not keep the emulators running.
  forceExit: true,
  maxWorkers: '50%',
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testRegex: '__tests__/(domain|src|dev|indexes|native)/.*\\.test\\.ts$',
    },
    {...reactNativeOptions, displayName: 'component', testRegex: '__tests__/(src|dev)/.*\\.test\\.tsx$'},
    {...nodeOptions, displayName: 'server', testRegex: '__tests__/(functions|rules)/.*\\.test\\.ts$'},
    {
      ...reactNativeOptions,
      ...serialOptions,
      displayName: 'app',
      testRegex: '__tests__/(app|acceptance)/.*\\.test\\.tsx?$',
      setupFiles: [...reactNativeOptions.setupFiles, `${SUPPORT}/setUpXmlHttpRequest.js`],
    },
    {
      ...nodeOptions,
      ...serialOptions,
      displayName: 'e2e',
      testRegex: '__tests__/(e2e|release)/.*\\.test\\.ts$',
    },
  ],
};
