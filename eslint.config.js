const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const LAYERS = ['core', 'data', 'lib', 'state', 'ui', 'features', 'map', 'dev'];
const TESTS = ['**/*.test.{ts,tsx}'];
const NATIVE = ['react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*', 'axios'];
/** Packages that reach the device. Screens get at them through `Services`. */
const DEVICE = [
  'axios',
  'expo-*',
  '!expo-font',
  '!expo-router',
  '!expo-splash-screen',
  '!expo-status-bar',
];

/** Lets `files` import only the `allowed` layers, and none of the `banned` packages. */
function fence(files, allowed, banned) {
  const closed = LAYERS.filter((layer) => !allowed.includes(layer));
  const group = [...closed.map((layer) => `@${layer}/*`), '../*', ...banned];
  const message = 'See the layers in docs/architecture.md.';
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = [
  { ignores: ['dist', 'android', 'ios', '**/.expo', '**/*.generated.ts'] },
  ...expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': `^@(${LAYERS.join('|')})/` },
  },
  fence('index.ts', ['lib', 'map', 'features'], ['./*']),
  fence('app/**', ['features'], DEVICE),
  fence('src/core/**', ['core'], ['react', 'zustand', ...NATIVE]),
  fence('src/data/**', ['core'], ['react', 'zustand', ...NATIVE]),
  fence('src/lib/**', ['core'], ['react', 'zustand']),
  fence('src/state/**', ['core', 'data', 'state'], NATIVE),
  fence('src/ui/**', ['core', 'ui'], DEVICE),
  fence('src/features/**', ['core', 'state', 'ui', 'map'], DEVICE),
  fence('src/map/**', ['core', 'state', 'ui'], DEVICE),
  fence('src/map/page/**', ['core'], ['!@map/messages', 'react', 'zustand', ...NATIVE]),
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/ui/theme/palettes.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a colour token.' },
        { selector: 'CatchClause[param=null]', message: 'Look at the error, or let it through.' },
        {
          selector: 'Program > VariableDeclaration[kind="let"]',
          message: 'Keep state in a store.',
        },
      ],
    },
  },
];
