import type {AutopilotState} from '../../models/boatStatus';
import {CommandError} from '../../models/deviceCommand';
import type {Position} from '../../models/position';
import {
  getAutopilotState,
  type MissionProgress,
  type StopCause,
} from './autopilotState';
import {MAV_CMD, MISSION_STATE, ROVER_MODE} from './constants';
import {isArmed, isAutonomous, type Heartbeat} from './heartbeat';
import type {Message} from './messages';
import {getStartSeq, getWaypointIndex, type MissionItem} from './missionItems';
import {MissionSpeed} from './MissionSpeed';
import {MissionTransfer} from './MissionTransfer';
import {MOTION_POLICY, type ModeControl} from './ModeControl';
import {OUTPUT_REFUSAL_PREFIX} from './RefusalReasons';
import {logFailure} from './runInBackground';
import {requestMessage} from './streams';
import type {VehicleChannel} from './VehicleChannel';

const NO_MISSION: MissionProgress = {
  seq: 0,
  total: 0,
  missionState: MISSION_STATE.NO_MISSION,
};

/** Expresses the app's missions and arming in ArduPilot's modes. */
export class Autopilot {
  private readonly transfer: MissionTransfer;
  private readonly speed: MissionSpeed;
  private progress = NO_MISSION;
  private stopCause: StopCause = 'unknown';
  /** Null until this link has uploaded or downloaded the whole mission. */
  private items: MissionItem[] | null = null;
  /** The last waypoint whose servo item the boat has refused. */
  private refusedWaypointIndex: number | null = null;
  private stopCount = 0;
  private pendingAbort: Promise<void> | null = null;

  constructor(
    private readonly channel: VehicleChannel,
    private readonly modes: ModeControl,
  ) {
    this.transfer = new MissionTransfer(channel);
    this.speed = new MissionSpeed(channel);
    this.updateStopCause();
  }

  get state(): AutopilotState {
    return getAutopilotState(this.heartbeat, this.progress, this.stopCause);
  }

  get isArmed(): boolean {
    return isArmed(this.heartbeat);
  }

  get waypointIndex(): number | null {
    return this.items && this.isMissionActive
      ? getWaypointIndex(this.items, this.progress.seq)
      : null;
  }

  get isReleaseRefused(): boolean {
    return (
      this.items !== null &&
      this.refusedWaypointIndex ===
        getWaypointIndex(this.items, this.progress.seq)
    );
  }

  get isMissionComplete(): boolean {
    return this.progress.missionState === MISSION_STATE.COMPLETE;
  }

  /** True in any mode in which the boat may run its motors by itself. */
  get isSelfPropelled(): boolean {
    return this.isArmed && isAutonomous(this.heartbeat);
  }

  private get heartbeat(): Heartbeat {
    return this.modes.heartbeat;
  }

  private get isMissionActive(): boolean {
    return this.state === 'running' || this.state === 'paused';
  }

  handleMessage(message: Message): void {
    this.transfer.handleMessage(message);
    if (message.name === 'MISSION_CURRENT') {
      this.progress = message;
    } else if (message.name === 'HEARTBEAT') {
      this.updateStopCause();
    } else if (
      message.name === 'STATUSTEXT' &&
      this.state === 'running' &&
      message.text.startsWith(OUTPUT_REFUSAL_PREFIX)
    ) {
      this.refusedWaypointIndex = this.waypointIndex;
    }
    this.speed.update(this.state === 'running', this.items, this.progress.seq);
  }

  /** Reads a mission that an earlier link started, to number its waypoints. */
  async downloadMission(): Promise<void> {
    const items: MissionItem[] = [];
    while (this.isMissionActive && !this.items) {
      if (items.length > this.progress.total) {
        this.items = items;
      } else {
        items.push(await this.transfer.downloadItem(items.length));
      }
    }
  }

  /** Stops a running mission first: the boat replaces its items one by one. `prepare` runs once the boat has stopped. */
  async uploadMission(
    items: MissionItem[],
    prepare: () => Promise<void>,
  ): Promise<void> {
    const throwIfStopped = this.createStopGuard();
    this.stopCause = 'upload';
    this.items = null;
    this.refusedWaypointIndex = null;
    await this.leaveAutonomousMode();
    // A half-replaced mission must not look paused after a reconnection.
    await this.channel.sendOptionalCommand(
      MAV_CMD.DO_SET_MISSION_CURRENT,
      [0],
      MOTION_POLICY,
    );
    await prepare();
    await this.transfer.upload(items, throwIfStopped);
    throwIfStopped();
    this.items = items;
  }

