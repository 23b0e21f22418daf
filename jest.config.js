const androidPreset = require('jest-expo/android/jest-preset');

const ignoredPaths = [
  '<rootDir>/dev/.data/',
  '<rootDir>/dev/dist/',
  '<rootDir>/android/',
  '<rootDir>/.cache/',
];
const shared = {
  modulePathIgnorePatterns: ignoredPaths,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
};
const [presetIgnorePattern, ...otherIgnorePatterns] = androidPreset.transformIgnorePatterns;

module.exports = {
  // Many tests start real programs (git, keytool), which are slow on a busy machine.
  testTimeout: 120_000,
  // A simulated app kill cannot clear the timers of the killed services, and they would keep Jest alive.
  forceExit: true,
  projects: [
    {
      ...shared,
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.contract\\.test\\.ts$', '/src/platform/android/'],
    },
    {
      ...shared,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/android/**/*.test.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/mockNativeLibraries.ts'],
      transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        presetIgnorePattern.replace('(?!(', '(?!(@shopify/flash-list|@gorhom|lucide-react-native|'),
        ...otherIgnorePatterns,
      ],
    },
    { ...shared, displayName: 'contract', testEnvironment: 'node', testMatch: ['**/*.contract.test.ts'] },
  ],
};
