import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const DEVELOPMENT_CODE = {regex: '(^|/)(dev|__tests__)/', message: 'Only dev/ and tests import dev/.'};
const PARENT_DIRECTORIES = {
  regex: '^\\.\\./\\.\\./',
  message: 'Import by root-relative path, such as src/theme.',
};
const SERVER_CODE = {
  regex: '^(functions/|firebase-(admin|functions)|luxon|node:)',
  message: 'This is server code.',
};
const APP_CODE = {regex: '^(src/|@?react|firebase/)', message: 'This is app code.'};
const FIREBASE = {regex: '^firebase/', message: 'Firebase calls belong in src/networking/.'};
const USER_INTERFACE = {
  regex: '^src/(components|routes)/',
  message: 'Screens import this layer, not the reverse.',
};
const HOOKS = {regex: '^src/hooks/', message: 'Hooks import this layer, not the reverse.'};
const DEVICE_LIBRARIES = {
  regex:
    '^(src/device/native|@notifee/|@dr\\.pogodin/|@react-native-(clipboard|community|documents)/|' +
    'react-native-(app-auth|geolocation|image-picker|keychain|maps|mmkv|nitro|pdf|share|video|vision-camera|webview))',
  message: 'Device libraries belong in src/device/native/; use the interfaces of src/device/.',
};

// These work in Chromium and Node, so no test would fail.
const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'localStorage', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: 'React Native does not define it on every platform.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
    },
    {
      selector: 'Property[key.name="timeZone"]',
      message: 'The time zones of Hermes are unreliable; format with UtcOffsets.',
    },
    {
      selector: 'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]',
      message: 'A length of 0 is rendered, which is an error outside Text; compare it with 0.',
    },
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_CODE, PARENT_DIRECTORIES, ...patterns]}],
    },
  };
}

export default [
  {ignores: ['android/', 'ios/', 'build/', 'functions/lib/', '.dev-data/', 'screenshots/']},
  eslint.configs.recommended,
  ...typescript.configs.recommended,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true, allowHigherOrderFunctions: true},
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {__dirname: 'readonly', module: 'writable', process: 'readonly', require: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['src/**', 'domain/**'], rules: PHONE_RULES},
  {files: ['__tests__/**'], ...jest.configs['flat/recommended']},

  // Imports run one way: screens → hooks → store, networking, sync, device → domain; and functions → domain.
  restrictImports(['index.js'], []),
  restrictImports(['src/**'], [SERVER_CODE, FIREBASE, DEVICE_LIBRARIES]),
  restrictImports(['src/hooks/**'], [SERVER_CODE, FIREBASE, DEVICE_LIBRARIES, USER_INTERFACE]),
  restrictImports(
    ['src/{store,sync,device,utils,theme}/**'],
    [SERVER_CODE, FIREBASE, DEVICE_LIBRARIES, USER_INTERFACE, HOOKS],
  ),
  restrictImports(['src/networking/**'], [SERVER_CODE, DEVICE_LIBRARIES, USER_INTERFACE, HOOKS]),
  restrictImports(['src/device/native/**'], [SERVER_CODE, USER_INTERFACE, HOOKS]),
  restrictImports(['domain/**'], [SERVER_CODE, APP_CODE]),
  restrictImports(['functions/**'], [APP_CODE]),
];
