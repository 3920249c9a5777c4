import {pairs} from 'd3-array';

import {areTripsBlocked} from '../../models/boatCheck';
import {getFeatureAccess} from '../../models/device';
import {getDistanceM} from '../../models/geometry';
import {AT_HOME_DISTANCE_M} from '../../models/home';
import {
  MIN_MISSION_BATTERY_PCT,
  MissionError,
  SPOT_WAYPOINT_INDEX,
  toMissionWaypoint,
  type Mission,
  type MissionBlocker,
  type MissionKind,
} from '../../models/mission';
import {toDeviceWaypoints} from '../../models/missionWaypoint';
import type {Position} from '../../models/position';
import {isRouteValid, type Route} from '../../models/route';
import type {SurveyPath} from '../../models/survey';
import {planReturnPath, type ReturnPlan} from '../../models/trail';
import type {DeviceServices} from '../connection';
import {
  getFreshBatteryPct,
  getFreshPosition,
  isConnected,
} from '../connection/selectors';
import type {Connection} from '../connection/types';
import type {AutopilotService} from './AutopilotService';
import type {HomeService} from './HomeService';

/** How far the boat may drift while the angler looks at a planned Return. */
const MAX_PLAN_DRIFT_M = 5;
/** A longer leg leads to a spot or route of another water, and so into the bank. */
const MAX_LEG_M = 2000;

export interface SendBoatOptions {
  target: Position & {name?: string};
  /** Null arrives without a release. */
  hopperIndex: number | null;
  returnAfter: boolean;
}

interface Dependencies extends Pick<DeviceServices, 'connections'> {
  autopilot: AutopilotService;
  home: HomeService;
  canRecord(): boolean;
}

/**
 * Checks the preconditions of each kind of mission and builds its waypoints.
 * A method that starts one rejects with a `MissionError` or a `CommandError`.
 */
