import {DiskFullError} from '../../../../adapters/storage';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {ScanWriter} from '../../../../services/scans/storage/ScanWriter';
import {createFrame, createFrames} from '../../../support/createFrames';
import {createFiles, FILE_PATH, writeScan} from './scanTestFiles';

async function readAllFrames(files) {
  const reader = await ScanReader.open(files, FILE_PATH);
  return reader.readFrames(0, reader.frameCount);
}

test('every field of a frame is read back', async () => {
  const frames = [
    createFrame({
      sampleCount: 1024,
      fish: [
        {depthM: 1.5, size: 1},
        {depthM: 2.25, size: 3},
      ],
      lat: 59.1255489,
      lon: -12.3735855,
    }),
    createFrame({
      t: 66,
      sampleCount: 0,
      rangeM: 0,
      depthM: null,
      tempC: null,
      lat: null,
      lon: null,
    }),
  ];
  const {files} = await writeScan(frames);
  expect(await readAllFrames(files)).toEqual([
    {...frames[0], hardness: expect.closeTo(2 / 3)},
    {...frames[1], hardness: null},
  ]);
});

test('the statistics leave out frames without a bottom lock', async () => {
  const depthsM = [2.5, null, 0.98, 4.02];
  const {writer} = await writeScan(
    createFrames(4, index => ({depthM: depthsM[index]})),
  );
  expect(writer.getSummary()).toEqual({
    frameCount: 4,
    minDepthM: 0.98,
    maxDepthM: 4.02,
    avgDepthM: 2.5,
    thumbnailDepthsM: [2.5, 0.98, 4.02],
    hasEcho: true,
  });
});

test('a scan without any depth has no statistics', async () => {
  const {writer} = await writeScan(
    createFrames(3, () => ({depthM: null, sampleCount: 0})),
  );
  expect(writer.getSummary()).toMatchObject({
    minDepthM: null,
    maxDepthM: null,
    avgDepthM: null,
    hasEcho: false,
  });
});

test('the thumbnail of a long scan spans it in 48 depths', async () => {
  const {writer} = await writeScan(
    createFrames(5000, index => ({depthM: index / 1000, sampleCount: 0})),
  );
  const {thumbnailDepthsM} = writer.getSummary();
  expect(thumbnailDepthsM).toHaveLength(48);
  thumbnailDepthsM.forEach((depthM, index) =>
    expect(Math.abs(depthM - (5 * index) / 48)).toBeLessThan(0.1),
  );
});

test('stored times start at 0 and never decrease', async () => {
  const times = [5000, 5100, 200, 300];
  const {files} = await writeScan(
    createFrames(4, index => ({t: times[index]})),
  );
  expect((await readAllFrames(files)).map(frame => frame.t)).toEqual([
    0, 100, 100, 200,
  ]);
});

test('overlapping flushes keep the order of the frames', async () => {
  const files = await createFiles();
  const writer = new ScanWriter(files, FILE_PATH);
  await Promise.all(
    createFrames(5).map(frame => {
      writer.append(frame);
      return writer.flush();
    }),
  );
  expect((await readAllFrames(files)).map(frame => frame.t)).toEqual([
    0, 100, 200, 300, 400,
  ]);
});

test('nothing is written after a failed write, which may have left half a record', async () => {
  const {files, writer} = await writeScan(createFrames(3));
  files.isDiskFull = true;
  writer.append(createFrame({t: 300}));
  await expect(writer.flush()).rejects.toThrow(DiskFullError);
  files.isDiskFull = false;
  writer.append(createFrame({t: 400}));
  await expect(writer.flush()).rejects.toThrow(DiskFullError);
  expect(await readAllFrames(files)).toHaveLength(3);
  expect(writer.getSummary().frameCount).toBe(3);
});

test('a frame with too many samples is refused', async () => {
  const writer = new ScanWriter(await createFiles(), FILE_PATH);
  expect(() => writer.append(createFrame({sampleCount: 1025}))).toThrow(
    '1025 samples',
  );
});
