import path from 'node:path';

import fc from 'fast-check';

import {createNodeFileAdapter} from '../../../../dev/adapters/nodeFileAdapter';
import {rebuildScanIndex} from '../../../../services/scans/storage/rebuildScanIndex';
import {getIndexPath} from '../../../../services/scans/storage/scanFiles';
import {
  encodeRecord,
  HEADER_BYTES,
} from '../../../../services/scans/storage/scanFormat';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {createFrame, createFrames} from '../../../support/createFrames';
import {
  createFiles,
  editFile,
  FILE_PATH,
  readFile,
  writeScan,
} from './scanTestFiles';

const INDEX_PATH = getIndexPath(FILE_PATH);

async function openRepaired(files) {
  const reader = await ScanReader.open(files, FILE_PATH);
  if (reader.isIndexComplete) {
    return reader;
  }
  await rebuildScanIndex(files, FILE_PATH, reader.frameCount);
  return ScanReader.open(files, FILE_PATH);
}

test('soundings come from the index alone', async () => {
  const {files} = await writeScan(createFrames(20, index => ({depthM: index})));
  const reader = await ScanReader.open(files, FILE_PATH);
  const read = jest.spyOn(files, 'read');
  const soundings = await reader.readSoundings(17, 10);
  expect([...soundings.depthM]).toEqual([17, 18, 19]);
  expect(read.mock.calls.map(([filePath]) => filePath)).toEqual([INDEX_PATH]);
});

test('the frame at any time is found, however uneven the pings', async () => {
  let timeMs = 0;
  const frames = createFrames(3000, index => ({
    sampleCount: 0,
    t: (timeMs += index % 700 === 699 ? 500_000 : (index % 3) * 50),
  }));
  const {files} = await writeScan(frames);
  const reader = await ScanReader.open(files, FILE_PATH);
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.integer({min: -10, max: timeMs + 10}),
        fc.constantFrom(...frames.map(frame => frame.t)),
      ),
      async targetMs => {
        const expectedIndex = Math.max(
          0,
          frames.findLastIndex(frame => frame.t <= targetMs),
        );
        expect(await reader.findFrameIndex(targetMs)).toBe(expectedIndex);
      },
    ),
    {seed: 3, numRuns: 300},
  );
});

test('opening and seeking read no more of a long scan than of a short one', async () => {
  const countReadBytes = async frameCount => {
    const {files} = await writeScan(
      createFrames(frameCount, () => ({sampleCount: 4})),
    );
    const read = jest.spyOn(files, 'read');
    const reader = await ScanReader.open(files, FILE_PATH);
    await reader.readFrames(
      await reader.findFrameIndex(reader.durationMs / 2),
      100,
    );
    return read.mock.calls.reduce((sum, [, , length]) => sum + length, 0);
  };
  expect(await countReadBytes(30_000)).toBe(await countReadBytes(1000));
});

describe('a file cut at any byte', () => {
  const frames = createFrames(6, index => ({
    depthM: index + 1,
    sampleCount: index * 3,
    fish: index % 2 ? [{depthM: 1, size: 2}] : [],
  }));
  let end = HEADER_BYTES;
  const recordEnds = frames.map(frame => (end += encodeRecord(frame).length));

  async function expectFrames(files, frameCount) {
    const reader = await openRepaired(files);
    expect(reader.frameCount).toBe(frameCount);
    expect(await reader.readFrames(0, frames.length)).toMatchObject(
      frames.slice(0, frameCount),
    );
  }

  test.each([
    ['with its index', true],
    ['without an index', false],
  ])('opens with every whole frame before the cut, %s', async (_, hasIndex) => {
    const {files} = await writeScan(frames);
    const bytes = await readFile(files, FILE_PATH);
    for (let length = 0; length <= bytes.length; length++) {
      await files.write(FILE_PATH, bytes.subarray(0, length));
      if (!hasIndex) {
        await files.remove(INDEX_PATH);
      }
      await expectFrames(
        files,
        recordEnds.filter(recordEnd => recordEnd <= length).length,
      );
    }
  });

  test('loses no frame when it is the index', async () => {
    const {files} = await writeScan(frames);
    const bytes = await readFile(files, INDEX_PATH);
    for (let length = 0; length <= bytes.length; length++) {
      await files.write(INDEX_PATH, bytes.subarray(0, length));
      await expectFrames(files, frames.length);
    }
  });
});

