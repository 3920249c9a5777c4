import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getRodHopperIndexes} from '../../../models/rod';
import {getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {shiftWallClock} from '../boat/boatHarness';
import {addRod, getRod} from './rodActions';

const DAY_MS = 24 * 3600_000;

describe('a rod that was cast by hand', () => {
  let app;
  const readRod = async () => {
    await advanceTime(10);
    return getRod(app.services, 2);
  };
  const restartApp = async () => {
    await app.services.disposer.dispose();
    app = await createTestServices({environment: app});
  };

  beforeEach(async () => {
    app = await createTestServices();
    installFakeTimers();
    await app.services.currentWater.create('Heron Lake', LANDMARKS.launch);
    await addRod(app.services, 2, LANDMARKS.gravelBar, [1]);
    await app.services.rods.markCast(getRod(app.services, 2).id);
  });

  it('survives a restart', async () => {
    const baitedAt = new Date().toISOString();
    await restartApp();
    expect(await readRod()).toMatchObject({
      baitedAt,
      hopperIndexes: [1],
      spot: LANDMARKS.gravelBar,
    });
  });

  it('counts as reeled in a week later', async () => {
    shiftWallClock(7 * DAY_MS);
    await restartApp();
    expect((await readRod()).baitedAt).toBeNull();
  });

  it('counts as reeled in at a new spot', async () => {
    await addRod(app.services, 2, getLakePosition(10, 10));
    expect((await readRod()).baitedAt).toBeNull();
  });

  it('stays out when it is given the same spot again', async () => {
    await app.services.rods.assignSpot(await readRod());
    expect((await readRod()).baitedAt).not.toBeNull();
  });

  it('loses a spot that is deleted', async () => {
    await app.services.records.spots.remove((await readRod()).spotId);
    expect((await readRod()).spot).toBeNull();
  });

  it('is hidden at another water', async () => {
    await app.services.currentWater.create('Mill Pond', null);
    expect(await readRod()).toBeUndefined();
  });
});

it.each([
  ['its own hopper', [1], 2, [1]],
  ['all hoppers until the angler has chosen', [], 2, [0, 1]],
  ['the only hopper of a boat that lacks its own', [1], 1, [0]],
])('a rod opens %s', (_, hopperIndexes, hopperCount, expected) => {
  expect(getRodHopperIndexes({hopperIndexes}, hopperCount)).toEqual(expected);
});
