import assert from 'node:assert/strict';

import {median} from 'd3-array';

import {getDistanceM} from '../../models/geometry';
import {BOAT_SETTINGS} from './support/AppDriver';
import {assertAtMost} from './support/measurements';
import {createPosition, getNorthM} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

const SPEED_MPS = 1;
const [HOPPER_TRAVEL] = BOAT_SETTINGS.outputChannels.hopperTravels;

/** `stops` holds each waypoint's distance to the north, and its hoppers. */
function startTrip(app, stops, speedMps) {
  const waypoints = [[0], ...stops].map(([northM, hopperIndexes = []]) => ({
    ...createPosition(northM),
    hopperIndexes,
  }));
  return app.services.autopilot.start({
    kind: 'route',
    name: null,
    waypoints,
    speedMps,
  });
}

async function assertTripSpeed({observer, report}, name) {
  await observer.record(6);
  const speedMps = median(await observer.record(3), sample => sample.speedMps);
  report(name, speedMps, 'm/s');
  assertAtMost(Math.abs(speedMps - SPEED_MPS), 0.25);
}

testBoat(
  'a waypoint releases both hoppers in turn',
  {},
  async ({app, observer, prepare, report}) => {
    await app.updateBoat({
      outputChannels: {
        hopperServos: [9, 10],
        hopperTravels: [HOPPER_TRAVEL, HOPPER_TRAVEL],
        lightRelay: null,
      },
    });
    await prepare();
    await startTrip(app, [[30, [0, 1]], [45]]);
    const {outcome, release} = await app.waitForMissionEnd();

    for (const key of ['hopperPulseUs', 'secondHopperPulseUs']) {
      const open = observer.samples.filter(sample => sample[key] === 1900);
      const errorM = getDistanceM(open[0], createPosition(30));
      report(`release error, ${key}`, errorM, 'm');
      assertAtMost(errorM, 2);
      assertAtMost(Math.abs(open.at(-1).timeS - open[0].timeS - 2), 0.5);
      assert.equal(observer.state[key], 1100);
    }
    assert.deepEqual([outcome, release], ['arrived', 'released']);
  },
);

testBoat('the speed outlasts a resume on a new link', {}, async boat => {
  const {app, prepare, cutLink, restoreLink} = boat;
  await prepare();
  await startTrip(app, [[150]], SPEED_MPS);
  await assertTripSpeed(boat, 'after the start');
  await app.services.autopilot.pause();
  cutLink();
  await waitUntil(() => !app.status);
  restoreLink();
  await app.waitUntilChecked();
  await waitUntil(() => app.status.waypointIndex === 1);
  await app.services.autopilot.resume();
  await assertTripSpeed(boat, 'after the resume');
});

testBoat('the speed outlasts a release without a link', {}, async boat => {
  const {app, observer, prepare, cutLink} = boat;
  await prepare();
  await startTrip(app, [[15, [0]], [100]], SPEED_MPS);
  await observer.record(3);
  await observer.setParameter('FS_GCS_ENABLE', 0);
  cutLink();
  await waitUntil(() => getNorthM(observer.state) > 19, 60_000);
  await assertTripSpeed(boat, 'after the release');
});

testBoat('the speed outlasts a pause during a release', {}, async boat => {
  const {app, observer, prepare} = boat;
  await prepare();
  await startTrip(app, [[15, [0]], [100]], SPEED_MPS);
  await waitUntil(() => observer.state.hopperPulseUs === 1900, 60_000);
  await app.services.autopilot.pause();
  await observer.record(3);
  await app.services.autopilot.resume();
  await waitUntil(() => getNorthM(observer.state) > 19, 60_000);
  await assertTripSpeed(boat, 'after the release');
});
