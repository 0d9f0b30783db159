const toSourcePaths = names => names.map(name => `./src/${name}`);

const VIEW_LAYER = toSourcePaths([
  'keyboard',
  'screens',
  'components',
  'hooks',
  'navigation',
  'store',
  'styles',
]);
const FEATURE_LAYER = toSourcePaths([
  'session',
  'buffer',
  'importer',
  'ai',
  'translation',
  'clipboard',
  'statistics',
  'backup',
]);
const ENGINE_LAYER = toSourcePaths(['engine', 'lexicon', 'storage', 'text']);
const COMPANION_ONLY = toSourcePaths([
  'screens',
  'navigation',
  'store',
  'importer',
  'backup',
]);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'ios/',
    'coverage/',
    'e2e/screenshots/',
    'e2e/results/',
  ],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './scripts', './test', './e2e'] },
          {
            target: [
              ...VIEW_LAYER,
              ...FEATURE_LAYER,
              ...ENGINE_LAYER,
              './src/services',
              './dev',
            ],
            from: './src/native',
          },
          {
            target: [...FEATURE_LAYER, ...ENGINE_LAYER, './src/services'],
            from: VIEW_LAYER,
          },
          { target: [...ENGINE_LAYER, './src/services'], from: FEATURE_LAYER },
          { target: './src/services', from: ENGINE_LAYER },
          { target: './src/keyboard', from: COMPANION_ONLY },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: [...FEATURE_LAYER, ...ENGINE_LAYER].map(path => `${path}/**/*.ts`),
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    {
      // Binary formats and hashing need bit arithmetic.
      files: [
        'src/lexicon/**',
        'src/engine/**',
        'src/importer/**',
        'scripts/**',
        'test/**',
      ],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['dev/**', 'scripts/**', 'e2e/**', 'test/**'],
      env: { node: true, browser: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
