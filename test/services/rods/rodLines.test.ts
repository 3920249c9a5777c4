import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {addRod, planRodTrip} from './rodActions';
import {connectWithRod} from './rodHarness';

/** Rod 1 is approached from the west, so its straight path crosses the line of rod 2. */
async function measureTrip(castRodNumber) {
  const harness = await connectWithRod('leadline', getLakePosition(25, 50));
  const {records, rods} = harness.services;
  await waitUntilSettled(addRod(harness.services, 2, getLakePosition(0, 65)));
  await records.spots.update(harness.getRod().spotId, {
    approachPosition: getLakePosition(-25, 50),
  });
  if (castRodNumber) {
    await rods.markCast(harness.getRod(castRodNumber).id);
  }
  await advanceTime(100);
  const plan = await waitUntilSettled(planRodTrip(harness.services, 1));
  return plan.outboundLengthM;
}

const STRAIGHT_LENGTH_M = 50 + Math.hypot(25, 50);

it('goes round the line of another rod that is out', async () => {
  expect(await measureTrip(2)).toBeGreaterThan(STRAIGHT_LENGTH_M + 8);
});

it('goes straight past a rod that is reeled in', async () => {
  expect(await measureTrip(null)).toBeCloseTo(STRAIGHT_LENGTH_M, 0);
});
