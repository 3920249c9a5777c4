import assert from 'node:assert/strict';

import {
  assertAtMost,
  getManualThrottleDurationS,
  MAX_MANUAL_THROTTLE_S,
} from './support/measurements';
import {getNorthM} from './support/positions';
import {testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

// Shorter than any timeout; between the boat's two timeouts; and longer than the app's.
for (const cutDurationS of [1.2, 2.5, 3.7]) {
  testWithAndWithoutReceiver(
    `a release during a cut of ${cutDurationS} s ends the throttle`,
    {},
    async ({app, observer, prepare, cutLink, restoreLink, report}) => {
      await prepare();
      app.holdJoystick(0.7);
      await waitUntil(() => getNorthM(observer.state) > 6);
      const cut = cutLink();
      app.releaseJoystick();
      await observer.record(cutDurationS);
      restoreLink();
      await observer.record(10);

      const samples = observer.getSamplesSince(cut);
      const throttleS = getManualThrottleDurationS(samples);
      const overrunM = Math.max(...samples.map(getNorthM)) - getNorthM(cut);
      report('throttle after the cut', throttleS, 's');
      report('farthest beyond the cut, coasting included', overrunM, 'm');
      assertAtMost(throttleS, MAX_MANUAL_THROTTLE_S);
      assert.ok(observer.state.throttle === 0 || app.isStopOffered);
    },
  );
}
