import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {getDrivenLengthM, needsConfirmation} from '../../../models/missionPlan';
import {toDeviceWaypoints} from '../../../models/missionWaypoint';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {RELOCATION_MS} from '../../support/fixDurations';
import {seedConsumption} from '../../support/seedConsumption';
import {createSendBoatRequest} from '../../support/startMission';
import {connectBoat, planRoute} from './boatHarness';

const TARGET = getLakePosition(0, 60);

let harness;
let missions;
let records;
let waterId;

beforeEach(async () => {
  harness = await connectBoat();
  harness.boat.device.sonar.stop();
  ({missions, records} = harness.services);
  ({id: waterId} = await harness.services.currentWater.create(
    'Mill Pond',
    LANDMARKS.launch,
  ));
});

function planSendBoat(options = {}) {
  return waitUntilSettled(
    missions.plan(createSendBoatRequest({target: TARGET, ...options})),
  );
}

function planRouteTrip(route) {
  return waitUntilSettled(
    missions.plan({kind: 'route', speedMps: null, ...route}),
  );
}

/** A square of 16 m around the given position. */
function createArea(eastM, northM, fields = {}) {
  const {waypoints: corners} = planRoute(
    [eastM - 8, northM - 8],
    [eastM + 8, northM - 8],
    [eastM + 8, northM + 8],
    [eastM - 8, northM + 8],
  );
  return records.mapAreas.create({
    waterId,
    kind: 'exclusionZone',
    name: '',
    corners,
    expiresAt: null,
    ...fields,
  });
}

async function driveRoute(...offsets) {
  await harness.startRoute(planRoute(...offsets));
  await waitUntil(() => harness.getPhase() === 'idle', 300_000);
}

describe('a plan', () => {
  it('is straight and unsurveyed on an unknown lake', async () => {
    const plan = await planSendBoat();
    expect(plan.mission.waypoints).toHaveLength(2);
    expect(plan.stretches).toMatchObject([{kind: 'unsurveyed'}]);
  });

  it('is uploaded as it was shown', async () => {
    await createArea(0, 30);
    const plan = await planSendBoat({hopperIndexes: [0, 1]});
    await waitUntilSettled(missions.start(plan));
    expect(plan.outboundLengthM).toBeGreaterThan(63);
    expect(harness.boat.device.boat.autopilot.waypoints).toEqual(
      toDeviceWaypoints(plan.mission.waypoints).map(waypoint => ({
        ...waypoint,
        lat: expect.closeTo(waypoint.lat, 6),
        lon: expect.closeTo(waypoint.lon, 6),
      })),
    );
  });

  it('passes the approach point before the spot', async () => {
    const approachPosition = getLakePosition(20, 60);
    const {mission} = await planSendBoat({approachPosition});
    expect(
      getDistanceM(mission.waypoints.at(-2), approachPosition),
    ).toBeLessThan(0.1);
  });

  it("keeps each release at its route's waypoint around an obstacle", async () => {
    await createArea(0, 30);
    const route = planRoute([0, 60], [30, 60]);
    route.waypoints[0].hopperIndexes = [1];
    route.waypoints[1].hopperIndexes = [0];
    const {mission} = await planRouteTrip({...route, shouldReturn: true});
    const releases = mission.waypoints.filter(
      ({hopperIndexes}) => hopperIndexes.length > 0,
    );
    expect(releases).toMatchObject(
      route.waypoints.map(({lat, hopperIndexes}) => ({
        lat: expect.closeTo(lat, 6),
        hopperIndexes,
      })),
    );
    expect(mission.waypoints[mission.turnIndex]).toBe(releases[1]);
  });

  it('counts the water of an earlier trip as known', async () => {
    await driveRoute([0, 60], [0, 1]);
    expect(needsConfirmation(await planSendBoat())).toBe(false);
  });

  it('ignores an area once it has expired', async () => {
    const expiresAt = new Date(Date.now() + 5000).toISOString();
    await createArea(0, 60, {expiresAt});
    expect((await planSendBoat()).status).toBe('refused');
    await advanceTime(7000);
    expect((await planSendBoat()).status).toBe('ok');
  });

  it.each([
    [
      'the boat has drifted',
      async () => {
        harness.boat.device.setPosition(getLakePosition(5, 0));
        await advanceTime(2000);
      },
    ],
    ['Home has moved', () => harness.services.home.move(getLakePosition(9, 9))],
    ['an area was drawn', () => createArea(0, 30)],
    [
      'the minimum depth has changed',
      () =>
        harness.services.connections.updateDevice(
          harness.getConnection().device.id,
          {minDepthM: 1},
        ),
    ],
  ])('does not start after %s', async (_, change) => {
    const plan = await planSendBoat();
    await change();
    await expect(missions.start(plan)).rejects.toMatchObject({
      blocker: 'noValidPlan',
    });
  });
});

describe('with a known range', () => {
  beforeEach(async () => {
    const {device} = harness.getConnection();
    await seedConsumption(harness.services, device, 90);
    await advanceTime(1500);
  });

  it('does not start a one-way trip that the boat could not return from', async () => {
    const plan = await planSendBoat({target: getLakePosition(0, 600)});
    await expect(missions.start(plan)).rejects.toMatchObject({
      blocker: 'outOfRange',
    });
  });

  it('cuts a survey to the battery', async () => {
    const {waypoints: corners} = planRoute(
      [-50, 10],
      [50, 10],
      [50, 90],
      [-50, 90],
    );
    const plan = await waitUntilSettled(
      missions.plan({
        kind: 'survey',
        waterId,
        corners,
        spacingM: 5,
        speedMps: null,
      }),
    );
    expect(plan.mission.deferredPassCount).toBeGreaterThan(0);
    expect(getDrivenLengthM(plan)).toBeLessThan(
      harness.services.range.getRangeM(),
    );
  });
});

