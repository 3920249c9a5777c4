import {CONSUMPTION_PCT_PER_KM} from '../../../dev/simulators/drainBattery';
import {getDistanceM} from '../../../models/geometry';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {seedConsumption} from '../../support/seedConsumption';
import {returnHome} from '../../support/startMission';
import {connectBoat, PROTOCOLS} from './boatHarness';

const getNorthPosition = northM => getLakePosition(0, northM);

describe.each(PROTOCOLS)('%s', protocol => {
  let harness;

  /** `stops` holds each waypoint's distance to the north, and its hoppers. */
  function startTrip(stops, speedMps) {
    const waypoints = [[0], ...stops].map(([northM, hopperIndexes = []]) => ({
      ...getNorthPosition(northM),
      hopperIndexes,
    }));
    return waitUntilSettled(
      harness.services.autopilot.start({
        kind: 'route',
        name: null,
        waypoints,
        speedMps,
      }),
    );
  }

  const waitUntilIdle = () =>
    waitUntil(() => harness.getPhase() === 'idle', 600_000);
  const getOutcome = () =>
    harness.getAlerts().find(({kind}) => kind === 'tripEnd').outcome;

  async function listDrops() {
    await advanceTime(1000);
    return waitUntilSettled(harness.services.records.baitDrops.list());
  }

  function expectTrueConsumption() {
    const {consumption} = harness.services.range.store.getState().estimate;
    expect(
      Math.abs(consumption.pctPerKm - CONSUMPTION_PCT_PER_KM),
    ).toBeLessThan(1.5);
  }

  beforeEach(async () => {
    harness = await connectBoat(protocol);
    harness.boat.device.sonar?.stop();
  });

  describe('releases', () => {
    it('empty both hoppers at one waypoint', async () => {
      await startTrip([[15, [0, 1]], [25]]);
      await waitUntilIdle();
      expect(harness.boat.getReleaseCounts()).toEqual([1, 1]);
      expect(getOutcome()).toMatchObject({
        result: 'arrived',
        release: 'released',
      });
    });

    it('are counted when a Stop comes between them', async () => {
      await startTrip([
        [10, [1]],
        [60, [0]],
      ]);
      await advanceTime(20_000);
      harness.services.autopilot.stop();
      await waitUntilIdle();
      expect(harness.boat.getReleaseCounts()).toEqual([0, 1]);
      expect(getOutcome()).toMatchObject({
        release: 'partial',
        confirmedReleaseCount: 1,
        releaseCount: 2,
      });
    });
  });

  describe('a bait drop', () => {
    it('is stored where each hopper opened', async () => {
      await startTrip([
        [10, [1]],
        [25, [0]],
      ]);
      await waitUntilIdle();
      const [second, first, ...others] = await listDrops();
      expect(others).toEqual([]);
      expect([first.hopperIndexes, second.hopperIndexes]).toEqual([[1], [0]]);
      expect(getDistanceM(first, getNorthPosition(10))).toBeLessThan(1);
      expect(getDistanceM(second, getNorthPosition(25))).toBeLessThan(1);
    });

    it('names the spot at its waypoint', async () => {
      const spot = await waitUntilSettled(
        createSpot(harness.services.records, getNorthPosition(10)),
      );
      await startTrip([[10, [0]]]);
      await waitUntilIdle();
      expect(await listDrops()).toMatchObject([{spotId: spot.id}]);
    });

    it('is stored once when a restart confirms it again', async () => {
      const {keyValue} = harness.services.adapters;
      await startTrip([[10, [0]], [40]]);
      const entryBeforeRelease = await keyValue.getItem('missions');
      await advanceTime(18_000);
      await harness.restartApp(() =>
        keyValue.setItem('missions', entryBeforeRelease),
      );
      await waitUntilIdle();
      expect(await listDrops()).toHaveLength(1);
    });

    it('is stored after a link gap only if the boat confirms it', async () => {
      harness.boat.disableFailsafe();
      await startTrip([[20, [0]], [30]]);
      await harness.loseLink();
      await advanceTime(40_000);
      await harness.restoreLink();
      await waitUntilIdle();
      expect(harness.boat.getReleaseCounts()).toEqual([1, 0]);
      expect(await listDrops()).toHaveLength(protocol === 'leadline' ? 1 : 0);
    });

    it('is stored for a release by hand', async () => {
      await waitUntilSettled(harness.services.boatControls.releaseHopper(1));
      const [drop, ...others] = await listDrops();
      expect(others).toEqual([]);
      expect(getDistanceM(drop, harness.boat.physics.position)).toBeLessThan(1);
    });
  });

  describe('the speed', () => {
    const expectSpeed = async speedMps => {
      await advanceTime(4000);
      expect(harness.boat.physics.speedMps).toBeCloseTo(speedMps);
    };

    it('applies from the start', async () => {
      await startTrip([[100]], 0.5);
      await expectSpeed(0.5);
    });

    it('outlasts a resume after a restart', async () => {
      await startTrip([[100]], 0.5);
      await waitUntilSettled(harness.services.autopilot.pause());
      await harness.restartApp();
      await waitUntil(() => harness.getPhase() === 'paused');
      await advanceTime(8000);
      await waitUntilSettled(harness.services.autopilot.resume());
      await expectSpeed(0.5);
    });

    it('ends with its trip', async () => {
      await startTrip([[3]], 0.5);
      await waitUntilIdle();
      await startTrip([[100]]);
      await advanceTime(6000);
      await expectSpeed(1.5);
    });
  });

  it("the range follows the boat's true consumption, also after a restart", async () => {
    const {clock} = harness.simulation;
    expect(harness.services.range.getRangeM()).toBeNull();
    await advanceTime(5000);
    clock.timeScale = 5;
    await startTrip([[200], [0], [200], [0]]);
    await waitUntilIdle();
    await advanceTime(10_000);
    await harness.restartApp();
    await harness.connect();
    expectTrueConsumption();
  });

  it('the range is learned from a trip that leaves the signal', async () => {
    await advanceTime(5000);
    harness.simulation.clock.timeScale = 5;
    await startTrip([[200], [0], [200], [0]]);
    harness.boat.disableFailsafe();
    await advanceTime(5000);
    await harness.loseLink();
    await advanceTime(50_000);
    await harness.restoreLink();
    await waitUntilIdle();
    await advanceTime(10_000);
    expectTrueConsumption();
  });

  it('the range never refuses Return', async () => {
    const {services, simulation} = harness;
    await seedConsumption(services, harness.getConnection().device, 80);
    await startTrip([[30]]);
    await waitUntilIdle();
    simulation.setFailure('lowBattery', true);
    await advanceTime(3000);
    expect(services.range.getRangeM()).toBe(0);
    await waitUntilSettled(returnHome(services));
    expect(harness.boat.isOnAutopilot()).toBe(true);
  });

  it('a forgotten boat leaves no consumption behind', async () => {
    const {services} = harness;
    const {device} = harness.getConnection();
    await seedConsumption(services, device, 10);
    services.connections.disconnect('boat');
    await waitUntilSettled(services.connections.forget(device.id));
    await advanceTime(1000);
    expect(await services.adapters.keyValue.getItem('consumption')).toBeNull();
  });
});
