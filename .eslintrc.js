// Imports run from left to right only.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services', 'utils'];

function forbidImportsFrom(directories) {
  return [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          message: 'Import from lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
      ],
      patterns: [...directories, 'dev', 'test', 'e2e'].map(directory => ({
        group: [`**/../${directory}/**`],
        message: `This layer may not import from ${directory}/.`,
      })),
    },
  ];
}

function restrictDirectory(directory, forbiddenDirectories) {
  return {
    files: [`${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports':
        forbidImportsFrom(forbiddenDirectories),
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];
const MISSING_METHODS = ['formatToParts', 'groupBy', 'toSorted'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build/', 'server/', 'src/services/api/generated/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    restrictDirectory('src', []),
    ...LAYERS.map((layer, index) =>
      restrictDirectory(`src/${layer}`, LAYERS.slice(0, index)),
    ),
    restrictDirectory('src/components', LAYERS.slice(0, -1)),
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'TextDecoder', message: HERMES_MESSAGE },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_INTL_CLASSES.map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...MISSING_METHODS.map(property => ({
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
  ],
};