  async startMission(position: Position | null): Promise<void> {
    if (this.state === 'running') {
      throw new CommandError('busy');
    }
    if (!this.items) {
      throw new CommandError('noRoute');
    }
    this.throwIfDisarmed();
    const seq = getStartSeq(this.items, position);
    const throwIfStopped = this.createStopGuard();
    await this.leaveAutonomousMode();
    throwIfStopped();
    await this.channel.sendCommand(
      MAV_CMD.DO_SET_MISSION_CURRENT,
      [seq],
      MOTION_POLICY,
    );
    throwIfStopped();
    this.progress = {
      ...this.progress,
      seq,
      missionState: MISSION_STATE.NOT_STARTED,
    };
    await this.modes.enterMode(ROVER_MODE.AUTO);
    // A short mission can be complete before a heartbeat has shown it running.
    this.stopCause = 'interruption';
  }

  async pause(): Promise<void> {
    if (this.isSelfPropelled) {
      await this.modes.hold();
    }
  }

  async resume(): Promise<void> {
    this.throwIfDisarmed();
    if (!this.isMissionActive || this.pendingAbort) {
      throw new CommandError('noRoute');
    }
    await this.modes.enterMode(ROVER_MODE.AUTO);
  }

  /** Overlapping calls share one rewind. */
  async abort(): Promise<void> {
    this.stopCount++;
    this.items = null;
    this.pendingAbort ??= this.holdAndRewind().finally(() => {
      this.pendingAbort = null;
    });
    await Promise.all([this.modes.hold(), this.pendingAbort]);
  }

  /** Leaves a mission or a maneuver to the boat's own failsafe. */
  async suspendDriving(): Promise<void> {
    if (!this.isSelfPropelled) {
      await this.modes.hold();
    }
  }

  /** `shouldHold` is for a boat without a receiver, whose MANUAL mode may have kept a throttle. */
  async arm(shouldHold: boolean): Promise<void> {
    if (!this.isArmed) {
      const throwIfStopped = this.createStopGuard();
      // Armed in AUTO, the boat would set off at once.
      await (shouldHold ? this.modes.hold() : this.leaveAutonomousMode());
      throwIfStopped();
      await this.modes.setArmed(true);
    }
  }

  disarm(): Promise<void> {
    this.stopCount++;
    return this.modes.setArmed(false);
  }

  private async holdAndRewind(): Promise<void> {
    const wasIdle = this.state === 'idle';
    await this.modes.hold();
    // The boat has stopped, so a failure of the rest is not a failed abort.
    await requestMessage(this.channel, 'MISSION_CURRENT').catch(error =>
      logFailure('Reading the mission state after HOLD', error),
    );
    // The mission may have ended before HOLD arrived, and a rewind would hide that.
    if (this.state === 'arrived') {
      return;
    }
    if (!wasIdle && this.stopCause !== 'upload') {
      this.stopCause = 'abort';
    }
    await this.channel
      .sendOptionalCommand(MAV_CMD.DO_SET_MISSION_CURRENT, [0])
      .catch(error => logFailure('Rewinding the mission', error));
  }

  /** Follows what a failsafe or a transmitter does to the mission too. */
  private updateStopCause(): void {
    const {state} = this;
    if (state === 'running' && !this.modes.isHoldPending) {
      this.stopCause = 'interruption';
    } else if (state === 'aborted') {
      this.stopCause = 'abort';
    } else if (state === 'arrived') {
      this.stopCause = 'unknown';
    }
  }

  private async leaveAutonomousMode(): Promise<void> {
    // The rewind of an abort must not land in the next mission.
    await this.pendingAbort;
    if (isAutonomous(this.heartbeat) || this.modes.isHoldPending) {
      await this.modes.hold();
    }
  }

  private throwIfDisarmed(): void {
    // The boat accepts AUTO while disarmed, and then stays where it is.
    if (!this.isArmed) {
      throw new CommandError('notArmed');
    }
  }

  /** For a command of several requests: an abort between two of them must cancel the rest. */
  private createStopGuard(): () => void {
    const {stopCount} = this;
    return () => {
      if (this.stopCount !== stopCount) {
        throw new CommandError('cancelled');
      }
    };
  }
}
