/** @jest-environment node */
import './fakes/mockFileLibraries';

import fs from 'node:fs';

import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  getFSInfo,
} from '@dr.pogodin/react-native-fs';

import {fileAdapter as files} from '../../../adapters/native/files';
import {DiskFullError} from '../../../adapters/storage';
import {FileHandle, openHandles} from './fakes/expoFileSystem';
import {setPlatform} from './fakes/setPlatform';

const BYTES = Uint8Array.of(0, 255, 128, 10, 13);

function failNextWrite(error) {
  jest.spyOn(FileHandle.prototype, 'writeBytes').mockImplementationOnce(() => {
    throw error;
  });
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(async () => {
    setPlatform(platform);
    await files.write('scans/a/frames', BYTES);
  });

  test('a range of bytes is read back', async () => {
    expect(await files.read('scans/a/frames', 1, 3)).toEqual(BYTES.slice(1, 4));
  });

  test('a read past the end stops at the end', async () => {
    expect(await files.read('scans/a/frames', 3, Infinity)).toEqual(
      BYTES.slice(3),
    );
  });

  test.each([
    ['at the end', 5, 10],
    ['of length 0', 0, 0],
  ])('a read %s is empty', async (_, offset, length) => {
    expect(await files.read('scans/a/frames', offset, length)).toHaveLength(0);
  });

  test('a write replaces a longer file', async () => {
    await files.write('scans/a/frames', Uint8Array.of(7));
    expect(await files.read('scans/a/frames', 0, 10)).toEqual(Uint8Array.of(7));
  });

  test('ranges are appended in order to a new file', async () => {
    const path = 'exports/Étang 1';
    await files.appendRange(path, {
      path: 'scans/a/frames',
      offset: 3,
      length: 2,
    });
    await files.appendRange(path, {
      path: 'scans/a/frames',
      offset: 1,
      length: 1,
    });
    expect(await files.read(path, 0, 10)).toEqual(Uint8Array.of(10, 13, 255));
  });

  test('a move replaces its target', async () => {
    await files.write('staging/b', Uint8Array.of(7));
    await files.move('staging/b', 'scans/a/frames');
    expect(await files.read('scans/a/frames', 0, 10)).toEqual(Uint8Array.of(7));
  });

  test('moving a missing file keeps the target', async () => {
    await expect(files.move('missing', 'scans/a/frames')).rejects.toThrow(
      'ENOENT',
    );
    expect(await files.getSize('scans/a/frames')).toBe(5);
  });
});

test('append creates a missing file', async () => {
  await files.append('scans/b', Uint8Array.of(1));
  expect(await files.read('scans/b', 0, 10)).toEqual(Uint8Array.of(1));
});

test('append extends an existing file', async () => {
  await files.append('scans/b', Uint8Array.of(1));
  await files.append('scans/b', Uint8Array.of(2));
  expect(await files.read('scans/b', 0, 10)).toEqual(Uint8Array.of(1, 2));
});

test('append goes through react-native-fs', async () => {
  appendFile.mockClear();
  await files.append('scans/b', BYTES);
  expect(appendFile).toHaveBeenCalledTimes(1);
});

test('appendBulk extends a file without base64', async () => {
  appendFile.mockClear();
  await files.appendBulk('scans/b', Uint8Array.of(1));
  await files.appendBulk('scans/b', Uint8Array.of(2));
  expect(await files.read('scans/b', 0, 10)).toEqual(Uint8Array.of(1, 2));
  expect(appendFile).not.toHaveBeenCalled();
});

test('a range past the end of its source gives the shorter byte count', async () => {
  await files.write('scans/a', BYTES);
  expect(
    await files.appendRange('scans/b', {
      path: 'scans/a',
      offset: 3,
      length: 10,
    }),
  ).toBe(2);
});

test('a read starts at an offset beyond 4 GiB', async () => {
  const offset = 2 ** 32 + 1;
  await files.write('sparse', new Uint8Array(0));
  fs.truncateSync(`${DocumentDirectoryPath}/data/sparse`, offset);
  await files.append('sparse', BYTES);
  expect(await files.read('sparse', offset, 10)).toEqual(BYTES);
});

test('a failed write closes its handle', async () => {
  failNextWrite(new Error('EIO'));
  await expect(files.write('scans/a', BYTES)).rejects.toThrow('EIO');
  expect(openHandles.size).toBe(0);
});

test('reading a missing file rejects', async () => {
  await expect(files.read('missing', 0, 1)).rejects.toThrow('ENOENT');
});

test('a missing file has no size', async () => {
  expect(await files.getSize('missing')).toBeNull();
});

test('a missing directory lists nothing', async () => {
  expect(await files.list('missing')).toEqual([]);
});

test('list leaves out directories', async () => {
  await files.write('scans/file', BYTES);
  await files.write('scans/directory/nested', BYTES);
  expect(await files.list('scans')).toEqual(['file']);
});

test('removing a missing path is not an error', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

test('the hash is the SHA-256 of the bytes', async () => {
  await files.write('firmware/image', Buffer.from('test'));
  expect(await files.computeSha256('firmware/image')).toBe(
    '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08',
  );
});

test('exports are written to the cache, where the share sheet can read them', async () => {
  await files.write('exports/lake.gpx', BYTES);
  expect(fs.existsSync(`${CachesDirectoryPath}/exports/lake.gpx`)).toBe(true);
});

test('a path that leaves the data directory is refused', async () => {
  await expect(files.remove('scans/../../SQLite')).rejects.toThrow(
    'leaves the data directory',
  );
});

test("Android's ENOSPC is a full disk", async () => {
  appendFile.mockRejectedValueOnce(
    new Error('write failed: ENOSPC (No space left on device)'),
  );
  await expect(files.append('scans/a', BYTES)).rejects.toThrow(DiskFullError);
});

test("iOS's ENOENT with no free space is a full disk", async () => {
  failNextWrite(new Error('ENOENT: no such file or directory'));
  getFSInfo.mockResolvedValueOnce({freeSpace: 4096});
  await expect(files.write('scans/a', BYTES)).rejects.toThrow(DiskFullError);
});

test('a write failure with free space keeps its own error', async () => {
  const error = new Error('EIO');
  failNextWrite(error);
  await expect(files.write('scans/a', BYTES)).rejects.toBe(error);
});
