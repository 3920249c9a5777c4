import {sum} from 'd3-array';

import {getDistanceM, getPathLengthM} from '../../models/geometry';
import {
  CLEARANCE_M,
  type Refusal,
  type SurveyPartPlan,
  type SurveyRequest,
} from '../../models/plan';
import type {Position} from '../../models/position';
import type {SurveyPass} from '../../models/surveyCoverage';
import type {Task} from '../common/Task';
import type {Chart} from './Chart';
import {describePath} from './describePath';
import {FreeSpace} from './search/FreeSpace';
import {clipPass, layOutPasses, type Pass} from './survey/layOutPasses';
import {PassQueue} from './survey/PassQueue';
import {SurveyArea} from './survey/SurveyArea';
import {isRefusal, type Stop, WayPlanner, type WayRules} from './WayPlanner';

/** A pass, with the whole path from the start to its end. */
interface Step {
  pass: SurveyPass;
  exit: Stop;
  waypoints: Position[];
  lengthM: number;
}

/** The stored passes are clipped again, since the last part may have measured a shallow. */
async function listPasses(
  chart: Chart,
  area: SurveyArea,
  {spacingM, passes: storedPasses}: SurveyRequest,
  task: Task,
): Promise<{passes: SurveyPass[]; fullLengthM: number}> {
  const {project, unproject} = chart.projection;
  const toSurveyPass = ([from, to]: Pass): SurveyPass => ({
    from: unproject(from),
    to: unproject(to),
    isRecorded: false,
  });
  const layout = await layOutPasses(chart, area, spacingM, task);
  const passes = storedPasses ? [] : layout.passes.map(toSurveyPass);
  for (const pass of storedPasses ?? []) {
    const line: Pass = [project(pass.from), project(pass.to)];
    passes.push(
      ...(pass.isRecorded
        ? [pass]
        : (await clipPass(chart, area, line, task)).map(toSurveyPass)),
    );
  }
  return {passes, fullLengthM: layout.fullLengthM};
}

/** The waypoints after `from`. They leave the area only if an end is outside, or an obstacle divides it. */
async function joinStops(
  planner: WayPlanner,
  area: SurveyArea,
  [from, to]: Stop[],
  rules: WayRules,
): Promise<Position[] | null> {
  const findWay = (
    limits: Partial<WayRules>,
  ): ReturnType<WayPlanner['findWay']> =>
    planner.findWay(from.point, to.point, {...rules, ...limits});
  const isInside = [from, to].every(({point}) =>
    area.contains(point.x, point.y),
  );
  const way =
    (isInside
      ? await findWay({fence: area.fence, isInSurvey: () => true})
      : null) ?? (await findWay({isInSurvey: area.contains}));
  return way && planner.listWaypoints(from, way, to);
}

/** Plans as many of a survey's unrecorded passes as fit one mission, and the way to Home. */
export async function planSurveyPart(
  chart: Chart,
  request: SurveyRequest,
  task: Task,
): Promise<SurveyPartPlan | Refusal> {
  const {
    outline,
    maxWaypointCount,
    maxLengthM = Infinity,
    crossedPaths = [],
  } = request;
  const {project} = chart.projection;
  const farCorner = outline.find(corner => !chart.isInRange(project(corner)));
  if (farCorner) {
    return {status: 'blocked', reason: 'tooFar', position: farCorner};
  }
  if (outline.length < 3) {
    return {
      status: 'blocked',
      reason: 'noPasses',
      position: outline[0] ?? request.start,
    };
  }
  const crossed = crossedPaths.map(path => path.map(project));
  const points = [request.start, request.home, ...outline].map(project);
  const planner = new WayPlanner(chart, points, crossed, task);
  const start = await planner.findFreeStop(request.start, 'startObstructed');
  if (isRefusal(start)) {
    return start;
  }
  const home = await planner.findFreeStop(request.home, 'targetObstructed');
  if (isRefusal(home)) {
    return home;
  }

  const area = new SurveyArea(outline.map(project));
  const {passes: allPasses, fullLengthM} = await listPasses(
    chart,
    area,
    request,
    task,
  );
  const tracks = await planner.indexTracks(crossed);
  const queue = new PassQueue(
    allPasses.filter(pass => !pass.isRecorded),
    project,
    new FreeSpace(
      {borders: chart.borders, clearanceM: CLEARANCE_M, fence: area.fence},
      [],
    ),
  );
  const unreachable: SurveyPass[] = [];
  const steps: Step[] = [];
  let last = {exit: start, waypoints: [request.start], lengthM: 0};
  while (
    last.waypoints.length < maxWaypointCount &&
    last.lengthM <= maxLengthM
  ) {
    const next =
      steps.length > 0
        ? queue.takeNext(last.exit.point)
        : queue.takeFirst(start.point);
    if (!next) {
      break;
    }
    const {pass, entry, exit} = next;
    const join = await joinStops(planner, area, [last.exit, entry], {
      direction: 'outbound',
      tracks,
    });
    if (join) {
      const added = [...join, exit.position];
      last = {
        exit,
        waypoints: [...last.waypoints, ...added],
        lengthM: last.lengthM + getPathLengthM([last.exit.position, ...added]),
      };
      steps.push({...last, pass});
    } else {
      unreachable.push(...(await queue.takeConnected(next, task)));
    }
  }
  if (steps.length === 0 && maxWaypointCount > 1) {
    return unreachable.length > 0
      ? planner.createNoWayRefusal(request.start, unreachable[0].from)
      : {status: 'blocked', reason: 'noPasses', position: outline[0]};
  }

  const passes = allPasses.filter(pass => !unreachable.includes(pass));
  let reason: 'tooLong' | 'tooManyWaypoints' = 'tooManyWaypoints';
  for (; steps.length > 0; steps.pop()) {
    const {exit, waypoints: outbound} = steps[steps.length - 1];
    const homeward = await joinStops(planner, area, [exit, home], {
      direction: 'homeward',
      tracks: await planner.indexTracks([...crossed, outbound.map(project)]),
    });
    if (!homeward) {
      return planner.createNoWayRefusal(exit.position, request.home);
    }
    const waypoints = [...outbound, ...homeward];
    reason =
      getPathLengthM(waypoints) > maxLengthM ? 'tooLong' : 'tooManyWaypoints';
    if (reason !== 'tooLong' && waypoints.length <= maxWaypointCount) {
      const passLengthM = sum(passes, ({from, to}) => getDistanceM(from, to));
      return {
        status: 'ok',
        ...(await describePath(chart, tracks, waypoints, task)),
        passes,
        passIndexes: steps.map(({pass}) => passes.indexOf(pass)),
        returnIndex: outbound.length - 1,
        remainingPassCount:
          passes.filter(pass => !pass.isRecorded).length - steps.length,
        coveredFraction: Math.min(1, passLengthM / fullLengthM),
      };
    }
  }
  return {status: 'blocked', reason, position: outline[0]};
}
