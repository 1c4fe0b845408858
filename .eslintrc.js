// Each layer may import only the layers after it.
const LAYERS = [
  ['screens'],
  ['hooks', 'context'],
  ['store'],
  ['services'],
  ['components'],
  ['theme'],
  ['domain'],
  ['utils'],
];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Shipped code must not import dev/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  group: [
    '**/services/native',
    '**/services/native/**',
    './native',
    './native/**',
  ],
  message: 'Only index.js imports the native adapters.',
};
const SKIA_IMPORTS = {
  group: ['@shopify/react-native-skia'],
  message: 'Only src/components/charts imports Skia.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {patterns: [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS, ...patterns]},
  ],
});

const getUpperLayerImports = directory => {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  return {
    group: [
      '**/App',
      '**/../navigation/*',
      '!**/../navigation/types',
      ...upperDirectories.map(name => `**/../${name}/**`),
    ],
    message: `src/${directory} must not import a layer above it.`,
  };
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Deckle makes no network requests.';
const HERMES_MESSAGE = 'Missing or slow on Hermes.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        ...restrictImports(SKIA_IMPORTS),
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({name, message: NETWORK_MESSAGE})),
          ...['Intl', 'TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'sendBeacon', 'openURL'].map(property => ({
            property,
            message: NETWORK_MESSAGE,
          })),
          {property: 'localeCompare', message: HERMES_MESSAGE},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Identifier[name=/^(downloadFile|uploadFiles)$/]',
            message: NETWORK_MESSAGE,
          },
        ],
      },
    },
    ...LAYERS.flat().map(directory => ({
      files: [`src/${directory}/**`],
      rules: restrictImports(SKIA_IMPORTS, getUpperLayerImports(directory)),
    })),
    {
      files: ['src/components/charts/**'],
      rules: restrictImports(getUpperLayerImports('components')),
    },
    {
      files: ['./index.js'],
      rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
    },
  ],
};
