const babel = { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] };

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      transform: babel,
      testMatch: [
        '<rootDir>/{apps/api,packages,tools}/**/*.test.ts',
        '<rootDir>/apps/mobile/**/*.node.test.ts',
      ],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      transform: babel,
      testMatch: ['<rootDir>/{apps/mobile,dev}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    },
  ],
};
