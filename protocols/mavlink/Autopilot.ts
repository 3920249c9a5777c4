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
import {MissionTransfer} from './MissionTransfer';
import {ModeControl, MOTION_POLICY} from './ModeControl';
import type {VehicleChannel} from './VehicleChannel';

const NO_MISSION: MissionProgress = {
  seq: 0,
  total: 0,
  missionState: MISSION_STATE.NO_MISSION,
};

/** Expresses the app's missions and arming in ArduPilot's modes. */
export class Autopilot {
  private readonly modes: ModeControl;
  private readonly transfer: MissionTransfer;
  private progress = NO_MISSION;
  private stopCause: StopCause = 'unknown';
  /** The mode that a pause interrupted; a failsafe or a transmitter can start one other than AUTO. */
  private resumeMode = ROVER_MODE.AUTO;
  /** Null until this link has uploaded or downloaded the whole mission. */
  private items: MissionItem[] | null = null;
  private stopCount = 0;

  constructor(
    private readonly channel: VehicleChannel,
    private heartbeat: Heartbeat,
  ) {
    this.modes = new ModeControl(channel);
    this.transfer = new MissionTransfer(channel);
    this.updateStopCause();
  }

  get state(): AutopilotState {
    return getAutopilotState(this.heartbeat, this.progress, this.stopCause);
  }

  get isArmed(): boolean {
    return isArmed(this.heartbeat);
  }

  get waypointIndex(): number | null {
    return this.items &&
      this.isMissionActive &&
      this.resumeMode === ROVER_MODE.AUTO
      ? getWaypointIndex(this.items, this.progress.seq)
      : null;
  }

  private get isMissionActive(): boolean {
    return this.state === 'running' || this.state === 'paused';
  }

  handleMessage(message: Message): void {
    this.transfer.handleMessage(message);
    if (message.name === 'MISSION_CURRENT') {
      this.progress = message;
    } else if (message.name === 'HEARTBEAT') {
      this.heartbeat = message;
      this.updateStopCause();
    }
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

  /** Stops a running mission first: the boat replaces its items one by one. */
  async uploadMission(items: MissionItem[]): Promise<void> {
    const throwIfStopped = this.createStopGuard();
    this.stopCause = 'upload';
    this.items = null;
    await this.leaveAutonomousMode();
    // A half-replaced mission must not look paused after a reconnection.
    await this.channel.offerCommand(
      MAV_CMD.DO_SET_MISSION_CURRENT,
      [0],
      MOTION_POLICY,
    );
    await this.transfer.upload(items, throwIfStopped);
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
  }

  async pause(): Promise<void> {
    if (this.state === 'running') {
      await this.modes.hold();
    }
  }

  async resume(): Promise<void> {
    this.throwIfDisarmed();
    if (!this.isMissionActive) {
      throw new CommandError('noRoute');
    }
    await this.modes.enterMode(this.resumeMode);
  }

  async abort(): Promise<void> {
    this.stopCount++;
    this.items = null;
    if (this.state !== 'idle') {
      this.stopCause = 'abort';
    }
    await this.modes.hold();
    // The boat has stopped, so a failed rewind is not a failed abort.
    await this.channel
      .offerCommand(MAV_CMD.DO_SET_MISSION_CURRENT, [0])
      .catch(() => {});
  }

  /** Leaves a running mission to the boat's own failsafe. */
  async suspendDriving(): Promise<void> {
    if (this.state !== 'running') {
      await this.modes.hold();
    }
  }

  /** Every joystick command calls this, which also retries a failed change. */
  enterManualMode(): void {
    if (
      this.heartbeat.customMode !== ROVER_MODE.MANUAL &&
      !this.modes.isChangingMode
    ) {
      this.modes.enterMode(ROVER_MODE.MANUAL).catch(() => {});
    }
  }

  async arm(): Promise<void> {
    if (!this.isArmed) {
      const throwIfStopped = this.createStopGuard();
      // Armed in AUTO, the boat would set off at once.
      await this.leaveAutonomousMode();
      throwIfStopped();
      await this.modes.setArmed(true);
    }
  }

  disarm(): Promise<void> {
    this.stopCount++;
    return this.modes.setArmed(false);
  }

  /** Follows what a failsafe or a transmitter does to the mission too. */
  private updateStopCause(): void {
    const {state} = this;
    if (state === 'running' && !this.modes.isHoldPending) {
      this.stopCause = 'interruption';
      this.resumeMode = this.heartbeat.customMode;
    } else if (state === 'aborted') {
      this.stopCause = 'abort';
    } else if (state === 'arrived') {
      this.stopCause = 'unknown';
    }
  }

  private async leaveAutonomousMode(): Promise<void> {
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
