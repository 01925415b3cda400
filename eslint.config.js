const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts'];

/** The directories of `src/` that each layer may import besides its own. */
const SHARED_UI_DEPENDENCIES = ['store', 'services', 'design', 'i18n', 'domain'];
const LAYER_DEPENDENCIES = {
  navigation: ['app', 'components', 'hooks', ...SHARED_UI_DEPENDENCIES],
  // `navigation` is restricted to type imports in these three layers by a separate rule.
  app: ['navigation', 'components', 'hooks', ...SHARED_UI_DEPENDENCIES],
  components: ['navigation', 'hooks', ...SHARED_UI_DEPENDENCIES],
  hooks: ['navigation', 'components', ...SHARED_UI_DEPENDENCIES],
  store: ['services', 'domain'],
  services: ['domain'],
  design: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
  message: `src/${layer} may import these layers: ${dependencies.join(', ') || 'none'}.`,
}));

const featureNames = readdirSync(path.resolve('src/app'));
const featureZones = featureNames.map((feature) => ({
  target: `./src/app/${feature}`,
  from: './src/app',
  except: [`./${feature}`],
  message: 'A feature imports no other feature. Move shared code to components/ or hooks/.',
}));

const productionZone = {
  target: ['./src', './plugins', './index.ts', './app.config.ts'],
  from: ['./dev', './testing', './e2e', './benchmarks'],
  message: 'Production code imports no stand-in or test support code.',
};

// Node and browsers have all of these, so no test would catch their use.
const HERMES_MESSAGE = 'Hermes does not provide this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { property: 'toSorted' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'coverage/',
    'dev/public/',
    'dist/',
    'ios/',
    'test-results/',
  ]),
  expoConfig,
  // fast-check and i18next document member access on their default export.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Declaration merging, which types the routes, needs an interface that only extends.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: hermesRules,
  },
  {
    files: ['src/{app,components,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+navigation(/|$)',
              allowTypeImports: true,
              message: 'Lower layers import only the route types from navigation/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|redux|expo|immer|reselect)',
              message: 'src/domain imports no React, Redux or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
