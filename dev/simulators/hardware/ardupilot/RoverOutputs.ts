import {PHYSICS_STEP_MS} from '../../BoatPhysics';
import type {RoverParameters} from './RoverParameters';
import {SEVERITY, type StatusText} from './statusText';

/** Servo outputs and relays. A servo method returns null, or the text of its refusal. */
export class RoverOutputs {
  /** The servo output of each release, in order. */
  readonly releasedServos: number[] = [];
  /** An unused output has no pulse until its first command. */
  readonly servoPulsesUs: number[] = new Array(16).fill(0);
  relayBits = 0;

  private cycle: {servo: number; remainingMs: number} | null = null;

  constructor(private readonly parameters: RoverParameters) {}

  setServo([servo, pulseUs]: number[]): StatusText | null {
    if (this.parameters.getActive(`SERVO${servo}_FUNCTION`) !== 0) {
      return {
        text: `ServoRelayEvent: Channel ${servo} is already in use`,
        severity: SEVERITY.INFO,
      };
    }
    this.servoPulsesUs[servo - 1] = pulseUs;
    return null;
  }

  /** As in the firmware, a new cycle abandons the previous one with its servo still open. */
  repeatServo(params: number[]): StatusText | null {
    const refusal = this.setServo(params);
    if (!refusal) {
      const [servo, , , cycleS] = params;
      this.releasedServos.push(servo);
      this.cycle = {servo, remainingMs: (cycleS * 1000) / 2};
    }
    return refusal;
  }

  /** Returns false for a relay that is not enabled. */
  setRelay([relay, state]: number[]): boolean {
    const isEnabled =
      this.parameters.getActive(`RELAY${relay + 1}_FUNCTION`) === 1;
    if (isEnabled) {
      this.relayBits = (this.relayBits & ~(1 << relay)) | (state << relay);
    }
    return isEnabled;
  }

  step(): void {
    if (this.cycle && (this.cycle.remainingMs -= PHYSICS_STEP_MS) <= 0) {
      const {servo} = this.cycle;
      this.setServo([servo, this.parameters.getActive(`SERVO${servo}_TRIM`)]);
      this.cycle = null;
    }
  }
}
