import {range} from 'd3-array';

import type {Point} from '../../models/geometry';
import {interpolate} from '../../models/math';
import {getBottom, LAKE_PROJECTION, LANDMARKS} from '../simulators/lake/lake';

/** The boat keeps to water at least this deep. */
const MIN_DEPTH_M = 0.9;
const LAKE_RADIUS_M = 240;
const LAP_POINT_COUNT = 180;
const PASS_STEP_M = 3;
const ISLAND = LAKE_PROJECTION.project(LANDMARKS.island);

/** The first navigable point from `start` in the direction of `step`; null when there is none nearby. */
function findWater(start: Point, step: Point): Point | null {
  for (let stepCount = 0; stepCount < 2 * LAKE_RADIUS_M; stepCount++) {
    const point = {
      x: start.x + 0.5 * stepCount * step.x,
      y: start.y + 0.5 * stepCount * step.y,
    };
    if (getBottom(LAKE_PROJECTION.unproject(point)).depthM >= MIN_DEPTH_M) {
      return point;
    }
  }
  return null;
}

function createLap(findPoint: (direction: Point) => Point | null): Point[] {
  return range(LAP_POINT_COUNT + 1).flatMap(index => {
    const angle = (2 * Math.PI * index) / LAP_POINT_COUNT;
    return findPoint({x: Math.sin(angle), y: -Math.cos(angle)}) ?? [];
  });
}

export function createShoreLap(): Point[] {
  return createLap(({x, y}) =>
    findWater({x: x * LAKE_RADIUS_M, y: y * LAKE_RADIUS_M}, {x: -x, y: -y}),
  );
}

export function createIslandLap(): Point[] {
  return createLap(direction => findWater(ISLAND, direction));
}

/** North–south passes from `westX` to `eastX` and up to `northY`, which bend around the island. */
export function createPasses(
  westX: number,
  eastX: number,
  spacingM: number,
  northY = LAKE_RADIUS_M,
): Point[] {
  return range(westX, eastX, spacingM).flatMap((x, passIndex) => {
    const south = findWater({x, y: -LAKE_RADIUS_M}, {x: 0, y: 1});
    const north = findWater({x, y: northY}, {x: 0, y: -1});
    if (!south || !north) {
      return [];
    }
    const awayFromIsland = {x: x < ISLAND.x ? -1 : 1, y: 0};
    const pass = range(south.y, north.y, PASS_STEP_M).flatMap(
      y => findWater({x, y}, awayFromIsland) ?? [],
    );
    return passIndex % 2 === 0 ? pass : pass.reverse();
  });
}

/** Points `stepM` apart along `path`. */
export function resamplePath(path: Point[], stepM: number): Point[] {
  const points: Point[] = [];
  let offsetM = 0;
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const to = path[index];
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
    for (; offsetM < lengthM; offsetM += stepM) {
      points.push({
        x: interpolate(from.x, to.x, offsetM / lengthM),
        y: interpolate(from.y, to.y, offsetM / lengthM),
      });
    }
    offsetM -= lengthM;
  }
  return points;
}
