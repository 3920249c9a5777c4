import fc from 'fast-check';

import {MIN_SCAN_FRAME_COUNT} from '../../../models/scan';
import {runCleanups} from '../../support/cleanup';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {runRoute} from '../../support/startMission';
import {collectEvents, connectBoat, LONG_ROUTE, PROTOCOLS} from './boatHarness';

const RUN_COUNT = 30;

const ACTIONS = {
  connect: ({services, boat}) =>
    services.connections.connect(boat.device.address),
  loseSignal: ({simulation}) => simulation.setFailure('signalLoss', true),
  regainSignal: ({simulation}) => simulation.setFailure('signalLoss', false),
  closeLink: ({boat}) => boat.device.disconnect(),
  background: ({phone}) => phone.setForeground(false),
  foreground: ({phone}) => phone.setForeground(true),
  touch: harness => harness.drive(),
  move: ({services}) => services.driving.move({throttle: -1, steering: 1}),
  lift: ({services}) => services.driving.release(),
  go: ({services}) => runRoute(services, LONG_ROUTE),
  pause: ({services}) => services.autopilot.pause(),
  resume: ({services}) => services.autopilot.resume(),
  stop: ({services}) => services.autopilot.stop(),
  record: ({services}) => services.recorder.start(),
  stopRecording: ({services}) => services.recorder.stop(),
  forget: ({services, getConnection}) =>
    getConnection() && services.connections.forget(getConnection().device.id),
  switchBoat: ({services, simulation}) =>
    services.connections.connect(simulation.devices.basicBoat.address),
};

// Recoveries are more likely than faults, so that most of a sequence has a boat to command.
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  'connect',
  'connect',
  'regainSignal',
  'foreground',
  'touch',
  'go',
  'record',
];

function createSequences(hasRestarts) {
  const name = fc.constantFrom(
    ...ACTION_NAMES,
    ...(hasRestarts ? ['restart'] : []),
  );
  return fc.array(
    fc.record({name, delayMs: fc.constantFrom(0, 120, 700, 4000)}),
    {minLength: 10, maxLength: 30},
  );
}

/**
 * Runs `check` on seeded sequences; it calls `runSequence` after setting up its observers.
 * Echo is slow to simulate, so only the checks that need it set `hasEcho`.
 */
function checkSequences(
  {protocol, seed, hasEcho = false, hasRestarts = false},
  check,
) {
  const property = fc.asyncProperty(
    createSequences(hasRestarts),
    async sequence => {
      const harness = await connectBoat(protocol);
      if (!hasEcho) {
        harness.boat.device.sonar?.stop();
      }
      const errors = [];
      const runSequence = async () => {
        for (const {name, delayMs} of sequence) {
          if (name === 'restart') {
            await harness.restartApp();
          } else {
            ACTIONS[name](harness)?.catch(error => errors.push(error));
          }
          await advanceTime(delayMs);
        }
      };
      try {
        await check({harness, runSequence});
      } finally {
        await runCleanups();
      }
      // Anything but the app's own typed failures is a defect.
      expect(errors.filter(error => !error.failure && !error.blocker)).toEqual(
        [],
      );
    },
  );
  return fc.assert(property, {seed, numRuns: RUN_COUNT});
}

async function recoverLink(harness) {
  harness.simulation.setFailure('signalLoss', false);
  harness.phone.setForeground(true);
  await advanceTime(20_000);
  await harness.connect();
  await advanceTime(5000);
}

describe.each(PROTOCOLS)('random action sequences on %s', protocol => {
  it("end with the boat's true autopilot state", () =>
    checkSequences(
      {protocol, seed: 2, hasRestarts: true},
      async ({harness, runSequence}) => {
        await runSequence();
        await recoverLink(harness);
        expect(harness.getPhase() === 'running').toBe(
          harness.boat.isOnAutopilot() || harness.boat.isManeuvering(),
        );
      },
    ));

  it('lose no flushed frame', () =>
    checkSequences(
      {protocol, seed: 4, hasEcho: true},
      async ({harness, runSequence}) => {
        const {recorder, records, scanLibrary} = harness.services;
        const flushes = collectEvents(recorder.onSoundings);
        await runSequence();
        await waitUntilSettled(recorder.stop());
        const flushedCounts = new Map(
          flushes.map(({scan, startIndex, soundings}) => [
            scan.id,
            startIndex + soundings.count,
          ]),
        );
        for (const [scanId, flushedCount] of flushedCounts) {
          if (flushedCount >= MIN_SCAN_FRAME_COUNT) {
            const reader = await scanLibrary.open(
              await records.scans.get(scanId),
            );
            expect(reader.frameCount).toBe(flushedCount);
          }
        }
      },
    ));

  it('leak no timer, subscription or wake lock', () =>
    checkSequences(
      {protocol, seed: 5, hasEcho: true, hasRestarts: true},
      async ({harness, runSequence}) => {
        await runSequence();
        await waitUntilSettled(harness.services.disposer.dispose());
        harness.simulation.dispose();
        await advanceTime(0);
        expect(jest.getTimerCount()).toBe(0);
        expect(harness.phone.foregroundChanges.listenerCount).toBe(0);
        expect(harness.phone.interactiveChanges.listenerCount).toBe(0);
        expect(harness.phone.isKeptAwake).toBe(false);
      },
    ));
});
