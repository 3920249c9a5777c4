import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';

import {resolveFile} from './resolveFile';

const TEST_DIRECTORY = 'test/ardupilot';
/** Arguments of `unshare` that run the command after them with no interface but loopback. */
const NAMESPACE_ARGUMENTS = [
  '--map-root-user',
  '--net',
  'sh',
  '-c',
  'ip link set lo up && exec "$@"',
  'sh',
];

function requireNamespaces(): void {
  const {status, stderr, error} = spawnSync(
    'unshare',
    [...NAMESPACE_ARGUMENTS, 'true'],
    {encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new Error(
      `ArduPilot's simulator listens on every interface, so it runs only in a network namespace. Creating one with unshare and ip failed: ${error?.message ?? stderr.trim()}`,
    );
  }
}

/** Prints the file's report when it is complete, because the files run in parallel. */
async function runTestFile(
  fileName: string,
  simulatorPath: string,
): Promise<boolean> {
  const runner = spawn(
    'unshare',
    [
      ...NAMESPACE_ARGUMENTS,
      process.execPath,
      '--import=tsx',
      '--test-reporter=spec',
      `${TEST_DIRECTORY}/${fileName}`,
    ],
    {env: {...process.env, ARDUROVER_PATH: simulatorPath}},
  );
  const chunks: Buffer[] = [];
  runner.stdout.on('data', chunk => chunks.push(chunk));
  runner.stderr.on('data', chunk => chunks.push(chunk));
  const [exitCode] = await once(runner, 'close');
  console.log(`${fileName}\n${Buffer.concat(chunks).toString()}`);
  return exitCode === 0;
}

async function runTests([
  pathArgument,
  nameFilter = '',
]: string[]): Promise<void> {
  if (!pathArgument) {
    throw new Error('Usage: npm run test:ardupilot -- ARDUROVER_PATH [NAME]');
  }
  const simulatorPath = resolveFile(pathArgument);
  const fileNames = fs
    .readdirSync(TEST_DIRECTORY)
    .filter(name => name.endsWith('.test.ts') && name.includes(nameFilter));
  if (fileNames.length === 0) {
    throw new Error(`No file in ${TEST_DIRECTORY} matches "${nameFilter}"`);
  }
  requireNamespaces();
  const results = await Promise.all(
    fileNames.map(fileName => runTestFile(fileName, simulatorPath)),
  );
  const failedNames = fileNames.filter((_, index) => !results[index]);
  if (failedNames.length > 0) {
    throw new Error(`Failed: ${failedNames.join(', ')}`);
  }
  console.log(`All ${fileNames.length} test files passed.`);
}

runTests(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
