import type {Refusal, TripPlan, TripRequest} from '../../models/plan';
import type {Task} from '../common/Task';
import type {Chart} from './Chart';
import {describePath} from './describePath';
import {indexRodLines} from './indexRodLines';
import type {Section} from './search/straightenPath';
import {isRefusal, type Stop, WayPlanner} from './WayPlanner';

/** Tried in turn until the path fits the waypoint limit. */
const COARSENESS_STEPS = [1, 4, 16, 64];

/** Plans Send boat, Route and Return: from the start through each target, and to Home if that is given. */
export async function planTrip(
  chart: Chart,
  {
    start,
    targets,
    home,
    maxWaypointCount,
    crossedPaths = [],
    rodLines = [],
  }: TripRequest,
  task: Task,
): Promise<TripPlan | Refusal> {
  const {project} = chart.projection;
  const crossed = crossedPaths.map(path => path.map(project));
  const positions = [start, ...targets, ...(home ? [home] : [])];
  const planner = new WayPlanner(chart, positions.map(project), crossed, task);

  const stops: Stop[] = [];
  for (const [index, position] of positions.entries()) {
    await task.checkpoint();
    const stop =
      index === 0 || index > targets.length
        ? await planner.findFreeStop(
            position,
            index === 0 ? 'startObstructed' : 'targetObstructed',
          )
        : (planner.checkTarget(position) ?? {
            position,
            point: project(position),
          });
    if (isRefusal(stop)) {
      return stop;
    }
    stops.push(stop);
  }

  const tracks = await planner.indexTracks(crossed);
  const lines = indexRodLines(
    rodLines.map(line => line.map(project)),
    project(targets.at(-1) ?? start),
  );
  const outboundWays: Section[][] = [];
  for (let index = 0; index < targets.length; index++) {
    const [from, to] = stops.slice(index);
    const way = await planner.findWay(from.point, to.point, {
      direction: 'outbound',
      tracks,
      rodLines: lines,
    });
    if (!way) {
      return planner.createNoWayRefusal(from.position, to.position);
    }
    outboundWays.push(way);
  }

  for (const coarseness of COARSENESS_STEPS) {
    const waypoints = [start];
    const targetIndexes: number[] = [];
    for (const [index, way] of outboundWays.entries()) {
      const [from, to] = stops.slice(index);
      waypoints.push(
        ...(await planner.listWaypoints(from, way, to, coarseness)),
      );
      targetIndexes.push(waypoints.length - 1);
    }
    if (home) {
      const [from, to] = stops.slice(-2);
      // By then the boat has crossed the way out too.
      const way = await planner.findWay(from.point, to.point, {
        direction: 'homeward',
        tracks: await planner.indexTracks([...crossed, waypoints.map(project)]),
        rodLines: lines,
      });
      if (!way) {
        return planner.createNoWayRefusal(from.position, home);
      }
      waypoints.push(
        ...(await planner.listWaypoints(from, way, to, coarseness)),
      );
    }
    if (waypoints.length <= maxWaypointCount) {
      const path = await describePath(chart, tracks, waypoints, task);
      return {status: 'ok', ...path, targetIndexes};
    }
  }
  return {
    status: 'blocked',
    reason: 'tooManyWaypoints',
    position: targets.at(-1) ?? start,
  };
}
