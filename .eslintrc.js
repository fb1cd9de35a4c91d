// Ordered from top to bottom: a layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['usecases'],
  ['store'],
  ['repositories'],
  ['services'],
  ['theme', 'i18n'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map(upperDirectory => ({
      target: directories.map(directory => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'navigation' ? ['./routes'] : [],
    })),
);

const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-ml-kit/*',
    'expo-*',
    '!expo-image',
    'react-native-contacts',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Import device libraries only in src/services/native.',
};

const DATE_FNS_BARRELS = ['date-fns', 'date-fns/locale'].map(name => ({
  name,
  message: 'Import from a subpath; Metro bundles the whole barrel.',
}));

const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use Text and ConfirmDialog from components/ui.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['output/', 'android/', 'ios/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: ['./src', './App.tsx'], from: ['./dev', './test'] },
              {
                target: [
                  './App.tsx',
                  ...LAYERS.flat()
                    .filter(directory => directory !== 'services')
                    .map(directory => `./src/${directory}`),
                ],
                from: './src/services/native',
              },
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [...DATE_FNS_BARRELS, RAW_TEXT],
            patterns: [DEVICE_LIBRARIES],
          },
        ],
        'no-restricted-globals': [
          'error',
          { name: 'TextDecoder', message: MISSING_IN_HERMES },
          { name: 'Buffer', message: MISSING_IN_HERMES },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'Segmenter',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
          ].map(property => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          })),
          ...['toSorted', 'groupBy'].map(property => ({
            property,
            message: MISSING_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', { paths: DATE_FNS_BARRELS }],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: DATE_FNS_BARRELS,
            patterns: [DEVICE_LIBRARIES, { group: ['react', 'react-*'] }],
          },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true, browser: true } },
    { files: ['scripts/**'], env: { node: true } },
    {
      files: ['dev/**'],
      env: { browser: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
