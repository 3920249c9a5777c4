import {
  EMPTY_STATUS,
  type BoatStatus,
  type Maneuver,
} from '../../models/boatStatus';
import type {BoatSettings} from '../../models/device';
import {Autopilot} from './Autopilot';
import {getManeuver} from './autopilotState';
import {BoatCheck} from './boatCheck/BoatCheck';
import {MISSION_DONE_BEHAVIOR} from './constants';
import {getFailsafeAction} from './failsafeAction';
import {getFailsafeCause} from './failsafeCause';
import type {FirmwareTraits} from './firmware';
import {Health} from './Health';
import type {Heartbeat} from './heartbeat';
import {HomePosition} from './HomePosition';
import {ManualControl} from './ManualControl';
import type {Message} from './messages';
import {ModeControl} from './ModeControl';
import {Outputs} from './Outputs';
import {Parameters} from './Parameters';
import {Sounder} from './Sounder';
import {Telemetry} from './Telemetry';
import type {VehicleChannel} from './VehicleChannel';

const MAX_REST_SPEED_MPS = 0.3;
/** ArduPilot's default waypoint and loiter radii are 2 m. */
const MAX_ARRIVAL_DISTANCE_M = 3;
/** A boat also slows down at the corners of its track, but not for this long. */
const SETTLING_DURATION_MS = 5000;
/** A stream that has sent nothing this long after its request is silent. */
const STREAM_START_MS = 5000;

/** The parts of one boat, and the status that they add up to. */
export class Vehicle {
  readonly telemetry = new Telemetry();
  readonly health = new Health();
  readonly sounder = new Sounder();
  readonly parameters: Parameters;
  readonly modes: ModeControl;
  readonly autopilot: Autopilot;
  readonly outputs: Outputs;
  readonly manualControl: ManualControl;
  readonly home: HomePosition;
  readonly boatCheck: BoatCheck;
  streamsRequestedAtMs = Infinity;

  /** The boat has announced the end of a return in its present mode. */
  private hasReachedDestination = false;
  private atTargetSinceMs = Infinity;

  constructor(
    channel: VehicleChannel,
    heartbeat: Heartbeat,
    private readonly traits: FirmwareTraits,
    getSettings: () => BoatSettings,
  ) {
    const {telemetry, health, sounder} = this;
    const parameters = new Parameters(channel);
    this.parameters = parameters;
    this.modes = new ModeControl(channel, heartbeat);
    this.autopilot = new Autopilot(channel, this.modes);
    this.outputs = new Outputs(
      channel,
      parameters,
      () => getSettings().outputChannels,
    );
    this.manualControl = new ManualControl(channel, parameters, health);
    this.home = new HomePosition(channel, telemetry);
    this.boatCheck = new BoatCheck(channel, parameters, () => ({
      parameters,
      traits,
      health,
      settings: getSettings(),
      isVoltageOnly: telemetry.isVoltageOnly,
      isBatterySilent: this.haveStreamsStarted && !telemetry.hasReportedBattery,
      isSounderSilent: this.haveStreamsStarted && sounder.isSilent,
      hasExternalSounder: sounder.isExternal,
      mayNeedStraightReturn:
        this.autopilot.isArmed && this.home.wasArmedAway !== false,
    }));
  }

  get isAtRestAtHome(): boolean {
    return this.home.isAtHome && this.isAtRest;
  }

  /** True in a mission or a maneuver. */
  get isUnderWay(): boolean {
    return this.autopilot.state === 'running' || this.maneuver !== null;
  }

  private get isAtRest(): boolean {
    const {speedMps} = this.telemetry.getNavigation();
    return (speedMps ?? Infinity) < MAX_REST_SPEED_MPS;
  }

  private get hasSettledAtTarget(): boolean {
    return performance.now() - this.atTargetSinceMs >= SETTLING_DURATION_MS;
  }

  private get haveStreamsStarted(): boolean {
    return performance.now() - this.streamsRequestedAtMs > STREAM_START_MS;
  }

  private get maneuver(): Maneuver | null {
    const {LOITER} = MISSION_DONE_BEHAVIOR;
    return getManeuver(this.modes.heartbeat, {
      isLoiteringAfterMission:
        this.autopilot.isMissionComplete &&
        (this.parameters.get('MIS_DONE_BEHAVE') ?? LOITER) === LOITER,
      // A new link has missed the announcement.
      hasReturned:
        this.hasReachedDestination ||
        this.isAtRestAtHome ||
        this.hasSettledAtTarget,
    });
  }

  handleMessage(message: Message): void {
    if (message.name === 'HEARTBEAT') {
      this.hasReachedDestination &&=
        message.customMode === this.modes.heartbeat.customMode;
      this.modes.handleHeartbeat(message);
    } else if (message.name === 'STATUSTEXT') {
      this.hasReachedDestination ||= message.text === 'Reached destination';
    }
    this.telemetry.handleMessage(message);
    this.updateTargetDwell();
    this.health.handleMessage(message);
    this.parameters.handleMessage(message);
    this.outputs.handleMessage(message);
    this.autopilot.handleMessage(message);
    this.home.handleMessage(message);
    if (message.name === 'PARAM_VALUE' || message.name === 'RC_CHANNELS') {
      this.manualControl.neutralize();
    }
  }

  getStatus(packCount: number): BoatStatus {
    const {telemetry, autopilot, health, parameters} = this;
    const {heartbeat, takeoverAtMs} = this.modes;
    return {
      ...EMPTY_STATUS,
      ...telemetry.getNavigation(),
      ...telemetry.getBatteryReading(packCount),
      ...this.outputs.getState(),
      isReleaseRefused: autopilot.isReleaseRefused || null,
      autopilotState: autopilot.state,
      maneuver: this.maneuver,
      waypointIndex: autopilot.waypointIndex,
      armed: autopilot.isArmed,
      failsafeCause: getFailsafeCause({
        heartbeat,
        health,
        parameters,
        takeoverAtMs,
      }),
      failsafe: getFailsafeAction({
        heartbeat,
        health,
        parameters,
        traits: this.traits,
        hasPosition: telemetry.getPosition() !== null,
        wasArmedAwayFromHome: this.home.wasArmedAway === true,
      }),
      exceededDepthLimitM: this.sounder.exceededLimitM.get(),
      findings: this.boatCheck.getFindings(),
    };
  }

  private updateTargetDwell(): void {
    const distanceM = this.telemetry.targetDistanceM ?? Infinity;
    this.atTargetSinceMs =
      distanceM <= MAX_ARRIVAL_DISTANCE_M && this.isAtRest
        ? Math.min(this.atTargetSinceMs, performance.now())
        : Infinity;
  }
}
