import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {createFrames} from '../../support/createFrames';
import {
  createMapArea,
  createSpot,
  getLakeRectangle,
  getLakePosition,
} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {installFakeTimers} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';

let environment;
let records;
let currentWater;

beforeEach(async () => {
  environment = await createTestServices();
  ({records, currentWater} = environment.services);
});

const getWaterId = () => currentWater.store.getState().waterId;

/** Its one scan runs 40 m north from the lake's centre. */
async function createMappedWater(distanceM) {
  const water = await records.waters.create(
    'Mapped',
    getLakePosition(distanceM, 0),
  );
  const frames = createFrames(40, index => getLakePosition(0, index));
  await createScan(environment.services, frames, {waterId: water.id});
  return water;
}

test('the nearest water within 1 km becomes current', async () => {
  await records.waters.create('Far', getLakePosition(900, 0));
  const expected = await records.waters.create('Near', getLakePosition(0, 200));
  await currentWater.reportPosition(getLakePosition(0, 0));
  expect(getWaterId()).toBe(expected.id);
});

test('no water is current over 1 km from all of them', async () => {
  await currentWater.create('Last trip', getLakePosition(1100, 0));
  await currentWater.reportPosition(getLakePosition(0, 0));
  expect(getWaterId()).toBeNull();
});

test('a water extends as far as its spots', async () => {
  const water = await records.waters.create(
    'Reservoir',
    getLakePosition(3000, 0),
  );
  await createSpot(records, {waterId: water.id});
  expect(await currentWater.findWaterId(getLakePosition(0, 0))).toBe(water.id);
});

test('the chosen water takes precedence over a nearer one', async () => {
  await records.waters.create('Neighbour', getLakePosition(0, 10));
  const expected = await currentWater.create('Chosen', getLakePosition(0, 400));
  expect(await currentWater.findWaterId(getLakePosition(0, 0))).toBe(
    expected.id,
  );
});

describe('a water whose shoreline contains the position', () => {
  let water;

  beforeEach(async () => {
    water = await records.waters.create('Reservoir', getLakePosition(3000, 0));
    await createMapArea(records, water.id, {
      corners: getLakeRectangle(-50, -50, 50, 50),
    });
  });

  test('wins over the current water in range', async () => {
    await currentWater.create('Pond', getLakePosition(100, 0));
    expect(await currentWater.findWaterId(getLakePosition(0, 0))).toBe(
      water.id,
    );
  });

  test('wins over a water that was picked far away', async () => {
    await currentWater.select(
      (await records.waters.create('Far', getLakePosition(9000, 0))).id,
    );
    expect(await currentWater.findWaterId(getLakePosition(0, 0))).toBe(
      water.id,
    );
  });

  test('becomes current when the boat is carried over from the next pond', async () => {
    await records.waters.create('Pond', getLakePosition(100, 0));
    await currentWater.reportPosition(getLakePosition(70, 0));
    expect(getWaterId()).not.toBe(water.id);
    await currentWater.reportPosition(getLakePosition(40, 0));
    expect(getWaterId()).toBe(water.id);
  });
});

describe('a picked water', () => {
  let water;

  beforeEach(async () => {
    water = await records.waters.create('Reservoir', getLakePosition(3000, 0));
    await currentWater.select(water.id);
  });

  test('wins over a water in range', async () => {
    await records.waters.create('Neighbour', getLakePosition(0, 10));
    await currentWater.reportPosition(getLakePosition(0, 0));
    expect(getWaterId()).toBe(water.id);
  });

  test('no longer holds the next day', async () => {
    installFakeTimers();
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    expect(await currentWater.findWaterId(getLakePosition(0, 0))).toBeNull();
  });

  test('gives way, when it is far off, to a map of the position', async () => {
    const expected = await createMappedWater(0);
    expect(await currentWater.findWaterId(getLakePosition(0, 20))).toBe(
      expected.id,
    );
  });
});

describe.each([
  ['has been built', id => environment.services.depthMaps.load(id)],
  ['has never been built', () => {}],
])('a depth map that %s', (_, prepare) => {
  test('claims a position on it, however far its water was named', async () => {
    await currentWater.create('Neighbour', getLakePosition(0, 300));
    const expected = await createMappedWater(1500);
    await prepare(expected.id);
    expect(await currentWater.findWaterId(getLakePosition(0, 20))).toBe(
      expected.id,
    );
  });

  test('claims no position beside it', async () => {
    await prepare((await createMappedWater(1500)).id);
    expect(await currentWater.findWaterId(getLakePosition(40, 20))).toBeNull();
  });
});

test('a water without a location takes the first position reported', async () => {
  const water = await currentWater.create('New lake', null);
  await currentWater.reportPosition(getLakePosition(5, 5));
  expect(await records.waters.get(water.id)).toMatchObject(
    getLakePosition(5, 5),
  );
});

test('the choice survives a restart', async () => {
  const expected = await currentWater.create('Chosen', null);
  await records.waters.create('Newer', null);
  const {services} = await createTestServices({environment});
  expect(services.currentWater.store.getState().waterId).toBe(expected.id);
});

test('reloading evaluates the next position, even when it is unchanged', async () => {
  await currentWater.reportPosition(getLakePosition(0, 0));
  const expected = await records.waters.create('Here', getLakePosition(0, 0));
  await currentWater.select(
    (await records.waters.create('Far', getLakePosition(5000, 0))).id,
  );
  await currentWater.load();
  await currentWater.reportPosition(getLakePosition(0, 0));
  expect(getWaterId()).toBe(expected.id);
});

describe('a failed write', () => {
  const error = new Error('disk full');

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  test('keeps the selection for this run', async () => {
    const water = await records.waters.create('Chosen', null);
    jest
      .spyOn(environment.adapters.keyValue, 'setItem')
      .mockRejectedValue(error);
    await currentWater.select(water.id);
    expect(getWaterId()).toBe(water.id);
  });

  test('does not reject a position report', async () => {
    await currentWater.create('New lake', null);
    jest.spyOn(records.waters, 'setMissingPosition').mockRejectedValue(error);
    await expect(
      currentWater.reportPosition(getLakePosition(0, 0)),
    ).resolves.toBeUndefined();
  });
});

test('two devices over 300 m apart cause no repeated writes', async () => {
  const {adapters, services, simulation} = environment;
  installFakeTimers();
  simulation.devices.wifiSonar.setPosition(getLakePosition(0, 400));
  for (const name of ['fullBoat', 'wifiSonar']) {
    simulation.devices[name].sonar.stop();
    connectSimulatedDevice(services, simulation, name);
  }
  const setItem = jest.spyOn(adapters.keyValue, 'setItem');
  await currentWater.create('Mill Pond', getLakePosition(0, 0));
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  setItem.mockClear();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(setItem).not.toHaveBeenCalled();
});
