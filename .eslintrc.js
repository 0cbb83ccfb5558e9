/** Each layer imports only from those below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'styles'],
  ['store'],
  ['services'],
  ['domain'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@rnmapbox/*',
  'react-native-ble-plx',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
  'react-native-webview',
];

const FRAMEWORKS = [
  'react',
  'react-*',
  '@react-*/*',
  '@reduxjs/*',
  '@rneui/*',
  'axios',
  'i18next',
];

const PRODUCTION_FILES = [
  'index.js',
  'App.tsx',
  'theme.ts',
  ...['adapters', 'constants', 'i18n', ...LAYERS.flat()].map(
    directory => `${directory}/**`,
  ),
];

function matchDirectories(directories) {
  return directories
    .flatMap(name => [`./${name}`, `../**/${name}`])
    .concat(
      // `store/hooks` is the store's own file, not the hooks layer.
      directories.includes('hooks') ? ['!./hooks'] : [],
    );
}

const NO_DEV_CODE = {
  group: [
    ...matchDirectories(['dev', 'e2e', '__tests__', 'scripts']),
    'react-dom',
    'react-native-web',
    'node:*',
  ],
  message: 'Production code imports no development code.',
};
const NO_ADAPTERS = {
  group: [...matchDirectories(['adapters']), ...DEVICE_LIBRARIES],
  message:
    'Only adapters/ imports a device library, and only index.js imports adapters/. Use the Device interface.',
};
const NO_FRAMEWORKS = {
  group: FRAMEWORKS,
  message: 'domain/ imports no framework.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(directories, index) {
  const higherLayers = {
    group: matchDirectories(['App', ...LAYERS.slice(0, index).flat()]),
    message: `Imports run one way: ${LAYERS.map(layer => layer.join(', ')).join(' → ')}.`,
  };
  return restrictImports(
    directories.map(directory => `${directory}/**`),
    [
      NO_DEV_CODE,
      NO_ADAPTERS,
      higherLayers,
      ...(directories.includes('domain') ? [NO_FRAMEWORKS] : []),
    ],
  );
}

const MISSING_ON_PHONE =
  'A phone lacks this, although Node and Chromium have it.';

const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'document',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'structuredClone',
      'TextDecoder',
      'URL',
      'URLSearchParams',
      'window',
    ].map(name => ({ name, message: MISSING_ON_PHONE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'AbortSignal', property: 'any' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map(member => ({ ...member, message: MISSING_ON_PHONE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "BinaryExpression[left.property.name='OS'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
      message: 'Code for the browser belongs in dev/.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    'services/api/generated.ts',
  ],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        // It rejects `const Row = memo(function Row() {})`.
        '@typescript-eslint/no-shadow': 'off',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    { files: PRODUCTION_FILES, rules: PHONE_RUNTIME_RULES },
    restrictImports(PRODUCTION_FILES, [NO_DEV_CODE, NO_ADAPTERS]),
    restrictImports(['index.js', 'adapters/**'], [NO_DEV_CODE]),
    ...LAYERS.map(restrictLayer),
    {
      files: ['*.web.*'],
      excludedFiles: ['dev/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Program',
            message: 'Code for the browser belongs in dev/.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
