import {MAV_CMD, ROVER_MODE} from '../../../protocols/mavlink/constants';
import {getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {
  advanceTime,
  installFakeTimers,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {runRoute} from '../../support/startMission';

export const FULL_AHEAD = {throttle: 1, steering: 0};

export function planRoute(...offsets) {
  const waypoints = offsets.map(([eastM, northM]) => ({
    ...getLakePosition(eastM, northM),
    spotId: null,
  }));
  return {name: 'Far margin', waypoints};
}

export const LONG_ROUTE = planRoute([0, 120], [10, 220]);

function getMavlinkCommandType({name, command, params, y, z}) {
  if (name === 'MANUAL_CONTROL') {
    // Neutral is repeated all the time.
    return y === 0 && z === 0 ? null : 'joystick';
  }
  if (name === 'MISSION_COUNT') {
    return 'uploadRoute';
  }
  if (command === MAV_CMD.DO_SET_MODE) {
    return params[1] === ROVER_MODE.HOLD ? 'abort' : 'setMode';
  }
  return command === MAV_CMD.DO_REPEAT_SERVO ? 'releaseHopper' : null;
}

/** One view of each protocol's simulated boat, so that a test can run against both. */
const BOAT_PROBES = {
  leadline: ({fullBoat: device}) => ({
    device,
    physics: device.boat.physics,
    isOnAutopilot: () => device.boat.autopilot.state === 'running',
    isManeuvering: () => false,
    disableFailsafe: () => {},
    getReleaseCounts: () => device.boat.releaseCounts,
    getCommandTypes: () => device.receivedCommands.map(({type}) => type),
    dropAcknowledgement: type => device.dropAcknowledgement(type),
    prepare: async () => {},
  }),
  mavlink: ({ardupilotBoat: device}) => ({
    device,
    physics: device.rover.physics,
    isOnAutopilot: () => device.rover.isRunningMission,
    isManeuvering: () => device.rover.isManeuvering,
    disableFailsafe: () => device.rover.parameters.setAll({FS_GCS_ENABLE: 0}),
    getReleaseCounts: () =>
      [9, 10].map(
        servo => device.rover.releasedServos.filter(s => s === servo).length,
      ),
    getCommandTypes: () =>
      device.receivedMessages.map(getMavlinkCommandType).filter(Boolean),
    dropAcknowledgement: () => {
      device.shouldDropMessage = ({name}) => {
        if (name === 'COMMAND_ACK') {
          device.shouldDropMessage = () => false;
        }
        return name === 'COMMAND_ACK';
      };
    },
    prepare: async ({boatControls, connections}) => {
      await connections.updateDevice(
        connections.store.getState().boat.device.id,
        {
          outputChannels: {hopperServos: [9, 10], lightRelay: 0},
        },
      );
      await boatControls.setArmed(true);
    },
  }),
};

export const PROTOCOLS = Object.keys(BOAT_PROBES);

export function createBoatProbe(protocol, simulation) {
  return BOAT_PROBES[protocol](simulation.devices);
}

/** All services on fake timers, connected to a boat that is ready to drive. */
export async function connectBoat(protocol = 'leadline') {
  let environment = await createTestServices();
  installFakeTimers();
  const {simulation, phone} = environment;
  const boat = createBoatProbe(protocol, simulation);

  const harness = {
    boat,
    phone,
    simulation,
    get services() {
      return environment.services;
    },
    getConnection: () => harness.services.connections.store.getState().boat,
    getPhase: () => harness.services.autopilot.getMissionState().phase,
    getAlerts: () => harness.services.alerts.store.getState().alerts,
    getHome: () => harness.services.home.store.getState(),
    async connect(device = boat.device) {
      await waitUntilSettled(
        harness.services.connections.connect(device.address),
      );
      await advanceTime(ACQUISITION_MS);
    },
    async startRoute(route = LONG_ROUTE) {
      await waitUntilSettled(runRoute(harness.services, route));
      await advanceTime(3000);
    },
    drive(input = FULL_AHEAD) {
      harness.services.driving.beginTouch();
      harness.services.driving.move(input);
    },
    async loseLink() {
      simulation.setFailure('signalLoss', true);
      await waitUntil(() => harness.getConnection().state === 'lost');
    },
    async restoreLink() {
      simulation.setFailure('signalLoss', false);
      await waitUntil(() => harness.getConnection().status?.connected);
    },
    /** A launch reconnects while a visit is unfinished, and each trip starts one. */
    endVisit() {
      const {visits} = harness.services;
      return waitUntilSettled(visits.end(visits.store.getState().visit));
    },
    /** Closes the app, runs `whileClosed`, and launches it on the same stored data. */
    async restartApp(whileClosed = () => {}) {
      await waitUntilSettled(harness.services.disposer.dispose());
      await whileClosed();
      environment = await waitUntilSettled(createTestServices({environment}));
    },
  };
  await harness.connect();
  await waitUntilSettled(boat.prepare(harness.services));
  await advanceTime(2000);
  return harness;
}

export function shiftWallClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Collects the values of an event. */
export function collectEvents(subscribe) {
  const events = [];
  subscribe(event => events.push(event));
  return events;
}
