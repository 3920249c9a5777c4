import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {
  addRod,
  getRod,
  holdRod,
  sendFromPreview,
} from '../services/rods/rodActions';
import {assertAtMost} from './support/measurements';
import {createPosition, LAUNCH_POSITION} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

const SPOT = createPosition(20, 10);

function listOpenings(samples) {
  const isOpen = sample => sample?.hopperPulseUs === 1900;
  return samples.filter(
    (sample, index) => isOpen(sample) && !isOpen(samples[index - 1]),
  );
}

testBoat(
  'one hold baits a known rod with a disarmed boat',
  {},
  async ({app, observer, prepare, report}) => {
    await prepare();
    const {services} = app;
    await services.currentWater.create('Heron Lake', LAUNCH_POSITION);
    await addRod(services, 1, SPOT);
    await sendFromPreview(services, 1);
    await app.waitForMissionEnd();
    await waitUntil(() => !app.isStopOffered);
    await services.rods.markReeledIn(getRod(services, 1).id);
    await observer.record(5);
    await app.setArmed(false);

    assert.equal(await holdRod(services, 1, {mayArm: true}), 'started');
    await assert.rejects(holdRod(services, 1), {blocker: 'missionActive'});
    assert.equal(getRod(services, 1).baitedAt, null);
    await app.waitForMissionEnd();

    const openings = listOpenings(observer.samples);
    assert.equal(openings.length, 2);
    const releaseErrorM = getDistanceM(openings[1], SPOT);
    report('release error', releaseErrorM, 'm');
    assertAtMost(releaseErrorM, 2);
    assertAtMost(getDistanceM(observer.state, LAUNCH_POSITION), 3);
    assert.notEqual(getRod(services, 1).baitedAt, null);
  },
);
