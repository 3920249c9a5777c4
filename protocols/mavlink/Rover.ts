import {type BoatStatus, EMPTY_STATUS} from '../../models/boatStatus';
import type {DeviceInfo} from '../../models/device';
import {
  CommandError,
  type DeviceCommand,
  type MissionWaypoint,
} from '../../models/deviceCommand';
import {createDepthFrame} from '../createDepthFrame';
import type {SessionContext} from '../TransportLink';
import {Autopilot} from './Autopilot';
import {ORIENTATION_DOWN} from './constants';
import {DepthSourceFilter, getDepthReading} from './depth';
import {createDeviceInfo, type Identity} from './deviceInfo';
import {Failsafe} from './Failsafe';
import type {Heartbeat} from './heartbeat';
import {ManualControl} from './ManualControl';
import type {Message, MessageName} from './messages';
import {createMissionItems} from './missionItems';
import {Outputs} from './Outputs';
import {Parameters} from './Parameters';
import {requestMessage, requestStreams} from './streams';
import {Telemetry} from './Telemetry';
import type {VehicleChannel} from './VehicleChannel';

const EQUIPMENT_PARAMETERS = [
  'BATT2_MONITOR',
  'RNGFND1_TYPE',
  'RNGFND1_ORIENT',
];
/** Requested once, so that the first status is complete and true. */
const INITIAL_MESSAGES: MessageName[] = [
  'MISSION_CURRENT',
  'GPS_RAW_INT',
  'GLOBAL_POSITION_INT',
];

/** An identified ArduPilot Rover: turns its messages into statuses and frames, and commands into its requests. */
export class Rover {
  private readonly telemetry = new Telemetry();
  private readonly depthSources = new DepthSourceFilter();
  private readonly parameters: Parameters;
  private readonly failsafe: Failsafe;
  private readonly outputs: Outputs;
  private readonly autopilot: Autopilot;
  private readonly manualControl: ManualControl;
  private hasReportedDepth = false;
  /** Null until `start` has finished, and again after `close`. */
  private info: DeviceInfo | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly channel: VehicleChannel,
    private readonly identity: Identity,
    heartbeat: Heartbeat,
  ) {
    this.parameters = new Parameters(channel);
    this.failsafe = new Failsafe(this.parameters, identity.firmware);
    this.outputs = new Outputs(
      channel,
      () => context.options.getBoatSettings().outputChannels,
    );
    this.autopilot = new Autopilot(channel, heartbeat);
    this.manualControl = new ManualControl(channel);
  }

  async start(): Promise<DeviceInfo> {
    await Promise.all([
      requestStreams(this.channel),
      this.failsafe.read(),
      ...EQUIPMENT_PARAMETERS.map(name => this.parameters.read(name)),
      ...INITIAL_MESSAGES.map(name => requestMessage(this.channel, name)),
    ]);
    // Without the items, the mission's state still shows; only its progress does not.
    this.autopilot.downloadMission().catch(() => {});
    this.info = this.createInfo();
    return this.info;
  }

  handleMessage(message: Message): void {
    this.telemetry.handleMessage(message);
    this.parameters.handleMessage(message);
    this.outputs.handleMessage(message);
    this.autopilot.handleMessage(message);

    const reading = getDepthReading(message);
    this.hasReportedDepth ||= reading !== null;
    if (
      reading &&
      this.info &&
      this.depthSources.isFromCurrentSource(reading)
    ) {
      this.context.emitFrame(
        createDepthFrame(reading, this.telemetry.getPosition()),
      );
    }
    if (
      message.name === 'HEARTBEAT' ||
      message.name === 'GLOBAL_POSITION_INT'
    ) {
      this.publishState();
    }
  }

  async send(command: DeviceCommand): Promise<void> {
    await this.runCommand(command);
    if (command.type !== 'joystick') {
      this.publishState();
    }
  }

  close(): void {
    this.info = null;
    this.manualControl.close();
  }

  private async runCommand(command: DeviceCommand): Promise<void> {
    switch (command.type) {
      case 'joystick':
        return this.drive(command.throttle, command.steering);
      case 'suspendDriving':
        await Promise.all([
          this.autopilot.suspendDriving(),
          this.manualControl.stop(),
        ]);
        return;
      case 'releaseHopper':
        return this.outputs.releaseHopper(command.hopperIndex);
      case 'setLights':
        return this.outputs.setLights(command.lightsOn);
      case 'uploadRoute':
        return this.uploadRoute(command.waypoints);
      case 'go':
        return this.autopilot.startMission(this.telemetry.getPosition());
      case 'pause':
        return this.autopilot.pause();
      case 'resume':
        return this.autopilot.resume();
      case 'abort':
        return this.autopilot.abort();
      case 'setArmed':
        return command.armed ? this.autopilot.arm() : this.autopilot.disarm();
      case 'correctFindings':
        return this.failsafe.enable();
      default:
        throw new CommandError('unsupported');
    }
  }

  private drive(throttle: number, steering: number): Promise<void> {
    // During a mission the boat would add the joystick to its own speed and steering.
    if (
      (throttle === 0 && steering === 0) ||
      this.autopilot.state === 'running'
    ) {
      return this.manualControl.stop();
    }
    this.autopilot.enterManualMode();
    return this.manualControl.drive(throttle, steering);
  }

  private uploadRoute(waypoints: MissionWaypoint[]): Promise<void> {
    if (
      waypoints.length === 0 ||
      waypoints.length > (this.info?.maxWaypointCount ?? 0)
    ) {
      throw new CommandError('invalidArgument');
    }
    const channels = this.context.options.getBoatSettings().outputChannels;
    return this.autopilot.uploadMission(
      createMissionItems(waypoints, channels),
    );
  }

  private publishState(): void {
    if (!this.info) {
      return;
    }
    const info = this.createInfo();
    if (JSON.stringify(info) !== JSON.stringify(this.info)) {
      this.info = info;
      this.context.emitInfo(info);
    }
    this.context.emitStatus(this.createStatus(info));
  }

  private createInfo(): DeviceInfo {
    const {parameters} = this;
    // A sounder out of the water reports nothing, so its settings count too.
    const hasConfiguredSounder =
      Boolean(parameters.get('RNGFND1_TYPE')) &&
      parameters.get('RNGFND1_ORIENT') === ORIENTATION_DOWN;
    return createDeviceInfo(this.identity, {
      hasSounder: hasConfiguredSounder || this.hasReportedDepth,
      hasSecondBattery: Boolean(parameters.get('BATT2_MONITOR')),
      outputChannels: this.context.options.getBoatSettings().outputChannels,
    });
  }

  private createStatus({batteryLayout}: DeviceInfo): BoatStatus {
    return {
      ...EMPTY_STATUS,
      ...this.telemetry.getNavigation(),
      ...this.telemetry.getBatteryReading(batteryLayout === 'dual' ? 2 : 1),
      ...this.outputs.getState(),
      autopilotState: this.autopilot.state,
      waypointIndex: this.autopilot.waypointIndex,
      armed: this.autopilot.isArmed,
      failsafe: this.failsafe.action,
      rssi: this.context.transport.getRssi(),
    };
  }
}
