import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {CRUISE_PATH} from '../../../dev/simulators/lake/lake';
import {addCleanup} from '../../support/cleanup';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {waitForState} from '../../support/realTimeWaits';
import {createSurvey, createTrack, toFrames, toLakePosition} from './surveys';

const CENTRE = toLakePosition(20, 20);

/** An acquired and built map of a water whose one scan is 3 m deep. */
async function openSurveyedWater() {
  const {services} = await createTestServices();
  const {id: waterId} = await services.records.waters.create('Pond', CENTRE);
  const scan = await createScan(services, toFrames(createSurvey(40, 10)), {
    waterId,
  });
  const handle = services.depthMaps.acquire(waterId);
  const map = await services.depthMaps.load(waterId);
  const waitForNewMap = () =>
    waitForState(handle.store, state => state.map !== map);
  return {services, waterId, scan, handle, map, waitForNewMap};
}

test('a water without scans has no map', async () => {
  const {services} = await createTestServices();
  const water = await services.records.waters.create('Pond', null);
  expect(await services.depthMaps.load(water.id)).toBeNull();
});

test('reopening an unchanged water reads no scan and returns the same map', async () => {
  const {services, waterId, handle, map} = await openSurveyedWater();
  handle.release();
  const open = jest.spyOn(services.scanLibrary, 'open');
  expect(await services.depthMaps.load(waterId)).toBe(map);
  expect(open).not.toHaveBeenCalled();
});

test('renaming a scan keeps the map', async () => {
  const {services, waterId, scan, map} = await openSurveyedWater();
  await services.records.scans.update(scan.id, {name: 'Margins'});
  expect(await services.depthMaps.load(waterId)).toBe(map);
});

test('follows a change of the level and transducer offsets', async () => {
  const {services, scan, handle, waitForNewMap} = await openSurveyedWater();
  const newMap = waitForNewMap();
  await services.records.scans.update(scan.id, {
    levelOffsetM: 0.5,
    transducerOffsetM: 0.1,
  });
  await newMap;
  expect(handle.getDepth(CENTRE).depthM).toBeCloseTo(2.6);
});

test('adds a new scan', async () => {
  const {services, waterId, handle, waitForNewMap} = await openSurveyedWater();
  const newMap = waitForNewMap();
  await createScan(
    services,
    toFrames(
      createTrack(
        [
          [200, 0],
          [200, 40],
        ],
        () => 5.2,
      ),
    ),
    {waterId},
  );
  await newMap;
  expect(handle.getDepth(toLakePosition(200, 20)).depthM).toBeCloseTo(5.2);
});

test('drops a deleted scan', async () => {
  const {services, scan, handle, waitForNewMap} = await openSurveyedWater();
  const newMap = waitForNewMap();
  await services.scanLibrary.remove(scan.id);
  expect((await newMap).map).toBeNull();
  expect(handle.getDepth(CENTRE)).toBeNull();
});

test('follows the depth unit', async () => {
  const {services, waitForNewMap} = await openSurveyedWater();
  const newMap = waitForNewMap();
  services.settings.update({depthUnit: 'ft'});
  expect((await newMap).map.intervalM).toBeCloseTo(0.3048);
});

test('builds hardness when its overlay is selected', async () => {
  const {services, map, waitForNewMap} = await openSurveyedWater();
  expect(map).toMatchObject({hasHardness: true, hardnessTiles: []});
  const newMap = waitForNewMap();
  services.settings.update({depthOverlay: 'hardness'});
  expect((await newMap).map.hardnessTiles).not.toHaveLength(0);
});

test('a missing scan file does not affect the other scans', async () => {
  const {services, waterId, handle, map} = await openSurveyedWater();
  handle.release();
  const broken = await createScan(services, toFrames(createSurvey(80, 10)), {
    waterId,
  });
  await services.adapters.files.remove(broken.filePath);
  expect((await services.depthMaps.load(waterId)).areaM2).toBe(map.areaM2);
});

describe('a scan whose reading fails', () => {
  async function addFailingScan() {
    const {services, waterId, handle, map} = await openSurveyedWater();
    handle.release();
    const open = jest
      .spyOn(services.scanLibrary, 'open')
      .mockRejectedValue(new Error('I/O error'));
    await createScan(services, toFrames(createSurvey(80, 10)), {waterId});
    const loadAreaM2 = async () =>
      (await services.depthMaps.load(waterId)).areaM2;
    return {open, loadAreaM2, earlierAreaM2: map.areaM2};
  }

  test('leaves the map of the other scans', async () => {
    const {loadAreaM2, earlierAreaM2} = await addFailingScan();
    expect(await loadAreaM2()).toBe(earlierAreaM2);
  });

  test('is mapped once it can be read', async () => {
    const {open, loadAreaM2, earlierAreaM2} = await addFailingScan();
    await loadAreaM2();
    open.mockRestore();
    expect(await loadAreaM2()).toBeGreaterThan(earlierAreaM2);
  });
});

test('a storage error fails only the current build', async () => {
  const {services, waterId, map} = await openSurveyedWater();
  const list = jest
    .spyOn(services.records.scans, 'list')
    .mockRejectedValue(new Error('I/O error'));
  await expect(services.depthMaps.load(waterId)).rejects.toThrow('failed');
  list.mockRestore();
  expect((await services.depthMaps.load(waterId)).areaM2).toBe(map.areaM2);
});

test('grows during a recording without reading the scan again', async () => {
  const {services, simulation} = await createTestServices();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  addCleanup(() => jest.useRealTimers());
  const water = await services.currentWater.create('Lake', CRUISE_PATH[0]);
  const {store} = services.depthMaps.acquire(water.id);
  const connection = connectSimulatedDevice(services, simulation, 'wifiSonar');
  await jest.advanceTimersByTimeAsync(5000);
  await connection;
  services.recorder.start();
  await jest.advanceTimersByTimeAsync(30_000);
  const earlierAreaM2 = store.getState().map.areaM2;
  const open = jest.spyOn(services.scanLibrary, 'open');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState().map.areaM2).toBeGreaterThan(earlierAreaM2);
  expect(open).not.toHaveBeenCalled();
});
