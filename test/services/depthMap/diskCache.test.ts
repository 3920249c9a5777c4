import {cross, range} from 'd3-array';

import {DiskFullError} from '../../../adapters/storage';
import {ScanReader} from '../../../services/scans/storage/ScanReader';
import {deleteAllData} from '../../../services/transfer/backup/deleteAllData';
import {addCleanup} from '../../support/cleanup';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {
  createTrack,
  getSinusoidalDepthM,
  toFrames,
  toLakePosition,
} from './surveys';

/** Two passes that cross a tile border. */
function createScanFrames(x) {
  const corners = [
    [x, 0],
    [x, 150],
    [x + 20, 150],
    [x + 20, 0],
  ];
  return toFrames(createTrack(corners, getSinusoidalDepthM));
}

/** A water of two scans whose map has been built once. */
async function createCachedWater() {
  const app = await createTestServices();
  const {services} = app;
  const {id: waterId} = await services.records.waters.create('Pit', null);
  const scans = [];
  for (const x of [0, 40]) {
    scans.push(await createScan(services, createScanFrames(x), {waterId}));
  }
  const map = await services.depthMaps.load(waterId);
  const directory = `depthMaps/${waterId}`;
  const listPaths = async (suffix = '') =>
    [
      ...(await app.files.list('depthMaps')).map(name => `depthMaps/${name}`),
      ...(await app.files.list(directory)).map(name => `${directory}/${name}`),
    ].filter(path => path.endsWith(suffix));
  return {...app, waterId, scans, map, listPaths};
}

async function relaunchApp(app) {
  await app.services.disposer.dispose();
  const {services} = await createTestServices({environment: app});
  return {...app, services, open: jest.spyOn(services.scanLibrary, 'open')};
}

/** The figures and the depths on a grid, which do not depend on the order of the tiles. */
async function describeMap({services: {depthMaps}, waterId}) {
  const {getGridDepth, release} = depthMaps.acquire(waterId);
  const {areaM2, bounds, levelsM} = await depthMaps.load(waterId);
  const depthsM = cross(range(-10, 80, 9), range(-10, 160, 9), (x, y) =>
    getGridDepth(toLakePosition(x, y), 0)?.depthM.toFixed(2),
  );
  release();
  return {areaM2, bounds, levelsM, depthsM};
}

test('a launch draws the same tiles without reading a scan', async () => {
  const app = await relaunchApp(await createCachedWater());
  const {tiles} = await app.services.depthMaps.load(app.waterId);
  expect(new Set(tiles)).toEqual(new Set(app.map.tiles));
  expect(app.open).not.toHaveBeenCalled();
});

test('a launch reads no cells while the scans are unchanged', async () => {
  const app = await relaunchApp(await createCachedWater());
  const read = jest.spyOn(app.files, 'read');
  await app.services.depthMaps.load(app.waterId);
  expect(read.mock.calls.filter(([path]) => path.endsWith('.cells'))).toEqual(
    [],
  );
});

test('an offset that changed while the map was closed applies without reading a scan', async () => {
  const app = await relaunchApp(await createCachedWater());
  for (const {id} of app.scans) {
    await app.services.records.scans.update(id, {transducerOffsetM: 0.5});
  }
  const {deepestPoint} = await app.services.depthMaps.load(app.waterId);
  expect(deepestPoint.depthM).toBeCloseTo(app.map.deepestPoint.depthM + 0.5);
  expect(app.open).not.toHaveBeenCalled();
});

test('a new scan is the only one that is read', async () => {
  const app = await relaunchApp(await createCachedWater());
  const {services, waterId} = app;
  const scan = await createScan(services, createScanFrames(80), {waterId});
  await services.depthMaps.load(waterId);
  expect(app.open.mock.calls).toEqual([[scan]]);
});

describe.each(['.index', '.tile', '.cells'])('a %s file', suffix => {
  test.each([
    ['is missing', () => null],
    ['is cut short', bytes => bytes.slice(0, 64)],
    ['has a wrong bit', bytes => bytes.with(-9, bytes.at(-9) ^ 0x80)],
  ])('that %s is rebuilt', async (_, damage) => {
    const cached = await createCachedWater();
    const expected = await describeMap(cached);
    const {files} = cached;
    // Cells are read only when something else must be rebuilt.
    const [lostTilePath] = await cached.listPaths('.tile');
    const path = (await cached.listPaths(suffix)).at(-1);
    const original = await files.read(path, 0, await files.getSize(path));
    const bytes = damage(original);
    await (bytes ? files.write(path, bytes) : files.remove(path));
    if (suffix === '.cells') {
      await files.remove(lostTilePath);
    }

    expect(await describeMap(await relaunchApp(cached))).toEqual(expected);
    expect(await files.getSize(path)).toBe(original.length);
  });
});

