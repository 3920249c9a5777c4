import {range} from 'd3-array';

import {
  getBottom,
  LAKE_PROJECTION,
  LANDMARKS,
} from '../../../dev/simulators/lake/lake';
import {getBearingDeg, getDistanceM} from '../../../models/geometry';
import {
  createMapArea,
  getLakePosition,
  getLakeRectangle,
} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {surveyLake} from '../../support/surveyLake';
import {collectEvents, connectBoat, FULL_AHEAD, PROTOCOLS} from './boatHarness';

const FULL_ASTERN = {throttle: -1, steering: 0};

/** The simulated lake's true waterline. */
function traceShoreline() {
  return range(0, 2 * Math.PI, Math.PI / 90).map(angle =>
    range(240, 0, -0.5)
      .map(radiusM =>
        LAKE_PROJECTION.unproject({
          x: radiusM * Math.cos(angle),
          y: radiusM * Math.sin(angle),
        }),
      )
      .find(position => getBottom(position).depthM > 0),
  );
}

describe.each(PROTOCOLS)('%s', protocol => {
  let harness;
  let raisedAlerts;
  let waterId;

  const getHazard = () =>
    harness.getAlerts().find(({kind}) => kind === 'hazardAhead')?.hazard;

  async function addArea(kind, corners) {
    await waitUntilSettled(
      createMapArea(harness.services.records, waterId, {kind, corners}),
    );
    await advanceTime(1000);
  }

  beforeEach(async () => {
    harness = await connectBoat(protocol);
    const {alerts, currentWater} = harness.services;
    ({id: waterId} = await waitUntilSettled(
      currentWater.create('Lake', getLakePosition(0, 0)),
    ));
    raisedAlerts = collectEvents(alerts.onRaise);
  });

  it.each([
    ['exclusionZone', getLakeRectangle(-20, 40, 20, 60)],
    ['exclusionLine', [getLakePosition(-20, 40), getLakePosition(20, 40)]],
  ])('warns of an %s with room to react and coast', async (kind, corners) => {
    await addArea(kind, corners);
    harness.drive();
    await waitUntil(() => getHazard() === kind);
    const distanceM = getDistanceM(
      harness.boat.physics.position,
      getLakePosition(0, 40),
    );
    expect(distanceM).toBeGreaterThan(10);
    expect(distanceM).toBeLessThan(16);
  });

  it('warns later at a lower speed', async () => {
    await addArea('exclusionZone', getLakeRectangle(-20, 15, 20, 60));
    harness.drive({throttle: 0.3, steering: 0});
    await waitUntil(getHazard);
    expect(
      getDistanceM(harness.boat.physics.position, getLakePosition(0, 15)),
    ).toBeLessThan(7);
  });

  it('warns of the bank in reverse, before the boat grounds', async () => {
    await addArea('shoreline', traceShoreline());
    harness.drive(FULL_ASTERN);
    await waitUntil(() => getHazard() === 'land');
    await advanceTime(5000);
    expect(harness.boat.physics.isAground).toBe(false);
    await waitUntil(() => harness.boat.physics.isAground);
  });

  describe('with a no-go area ahead', () => {
    beforeEach(() =>
      addArea('exclusionZone', getLakeRectangle(-20, 20, 20, 60)),
    );

    it('leaves the throttle to the angler', async () => {
      harness.drive();
      await waitUntil(getHazard);
      await advanceTime(12_000);
      expect(harness.boat.physics.throttle).toBe(1);
    });

    it.each([
      ['the boat backs away', () => harness.drive(FULL_ASTERN)],
      ['the boat stops', () => harness.services.driving.release()],
      ['the link is lost', () => harness.loseLink()],
    ])('ends the alert when %s', async (_, act) => {
      harness.drive();
      await waitUntil(getHazard);
      await act();
      await advanceTime(6000);
      expect(getHazard()).toBeUndefined();
    });

    it('is silent under the autopilot', async () => {
      const waypoints = [0, 18].map(northM => ({
        ...getLakePosition(0, northM),
        hopperIndexes: [],
      }));
      await waitUntilSettled(
        harness.services.autopilot.start({
          kind: 'route',
          name: null,
          waypoints,
        }),
      );
      await advanceTime(10_000);
      expect(raisedAlerts).toEqual([]);
    });
  });

  it('is silent while the boat leaves the bank and comes back', async () => {
    await addArea('shoreline', getLakeRectangle(-100, 2, 100, 200));
    for (const input of [FULL_AHEAD, FULL_ASTERN]) {
      harness.drive(input);
      await advanceTime(15_000);
    }
    expect(raisedAlerts).toEqual([]);
  });
});

it('warns of water that a survey measured as too shallow', async () => {
  const {boat, drive, getAlerts, getConnection, services} = await connectBoat();
  boat.device.sonar.stop();
  await waitUntilSettled(surveyLake(services));
  await waitUntilSettled(
    services.connections.updateDevice(getConnection().device.id, {
      minDepthM: 2,
    }),
  );
  await waitUntilSettled(services.charts.load());
  boat.physics.headingDeg = getBearingDeg(
    LANDMARKS.launch,
    LANDMARKS.gravelBar,
  );
  drive();
  await waitUntil(
    () => getAlerts().some(({hazard}) => hazard === 'shallow'),
    90_000,
  );
  const getDepthM = () => getBottom(boat.physics.position).depthM;
  expect(getDepthM()).toBeGreaterThan(2);
  await waitUntil(() => getDepthM() < 2, 15_000);
});

it('warns of an island that only the survey suggests', async () => {
  const {boat, drive, getAlerts, services} = await connectBoat();
  boat.device.sonar.stop();
  await waitUntilSettled(surveyLake(services));
  await waitUntilSettled(services.charts.load());
  boat.physics.headingDeg = getBearingDeg(LANDMARKS.launch, LANDMARKS.island);
  drive();
  await waitUntil(
    () =>
      boat.physics.isAground ||
      getAlerts().some(({hazard}) => hazard === 'suspectedLand'),
    120_000,
  );
  await advanceTime(5000);
  expect(boat.physics.isAground).toBe(false);
  await waitUntil(() => boat.physics.isAground, 20_000);
});
