import {getLakePosition} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {createBackupBytes, restoreBackupBytes} from '../backup/support';
import {
  createAppWithWater,
  createSharedBytes,
  getTrueDepthM,
  importSharedBytes,
  listPassPoints,
  recordScan,
} from './support';

// The middles of two surveys that do not overlap.
const WEST_X = 16;
const EAST_X = 216;
const FUTURE_DAY = 20_000;

/** Surveyed the west at the level 0, and the east at a typed 0.5 m. */
async function createFile() {
  const app = await createAppWithWater();
  await recordScan(app, app.waterId, {transducerOffsetM: 0.2});
  await recordScan(app, app.waterId, {
    points: listPassPoints(200),
    day: 5,
    levelM: 0.5,
    levelOffsetM: 0.5,
  });
  return createSharedBytes(app);
}

/** The level that the map's depths are below, in the west and in the east. */
async function readMapLevelsM({services: {depthMaps}}, waterId) {
  const handle = depthMaps.acquire(waterId);
  await depthMaps.load(waterId);
  const levelsM = [WEST_X, EAST_X].map(
    x =>
      handle.getDepth(getLakePosition(x, 25), 0).depthM - getTrueDepthM(x, 25),
  );
  handle.release();
  return levelsM;
}

function expectLevels(levelsM, expectedM) {
  expect(levelsM).toEqual(levelsM.map(() => expect.closeTo(expectedM, 1.5)));
}

test('a new water has the sender’s depths', async () => {
  const app = await createTestServices();

  const {waterId} = await importSharedBytes(app, await createFile());

  expectLevels(await readMapLevelsM(app, waterId), 0);
});

test('older shared scans all move to the receiver’s level', async () => {
  const app = await createAppWithWater();
  await recordScan(app, app.waterId, {day: 100, levelM: -0.4});

  await importSharedBytes(app, await createFile());

  expectLevels(await readMapLevelsM(app, app.waterId), -0.4);
});

test('shared scans move to the receiver’s level once a scan overlaps them', async () => {
  const app = await createAppWithWater();
  const visit = {day: 100, levelM: -0.4};
  await recordScan(app, app.waterId, {...visit, points: listPassPoints(100)});
  await importSharedBytes(app, await createFile());

  await recordScan(app, app.waterId, {
    day: FUTURE_DAY,
    levelM: 0.3,
    points: [...listPassPoints(100), ...listPassPoints(200)],
  });

  expectLevels(await readMapLevelsM(app, app.waterId), -0.4);
});

test('a later own scan leaves the level of a received water', async () => {
  const app = await createTestServices();
  const {waterId} = await importSharedBytes(app, await createFile());

  await recordScan(app, waterId, {day: FUTURE_DAY, levelM: -0.4});

  expectLevels(await readMapLevelsM(app, waterId), 0);
});

test('the levels survive being passed on', async () => {
  const [first, second] = [
    await createTestServices(),
    await createTestServices(),
  ];
  const received = await importSharedBytes(first, await createFile());

  const {waterId} = await importSharedBytes(
    second,
    await createSharedBytes(first, {waterId: received.waterId}),
  );

  expectLevels(await readMapLevelsM(second, waterId), 0);
});

test('the levels survive a restore', async () => {
  const [first, second] = [
    await createTestServices(),
    await createTestServices(),
  ];
  const {waterId} = await importSharedBytes(first, await createFile());

  await restoreBackupBytes(second, await createBackupBytes(first));

  expectLevels(await readMapLevelsM(second, waterId), 0);
});
