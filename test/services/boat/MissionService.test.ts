import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {runRoute, runSurvey} from '../../support/startMission';
import {
  collectEvents,
  connectBoat,
  planRoute,
  LONG_ROUTE,
  shiftWallClock,
} from './boatHarness';

const SURVEY_AREA = planRoute(
  [-10, 10],
  [10, 10],
  [10, 20],
  [-10, 20],
).waypoints;

let harness;
let missions;

beforeEach(async () => {
  harness = await connectBoat();
  ({missions} = harness.services);
});

async function setBatteryPct(batteryPct) {
  harness.boat.device.setBattery([null, null], batteryPct);
  await advanceTime(1000);
}

describe('preconditions', () => {
  it.each([
    [[90, 21], null],
    [[90, 20], 'lowBattery'],
    [[null, null], 'batteryUnknown'],
  ])('with packs at %j the blocker is %s', async (batteryPct, blocker) => {
    await setBatteryPct(batteryPct);
    expect(missions.getBlocker('route')).toBe(blocker);
  });

  it.each([
    ['lockedBoat', 'locked'],
    ['basicBoat', 'unsupported'],
  ])('on %s the blocker is %s', async (name, blocker) => {
    const {address} = harness.simulation.devices[name];
    await waitUntilSettled(harness.services.connections.connect(address));
    expect(missions.getBlocker('sendBoat')).toBe(blocker);
  });

  it('needs an armed boat', async () => {
    const {address} = harness.simulation.devices.ardupilotBoat;
    await waitUntilSettled(harness.services.connections.connect(address));
    await advanceTime(ACQUISITION_MS);
    expect(missions.getBlocker('route')).toBe('notArmed');
  });

  it('needs a percentage from a boat that reports only its voltage', async () => {
    const {ardupilotBoat} = harness.simulation.devices;
    ardupilotBoat.rover.batteryPct = [-1, -1];
    await waitUntilSettled(
      harness.services.connections.connect(ardupilotBoat.address),
    );
    await advanceTime(ACQUISITION_MS);
    expect(missions.getBlocker('route')).toBe('voltageOnly');
  });

  it('refuses a second mission', async () => {
    await harness.startRoute();
    expect(missions.getBlocker('route')).toBe('missionActive');
  });

  it('refuses Return at Home', () => {
    expect(missions.getBlocker('return')).toBe('atHome');
  });
});

describe('starting', () => {
  it("uploads the boat's position as the first waypoint", async () => {
    await harness.startRoute();
    const {waypoints} = harness.boat.device.boat.autopilot;
    expect(waypoints).toHaveLength(3);
    expect(getDistanceM(waypoints[0], LANDMARKS.launch)).toBeLessThan(0.1);
  });

  it('is idle again after a refusal', async () => {
    harness.simulation.setFailure('refusal', true);
    await expect(
      waitUntilSettled(runRoute(harness.services, LONG_ROUTE)),
    ).rejects.toMatchObject({
      failure: 'busy',
    });
    expect(harness.getPhase()).toBe('idle');
  });

  it('follows the mission when the acknowledgement of go is lost', async () => {
    harness.boat.dropAcknowledgement('go');
    await harness.startRoute();
    expect(harness.services.autopilot.getMissionState()).toMatchObject({
      phase: 'running',
      mission: {name: LONG_ROUTE.name},
    });
  });

  it('does not attribute the previous arrival to a mission whose go was lost', async () => {
    await harness.startRoute(planRoute([0, 5], [0, 10]));
    await waitUntil(() => harness.getPhase() === 'idle');
    const ends = collectEvents(harness.services.autopilot.onMissionEnd);
    harness.boat.device.disconnectOnCommand(({type}) => type === 'go');
    await harness.startRoute();
    await waitUntil(() => harness.getPhase() === 'idle');
    expect(ends).toMatchObject([{outcome: 'interrupted'}]);
  });

  it('starts one mission for two quick taps', async () => {
    const results = await waitUntilSettled(
      Promise.allSettled([
        runRoute(harness.services, LONG_ROUTE),
        runRoute(harness.services, LONG_ROUTE),
      ]),
    );
    expect(results).toMatchObject([
      {status: 'fulfilled'},
      {reason: {blocker: 'missionActive'}},
    ]);
  });
});

