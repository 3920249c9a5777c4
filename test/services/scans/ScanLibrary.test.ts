import {
  getIndexPath,
  getScanFilePath,
} from '../../../services/scans/storage/scanFiles';
import {INDEX_ENTRY_BYTES} from '../../../services/scans/storage/scanFormat';
import {crashAtCall} from '../../support/crashAtCall';
import {createFrames} from '../../support/createFrames';
import {createTestServices} from '../../support/createTestServices';
import {startSonar} from '../sonar/startSonar';
import {editFile, writeScan} from './storage/scanTestFiles';

const STARTED_AT = '2026-06-01T05:00:00.000Z';

/** Stores a scan whose depths are 1, 2, 3… m, as a crash leaves it unless `isFinished`. */
async function storeScan(
  {files, services},
  id,
  frameCount,
  isFinished = false,
) {
  const filePath = getScanFilePath(id);
  const {writer} = await writeScan(
    createFrames(frameCount, index => ({depthM: index + 1})),
    files,
    filePath,
  );
  const scan = {
    ...writer.getSummary(),
    ...(!isFinished && {
      frameCount: 0,
      minDepthM: null,
      maxDepthM: null,
      avgDepthM: null,
      thumbnailDepthsM: [],
    }),
    id,
    filePath,
    name: '',
    deviceId: null,
    waterId: null,
    startedAt: STARTED_AT,
    endedAt: isFinished ? STARTED_AT : null,
    levelOffsetM: 0,
    transducerOffsetM: 0,
    importKey: null,
  };
  await services.records.scans.save(scan);
  return scan;
}

async function restartServices(environment) {
  return (await createTestServices({environment})).services;
}

describe('the next launch', () => {
  test('recovers a scan that a crash interrupted in the middle of a frame', async () => {
    const environment = await createTestServices();
    const {filePath} = await storeScan(environment, 'crashed', 22);
    await editFile(environment.files, filePath, bytes => bytes.subarray(0, -5));
    await editFile(environment.files, getIndexPath(filePath), bytes =>
      bytes.subarray(0, 300),
    );
    const {records, scanLibrary} = await restartServices(environment);
    expect(await records.scans.get('crashed')).toMatchObject({
      frameCount: 21,
      minDepthM: 1,
      maxDepthM: 21,
      avgDepthM: 11,
      endedAt: '2026-06-01T05:00:02.000Z',
    });
    expect(scanLibrary.store.getState().recoveredCount).toBe(1);
  });

  test.each([
    ['first', 20],
    ['fifth', 1200],
  ])(
    'recovers the frames after a damaged %s record without an index',
    async (_, offset) => {
      const environment = await createTestServices();
      const {filePath} = await storeScan(environment, 'crashed', 30);
      await editFile(environment.files, filePath, bytes =>
        bytes.fill(7, offset, offset + 10),
      );
      await environment.files.remove(getIndexPath(filePath));
      const {records} = await restartServices(environment);
      expect(await records.scans.get('crashed')).toMatchObject({
        frameCount: 30,
        maxDepthM: 30,
      });
    },
  );

  test('reads only the unindexed end of a long scan', async () => {
    const environment = await createTestServices();
    const {files} = environment;
    const {filePath} = await storeScan(environment, 'crashed', 3000);
    await editFile(files, getIndexPath(filePath), bytes =>
      bytes.subarray(0, -15 * INDEX_ENTRY_BYTES),
    );
    const read = jest.spyOn(files, 'read');
    const {records} = await restartServices(environment);
    const offsets = read.mock.calls
      .filter(([path, offset]) => path === filePath && offset > 0)
      .map(([, offset]) => offset);
    expect((await records.scans.get('crashed')).frameCount).toBe(3000);
    expect(Math.min(...offsets)).toBeGreaterThan(
      0.99 * (await files.getSize(filePath)),
    );
  });

  test('discards an interrupted scan of under 10 frames', async () => {
    const environment = await createTestServices();
    await storeScan(environment, 'short', 9);
    const {records} = await restartServices(environment);
    expect([
      await records.scans.count(),
      await environment.files.list('scans'),
    ]).toEqual([0, []]);
  });

  test('is not blocked by a corrupt or missing file', async () => {
    const environment = await createTestServices();
    const corrupt = await storeScan(environment, 'corrupt', 20);
    await editFile(environment.files, corrupt.filePath, bytes => bytes.fill(9));
    await environment.files.remove(
      (await storeScan(environment, 'missing', 20)).filePath,
    );
    await storeScan(environment, 'intact', 20);
    const {records} = await restartServices(environment);
    expect(await records.scans.listUnfinished()).toEqual([]);
    expect((await records.scans.listIds()).sort()).toEqual([
      'corrupt',
      'intact',
    ]);
  });

  test('loses no frame of a scan whose index cannot be rebuilt on a full disk', async () => {
    const environment = await createTestServices();
    const {filePath} = await storeScan(environment, 'crashed', 20);
    await environment.files.remove(getIndexPath(filePath));
    environment.files.isDiskFull = true;
    const {records, scanLibrary} = await restartServices(environment);
    environment.files.isDiskFull = false;
    expect(
      (await scanLibrary.open(await records.scans.get('crashed'))).frameCount,
    ).toBe(20);
  });
});

