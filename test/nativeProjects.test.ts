// Keeps android/ and ios/ in step with the values that the JavaScript side owns.
import fs from 'node:fs';
import path from 'node:path';

import {createAndroidFiles} from '../dev/tools/icons/createAndroidFiles';
import {createSplashBackground} from '../dev/tools/icons/createIosFiles';
import {version} from '../package.json';

const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'nl'];

const readText = relativePath =>
  fs.readFileSync(path.join(__dirname, '..', relativePath), 'utf8');
const findMatches = (relativePath, pattern) =>
  [...readText(relativePath).matchAll(pattern)].map(match => match[1]);

test.each(
  Object.entries({...createAndroidFiles(), ...createSplashBackground()}),
)(
  '%s matches the brand and themes (npm run generate-icons)',
  (relativePath, contents) => {
    expect(readText(relativePath)).toBe(contents);
  },
);

test("both iOS configurations have package.json's version", () => {
  expect(
    findMatches(
      'ios/Leadline.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ).toEqual([version, version]);
});

test.each(LANGUAGES)('every iOS usage string has a text in %s', language => {
  expect(
    findMatches(
      `ios/Leadline/${language}.lproj/InfoPlist.strings`,
      /^"(\w+)" = "[^"]+";$/gm,
    ),
  ).toEqual(
    findMatches('ios/Leadline/Info.plist', /<key>(\w+UsageDescription)</g),
  );
});

test('the Xcode project includes the usage strings of each language', () => {
  expect(
    findMatches(
      'ios/Leadline.xcodeproj/project.pbxproj',
      /(\w+)\.lproj\/InfoPlist/g,
    ).sort(),
  ).toEqual(LANGUAGES);
});

test("Android's language picker offers each language", () => {
  expect(
    findMatches(
      'android/app/src/main/res/xml/locales_config.xml',
      /android:name="(\w+)"/g,
    ).sort(),
  ).toEqual(LANGUAGES);
});
