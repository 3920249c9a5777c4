import {NEUTRAL_INPUT, type JoystickInput} from '../../../../models/joystick';
import {AXIS_SCALE} from '../../../../protocols/mavlink/constants';
import type {RoverParameters} from './RoverParameters';

const IGNORE_OVERRIDES_BIT = 2;
/** RC_FS_TIMEOUT at its default. */
const INPUT_TIMEOUT_MS = 1000;

/** The pilot's input: a transmitter's sticks, overridden by MANUAL_CONTROL. */
export class RadioInput {
  hasReceiver = false;
  /** Null while the transmitter is switched off. */
  transmitterSticks: JoystickInput | null = NEUTRAL_INPUT;
  /** As in the firmware, only new input changes this: without a transmitter, an expired override stays. */
  input = NEUTRAL_INPUT;

  private overrideExpiresAtMs = -Infinity;
  private receivedAtMs = -Infinity;

  constructor(private readonly parameters: RoverParameters) {}

  get isLost(): boolean {
    return performance.now() - this.receivedAtMs > INPUT_TIMEOUT_MS;
  }

  override(throttleAxis: number, steeringAxis: number): void {
    const {parameters} = this;
    const durationS = parameters.getActive('RC_OVERRIDE_TIME');
    if (
      durationS === 0 ||
      parameters.getActive('RC_OPTIONS') & IGNORE_OVERRIDES_BIT
    ) {
      return;
    }
    this.receivedAtMs = performance.now();
    this.overrideExpiresAtMs =
      durationS < 0 ? Infinity : this.receivedAtMs + durationS * 1000;
    this.input = {
      throttle: this.convertAxis('RCMAP_THROTTLE', throttleAxis),
      steering: this.convertAxis('RCMAP_ROLL', steeringAxis),
    };
  }

  clearOverride(): void {
    this.overrideExpiresAtMs = -Infinity;
  }

  step(): void {
    if (this.hasReceiver && this.transmitterSticks) {
      this.receivedAtMs = performance.now();
      if (this.receivedAtMs >= this.overrideExpiresAtMs) {
        this.input = this.transmitterSticks;
      }
    }
  }

  reboot(): void {
    this.clearOverride();
    this.input = NEUTRAL_INPUT;
  }

  /** The axis spans the channel's minimum to its maximum, but the result is measured from its trim. */
  private convertAxis(mapParameter: string, axis: number): number {
    const channel = this.parameters.getActive(mapParameter);
    const [minUs, maxUs, trimUs, deadZoneUs, isReversed] = [
      'MIN',
      'MAX',
      'TRIM',
      'DZ',
      'REVERSED',
    ].map(suffix => this.parameters.getActive(`RC${channel}_${suffix}`));
    const pulseUs = Math.trunc(
      minUs + ((maxUs - minUs) * (axis + AXIS_SCALE)) / (2 * AXIS_SCALE),
    );
    const travelUs = Math.abs(pulseUs - trimUs) - deadZoneUs;
    if (travelUs <= 0) {
      return 0;
    }
    const isAboveTrim = pulseUs > trimUs;
    const rangeUs =
      (isAboveTrim ? maxUs - trimUs : trimUs - minUs) - deadZoneUs;
    return (isAboveTrim === !isReversed ? travelUs : -travelUs) / rangeUs;
  }
}
