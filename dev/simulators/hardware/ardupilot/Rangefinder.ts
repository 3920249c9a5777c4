import type {Position} from '../../../../models/position';
import {PHYSICS_STEP_MS} from '../../BoatPhysics';
import {getBottom} from '../../lake/lake';

/** The firmware repeats an NMEA sounder's last reading for this long. */
const READING_TIMEOUT_MS = 3000;

/** A sounder wired to the autopilot, and the firmware's copy of its last reading. */
export class Rangefinder {
  intervalMs = 200;
  isSilent = false;
  /** Added to every second sounding. */
  noiseM = 0.01;
  soundingCount = 0;

  private lastDepthM: number | null = null;
  private ageMs = Infinity;

  get depthM(): number | null {
    return this.ageMs <= READING_TIMEOUT_MS ? this.lastDepthM : null;
  }

  step(position: Position): void {
    this.ageMs += PHYSICS_STEP_MS;
    if (!this.isSilent && this.ageMs >= this.intervalMs) {
      this.lastDepthM =
        getBottom(position).depthM + (this.soundingCount++ % 2) * this.noiseM;
      this.ageMs = 0;
    }
  }
}
