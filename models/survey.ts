import {max, min, range, sort} from 'd3-array';

import {createProjection, getPathLengthM, type Point} from './geometry';
import {findCrossings, getEdges, isConvex} from './polygon';
import type {Position} from './position';
import type {SurveyPass} from './surveyCoverage';

export const SURVEY_SPACINGS_M = [3, 5, 10, 20] as const;
const MIN_PASS_LENGTH_M = 3;
/** The boat's own position, and the leg back to the start of the first pass. */
const EXTRA_WAYPOINT_COUNT = 2;

export interface SurveyPath {
  /** The ends of the passes in driving order, without the boat's position. */
  waypoints: Position[];
  passes: SurveyPass[];
}

export interface SurveyPlan extends SurveyPath {
  spacingM: number;
  lengthM: number;
}

export type SurveyResult =
  | {problem: null; plan: SurveyPlan}
  /** `tooSmall` includes fewer than three corners; `irregular` means that a pass would leave the area. */
  | {problem: 'tooSmall' | 'irregular'; plan: null}
  /** `minSpacingM` is the closest spacing, in whole metres, that fits the boat's limit. */
  | {problem: 'tooManyWaypoints'; plan: null; minSpacingM: number};

/** The area rotated by `-angle`, so that passes run along x. */
interface Orientation {
  angle: number;
  corners: Point[];
  minY: number;
  widthM: number;
}

function rotatePoint({x, y}: Point, angle: number): Point {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** One orientation per edge, starting with the one that needs the fewest passes. */
function getOrientations(polygon: Point[]): Orientation[] {
  const orientations = getEdges(polygon).map(([from, to]) => {
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const corners = polygon.map(corner => rotatePoint(corner, -angle));
    const minY = min(corners, corner => corner.y) ?? 0;
    const maxY = max(corners, corner => corner.y) ?? 0;
    return {angle, corners, minY, widthM: maxY - minY};
  });
  return sort(orientations, orientation => orientation.widthM);
}

function findPassEnds(corners: Point[], y: number): Point[] {
  const ring = corners.flatMap(corner => [corner.x, corner.y]);
  return findCrossings(ring, y).map(x => ({x, y}));
}

/** The number of crossings changes only at a corner, so one line between each two corners decides. */
function hasUnbrokenPasses({corners}: Orientation): boolean {
  const levels = sort(corners.map(corner => corner.y));
  return levels
    .slice(1)
    .every(
      (level, index) =>
        level - levels[index] < 0.01 ||
        findPassEnds(corners, (level + levels[index]) / 2).length === 2,
    );
}

function createPasses(
  {angle, corners, minY, widthM}: Orientation,
  lineCount: number,
  spacingM: number,
): Point[][] {
  const firstY = minY + (widthM - (lineCount - 1) * spacingM) / 2;
  return range(lineCount)
    .map(index => findPassEnds(corners, firstY + index * spacingM))
    .filter(
      ends => ends.length === 2 && ends[1].x - ends[0].x >= MIN_PASS_LENGTH_M,
    )
    .map((ends, index) => (index % 2 === 0 ? ends : ends.reverse()))
    .map(ends => ends.map(end => rotatePoint(end, angle)));
}

/** Covers the polygon `area` with parallel passes. `maxWaypointCount` is the boat's limit for a whole mission. */
export function planSurvey(
  area: readonly Position[],
  spacingM: number,
  maxWaypointCount: number,
): SurveyResult {
  if (area.length < 3) {
    return {problem: 'tooSmall', plan: null};
  }
  const {project, unproject} = createProjection(area[0]);
  const polygon = area.map(project);
  const orientation = getOrientations(polygon).find(hasUnbrokenPasses);
  if (!orientation) {
    return {problem: 'irregular', plan: null};
  }

  const lineCount = Math.max(1, Math.round(orientation.widthM / spacingM));
  const maxPassCount = Math.max(
    1,
    Math.floor((maxWaypointCount - EXTRA_WAYPOINT_COUNT) / 2),
  );
  if (lineCount > maxPassCount) {
    const minSpacingM = Math.floor(orientation.widthM / (maxPassCount + 0.5));
    return {
      problem: 'tooManyWaypoints',
      plan: null,
      minSpacingM: minSpacingM + 1,
    };
  }

  const passes = createPasses(orientation, lineCount, spacingM);
  if (passes.length === 0) {
    return {problem: 'tooSmall', plan: null};
  }
  const waypoints = passes.flat().map(unproject);
  // Ending where the passes began spares Return from retracing all of them.
  // Only in a convex area is that leg sure to stay inside.
  if (passes.length > 1 && isConvex(polygon)) {
    waypoints.push(waypoints[0]);
  }
  const lengthM = getPathLengthM(waypoints);
  return {
    problem: null,
    plan: {
      waypoints,
      passes: passes.map(([from, to]) => ({
        from: unproject(from),
        to: unproject(to),
        isRecorded: false,
      })),
      spacingM,
      lengthM,
    },
  };
}