test('opening a scan that was cut short corrects its statistics', async () => {
  const environment = await createTestServices();
  const {records, scanLibrary} = environment.services;
  const scan = await storeScan(environment, 'cut', 20, true);
  await editFile(environment.files, scan.filePath, bytes =>
    bytes.subarray(0, -1),
  );
  await scanLibrary.open(scan);
  expect(await records.scans.get('cut')).toMatchObject({
    frameCount: 19,
    maxDepthM: 19,
  });
});

test('several readers can open a scan without an index at once', async () => {
  const environment = await createTestServices();
  const scan = await storeScan(environment, 'restored', 20, true);
  await environment.files.remove(getIndexPath(scan.filePath));
  const readers = await Promise.all(
    [1, 2, 3].map(() => environment.services.scanLibrary.open(scan)),
  );
  expect(readers.map(reader => reader.frameCount)).toEqual([20, 20, 20]);
});

test('removing a scan removes only its own row and files', async () => {
  const environment = await createTestServices();
  const {records, scanLibrary} = environment.services;
  await storeScan(environment, 'first', 20, true);
  await storeScan(environment, 'second', 20, true);
  await scanLibrary.remove('first');
  expect(await records.scans.listIds()).toEqual(['second']);
  expect((await environment.files.list('scans')).sort()).toEqual([
    'second.scan',
    'second.scan.index',
  ]);
});

test('opening the scan being recorded leaves it unfinished', async () => {
  const {recorder, records, scanLibrary, sendFrames} = await startSonar();
  recorder.start();
  await sendFrames(createFrames(20));
  const [scan] = await records.scans.list();
  expect((await scanLibrary.open(scan)).frameCount).toBe(20);
  expect(await records.scans.listUnfinished()).toHaveLength(1);
});

test('removing the scan being recorded stops the recording', async () => {
  const {recorder, records, files, scanLibrary, sendFrames} =
    await startSonar();
  recorder.start();
  await sendFrames(createFrames(15));
  await scanLibrary.remove(recorder.store.getState().scanId);
  await sendFrames(createFrames(15));
  expect([await records.scans.count(), await files.list('scans')]).toEqual([
    0,
    [],
  ]);
});

test('after a crash at any step of a deletion, the scan is whole or gone', async () => {
  const outcomes = new Set();
  for (let crashIndex = 0; ; crashIndex++) {
    const environment = await createTestServices();
    const {files, services} = environment;
    await storeScan(environment, 'scan', 20, true);
    const crash = crashAtCall(crashIndex, [
      [files, 'remove'],
      [services.records.scans, 'remove'],
    ]);
    if (
      (await Promise.race([crash, services.scanLibrary.remove('scan')])) !==
      'crashed'
    ) {
      break;
    }

    const {records, scanLibrary} = await restartServices(environment);
    const scan = await records.scans.get('scan');
    if (scan) {
      expect((await scanLibrary.open(scan)).frameCount).toBe(20);
    } else {
      expect(await files.list('scans')).toEqual([]);
    }
    outcomes.add(scan ? 'whole' : 'gone');
  }
  expect(outcomes).toEqual(new Set(['whole', 'gone']));
});

test('a deletion frees storage before it writes to the database', async () => {
  const environment = await createTestServices();
  const {files, services} = environment;
  await storeScan(environment, 'scan', 20, true);
  jest
    .spyOn(services.records.scans, 'remove')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(services.scanLibrary.remove('scan')).rejects.toThrow(
    'SQLITE_FULL',
  );
  expect(await files.list('scans')).toEqual(['scan.scan']);
});

test('a deletion leaves the uncommitted files of an import', async () => {
  const environment = await createTestServices();
  const {files, services} = environment;
  await storeScan(environment, 'old', 20, true);
  const row = await storeScan(environment, 'imported', 20, true);
  await services.records.scans.remove(row.id);

  let deletion;
  await services.journal.run([row.filePath], async () => {
    deletion = services.scanLibrary.remove('old');
    await new Promise(resolve => setImmediate(resolve));
    await services.records.scans.save(row);
  });
  await deletion;
  expect((await files.list('scans')).sort()).toEqual([
    'imported.scan',
    'imported.scan.index',
  ]);
});
