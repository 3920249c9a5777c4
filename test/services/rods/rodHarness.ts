import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {connectBoat} from '../boat/boatHarness';
import {addRod, getRod, holdRod, sendFromPreview} from './rodActions';

export const NEAR_SPOT = getLakePosition(0, 22);
const TRIP_TIMEOUT_MS = 600_000;
/** The boat coasts after its last waypoint. */
const REST_DELAY_MS = 4000;

/** A connected boat on a water whose rod 1 uses the left hopper, and has not been out yet. */
export async function connectWithRod(protocol, position = NEAR_SPOT) {
  const harness = await connectBoat(protocol);
  harness.boat.device.sonar?.stop();
  await waitUntilSettled(
    harness.services.currentWater.create('Heron Lake', LANDMARKS.launch),
  );
  await waitUntilSettled(addRod(harness.services, 1, position, [0]));
  return Object.assign(harness, {
    getRod: (number = 1) => getRod(harness.services, number),
    hold: (number = 1, options = undefined) =>
      waitUntilSettled(holdRod(harness.services, number, options)),
    sendFromPreview: (number = 1) =>
      waitUntilSettled(sendFromPreview(harness.services, number)),
    async finishTrip() {
      await waitUntil(
        () => harness.getPhase() === 'idle',
        TRIP_TIMEOUT_MS,
        500,
      );
      await advanceTime(REST_DELAY_MS);
    },
  });
}

/** Rod 1 has been baited once, so its path is confirmed and the left hopper has one release. It is now reeled in. */
export async function connectWithKnownRod(protocol, position = NEAR_SPOT) {
  const harness = await connectWithRod(protocol, position);
  await harness.sendFromPreview();
  await harness.finishTrip();
  await waitUntilSettled(
    harness.services.rods.markReeledIn(harness.getRod().id),
  );
  await advanceTime(100);
  return harness;
}
