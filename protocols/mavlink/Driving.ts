import {CommandError} from '../../models/deviceCommand';
import {isNeutral, type JoystickInput} from '../../models/joystick';
import type {Autopilot} from './Autopilot';
import {ROVER_MODE} from './constants';
import type {ManualControl} from './ManualControl';
import type {ModeControl} from './ModeControl';
import {runInBackground} from './runInBackground';

/** Decides when the joystick may move the boat. */
export class Driving {
  /** `takeoverCount` at the touch's first deflection; null while the stick is at zero. */
  private touchTakeoverCount: number | null = null;

  constructor(
    private readonly manualControl: ManualControl,
    private readonly modes: ModeControl,
    private readonly autopilot: Autopilot,
    private readonly isBlocked: () => boolean,
  ) {}

  async handleInput(input: JoystickInput): Promise<void> {
    const {manualControl, modes, autopilot} = this;
    if (isNeutral(input)) {
      this.touchTakeoverCount = null;
      return manualControl.stop();
    }
    if (this.isBlocked()) {
      await manualControl.stop();
      throw new CommandError('unsafeSettings');
    }
    this.touchTakeoverCount ??= modes.takeoverCount;
    if (
      // A stick that was already held must not undo a failsafe or a fence.
      this.touchTakeoverCount !== modes.takeoverCount ||
      // During a mission the boat would add the joystick to its own speed and steering.
      autopilot.state === 'running' ||
      // Disarmed, it takes full right rudder as a request to arm.
      !autopilot.isArmed
    ) {
      return manualControl.stop();
    }
    // The value goes first, so that MANUAL never begins with an old one.
    const write = manualControl.drive(input);
    // Each command also retries a failed change.
    if (
      modes.heartbeat.customMode !== ROVER_MODE.MANUAL &&
      !modes.isChangingMode
    ) {
      runInBackground('Entering MANUAL', modes.enterMode(ROVER_MODE.MANUAL));
    }
    return write;
  }

  async suspend(): Promise<void> {
    await Promise.all([
      this.autopilot.suspendDriving(),
      this.manualControl.stop(),
    ]);
  }
}
