import {ROVER_MODE} from './constants';
import {runInBackground} from './runInBackground';
import type {Vehicle} from './Vehicle';

/** Long enough for the mission's state to follow a change of mode, and for the stick to pass through zero. */
const IDLE_DURATION_MS = 1000;

/**
 * Puts an idle boat near Home in HOLD, where no failsafe acts: a lost link must not start the motors of a boat that is being
 * lifted out. Out on the water the mode is kept, so that the failsafe brings the boat back.
 */
export class IdleHold {
  private idleSinceMs: number | null = null;
  /** The app's joystick has moved the boat since it entered MANUAL. */
  private isDrivenByApp = false;

  constructor(private readonly vehicle: Vehicle) {}

  /** HOLD cancels an upload or a start, so it waits while `isCommandPending`. */
  update(isCommandPending: boolean): void {
    const {manualControl, modes} = this.vehicle;
    this.isDrivenByApp =
      manualControl.isDeflected ||
      (this.isDrivenByApp && modes.heartbeat.customMode === ROVER_MODE.MANUAL);
    if (isCommandPending || !this.shouldHold()) {
      this.idleSinceMs = null;
      return;
    }
    this.idleSinceMs ??= performance.now();
    if (performance.now() - this.idleSinceMs >= IDLE_DURATION_MS) {
      runInBackground('Holding the idle boat', modes.hold());
    }
  }

  /** For when the app's heartbeats are about to end. The failsafe would take the boat from a transmitter too. */
  async holdNearHome(): Promise<void> {
    const {autopilot, home, isUnderWay, modes} = this.vehicle;
    const isHolding =
      modes.heartbeat.customMode === ROVER_MODE.HOLD && !modes.isChangingMode;
    if (autopilot.isArmed && !isUnderWay && !isHolding && home.isInLaunchArea) {
      await modes.hold();
    }
  }

  private shouldHold(): boolean {
    const {autopilot, health, home, manualControl, modes} = this.vehicle;
    if (!autopilot.isArmed || modes.isChangingMode || this.vehicle.isUnderWay) {
      return false;
    }
    switch (modes.heartbeat.customMode) {
      case ROVER_MODE.AUTO:
        return home.isInLaunchArea;
      case ROVER_MODE.MANUAL:
        // With a receiver, the owner may be driving. Without a calibration, only HOLD ends an old throttle.
        return (
          (health.hasReceiver === false || this.isDrivenByApp) &&
          !manualControl.isDeflected &&
          (home.isInLaunchArea || !manualControl.isCalibrated)
        );
      default:
        return false;
    }
  }
}
