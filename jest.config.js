// Workers inherit the variable. The zone has daylight saving and is not UTC, so date mistakes show.
process.env.TZ = 'America/Chicago';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/tests/e2e/'],
  moduleNameMapper: {
    // Under React Native's export conditions, yaml resolves to an ES module build that Jest cannot load.
    '^yaml$': require.resolve('yaml'),
    // The entry that Metro uses. In the CommonJS build, each worklet captures whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  // The preset's list, plus @gorhom, whose scroll handlers Babel must compile to worklets.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mock-native-modules.ts'],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
