// Brute-force geometry in metres that shares no code with the planner.
import {min, pairs, sum} from 'd3-array';

export const getLength = (a, b) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const getPathLength = points => sum(pairs(points, getLength));

export function getSegmentDistance(point, a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const t = Math.min(1, Math.max(0, along));
  return Math.sqrt(
    (a.x + t * dx - point.x) ** 2 + (a.y + t * dy - point.y) ** 2,
  );
}

const getSide = (a, b, c) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

export function getSegmentGap(a, b, c, d) {
  if (
    getSide(a, b, c) * getSide(a, b, d) < 0 &&
    getSide(c, d, a) * getSide(c, d, b) < 0
  ) {
    return 0;
  }
  return Math.min(
    getSegmentDistance(a, c, d),
    getSegmentDistance(b, c, d),
    getSegmentDistance(c, a, b),
    getSegmentDistance(d, a, b),
  );
}

export function listSegments(shapes) {
  return shapes.flatMap(({kind, points}) =>
    pairs(kind === 'exclusionLine' ? points : [...points, points[0]]),
  );
}

export const getClearance = (point, segments) =>
  min(segments, segment => getSegmentDistance(point, segment[0], segment[1])) ??
  Infinity;

export const getPathClearance = (points, segments) =>
  min(pairs(points), ([a, b]) =>
    min(segments, ([c, d]) => getSegmentGap(a, b, c, d)),
  ) ?? Infinity;

/** By the winding number. */
export function isInside(point, corners) {
  const winding = sum(pairs([...corners, corners[0]]), ([a, b]) =>
    a.y <= point.y === b.y <= point.y || getSide(a, b, point) > 0 !== b.y > a.y
      ? 0
      : Math.sign(b.y - a.y),
  );
  return winding !== 0;
}

export function isWater(point, shapes) {
  return shapes.every(
    ({kind, points}) =>
      kind === 'exclusionLine' ||
      isInside(point, points) === (kind === 'shoreline'),
  );
}

export function samplePoints(points, stepM) {
  return pairs(points).flatMap(([a, b]) => {
    const count = Math.ceil(getLength(a, b) / stepM) || 1;
    return Array.from({length: count + 1}, (_, step) => ({
      x: a.x + ((b.x - a.x) * step) / count,
      y: a.y + ((b.y - a.y) * step) / count,
    }));
  });
}
