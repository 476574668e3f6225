import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = ['App.js', 'index.js', '{navigation,providers,screens,components,lib}/**/*.js'];
const NODE = ['{dev,test,bench,scripts}/**/*.js', '*.config.{js,cjs}'];

const noTooling = { regex: '(^|/)(dev|test|bench|scripts)/', message: 'The release must build without this folder.' };
const noClient = { regex: '/backend/(client|requests)$', message: 'Only repositories talk to Supabase.' };
const noBarrels = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import the subpath: Metro bundles the whole barrel.',
}));
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { paths: noBarrels, patterns }] });

export default defineConfig([
  globalIgnores(['dist', '.expo', '.local', 'screenshots', 'test-results']),
  expo,
  {
    rules: {
      'import/named': 'error',
      // The resolver does not read packages' "exports"; Metro and Node report those imports themselves.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
    settings: { 'import/ignore': ['node_modules', '\\.(png|webp|ttf|json|wasm|css)$'] },
  },
  { files: APP, ignores: ['**/*.test.js'], rules: restrictImports(noTooling, noClient) },
  {
    files: ['lib/**/*Repository.js', 'lib/backend/*.js'],
    ignores: ['**/*.test.js'],
    rules: restrictImports(noTooling),
  },
  {
    files: ['{navigation,screens,components}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours come from lib/theme/tokens.' },
      ],
    },
  },
  { files: NODE, languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'test/{api,native}/**'], languageOptions: { globals: globals.jest } },
  { files: ['supabase/functions/**/*.js'], languageOptions: { globals: { Deno: 'readonly' } } },
]);
