import {areTripsBlocked} from '../../models/boatCheck';
import {CancelledError} from '../../models/cancellation';
import {getFeatureAccess} from '../../models/device';
import {getDistanceM} from '../../models/geometry';
import {AT_HOME_DISTANCE_M} from '../../models/home';
import {logEvent} from '../../models/log';
import {
  MIN_MISSION_BATTERY_PCT,
  type Mission,
  MissionError,
  type MissionBlocker,
  type MissionKind,
} from '../../models/mission';
import type {
  AcceptedPlan,
  MissionPath,
  MissionPlan,
  MissionRequest,
} from '../../models/missionPlan';
import type {Position} from '../../models/position';
import type {TripBattery} from '../../models/range';
import {Task} from '../common/Task';
import {withTimeout} from '../common/withTimeout';
import type {DeviceServices} from '../connection';
import {
  getFreshBatteryPct,
  getFreshPosition,
  isConnected,
} from '../connection/selectors';
import type {Connection} from '../connection/types';
import type {AutopilotService} from './AutopilotService';
import type {ChartService, ChartSnapshot} from './ChartService';
import type {CrossedWater} from './CrossedWater';
import type {HomeService} from './HomeService';
import {type BoatSituation, planMission, retraceTrail} from './planMission';
import type {RangeService} from './RangeService';

/** How far the boat may drift from the start of a plan. It is well within the planner's clearance. */
const MAX_PLAN_DRIFT_M = 3;
/** After this, Return retraces the trail instead of waiting for the chart or the planner. */
const RETURN_TIMEOUT_MS = 2000;

interface Dependencies extends Pick<DeviceServices, 'connections'> {
  autopilot: AutopilotService;
  charts: ChartService;
  crossedWater: CrossedWater;
  home: HomeService;
  range: RangeService;
  canRecord(): boolean;
}

function createPlan(
  request: MissionRequest,
  {device, start, homePosition}: BoatSituation,
  path: MissionPath,
  chartRevision: number,
): MissionPlan {
  const basis = {deviceId: device.id, start, homePosition, chartRevision};
  return {...path, request, basis};
}

/** The lines of the rods that are out, but for the one that the boat carries. */
type RodLineSource = (carriedRodId?: string) => Position[][];

function addRod(
  {mission, request}: AcceptedPlan,
  isPreviewed: boolean,
): Mission {
  return request.kind === 'sendBoat' && request.rod
    ? {...mission, rod: {...request.rod, spotId: request.spotId, isPreviewed}}
    : mission;
}

/** Plans each kind of mission, checks its preconditions, and starts exactly what was planned. */
export class MissionService {
  private listRodLines: RodLineSource = () => [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Rods are built on this service, so they are connected afterwards. */
  setRodLineSource(source: RodLineSource): void {
    this.listRodLines = source;
  }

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
    const {homePosition, isConfirmed} = this.dependencies.home.store.getState();
    if (!isConfirmed) {
      return 'homeUnconfirmed';
    }
    if (!homePosition) {
      return 'noHome';
    }
    const isAtHome = getDistanceM(position, homePosition) <= AT_HOME_DISTANCE_M;
    const returnBlocker = isAtHome ? 'atHome' : null;
    const blocker =
      kind === 'return' ? returnBlocker : this.getOutboundBlocker(kind, boat);
    return blocker ?? (boat.status?.armed === false ? 'notArmed' : null);
  }

  /** A plan needs less than a start does, so a boat that is not armed yet has a preview. */
  canPlan(): boolean {
    return this.getSituation() !== null;
  }

  /** Rejects with a `MissionError` unless `canPlan`, and with a `CancelledError`. Return is never refused. */
  async plan(request: MissionRequest, task = new Task()): Promise<MissionPlan> {
    if (request.kind === 'return') {
      return this.planOrRetrace(request, task);
    }
    const {charts} = this.dependencies;
    this.requireSituation(request.kind);
    try {
      return await this.planOnChart(request, await charts.load(), task);
    } catch (error) {
      if (error instanceof CancelledError || error instanceof MissionError) {
        throw error;
      }
      logEvent(`Planning a mission of kind ${request.kind} failed`, error);
      return createPlan(
        request,
        this.requireSituation(request.kind),
        {status: 'refused', reason: 'chartUnavailable', position: null},
        charts.store.getState().revision,
      );
    }
  }

