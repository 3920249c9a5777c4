import {createStore} from 'zustand/vanilla';

import {CancelledError} from '../../models/cancellation';
import {getDistanceM} from '../../models/geometry';
import {logEvent} from '../../models/log';
import {isAreaActive, type MapArea} from '../../models/mapArea';
import type {Position} from '../../models/position';
import {Task} from '../common/Task';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {DepthMapServices} from '../depthMap';
import {type Chart, createChart} from '../planner/Chart';
import type {SonarServices} from '../sonar';
import {findChartAreas} from './findChartAreas';

/** From farther away, the boat may be on another water. */
const MAX_CENTRE_OFFSET_M = 500;
/** A boat that is switched on at the car is then carried to the shoreline that its chart lacks. */
const SHORELINE_CHECK_OFFSET_M = 20;
/** A recording adds soundings every second, which is too often to build a chart. */
const SOUNDINGS_INTERVAL_MS = 20_000;

export interface ChartSnapshot {
  chart: Chart;
  revision: number;
}

interface ChartState {
  /** The newest one, also while the next is built. */
  chart: Chart | null;
  /** Increases with each change that outdates a plan. New soundings of a running recording are none. */
  revision: number;
}

type Dependencies = CoreServices &
  DeviceServices &
  SonarServices &
  DepthMapServices;

/** Keeps the planner's chart of the water that the boat is on: its areas, and its depths at today's level. */
export class ChartService {
  readonly store = createStore<ChartState>(() => ({chart: null, revision: 0}));

  private centre: Position | null = null;
  private areas: MapArea[] = [];
  private hasDistantShoreline = false;
  private snapshot: ChartSnapshot | null = null;
  private build: {task: Task; result: Promise<ChartSnapshot>} | null = null;
  private hasNewSoundings = false;
  private buildTimeMs = 0;

  constructor(private readonly dependencies: Dependencies) {
    const {connections, currentWater, disposer, recorder, records} =
      dependencies;
    disposer.add(() => this.followBoat(null));
    disposer.add(currentWater.store.subscribe(this.handleWaterChange));
    disposer.add(recorder.onSoundings(() => (this.hasNewSoundings = true)));
    disposer.add(
      records.onChange(kind => {
        if (kind === 'mapAreas' || kind === 'scans') {
          this.reload();
        }
      }),
    );
    disposer.add(
      connections.store.subscribe(({boat}, previous) => {
        if (boat?.device.minDepthM !== previous.boat?.device.minDepthM) {
          this.reload();
        }
        this.followBoat(boat?.lastPosition ?? null);
      }),
    );
  }

  /** Known before the chart is built. */
  get hasExclusions(): boolean {
    return this.areas.some(
      ({kind}) => kind === 'exclusionZone' || kind === 'exclusionLine',
    );
  }

  /** Null while the chart lacks a change other than new soundings. */
  getCurrent(): ChartSnapshot | null {
    const {revision} = this.store.getState();
    return this.snapshot?.revision === revision ? this.snapshot : null;
  }

  /** The chart with every change so far. Rejects without a boat's position, and when storage fails. */
  async load(): Promise<ChartSnapshot> {
    const current = this.getCurrent();
    if (current && !this.hasNewSoundings && !this.build) {
      return current;
    }
    const build = this.build ?? this.startBuild();
    try {
      return await build.result;
    } catch (error) {
      if (error instanceof CancelledError) {
        return this.load();
      }
      throw error;
    }
  }

  reload(): void {
    this.build?.task.cancel();
    this.build = null;
    this.dependencies.lifecycle.runInForeground(this.buildAhead);
    this.store.setState(({revision}) => ({revision: revision + 1}));
  }

  private readonly handleWaterChange = (
    {waterId}: {waterId: string | null},
    previous: {waterId: string | null},
  ): void => {
    if (waterId !== previous.waterId) {
      this.reload();
    }
  };

  /** Runs with each status, which also times the expiry of an area. */
  private followBoat(position: Position | null): void {
    const {centre} = this;
    const maxOffsetM = this.hasDistantShoreline
      ? SHORELINE_CHECK_OFFSET_M
      : MAX_CENTRE_OFFSET_M;
    const hasMoved =
      position && centre
        ? getDistanceM(position, centre) > maxOffsetM
        : position !== centre;
    if (hasMoved) {
      this.centre = position;
      this.reload();
    } else if (this.areas.some(area => !isAreaActive(area, Date.now()))) {
      this.areas = [];
      this.reload();
    } else if (
      centre &&
      this.hasNewSoundings &&
      !this.build &&
      performance.now() - this.buildTimeMs >= SOUNDINGS_INTERVAL_MS
    ) {
      this.dependencies.lifecycle.runInForeground(this.buildAhead);
    }
  }

  /** Nobody drives or plans in the background, where only `load` builds a chart. */
  private readonly buildAhead = (): void => {
    if (this.centre && !this.build) {
      this.startBuild();
    }
  };

  private startBuild(): NonNullable<typeof this.build> {
    const task = new Task();
    const result = this.buildChart(task).finally(() => {
      if (this.build?.task === task) {
        this.build = null;
      }
    });
    result.catch(error => {
      if (!(error instanceof CancelledError)) {
        logEvent('Building the chart failed', error);
      }
    });
    this.buildTimeMs = performance.now();
    return (this.build = {task, result});
  }

  private async buildChart(task: Task): Promise<ChartSnapshot> {
    const {connections, depthMaps} = this.dependencies;
    const {centre} = this;
    if (!centre) {
      throw new Error('A chart needs the position of a boat');
    }
    const {waterId, areas, hasDistantShoreline} = await findChartAreas(
      this.dependencies,
      centre,
    );
    await task.checkpoint();
    this.areas = areas;
    this.hasDistantShoreline = hasDistantShoreline;
    this.hasNewSoundings = false;
    const depthGrid =
      waterId === null ? null : await depthMaps.loadDepthGrid(waterId);
    const minDepthM = connections.store.getState().boat?.device.minDepthM;
    const chart = await createChart(
      {centre, areas, depthGrid, minDepthM},
      task,
    );
    // `reload` cancels the task, so a chart that gets past this has every change.
    await task.checkpoint();
    this.snapshot = {chart, revision: this.store.getState().revision};
    this.store.setState({chart});
    return this.snapshot;
  }
}
