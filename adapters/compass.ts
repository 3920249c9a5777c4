import type {Listener, Unsubscribe} from '../models/emitter';

export interface CompassReading {
  /** Of the device's top edge, from true north and unfiltered; null until the magnetic declination is known. */
  headingDeg: number | null;
  isCalibrated: boolean;
}

export interface CompassAdapter {
  /** Reports only changes, and nothing on a phone without a compass. Needs the location permission; only one watcher may be active. */
  watch(listener: Listener<CompassReading>): Unsubscribe;
  /** A React hook: the angle from the device's top edge clockwise to the screen's. */
  useScreenRotationDeg(): number;
}
