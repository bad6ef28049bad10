const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const TOOLING = { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'src must not import tooling.' };
const ROUTES = { regex: '^(\\.\\./)+app/', message: 'Imports run app → components → store.' };
const COMPONENTS = { ...ROUTES, regex: '^(\\.\\./)+components/' };
const FRAMEWORKS = {
  regex: '^(@?react|@?expo|zustand|(\\.\\./)+(services|state)/)',
  message: 'This part of the store must run without React and Expo.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
};

function restrictImports(files, patterns, ignores = []) {
  return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers this rule, which parses every imported package.
      'import/namespace': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/app/**'], [TOOLING]),
  restrictImports(['src/components/**'], [TOOLING, ROUTES, ICON_BARREL]),
  restrictImports(['src/store/**'], [TOOLING, ROUTES, COMPONENTS]),
  restrictImports(
    ['src/store/**'],
    [TOOLING, ROUTES, COMPONENTS, FRAMEWORKS],
    ['src/store/{services,state}/**'],
  ),
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '^(aria-label|label|title|subtitle|message|hint|error|placeholder)$',
              '.*(Label|Hint)$',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['src/components/**'],
    ignores: ['src/components/ui/*[pP]alette.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in a palette module of src/components/ui.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
