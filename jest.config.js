const commonConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
};

function createPhoneProject(platform) {
  const preset = `jest-expo/${platform}`;
  return {
    ...commonConfig,
    displayName: platform,
    preset,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts'],
  };
}

// *.test.ts is platform-independent and runs once; *.test.tsx runs under both phone presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
