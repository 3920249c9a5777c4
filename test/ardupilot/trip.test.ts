import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {assertAtMost, assertMotorOff} from './support/measurements';
import {createPosition, LAUNCH_POSITION} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

const TARGET = createPosition(35, 15);

for (const [hasReceiver, transport] of [
  [false, 'udp'],
  [true, 'tcp'],
]) {
  testBoat(
    `a boat with default parameters makes a trip with a release and a return (${hasReceiver ? 'receiver' : 'no receiver'}, ${transport})`,
    {hasReceiver, transport, parameters: {BATT_MONITOR: 0}},
    async ({app, observer, prepare, report}) => {
      const correctedCodes = await prepare();
      assert.ok(correctedCodes.includes('batteryMonitorOff'));
      assert.ok(!correctedCodes.includes('poweredAfterMission'));
      assert.deepEqual(app.findingCodes, []);
      // The corrected monitor measures only the voltage, so the trip rests on the pack type.
      assert.deepEqual(app.status.batteryPct, [null]);
      const start = observer.state;
      await app.sendBoat(TARGET, {hopperIndexes: [0], shouldReturn: true});
      const {outcome, release} = await app.waitForMissionEnd();
      const end = observer.state;
      await waitUntil(() => !app.isStopOffered);
      await observer.record(2);

      const open = observer.samples.filter(
        ({hopperPulseUs}) => hopperPulseUs === 1900,
      );
      const releaseErrorM = getDistanceM(open[0], TARGET);
      const openDurationS = open.at(-1).timeS - open[0].timeS;
      const homeDistanceM = getDistanceM(end, LAUNCH_POSITION);
      report('trip', end.timeS - start.timeS, 's');
      report('release error', releaseErrorM, 'm');
      report('hopper open for', openDurationS, 's');
      report('from Home at the end', homeDistanceM, 'm');
      assert.deepEqual([outcome, release], ['arrived', 'released']);
      assertAtMost(releaseErrorM, 2);
      assertAtMost(Math.abs(openDurationS - 2), 0.5);
      assertAtMost(homeDistanceM, 3);
      assert.equal(observer.state.hopperPulseUs, 1100);
      assertMotorOff(await observer.record(3));
    },
  );
}
