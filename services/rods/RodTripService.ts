import {createStore} from 'zustand/vanilla';

import {getBoatControls} from '../../models/boatControls';
import {isSamePath} from '../../models/isSamePath';
import {logEvent} from '../../models/log';
import {MissionError} from '../../models/mission';
import {
  getStretchLengthM,
  MAX_IGNORED_STRETCH_M,
  type MissionPlan,
  type SendBoatRequest,
} from '../../models/missionPlan';
import {isOnMission} from '../../models/missionState';
import {isWaypointAtSpot} from '../../models/missionWaypoint';
import {getRodHopperIndexes, type Rod} from '../../models/rod';
import type {Spot} from '../../models/spot';
import type {BoatServices} from '../boat';
import {armAndRun} from '../boat/armAndRun';
import {Task} from '../common/Task';
import {withTimeout} from '../common/withTimeout';
import type {DeviceServices} from '../connection';

/** A later start would surprise an angler who has gone back to the boat. */
const PLANNING_TIMEOUT_MS = 5000;

/** `needsPreview` means that nothing was sent to the boat. */
export type RodTripResult = 'started' | 'needsPreview';

/** Starts a rod's trip without a preview, but only on the path that the angler has confirmed for that rod. */
export class RodTripService {
  readonly store = createStore<{startingRodId: string | null}>(() => ({
    startingRodId: null,
  }));

  constructor(private readonly dependencies: DeviceServices & BoatServices) {}

  createRequest(rod: Rod, spot: Spot): SendBoatRequest {
    const {boat} = this.dependencies.connections.store.getState();
    // The planner refuses a hopper that the boat lacks, and would accept a trip without any.
    const hopperCount = getBoatControls(boat?.device).hopperCount || 1;
    return {
      kind: 'sendBoat',
      rod: {id: rod.id, number: rod.number},
      target: {lat: spot.lat, lon: spot.lon},
      name: spot.name,
      spotId: spot.id,
      approachPosition: spot.approachPosition,
      hopperIndexes: getRodHopperIndexes(rod, hopperCount),
      shouldReturn: true,
      speedMps: null,
    };
  }

  /** `mayArm` is true when the button said that it arms. Rejects with a `MissionError` or a `CommandError`. */
  async start(
    rod: Rod,
    spot: Spot,
    {mayArm}: {mayArm: boolean},
  ): Promise<RodTripResult> {
    const blocker = this.isBusy(rod)
      ? 'missionActive'
      : this.dependencies.missions.getBlocker('sendBoat');
    if (blocker && !(blocker === 'notArmed' && mayArm)) {
      throw new MissionError(blocker);
    }
    this.store.setState({startingRodId: rod.id});
    try {
      const plan = await this.planInTime(this.createRequest(rod, spot));
      if (!plan || !this.isConfirmed(plan, rod, spot)) {
        return 'needsPreview';
      }
      const startPlan = (): Promise<void> =>
        this.dependencies.missions.start(plan, {isPreviewed: false});
      await (blocker === 'notArmed'
        ? armAndRun(this.dependencies, startPlan)
        : startPlan());
      return 'started';
    } finally {
      this.store.setState({startingRodId: null});
    }
  }

  /** Also while another boat than the connected one carries `rod`. */
  private isBusy(rod: Rod): boolean {
    const {states} = this.dependencies.autopilot.store.getState();
    return (
      this.store.getState().startingRodId !== null ||
      states.filter(isOnMission).some(({mission}) => mission.rod?.id === rod.id)
    );
  }

  private async planInTime(
    request: SendBoatRequest,
  ): Promise<MissionPlan | null> {
    const task = new Task();
    try {
      const planning = this.dependencies.missions.plan(request, task);
      return await withTimeout(planning, PLANNING_TIMEOUT_MS);
    } catch (error) {
      task.cancel();
      logEvent("Planning a rod's trip failed", error);
      return null;
    }
  }

  private isConfirmed(
    plan: MissionPlan,
    {confirmedPath}: Rod,
    spot: Spot,
  ): boolean {
    const {charts, missions} = this.dependencies;
    const chart = charts.getCurrent()?.chart;
    if (plan.status !== 'ok' || !confirmedPath || !chart) {
      return false;
    }
    const suspectM = getStretchLengthM(
      plan.stretches.filter(({kind}) => kind === 'suspect'),
    );
    return (
      missions.isPlanCurrent(plan) &&
      !missions.isOutOfRange(plan) &&
      suspectM <= MAX_IGNORED_STRETCH_M &&
      // `isSamePath` allows an offset that would put a margin spot on the bank.
      confirmedPath.some(waypoint => isWaypointAtSpot(waypoint, spot)) &&
      isSamePath(plan.mission.waypoints, confirmedPath, chart)
    );
  }
}
