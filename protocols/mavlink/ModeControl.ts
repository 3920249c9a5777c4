import {CommandError} from '../../models/deviceCommand';
import type {RequestPolicy} from '../AcknowledgementTracker';
import {MAV_CMD, MAV_MODE_FLAG, ROVER_MODE} from './constants';
import {isArmed} from './heartbeat';
import {IDEMPOTENT_POLICY, type VehicleChannel} from './VehicleChannel';

const STOP_POLICY = {timeoutMs: 500, maxAttemptCount: 6, isAbort: true};
export const MOTION_POLICY = {...IDEMPOTENT_POLICY, isCancelledByAbort: true};

/** Changes the boat's mode and arms it. A stop overtakes every other change. */
export class ModeControl {
  private pendingHold: Promise<void> | null = null;
  private pendingChangeCount = 0;

  constructor(private readonly channel: VehicleChannel) {}

  get isChangingMode(): boolean {
    return this.pendingChangeCount > 0;
  }

  get isHoldPending(): boolean {
    return this.pendingHold !== null;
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

  setArmed(armed: boolean): Promise<void> {
    return this.channel.changeState(
      MAV_CMD.COMPONENT_ARM_DISARM,
      [Number(armed)],
      armed ? MOTION_POLICY : STOP_POLICY,
      heartbeat => isArmed(heartbeat) === armed,
    );
  }

  private async requestMode(
    mode: number,
    policy: RequestPolicy,
  ): Promise<void> {
    this.pendingChangeCount++;
    try {
      await this.channel.changeState(
        MAV_CMD.DO_SET_MODE,
        [MAV_MODE_FLAG.CUSTOM_MODE_ENABLED, mode],
        policy,
        heartbeat => heartbeat.customMode === mode,
      );
    } finally {
      this.pendingChangeCount--;
    }
  }
}
