import {isDrivingBlocked} from '../../models/boatCheck';
import type {DeviceInfo} from '../../models/device';
import {
  CommandError,
  type DeviceCommand,
  type DeviceWaypoint,
} from '../../models/deviceCommand';
import {createDepthFrame} from '../createDepthFrame';
import type {SessionContext} from '../TransportLink';
import {getCalibrationParameterNames} from './calibration';
import {MAV_CMD, ORIENTATION_DOWN, ROVER_MODE} from './constants';
import {getDepthReading} from './depth';
import {createDeviceInfo, type Identity} from './deviceInfo';
import {Driving} from './Driving';
import {getFirmwareTraits} from './firmware';
import type {Heartbeat} from './heartbeat';
import {IdleHold} from './IdleHold';
import type {Message, MessageName} from './messages';
import {createMissionItems} from './missionItems';
import {getHopper} from './Outputs';
import {ReturnAction} from './ReturnAction';
import {runInBackground} from './runInBackground';
import {requestMessage, requestStreams} from './streams';
import {Vehicle} from './Vehicle';
import type {VehicleChannel} from './VehicleChannel';

/** Requested once, so that the first status is complete and true. */
const INITIAL_MESSAGES: MessageName[] = [
  'RC_CHANNELS',
  'SYS_STATUS',
  'MISSION_CURRENT',
  'GPS_RAW_INT',
  'GLOBAL_POSITION_INT',
];
/** After this the streams and parameters are requested in the background, so that they do not delay a Stop. */
const MAX_SETUP_WAIT_MS = 1500;
const REBOOT_AUTOPILOT = 1;

