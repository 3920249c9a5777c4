import assert from 'node:assert/strict';

import {createPosition} from './positions';
import {testBoat} from './testBoat';
import {waitUntil} from './waitUntil';

const ACTIONS_BY_MODE = {
  AUTO: 'none',
  HOLD: 'stop',
  LOITER: 'positionHold',
  RTL: 'return',
  SMART_RTL: 'return',
};

/** Changes `parameters` during a trip, which they would otherwise block. Then cuts the link, and compares what it does with what the app had said. */
export function testReportedFailsafe(
  expectedAction,
  {hasReceiver, parameters, isPaused = false},
) {
  const settings = [
    ...Object.entries(parameters).map(entry => entry.join(' ')),
    hasReceiver ? 'receiver' : 'no receiver',
    ...(isPaused ? ['paused'] : []),
  ];
  testBoat(
    `the reported failsafe is "${expectedAction}" (${settings.join(', ')})`,
    {hasReceiver},
    async ({app, observer, prepare, cutLink}) => {
      await prepare();
      await app.sendBoat(createPosition(150));
      for (const [name, value] of Object.entries(parameters)) {
        await observer.setParameter(name, value);
      }
      await waitUntil(() => observer.state.speedMps > 1.5);
      if (isPaused) {
        await app.services.autopilot.pause();
      }
      await observer.record(2);
      const reportedAction = app.status.failsafe;
      cutLink();
      await observer.record(9);

      const {isArmed, mode} = observer.state;
      assert.equal(isArmed ? ACTIONS_BY_MODE[mode] : 'stop', expectedAction);
      assert.equal(reportedAction, expectedAction);
    },
  );
}
