import {sum} from 'd3-array';

import {getBoatControls} from '../../models/boatControls';
import {type Device, hasCapability} from '../../models/device';
import {getDistanceM, getPathLengthM} from '../../models/geometry';
import {type Mission, toMissionWaypoint} from '../../models/mission';
import {
  type AcceptedPath,
  MAX_LEG_M,
  type MissionPath,
  type MissionRequest,
  type RefusedPath,
  type RouteRequest,
  type SendBoatRequest,
  type SurveyMissionRequest,
} from '../../models/missionPlan';
import type {MissionWaypoint} from '../../models/missionWaypoint';
import {findOutlineProblem} from '../../models/outlineProblem';
import type {PlannedPath, Refusal, TripPlan} from '../../models/plan';
import type {Position} from '../../models/position';
import {isRouteValid} from '../../models/route';
import {planReturnPath} from '../../models/trail';
import type {Task} from '../common/Task';
import type {Chart} from '../planner/Chart';
import {planSurveyPart} from '../planner/planSurveyPart';
import {planTrip} from '../planner/planTrip';

/** The share of the range that one part of a survey may use, since its turns cost more than a straight run. */
const SURVEY_RANGE_FRACTION = 0.8;

export interface BoatSituation {
  device: Device;
  start: Position;
  homePosition: Position;
  trail: Position[];
  /** Null without an estimate. */
  rangeM: number | null;
  /** True when the water has no-go areas or lines. */
  hasExclusions: boolean;
}

interface Context extends BoatSituation {
  chart: Chart;
  crossedPaths: Position[][];
  /** Of the other rods, each from the bank to its spot. */
  rodLines?: Position[][];
  task: Task;
}

function createRefusedPath(
  reason: RefusedPath['reason'],
  position: Position | null,
): RefusedPath {
  return {status: 'refused', reason, position};
}

function toRefusedPath(refusal: Refusal, {homePosition}: Context): RefusedPath {
  const {reason, position} = refusal;
  const isHome =
    reason === 'targetObstructed' && getDistanceM(position, homePosition) < 0.5;
  return {
    ...createRefusedPath(isHome ? 'homeObstructed' : reason, position),
    obstacleKind: 'obstacle' in refusal ? refusal.obstacle?.kind : undefined,
  };
}

/** `outboundEndIndex` is the waypoint at which the way to Home begins. */
function toAcceptedPath(
  mission: Mission,
  {stretches, leastDepth}: Pick<PlannedPath, 'stretches' | 'leastDepth'>,
  outboundEndIndex: number,
): AcceptedPath {
  const {waypoints} = mission;
  return {
    status: 'ok',
    mission,
    outboundLengthM: getPathLengthM(waypoints.slice(0, outboundEndIndex + 1)),
    returnLengthM: getPathLengthM(waypoints.slice(outboundEndIndex)),
    stretches,
    leastDepthM: leastDepth?.depthM ?? null,
    trailWarning: null,
  };
}

function createMission(
  request: MissionRequest,
  path: readonly Position[],
  device: Device,
): Mission {
  const speedMps = 'speedMps' in request ? request.speedMps : null;
  return {
    kind: request.kind,
    name: 'name' in request ? request.name : null,
    waypoints: path.map(toMissionWaypoint),
    ...(speedMps !== null && hasCapability(device, 'tripSpeed') && {speedMps}),
  };
}

function listTargets(
  request: SendBoatRequest | RouteRequest,
): MissionWaypoint[] {
  if (request.kind === 'route') {
    return request.waypoints;
  }
  const {approachPosition, target, hopperIndexes} = request;
  return [
    ...(approachPosition ? [toMissionWaypoint(approachPosition)] : []),
    {...target, hopperIndexes},
  ];
}

function checkTargets(
  targets: MissionWaypoint[],
  {device, start}: Context,
): RefusedPath | null {
  const {hopperCount} = getBoatControls(device);
  for (const [index, target] of targets.entries()) {
    if (getDistanceM(targets[index - 1] ?? start, target) > MAX_LEG_M) {
      return createRefusedPath('tooFar', target);
    }
    if (target.hopperIndexes.some(hopperIndex => hopperIndex >= hopperCount)) {
      return createRefusedPath('missingHopper', target);
    }
  }
  return null;
}

function planWayHome(context: Context): Promise<TripPlan | Refusal> {
  const {
    chart,
    crossedPaths,
    device,
    homePosition: home,
    rodLines,
    start,
    task,
  } = context;
  const {maxWaypointCount} = device;
  return planTrip(
    chart,
    {start, targets: [], home, crossedPaths, rodLines, maxWaypointCount},
    task,
  );
}

