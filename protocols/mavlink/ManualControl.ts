import {NEUTRAL_INPUT, type JoystickInput} from '../../models/joystick';
import {getCalibration, toAxis} from './calibration';
import {FAILSAFE_ENABLE, MANUAL_CONTROL_TIMEOUT_MS} from './constants';
import type {Health} from './Health';
import type {OutgoingMessage} from './messages';
import type {ParameterReader} from './Parameters';
import {runInBackground} from './runInBackground';
import type {VehicleChannel} from './VehicleChannel';

/** As in the Leadline protocol, a joystick command expires after this long. */
const COMMAND_TIMEOUT_MS = 500;
const ZERO_INTERVAL_MS = 200;
const ZERO_REPEAT_COUNT = MANUAL_CONTROL_TIMEOUT_MS / ZERO_INTERVAL_MS;
const IDLE_INTERVAL_MS = 1000;
/** Without a receiver, a radio failsafe that is on counts one second without a message as a lost input. */
export const RADIO_KEEP_ALIVE_INTERVAL_MS = 500;

/**
 * The boat acknowledges no joystick value, so zero is repeated. With a receiver that ends after 3 s, because the messages
 * override the transmitter. Without one it never ends: such a boat keeps its last value across links, modes and arming.
 */
export class ManualControl {
  /** The last value sent was not zero. */
  isDeflected = false;

  private timer: ReturnType<typeof setTimeout> | undefined;
  private remainingZeroCount = 0;
  private hasSentMessage = false;

  constructor(
    private readonly channel: VehicleChannel,
    private readonly parameters: ParameterReader,
    private readonly health: Health,
  ) {}

  /** True from a deflection until its zeros have been repeated. */
  get isActive(): boolean {
    return this.remainingZeroCount > 0;
  }

  /** Without the calibration, no value is known to mean zero, and none is sent. */
  get isCalibrated(): boolean {
    return getCalibration(this.parameters) !== null;
  }

  drive(input: JoystickInput): Promise<void> {
    this.isDeflected = true;
    this.remainingZeroCount = ZERO_REPEAT_COUNT;
    this.scheduleZero(COMMAND_TIMEOUT_MS);
    return this.write(input);
  }

  stop(): Promise<void> {
    this.isDeflected = false;
    if (this.remainingZeroCount > 0) {
      this.remainingZeroCount--;
      this.scheduleZero(ZERO_INTERVAL_MS);
    } else if (this.health.hasReceiver === false) {
      this.scheduleZero(
        this.parameters.get('FS_THR_ENABLE') === FAILSAFE_ENABLE.OFF
          ? IDLE_INTERVAL_MS
          : RADIO_KEEP_ALIVE_INTERVAL_MS,
      );
    }
    return this.write(NEUTRAL_INPUT);
  }

  /** Starts the zeros if the boat may hold a value from an earlier link. Call it when a parameter or the receiver's state arrives. */
  neutralize(): void {
    if (this.timer !== undefined || !this.isCalibrated) {
      return;
    }
    if (this.health.hasReceiver === false) {
      runInBackground('Sending zero', this.stop());
    } else if (!this.hasSentMessage && this.isValueKeptWithReceiver()) {
      this.remainingZeroCount = ZERO_REPEAT_COUNT;
      runInBackground('Sending zero', this.stop());
    }
  }

  /** Zero is written only if the transport is idle; nothing queued survives the link. */
  close(): void {
    clearTimeout(this.timer);
    const message = this.isActive && this.createMessage(NEUTRAL_INPUT);
    if (message) {
      this.channel.post(message);
    }
  }

  /** A value expires only when a transmitter replaces it, or the radio failsafe notices that none does. */
  private isValueKeptWithReceiver(): boolean {
    return (
      this.parameters.get('FS_THR_ENABLE') === FAILSAFE_ENABLE.OFF ||
      (this.parameters.get('RC_OVERRIDE_TIME') ?? 0) < 0
    );
  }

  private createMessage(input: JoystickInput): OutgoingMessage | null {
    const calibration = getCalibration(this.parameters);
    return (
      calibration && {
        name: 'MANUAL_CONTROL',
        y: toAxis(input.steering, calibration.steering),
        z: toAxis(input.throttle, calibration.throttle),
      }
    );
  }

  private async write(input: JoystickInput): Promise<void> {
    const message = this.createMessage(input);
    if (message) {
      this.hasSentMessage = true;
      await this.channel.writeLatest(message);
    }
  }

  private scheduleZero(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      runInBackground('Sending zero', this.stop());
    }, delayMs);
  }
}