test.each([0, 1, 3])(
  'a disk that is full after %d writes corrupts neither this map nor the next',
  async writeCount => {
    const cached = await createCachedWater();
    const {files, services, scans} = cached;
    const write = files.write.bind(files);
    let remainingCount = writeCount;
    const spy = jest
      .spyOn(files, 'write')
      .mockImplementation(async (path, bytes) => {
        if (remainingCount-- > 0) {
          return write(path, bytes);
        }
        await write(path, bytes.slice(0, bytes.length / 2));
        throw new DiskFullError(path);
      });
    await services.records.scans.update(scans[1].id, {transducerOffsetM: 0.5});
    const changed = await describeMap(cached);
    spy.mockRestore();

    expect(await describeMap(await relaunchApp(cached))).toEqual(changed);
  },
);

test('tiles of a save that did not finish are not mixed into the old map', async () => {
  const cached = await createCachedWater();
  const {files, services, scans} = cached;
  const expected = await describeMap(cached);
  const [indexPath] = await cached.listPaths('.index');
  const oldIndex = await files.read(
    indexPath,
    0,
    await files.getSize(indexPath),
  );
  await services.records.scans.update(scans[1].id, {transducerOffsetM: 0.5});
  await services.depthMaps.load(cached.waterId);
  await files.write(indexPath, oldIndex);
  const app = await relaunchApp(cached);
  await app.services.records.scans.update(scans[1].id, {transducerOffsetM: 0});

  expect(await describeMap(app)).toEqual(expected);
});

test('deleting a scan removes it from the cache of a closed map', async () => {
  const app = await relaunchApp(await createCachedWater());
  const {id} = app.scans[1];
  await app.services.scanLibrary.remove(id);
  await app.services.depthMaps.removeDeletedScans();
  for (const path of await app.listPaths()) {
    const bytes = await app.files.read(path, 0, await app.files.getSize(path));
    expect(path + Buffer.from(bytes).toString('latin1')).not.toContain(
      `${id}:`,
    );
  }
  expect(await app.listPaths('.cells')).toHaveLength(1);
});

test('deleting a water removes its cache', async () => {
  const app = await relaunchApp(await createCachedWater());
  await app.services.records.waters.remove(app.waterId);
  await app.services.depthMaps.removeDeletedScans();
  expect(await app.listPaths()).toEqual([]);
});

test('Delete all data removes the cache of an open map', async () => {
  const app = await createCachedWater();
  app.services.depthMaps.acquire(app.waterId);
  await deleteAllData(app.services);
  expect(await app.listPaths()).toEqual([]);
});

test('a slow first build shows the scans that it has read', async () => {
  const cached = await createCachedWater();
  await cached.files.remove('depthMaps');
  const {services, waterId, open, map} = await relaunchApp(cached);
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  addCleanup(() => clock.mockRestore());
  open.mockImplementation(scan => {
    nowMs += 60_000;
    return ScanReader.open(cached.files, scan.filePath);
  });
  const partialAreasM2 = [];
  services.depthMaps.acquire(waterId).store.subscribe(state => {
    if (state.status === 'building' && state.map) {
      partialAreasM2.push(state.map.areaM2);
    }
  });
  await services.depthMaps.load(waterId);
  expect(partialAreasM2[0]).toBeLessThan(0.6 * map.areaM2);
});

test('a map moves its origin after the removal of a first scan from a distant lake', async () => {
  const {services} = await createTestServices();
  const {id: waterId} = await services.records.waters.create('Pit', null);
  const distantFrames = createScanFrames(0).map(frame => ({
    ...frame,
    lat: frame.lat - 10,
  }));
  const distant = await createScan(services, distantFrames, {waterId});
  await createScan(services, createScanFrames(0), {waterId});
  await services.depthMaps.load(waterId);
  await services.scanLibrary.remove(distant.id);
  expect((await services.depthMaps.load(waterId)).origin.lat).toBeCloseTo(
    52,
    1,
  );
});
