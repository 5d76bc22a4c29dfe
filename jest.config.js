const UNTRANSPILED_PACKAGES = '@gorhom|sonner-native';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/jest.setup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsole.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a file transpiles the router and every screen.
  testTimeout: 120_000,
};
