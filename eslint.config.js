const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'stores',
  'storage',
  'ports',
  'domain',
];
const LAYERS_WITHOUT_REACT = ['services', 'stores', 'storage', 'ports', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEVELOPMENT_IMPORTS = {
  group: ['@dev/*', '@tests/*'],
  message: 'src/ must not import dev/ or tests/.',
};
const PARENT_IMPORTS = { group: ['../*'], message: 'Use the @/ alias, which the layer rules can check.' };
const ADAPTER_IMPORTS = { group: ['@/adapters/*'], message: 'Only entry points import adapters.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@react-)',
  message: 'This layer runs without React and native modules. Use a port.',
};

function forbidLayers(layers) {
  return { regex: `^@/(${layers.join('|')})/`, message: `Imports run one way: ${LAYERS.join(' → ')}.` };
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, PARENT_IMPORTS, ...patterns] }],
    },
  };
}

const layerConfigs = LAYERS.map((layer, index) =>
  restrictImports(`src/${layer}/**`, [
    ADAPTER_IMPORTS,
    ...(index > 0 ? [forbidLayers(LAYERS.slice(0, index))] : []),
    ...(LAYERS_WITHOUT_REACT.includes(layer) ? [FRAMEWORK_IMPORTS] : []),
  ]),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'screenshots', 'test-results', 'coverage']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-params': ['error', 4],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      // TypeScript reports these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets|dev|tests)?/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a dependency from dev/ instead.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser code belongs in dev/browser/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
        })),
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
      ].map((entry) => (entry === 'error' ? entry : { ...entry, message: 'Hermes does not implement it.' })),
    },
  },
  restrictImports('src/**', [ADAPTER_IMPORTS]),
  ...layerConfigs,
  restrictImports('src/adapters/**', [forbidLayers(LAYERS.slice(0, LAYERS.indexOf('ports')))]),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' } },
  },
  { files: TEST_FILES, rules: { 'max-lines': ['error', { max: 450, skipBlankLines: true }] } },
]);
