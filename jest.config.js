const path = require('node:path');

// A zone far from UTC, so that code which reads a time as local fails on every machine.
process.env.TZ = 'Pacific/Auckland';

/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'moti',
  'nativewind',
  'supercluster',
  'kdbush',
  'p-queue',
  'p-timeout',
  'p-retry',
  'is-network-error',
  'suncalc',
  'clipper2-ts',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  testPathIgnorePatterns: ['/node_modules/', '/.cache/'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|tests)/(.*)$': '<rootDir>/$1/$2',
    // Under jest-expo the browser build of axios resolves every response with `data: undefined`.
    '^axios$': require.resolve('axios'),
    // The compiled build of this package throws on a re-render under Reanimated's test mode.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
};

const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[cm]?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [path.join(__dirname, 'tests/support/setUpNativeMocks.js')],
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
