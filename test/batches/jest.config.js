const path = require('node:path');

const config = require('../../jest.config');
const {ISOLATED_DIRECTORIES} = require('../support/testDirectories');

const rootDir = path.join(__dirname, '../..');

module.exports = {
  ...config,
  rootDir,
  // One for each batch. A further worker would only transform the same modules again.
  maxWorkers: config.projects.length,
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
