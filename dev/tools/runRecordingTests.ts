import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [directory, ...jestArguments] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run test:recordings -- DIRECTORY [JEST_ARGUMENTS]');
  process.exit(2);
}

const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('jest/bin/jest'),
    '--config',
    'test/recordings/jest.config.js',
    ...jestArguments,
  ],
  {
    stdio: 'inherit',
    env: {...process.env, RECORDINGS_DIRECTORY: path.resolve(directory)},
  },
);
process.exit(status ?? 1);
