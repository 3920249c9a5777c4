import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {isRouteValid} from '../../../models/route';
import {openDatabase} from '../../../services/database/openDatabase';
import {createRecords} from '../../../services/database/Records';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';

let records;

beforeEach(async () => {
  records = createRecords(await openDatabase(await createSqlJsAdapter()));
});

async function listSpotNames(query) {
  return (await records.spots.list(query)).map(spot => spot.name);
}

describe('spots', () => {
  test('SQL in a name is stored as text', async () => {
    const spot = await createSpot(records, {name: "'); DROP TABLE spots; --"});
    expect(await records.spots.get(spot.id)).toEqual(spot);
  });

  test('a depth of 99,999 m is refused', async () => {
    await expect(createSpot(records, {depthM: 99_999})).rejects.toThrow();
  });

  test.each(['', '   ', 'x'.repeat(41)])(
    'the name %p is refused',
    async name => {
      await expect(createSpot(records, {name})).rejects.toThrow();
    },
  );

  test.each([
    ['ЩУКА', ['Щука']],
    ['etang', ['Étang']],
    ['%', ['100% carp']],
  ])('search for %p finds %p', async (search, expectedNames) => {
    for (const name of ['Щука', 'Étang', '100% carp']) {
      await createSpot(records, {name});
    }
    expect(await listSpotNames({search})).toEqual(expectedNames);
  });

  test('search matches the name of the water', async () => {
    const water = await records.waters.create('Mill Pond', null);
    await createSpot(records, {name: 'Inside', waterId: water.id});
    await createSpot(records, {name: 'Outside'});
    expect(await listSpotNames({search: 'mill'})).toEqual(['Inside']);
  });

  test('sorting by depth puts the deepest first and an unknown depth last', async () => {
    for (const [name, depthM] of [
      ['Unknown', null],
      ['Deep', 6],
      ['Shallow', 1],
    ]) {
      await createSpot(records, {name, depthM});
    }
    expect(await listSpotNames({sort: 'depth'})).toEqual([
      'Deep',
      'Shallow',
      'Unknown',
    ]);
  });
});

describe('routes', () => {
  let spots;
  let route;

  beforeEach(async () => {
    spots = [
      await createSpot(records, getLakePosition(1 / 3, 2 / 7)),
      await createSpot(records, getLakePosition(40, 50)),
    ];
    route = await createRoute(records, spots);
  });

  test('a route is read back with its exact coordinates', async () => {
    expect(await records.routes.get(route.id)).toEqual(route);
  });

  test('deleting a spot removes it from the route, which becomes invalid', async () => {
    await records.spots.remove(spots[0].id);
    const stored = await records.routes.get(route.id);
    expect(stored.waypoints).toEqual([route.waypoints[1]]);
    expect(isRouteValid(stored)).toBe(false);
  });

  test('moving a spot moves its waypoint', async () => {
    await records.spots.update(spots[0].id, {lat: 51, lon: 1});
    expect((await records.routes.get(route.id)).waypoints[0]).toEqual({
      lat: 51,
      lon: 1,
      spotId: spots[0].id,
      hopperIndexes: [],
    });
  });
});

describe('waters', () => {
  test('deleting a water leaves its spots unassigned', async () => {
    const water = await records.waters.create('Mill Pond', null);
    const spot = await createSpot(records, {waterId: water.id});
    await records.waters.remove(water.id);
    expect(await records.spots.get(spot.id)).toEqual({...spot, waterId: null});
  });

  test('renaming a water keeps its spots assigned', async () => {
    const water = await records.waters.create('Mill Pond', null);
    await createSpot(records, {waterId: water.id});
    await records.waters.update(water.id, {name: 'Top Lake'});
    expect(await records.spots.count({waterId: water.id})).toBe(1);
  });
});

describe('transactions', () => {
  async function failAfterInsert(tables) {
    await createSpot(tables, {name: 'Rolled back'});
    throw new Error('expected failure');
  }

  test('a rollback does not undo a write made beside it', async () => {
    await Promise.allSettled([
      records.transaction(failAfterInsert),
      createSpot(records, {name: 'Kept'}),
    ]);
    expect(await listSpotNames()).toEqual(['Kept']);
  });

  test('a rollback announces no change', async () => {
    const listener = jest.fn();
    records.onChange(listener);
    await expect(records.transaction(failAfterInsert)).rejects.toThrow(
      'expected failure',
    );
    expect(listener).not.toHaveBeenCalled();
  });
});
