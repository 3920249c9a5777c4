import {createSpot} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {saveCatch} from '../catches/support';

const toLocalTime = text => new Date(text).toISOString();

let records;
let catches;
let pond;
let spot;

beforeEach(async () => {
  ({records} = (await createTestServices()).services);
  ({catches} = records);
  pond = await records.waters.create('Mill Pond', null);
  spot = await createSpot(records, {waterId: pond.id});
  const atSpot = {waterId: pond.id, spotId: spot.id, depthM: 2.4};
  for (const [id, time, species, weightKg, fields] of [
    ['a', '2025-12-31T23:59', 'Carp', 12, {...atSpot, bait: 'Maïs'}],
    ['b', '2026-01-01T00:00', 'carp', 8, {...atSpot, bait: 'mais'}],
    ['c', '2026-06-05T05:10', 'Tench', 4, {waterId: pond.id, bait: 'Worm'}],
    ['d', '2026-06-06T05:50', '', null, {}],
  ]) {
    await saveCatch(records, {
      id,
      caughtAt: toLocalTime(time),
      species,
      weightKg,
      ...fields,
    });
  }
});

const listBestIds = async filter =>
  (await catches.listPersonalBests(filter)).map(({id}) => id);

test('the mean weight leaves out a fish that was not weighed', async () => {
  expect(await catches.readTotals({})).toEqual({
    catchCount: 4,
    totalWeightKg: 24,
    meanWeightKg: 8,
    maxWeightKg: 12,
  });
});

test('a year begins at local midnight', async () => {
  expect(await catches.listIds({year: 2026})).toEqual(['d', 'c', 'b']);
});

test('the years with a catch are listed newest first', async () => {
  await saveCatch(records, {caughtAt: toLocalTime('1998-07-01T12:00')});
  expect(await catches.listYears()).toEqual([2026, 2025, 1998]);
});

test('sorting by weight puts a fish without one last', async () => {
  expect(await catches.listIds({sort: 'weight'})).toEqual(['a', 'b', 'c', 'd']);
});

test('hours are counted in local time', async () => {
  const {byHour} = await catches.readStatistics({});
  expect(byHour).toEqual(
    Object.assign(new Array(24).fill(0), {0: 1, 5: 2, 23: 1}),
  );
});

test('months are counted in local time', async () => {
  const {byMonth} = await catches.readStatistics({});
  expect(byMonth).toEqual([1, 0, 0, 0, 0, 2, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ['byWater', [['Mill Pond', 3, 12]]],
  ['bySpot', [['Reed bed', 2, 12]]],
  [
    'bySpecies',
    [
      ['Carp', 2, 12],
      ['Tench', 1, 4],
    ],
  ],
  [
    'byBait',
    [
      ['Maïs', 2, 12],
      ['Worm', 1, 4],
    ],
  ],
])('%s has a group for each known value', async (name, expected) => {
  const groups = (await catches.readStatistics({}))[name];
  expect(
    groups.map(group => [group.name, group.catchCount, group.maxWeightKg]),
  ).toEqual(expected);
});

test('a missing depth is not counted as zero', async () => {
  expect((await catches.readStatistics({})).byDepth).toEqual([
    {depthM: 2.4, catchCount: 2},
  ]);
});

test('filters combine', async () => {
  const {totals} = await catches.readStatistics({
    waterId: pond.id,
    spotId: spot.id,
    year: 2026,
  });
  expect(totals).toMatchObject({catchCount: 1, maxWeightKg: 8});
});

test('each species has one personal best', async () => {
  expect(await listBestIds({})).toEqual(['a', 'c']);
});

test('an equal weight does not take the personal best', async () => {
  await saveCatch(records, {
    caughtAt: toLocalTime('2026-07-01T12:00'),
    species: 'Carp',
    weightKg: 12,
  });
  expect(await listBestIds({})).toEqual(['a', 'c']);
});

test('a species that was never weighed has no personal best', async () => {
  await saveCatch(records, {species: 'Pike'});
  expect(await listBestIds({})).toEqual(['a', 'c']);
});

test('the bests follow the filter', async () => {
  expect(await listBestIds({year: 2026, waterId: pond.id})).toEqual(['b', 'c']);
});

test('earlier entries are listed once, the latest first', async () => {
  expect(await catches.listEntries('bait')).toEqual(['Worm', 'mais']);
});

test("a search matches the name of a catch's spot", async () => {
  expect(await catches.listIds({search: 'reed'})).toEqual(['b', 'a']);
});

test('groups with equal counts are in the natural order of their names', async () => {
  for (const bait of ['Boilie 20', 'Boilie 8']) {
    await saveCatch(records, {id: bait, bait});
  }

  const groups = await catches.listGroups('bait');

  expect(groups.map(({name}) => name)).toEqual([
    'Maïs',
    'Boilie 8',
    'Boilie 20',
    'Worm',
  ]);
});
