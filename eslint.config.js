const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = ['app', 'features', 'progress', 'content', 'shared'];

// Each feature, with the features that it may import.
const FEATURE_DEPENDENCIES = {
  collection: [],
  element: [],
  history: ['element', 'quiz', 'reaction'],
  practice: ['reaction'],
  quiz: [],
  reaction: ['reminder'],
  reminder: [],
  result: [],
  revival: [],
  settings: ['reminder'],
  today: ['history', 'result', 'revival'],
};

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['dev', 'src/services', ...LAYERS.slice(0, index).map((name) => `src/${name}`)],
}));

const featureZones = Object.entries(FEATURE_DEPENDENCIES).map(([feature, dependencies]) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature, ...dependencies],
}));

const servicesZone = {
  target: 'src/services',
  from: ['dev', 'src/app', 'src/features', 'src/progress', 'src/content'],
};

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, servicesZone] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'config/**', 'plugins/**', 'scripts/**', 'e2e/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
