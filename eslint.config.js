import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'tests/**',
  'domain/src/testing/**',
  '*.config.ts',
];

function forbidDirectories(...directories) {
  return {
    regex: `^((\\.\\./)+|@reading-focus/)(${directories.join('|')})(/|$)`,
    message:
      'Imports run one way: tests and bench → dev → frontend and backend → domain.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const FRONTEND_PATTERNS = [
  forbidDirectories('backend', 'dev', 'tests', 'bench'),
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import each icon from lucide-react-native/icons/<name>; the root adds 2.6 MB.',
  },
];

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/dist/',
    '**/.expo/',
    'frontend/ios/',
    'frontend/android/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['frontend/src/**', 'dev/app/**'].map(
      directory => `${directory}/*.{ts,tsx}`,
    ),
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['dev/**/*.{ts,tsx}'], forbidDirectories('tests', 'bench')),
  restrictImports(
    ['backend/**/*.ts'],
    forbidDirectories('frontend', 'dev', 'tests', 'bench'),
  ),
  restrictImports(['frontend/**/*.{ts,tsx}'], ...FRONTEND_PATTERNS),
  restrictImports(
    ['frontend/src/{screens,components}/**/*.{ts,tsx}'],
    ...FRONTEND_PATTERNS,
    {
      regex: '^axios$|async-storage|/services/storage/|/infrastructure/',
      message:
        'A view calls a hook or a store action, never the network, storage or an adapter.',
    },
  ),
  {
    ...restrictImports(
      ['domain/**/*.ts'],
      forbidDirectories('frontend', 'backend', 'dev', 'tests', 'bench'),
      {
        regex: '^(node:|react|express|pg$|axios$)',
        message: 'domain/ does no I/O and imports no framework.',
      },
    ),
    ignores: TEST_FILES,
  },
);
