const { availableParallelism } = require('node:os');

/** Packages that ship only ES modules or untranspiled React Native code. */
const NEEDS_BABEL = [
  'react-native(?!-paper|-svg|-screens)',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@gorhom',
  '@exodus/bytes',
  'encoding-sniffer',
  'entities',
  'p-limit',
  'p-map',
  'yocto-queue',
];

const shared = {
  moduleNameMapper: {
    '^@(core|data|lib|state|ui|features|map)/(.*)$': '<rootDir>/src/$1/$2',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
  clearMocks: true,
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The `react-native` entries that Metro uses. Worklets break in the CommonJS builds.
    '^(react-native-reorderable-list|@gorhom/bottom-sheet)$': '$1/src',
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/lib/**/*.test.ts'],
});

module.exports = {
  // The first screen test compiles the whole app.
  testTimeout: 120_000,
  // On two cores, Jest's default would leave one idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/lib/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
