import fc from 'fast-check';

import {isOnMission} from '../../../models/missionState';
import {runCleanups} from '../../support/cleanup';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {createSendBoatRequest} from '../../support/startMission';
import {addRod, getRod, holdRod, planRodTrip} from '../rods/rodActions';
import {
  connectBoat,
  createBoatProbe,
  PROTOCOLS,
  shiftWallClock,
} from './boatHarness';
import {SafetyOracle} from './SafetyOracle';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 15);
const CHECK_INTERVAL_MS = 250;
const DAY_MS = 24 * 60 * 60 * 1000;
/** A longer jump counts as the boat having been carried elsewhere, also just after a launch. */
const GPS_JUMP_MS = 3000;
/** Two boats with an undelivered Stop take turns on the link. */
const STOP_DELIVERY_MS = 35_000;

function getCurrentBoatId({harness}) {
  return harness.getConnection()?.device.id;
}

async function startTrip(context, plan, target) {
  const {missions} = context.harness.services;
  if (!missions.getBlocker(plan.request.kind) && plan.status === 'ok') {
    context.oracle.noteTrip(getCurrentBoatId(context), target);
  }
  await missions.start(plan);
}

async function sendBoat(context, target, shouldReturn) {
  const plan = await context.harness.services.missions.plan(
    createSendBoatRequest({target, hopperIndexes: [0, 1], shouldReturn}),
  );
  await startTrip(context, plan, target);
}

/** Holds a rod's button, and confirms the preview if one opens. */
async function baitRod(context, number) {
  const {harness, oracle} = context;
  const {services} = harness;
  const {spot} = getRod(services, number);
  if (!services.missions.getBlocker('sendBoat')) {
    oracle.noteTrip(getCurrentBoatId(context), spot);
  }
  const result = await holdRod(services, number);
  oracle.observations.add(result === 'started' ? 'rodHold' : 'rodPreview');
  if (result === 'needsPreview') {
    await startTrip(context, await planRodTrip(services, number), spot);
  }
}

async function restartApp(context, isKilled) {
  const {harness, oracle, user} = context;
  const {signalLoss} = harness.simulation.failures.getState();
  user.touchedDeviceId = null;
  // A killed app sends nothing on its way out.
  harness.simulation.setFailure('signalLoss', signalLoss || isKilled);
  await harness.restartApp(() =>
    harness.simulation.setFailure('signalLoss', signalLoss),
  );
  oracle.watchAlerts();
}

/** Presses each Stop that is on screen. */
function pressStop({harness, oracle}) {
  const {autopilot} = harness.services;
  for (const state of autopilot.store.getState().states.filter(isOnMission)) {
    oracle.noteStop(state.deviceId);
    autopilot.stop(state.deviceId);
  }
}

function setFailure(name, isEnabled) {
  return ({harness}) => harness.simulation.setFailure(name, isEnabled);
}

const ACTIONS = {
  connectFirstBoat: ({harness, probes}) =>
    harness.services.connections.connect(probes[0].device.address),
  connectSecondBoat: ({harness, probes}) =>
    harness.services.connections.connect(probes[1].device.address),
  disconnect: ({harness}) => harness.services.connections.disconnect('boat'),
  closeLink: ({probes}) => probes.forEach(({device}) => device.disconnect()),
  loseSignal: setFailure('signalLoss', true),
  regainSignal: setFailure('signalLoss', false),
  loseGps: setFailure('gpsLoss', true),
  regainGps: setFailure('gpsLoss', false),
  jumpGps: ({harness: {simulation}}) => {
    if (!simulation.failures.getState().gpsJump) {
      simulation.setFailure('gpsJump', true);
      setTimeout(() => simulation.setFailure('gpsJump', false), GPS_JUMP_MS);
    }
  },
  advanceClock: () => shiftWallClock(DAY_MS),
  rewindClock: () => shiftWallClock(-3 * DAY_MS),
  background: ({harness, user}) => {
    user.touchedDeviceId = null;
    harness.phone.setForeground(false);
  },
  foreground: ({harness}) => harness.phone.setForeground(true),
  touch: context => {
    context.user.touchedDeviceId = getCurrentBoatId(context);
    context.harness.drive({throttle: 0.5, steering: 0.1});
  },
  lift: ({harness, user}) => {
    user.touchedDeviceId = null;
    harness.services.driving.release();
  },
  keepHome: ({harness}) => harness.services.home.confirm(),
  sendFar: context => sendBoat(context, getLakePosition(0, 200), false),
  sendNear: context => sendBoat(context, getLakePosition(5, 12), false),
  sendAndBack: context => sendBoat(context, getLakePosition(-5, 10), true),
  sendAground: context => sendBoat(context, getLakePosition(0, -40), false),
  baitKnownRod: context => baitRod(context, 1),
  baitNewRod: context => baitRod(context, 2),
  returnHome: async context => {
    const plan = await context.harness.services.missions.planReturn();
    await startTrip(context, plan, plan.basis.homePosition);
  },
  pause: ({harness}) => harness.services.autopilot.pause(),
  resume: context => {
    if (context.harness.getPhase() === 'paused') {
      context.oracle.noteTrip(getCurrentBoatId(context), null);
    }
    return context.harness.services.autopilot.resume();
  },
  stop: pressStop,
};

