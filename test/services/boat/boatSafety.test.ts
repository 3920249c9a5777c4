import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {ACQUISITION_MS, RELOCATION_MS} from '../../support/fixDurations';
import {
  createSendBoatRequest,
  returnHome,
  runRoute,
  sendBoat,
} from '../../support/startMission';
import {
  collectEvents,
  connectBoat,
  planRoute,
  FULL_AHEAD,
  LONG_ROUTE,
  PROTOCOLS,
  shiftWallClock,
} from './boatHarness';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** `latencyMs` covers the write in flight and the one after it. */
const LINKS = [
  {link: 'a fast link', isSaturated: false, latencyMs: 50},
  {link: 'a saturated link', isSaturated: true, latencyMs: 1200},
];
const CASES = [
  ...PROTOCOLS.flatMap(protocol => LINKS.map(link => ({protocol, ...link}))),
  // MAVLink carries no echo, so its echo comes from a sonar with a link of its own.
  {
    ...LINKS[1],
    protocol: 'mavlink',
    link: 'a saturated link, beside a sonar that streams echo',
    sonarName: 'koggerSonar',
  },
];

describe.each(CASES)('boat safety: $protocol on $link', testCase => {
  const {protocol, isSaturated, latencyMs, sonarName} = testCase;
  let harness;
  let boat;

  beforeEach(async () => {
    harness = await connectBoat(protocol);
    ({boat} = harness);
    if (sonarName) {
      await connectSonar();
    }
    harness.simulation.setFailure('limitedBandwidth', isSaturated);
    await advanceTime(2000);
  });

  async function connectSonar() {
    const {connections, sonar} = harness.services;
    await waitUntilSettled(
      connections.connect(harness.simulation.devices[sonarName].address),
    );
    await waitUntil(() => sonar.history.pings.get(0)?.echo.length > 0);
  }

  async function driveAhead() {
    harness.drive();
    await advanceTime(5000);
    expect(boat.physics.throttle).toBe(1);
  }

  /** Returns a function that lists the commands which the boat received from now on. */
  function watchCommands() {
    const startIndex = boat.getCommandTypes().length;
    return () => boat.getCommandTypes().slice(startIndex);
  }

  describe('manual driving', () => {
    it('stops the motors on release, with no backlog', async () => {
      await driveAhead();
      harness.services.driving.release();
      await advanceTime(latencyMs);
      for (let index = 0; index < 40; index++) {
        expect(boat.physics.throttle).toBe(0);
        await advanceTime(100);
      }
    });

    it('stops the motors on leaving the foreground', async () => {
      await driveAhead();
      harness.phone.setForeground(false);
      await advanceTime(latencyMs);
      expect(boat.physics.throttle).toBe(0);
    });

    it('needs a new touch after returning to the foreground', async () => {
      await driveAhead();
      harness.phone.setForeground(false);
      harness.phone.setForeground(true);
      harness.services.driving.move(FULL_AHEAD);
      await advanceTime(3000);
      expect(boat.physics.throttle).toBe(0);
      await driveAhead();
    });

    it('resumes no command after a reconnection', async () => {
      await driveAhead();
      harness.simulation.setFailure('signalLoss', true);
      harness.services.boatControls.releaseHopper(0);
      await harness.loseLink();
      const getCommands = watchCommands();
      await harness.restoreLink();
      harness.services.driving.move(FULL_AHEAD);
      await advanceTime(5000);
      expect(getCommands()).toEqual([]);
      expect(boat.physics.throttle).toBe(0);
    });

    it('keeps the screen awake only while driving', async () => {
      await harness.services.settings.update({keepAwake: false});
      harness.drive();
      expect(harness.phone.isKeptAwake).toBe(true);
      harness.services.driving.release();
      expect(harness.phone.isKeptAwake).toBe(false);
    });
  });

  describe('bait release', () => {
    it('opens only the chosen hopper', async () => {
      const result = await waitUntilSettled(
        harness.services.boatControls.releaseHopper(1),
      );
      expect(result).toBe('released');
      expect(boat.getReleaseCounts()).toEqual([0, 1]);
    });

    it('is not repeated when the acknowledgement is lost', async () => {
      boat.dropAcknowledgement('releaseHopper');
      await waitUntilSettled(harness.services.boatControls.releaseHopper(0));
      await advanceTime(15_000);
      expect(boat.getReleaseCounts()).toEqual([1, 0]);
    });

    it('is unconfirmed when the link drops', async () => {
      harness.simulation.setFailure('signalLoss', true);
      const result = await waitUntilSettled(
        harness.services.boatControls.releaseHopper(0),
      );
      expect(result).toBe('unconfirmed');
    });
  });

  describe('during a mission', () => {
    beforeEach(async () => {
      await harness.startRoute();
      expect(boat.isOnAutopilot()).toBe(true);
    });

    it('shows stopping until the boat has stopped', async () => {
      const ends = collectEvents(harness.services.autopilot.onMissionEnd);
      harness.services.autopilot.stop();
      expect(harness.getPhase()).toBe('stopping');
      await waitUntil(() => harness.getPhase() !== 'stopping');
      expect(boat.isOnAutopilot()).toBe(false);
      await advanceTime(5000);
      expect(harness.getPhase()).toBe('idle');
      expect(ends).toMatchObject([{outcome: 'stopped'}]);
    });

    it('writes abort before the commands that are queued', async () => {
      const {autopilot, boatControls} = harness.services;
      const getCommands = watchCommands();
      const pendingCommands = Promise.allSettled([
        boatControls.setLights(true),
        boatControls.releaseHopper(0),
      ]);
      autopilot.stop();
      await waitUntilSettled(pendingCommands);
      const commands = getCommands().filter(type => type !== 'setLights');
      expect(commands[0]).toBe('abort');
    });

    it('resends abort when the acknowledgement is lost', async () => {
      const getCommands = watchCommands();
      boat.dropAcknowledgement('abort');
      harness.services.autopilot.stop();
      await waitUntil(() => harness.getPhase() === 'idle');
      expect(getCommands().slice(0, 2)).toEqual(['abort', 'abort']);
    });

    it('delivers a Stop pressed without a link as the first command after reconnecting', async () => {
      await harness.loseLink();
      harness.services.autopilot.stop();
      await advanceTime(7000);
      expect(harness.getPhase()).toBe('stopping');
      const getCommands = watchCommands();
      await harness.restoreLink();
      await waitUntil(() => harness.getPhase() === 'idle');
      expect(getCommands()[0]).toBe('abort');
      expect(boat.isOnAutopilot()).toBe(false);
    });

    it('keeps retrying a lost link beyond a minute', async () => {
      await harness.loseLink();
      harness.services.autopilot.stop();
      await advanceTime(61_000);
      harness.simulation.setFailure('signalLoss', false);
      await waitUntil(() => harness.getPhase() === 'idle');
      expect(boat.isOnAutopilot()).toBe(false);
    });

    it('delivers an unacknowledged Stop after a restart', async () => {
      await harness.loseLink();
      harness.services.autopilot.stop();
      await harness.restartApp(() =>
        harness.simulation.setFailure('signalLoss', false),
      );
      await waitUntil(() => harness.getPhase() === 'idle');
      expect(boat.isOnAutopilot()).toBe(false);
    });

    it('follows the running mission after a reconnection, without a command', async () => {
      boat.disableFailsafe();
      await harness.loseLink();
      const getCommands = watchCommands();
      await harness.restoreLink();
      await advanceTime(5000);
      expect(harness.getPhase()).toBe('running');
      expect(getCommands()).toEqual([]);
    });

    it('reconnects by itself after a restart and shows the progress', async () => {
      boat.disableFailsafe();
      await harness.restartApp(() => advanceTime(20_000));
      await waitUntil(() => harness.getPhase() === 'running');
      await advanceTime(ACQUISITION_MS);
      const {mission, progress} = harness.services.autopilot.getMissionState();
      expect(mission.name).toBe(LONG_ROUTE.name);
      expect(progress.fraction).toBeGreaterThan(0.1);
    });

    it('leaves the mission running in the background', async () => {
      harness.drive();
      harness.phone.setForeground(false);
      await advanceTime(4000);
      expect(boat.isOnAutopilot()).toBe(true);
    });

    it('ignores a short touch and the zero after it', async () => {
      harness.drive();
      await advanceTime(290);
      harness.services.driving.release();
      await advanceTime(4000);
      expect(boat.isOnAutopilot()).toBe(true);
    });

    it('pauses for a held joystick, which then drives', async () => {
      harness.drive({throttle: 0.5, steering: 0});
      await advanceTime(300 + latencyMs);
      expect(boat.isOnAutopilot()).toBe(false);
      await advanceTime(4000);
      expect(harness.getPhase()).toBe('paused');
      expect(boat.physics.throttle).toBeCloseTo(0.5, 1);
    });

    it('resumes after the joystick paused it, although the finger stays down', async () => {
      harness.drive();
      await advanceTime(5000);
      await waitUntilSettled(harness.services.autopilot.resume());
      await advanceTime(5000);
      expect(boat.isOnAutopilot()).toBe(true);
      expect(harness.getPhase()).toBe('running');
    });

    it('stays stopped when Stop follows Resume at once', async () => {
      const {autopilot} = harness.services;
      await waitUntilSettled(autopilot.pause());
      autopilot.resume().catch(() => {});
      autopilot.stop();
      await advanceTime(10_000);
      expect(boat.isOnAutopilot()).toBe(false);
      expect(harness.getPhase()).toBe('idle');
    });

    it('stops on a low battery', async () => {
      harness.simulation.setFailure('lowBattery', true);
      await advanceTime(3000);
      harness.services.autopilot.stop();
      await advanceTime(latencyMs);
      expect(boat.isOnAutopilot()).toBe(false);
    });

    it('resends abort while the clock jumps backwards', async () => {
      boat.dropAcknowledgement('abort');
      harness.services.autopilot.stop();
      shiftWallClock(-WEEK_MS);
      await advanceTime(10_000);
      expect(harness.getPhase()).toBe('idle');
    });

    it('keeps the screen awake until the mission ends', async () => {
      await harness.services.settings.update({keepAwake: false});
      expect(harness.phone.isKeptAwake).toBe(true);
      harness.services.autopilot.stop();
      await waitUntil(() => harness.getPhase() === 'idle');
      expect(harness.phone.isKeptAwake).toBe(false);
    });
  });

  describe('starting a mission', () => {
    it.each([0, 100, 1500, 3000])(
      'never leaves the boat running when Stop comes after %i ms',
      async delayMs => {
        const {missions} = harness.services;
        const plan = await missions.plan(
          createSendBoatRequest({target: LONG_ROUTE.waypoints[1]}),
        );
        const start = missions.start(plan);
        if (delayMs > 0) {
          await advanceTime(delayMs);
        }
        harness.services.autopilot.stop();
        await waitUntilSettled(start);
        await advanceTime(10_000);
        expect(boat.isOnAutopilot()).toBe(false);
        expect(harness.getPhase()).toBe('idle');
      },
    );

    it.each([
      ['gpsLoss', 'noFix'],
      ['lowBattery', 'lowBattery'],
    ])('is refused during %s', async (failure, blocker) => {
      harness.simulation.setFailure(failure, true);
      await advanceTime(4000);
      const getCommands = watchCommands();
      await expect(
        runRoute(harness.services, LONG_ROUTE),
      ).rejects.toMatchObject({blocker});
      expect(getCommands()).toEqual([]);
    });

    it('sends the boat to a spot, releases one hopper and comes back', async () => {
      const ends = collectEvents(harness.services.autopilot.onMissionEnd);
      await waitUntilSettled(
        sendBoat(harness.services, {
          target: getLakePosition(0, 12),
          hopperIndexes: [1],
          shouldReturn: true,
        }),
      );
      await waitUntil(() => ends.length > 0, 60_000);
      expect(ends[0].outcome).toBe('arrived');
      expect(boat.getReleaseCounts()).toEqual([0, 1]);
      expect(
        getDistanceM(boat.physics.position, LANDMARKS.launch),
      ).toBeLessThan(2);
    });

    it('returns Home on a low battery', async () => {
      await harness.startRoute(planRoute([0, 10], [8, 10]));
      await waitUntil(() => harness.getPhase() === 'idle');
      harness.simulation.setFailure('lowBattery', true);
      await advanceTime(3000);
      await waitUntilSettled(returnHome(harness.services));
      await waitUntil(() => harness.getPhase() === 'idle', 60_000);
      expect(
        getDistanceM(boat.physics.position, LANDMARKS.launch),
      ).toBeLessThan(2);
    });
  });

  describe('Home', () => {
    it('is kept across a reconnection', async () => {
      boat.physics.position = getLakePosition(0, 60);
      await harness.loseLink();
      await harness.restoreLink();
      await advanceTime(RELOCATION_MS);
      expect(
        getDistanceM(harness.getHome().homePosition, LANDMARKS.launch),
      ).toBeLessThan(0.1);
    });

    it('allows no trip from last week’s position without an answer', async () => {
      boat.disableFailsafe();
      await harness.restartApp(() => shiftWallClock(WEEK_MS));
      boat.physics.position = getLakePosition(0, 60);
      await harness.connect();
      await advanceTime(3000);
      expect(harness.services.missions.getBlocker('route')).toBe(
        'homeUnconfirmed',
      );
    });
  });
});
