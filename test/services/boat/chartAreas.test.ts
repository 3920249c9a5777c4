import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {needsConfirmation} from '../../../models/missionPlan';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {RELOCATION_MS} from '../../support/fixDurations';
import {createSendBoatRequest} from '../../support/startMission';
import {connectBoat, planRoute} from './boatHarness';

let harness;
let services;
let waterId;

beforeEach(async () => {
  harness = await connectBoat();
  harness.boat.device.sonar.stop();
  ({services} = harness);
  ({id: waterId} = await services.currentWater.create(
    'Mill Pond',
    LANDMARKS.launch,
  ));
});

function createArea(kind, [west, south, east, north], ownerId = waterId) {
  const corners = [
    getLakePosition(west, south),
    getLakePosition(east, south),
    getLakePosition(east, north),
    getLakePosition(west, north),
  ];
  return services.records.mapAreas.create({
    waterId: ownerId,
    kind,
    name: '',
    corners,
    expiresAt: null,
  });
}

async function driveRoute(...offsets) {
  await harness.startRoute(planRoute(...offsets));
  await waitUntil(() => harness.getPhase() === 'idle', 120_000, 1000);
}

function planSendBoat(target = getLakePosition(0, 60)) {
  return waitUntilSettled(
    services.missions.plan(createSendBoatRequest({target})),
  );
}

describe('Return needs a confirmation', () => {
  async function isConfirmationNeeded() {
    return needsConfirmation(
      await waitUntilSettled(services.missions.planReturn()),
    );
  }

  it('when it retraces the trail out of a no-go area', async () => {
    await driveRoute([0, 15], [0, 30]);
    await createArea('exclusionZone', [-8, 22, 8, 38]);
    expect(await isConfirmationNeeded()).toBe(true);
  });

  it('when a slow depth map keeps it from checking a new no-go area', async () => {
    await driveRoute([0, 15], [0, 40]);
    jest
      .spyOn(services.depthMaps, 'loadDepthGrid')
      .mockReturnValue(new Promise(() => {}));
    await createArea('exclusionZone', [-8, 15, 8, 20]);
    expect(await isConfirmationNeeded()).toBe(true);
  });

  it('when it cuts across between the tracks on two sides of a jetty', async () => {
    await driveRoute([0, 40], [8, 40], [8, 5]);
    expect(await isConfirmationNeeded()).toBe(true);
  });
});

describe('with a distant water picked', () => {
  beforeEach(async () => {
    const {id} = await services.records.waters.create(
      'Far Lake',
      getLakePosition(30_000, 0),
    );
    await createArea('shoreline', [29_900, -100, 30_100, 100], id);
    await services.currentWater.select(id);
  });

  it('the boat is not taken to be on land', async () => {
    expect((await planSendBoat()).status).toBe('ok');
  });

  it("the no-go areas of the boat's own water still apply", async () => {
    await createArea('exclusionZone', [-8, 22, 8, 38]);
    expect((await planSendBoat()).outboundLengthM).toBeGreaterThan(65);
  });
});

describe('a shoreline 100 m from the boat', () => {
  beforeEach(() => createArea('shoreline', [-50, 100, 50, 200]));

  it('does not limit a trip on the pond beside it', async () => {
    expect((await planSendBoat()).status).toBe('ok');
  });

  it('applies once the boat is carried there', async () => {
    harness.boat.device.setPosition(getLakePosition(0, 110));
    await advanceTime(RELOCATION_MS);
    expect(await planSendBoat()).toMatchObject({reason: 'targetObstructed'});
  });
});
