import {CancelledError} from '../../../models/cancellation';
import {Task} from '../../../services/common/Task';
import {ScanReader} from '../../../services/scans/storage/ScanReader';
import {createFrames} from '../../support/createFrames';
import {getLakePosition} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';

/** Stores a scan that runs north along `x`, with a ping every 0.1 m. */
function createPass(
  {adapters, services},
  x,
  frameFields = {},
  scanFields = {},
) {
  const frames = createFrames(4000, index => ({
    ...getLakePosition(x, index / 10),
    depthM: 2 + index / 1000,
    sampleCount: 4,
    ...frameFields,
  }));
  return createScan({adapters, records: services.records}, frames, scanFields);
}

function findPings({services}, scans, task = new Task()) {
  return services.pingFinder.findNearestPings(
    scans,
    getLakePosition(0, 250),
    task,
  );
}

test("offers each scan's nearest ping, nearest first", async () => {
  const app = await createTestServices();
  const far = await createPass(app, 12);
  const near = await createPass(app, -3, {}, {transducerOffsetM: 0.2});

  const {pings} = await findPings(app, [far, near]);

  const ping = {frameIndex: 2500, timeMs: 250_000};
  expect(pings).toEqual([
    {
      ...ping,
      scan: near,
      depthM: expect.closeTo(4.7),
      distanceM: expect.closeTo(3),
    },
    {
      ...ping,
      scan: far,
      depthM: expect.closeTo(4.5),
      distanceM: expect.closeTo(12),
    },
  ]);
});

test.each([
  ['beyond the radius', 26, {}],
  ['without echoes', 0, {sampleCount: 0}],
  ['without positions', 0, {lat: null, lon: null}],
])('a scan %s is not offered', async (_, x, frameFields) => {
  const app = await createTestServices();
  const scan = await createPass(app, x, frameFields);

  expect(await findPings(app, [scan])).toEqual({
    pings: [],
    unreadableScanCount: 0,
  });
});

test('after a restart, a search reads only the block at the position', async () => {
  const app = await createTestServices();
  const scans = [await createPass(app, 0), await createPass(app, 100)];
  await findPings(app, scans);
  const restartedApp = await createTestServices({environment: app});
  const readSoundings = jest.spyOn(ScanReader.prototype, 'readSoundings');

  await findPings(restartedApp, scans);

  expect(readSoundings.mock.calls).toEqual([[2048, 1024]]);
});

test('a damaged scan does not hide the others', async () => {
  const app = await createTestServices();
  const scans = [await createPass(app, 0), await createPass(app, 5)];
  await app.adapters.files.write(scans[0].filePath, new Uint8Array(64));

  expect(await findPings(app, scans)).toMatchObject({
    pings: [{scan: scans[1]}],
    unreadableScanCount: 1,
  });
});

test('damaged bounds are computed again', async () => {
  const app = await createTestServices();
  const {files} = app.adapters;
  const scan = await createPass(app, 0);
  const expected = await findPings(app, [scan]);
  const path = `${scan.filePath}.bounds`;
  await files.write(path, new Uint8Array(await files.getSize(path)));

  expect(await findPings(app, [scan])).toEqual(expected);
});

test('a search works on a full disk', async () => {
  const app = await createTestServices();
  const scan = await createPass(app, 0);
  app.adapters.files.isDiskFull = true;

  expect((await findPings(app, [scan])).pings).toHaveLength(1);
  expect(
    await app.adapters.files.getSize(`${scan.filePath}.bounds`),
  ).toBeNull();
});

test("a scan's bounds are deleted with it", async () => {
  const app = await createTestServices();
  const scan = await createPass(app, 0);
  await findPings(app, [scan]);

  await app.services.scanLibrary.remove(scan.id);

  expect(await app.adapters.files.list('scans')).toEqual([]);
});

test('a cancelled search rejects', async () => {
  const app = await createTestServices();
  const scan = await createPass(app, 0);
  const task = new Task();
  task.cancel();

  await expect(findPings(app, [scan], task)).rejects.toThrow(CancelledError);
});