/** An identified ArduPilot Rover: turns its messages into statuses and frames, and commands into its requests. */
export class Rover {
  private readonly vehicle: Vehicle;
  private readonly driving: Driving;
  private readonly idleHold: IdleHold;
  private readonly returnAction: ReturnAction;
  private pendingCommandCount = 0;
  /** Null until `start` has finished, and again after a reboot or `close`. */
  private info: DeviceInfo | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly channel: VehicleChannel,
    private readonly identity: Identity,
    heartbeat: Heartbeat,
  ) {
    this.vehicle = new Vehicle(
      channel,
      heartbeat,
      getFirmwareTraits(identity.firmware),
      () => context.options.getBoatSettings(),
    );
    const {manualControl, modes, autopilot} = this.vehicle;
    this.driving = new Driving(manualControl, modes, autopilot, () =>
      this.isDrivingBlocked(),
    );
    this.idleHold = new IdleHold(this.vehicle);
    this.returnAction = new ReturnAction(this.vehicle);
  }

  async start(): Promise<DeviceInfo> {
    const {channel} = this;
    const {autopilot, modes, parameters} = this.vehicle;
    if (autopilot.isArmed && modes.heartbeat.customMode === ROVER_MODE.MANUAL) {
      // The boat may be running on an old throttle, and zero needs the calibration.
      runInBackground(
        'Reading the calibration',
        parameters.readUnknown(() => getCalibrationParameterNames(parameters)),
      );
    }
    await Promise.all(
      INITIAL_MESSAGES.map(name => requestMessage(channel, name)),
    );
    // Without the items, the mission's state still shows; only its progress does not.
    runInBackground('Downloading the mission', autopilot.downloadMission());
    await Promise.race([this.setUpLink(), channel.wait(MAX_SETUP_WAIT_MS)]);
    this.info = this.createInfo();
    return this.info;
  }

  handleMessage(message: Message): void {
    const {modes, outputs, sounder, telemetry} = this.vehicle;
    const {takeoverCount} = modes;
    this.vehicle.handleMessage(message);
    if (modes.takeoverCount !== takeoverCount) {
      // A fence's breach can be over before the stream reports it.
      runInBackground(
        'Requesting SYS_STATUS',
        requestMessage(this.channel, 'SYS_STATUS'),
      );
    }

    const sounding = sounder.extractSounding(message);
    if (sounding && this.info) {
      this.context.emitFrame(
        createDepthFrame(sounding, telemetry.getPosition()),
      );
    }
    if (
      message.name === 'HEARTBEAT' ||
      message.name === 'GLOBAL_POSITION_INT' ||
      // A short release can lie between two positions.
      (message.name === 'SERVO_OUTPUT_RAW' &&
        outputs.getState().hopperOpen.includes(true))
    ) {
      this.update();
    }
  }

  /** For a message from another system or component on the link. */
  handleForeignMessage(message: Message): void {
    this.vehicle.sounder.isExternal ||=
      message.sender.systemId === this.channel.vehicle.systemId &&
      getDepthReading(message)?.source === 'DISTANCE_SENSOR';
  }

  async send(command: DeviceCommand): Promise<void> {
    if (command.type === 'joystick') {
      return this.driving.handleInput(command);
    }
    this.pendingCommandCount++;
    try {
      await this.runCommand(command);
      this.update();
    } finally {
      this.pendingCommandCount--;
    }
  }

  close(): void {
    this.info = null;
    this.vehicle.manualControl.close();
  }

  private async setUpLink(): Promise<void> {
    await requestStreams(this.channel);
    this.vehicle.streamsRequestedAtMs = performance.now();
    await this.vehicle.boatCheck.read();
  }

  private async runCommand(command: DeviceCommand): Promise<void> {
    const {autopilot, boatCheck, health, home, outputs, telemetry} =
      this.vehicle;
    switch (command.type) {
      case 'suspendDriving':
        return this.driving.suspend();
      case 'holdNearHome':
        return this.idleHold.holdNearHome();
      case 'releaseHopper':
        return outputs.releaseHopper(command.hopperIndex);
      case 'testHopper':
        return outputs.testHopper(command.hopper);
      case 'setLights':
        return outputs.setLights(command.lightsOn);
      case 'uploadRoute':
        return this.uploadRoute(command.waypoints, command.speedMps);
      case 'go':
        return autopilot.startMission(telemetry.getPosition());
      case 'pause':
        return autopilot.pause();
      case 'resume':
        return autopilot.resume();
      case 'abort':
        return autopilot.abort();
      case 'setArmed':
        return command.armed
          ? autopilot.arm(!health.hasReceiver)
          : autopilot.disarm();
      case 'setHome':
        return home.lock(command.position);
      case 'correctFindings':
        return boatCheck.correct(command.codes);
      case 'reboot':
        return this.reboot();
      default:
        throw new CommandError('unsupported');
    }
  }

  private isDrivingBlocked(): boolean {
    return isDrivingBlocked({findings: this.vehicle.boatCheck.getFindings()});
  }

  /** A route without a release may be a Return, which no finding blocks. */
  private uploadRoute(
    waypoints: DeviceWaypoint[],
    speedMps?: number,
  ): Promise<void> {
    const {autopilot, outputs} = this.vehicle;
    if (
      waypoints.length === 0 ||
      waypoints.length > (this.info?.maxWaypointCount ?? 0)
    ) {
      throw new CommandError('invalidArgument');
    }
    const channels = this.context.options.getBoatSettings().outputChannels;
    const hoppers = waypoints.flatMap(({hopperIndex}) =>
      hopperIndex === null ? [] : [getHopper(channels, hopperIndex)],
    );
    if (hoppers.length > 0 && this.isDrivingBlocked()) {
      throw new CommandError('unsafeSettings');
    }
    hoppers.forEach(hopper => outputs.throwIfUnusable(hopper));
    return autopilot.uploadMission(
      createMissionItems(waypoints, channels, speedMps),
      async () => {
        for (const hopper of hoppers) {
          await outputs.prepareHopper(hopper);
        }
      },
    );
  }

  /** A boat on the water may fail its arming checks afterwards, and would be stranded. */
  private async reboot(): Promise<void> {
    const {vehicle} = this;
    const {autopilot, home, manualControl} = vehicle;
    const isSafe = autopilot.isArmed
      ? vehicle.isAtRestAtHome && !vehicle.isUnderWay && !manualControl.isActive
      : !home.isAway;
    if (!isSafe) {
      throw new CommandError('busy');
    }
    await autopilot.disarm();
    await this.channel.sendCommand(MAV_CMD.PREFLIGHT_REBOOT_SHUTDOWN, [
      REBOOT_AUTOPILOT,
    ]);
    // The boat forgets its streams and its home. Without statuses the link counts as lost, and a new one restores both.
    this.info = null;
  }

  private update(): void {
    if (!this.info) {
      return;
    }
    // The streams go first on a slow link, because the position expires without them.
    if (this.vehicle.streamsRequestedAtMs !== Infinity) {
      this.vehicle.boatCheck.refresh();
    }
    this.returnAction.update();
    this.idleHold.update(this.pendingCommandCount > 0);
    const info = this.createInfo();
    if (JSON.stringify(info) !== JSON.stringify(this.info)) {
      this.info = info;
      this.context.emitInfo(info);
    }
    this.context.emitStatus({
      ...this.vehicle.getStatus(info.batteryLayout === 'dual' ? 2 : 1),
      rssi: this.context.transport.getRssi(),
    });
  }

  private createInfo(): DeviceInfo {
    const {parameters, sounder} = this.vehicle;
    // A sounder out of the water reports nothing, so its settings count too.
    const hasConfiguredSounder =
      Boolean(parameters.get('RNGFND1_TYPE')) &&
      parameters.get('RNGFND1_ORIENT') === ORIENTATION_DOWN;
    return createDeviceInfo(this.identity, {
      hasSounder: hasConfiguredSounder || sounder.hasReported,
      hasSecondBattery: Boolean(parameters.get('BATT2_MONITOR')),
      outputChannels: this.context.options.getBoatSettings().outputChannels,
    });
  }
}