  /** For the one-tap Return. Rejects with a `MissionError` when it could not start. */
  async planReturn(): Promise<MissionPlan> {
    this.requireNoBlocker('return');
    return this.plan({kind: 'return'});
  }

  /** False once the boat has drifted, or Home, the chart or the boat itself has changed. */
  isPlanCurrent({basis}: MissionPlan): boolean {
    const situation = this.getSituation();
    const {revision} = this.dependencies.charts.store.getState();
    return (
      situation?.device.id === basis.deviceId &&
      getDistanceM(situation.start, basis.start) <= MAX_PLAN_DRIFT_M &&
      getDistanceM(situation.homePosition, basis.homePosition) === 0 &&
      basis.chartRevision === revision
    );
  }

  /** Includes the way to Home of a trip that stays out. Null without an estimate. */
  estimateBattery(plan: AcceptedPlan): TripBattery | null {
    return this.dependencies.range.estimateTrip({
      lengthM: plan.outboundLengthM,
      returnLengthM: plan.returnLengthM,
    });
  }

  isOutOfRange(plan: AcceptedPlan): boolean {
    return (
      plan.request.kind !== 'return' &&
      this.estimateBattery(plan)?.isOutOfRange === true
    );
  }

  /** Rejects with a `MissionError` or a `CommandError`. */
  async start(plan: MissionPlan, {isPreviewed = true} = {}): Promise<void> {
    this.requireNoBlocker(plan.request.kind);
    if (plan.status !== 'ok' || !this.isPlanCurrent(plan)) {
      throw new MissionError('noValidPlan');
    }
    if (this.isOutOfRange(plan)) {
      throw new MissionError('outOfRange');
    }
    await this.dependencies.autopilot.start(addRod(plan, isPreviewed));
  }

  private async planOnChart(
    request: MissionRequest,
    {chart, revision}: ChartSnapshot,
    task: Task,
  ): Promise<MissionPlan> {
    const situation = this.requireSituation(request.kind);
    const crossedPaths = this.dependencies.crossedWater.listPaths();
    const path = await planMission(request, {
      ...situation,
      chart,
      crossedPaths,
      rodLines: this.listRodLines(
        'rod' in request ? request.rod?.id : undefined,
      ),
      task,
    });
    return createPlan(request, situation, path, revision);
  }

  private async planOrRetrace(
    request: MissionRequest,
    task: Task,
  ): Promise<MissionPlan> {
    const {charts} = this.dependencies;
    // The soundings that the current chart lacks lie in crossed water.
    const planning = Promise.resolve(charts.getCurrent() ?? charts.load()).then(
      snapshot => this.planOnChart(request, snapshot, task),
    );
    const plan = await withTimeout(planning, RETURN_TIMEOUT_MS).catch(error =>
      logEvent('Planning Return failed', error),
    );
    task.cancel();
    if (plan && this.isPlanCurrent(plan)) {
      return plan;
    }
    const situation = this.requireSituation('return');
    const {revision} = charts.store.getState();
    return createPlan(request, situation, retraceTrail(situation), revision);
  }

  private getSituation(): BoatSituation | null {
    const {autopilot, charts, connections, home, range} = this.dependencies;
    const {boat} = connections.store.getState();
    const {homePosition, trail} = home.store.getState();
    const start = getFreshPosition(boat);
    const isIdle = autopilot.getMissionState().phase === 'idle';
    return boat && start && homePosition && isIdle
      ? {
          device: boat.device,
          start,
          homePosition,
          trail,
          rangeM: range.getRangeM(),
          hasExclusions: charts.hasExclusions,
        }
      : null;
  }

  private requireSituation(kind: MissionKind): BoatSituation {
    const situation = this.getSituation();
    if (!situation) {
      throw new MissionError(this.getBlocker(kind) ?? 'noHome');
    }
    return situation;
  }

  private requireNoBlocker(kind: MissionKind): void {
    const blocker = this.getBlocker(kind);
    if (blocker) {
      throw new MissionError(blocker);
    }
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
}
