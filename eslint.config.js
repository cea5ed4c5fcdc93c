const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { configs: typescript } = require('typescript-eslint');

const DOMAIN = 'supabase/functions/_shared/domain';
const LAYERS = ['app', 'features', 'context', 'components', 'lib'];
const APP = LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);
const TESTS = ['**/*.test.{ts,tsx}', '__tests__/**'];
const FEATURES = readdirSync(`${__dirname}/features`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')} → @domain.`,
  })),
  { target: 'supabase', from: LAYERS },
  { target: LAYERS, from: 'supabase', except: ['functions/_shared/domain'] },
  { target: DOMAIN, from: 'supabase', except: ['functions/_shared/domain'] },
  { target: [...LAYERS, 'supabase'], from: 'scripts' },
  {
    target: [...LAYERS, 'supabase', 'scripts'],
    from: ['dev', 'bench', '__tests__'],
    message: 'Shipped code works with dev/ deleted.',
  },
  ...FEATURES.map((feature) => ({
    target: ['app', ...FEATURES.filter((it) => it !== feature).map((it) => `features/${it}`)],
    from: `features/${feature}`,
    except: ['index.ts'],
    message: 'Features meet only through index.ts.',
  })),
];

const barrels = ['lucide-react-native', 'lodash', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: the barrel brings the whole library into the bundle.',
}));

const supabaseAccess = {
  group: ['@supabase/*', '@/lib/backend/client', '@/lib/backend/calls'],
  message: 'Only api.ts files, lib/ and the session provider touch Supabase.',
};

const rulesOf = (configs) => Object.assign({}, ...configs.map((config) => config.rules));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.local', 'bench/out', 'test-results', '**/*.generated.ts']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // The type checkers resolve imports, Deno's included.
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@domain}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...rulesOf(typescript.strict),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [...APP, '{bench,dev,scripts}/**/*.ts'],
    ignores: [...TESTS, '**/*.deno.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: barrels, patterns: [supabaseAccess] }] },
  },
  {
    files: ['lib/**', 'features/*/api.ts', 'context/session/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: barrels }] },
  },
]);
