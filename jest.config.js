// Packages that are published as untranspiled source or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    fakeTimers: { enableGlobally: true },
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUp.ts'],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Code whose behaviour depends on the platform also runs as Android.
    createProject('android', [
      '**/src/services/device/**/*.test.{ts,tsx}',
      '**/src/screens/photoViewer/**/*.test.tsx',
    ]),
  ],
  // With an empty cache, the first render compiles React Native.
  testTimeout: 300_000,
  // Uncollected garbage grows a worker past 1 GB. On a busy machine, freeing
  // that takes longer than the 500 ms that Jest allows a worker to exit.
  workerIdleMemoryLimit: '400MB',
};
