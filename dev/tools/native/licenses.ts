import fs from 'node:fs';
import path from 'node:path';

import {groups} from 'd3-array';

import {dependencies} from '../../../package.json';
import {ROOT_DIRECTORY} from './runCommand';

export const LICENSES_PATH = path.join(ROOT_DIRECTORY, 'assets/licenses.json');
const COPYRIGHT_LINE_PATTERN = /^[ #*_]*Copyright .*$/gm;
const NOTICES_DIRECTORY = path.join(__dirname, 'notices');

/** A row of the Licences screen. `version` and `license` are untranslated identifiers, empty when there is none. */
export interface LicenseEntry {
  name: string;
  version: string;
  license: string;
  text: string;
}

function readText(...segments: string[]): string {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

/** What ships in the app without being an npm package. */
function readOtherEntries(): LicenseEntry[] {
  return [
    {
      name: 'Yandex MapKit',
      version: '4.25.0',
      license: '',
      text: readText(NOTICES_DIRECTORY, 'yandexMapKit.txt'),
    },
    {
      name: 'Roboto',
      version: '',
      license: 'OFL-1.1',
      text: readText(
        ROOT_DIRECTORY,
        'node_modules/@expo-google-fonts/roboto/LICENSE_FONT',
      ),
    },
    {
      name: 'Material Design Icons',
      version: '',
      license: 'Apache-2.0',
      text: readText(NOTICES_DIRECTORY, 'materialDesignIcons.txt'),
    },
  ];
}

export function getPackageDirectory(modulePath: string): string | undefined {
  return modulePath.match(/^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/)?.[0];
}

function readPackageEntry(packageDirectory: string): LicenseEntry {
  const directory = path.join(ROOT_DIRECTORY, packageDirectory);
  const {name, version, license} = JSON.parse(
    readText(directory, 'package.json'),
  );
  if (typeof license !== 'string') {
    throw new Error(`Package ${name} declares no licence`);
  }
  const fileName = fs
    .readdirSync(directory)
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readText(directory, fileName)
    : `Published under the ${license} licence: https://spdx.org/licenses/${license}`;
  return {name, version, license, text};
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** The terms without their title and copyright lines, in a form that ignores case and punctuation. */
function getTermsKey({text}: LicenseEntry): string {
  return text
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/^((the)?(mit|isc)licen[cs]e(mit)?)/, '');
}

/** Prints terms that several packages share once; the others keep their copyright lines and refer to it. */
export function shareIdenticalTerms(entries: LicenseEntry[]): LicenseEntry[] {
  const firstEntries = new Map(
    groups(entries, getTermsKey).map(([key, [first]]) => [key, first]),
  );
  return entries.map(entry => {
    const first = firstEntries.get(getTermsKey(entry)) ?? entry;
    const copyrights = entry.text.match(COPYRIGHT_LINE_PATTERN) ?? [];
    const reference = `${entry.license} licence. The full terms are under ${first.name} in this list.`;
    const text =
      first === entry || copyrights.length === 0
        ? entry.text
        : [...copyrights, reference].join('\n\n');
    return {...entry, text: unwrapText(text)};
  });
}

/** Covers each package in `modulePaths`, and the direct dependencies, some of which ship only native code. */
export function createLicenseEntries(modulePaths: string[]): LicenseEntry[] {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...modulePaths.flatMap(modulePath => getPackageDirectory(modulePath) ?? []),
  ]);
  const packageEntries = groups(
    [...packageDirectories].sort().map(readPackageEntry),
    entry => entry.name,
  )
    .map(([name, copies]) => ({
      ...copies[0],
      name,
      version: [...new Set(copies.map(copy => copy.version))].join(', '),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return shareIdenticalTerms([...readOtherEntries(), ...packageEntries]);
}
