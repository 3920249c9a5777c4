import {range} from 'd3-array';

import {
  findNearestOnSegment,
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../../models/geometry';
import type {EdgeIndex} from '../chart/EdgeIndex';

/** Kept from a survey's outline, which is no obstacle. */
export const FENCE_CLEARANCE_M = 0.25;
/** From an end that is nearer to an obstacle than the clearance, the distance must grow by this much per metre. */
const DEPARTURE_SLOPE = 0.6;
const DEPARTURE_DIRECTION_COUNT = 32;
/** A leg near such an end is checked in pieces down to this length. */
const MIN_PIECE_M = 0.25;
const ROUNDING_M = 0.005;

export interface SpaceOptions {
  borders: EdgeIndex;
  clearanceM: number;
  /** An outline to stay inside. */
  fence?: EdgeIndex;
  /** A smaller clearance for water that the boat has crossed. */
  narrows?: {clearanceM: number; isCrossed(x: number, y: number): boolean};
}

/** Where a path between `ends` may run. */
export class FreeSpace {
  /** The ends that lie within the clearance. */
  private readonly tightEnds: (Point & {distanceM: number})[];

  constructor(
    readonly options: SpaceOptions,
    ends: readonly Point[],
  ) {
    this.tightEnds = ends
      .map(({x, y}) => ({x, y, distanceM: options.borders.getDistanceM(x, y)}))
      .filter(({distanceM}) => distanceM < options.clearanceM);
  }

  /** To the nearest border or fence; -1 for a point that is too near to one. */
  getRoomM(x: number, y: number): number {
    const {borders, clearanceM, fence, narrows} = this.options;
    const distanceM = borders.getDistanceM(x, y);
    const fenceDistanceM = fence ? fence.getDistanceM(x, y) : distanceM;
    const isFree =
      distanceM >= clearanceM ||
      (narrows && distanceM >= narrows.clearanceM && narrows.isCrossed(x, y));
    return isFree && fenceDistanceM >= FENCE_CLEARANCE_M
      ? Math.min(distanceM, fenceDistanceM)
      : -1;
  }

  isLegClear(from: Point, to: Point): boolean {
    return (
      !this.options.fence?.isLegWithin(from, to, FENCE_CLEARANCE_M) &&
      this.keepsClearance(from, to)
    );
  }

  /** The points with the full clearance that a straight leg from the tight `end` can reach. */
  listDepartures(end: Point): Point[] {
    const {borders, clearanceM} = this.options;
    const missingM = clearanceM - borders.getDistanceM(end.x, end.y);
    if (missingM <= 0) {
      return [];
    }
    const radiusM = missingM / DEPARTURE_SLOPE + MIN_PIECE_M;
    return range(0, 2 * Math.PI, (2 * Math.PI) / DEPARTURE_DIRECTION_COUNT)
      .map(angle => ({
        x: end.x + radiusM * Math.cos(angle),
        y: end.y + radiusM * Math.sin(angle),
      }))
      .filter(
        point =>
          this.getRoomM(point.x, point.y) >= 0 && this.isLegClear(end, point),
      );
  }

  private keepsClearance(from: Point, to: Point): boolean {
    const {borders, clearanceM, narrows} = this.options;
    // The least and the most that any point of the leg must keep.
    let leastM = clearanceM;
    let mostM = clearanceM;
    for (const end of this.tightEnds) {
      const getRequiredM = (point: Point): number =>
        end.distanceM + DEPARTURE_SLOPE * getPointDistanceM(end, point);
      leastM = Math.min(
        leastM,
        getRequiredM(findNearestOnSegment(end, from, to)),
      );
      mostM = Math.min(mostM, Math.max(getRequiredM(from), getRequiredM(to)));
    }
    if (!borders.isLegWithin(from, to, mostM - ROUNDING_M)) {
      return true;
    }
    const floorM = Math.min(leastM, narrows?.clearanceM ?? leastM);
    if (
      floorM === mostM ||
      borders.isLegWithin(from, to, floorM - ROUNDING_M)
    ) {
      return false;
    }
    const middle = interpolatePoint(from, to, 0.5);
    if (getPointDistanceM(from, to) > MIN_PIECE_M) {
      return (
        this.keepsClearance(from, middle) && this.keepsClearance(middle, to)
      );
    }
    return (
      !narrows ||
      narrows.isCrossed(middle.x, middle.y) ||
      !borders.isLegWithin(from, to, leastM - ROUNDING_M)
    );
  }
}
