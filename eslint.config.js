const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A feature may import those before it. */
const LAYERED_FEATURES = [
  'account',
  'billing',
  'preferences',
  'tags',
  'sessions',
  'stats',
  'timer',
  'sync',
];
/** These may import the layered features, and only routes import them. */
const LEAF_FEATURES = ['history', 'settings', 'export', 'import', 'backup', 'onboarding'];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function createFeatureZone(feature, allowedFeatures) {
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...allowedFeatures].map((name) => `./${name}`),
    message: 'See the feature order in eslint.config.js; a route can pass the value in.',
  };
}

const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  { target: './src/shared', from: './src/features' },
  { target: ['./src/shared', './src/features', './src/platform'], from: './src/app' },
  {
    target: ['./src/app', './src/features', './src/shared', './src/root.tsx'],
    from: './src/platform',
    message: 'Only an entry imports src/platform. Use useServices().',
  },
  ...LAYERED_FEATURES.map((feature, index) =>
    createFeatureZone(feature, LAYERED_FEATURES.slice(0, index)),
  ),
  ...LEAF_FEATURES.map((feature) => createFeatureZone(feature, LAYERED_FEATURES)),
];

/** Metro bundles a whole barrel: 2 MB for lucide, 600 KB for zod, 237 KB for date-fns. */
const barrelImports = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/NAME.' },
  { name: 'date-fns', message: 'Import date-fns/NAME.' },
  { name: 'zod', message: 'Import zod/mini.' },
].map((barrel) => ({ ...barrel, allowTypeImports: true }));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'dev/public',
    'dist',
    'ios',
    'server',
    'src/shared/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc reports these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  // A `jest.mock` factory cannot use imports.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright requires an object pattern even from a fixture that depends on no other.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
