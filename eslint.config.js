const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const ENTRY_FILES = ['index.tsx', 'AppRoot.tsx', 'AppProviders.tsx'];

/** From the top down: a layer may import only itself and the layers after it. */
const APP_LAYERS = [ENTRY_FILES, ['app'], ['screens'], ['components'], ['stores'], ['lib', 'editor'], ['constants']];
const ENGINE_LAYERS = [
  ['worker'],
  ['evaluate.ts', 'resolve', 'compute', 'result'],
  ['algebra', 'arithmetic', 'solve', 'calculus', 'matrix', 'discrete'],
  ['verify'],
  ['cas', 'numeric'],
  ['syntax', 'format'],
  ['expression', 'builtins'],
].map((layer) => layer.map((name) => `engine/${name}`));

/** The rest of the engine runs only in the worker. */
const APP_THREAD_ENGINE_MODULES = ['protocol.ts', 'worker/messages.ts', 'syntax', 'format', 'expression', 'builtins'];

const UNSUPPORTED_METHODS = ['with', 'toSorted', 'toReversed', 'toSpliced', 'groupBy', 'withResolvers'];

function buildLayerZones(layers) {
  return layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1).flat() }));
}

const screenZones = readdirSync(`${__dirname}/screens`).map((name) => ({
  target: `screens/${name}`,
  from: 'screens',
  except: [name],
}));

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'generated/', 'screenshots/'] },
  expoConfig.map((config) => (config.files?.includes('**/*.ts') ? { ...config, files: TYPESCRIPT_FILES } : config)),
  { linterOptions: { noInlineConfig: true } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      // The type check covers these rules, which would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: ['**/*.test.{ts,tsx}', 'dev/**', 'scripts/**', 'test/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_METHODS.map((property) => ({ property, message: 'Chrome 100 or Hermes lacks this method.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...buildLayerZones(APP_LAYERS),
            ...buildLayerZones(ENGINE_LAYERS),
            ...screenZones,
            { target: APP_LAYERS.flat(), from: 'engine', except: APP_THREAD_ENGINE_MODULES },
            { target: 'engine', from: APP_LAYERS.flat() },
            { target: '.', from: ['dev', 'scripts', 'test'] },
          ],
        },
      ],
    },
  },
  { ignores: ['engine/cas/**'], rules: { 'no-restricted-imports': ['error', { patterns: ['@cortex-js/*'] }] } },
]);
