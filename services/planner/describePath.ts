import {pairs, sum} from 'd3-array';

import type {MapDepth} from '../../models/depthMap';
import {
  getPathLengthM,
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../models/geometry';
import type {PlannedPath, StretchKind} from '../../models/plan';
import type {Position} from '../../models/position';
import type {Task} from '../common/Task';
import type {Chart} from './Chart';
import type {EdgeIndex} from './chart/EdgeIndex';
import {RISKS} from './chart/findRisks';
import {SOURCES} from './chart/scanRaster';

const SAMPLE_SPACING_M = 1;
/** Wider than the search's, so that a leg along the rim of crossed water is not marked in dashes. */
const CROSSED_HALF_WIDTH_M = 2;

/** Null for measured or crossed water. */
function getStretchKind(
  chart: Chart,
  tracks: EdgeIndex,
  {x, y}: Point,
  depth: MapDepth | null,
): StretchKind | null {
  const {depths} = chart;
  const node = depths?.raster.findNearestNode(x, y) ?? -1;
  const isInGap =
    depths?.risks[node] === RISKS.gap &&
    depths.sources[node] === SOURCES.unsurveyed;
  if (
    (depth?.isMeasured && !isInGap) ||
    tracks.findEdgeWithin(x, y, CROSSED_HALF_WIDTH_M)
  ) {
    return null;
  }
  if (chart.isSuspectAtPoint({x, y})) {
    return 'suspect';
  }
  return depth ? 'interpolated' : 'unsurveyed';
}

/** What the chart says about the water along `waypoints`. */
export async function describePath(
  chart: Chart,
  tracks: EdgeIndex,
  waypoints: Position[],
  task: Task,
): Promise<PlannedPath> {
  const {project, unproject} = chart.projection;
  const runs: {kind: StretchKind | null; points: Point[]}[] = [];
  let leastDepth: PlannedPath['leastDepth'] = null;
  for (const [from, to] of pairs(waypoints.map(project))) {
    const count = Math.ceil(getPointDistanceM(from, to) / SAMPLE_SPACING_M);
    await task.forEachIndex(count, index => {
      const point = interpolatePoint(from, to, (index + 0.5) / count);
      const depth = chart.depths?.raster.getDepth(point.x, point.y) ?? null;
      if (depth && depth.depthM < (leastDepth?.depthM ?? Infinity)) {
        leastDepth = {...unproject(point), depthM: depth.depthM};
      }
      const kind = getStretchKind(chart, tracks, point, depth);
      const lastRun = runs[runs.length - 1];
      if (lastRun?.kind !== kind) {
        const border = interpolatePoint(from, to, index / count);
        if (index > 0) {
          lastRun.points.push(border);
        }
        runs.push({kind, points: [border]});
      }
    });
    runs.at(-1)?.points.push(to);
  }
  const stretches = runs.flatMap(({kind, points}) => {
    const positions = points.map(unproject);
    return kind ? {kind, positions, lengthM: getPathLengthM(positions)} : [];
  });
  return {
    waypoints,
    lengthM: getPathLengthM(waypoints),
    stretches,
    unsurveyedLengthM: sum(stretches, ({kind, lengthM}) =>
      kind === 'interpolated' ? 0 : lengthM,
    ),
    leastDepth,
  };
}
