const shared = {
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{apps,dev,packages,tools}/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'expo',
      preset: 'jest-expo',
      setupFiles: ['<rootDir>/apps/mobile/src/test/setup-expo.ts'],
      testMatch: ['<rootDir>/apps/mobile/**/*.test.tsx'],
    },
  ],
};
