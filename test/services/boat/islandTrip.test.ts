import {getBottom, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {needsConfirmation} from '../../../models/missionPlan';
import {samplePath} from '../../models/localPositions';
import {waitUntil, waitUntilSettled} from '../../support/fakeTimers';
import {createSendBoatRequest, sendBoat} from '../../support/startMission';
import {surveyLake} from '../../support/surveyLake';
import {collectEvents, connectBoat, PROTOCOLS} from './boatHarness';

const {behindIsland, island, launch} = LANDMARKS;
const TRIP_TIMEOUT_MS = 600_000;
const SAMPLE_INTERVAL_MS = 250;

async function connectOnSurveyedLake(protocol) {
  const harness = await connectBoat(protocol);
  harness.boat.device.sonar?.stop();
  await waitUntilSettled(surveyLake(harness.services));
  return harness;
}

it('has land on the straight line to the spot', () => {
  const depthsM = samplePath([launch, behindIsland], 1).map(
    position => getBottom(position).depthM,
  );
  expect(Math.min(...depthsM)).toBeLessThan(0);
});

it.each(PROTOCOLS)(
  'brings bait behind the island and the %s boat Home, with only a survey',
  async protocol => {
    const harness = await connectOnSurveyedLake(protocol);
    const {boat, services} = harness;
    const ends = collectEvents(services.autopilot.onMissionEnd);
    await waitUntilSettled(
      sendBoat(services, {
        target: behindIsland,
        hopperIndexes: [0],
        shouldReturn: true,
      }),
    );

    let leastDepthM = Infinity;
    let releasePosition = null;
    await waitUntil(
      () => {
        const {position} = boat.physics;
        leastDepthM = Math.min(leastDepthM, getBottom(position).depthM);
        releasePosition ??= boat.getReleaseCounts()[0] > 0 ? position : null;
        return ends.length > 0;
      },
      TRIP_TIMEOUT_MS,
      SAMPLE_INTERVAL_MS,
    );

    expect(leastDepthM).toBeGreaterThan(0.5);
    expect(getDistanceM(releasePosition, behindIsland)).toBeLessThan(3);
    expect(getDistanceM(boat.physics.position, launch)).toBeLessThan(3);
    expect(ends).toMatchObject([{outcome: 'arrived', release: 'released'}]);
  },
  60_000,
);

it('returns over measured water in one tap, rather than along the way out', async () => {
  const harness = await connectOnSurveyedLake('leadline');
  const {missions} = harness.services;
  await waitUntilSettled(
    sendBoat(harness.services, {
      target: LANDMARKS.weedBed,
      approachPosition: LANDMARKS.gravelBar,
    }),
  );
  await waitUntil(() => harness.getPhase() === 'idle', TRIP_TIMEOUT_MS, 1000);
  const plan = await waitUntilSettled(missions.planReturn());
  expect(needsConfirmation(plan)).toBe(false);
  expect(plan.returnLengthM).toBeLessThan(
    1.2 * getDistanceM(LANDMARKS.weedBed, launch),
  );
});

it('warns of a target on the unmapped island', async () => {
  const {services} = await connectOnSurveyedLake('leadline');
  const plan = await waitUntilSettled(
    services.missions.plan(createSendBoatRequest({target: island})),
  );
  expect(plan.stretches.at(-1).kind).toBe('suspect');
});

it("refuses water that is shallower than the boat's minimum depth", async () => {
  const harness = await connectOnSurveyedLake('leadline');
  const {connections, missions} = harness.services;
  await connections.updateDevice(harness.getConnection().device.id, {
    minDepthM: 2.5,
  });
  const request = createSendBoatRequest({target: LANDMARKS.gravelBar});
  expect(await waitUntilSettled(missions.plan(request))).toMatchObject({
    status: 'refused',
    obstacleKind: 'shallow',
  });
});
