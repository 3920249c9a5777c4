import type {Position} from './position';

export interface ProfilePoint {
  frameIndex: number;
  /** Since the start of the scan. */
  timeMs: number;
  /** Along the track; 0 throughout when the scan has no positions. */
  distanceM: number;
  /** Raw depth; null where the sonar had no bottom lock. */
  depthM: number | null;
  tempC: number | null;
  position: Position | null;
}

export interface TrackPoint extends Position {
  timeMs: number;
  /** Raw depth. */
  depthM: number | null;
}

/** A scan reduced to a bounded number of points, keeping its depth minima and maxima. */
export interface ScanSeries {
  /** In frame order. */
  profile: ProfilePoint[];
  /** The profile's points that have a position. */
  track: TrackPoint[];
  durationMs: number;
  lengthM: number;
}
