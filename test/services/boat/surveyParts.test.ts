import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {countOpenPasses} from '../../../models/surveyCoverage';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {runSurvey} from '../../support/startMission';
import {connectBoat, planRoute} from './boatHarness';

/** Four passes, 5 m apart. */
const {waypoints: CORNERS} = planRoute([-12, 8], [12, 8], [12, 28], [-12, 28]);

let harness;
let water;

const listSurveys = () => harness.services.surveys.store.getState().surveys;

async function limitWaypoints() {
  const {id} = harness.getConnection().device;
  await harness.services.connections.updateDevice(id, {maxWaypointCount: 8});
}

async function runPart(options) {
  await limitWaypoints();
  await waitUntilSettled(runSurvey(harness.services, CORNERS, options));
  await waitUntil(() => harness.getPhase() === 'idle', 200_000, 500);
  await advanceTime(2000);
}

beforeEach(async () => {
  harness = await connectBoat();
  water = await harness.services.currentWater.create('Pond', LANDMARKS.launch);
  await runPart();
});

describe("a survey over the boat's waypoint limit", () => {
  it('ends its first part at Home', () => {
    expect(
      getDistanceM(harness.boat.physics.position, LANDMARKS.launch),
    ).toBeLessThan(3);
  });

  it('keeps the passes that are left', () => {
    const [{passes}] = listSurveys();
    expect(passes).toHaveLength(4);
    expect(countOpenPasses(passes)).toBeGreaterThan(0);
    expect(countOpenPasses(passes)).toBeLessThan(4);
  });

  it('is finished by a second part after a restart', async () => {
    await harness.restartApp();
    await harness.connect();
    await advanceTime(ACQUISITION_MS);
    await runPart(listSurveys()[0]);
    expect(listSurveys()).toEqual([]);
  });

  it('is removed with its water', async () => {
    const {adapters, records} = harness.services;
    await records.waters.remove(water.id);
    await advanceTime();
    expect(await adapters.keyValue.getItem('surveys')).toBeNull();
  });
});
