const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

const NEVER_IN_SOURCE = ['**/dev/**', '**/test/**', '**/device/**'];
const ABOVE_COMPONENTS = [...NEVER_IN_SOURCE, '**/screens/**'];
const ABOVE_STORE = [...ABOVE_COMPONENTS, '**/components/**', '**/hooks/**'];
const ABOVE_SERVICES = [...ABOVE_STORE, '**/store/**'];
const ABOVE_DOMAIN = [...ABOVE_SERVICES, '**/services/**', 'react*', 'i18next'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build', '.dev-data', '.venv', 'coverage', 'test-results'],
  rules: { 'no-undef': 'error', 'react/react-in-jsx-scope': 'off' },
  overrides: [
    forbidImports(['App.js', 'src/**'], NEVER_IN_SOURCE),
    forbidImports(['src/components/**', 'src/hooks/**'], ABOVE_COMPONENTS),
    forbidImports(['src/store/**'], ABOVE_STORE),
    forbidImports(['src/services/**'], ABOVE_SERVICES),
    forbidImports(['src/domain/**'], ABOVE_DOMAIN),
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['dev/**', 'test/browser/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
