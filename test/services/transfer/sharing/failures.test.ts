import {readFileSync} from 'node:fs';

import {DiskFullError} from '../../../../adapters/storage';
import {CancelledError} from '../../../../models/cancellation';
import {crashAtCall} from '../../../support/crashAtCall';
import {createTestServices} from '../../../support/createTestServices';
import {createBackupBytes, restoreBackupBytes} from '../backup/support';
import {parseNamedFiles} from '../import/logSupport';
import {
  createCancellingTask,
  getRefusal,
  parseContent,
  takeSnapshot,
} from '../support';
import {
  createAppWithWater,
  createSender,
  createSharedBytes,
  importSharedBytes,
  unpackFile,
} from './support';

const FILE = readFileSync('test/fixtures/shared-water-v1.leadwater');

function replaceText(search, replacement) {
  return Buffer.from(
    FILE.toString('latin1').replace(search, replacement),
    'latin1',
  );
}

function fillDiskAtAppend({files}, callIndex) {
  const append = files.append.bind(files);
  let callCount = 0;
  jest.spyOn(files, 'append').mockImplementation((path, bytes) => {
    files.isDiskFull ||= callCount++ === callIndex;
    return append(path, bytes);
  });
}

test.each([
  ['newer', replaceText('WATER 1', 'WATER 2')],
  ['truncated', FILE.subarray(0, -1)],
  ['corrupt', replaceText('Margins', 'Margint')],
  ['corrupt', Buffer.from(FILE).fill(0, FILE.length - 500, FILE.length - 400)],
])('a %s file is refused', async (problem, bytes) => {
  expect(await getRefusal(parseContent(bytes))).toEqual({
    reason: 'sharedWater',
    problem,
  });
});

test('two shared waters are refused together', async () => {
  const refusal = await getRefusal(parseNamedFiles({a: FILE, b: FILE}));

  expect(refusal).toEqual({reason: 'sharedWater', problem: 'notAlone'});
});

test('Restore refuses a shared water', async () => {
  const app = await createSender();
  const snapshot = await takeSnapshot(app);

  const refusal = await getRefusal(restoreBackupBytes(app, FILE));

  expect(refusal).toEqual({reason: 'sharedWater', problem: 'notBackup'});
  expect(await takeSnapshot(app)).toEqual(snapshot);
});

test('a shared water lacks the signature that every release’s Restore requires', async () => {
  const bytes = await createSharedBytes(await createSender());

  expect(String(bytes)).toMatch(/^LEADLINE-WATER 1 /);
});

test('Import refuses a backup with the extension of a shared water', async () => {
  const app = await createSender();

  const refusal = await getRefusal(
    importSharedBytes(app, await createBackupBytes(app)),
  );

  expect(refusal).toEqual({reason: 'backupFile'});
});

test('an empty water is not shared', async () => {
  const refusal = await getRefusal(
    createSharedBytes(await createAppWithWater()),
  );

  expect(refusal).toEqual({reason: 'sharedWater', problem: 'empty'});
});

test('a scan whose file is missing is left out', async () => {
  const app = await createSender();
  await app.files.remove(app.scan.filePath);

  expect(unpackFile(await createSharedBytes(app)).scans).toEqual([]);
});

test('a cancelled share leaves no file', async () => {
  const app = await createSender();

  await expect(
    createSharedBytes(app, {task: createCancellingTask(0.4)}),
  ).rejects.toThrow(CancelledError);

  expect(await app.files.list('staging')).toEqual([]);
  expect(await app.files.list('exports')).toEqual([]);
});

test.each([0.1, 0.5, 0.9])(
  'an import that is cancelled at %d adds nothing',
  async fraction => {
    const app = await createTestServices();
    const snapshot = await takeSnapshot(app);

    await expect(
      importSharedBytes(app, FILE, createCancellingTask(fraction)),
    ).rejects.toThrow(CancelledError);

    expect(await takeSnapshot(app)).toEqual(snapshot);
  },
);

test.each([0, 1, 2, 3, 4])(
  'an import adds nothing when write %i finds the disk full',
  async callIndex => {
    const app = await createTestServices();
    const snapshot = await takeSnapshot(app);
    fillDiskAtAppend(app, callIndex);

    await expect(importSharedBytes(app, FILE)).rejects.toThrow(DiskFullError);

    expect(await takeSnapshot(app)).toEqual(snapshot);
  },
);

test('after a kill at any file operation, the next launch has all of an import or none', async () => {
  const outcomes = new Set();
  for (let callIndex = 0; ; callIndex++) {
    const app = await createTestServices();
    const crash = crashAtCall(
      callIndex,
      ['append', 'remove'].map(name => [app.files, name]),
    );
    if (
      (await Promise.race([crash, importSharedBytes(app, FILE)])) !== 'crashed'
    ) {
      break;
    }

    const {waters, spots, scans, fileHashes} = await takeSnapshot(
      await createTestServices({environment: app}),
    );
    const lists = [waters, spots, scans, Object.keys(fileHashes)];
    outcomes.add(lists.map(list => list.length).join());
  }
  expect(outcomes).toEqual(new Set(['0,0,0,0', '1,2,1,2']));
});
