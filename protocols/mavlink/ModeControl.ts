import {CommandError} from '../../models/deviceCommand';
import type {RequestPolicy} from '../AcknowledgementTracker';
import {MAV_CMD, MAV_MODE_FLAG, ROVER_MODE} from './constants';
import {isArmed, type Heartbeat} from './heartbeat';
import {IDEMPOTENT_POLICY, type VehicleChannel} from './VehicleChannel';

const STOP_POLICY = {timeoutMs: 500, maxAttemptCount: 6, isAbort: true};
export const MOTION_POLICY = {...IDEMPOTENT_POLICY, isCancelledByAbort: true};

/** Changes the boat's mode and arms it. A stop overtakes every other change. */
export class ModeControl {
  /**
   * When the boat last changed its mode or arming without the app asking, as a failsafe or a transmitter does; null once the
   * app has asked again. A new link cannot tell, so it counts the state in which it finds an armed boat.
   */
  takeoverAtMs: number | null;
  takeoverCount = 0;

  private pendingHold: Promise<void> | null = null;
  private readonly pendingModes: number[] = [];
  private pendingArmingCount = 0;

  constructor(
    private readonly channel: VehicleChannel,
    public heartbeat: Heartbeat,
  ) {
    this.takeoverAtMs = isArmed(heartbeat) ? performance.now() : null;
  }

  get isChangingMode(): boolean {
    return this.pendingModes.length > 0;
  }

  get isHoldPending(): boolean {
    return this.pendingHold !== null;
  }

  handleHeartbeat(heartbeat: Heartbeat): void {
    const previous = this.heartbeat;
    this.heartbeat = heartbeat;
    const isModeTakenOver =
      heartbeat.customMode !== previous.customMode &&
      !this.pendingModes.includes(heartbeat.customMode);
    const isArmingTakenOver =
      isArmed(heartbeat) !== isArmed(previous) && this.pendingArmingCount === 0;
    if (!isModeTakenOver && !isArmingTakenOver) {
      return;
    }
    this.takeoverCount++;
    // What a failsafe does to a disarmed boat is of no consequence.
    this.takeoverAtMs = isArmed(previous) ? performance.now() : null;
    if (this.pendingModes.at(-1) === ROVER_MODE.MANUAL) {
      this.channel.cancel(MAV_CMD.DO_SET_MODE);
    }
  }

  /** Stops the motors. Overlapping calls share one request. */
  hold(): Promise<void> {
    this.pendingHold ??= this.requestMode(ROVER_MODE.HOLD, STOP_POLICY).finally(
      () => {
        this.pendingHold = null;
      },
    );
    return this.pendingHold;
  }

  async enterMode(mode: number): Promise<void> {
    if (this.isHoldPending) {
      throw new CommandError('busy');
    }
    await this.requestMode(mode, MOTION_POLICY);
  }

  async setArmed(armed: boolean): Promise<void> {
    this.pendingArmingCount++;
    try {
      await this.channel.changeState(
        MAV_CMD.COMPONENT_ARM_DISARM,
        [Number(armed)],
        armed ? MOTION_POLICY : STOP_POLICY,
        heartbeat => isArmed(heartbeat) === armed,
      );
      this.takeoverAtMs = null;
    } finally {
      this.pendingArmingCount--;
    }
  }

  private async requestMode(
    mode: number,
    policy: RequestPolicy,
  ): Promise<void> {
    this.pendingModes.push(mode);
    try {
      await this.channel.changeState(
        MAV_CMD.DO_SET_MODE,
        [MAV_MODE_FLAG.CUSTOM_MODE_ENABLED, mode],
        policy,
        heartbeat => heartbeat.customMode === mode,
      );
      this.takeoverAtMs = null;
    } finally {
      this.pendingModes.splice(this.pendingModes.indexOf(mode), 1);
    }
  }
}