export class MissionService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Why a mission of `kind` cannot start now; null when it can. */
  getBlocker(kind: MissionKind): MissionBlocker | null {
    const {boat} = this.dependencies.connections.store.getState();
    if (!boat || !isConnected(boat)) {
      return 'noBoat';
    }
    const access = getFeatureAccess(boat.device, 'autopilot');
    if (access !== 'active') {
      return access;
    }
    if (this.dependencies.autopilot.getMissionState().phase !== 'idle') {
      return 'missionActive';
    }
    const position = getFreshPosition(boat);
    if (!position) {
      return 'noFix';
    }
    if (!this.dependencies.home.store.getState().isConfirmed) {
      return 'homeUnconfirmed';
    }
    const blocker =
      kind === 'return'
        ? this.getReturnBlocker(position)
        : this.getOutboundBlocker(kind, boat);
    return blocker ?? (boat.status?.armed === false ? 'notArmed' : null);
  }

  async runRoute(route: Pick<Route, 'name' | 'waypoints'>): Promise<void> {
    if (!isRouteValid(route)) {
      throw new MissionError('invalidRoute');
    }
    await this.start({
      kind: 'route',
      name: route.name,
      waypoints: route.waypoints.map(toMissionWaypoint),
    });
  }

  async sendBoat(options: SendBoatOptions): Promise<void> {
    const {target, hopperIndex, returnAfter} = options;
    this.requireBoat('sendBoat');
    const returnPath = returnAfter ? this.planComeBack()?.path : [];
    if (!returnPath) {
      throw new MissionError('noHome');
    }
    await this.start({
      kind: 'sendBoat',
      name: target.name ?? null,
      waypoints: [
        {
          ...toMissionWaypoint(target),
          hopperIndexes: hopperIndex === null ? [] : [hopperIndex],
        },
        ...returnPath.map(toMissionWaypoint),
      ],
    });
  }

  async survey({waypoints, passes}: SurveyPath): Promise<void> {
    await this.start({
      kind: 'survey',
      name: null,
      waypoints: waypoints.map(toMissionWaypoint),
      passes,
    });
  }

  /** The path after a Send boat's spot: back to where the boat is now, and on to Home. Null without a fix or Home. */
  planComeBack(): ReturnPlan | null {
    const {boat} = this.dependencies.connections.store.getState();
    const position = getFreshPosition(boat);
    if (!boat || !position) {
      return null;
    }
    const outboundWaypointCount = SPOT_WAYPOINT_INDEX + 1;
    const plan = this.planPathHome(
      position,
      boat.device.maxWaypointCount - outboundWaypointCount,
    );
    return plan && plan.lengthM <= AT_HOME_DISTANCE_M
      ? {...plan, path: plan.path.slice(-1)}
      : plan;
  }

  /** Throws a `MissionError`. A plan with a `warning` needs the angler's confirmation. */
  planReturn(): ReturnPlan {
    const {boat, position} = this.requireBoat('return');
    const plan = this.planPathHome(position, boat.device.maxWaypointCount);
    if (!plan) {
      throw new MissionError('noHome');
    }
    return plan;
  }

  async returnHome({path}: ReturnPlan): Promise<void> {
    const {position} = this.requireBoat('return');
    if (getDistanceM(position, path[0]) > MAX_PLAN_DRIFT_M) {
      throw new MissionError('boatMoved');
    }
    await this.start({
      kind: 'return',
      name: null,
      waypoints: path.slice(1).map(toMissionWaypoint),
    });
  }

  private getReturnBlocker(position: Position): MissionBlocker | null {
    const {homePosition} = this.dependencies.home.store.getState();
    if (!homePosition) {
      return 'noHome';
    }
    const distanceM = getDistanceM(position, homePosition);
    return distanceM <= AT_HOME_DISTANCE_M ? 'atHome' : null;
  }

  private getOutboundBlocker(
    kind: MissionKind,
    boat: Connection,
  ): MissionBlocker | null {
    if (areTripsBlocked(boat.status)) {
      return 'unsafeSettings';
    }
    const batteryPct = getFreshBatteryPct(boat);
    if (batteryPct === null) {
      const hasVoltage = boat.status?.batteryV.some(
        voltageV => voltageV !== null,
      );
      return hasVoltage ? 'voltageOnly' : 'batteryUnknown';
    }
    if (batteryPct <= MIN_MISSION_BATTERY_PCT) {
      return 'lowBattery';
    }
    return kind === 'survey' && !this.dependencies.canRecord()
      ? 'noSonar'
      : null;
  }

  private requireBoat(kind: MissionKind): {
    boat: Connection;
    position: Position;
  } {
    const {boat} = this.dependencies.connections.store.getState();
    const position = getFreshPosition(boat);
    const blocker = this.getBlocker(kind);
    if (blocker || !boat || !position) {
      throw new MissionError(blocker ?? 'noBoat');
    }
    return {boat, position};
  }

  private planPathHome(
    boatPosition: Position,
    maxWaypointCount: number,
  ): ReturnPlan | null {
    const {homePosition, trail} = this.dependencies.home.store.getState();
    return (
      homePosition &&
      planReturnPath({trail, boatPosition, homePosition, maxWaypointCount})
    );
  }

  /** `mission.waypoints` excludes the boat's position, which this adds as the first. */
  private async start(mission: Mission & {kind: MissionKind}): Promise<void> {
    const {kind} = mission;
    const {boat, position} = this.requireBoat(kind);
    const waypoints = [toMissionWaypoint(position), ...mission.waypoints];
    if (toDeviceWaypoints(waypoints).length > boat.device.maxWaypointCount) {
      throw new MissionError('tooManyWaypoints');
    }
    const isTooFar = pairs(waypoints, getDistanceM).some(
      legM => legM > MAX_LEG_M,
    );
    if (isTooFar && kind !== 'return') {
      throw new MissionError('tooFar');
    }
    await this.dependencies.autopilot.start({...mission, waypoints});
  }
}
