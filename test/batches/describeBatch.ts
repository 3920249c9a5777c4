import {readdirSync} from 'node:fs';
import path from 'node:path';

import {
  ISOLATED_DIRECTORIES,
  REACT_NATIVE_DIRECTORIES,
  SEPARATE_DIRECTORIES,
} from '../support/testDirectories';

const TEST_DIRECTORY = path.dirname(__dirname);

function isInside(filePath, directories) {
  return directories.some(directory =>
    filePath.startsWith(path.join(directory, path.sep)),
  );
}

function getProjectName(filePath) {
  return isInside(filePath, REACT_NATIVE_DIRECTORIES) ? 'react-native' : 'node';
}

/**
 * Defines the tests of each file of the Jest project `projectName`, under the file's path.
 * The files share one module registry, so the app is loaded and optimised once instead of once per file.
 */
export function describeBatch(projectName) {
  const filePaths = readdirSync(TEST_DIRECTORY, {recursive: true})
    .filter(
      filePath =>
        /\.test\.tsx?$/.test(filePath) &&
        !isInside(filePath, [
          ...SEPARATE_DIRECTORIES,
          ...ISOLATED_DIRECTORIES,
        ]) &&
        getProjectName(filePath) === projectName,
    )
    .sort();

  describe.each(filePaths)('%s', filePath => {
    require(path.join(TEST_DIRECTORY, filePath));

    afterAll(() => {
      jest.restoreAllMocks();
      jest.useRealTimers();
    });
  });
}
