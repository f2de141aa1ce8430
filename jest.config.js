const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...rest] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.' : '\\.ios\\.'],
    modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/setup.js'],
    moduleNameMapper: {
      '\\.pmtiles$': '<rootDir>/tests/native/fakes/asset.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      ignored.replace('(?!(', '(?!(phosphor-react-native|@maplibre|'),
      ...rest,
    ],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  // A worker keeps the modules of each file that it has run. Past a gigabyte it can take longer to
  // exit than the half second that Jest allows, which Jest reports as a leak.
  workerIdleMemoryLimit: '500MB',
};
