const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@rapideditor/country-coder',
];

const transformIgnorePatterns = [`/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`, '/node_modules/@react-native/babel-preset/'];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/{acceptance,screens,device}/**/*.test?(.${platform}).js`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupLogger.js', '<rootDir>/test/support/setupPlatform.js'],
  transformIgnorePatterns,
  clearMocks: true,
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{api,config,domain,helpers,services,store}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupLogger.js'],
      transform: { '\\.js$': 'babel-jest', '\\.(m4a|svg|wav)$': 'jest-expo/src/preset/assetFileTransformer' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
