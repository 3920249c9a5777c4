import {createFrames} from '../../support/createFrames';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';

const NEAR = getLakePosition(0, 0);
const FAR = getLakePosition(0, 5000);

let services;
let records;

beforeEach(async () => {
  ({services} = await createTestServices());
  ({records} = services);
});

async function listNamesOnNewWater(kind, position = NEAR) {
  const water = await services.currentWater.create('Mill Pond', position);
  return (await records[kind].list({waterId: water.id})).map(({name}) => name);
}

test('a new water takes only the unassigned spots that lie on it', async () => {
  const otherWater = await records.waters.create('Canal', null);
  await createSpot(records, {name: 'Near'});
  await createSpot(records, {name: 'Far', ...FAR});
  await createSpot(records, {name: 'Assigned', waterId: otherWater.id});
  expect(await listNamesOnNewWater('spots')).toEqual(['Near']);
});

test('a new water takes the routes that start on it', async () => {
  await createRoute(records, [{id: null, ...NEAR}], {name: 'Near'});
  await createRoute(records, [{id: null, ...FAR}], {name: 'Far'});
  expect(await listNamesOnNewWater('routes')).toEqual(['Near']);
});

test('a new water takes the scans whose first fix lies on it', async () => {
  const noFix = {lat: null, lon: null};
  await createScan(
    services,
    createFrames(12, index => (index < 5 ? noFix : NEAR)),
    {name: 'Near'},
  );
  await createScan(
    services,
    createFrames(12, () => FAR),
    {name: 'Far'},
  );
  await createScan(
    services,
    createFrames(12, () => noFix),
    {name: 'No fix'},
  );
  expect(await listNamesOnNewWater('scans')).toEqual(['Near']);
});

test('an unreadable scan stays unassigned', async () => {
  const {filePath} = await createScan(
    services,
    createFrames(12, () => NEAR),
  );
  await services.adapters.files.remove(filePath);
  expect(await listNamesOnNewWater('scans')).toEqual([]);
});

test('a new water without a position takes nothing', async () => {
  await createSpot(records);
  expect(await listNamesOnNewWater('spots', null)).toEqual([]);
});
