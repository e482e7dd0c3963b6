const UNTRANSPILED_PACKAGES = ['@?react-native', '@?expo', '@shopify/flash-list', 'standard-navigation', 'color'];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // The first test of a file also pays for transforming React Native when the cache is cold.
  testTimeout: 120_000,
  // A worker retains memory from every test file. Above about 1.5 GB it cannot exit within the 500 ms that Jest allows.
  workerIdleMemoryLimit: '512MB',
};
