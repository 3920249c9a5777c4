import type {Point} from '../../../models/geometry';

/** One projected sounding. A missing value, including a missing position, is NaN. */
export interface Sample extends Point {
  timeMs: number;
  depthM: number;
  hardness: number;
}

/** A stage of the filter chain. It may hold samples back until later ones confirm them. */
export interface SampleSink {
  add(sample: Sample): void;
  /** Ends the scan and decides on the samples that are held back. */
  finish(): void;
}

export function getSeparationM(from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}
