import type {StoreApi} from 'zustand/vanilla';

import type {
  BottomQuantity,
  DepthGrid,
  DepthMap,
  MapDepth,
} from '../../models/depthMap';
import {logEvent} from '../../models/log';
import type {Position} from '../../models/position';
import {Task} from '../common/Task';
import type {SoundingsEvent} from '../sonar/Recording';
import type {DepthMapBuilder} from './DepthMapBuilder';
import type {DepthMapState} from './depthMapState';
import {type DepthMapDependencies, MapUpdater} from './MapUpdater';
import {runSteps} from './steps';
import type {SurfaceTile} from './surface/SurfaceTile';

/** One water's map: it answers queries, and runs the updates one at a time. */
export class WaterDepthMap {
  readonly store: StoreApi<DepthMapState>;

  private readonly updater: MapUpdater;
  private isUpdateRequested = false;
  private runningUpdates: Promise<void> | null = null;
  private isDisposed = false;

  constructor(waterId: string, dependencies: DepthMapDependencies) {
    this.updater = new MapUpdater(waterId, dependencies, () => {
      this.isUpdateRequested = true;
    });
    this.store = this.updater.store;
  }

  private get builder(): DepthMapBuilder | undefined {
    return this.updater.source?.builder;
  }

  /** What a tap reads, by default at the level of the published map. Null where it is unpainted. */
  getDepth(position: Position, levelM?: number): MapDepth | null {
    const {map} = this.store.getState();
    return map && this.builder
      ? this.builder.getDepth(position, {
          intervalM: map.intervalM,
          levelM: levelM ?? map.levelM,
        })
      : null;
  }

  /** As drawn, at any level above the reference level. Null where the map is unpainted. */
  getGridDepth(position: Position, levelM: number): MapDepth | null {
    return this.builder?.getGridDepth(position, levelM) ?? null;
  }

  /** For the 3D view: the drawn depths, below the reference level. */
  listDrawnTiles(): SurfaceTile[] {
    return this.builder?.listDrawnTiles() ?? [];
  }

  /** For the planner: at today's level, or at the reference level while that is unknown. Null without a scan. */
  getDepthGrid(): DepthGrid | null {
    return (
      this.builder?.getDepthGrid(this.updater.getTodayLevelM() ?? 0) ?? null
    );
  }

  getHardness(position: Position): number | null {
    return this.builder?.getHardness(position) ?? null;
  }

  getWeedHeightM(position: Position): number | null {
    return this.updater.weedMap.getHeightM(position);
  }

  /** Updates build `quantities` too, until the returned function is called. */
  acquireQuantities(quantities: readonly BottomQuantity[]): () => void {
    return this.updater.acquireQuantities(quantities);
  }

  /** The published map, or the same at the reference level when that shows another. */
  async getReferenceMap(): Promise<DepthMap | null> {
    const {map} = this.store.getState();
    if (!map || map.levelM === 0 || !this.builder) {
      return map;
    }
    const task = new Task();
    return runSteps(
      this.builder.draw({...this.updater.getDrawOptions(), levelM: 0}),
      () => task.checkpoint(),
    );
  }

  /** Compares the map with the stored scans and areas. Resolves when it is up to date or has failed. */
  reloadScans(): Promise<void> {
    this.updater.invalidateScans();
    if (this.store.getState().status === 'failed') {
      this.store.setState({status: 'building', progress: 0});
    }
    return this.requestUpdate();
  }

  addLiveSoundings(event: SoundingsEvent): void {
    if (this.updater.queueLiveSoundings(event)) {
      void this.requestUpdate();
    }
  }

  requestUpdate(): Promise<void> {
    this.isUpdateRequested = true;
    this.runningUpdates ??= this.runUpdates();
    return this.runningUpdates;
  }

  /** Resolves when the map no longer writes to its cache. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.updater.cancelUpdate();
    await this.runningUpdates;
    await this.updater.weedMap.stop();
  }

  private async runUpdates(): Promise<void> {
    do {
      this.isUpdateRequested = false;
      try {
        await this.updater.update();
      } catch (error) {
        if (!this.isDisposed) {
          logEvent('Building a depth map failed', error);
        }
        this.updater.handleFailure();
      }
    } while (this.isUpdateRequested && !this.isDisposed);
    this.runningUpdates = null;
  }
}
