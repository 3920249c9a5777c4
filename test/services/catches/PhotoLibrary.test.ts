import {DiskFullError} from '../../../adapters/storage';
import {crashAtCall} from '../../support/crashAtCall';
import {createTestServices} from '../../support/createTestServices';
import {createJpeg, saveCatch, setDatabaseReadOnly} from './support';

async function createAppWithPhoto(jpeg = createJpeg()) {
  const app = await createTestServices();
  const {photoLibrary, records} = app.services;
  const {id: catchId} = await saveCatch(records);
  await photoLibrary.add(catchId, jpeg);
  const [photo] = await records.photos.listByCatch(catchId);
  return {...app, catchId, photo};
}

test.each([
  ['Exif', [0xe1, `Exif GPSLatitude ${'5'.repeat(300)}`]],
  ['IPTC', [0xed, 'Sub-location Mill Pond']],
  ['comment', [0xfe, '52.1 N 1.3 W']],
  ['Content Credentials', [0xeb, 'JP jumb c2pa exif:GPSLatitude']],
  ['multi-picture', [0xe2, 'MPF']],
])('a stored photo has no %s segment', async (_, segment) => {
  const colorProfile = [0xe2, 'ICC_PROFILE'];
  const {files, photo} = await createAppWithPhoto(
    createJpeg(segment, colorProfile),
  );
  expect(await files.read(photo.filePath, 0, Infinity)).toEqual(
    createJpeg(colorProfile),
  );
});

test('a stored photo has nothing after its image', async () => {
  const trailer = createJpeg([0xe1, 'Exif GPSLatitude']);
  const {files, photo} = await createAppWithPhoto(
    Uint8Array.from([...createJpeg(), ...trailer]),
  );
  expect(await files.read(photo.filePath, 0, Infinity)).toEqual(createJpeg());
});

test('a progressive photo loses only the metadata between its scans', async () => {
  const stuffedByteAndRestart = [0xff, 0x00, 0xff, 0xd0, 7];
  const firstScan = [...createJpeg().slice(0, -2), ...stuffedByteAndRestart];
  const xmp = [0xff, 0xe1, 0, 5, ...Buffer.from('GPS')];
  const secondScan = [0xff, 0xda, 0, 2, 4, 5, 0xff, 0xd9];
  const {files, photo} = await createAppWithPhoto(
    Uint8Array.from([...firstScan, ...xmp, ...secondScan]),
  );
  expect(await files.read(photo.filePath, 0, Infinity)).toEqual(
    Uint8Array.from([...firstScan, ...secondScan]),
  );
});

test('a file that is no JPEG is refused', async () => {
  await expect(createAppWithPhoto(Buffer.from('\x89PNG'))).rejects.toThrow(
    'start-of-image',
  );
});

test('a full disk leaves no record without a file', async () => {
  const {services, files, catchId} = await createAppWithPhoto();
  files.isDiskFull = true;
  await expect(
    services.photoLibrary.add(catchId, createJpeg()),
  ).rejects.toThrow(DiskFullError);
  expect(await services.records.photos.count()).toBe(1);
});

test('a failed insert leaves no file without a record', async () => {
  const app = await createAppWithPhoto();
  await setDatabaseReadOnly(app, true);
  await expect(
    app.services.photoLibrary.add(app.catchId, createJpeg()),
  ).rejects.toThrow('readonly');
  expect(await app.files.list('photos')).toHaveLength(1);
});

test("deleting a catch removes its photos' files", async () => {
  const {services, files, catchId} = await createAppWithPhoto();
  await services.catchLog.remove(catchId);
  expect(await files.list('photos')).toEqual([]);
});

test.each([
  [
    'adding a photo',
    ({services, catchId}) => services.photoLibrary.add(catchId, createJpeg()),
  ],
  [
    'deleting a photo',
    ({services, photo}) => services.photoLibrary.remove(photo),
  ],
  [
    'deleting a catch',
    ({services, catchId}) => services.catchLog.remove(catchId),
  ],
])(
  'the files match the records after a crash at any step of %s',
  async (_, change) => {
    let outcome = 'crashed';
    let callIndex = 0;
    for (; outcome === 'crashed'; callIndex++) {
      const app = await createAppWithPhoto();
      const {files, keyValue} = app.adapters;
      const {catches, photos} = app.services.records;
      const crash = crashAtCall(callIndex, [
        [keyValue, 'setItem'],
        [keyValue, 'removeItem'],
        [files, 'write'],
        [files, 'remove'],
        [photos, 'save'],
        [photos, 'remove'],
        [catches, 'remove'],
      ]);
      outcome = await Promise.race([crash, change(app)]);
      jest.restoreAllMocks();

      const {services} = await createTestServices({environment: app});
      const filePaths = (await files.list('photos')).map(
        name => `photos/${name}`,
      );
      expect(filePaths.sort()).toEqual(
        (await services.records.photos.listFilePaths()).sort(),
      );
    }
    expect(callIndex).toBeGreaterThan(4);
  },
);
