/** @jest-environment node */
import './fakes/mockFileLibraries';

import fs from 'node:fs';

import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {ImageManipulator} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {photoAdapter} from '../../../adapters/native/photos';
import {CameraDeniedError} from '../../../adapters/photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

function writeCacheFile(name, text) {
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
  fs.writeFileSync(`${CachesDirectoryPath}/${name}`, text);
  return {uri: `file://${CachesDirectoryPath}/${name}`};
}

/** The file that the manipulator saves states its format and size. */
function mockPickedImage(width, height) {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [writeCacheFile('picked.heic', 'GPS')],
  });
  let scale = 1;
  const context = {
    resize: size =>
      (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => ({
      width: scale * width,
      height: scale * height,
      saveAsync: async ({format}) =>
        writeCacheFile(
          'scaled.jpg',
          `${format} ${scale * width}x${scale * height}`,
        ),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, 'jpeg 2000x1500'],
  [3000, 4000, 'jpeg 1500x2000'],
  [800, 600, 'jpeg 800x600'],
])('an image of %d by %d becomes %s', async (width, height, expected) => {
  mockPickedImage(width, height);
  expect(Buffer.from(await photoAdapter.pick('library', 2000)).toString()).toBe(
    expected,
  );
});

test('no copy stays in the cache', async () => {
  mockPickedImage(800, 600);
  await photoAdapter.pick('library', 2000);
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('an image that cannot be decoded leaves no copy', async () => {
  mockPickedImage(800, 600).renderAsync = () =>
    Promise.reject(new Error('Corrupt'));
  await expect(photoAdapter.pick('library', 2000)).rejects.toThrow('Corrupt');
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('cancelling returns null', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await photoAdapter.pick('library', 2000)).toBeNull();
});

test('a denied camera permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({granted: false});
  await expect(photoAdapter.pick('camera', 2000)).rejects.toThrow(
    CameraDeniedError,
  );
});

test("Android 9's denied storage permission counts as a denied camera", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({granted: true});
  launchCameraAsync.mockRejectedValue({code: 'ERR_USER_REJECTED_PERMISSIONS'});
  await expect(photoAdapter.pick('camera', 2000)).rejects.toThrow(
    CameraDeniedError,
  );
});
