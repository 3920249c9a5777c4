const path = require('node:path');

const config = require('../../jest.config');
const {ISOLATED_DIRECTORIES} = require('../support/testDirectories');

const rootDir = path.join(__dirname, '../..');

module.exports = {
  ...config,
  rootDir,
  projects: config.projects.map(project => ({
    ...project,
    rootDir,
    testMatch: [
      `<rootDir>/test/batches/${project.displayName}.batch.ts`,
      ...ISOLATED_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`,
      ),
    ],
  })),
};