describe('at launch', () => {
  it('does not reconnect without a mission', async () => {
    await harness.restartApp();
    await advanceTime(5000);
    expect(harness.getConnection()).toBeNull();
  });

  it('offers Stop for a running mission after the clock has changed', async () => {
    await harness.startRoute();
    await harness.restartApp(() => shiftWallClock(7 * 24 * 60 * 60 * 1000));
    await advanceTime(5000);
    expect(harness.getPhase()).toBe('running');
  });

  it('does not reconnect for a dismissed mission', async () => {
    await harness.startRoute();
    await harness.loseLink();
    harness.services.autopilot.dispatch({type: 'dismissed'});
    await harness.endVisit();
    await harness.restartApp();
    expect(harness.getConnection()).toBeNull();
  });

  describe('with entries in an earlier format', () => {
    function restartWithEntries(getEntries) {
      const {id} = harness.getConnection().device;
      const {keyValue} = harness.services.adapters;
      const mission = {
        deviceId: id,
        kind: 'route',
        name: 'Old route',
        waypoints: harness.boat.device.boat.autopilot.waypoints,
        startedAtMs: Date.now(),
      };
      return harness.restartApp(async () => {
        await keyValue.removeItem('missions');
        for (const [key, value] of Object.entries(getEntries(mission))) {
          await keyValue.setItem(key, JSON.stringify(value));
        }
      });
    }

    beforeEach(() => harness.startRoute());

    it('follows the stored mission', async () => {
      await restartWithEntries(mission => ({mission}));
      await waitUntil(() => harness.getPhase() === 'running');
      expect(harness.services.autopilot.getMissionState().mission.name).toBe(
        'Old route',
      );
    });

    it('follows a Send boat that was stored with one hopper per waypoint', async () => {
      await restartWithEntries(({deviceId, waypoints}) => ({
        missions: [
          {
            deviceId,
            phase: 'checking',
            mission: {kind: 'sendBoat', name: 'Reed bed', waypoints},
            stop: null,
            release: 'none',
            scanIds: [],
            failsafe: 'continue',
            isArrivalStale: false,
            isDismissed: false,
          },
        ],
      }));
      await waitUntil(() => harness.getPhase() === 'running');
      expect(
        harness.services.autopilot.getMissionState().mission,
      ).toMatchObject({name: 'Reed bed', turnIndex: 1});
    });

    it('delivers the Stop of the stored mission', async () => {
      await restartWithEntries(mission => ({
        mission,
        pendingAborts: [mission.deviceId],
      }));
      await advanceTime(2000);
      expect(harness.boat.isOnAutopilot()).toBe(false);
    });

    it('delivers a Stop whose mission was hidden', async () => {
      await restartWithEntries(({deviceId}) => ({pendingAborts: [deviceId]}));
      await harness.connect();
      expect(harness.boat.isOnAutopilot()).toBe(false);
    });

    it('reads them only once', async () => {
      await restartWithEntries(mission => ({mission}));
      await waitUntil(() => harness.getPhase() === 'running');
      harness.services.autopilot.stop();
      await waitUntil(() => harness.getPhase() === 'idle');
      await harness.endVisit();
      await harness.restartApp();
      expect(harness.getConnection()).toBeNull();
    });
  });

  it('keeps trying to reach a boat that is out of range', async () => {
    await harness.startRoute();
    await harness.restartApp(() => (harness.boat.device.isReachable = false));
    await advanceTime(20_000);
    harness.boat.device.isReachable = true;
    await waitUntil(() => harness.getPhase() === 'running');
    expect(harness.getConnection().state).toBe('connected');
  });

  it('ends a mission that the boat finished in the meantime', async () => {
    await harness.startRoute(planRoute([0, 10], [5, 10]));
    await harness.restartApp(() => advanceTime(30_000));
    await advanceTime(2000);
    expect(harness.getConnection().status.autopilotState).toBe('arrived');
    expect(harness.getPhase()).toBe('idle');
  });

  it('offers Stop for a mission that it has no record of', async () => {
    await harness.startRoute();
    await harness.restartApp(() => harness.services.adapters.keyValue.clear());
    await harness.connect();
    expect(harness.services.autopilot.getMissionState()).toMatchObject({
      phase: 'running',
      mission: {kind: 'unknown'},
    });
  });
});

