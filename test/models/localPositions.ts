import {createProjection, findNearestOnSegment} from '../../models/geometry';

export const projection = createProjection({lat: 52.3, lon: 13});

/** The position `x` metres east and `y` metres north of the test origin. */
export function getPosition(x, y) {
  return projection.unproject({x, y});
}

export function getDistanceToPathM(position, path) {
  const point = projection.project(position);
  const points = path.map(projection.project);
  return Math.min(
    ...points.slice(1).map((to, index) => {
      const {x, y} = findNearestOnSegment(point, points[index], to);
      return Math.hypot(x - point.x, y - point.y);
    }),
  );
}

/** Positions along `path`, at most `stepM` apart. */
export function samplePath(path, stepM) {
  const points = path.map(projection.project);
  const samples = points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / stepM);
    return Array.from({length: count}, (_, step) =>
      getPosition(
        from.x + ((to.x - from.x) * (step + 1)) / count,
        from.y + ((to.y - from.y) * (step + 1)) / count,
      ),
    );
  });
  return [path[0], ...samples];
}