// Recoveries and trips are more likely than faults, so that most of a sequence has a boat to command.
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  ...['restart', 'kill', 'connectFirstBoat', 'keepHome', 'lift', 'touch'],
  ...['regainSignal', 'regainSignal', 'regainGps', 'regainGps', 'foreground'],
  ...['sendNear', 'sendNear', 'sendAndBack', 'foreground'],
  ...['baitKnownRod', 'baitKnownRod'],
];

const SEQUENCE = fc.array(
  fc.record({
    name: fc.constantFrom(...ACTION_NAMES),
    delayMs: fc.constantFrom(0, 250, 750, 4000, 4000, 9000, 20_000),
  }),
  {minLength: 20, maxLength: 30},
);

async function addRods(services) {
  await services.currentWater.create('Heron Lake', getLakePosition(0, 0));
  await addRod(services, 1, getLakePosition(0, 9));
  await addRod(services, 2, getLakePosition(9, 6));
  const {mission} = await planRodTrip(services, 1);
  await services.records.rods.update(getRod(services, 1).id, {
    confirmedPath: mission.waypoints,
  });
}

async function createContext(protocol) {
  const harness = await connectBoat(protocol);
  const probes = [
    harness.boat,
    createBoatProbe(
      PROTOCOLS.find(other => other !== protocol),
      harness.simulation,
    ),
  ];
  for (const probe of [probes[1], probes[0]]) {
    // Echo is slow to simulate.
    probe.device.sonar?.stop();
    await harness.connect(probe.device);
    await waitUntilSettled(probe.prepare(harness.services));
    probe.deviceId = harness.getConnection().device.id;
  }
  await waitUntilSettled(addRods(harness.services));
  const oracle = new SafetyOracle(harness, probes);
  oracle.watchAlerts();
  return {harness, oracle, probes, user: {touchedDeviceId: null}};
}

async function advanceAndCheck({oracle, user}, durationMs) {
  await advanceTime(0);
  oracle.checkState(user);
  for (let timeMs = 0; timeMs < durationMs; timeMs += CHECK_INTERVAL_MS) {
    await advanceTime(CHECK_INTERVAL_MS);
    oracle.checkState(user);
  }
}

async function runSequence(protocol, sequence) {
  const context = await createContext(protocol);
  const errors = [];
  for (const {name, delayMs} of sequence) {
    if (name === 'restart' || name === 'kill') {
      await restartApp(context, name === 'kill');
    } else {
      ACTIONS[name](context)?.catch(error => errors.push(error));
    }
    await advanceAndCheck(context, delayMs);
  }

  // From here on the angler only waits: delivering Stop is the app's job.
  ACTIONS.lift(context);
  ACTIONS.foreground(context);
  await advanceAndCheck(context, 8000);
  pressStop(context);
  ACTIONS.regainSignal(context);
  await advanceAndCheck(context, STOP_DELIVERY_MS);
  const {violations, observations} = context.oracle;
  return {
    ...violations,
    observations,
    unstoppedBoats: context.probes
      .filter(probe => probe.isOnAutopilot() || probe.physics.throttle !== 0)
      .map(probe => probe.deviceId),
    // Anything but the app's own typed failures is a defect.
    errors: errors.filter(error => !error.failure && !error.blocker),
    steps: sequence.map(({name, delayMs}) => `${name} ${delayMs}`).join(', '),
  };
}

describe.each(PROTOCOLS)('random sequences that start on %s', protocol => {
  const results = [];

  beforeAll(async () => {
    const seed = PROTOCOLS.indexOf(protocol) + 1;
    for (const sequence of fc.sample(SEQUENCE, {
      seed,
      numRuns: SEQUENCE_COUNT,
    })) {
      results.push(await runSequence(protocol, sequence).finally(runCleanups));
    }
  }, SEQUENCE_COUNT * 20_000);

  it.each([
    ['run the motors only under a finger, a trip or a failsafe', 'motors'],
    ['show Stop whenever a boat is under way', 'stopButton'],
    ['report only true outcomes', 'outcomes'],
    ['release each hopper at most once per trip', 'releases'],
    ['mark a rod as baited only after a release at its spot', 'rods'],
    ['never move Home', 'home'],
    ['end with every boat stopped after Stop', 'unstoppedBoats'],
    ['throw no unexpected error', 'errors'],
  ])('%s', (_, rule) => {
    const failures = results
      .filter(result => result[rule].length > 0)
      .map(result => ({problems: result[rule], steps: result.steps}));
    expect(failures).toEqual([]);
  });

  it('reach the states that the rules are about', () => {
    const observations = results.flatMap(result => [...result.observations]);
    expect([...new Set(observations)]).toEqual(
      expect.arrayContaining([
        'manualDriving',
        'trip',
        'tripWithoutLink',
        'arrived',
        'atHome',
        'released',
        'stopped',
        'rodHold',
        'rodPreview',
        'rodBaited',
      ]),
    );
  });
});
