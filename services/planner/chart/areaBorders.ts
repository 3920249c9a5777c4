import {pairs} from 'd3-array';

import type {Coordinates} from '../../../models/depthMap';
import {
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../../models/geometry';
import type {MapAreaKind} from '../../../models/mapArea';
import {getSignedArea, isInsideRing} from '../../../models/polygon';
import type {Task} from '../../common/Task';
import {EdgeIndex} from './EdgeIndex';

/** How far beyond a shoreline another one's water is looked for. */
const PROBE_DISTANCE_M = 0.01;

export function toCoordinates(points: readonly Point[]): Coordinates {
  return points.flatMap(({x, y}) => [x, y]);
}

export function closeRing(corners: readonly Point[]): Point[] {
  return [...corners, corners[0]];
}

/** A closed polyline with the water on its left. A line is a ring without area, there and back. */
export function createBorder(kind: MapAreaKind, corners: Point[]): Point[] {
  if (kind === 'exclusionLine') {
    return [...corners, ...corners.slice(0, -1).reverse()];
  }
  const isInteriorOnLeft = getSignedArea(toCoordinates(corners)) > 0;
  const ring = closeRing(corners);
  return isInteriorOnLeft === (kind === 'shoreline') ? ring : ring.reverse();
}

/** The parts of the shoreline `border` that have land behind them, and not the water of one of `others`. */
export async function clipShoreline(
  border: Point[],
  others: Point[][],
  task: Task,
): Promise<Point[][]> {
  if (others.length === 0) {
    return [border];
  }
  const otherEdges = new EdgeIndex();
  for (const other of others) {
    await task.checkpoint();
    otherEdges.addPolyline(other, null);
  }
  const otherRings = others.map(toCoordinates);
  const isBank = (from: Point, to: Point): boolean => {
    const {x, y} = interpolatePoint(from, to, 0.5);
    const scale = PROBE_DISTANCE_M / getPointDistanceM(from, to);
    return !otherRings.some(ring =>
      isInsideRing(
        ring,
        x + (to.y - from.y) * scale,
        y - (to.x - from.x) * scale,
      ),
    );
  };

  const parts: Point[][] = [];
  for (const [from, to] of pairs(border)) {
    await task.checkpoint();
    const lengthM = getPointDistanceM(from, to);
    const cuts = otherEdges
      .listCrossings(from, to)
      .map(({distanceM}) => interpolatePoint(from, to, distanceM / lengthM));
    for (const [start, end] of pairs([from, ...cuts, to])) {
      if (getPointDistanceM(start, end) > 0 && isBank(start, end)) {
        const lastPart = parts.at(-1);
        if (lastPart?.at(-1) === start) {
          lastPart.push(end);
        } else {
          parts.push([start, end]);
        }
      }
    }
  }
  return parts;
}
