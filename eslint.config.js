const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PURE_LAYER = '{domain,data,utils}';
/** Top layer first. A layer may import only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'context', 'state', 'services', PURE_LAYER];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import dev/ or test/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|@reduxjs|expo|@expo)',
  message: `src/${PURE_LAYER} must not import React, Redux or Expo.`,
};
const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/figtree'].map(
  (name) => ({ name, message: 'Import by subpath, because Metro bundles the whole barrel file.' }),
);
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

function restrictImports(patterns) {
  const options = { paths: BARREL_IMPORTS, patterns: [DEVELOPMENT_IMPORTS, ...patterns] };
  return { 'no-restricted-imports': ['error', options] };
}

function createLayerConfig(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    group: [`**/${higherLayer}/**`],
    message: `src/${layer} must not import src/${higherLayer}.`,
  }));
  if (layer === PURE_LAYER) patterns.push(FRAMEWORK_IMPORTS);
  return { files: [`src/${layer}/**`], rules: restrictImports(patterns) };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports([]),
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  LAYERS.map(createLayerConfig),
]);
