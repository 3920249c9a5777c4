import {clamp} from './math';
import type {Bounds, Position} from './position';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east (x) and north (y) of a projection's origin. */
export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  origin: Position;
  project(position: Position): Point;
  unproject(point: Point): Position;
}

/** Equirectangular projection; its error is negligible at the size of a lake. */
export function createProjection(origin: Position): Projection {
  const metresPerLonDegree =
    METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    origin,
    project: ({lat, lon}) => ({
      x: (lon - origin.lon) * metresPerLonDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({x, y}) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: origin.lon + x / metresPerLonDegree,
    }),
  };
}

export function getPointDistanceM(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + fraction * (to.x - from.x),
    y: from.y + fraction * (to.y - from.y),
  };
}

/** The south-west and north-east corners of the rectangle around `points`. */
export function getExtent(points: readonly Point[]): [Point, Point] {
  const low = {x: Infinity, y: Infinity};
  const high = {x: -Infinity, y: -Infinity};
  for (const {x, y} of points) {
    low.x = Math.min(low.x, x);
    low.y = Math.min(low.y, y);
    high.x = Math.max(high.x, x);
    high.y = Math.max(high.y, y);
  }
  return [low, high];
}

/** Where `point` projects onto the line: 0 at `from`, 1 at `to`, and outside that range beyond them. */
export function getLineFraction(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const dotProduct = (point.x - from.x) * dx + (point.y - from.y) * dy;
  return dotProduct / (dx * dx + dy * dy || 1);
}

export function findNearestOnSegment(
  point: Point,
  from: Point,
  to: Point,
): Point {
  const fraction = clamp(getLineFraction(point, from, to), 0, 1);
  return interpolatePoint(from, to, fraction);
}

/** `angle` is in radians, clockwise on the screen. */
export function rotatePoint({x, y}: Point, angle: number): Point {
  'worklet';
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Great-circle distance. */
export function getDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  const {x, y} = createProjection(from).project(to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getPathLengthM(path: readonly Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += getDistanceM(path[index - 1], path[index]);
  }
  return lengthM;
}

export function getBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  const bounds = {south: 90, west: 180, north: -90, east: -180};
  for (const {lat, lon} of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
