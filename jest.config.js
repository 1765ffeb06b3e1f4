// Workers inherit the variable. The zone has daylight saving and is not UTC, so date mistakes show.
process.env.TZ = 'America/Chicago';
// For tests/support/limit-heap-size.ts.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --expose-gc`;

const COMMON_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  // A global lookup is slow in Jest's sandbox, and React makes several for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/limit-heap-size.ts'],
};

/** The preset's Babel options, plus the engine that Metro names for a phone. */
const createTransform = (platform) => ({
  '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
});

/** Tests that neither render nor call a native module. They run once, without React Native's mocks. */
const LOGIC_PROJECT = {
  ...COMMON_OPTIONS,
  displayName: 'logic',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/tests/(components|device)/'],
  transform: createTransform('ios'),
};

const createPlatformProject = (platform) => ({
  ...COMMON_OPTIONS,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/tests/{components,device}/**/*.test.ts'],
  transform: createTransform(platform),
  moduleNameMapper: {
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
  setupFilesAfterEnv: [...COMMON_OPTIONS.setupFilesAfterEnv, '<rootDir>/tests/support/limit-stack-traces.ts'],
});

const ANDROID_PROJECT = {
  ...createPlatformProject('android'),
  // No screen branches on the platform, and tests/navigation renders each one. Riders covers Android's picker.
  testPathIgnorePatterns: ['<rootDir>/tests/screens/(?!riders)'],
};

module.exports = {
  projects: [LOGIC_PROJECT, createPlatformProject('ios'), ANDROID_PROJECT],
  // The default leaves one core to the main process, which only waits.
  maxWorkers: '100%',
  // On a cold cache, the first test of a file also waits for Babel.
  testTimeout: 120_000,
};
