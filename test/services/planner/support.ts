import {range} from 'd3-array';

import {buildDepthMap} from '../../../dev/depthMap/buildDepthMap';
import {toSoundings} from '../../../dev/depthMap/soundingRows';
import {Task} from '../../../services/common/Task';
import {createChart} from '../../../services/planner/Chart';
import {planSurveyPart} from '../../../services/planner/planSurveyPart';
import {planTrip} from '../../../services/planner/planTrip';
import {projection} from '../../models/localPositions';

const {project, unproject} = projection;

export const toPoints = pairList => pairList.map(([x, y]) => ({x, y}));

export function createRectangle(kind, west, south, east, north) {
  return {
    kind,
    points: toPoints([
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ]),
  };
}

/** North–south passes over a square around 0,0, with a sounding per metre wherever `isSounded`. */
export function listSoundings({
  radiusM,
  spacingM,
  getDepthM,
  isSounded = () => true,
}) {
  return range(-radiusM, radiusM + 0.1, spacingM)
    .flatMap((x, index) =>
      range(-radiusM, radiusM + 0.1).map(y => ({x, y: index % 2 ? -y : y})),
    )
    .map(point => ({...point, depthM: getDepthM(point)}))
    .filter(sounding => sounding.depthM > 0 && isSounded(sounding));
}

/** `shapes` and `soundings` are in metres. The soundings go through the app's depth map. */
export function createTestChart({
  shapes = [],
  soundings = [],
  levelM = 0,
  minDepthM,
} = {}) {
  const rows = soundings.map(({depthM, ...point}, index) => ({
    ...unproject(point),
    depthM,
    timeMs: 1000 * index,
  }));
  const areas = shapes.map(({kind, points}) => ({
    kind,
    corners: points.map(unproject),
  }));
  const {builder, map} = buildDepthMap(
    [{soundings: toSoundings(rows)}],
    undefined,
    areas,
  );
  return createChart(
    {
      centre: projection.origin,
      areas,
      depthGrid: map && builder.getDepthGrid(levelM),
      minDepthM,
    },
    new Task(),
  );
}

const addPoints = plan => ({...plan, points: plan.waypoints?.map(project)});

/** Takes points in metres, and adds the waypoints in metres as `points`. */
export async function planTestTrip(
  chart,
  start,
  targets,
  {home, tracks = [], ...options} = {},
) {
  const request = {
    start: unproject(start),
    targets: targets.map(unproject),
    home: home && unproject(home),
    crossedPaths: tracks.map(track => track.map(unproject)),
    maxWaypointCount: 250,
    ...options,
  };
  return addPoints(await planTrip(chart, request, new Task()));
}

export async function planTestSurvey(
  chart,
  home,
  outline,
  spacingM,
  options = {},
) {
  const request = {
    start: unproject(home),
    home: unproject(home),
    outline: outline.map(unproject),
    spacingM,
    maxWaypointCount: 250,
    ...options,
  };
  return addPoints(await planSurveyPart(chart, request, new Task()));
}
