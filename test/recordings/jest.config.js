const {projects, testTimeout} = require('../../jest.config');

module.exports = {
  ...projects.find(({displayName}) => displayName === 'react-native'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/recordings/**/*.test.{ts,tsx}'],
  testTimeout,
};
