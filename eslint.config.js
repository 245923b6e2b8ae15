const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const PURE_FILES = ['src/{payroll,payslip,backup,records,export}/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|scripts)/',
  message: 'Production code must not import dev or test code; pass stand-ins through `services`.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the subpath: Metro bundles every module that a barrel file exports.',
  allowTypeImports: true,
};
const PLATFORM_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react|@reduxjs)|/(store|screens|components|hooks|services|database|navigation|theme)/',
  message: 'Pure modules must not import React, Expo, the store, services or the database.',
};
const DATABASE_IMPORTS = {
  regex: '^drizzle-orm|^expo-sqlite|/database/',
  message: 'Screens and components reach the database through thunks.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns] }] };
}

module.exports = defineConfig([
  { ignores: ['build/', '**/dist/', 'android/', 'ios/', '**/.expo/', 'dev/public/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // The type checker covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js', 'plugins/**'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(),
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        { name: 'WebAssembly', message: 'Hermes has no WebAssembly.' },
        { name: 'crypto', message: 'Hermes has no crypto global.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|formatToParts)$/]',
          message: 'Hermes does not implement this method on every platform.',
        },
        {
          selector: "Property[key.name='textTransform']",
          message: 'textTransform maps the Turkish i to I instead of İ.',
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  { files: PURE_FILES, ignores: TEST_FILES, rules: restrictImports(PLATFORM_IMPORTS) },
  { files: ['src/{screens,components}/**'], ignores: TEST_FILES, rules: restrictImports(DATABASE_IMPORTS) },
]);
