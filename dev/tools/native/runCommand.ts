import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = path.join(__dirname, '../../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the standard output; on failure the error's message holds the standard error. */
export async function runCommand(
  command: string,
  commandArguments: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runNodeScript(
  scriptModule: string,
  scriptArguments: string[],
): Promise<string> {
  return runCommand(process.execPath, [
    require.resolve(scriptModule),
    ...scriptArguments,
  ]);
}