/** For the range check of a trip that stays out. Where the planner finds no way, the straight line is the least it takes. */
async function measureWayHome(
  outboundPath: Position[],
  context: Context,
): Promise<number> {
  const start = outboundPath[outboundPath.length - 1];
  const crossedPaths = [...context.crossedPaths, outboundPath];
  const plan = await planWayHome({...context, start, crossedPaths});
  return plan.status === 'ok'
    ? plan.lengthM
    : getDistanceM(start, context.homePosition);
}

async function planTargets(
  request: SendBoatRequest | RouteRequest,
  context: Context,
): Promise<MissionPath> {
  const {chart, crossedPaths, device, homePosition, start, task} = context;
  if (request.kind === 'route' && !isRouteValid(request)) {
    return createRefusedPath('invalidRoute', null);
  }
  const targets = listTargets(request);
  const refusal = checkTargets(targets, context);
  if (refusal) {
    return refusal;
  }
  const repeatCount = sum(targets, ({hopperIndexes}) =>
    Math.max(0, hopperIndexes.length - 1),
  );
  const plan = await planTrip(
    chart,
    {
      start,
      targets,
      home: request.shouldReturn ? homePosition : null,
      crossedPaths,
      rodLines: context.rodLines,
      maxWaypointCount: device.maxWaypointCount - repeatCount,
    },
    task,
  );
  if (plan.status !== 'ok') {
    return toRefusedPath(plan, context);
  }
  const mission = createMission(request, plan.waypoints, device);
  plan.targetIndexes.forEach((waypointIndex, index) =>
    mission.waypoints[waypointIndex].hopperIndexes.push(
      ...targets[index].hopperIndexes,
    ),
  );
  const turnIndex = plan.targetIndexes[targets.length - 1];
  return request.shouldReturn
    ? toAcceptedPath({...mission, turnIndex}, plan, turnIndex)
    : {
        ...toAcceptedPath(mission, plan, turnIndex),
        returnLengthM: await measureWayHome(plan.waypoints, context),
      };
}

async function planSurvey(
  request: SurveyMissionRequest,
  context: Context,
): Promise<MissionPath> {
  const {chart, crossedPaths, device, homePosition, rangeM, start, task} =
    context;
  const {corners, spacingM, waterId, passes} = request;
  const problem = findOutlineProblem({kind: 'shoreline', corners});
  if (problem) {
    return createRefusedPath(
      'invalidOutline',
      'position' in problem ? problem.position : null,
    );
  }
  if (corners.every(corner => getDistanceM(start, corner) > MAX_LEG_M)) {
    return createRefusedPath('tooFar', corners[0]);
  }
  const plan = await planSurveyPart(
    chart,
    {
      start,
      home: homePosition,
      outline: corners,
      spacingM,
      passes,
      crossedPaths,
      maxWaypointCount: device.maxWaypointCount,
      maxLengthM: rangeM === null ? undefined : rangeM * SURVEY_RANGE_FRACTION,
    },
    task,
  );
  if (plan.status !== 'ok') {
    return toRefusedPath(plan, context);
  }
  const mission: Mission = {
    ...createMission(request, plan.waypoints, device),
    turnIndex: plan.returnIndex,
    passes: plan.passes,
    deferredPassCount: plan.remainingPassCount,
    surveyArea: {corners, spacingM, waterId},
  };
  return {
    ...toAcceptedPath(mission, plan, plan.returnIndex),
    coveredFraction: plan.coveredFraction,
  };
}

/** The Return that needs no chart, and so cannot fail. */
export function retraceTrail(situation: BoatSituation): AcceptedPath {
  const {device, homePosition, start, trail} = situation;
  const {path, warning} = planReturnPath({
    trail,
    boatPosition: start,
    homePosition,
    maxWaypointCount: device.maxWaypointCount,
  });
  const mission = createMission({kind: 'return'}, path, device);
  return {
    ...toAcceptedPath(mission, {stretches: [], leastDepth: null}, 0),
    trailWarning: warning ?? (situation.hasExclusions ? 'unchecked' : null),
  };
}

async function planReturn(context: Context): Promise<AcceptedPath> {
  const plan = await planWayHome(context);
  if (plan.status === 'ok') {
    const mission = createMission(
      {kind: 'return'},
      plan.waypoints,
      context.device,
    );
    return toAcceptedPath(mission, plan, 0);
  }
  const path = retraceTrail(context);
  return plan.reason === 'noWay' ? {...path, trailWarning: 'obstructed'} : path;
}

/** Turns the angler's request into the planner's, and its result into a mission. */
export function planMission(
  request: MissionRequest,
  context: Context,
): Promise<MissionPath> {
  switch (request.kind) {
    case 'return':
      return planReturn(context);
    case 'survey':
      return planSurvey(request, context);
    default:
      return planTargets(request, context);
  }
}