test('a rebuilt index is identical to the recorded one', async () => {
  const {files} = await writeScan(
    createFrames(1500, index => ({depthM: 1 + index / 500})),
  );
  const recordedIndex = await files.computeSha256(INDEX_PATH);
  await files.remove(INDEX_PATH);
  await rebuildScanIndex(files, FILE_PATH);
  expect(await files.computeSha256(INDEX_PATH)).toBe(recordedIndex);
});

test.each([0x00, 0x41, 0xff])(
  'an index overwritten with byte %d is rebuilt',
  async byte => {
    const {files} = await writeScan(createFrames(20));
    await editFile(files, INDEX_PATH, bytes => bytes.fill(byte, HEADER_BYTES));
    const reader = await openRepaired(files);
    expect([reader.frameCount, reader.durationMs]).toEqual([20, 1900]);
  },
);

test.each([0x00, 0x41, 0x9c])(
  'a stretch of the index overwritten with byte %d gives no false soundings',
  async byte => {
    const {files} = await writeScan(createFrames(600));
    await editFile(files, INDEX_PATH, bytes => bytes.fill(byte, 1000, 1512));
    const {depthM, lat} = await (
      await openRepaired(files)
    ).readSoundings(0, 600);
    expect(new Set(depthM)).toEqual(new Set([3, NaN]));
    expect(new Set(lat)).toEqual(new Set([52.5, NaN]));
  },
);

test('the committed version 1 scan opens', async () => {
  const reader = await ScanReader.open(
    createNodeFileAdapter(path.join(__dirname, '../../../fixtures')),
    'scan-v1.scan',
  );
  expect(reader).toMatchObject({
    frameCount: 12,
    durationMs: 1100,
    isIndexComplete: true,
  });
  expect(await reader.readFrames(5, 1)).toEqual([
    {
      ...createFrame({
        t: 500,
        depthM: 3.25,
        sampleCount: 32,
        fish: [{depthM: 1.5, size: 2}],
      }),
      hardness: expect.closeTo(2 / 3),
    },
  ]);
});

test('a damaged record loses only its own echo', async () => {
  const frames = createFrames(3);
  const {files} = await writeScan(frames);
  await editFile(files, FILE_PATH, bytes => bytes.fill(7, 400, 410));
  const reader = await ScanReader.open(files, FILE_PATH);
  expect(await reader.readFrames(0, 3)).toMatchObject([
    frames[0],
    {t: 100, depthM: 3, echo: new Uint8Array(0)},
    frames[2],
  ]);
});

test('a rebuilt index continues after a damaged stretch of several records', async () => {
  const frames = createFrames(30, index => ({depthM: 1 + index / 4}));
  const {files} = await writeScan(frames);
  await editFile(files, FILE_PATH, bytes => bytes.fill(0, 400, 4496));
  await files.remove(INDEX_PATH);
  const reader = await openRepaired(files);
  expect(await reader.readFrames(0, 30)).toMatchObject([
    frames[0],
    {t: 0, depthM: null, lat: null, echo: new Uint8Array(0)},
    ...frames.slice(16),
  ]);
});

test('a missing file is reported as missing', async () => {
  await expect(
    ScanReader.open(await createFiles(), FILE_PATH),
  ).rejects.toMatchObject({failure: 'missing'});
});

test.each([
  ['corrupt', 0],
  ['newerVersion', 4],
])('the failure is %s when header byte %d differs', async (failure, offset) => {
  const {files} = await writeScan(createFrames(3));
  await editFile(files, FILE_PATH, bytes => bytes.fill(2, offset, offset + 1));
  await expect(ScanReader.open(files, FILE_PATH)).rejects.toMatchObject({
    failure,
  });
});
