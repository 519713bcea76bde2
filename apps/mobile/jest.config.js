const android = require('jest-expo/android/jest-preset');

const [transformed, ...neverTransformed] = android.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  globalSetup: './test/start-server.js',
  globalTeardown: './test/stop-server.js',
  setupFiles: ['./test/mocks/native-modules.ts'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  testTimeout: 180_000,
  // A worker grows with each file it runs, and one of 2 GB exits too slowly for Jest.
  workerIdleMemoryLimit: '512MB',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Tests reach the real server through Node's sockets, where a phone would use its own.
    '^axios$': require.resolve('axios'),
    '^uuid$': require.resolve('uuid'),
  },
  // Kysely ships only as ES modules.
  transformIgnorePatterns: [
    transformed.replace('(?!(', '(?!(kysely|@shopify|'),
    ...neverTransformed,
  ],
};
