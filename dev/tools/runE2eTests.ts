import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';

import {withPreviewServer} from '../browser/withPreviewServer';

const TEST_DIRECTORY = 'test/e2e';

const [nameFilter = ''] = process.argv.slice(2);
const testPaths = fs
  .readdirSync(TEST_DIRECTORY)
  .filter(name => name.endsWith('.test.ts') && name.includes(nameFilter))
  .map(name => `${TEST_DIRECTORY}/${name}`);
if (testPaths.length === 0) {
  throw new Error(`No file in ${TEST_DIRECTORY} matches "${nameFilter}"`);
}

withPreviewServer(async () => {
  const runner = spawn(
    process.execPath,
    [
      '--import',
      'tsx',
      '--test',
      '--test-concurrency=1',
      '--test-reporter=spec',
      ...testPaths,
    ],
    {stdio: 'inherit'},
  );
  const [exitCode] = await once(runner, 'exit');
  process.exitCode = exitCode ?? 1;
});
