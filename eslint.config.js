const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const barrelImports = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path; the barrel adds megabytes to the bundle.',
}));
const toolingImports = {
  regex: '(^|/)(dev|test|e2e|tools)/',
  message: 'Production code imports no dev, test or tool code.',
};
const featureImports = {
  regex: '(^@|\\.\\.)/features/',
  message: 'Shared layers do not import features.',
};
const platformImports = {
  regex: '^@?(react|expo|zustand)|(^@|\\.\\.)/(ui|i18n|storage|services|api(?!/generated/types))/',
  message: 'src/core imports only pure code and generated types.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server/', 'src/api/generated/', '**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', '{app,src,dev,tools}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.tsx', '{app,src}/**'],
    rules: {
      // Hermes lacks these, which neither Jest nor the browser preview reveals.
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property }),
        ),
        { property: 'toSorted' },
      ],
    },
  },
  restrictImports(['index.tsx', '{app,src}/**'], [toolingImports]),
  restrictImports(['src/{ui,i18n,api,storage,services}/**'], [toolingImports, featureImports]),
  restrictImports(['src/core/**'], [toolingImports, featureImports, platformImports]),
]);
