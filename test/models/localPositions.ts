import {createProjection} from '../../models/geometry';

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
      const from = points[index];
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const fraction =
        ((point.x - from.x) * dx + (point.y - from.y) * dy) /
        (dx * dx + dy * dy || 1);
      const clamped = Math.min(1, Math.max(0, fraction));
      return Math.hypot(
        from.x + clamped * dx - point.x,
        from.y + clamped * dy - point.y,
      );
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
