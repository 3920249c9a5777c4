import type {Point} from '../../../models/geometry';

/** One projected sounding. A missing value, including a missing position, is NaN. */
export interface Sample extends Point {
  timeMs: number;
  depthM: number;
  /** What is mapped beside the depth: hardness, or the height of weed. */
  attribute: number;
  /** 1 for a ping, and less for a sample that fills a gap. */
  weight: number;
}

/** A stage of the filter chain. It may hold samples back until later ones confirm them. */
export interface SampleSink {
  add(sample: Sample): void;
  /** Ends the scan and decides on the samples that are held back. */
  finish(): void;
}

/** The end of the filter chain. */
export interface SampleStore {
  add(sample: Sample): void;
  remove(sample: Sample): void;
}

/** Cheaper than a distance, for the tests that every sample goes through. False for a missing position. */
export function isWithin(from: Point, to: Point, distanceM: number): boolean {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return dx * dx + dy * dy <= distanceM * distanceM;
}

export function getSeparationM(from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}
