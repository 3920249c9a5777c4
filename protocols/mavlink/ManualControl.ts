import {clamp} from '../../models/math';
import {AXIS_SCALE, MANUAL_CONTROL_TIMEOUT_MS} from './constants';
import type {OutgoingMessage} from './messages';
import type {VehicleChannel} from './VehicleChannel';

/** As in the Leadline protocol, a joystick command expires after this long. */
const COMMAND_TIMEOUT_MS = 500;
const ZERO_INTERVAL_MS = 200;
const ZERO_REPEAT_COUNT = MANUAL_CONTROL_TIMEOUT_MS / ZERO_INTERVAL_MS;

function toAxis(value: number): number {
  return Math.round(clamp(value, -1, 1) * AXIS_SCALE);
}

function createMessage(throttle: number, steering: number): OutgoingMessage {
  return {name: 'MANUAL_CONTROL', y: toAxis(steering), z: toAxis(throttle)};
}

/**
 * The boat keeps the last throttle for 3 s and acknowledges nothing, so zero is repeated for that long.
 * Then the messages stop, because they override a radio transmitter.
 */
export class ManualControl {
  private timer?: ReturnType<typeof setTimeout>;
  private remainingZeroCount = 0;

  constructor(private readonly channel: VehicleChannel) {}

  drive(throttle: number, steering: number): Promise<void> {
    this.remainingZeroCount = ZERO_REPEAT_COUNT;
    this.scheduleZero(COMMAND_TIMEOUT_MS);
    return this.channel.writeLatest(createMessage(throttle, steering));
  }

  stop(): Promise<void> {
    if (this.remainingZeroCount > 0) {
      this.remainingZeroCount--;
      this.scheduleZero(ZERO_INTERVAL_MS);
    }
    return this.channel.writeLatest(createMessage(0, 0));
  }

  /** Zero is written only if the transport is idle; nothing queued survives the link. */
  close(): void {
    clearTimeout(this.timer);
    if (this.remainingZeroCount > 0) {
      this.channel.post(createMessage(0, 0));
    }
  }

  private scheduleZero(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.stop().catch(() => {}), delayMs);
  }
}
