import fs from 'node:fs';
import path from 'node:path';

import {type PlatformName, ROOT_DIRECTORY, runNodeScript} from './runCommand';

export const RELEASE_ENTRY = 'index.js';
export const DEV_ENTRY = 'dev/main.tsx';

export interface Bundle {
  filePath: string;
  /** Relative to the repository, with `/` as the separator. */
  modulePaths: string[];
}

/** Bundles `entry` with the command that Gradle and Xcode run for a release build. */
export async function bundleEntry(
  entry: string,
  platform: PlatformName,
  outputDirectory: string,
): Promise<Bundle> {
  const filePath = path.join(
    outputDirectory,
    `${path.parse(entry).name}.${platform}.js`,
  );
  const sourceMapPath = `${filePath}.map`;
  await runNodeScript('expo/bin/cli', [
    'export:embed',
    `--entry-file=${path.join(ROOT_DIRECTORY, entry)}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return {filePath, modulePaths: sources.map(toModulePath)};
}

/** Sources start with a `/` that stands for the repository. */
function toModulePath(source: string): string {
  return source.replaceAll('\\', '/').replace(/^\//, '');
}

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath => /^(dev|test)\//.test(modulePath));
}