it('keeps a pending abort for its own boat', async () => {
  const {autopilot, connections} = harness.services;
  const {basicBoat} = harness.simulation.devices;
  await harness.startRoute();
  await harness.loseLink();
  autopilot.stop();
  connections.disconnect('boat');
  harness.simulation.setFailure('signalLoss', false);
  await waitUntilSettled(connections.connect(basicBoat.address));
  await advanceTime(2000);
  expect(basicBoat.receivedCommands).toEqual([]);
  await harness.connect();
  expect(harness.boat.isOnAutopilot()).toBe(false);
});

describe('Survey', () => {
  function startSurvey() {
    return waitUntilSettled(runSurvey(harness.services, SURVEY_AREA));
  }

  async function finishSurvey() {
    await waitUntil(() => harness.getPhase() === 'idle', 120_000);
    await advanceTime(1000);
  }

  it('is recorded as one scan', async () => {
    const stops = collectEvents(harness.services.recorder.onStop);
    await startSurvey();
    await finishSurvey();
    expect(stops).toMatchObject([{outcome: 'saved'}]);
    expect(stops[0].scan.frameCount).toBeGreaterThan(300);
  });

  it('continues in a second scan after a lost link', async () => {
    await startSurvey();
    await advanceTime(5000);
    await harness.loseLink();
    await harness.restoreLink();
    await finishSurvey();
    expect(await harness.services.records.scans.list()).toHaveLength(2);
  });

  it("leaves the angler's own recording running", async () => {
    harness.services.recorder.start();
    await startSurvey();
    await finishSurvey();
    expect(harness.services.recorder.store.getState().scanId).not.toBeNull();
  });

  it('leaves running a recording that the angler restarted', async () => {
    const {recorder} = harness.services;
    await startSurvey();
    await waitUntilSettled(recorder.stop());
    recorder.start();
    await finishSurvey();
    expect(recorder.store.getState().scanId).not.toBeNull();
  });

  it('does not restart a recording that the angler stopped', async () => {
    const {recorder} = harness.services;
    await startSurvey();
    await waitUntilSettled(recorder.stop());
    await harness.loseLink();
    await harness.restoreLink();
    expect(harness.getPhase()).toBe('running');
    expect(recorder.store.getState().scanId).toBeNull();
  });

  it("continues on the boat's sonar when the standalone one is disconnected", async () => {
    const {connections, recorder} = harness.services;
    await waitUntilSettled(
      connections.connect(harness.simulation.devices.wifiSonar.address),
    );
    await startSurvey();
    connections.disconnect('sonar');
    await advanceTime(2000);
    expect(recorder.store.getState().scanId).not.toBeNull();
  });

  it('keeps recording with Sonar Mode off when another setting changes', async () => {
    const {recorder, settings} = harness.services;
    await settings.update({sonarMode: false});
    await startSurvey();
    await settings.update({depthUnit: 'ft'});
    expect(recorder.store.getState().scanId).not.toBeNull();
  });

  it('ends at Home', async () => {
    await startSurvey();
    await finishSurvey();
    expect(
      getDistanceM(harness.boat.physics.position, LANDMARKS.launch),
    ).toBeLessThan(3);
  });
});
