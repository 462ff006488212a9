const { availableParallelism } = require('node:os');

const expo = (platform, ...files) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: files.map((file) => `<rootDir>/__tests__/${file}.test.{ts,tsx}`),
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|@shopify|@native-html|stringify-entities|character-entities|i18n-js|make-plural|otpauth|@noble|uuid))',
    ],
  };
};

module.exports = {
  // Android opens every screen, and repeats the flows that reach code of its own.
  projects: [
    expo('ios', '**/*'),
    expo('android', 'phone/*', 'screens/{EveryScreen,Calendar,Notifications,Todos,WorkAndPay}'),
  ],
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  // Jest's default leaves a core free, which on two cores doubles the time.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 90_000,
};
