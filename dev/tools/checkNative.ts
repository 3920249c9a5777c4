// Runs every step of a phone build that needs no Android SDK or Xcode.
import fs from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';

import {dependencies} from '../../package.json';
import {
  type Bundle,
  bundleEntry,
  DEV_ENTRY,
  findDevelopmentModules,
  RELEASE_ENTRY,
} from './native/bundleEntry';
import {createLicenseEntries, LICENSES_PATH} from './native/licenses';
import {
  type PlatformName,
  PLATFORMS,
  ROOT_DIRECTORY,
  runCommand,
  runNodeScript,
} from './native/runCommand';
import {withTemporaryDirectory} from './native/withTemporaryDirectory';

const HERMES_COMPILERS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function requireEmpty(items: string[], message: string): void {
  if (items.length > 0) {
    throw new Error(`${message}: ${items.join(', ')}`);
  }
}

async function checkCodegen(
  platform: PlatformName,
  outputDirectory: string,
): Promise<void> {
  await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, platform)}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

/** Expo modules are linked by Expo's own mechanism, and have an expo-module.config.json. */
function needsAutolinking(packageName: string): boolean {
  const entries = fs.readdirSync(
    path.join(ROOT_DIRECTORY, 'node_modules', packageName),
  );
  return (
    entries.includes('android') && !entries.includes('expo-module.config.json')
  );
}

async function checkAutolinking(platform: PlatformName): Promise<void> {
  const config = JSON.parse(
    await runNodeScript('expo/bin/autolinking', [
      'react-native-config',
      `--platform=${platform}`,
      '--json',
    ]),
  );
  const packageNames = Object.keys(dependencies).filter(needsAutolinking);
  requireEmpty(
    packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    ),
    `Packages with native code are not linked on ${platform}`,
  );
  console.log(`${platform}: ${packageNames.length} libraries are autolinked`);
}

async function compileBytecode({filePath}: Bundle): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (!compiler) {
    return `bytecode skipped, Hermes has no compiler for ${host}`;
  }
  const bytecodePath = `${filePath}.hbc`;
  await runCommand(require.resolve(`hermes-compiler/hermesc/${compiler}`), [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecodePath}`,
    filePath,
  ]);
  return `${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`;
}

async function checkBundle(
  entry: string,
  platform: PlatformName,
  outputDirectory: string,
): Promise<string[]> {
  const bundle = await bundleEntry(entry, platform, outputDirectory);
  const {modulePaths} = bundle;
  // Proves that the paths have the form that the later checks rely on.
  if (!modulePaths.includes(entry)) {
    throw new Error(`The ${platform} source map does not list ${entry}`);
  }
  const outcome = await compileBytecode(bundle);
  console.log(
    `${platform}: ${entry} has ${modulePaths.length} modules, ${outcome}`,
  );
  return modulePaths;
}

function checkLicenses(modulePaths: string[]): void {
  const committedEntries = JSON.parse(fs.readFileSync(LICENSES_PATH, 'utf8'));
  if (!isDeepStrictEqual(committedEntries, createLicenseEntries(modulePaths))) {
    throw new Error(
      'assets/licenses.json is stale; run `npm run generate-licenses`',
    );
  }
  console.log('assets/licenses.json covers the release bundles');
}

/** Resolves with the modules of the release bundle. */
async function checkPlatform(
  platform: PlatformName,
  outputDirectory: string,
): Promise<string[]> {
  await checkCodegen(platform, outputDirectory);
  await checkAutolinking(platform);
  const modulePaths = await checkBundle(
    RELEASE_ENTRY,
    platform,
    outputDirectory,
  );
  requireEmpty(
    findDevelopmentModules(modulePaths),
    `The ${platform} release bundle holds development modules`,
  );
  await checkBundle(DEV_ENTRY, platform, outputDirectory);
  return modulePaths;
}

withTemporaryDirectory(async outputDirectory => {
  const modulePaths: string[] = [];
  for (const platform of PLATFORMS) {
    modulePaths.push(...(await checkPlatform(platform, outputDirectory)));
  }
  checkLicenses(modulePaths);
});
