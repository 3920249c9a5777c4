// Ties the manifest, Info.plist and the patches to the code that runs in the background.
import fs from 'node:fs';
import path from 'node:path';

import {SERVICE_TYPES} from '../adapters/background';
import {dependencies, expo} from '../package.json';

const LIBRARIES = ['react-native-notify-kit', 'expo-audio'];

const readText = relativePath =>
  fs.readFileSync(path.join(__dirname, '..', relativePath), 'utf8');
const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const plist = readText('ios/Leadline/Info.plist');
const libraryManifests = [...LIBRARIES, 'expo-image-picker', 'expo-location']
  .map(name =>
    readText(`node_modules/${name}/android/src/main/AndroidManifest.xml`),
  )
  .join();

/** The names of the libraries' elements that the app's manifest does not remove. */
function listMergedNames(tag) {
  const removedNames = findMatches(manifest, /"([\w.]+)" tools:node="remove"/g);
  return findMatches(
    libraryManifests,
    new RegExp(`<${tag}\\s+android:name="([\\w.]+)"`, 'g'),
  ).filter(
    name => !removedNames.some(removedName => removedName.endsWith(name)),
  );
}

test("the library's service has exactly the types that the app starts", () => {
  const [, name, types] = manifest.match(
    /<service\s+android:name="(.+?)"\s+android:foregroundServiceType="(.+?)"/,
  );
  expect(listMergedNames('service')).toContain(name);
  expect(types.split('|')).toEqual(SERVICE_TYPES);
});

test.each(SERVICE_TYPES)('service type %s has its permission', type => {
  const suffix = type.replace(/[A-Z]/g, '_$&').toUpperCase();
  expect(manifest).toContain(
    `"android.permission.FOREGROUND_SERVICE_${suffix}" />`,
  );
});

test('type connectedDevice can start without the Bluetooth permission', () => {
  expect(manifest).toContain('"android.permission.CHANGE_NETWORK_STATE" />');
});

test('the libraries add only permissions that the app uses', () => {
  expect(
    listMergedNames('uses-permission')
      .map(name => name.replace('android.permission.', ''))
      .sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("the libraries' broadcast receivers are removed", () => {
  expect(listMergedNames('receiver')).toEqual([]);
});

test('the libraries add only services that the app uses', () => {
  expect(listMergedNames('service')).toEqual([
    'app.notifee.core.ReceiverService',
    'app.notifee.core.ForegroundService',
  ]);
});

test.each(LIBRARIES)('%s links no Google service', name => {
  expect(readText(`node_modules/${name}/android/build.gradle`)).not.toMatch(
    /firebase|play-services|mlkit/i,
  );
});

test("the notification's icon exists", () => {
  const [name] = findMatches(
    readText('adapters/native/notifications.ts'),
    /smallIcon: '(\w+)'/g,
  );
  expect(readText(`android/app/src/main/res/drawable/${name}.xml`)).toContain(
    '<vector',
  );
});

test.each([
  ['react-native-notify-kit', 'PARTIAL_WAKE_LOCK'],
  ['expo-audio', 'USAGE_ALARM'],
  ['expo-audio', 'shouldRouteThroughEarpiece?.let'],
])('the installed version of %s is patched with %s', (name, code) => {
  expect(readText(`patches/${name}+${dependencies[name]}.patch`)).toContain(
    code,
  );
});

test.each(['expo-audio', 'expo-location'])(
  '%s is compiled, because its prebuilt library lacks the patch',
  name => {
    expect(expo.autolinking.android.buildFromSource).toContain(name);
  },
);

test("the compass's request to Google Play services is patched out", () => {
  expect(
    readText(`patches/expo-location+${dependencies['expo-location']}.patch`),
  ).toMatch(/^-\s+mLocationProvider\.requestLocationUpdates\(/m);
});

test('iOS has exactly the background modes that the adapters use', () => {
  const usages = {
    audio: ['sound.ts', 'shouldPlayInBackground: true'],
    'bluetooth-central': ['ble/openBleTransport.ts', '.monitor('],
    location: ['location.ts', 'showsBackgroundLocationIndicator: true'],
  };
  const usedModes = Object.entries(usages)
    .filter(([, [file, code]]) =>
      readText(`adapters/native/${file}`).includes(code),
    )
    .map(([mode]) => mode);
  const [, modes] = plist.match(/UIBackgroundModes<\/key>(.+?)<\/array>/s);
  expect(findMatches(modes, /<string>(.+?)</g)).toEqual(usedModes);
});

test('iOS has a usage string for the recorder that expo-audio links', () => {
  expect(plist).toContain('<key>NSMicrophoneUsageDescription</key>');
});
