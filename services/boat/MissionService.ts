import {pairs} from 'd3-array';

import {getFeatureAccess} from '../../models/device';
import type {MissionWaypoint} from '../../models/deviceCommand';
import {getDistanceM} from '../../models/geometry';
import {AT_HOME_DISTANCE_M} from '../../models/home';
import {
  MIN_MISSION_BATTERY_PCT,
  MissionError,
  toMissionWaypoint,
  type MissionBlocker,
  type MissionKind,
} from '../../models/mission';
import type {Position} from '../../models/position';
import {isRouteValid, type Route} from '../../models/route';
import type {SurveyPlan} from '../../models/survey';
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
    if (this.dependencies.autopilot.isBusy(boat.device.id)) {
      return 'missionActive';
    }
    const position = getFreshPosition(boat);
    if (!position) {
      return 'noFix';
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
    await this.start(
      'route',
      route.name,
      route.waypoints.map(toMissionWaypoint),
    );
  }

  async sendBoat(options: SendBoatOptions): Promise<void> {
    const {target, hopperIndex, returnAfter} = options;
    await this.start('sendBoat', target.name ?? null, [
      {...toMissionWaypoint(target), hopperIndex},
      ...(returnAfter ? this.getPathBack().map(toMissionWaypoint) : []),
    ]);
  }

  async survey(plan: SurveyPlan): Promise<void> {
    await this.start('survey', null, plan.waypoints.map(toMissionWaypoint));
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
    await this.start('return', null, path.slice(1).map(toMissionWaypoint));
  }

  private getReturnBlocker(position: Position): MissionBlocker | null {
    const {homePosition, unconfirmedDistanceM} =
      this.dependencies.home.store.getState();
    if (!homePosition || unconfirmedDistanceM !== null) {
      return 'noHome';
    }
    const distanceM = getDistanceM(position, homePosition);
    return distanceM <= AT_HOME_DISTANCE_M ? 'atHome' : null;
  }

  private getOutboundBlocker(
    kind: MissionKind,
    boat: Connection,
  ): MissionBlocker | null {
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

  /** Back to where the boat is now, and on to Home if the trail is known to lead there. */
  private getPathBack(): Position[] {
    const {boat, position} = this.requireBoat('sendBoat');
    const outboundWaypointCount = 2;
    const plan = this.planPathHome(
      position,
      boat.device.maxWaypointCount - outboundWaypointCount,
    );
    return plan && !plan.warning && plan.lengthM > AT_HOME_DISTANCE_M
      ? plan.path
      : [position];
  }

  private async start(
    kind: MissionKind,
    name: string | null,
    targets: MissionWaypoint[],
  ): Promise<void> {
    const {boat, position} = this.requireBoat(kind);
    const waypoints = [toMissionWaypoint(position), ...targets];
    if (waypoints.length > boat.device.maxWaypointCount) {
      throw new MissionError('tooManyWaypoints');
    }
    const isTooFar = pairs(waypoints, getDistanceM).some(
      legM => legM > MAX_LEG_M,
    );
    if (isTooFar && kind !== 'return') {
      throw new MissionError('tooFar');
    }
    await this.dependencies.autopilot.start({
      deviceId: boat.device.id,
      kind,
      name,
      waypoints,
      startedAtMs: Date.now(),
    });
  }
}
