import {ROVER_MODE} from './constants';
import type {Vehicle} from './Vehicle';

/** Long enough for the mission's state to follow a change of mode. */
const IDLE_DURATION_MS = 1000;

/**
 * Puts an idle boat at Home in HOLD, where no failsafe acts: a locked phone must not start the motors of a boat that is being
 * lifted out. Out on the water the mode is kept, so that the failsafe brings the boat back.
 */
export class IdleHold {
  private idleSinceMs: number | null = null;

  constructor(private readonly vehicle: Vehicle) {}

  /** HOLD cancels an upload or a start, so it waits while `isCommandPending`. */
  update(isCommandPending: boolean): void {
    if (isCommandPending || !this.shouldHold()) {
      this.idleSinceMs = null;
      return;
    }
    this.idleSinceMs ??= performance.now();
    if (performance.now() - this.idleSinceMs >= IDLE_DURATION_MS) {
      this.vehicle.modes.hold().catch(() => {});
    }
  }

  private shouldHold(): boolean {
    const {autopilot, health, home, manualControl, modes} = this.vehicle;
    if (!autopilot.isArmed || modes.isChangingMode || this.vehicle.isUnderWay) {
      return false;
    }
    switch (modes.heartbeat.customMode) {
      case ROVER_MODE.AUTO:
        return home.isAtHome;
      case ROVER_MODE.MANUAL:
        // With a receiver, the owner may be driving. Without a calibration, only HOLD ends an old throttle.
        return (
          health.hasReceiver === false &&
          !manualControl.isActive &&
          (home.isAtHome || !manualControl.isCalibrated)
        );
      default:
        return false;
    }
  }
}
