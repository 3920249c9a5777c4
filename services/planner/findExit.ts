// The start and Home lie at the bank, where the chart may show land, a shallow, or nothing behind a shallow.
import {greatest, max, pairs, range} from 'd3-array';

import {
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../models/geometry';
import type {Obstacle} from '../../models/plan';
import type {Task} from '../common/Task';
import type {Chart} from './Chart';
import {REACH_M} from './chart/EdgeIndex';
import {CROSSED_HALF_WIDTH_M, indexTracks} from './search/CostField';

/** A boat that floats can be this far inside a drawn area by the errors of its fix and of the drawing. */
const MAX_POSITION_ERROR_M = 5;
/** How far the boat crosses a shallow in a straight line, to known water and to any other. */
const MAX_KNOWN_EXIT_M = 50;
const MAX_UNKNOWN_EXIT_M = 25;
const STEP_M = 0.5;
const DIRECTION_COUNT = 48;

const isShallow = ({kind}: Obstacle): boolean => kind === 'shallow';

function isPaintedDeep({depths}: Chart, {x, y}: Point): boolean {
  return (
    !!depths && (depths.raster.getDepth(x, y)?.depthM ?? -1) >= depths.minDepthM
  );
}

/** Of the parts into which the shallows cut the tracks, the one that leads farthest from `point`: the lake's side. */
async function findOpenTrack(
  chart: Chart,
  tracks: readonly Point[][],
  point: Point,
  task: Task,
): Promise<Point[]> {
  const parts: Point[][] = [];
  for (const track of tracks) {
    const legs = pairs(track);
    parts.push(track.slice(0, 1));
    await task.forEachIndex(legs.length, index => {
      const [from, to] = legs[index];
      const lengthM = getPointDistanceM(from, to);
      for (const {owner, distanceM} of chart.borders.listCrossings(from, to)) {
        if (isShallow(owner)) {
          const border = interpolatePoint(from, to, distanceM / lengthM);
          parts[parts.length - 1].push(border);
          parts.push([border]);
        }
      }
      parts[parts.length - 1].push(to);
    });
  }
  const openParts: Point[][] = [];
  for (const part of parts) {
    await task.checkpoint();
    if (
      part.length > 1 &&
      !chart.findObstacleAtPoint(interpolatePoint(part[0], part[1], 0.5))
    ) {
      openParts.push(part);
    }
  }
  return (
    greatest(openParts, part =>
      max(part, other => getPointDistanceM(point, other)),
    ) ?? []
  );
}

/** The leg to the exit may cross a shallow, but enters no drawn area. */
async function findNearestExit(
  chart: Chart,
  point: Point,
  maxDistanceM: number,
  isCandidate: (exit: Point) => boolean,
  task: Task,
): Promise<Point | null> {
  const isExit = (exit: Point): boolean =>
    isCandidate(exit) &&
    chart.borders.getDistanceM(exit.x, exit.y) >= STEP_M &&
    chart.borders
      .listCrossings(point, exit)
      .every(
        ({owner, isEntry, distanceM}) =>
          isShallow(owner) || (!isEntry && distanceM <= MAX_POSITION_ERROR_M),
      ) &&
    !chart.findObstacleAtPoint(exit);
  for (const radiusM of range(STEP_M, maxDistanceM, STEP_M)) {
    for (const index of range(DIRECTION_COUNT)) {
      await task.checkpoint();
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      const exit = {
        x: point.x + radiusM * Math.cos(angle),
        y: point.y + radiusM * Math.sin(angle),
      };
      if (isExit(exit)) {
        return exit;
      }
    }
  }
  return null;
}

/**
 * Where the search starts or ends for a boat that floats at `point`; null when it is too deep in an obstacle.
 * Near a shallow that is known water, because the nearest free point may be the dry bank behind it.
 */
export async function findExit(
  chart: Chart,
  tracks: readonly Point[][],
  {point, obstacle}: {point: Point; obstacle: Obstacle | null},
  task: Task,
): Promise<Point | null> {
  const {borders} = chart;
  const isAtShallow =
    (obstacle && isShallow(obstacle)) ||
    (!isPaintedDeep(chart, point) &&
      borders.findEdgeWithin(point.x, point.y, REACH_M, isShallow));
  if (isAtShallow) {
    const openTrack = await indexTracks(
      [await findOpenTrack(chart, tracks, point, task)],
      task,
    );
    const isKnown = (exit: Point): boolean =>
      isPaintedDeep(chart, exit) ||
      openTrack.findEdgeWithin(exit.x, exit.y, CROSSED_HALF_WIDTH_M) !== null;
    const exit = await findNearestExit(
      chart,
      point,
      MAX_KNOWN_EXIT_M,
      isKnown,
      task,
    );
    if (exit && (obstacle || borders.listCrossings(point, exit).length > 0)) {
      return exit;
    }
  }
  const isAtBorder = ({x, y}: Point): boolean =>
    borders.getDistanceM(x, y) <= 3 * STEP_M;
  return obstacle
    ? findNearestExit(chart, point, MAX_UNKNOWN_EXIT_M, isAtBorder, task)
    : point;
}
