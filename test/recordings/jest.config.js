module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/recordings/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
};
