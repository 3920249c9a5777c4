import {scoreWeedMap, surveyWeedBed} from '../../../dev/depthMap/scoreWeedMap';
import {LAKE_PROJECTION, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {ScanReader} from '../../../services/scans/storage/ScanReader';
import {addCleanup} from '../../support/cleanup';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {pollUntil, waitForState} from '../../support/realTimeWaits';

const CLEAN_GROUND = LAKE_PROJECTION.unproject({x: -52, y: -68});

function createFrames(seed = 1, pingRateHz = 2) {
  return surveyWeedBed({seed, spacingM: 10, pingRateHz});
}

function removeEcho(frame) {
  return {...frame, echo: new Uint8Array(0), rangeM: 0};
}

async function createWater(...frameLists) {
  const app = await createTestServices();
  const {id: waterId} = await app.services.records.waters.create('Pit', null);
  const scans = [];
  for (const frames of frameLists) {
    scans.push(await createScan(app.services, frames, {waterId}));
  }
  return {...app, waterId, scans};
}

async function openWeedMap({services, waterId}) {
  const handle = services.depthMaps.acquire(waterId, ['weed']);
  await waitForState(handle.store, ({weed}) => weed.status === 'ready');
  return handle;
}

test('matches the weed of the simulated lake', async () => {
  const handle = await openWeedMap(await createWater(createFrames(77, 8)));

  const {correctShare, meanHeightErrorM} = scoreWeedMap(handle.getWeedHeightM);

  expect(correctShare).toBeGreaterThanOrEqual(0.9);
  expect(meanHeightErrorM).toBeLessThanOrEqual(0.2);
});

test('opening a water reads no echoes', async () => {
  const {services, waterId} = await createWater(createFrames());
  const readFrames = jest.spyOn(ScanReader.prototype, 'readFrames');

  await services.depthMaps.load(waterId);

  expect(readFrames).not.toHaveBeenCalled();
});

test('the depth map does not wait for echoes that are being read', async () => {
  const {services, waterId} = await createWater(createFrames());
  const readFrames = jest.spyOn(ScanReader.prototype, 'readFrames');
  let finishRead;
  readFrames.mockReturnValueOnce(
    new Promise(resolve => (finishRead = resolve)),
  );
  services.depthMaps.acquire(waterId, ['weed']);
  await pollUntil(() => readFrames.mock.calls.length > 0);

  const grid = await services.depthMaps.loadDepthGrid(waterId);
  finishRead([]);

  expect(grid.tiles).not.toHaveLength(0);
});

test('a launch maps the weed without reading echoes again', async () => {
  const app = await createWater(createFrames());
  const heightM = (await openWeedMap(app)).getWeedHeightM(LANDMARKS.weedBed);
  await app.services.disposer.dispose();
  const {services} = await createTestServices({environment: app});
  const readFrames = jest.spyOn(ScanReader.prototype, 'readFrames');

  const handle = await openWeedMap({...app, services});

  expect(handle.getWeedHeightM(LANDMARKS.weedBed)).toBe(heightM);
  expect(readFrames).not.toHaveBeenCalled();
});

test('writes only cache files', async () => {
  const app = await createWater(createFrames());
  const spies = ['write', 'append'].map(name => jest.spyOn(app.files, name));

  await openWeedMap(app);

  const paths = spies.flatMap(spy => spy.mock.calls.map(([path]) => path));
  expect(new Set(paths.map(path => path.split('/')[0]))).toEqual(
    new Set(['depthMaps']),
  );
});

test('an interrupted read gives the same map', async () => {
  const expectedHandle = await openWeedMap(await createWater(createFrames()));
  const app = await createWater(createFrames());
  const interrupted = app.services.depthMaps.acquire(app.waterId, ['weed']);
  await waitForState(interrupted.store, ({weed}) => weed.progress > 0);
  interrupted.release();

  const handle = await openWeedMap(app);

  expect(scoreWeedMap(handle.getWeedHeightM)).toEqual(
    scoreWeedMap(expectedHandle.getWeedHeightM),
  );
});

test('weed is unknown on a water without echoes', async () => {
  const handle = await openWeedMap(
    await createWater(createFrames().map(removeEcho)),
  );

  expect(handle.getWeedHeightM(CLEAN_GROUND)).toBeNull();
  expect(handle.store.getState()).toMatchObject({
    hasEchoes: false,
    weed: {tiles: []},
  });
});

describe('a water whose weed bed was surveyed without echoes', () => {
  function createMixedWater() {
    const frames = createFrames();
    return createWater(
      frames.map(removeEcho),
      frames.filter(frame => LAKE_PROJECTION.project(frame).y > -76),
    );
  }

  test('has clean ground only where there are echoes', async () => {
    const handle = await openWeedMap(await createMixedWater());

    expect(
      [CLEAN_GROUND, LANDMARKS.weedBed].map(handle.getWeedHeightM),
    ).toEqual([0, null]);
  });

  test('loses its weed map with the scan that had the echoes', async () => {
    const app = await createMixedWater();
    const handle = await openWeedMap(app);

    await app.services.scanLibrary.remove(app.scans[1].id);
    await waitForState(handle.store, ({weed}) => weed.tiles?.length === 0);

    expect(handle.getWeedHeightM(CLEAN_GROUND)).toBeNull();
  });

  test('removes the weed cells of a deleted scan while weed is not shown', async () => {
    const app = await createMixedWater();
    (await openWeedMap(app)).release();
    const countWeedFiles = async () =>
      (await app.files.list(`depthMaps/${app.waterId}`)).filter(name =>
        name.includes('.weed.'),
      ).length;
    const countBefore = await countWeedFiles();

    await app.services.scanLibrary.remove(app.scans[1].id);
    await app.services.depthMaps.removeDeletedScans();

    expect([countBefore, await countWeedFiles()]).toEqual([1, 0]);
  });
});

test('weed is not estimated across a gap in the echoes', async () => {
  const frames = createFrames().map(frame =>
    Math.abs(LAKE_PROJECTION.project(frame).x + 52) < 20
      ? removeEcho(frame)
      : frame,
  );

  const handle = await openWeedMap(await createWater(frames));

  expect(handle.getWeedHeightM(CLEAN_GROUND)).toBeNull();
});

test('grows during a recording', async () => {
  const {services, simulation} = await createTestServices();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  addCleanup(() => jest.useRealTimers());
  const water = await services.currentWater.create('Lake', LANDMARKS.weedBed);
  const handle = services.depthMaps.acquire(water.id, ['weed']);
  const connection = connectSimulatedDevice(services, simulation, 'wifiSonar');
  await jest.advanceTimersByTimeAsync(5000);
  await connection;
  const ahead = LAKE_PROJECTION.unproject({x: -32, y: -76});
  services.recorder.start();
  await jest.advanceTimersByTimeAsync(8000);
  const earlierHeightM = handle.getWeedHeightM(ahead);

  await jest.advanceTimersByTimeAsync(30_000);

  expect([earlierHeightM, handle.getWeedHeightM(ahead)]).toEqual([null, 0]);
});
