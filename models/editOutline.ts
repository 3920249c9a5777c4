import {least, range} from 'd3-array';

import {getDistanceM, getPathLengthM} from './geometry';
import {type AreaOutline, isClosedKind} from './mapArea';
import {
  findSelfCrossing,
  MAX_AREA_CORNER_COUNT,
  removeRepeatedCorners,
} from './outlineProblem';
import type {Position} from './position';
import {PathSimplifier} from './simplifyPath';

/** GPS wander and a few steps past the start make loops up to this long. */
const MAX_NOISE_LOOP_LENGTH_M = 40;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** The index at which a new corner at `position` lengthens the outline least. */
export function findInsertionIndex(
  {kind, corners}: AreaOutline,
  position: Position,
): number {
  const getDetourM = (index: number): number => {
    const neighbours = isClosedKind(kind)
      ? [corners[index - 1], corners[index % corners.length]]
      : corners.slice(Math.max(0, index - 1), index + 1);
    const [before, after] = neighbours;
    return after
      ? getPathLengthM([before, position, after]) - getDistanceM(before, after)
      : getDistanceM(before, position);
  };
  const indexes = range(isClosedKind(kind) ? 1 : 0, corners.length + 1);
  return corners.length < 2
    ? corners.length
    : (least(indexes, getDetourM) ?? 0);
}

/** Cuts off each short loop at its crossing. A longer one stays, for the user to correct. */
function* removeNoiseLoops(outline: Position[]): Generator<void, Position[]> {
  let corners = removeRepeatedCorners(outline, true);
  for (;;) {
    yield;
    const crossing = findSelfCrossing(corners);
    if (!crossing) {
      return corners;
    }
    const {position, firstEdgeIndex, secondEdgeIndex} = crossing;
    const getLoopLengthM = (loop: Position[]): number =>
      getPathLengthM([...loop, loop[0]]);
    const inner = [
      position,
      ...corners.slice(firstEdgeIndex + 1, secondEdgeIndex + 1),
    ];
    const outer = [
      ...corners.slice(0, firstEdgeIndex + 1),
      position,
      ...corners.slice(secondEdgeIndex + 1),
    ];
    const [shorter, longer] =
      getLoopLengthM(inner) < getLoopLengthM(outer)
        ? [inner, outer]
        : [outer, inner];
    if (getLoopLengthM(shorter) > MAX_NOISE_LOOP_LENGTH_M) {
      return corners;
    }
    corners = removeRepeatedCorners(longer, true);
  }
}

/**
 * Thins a dense outline to the corner limit, by `minToleranceM` or more.
 * It yields between steps, so that a caller can share the thread.
 */
export function* reduceOutline(
  {kind, corners}: AreaOutline,
  minToleranceM: number,
): Generator<void, Position[]> {
  if (corners.length < 3) {
    return corners;
  }
  const simplifier = new PathSimplifier(corners, MAX_AREA_CORNER_COUNT);
  yield* simplifier.prepare();
  let path = simplifier.simplify(minToleranceM);
  while (path.points.length > MAX_AREA_CORNER_COUNT) {
    yield;
    path = simplifier.simplify(path.toleranceM * TOLERANCE_GROWTH_FACTOR);
  }
  return isClosedKind(kind)
    ? yield* removeNoiseLoops(path.points)
    : path.points;
}
