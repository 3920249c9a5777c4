/** Like the preview, this plans again when the plan is outdated on arrival. */
async function startMission({missions}, fields) {
  const request = {speedMps: null, ...fields};
  const firstPlan = await missions.plan(request);
  const plan = missions.isPlanCurrent(firstPlan)
    ? firstPlan
    : await missions.plan(request);
  if (plan.status === 'refused') {
    throw new Error(`The ${request.kind} mission was refused: ${plan.reason}`);
  }
  await missions.start(plan);
}

export function createSendBoatRequest({target, ...options}) {
  return {
    kind: 'sendBoat',
    target,
    name: target.name ?? null,
    spotId: null,
    approachPosition: null,
    hopperIndexes: [],
    shouldReturn: false,
    speedMps: null,
    ...options,
  };
}

export function sendBoat(services, options) {
  return startMission(services, createSendBoatRequest(options));
}

export function runRoute(services, route) {
  const waypoints = route.waypoints.map(waypoint => ({
    hopperIndexes: [],
    ...waypoint,
  }));
  return startMission(services, {...route, kind: 'route', waypoints});
}

export function runSurvey(services, corners, options = {}) {
  const {waterId} = services.currentWater.store.getState();
  const request = {kind: 'survey', waterId, corners, spacingM: 5, ...options};
  return startMission(services, request);
}

export async function returnHome({missions}) {
  await missions.start(await missions.planReturn());
}