describe("the boat's cruise speed", () => {
  const getSpeedMps = () =>
    harness.services.range.store.getState().cruiseSpeedMps;

  it('is what it showed on a trip before a restart', async () => {
    await driveRoute([0, 20], [0, 40]);
    await harness.restartApp();
    await harness.connect();
    expect(getSpeedMps()).toBeCloseTo(1.5, 1);
  });

  it('is not taken from a trip with a speed of its own', async () => {
    const plan = await planSendBoat({
      target: getLakePosition(0, 15),
      speedMps: 0.5,
    });
    await waitUntilSettled(missions.start(plan));
    await waitUntil(() => harness.getPhase() === 'idle', 300_000);
    expect(getSpeedMps()).toBeNull();
  });
});

describe('a refusal', () => {
  it('gives the obstacle that a target lies in', async () => {
    await createArea(0, 60, {kind: 'island'});
    const plan = await planSendBoat();
    expect(plan).toMatchObject({
      reason: 'targetObstructed',
      obstacleKind: 'island',
    });
    expect(getDistanceM(plan.position, TARGET)).toBeLessThan(0.1);
  });

  it.each([
    ['tooFar', planRoute([0, 30_000], [10, 30_000])],
    ['invalidRoute', planRoute([0, 20])],
    [
      'missingHopper',
      {
        waypoints: [TARGET, getLakePosition(9, 9)].map(p => ({
          ...p,
          hopperIndexes: [2],
        })),
      },
    ],
  ])('of a route is %s', async (reason, route) => {
    const waypoints = route.waypoints.map(p => ({hopperIndexes: [], ...p}));
    expect(await planRouteTrip({waypoints})).toMatchObject({reason});
  });

  it('follows from areas that cannot be read', async () => {
    jest.spyOn(records.mapAreas, 'listActive').mockRejectedValue(new Error());
    await createArea(0, 30);
    expect(await planSendBoat()).toMatchObject({reason: 'chartUnavailable'});
  });
});

describe('Return', () => {
  const planReturn = () => waitUntilSettled(missions.planReturn());

  it('keeps to the crossed water on an unknown lake', async () => {
    await driveRoute([0, 40], [40, 40]);
    const plan = await planReturn();
    expect(needsConfirmation(plan)).toBe(false);
    expect(plan.returnLengthM).toBeGreaterThan(72);
  });

  it('goes around an area that was drawn across the way out', async () => {
    await driveRoute([0, 30], [0, 60]);
    await createArea(0, 30);
    expect((await planReturn()).returnLengthM).toBeGreaterThan(63);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Disk I/O error'))],
    ['never loads', () => new Promise(() => {})],
  ])('retraces the trail when the depth map %s', async (_, loadDepthGrid) => {
    await driveRoute([0, 20], [20, 20]);
    const {charts, depthMaps} = harness.services;
    jest.spyOn(depthMaps, 'loadDepthGrid').mockImplementation(loadDepthGrid);
    charts.reload();
    const startMs = performance.now();
    const plan = await planReturn();
    expect(performance.now() - startMs).toBeLessThan(2500);
    expect(needsConfirmation(plan)).toBe(false);
    await waitUntilSettled(missions.start(plan));
    await waitUntil(() => harness.getPhase() === 'idle', 60_000);
    expect(
      getDistanceM(harness.boat.physics.position, LANDMARKS.launch),
    ).toBeLessThan(2);
  });

  it('is outdated by an area that is drawn while it shows the retraced trail', async () => {
    await driveRoute([0, 20], [0, 40]);
    const {charts, depthMaps} = harness.services;
    jest.spyOn(depthMaps, 'loadDepthGrid').mockRejectedValue(new Error());
    charts.reload();
    const plan = await planReturn();
    await createArea(0, 15);
    expect(missions.isPlanCurrent(plan)).toBe(false);
  });

  it('works from inside a no-go area', async () => {
    await driveRoute([0, 20], [0, 40]);
    await createArea(0, 40);
    expect((await planReturn()).status).toBe('ok');
  });

  it.each([2000, 20_000])(
    'leaves out a GPS jump of %i ms',
    async durationMs => {
      await harness.startRoute(planRoute([0, 30], [0, 70]));
      harness.simulation.setFailure('gpsJump', true);
      await advanceTime(durationMs);
      harness.simulation.setFailure('gpsJump', false);
      await waitUntil(() => harness.getPhase() === 'idle', 60_000);
      expect((await planReturn()).returnLengthM).toBeLessThan(75);
    },
  );

  it('needs confirmation when the link was lost on the way out', async () => {
    await harness.startRoute(planRoute([0, 20], [20, 20]));
    await harness.loseLink();
    await advanceTime(15_000);
    await harness.restoreLink();
    await waitUntil(() => harness.getPhase() === 'idle');
    expect(needsConfirmation(await planReturn())).toBe(true);
  });

  it('needs confirmation for a boat that was carried', async () => {
    harness.boat.device.setPosition(getLakePosition(0, 40));
    await advanceTime(RELOCATION_MS);
    expect(needsConfirmation(await planReturn())).toBe(true);
  });
});
