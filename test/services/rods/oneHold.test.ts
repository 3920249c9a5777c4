import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {surveyLake} from '../../support/surveyLake';
import {PROTOCOLS} from '../boat/boatHarness';
import {addRod} from './rodActions';
import {connectWithKnownRod, connectWithRod, NEAR_SPOT} from './rodHarness';

function addNoGoArea({services}, northM) {
  const {waterId} = services.currentWater.store.getState();
  const corners = [
    [-6, -2],
    [6, -2],
    [6, 2],
    [-6, 2],
  ].map(([eastM, offsetM]) => getLakePosition(eastM, northM + offsetM));
  return waitUntilSettled(
    services.records.mapAreas.create({
      waterId,
      kind: 'exclusionZone',
      name: '',
      corners,
      expiresAt: null,
    }),
  );
}

async function updateSpot(harness, changes) {
  await waitUntilSettled(
    harness.services.records.spots.update(harness.getRod().spotId, changes),
  );
  await advanceTime(100);
}

async function expectPreviewOnly(harness, options = undefined) {
  const {boat} = harness;
  const commandTypes = boat.getCommandTypes();
  expect(await harness.hold(1, options)).toBe('needsPreview');
  await advanceTime(2000);
  expect(boat.isOnAutopilot()).toBe(false);
  expect(boat.getCommandTypes().slice(commandTypes.length)).not.toContain(
    'uploadRoute',
  );
}

describe.each(PROTOCOLS)('one hold on a %s boat', protocol => {
  it("opens a known rod's hopper at its spot", async () => {
    const {boat, hold} = await connectWithKnownRod(protocol);
    await hold();
    await waitUntil(() => boat.getReleaseCounts()[0] === 2, 60_000, 250);
    expect(getDistanceM(boat.physics.position, NEAR_SPOT)).toBeLessThan(3);
  });

  it('brings the boat Home with the rod baited', async () => {
    const harness = await connectWithKnownRod(protocol);
    const {boat} = harness;
    await harness.hold();
    await harness.finishTrip();
    expect(boat.getReleaseCounts()).toEqual([2, 0]);
    expect(getDistanceM(boat.physics.position, LANDMARKS.launch)).toBeLessThan(
      3,
    );
    expect(harness.getRod().baitedAt).not.toBeNull();
  });

  it('is still enough after a restart', async () => {
    const harness = await connectWithKnownRod(protocol);
    await harness.restartApp();
    await harness.connect();
    await harness.hold();
    await harness.finishTrip();
    expect(harness.boat.getReleaseCounts()).toEqual([2, 0]);
  });

  it('only previews the first trip of a rod', async () => {
    await expectPreviewOnly(await connectWithRod(protocol));
  });

  it('only previews a detour round a new no-go area', async () => {
    const harness = await connectWithKnownRod(protocol, getLakePosition(0, 36));
    await addNoGoArea(harness, 18);
    await expectPreviewOnly(harness);
  });

  it('only previews a refused trip', async () => {
    const harness = await connectWithKnownRod(protocol);
    await addNoGoArea(harness, 22);
    await expectPreviewOnly(harness);
    expect(harness.getRod().baitedAt).toBeNull();
  });

  it('only previews the way back to a moved Home', async () => {
    const harness = await connectWithKnownRod(protocol);
    harness.services.home.move(getLakePosition(15, 2));
    await expectPreviewOnly(harness);
  });

  it('only previews a path that the angler stopped the boat on', async () => {
    const harness = await connectWithRod(protocol);
    await harness.sendFromPreview();
    harness.services.autopilot.stop();
    await harness.finishTrip();
    await expectPreviewOnly(harness);
  });
});

it('previews a path that small changes have taken away from the confirmed one', async () => {
  const harness = await connectWithKnownRod('leadline');
  await updateSpot(harness, {approachPosition: getLakePosition(4, 11)});
  expect(await harness.hold()).toBe('started');
  await harness.finishTrip();
  await updateSpot(harness, {approachPosition: getLakePosition(8, 11)});
  await expectPreviewOnly(harness);
});

it('previews the trip to a spot that was moved 4 m', async () => {
  const harness = await connectWithKnownRod('leadline');
  await updateSpot(harness, getLakePosition(0, 26));
  await expectPreviewOnly(harness);
});

it("previews the detour round a neighbour's line that was drawn just now", async () => {
  const harness = await connectWithKnownRod('leadline', getLakePosition(0, 36));
  await waitUntilSettled(
    harness.services.records.mapAreas.create({
      waterId: harness.getRod().waterId,
      kind: 'exclusionLine',
      name: '',
      corners: [getLakePosition(-20, 18), getLakePosition(0.5, 18)],
      expiresAt: null,
    }),
  );
  await expectPreviewOnly(harness);
});

it('previews a path on which the boat got stuck', async () => {
  const harness = await connectWithKnownRod('leadline');
  await harness.hold();
  const step = jest.spyOn(harness.boat.physics, 'step').mockReturnValue();
  await harness.finishTrip();
  step.mockRestore();
  await expectPreviewOnly(harness);
});

it('previews a trip whose planning takes too long', async () => {
  const harness = await connectWithKnownRod('leadline');
  jest
    .spyOn(harness.services.charts, 'load')
    .mockReturnValue(new Promise(() => {}));
  await expectPreviewOnly(harness);
});

it.each([
  ['a surveyed', surveyLake],
  ['an unsurveyed', async () => {}],
])(
  'keeps three rods on %s lake at one hold each',
  async (_, prepareLake) => {
    const harness = await connectWithRod('leadline');
    await waitUntilSettled(prepareLake(harness.services));
    const {weedBed, gravelBar, dropOff} = LANDMARKS;
    for (const [index, position] of [weedBed, gravelBar, dropOff].entries()) {
      await waitUntilSettled(addRod(harness.services, index + 1, position));
      await harness.sendFromPreview(index + 1);
      await harness.finishTrip();
    }
    const results = [];
    const holdEachRod = async () => {
      for (const number of [1, 2, 3]) {
        results.push(await harness.hold(number));
        await harness.finishTrip();
      }
    };
    await holdEachRod();
    await harness.restartApp();
    await harness.connect();
    await holdEachRod();
    expect(results).toEqual(Array(6).fill('started'));
  },
  120_000,
);

describe('one hold on a disarmed boat', () => {
  let harness;
  const isArmed = () => harness.boat.device.rover.isArmed;

  beforeEach(async () => {
    harness = await connectWithKnownRod('mavlink');
    await waitUntilSettled(harness.services.boatControls.setArmed(false));
    await advanceTime(2000);
  });

  it('baits the rod when the button said that it arms', async () => {
    await harness.hold(1, {mayArm: true});
    await harness.finishTrip();
    expect(harness.boat.getReleaseCounts()).toEqual([2, 0]);
  });

  it('does not arm when the button did not say so', async () => {
    await expect(harness.hold()).rejects.toMatchObject({blocker: 'notArmed'});
    expect(isArmed()).toBe(false);
  });

  it('does not arm for a preview', async () => {
    await updateSpot(harness, getLakePosition(20, 22));
    await expectPreviewOnly(harness, {mayArm: true});
    expect(isArmed()).toBe(false);
  });

  it('disarms again when the trip does not start', async () => {
    harness.boat.device.shouldDropMessage = ({name}) =>
      name.startsWith('MISSION_REQUEST');
    await expect(harness.hold(1, {mayArm: true})).rejects.toMatchObject({
      failure: 'timeout',
    });
    expect(isArmed()).toBe(false);
  });
});
