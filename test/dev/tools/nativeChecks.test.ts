import {findDevelopmentModules} from '../../../dev/tools/native/bundleEntry';
import {
  createLicenseEntries,
  getPackageDirectory,
  shareIdenticalTerms,
} from '../../../dev/tools/native/licenses';

const createEntry = (name, text) => ({
  name,
  version: '1.0.0',
  license: 'MIT',
  text,
});

test("only the repository's own dev/ and test/ count as development modules", () => {
  expect(
    findDevelopmentModules([
      'dev/a.ts',
      'test/b.ts',
      'components/devices/c.tsx',
      'node_modules/d/dev/e.js',
    ]),
  ).toEqual(['dev/a.ts', 'test/b.ts']);
});

test.each([
  ['node_modules/zod/v4/index.js', 'node_modules/zod'],
  ['node_modules/@babel/runtime/helpers/a.js', 'node_modules/@babel/runtime'],
  [
    'node_modules/expo/node_modules/expo-asset/a.js',
    'node_modules/expo/node_modules/expo-asset',
  ],
  ['services/a.ts', undefined],
])('%s belongs to %s', (modulePath, expectedDirectory) => {
  expect(getPackageDirectory(modulePath)).toBe(expectedDirectory);
});

test('an indirect dependency in the bundle is listed', () => {
  const getNames = modulePaths =>
    createLicenseEntries(modulePaths).map(entry => entry.name);
  expect(getNames([])).not.toContain('kdbush');
  expect(getNames(['node_modules/kdbush/index.js'])).toContain('kdbush');
});

test('identical terms are shared between the copyright lines', () => {
  const entries = shareIdenticalTerms([
    createEntry('a', 'MIT License\n\nCopyright 2020 A\n\nThe\nterms.'),
    createEntry('b', 'Copyright 2021 B\n\nThe terms.'),
  ]);
  expect(entries.map(entry => entry.text)).toEqual([
    'MIT License\n\nCopyright 2020 A\n\nThe terms.',
    'Copyright 2021 B\n\nMIT licence. The full terms are under a in this list.',
  ]);
});

test('different terms are printed in full', () => {
  const entries = [
    createEntry('a', 'Copyright A\n\nThe terms.'),
    createEntry('b', 'Copyright B\n\nOther terms.'),
  ];
  expect(shareIdenticalTerms(entries)).toEqual(entries);
});
