import {cross, range} from 'd3-array';

import {createMapArea} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {waitForState} from '../../support/realTimeWaits';
import {createSurvey, toFrames, toLakePosition} from './surveys';

function createRectangle(west, south, east, north) {
  return [
    toLakePosition(west, south),
    toLakePosition(east, south),
    toLakePosition(east, north),
    toLakePosition(west, north),
  ];
}

/** 20 m around the survey, which starts at a tile's corner, so the banks lie in tiles without soundings. */
const SHORELINE = {corners: createRectangle(-20, -20, 80, 80)};

/** A square of 60 m that is `depthM` deep everywhere. */
async function createSurveyedWater(areas, depthM = 3) {
  const app = await createTestServices();
  const {services} = app;
  const {id: waterId} = await services.records.waters.create('Pit', null);
  await createScan(services, toFrames(createSurvey(60, 10, () => depthM)), {
    waterId,
  });
  const savedAreas = [];
  for (const fields of areas) {
    savedAreas.push(await createMapArea(services.records, waterId, fields));
  }
  return {...(await openMap(app, waterId)), savedAreas};
}

async function openMap(app, waterId) {
  const handle = app.services.depthMaps.acquire(waterId);
  const map = await app.services.depthMaps.load(waterId);
  const getDepth = (x, y) => handle.getGridDepth(toLakePosition(x, y), 0);
  const listDepths = () =>
    cross(range(-30, 90, 7), range(-30, 90, 7), getDepth);
  return {...app, waterId, handle, map, getDepth, listDepths};
}

async function relaunch(app) {
  await app.services.disposer.dispose();
  return createTestServices({environment: app});
}

test.each([
  [-5, 2.25],
  [-10, 1.5],
  [-18, 0.3],
])(
  '%d m from the survey, the depth falls to an estimated %d m',
  async (x, depthM) => {
    const {getDepth} = await createSurveyedWater([SHORELINE]);
    expect(getDepth(x, 30)).toEqual({
      depthM: expect.closeTo(depthM, 0.6),
      isMeasured: false,
    });
  },
);

test('a tap reads the slope too', async () => {
  const {handle} = await createSurveyedWater([SHORELINE]);
  expect(handle.getDepth(toLakePosition(-3, 30)).depthM).toBeCloseTo(2.55, 1);
});

test('the survey itself stays measured', async () => {
  const {getDepth} = await createSurveyedWater([SHORELINE]);
  expect(getDepth(5, 30)).toEqual({
    depthM: expect.closeTo(3),
    isMeasured: true,
  });
});

test('a measured shallow beside the bank stays measured', async () => {
  const {getDepth} = await createSurveyedWater(
    [{corners: createRectangle(-6, -6, 66, 66)}],
    0.4,
  );
  expect(getDepth(-1, 30).isMeasured).toBe(true);
});

test('a steep bank yields no measured shallow', async () => {
  const {getDepth} = await createSurveyedWater([
    {corners: createRectangle(-4, -4, 64, 64)},
  ]);
  const measured = range(-4, 10, 0.25)
    .map(x => getDepth(x, 30))
    .filter(depth => depth?.isMeasured);
  expect(Math.min(...measured.map(({depthM}) => depthM))).toBeGreaterThan(1.5);
});

test('a bank beyond the widest gap is not reached', async () => {
  const {getDepth} = await createSurveyedWater([
    {corners: createRectangle(-90, -90, 150, 150)},
  ]);
  expect([getDepth(-20, 30), getDepth(-88, 30)]).toEqual([null, null]);
});

test('the map ends at a shoreline that cuts the survey', async () => {
  const {getDepth} = await createSurveyedWater([
    {corners: createRectangle(-20, -20, 35, 80)},
  ]);
  expect([34, 36, 50].map(x => getDepth(x, 30) !== null)).toEqual([
    true,
    false,
    false,
  ]);
});

test('an island is unpainted', async () => {
  const {getDepth} = await createSurveyedWater([
    {kind: 'island', corners: createRectangle(22, 22, 38, 38)},
  ]);
  expect([21, 23, 30].map(x => getDepth(x, 30) !== null)).toEqual([
    true,
    false,
    false,
  ]);
});

test('overlapping shorelines leave no bank between them', async () => {
  const {getDepth} = await createSurveyedWater([
    {corners: createRectangle(-20, -20, 35, 80)},
    {corners: createRectangle(25, -20, 80, 80)},
  ]);
  expect([25, 35].map(x => getDepth(x, 30).depthM)).toEqual([
    expect.closeTo(3),
    expect.closeTo(3),
  ]);
});

test('a no-go area leaves the map unchanged', async () => {
  const {services, waterId, map} = await createSurveyedWater([]);
  await createMapArea(services.records, waterId, {
    kind: 'exclusionZone',
    corners: createRectangle(22, 22, 38, 38),
  });
  expect(await services.depthMaps.load(waterId)).toBe(map);
});

test('an open map follows a new shoreline', async () => {
  const {services, waterId, handle, map, listDepths} =
    await createSurveyedWater([]);
  const newMap = waitForState(handle.store, state => state.map !== map);
  await createMapArea(services.records, waterId, SHORELINE);
  await newMap;
  expect(listDepths()).toEqual(
    (await createSurveyedWater([SHORELINE])).listDepths(),
  );
});

test('the cached map follows a shoreline that was deleted while it was closed', async () => {
  const first = await createSurveyedWater([SHORELINE]);
  const app = await relaunch(first);
  await app.services.records.mapAreas.remove(first.savedAreas[0].id);
  const {listDepths} = await openMap(app, first.waterId);
  expect(listDepths()).toEqual((await createSurveyedWater([])).listDepths());
});

test('a launch with an unchanged shoreline reads no cells', async () => {
  const first = await createSurveyedWater([SHORELINE]);
  const app = await relaunch(first);
  const read = jest.spyOn(app.files, 'read');
  await openMap(app, first.waterId);
  expect(read.mock.calls.filter(([path]) => path.endsWith('.cells'))).toEqual(
    [],
  );
});
