import {throwIfAborted} from '../../models/cancellation';
import type {BottomQuantity, DepthGrid, DepthMap} from '../../models/depthMap';
import {logEvent} from '../../models/log';
import type {ScanLevels} from '../../models/waterLevel';
import {SerialQueue} from '../common/SerialQueue';
import type {SoundingsEvent} from '../sonar/Recording';
import {
  CacheFiles,
  DEPTH_MAP_DIRECTORY,
  listCachedWaterIds,
} from './cache/CacheFiles';
import {CellCache} from './cache/CellCache';
import {type DepthMapState, INITIAL_STATE} from './depthMapState';
import type {DepthMapDependencies} from './MapUpdater';
import {WaterDepthMap} from './WaterDepthMap';

/** Maps that stay in memory with no user, so that reopening one does not rebuild it. */
const MAX_IDLE_MAP_COUNT = 3;

export interface DepthMapHandle extends Pick<
  WaterDepthMap,
  | 'store'
  | 'getDepth'
  | 'getGridDepth'
  | 'getDepthGrid'
  | 'getHardness'
  | 'getWeedHeightM'
> {
  release(): void;
}

interface Entry {
  waterMap: WaterDepthMap;
  userCount: number;
}

/** The depth maps of all waters. Only those in use follow changes; the others catch up when acquired. */
export class DepthMapService {
  /** In order of last acquisition. */
  private readonly entries = new Map<string, Entry>();
  private readonly cacheCleanups = new SerialQueue();
  private readonly queuedLoads = new SerialQueue();

  constructor(private readonly dependencies: DepthMapDependencies) {}

  /** The map includes `quantities` until the handle is released. */
  acquire(
    waterId: string,
    quantities: readonly BottomQuantity[] = [],
  ): DepthMapHandle {
    const entry = this.entries.get(waterId) ?? {
      waterMap: new WaterDepthMap(waterId, this.dependencies),
      userCount: 0,
    };
    this.entries.delete(waterId);
    this.entries.set(waterId, entry);
    const {waterMap} = entry;
    entry.userCount++;
    const releaseQuantities = waterMap.acquireQuantities(quantities);
    void waterMap.reloadScans();

    let isReleased = false;
    return {
      store: waterMap.store,
      getDepth: (position, levelM) => waterMap.getDepth(position, levelM),
      getGridDepth: (position, levelM) =>
        waterMap.getGridDepth(position, levelM),
      getDepthGrid: () => waterMap.getDepthGrid(),
      getHardness: position => waterMap.getHardness(position),
      getWeedHeightM: position => waterMap.getWeedHeightM(position),
      release: () => {
        if (!isReleased) {
          isReleased = true;
          entry.userCount--;
          releaseQuantities();
          this.evictIdleMaps(MAX_IDLE_MAP_COUNT);
        }
      },
    };
  }

  /** The up-to-date map at the reference level, once. Null when nothing is surveyed. */
  load(waterId: string): Promise<DepthMap | null> {
    return this.readUpToDate(waterId, waterMap => waterMap.getReferenceMap());
  }

  /** As `load`, one water at a time, for a list. A load whose `signal` aborts while it is queued is skipped. */
  loadQueued(waterId: string, signal: AbortSignal): Promise<DepthMap | null> {
    return this.queuedLoads.run(() => {
      throwIfAborted(signal);
      return this.load(waterId);
    });
  }

  /** The up-to-date grid at today's level, once. Null without a scan. */
  loadDepthGrid(waterId: string): Promise<DepthGrid | null> {
    return this.readUpToDate(waterId, waterMap => waterMap.getDepthGrid());
  }

  /** The up-to-date levels of a water's scans, once. */
  loadLevels(waterId: string): Promise<ScanLevels> {
    return this.readUpToDate(waterId, ({store}) => store.getState().levels);
  }

  /** Undefined unless the water's map is acquired or cached. */
  find(waterId: string): WaterDepthMap | undefined {
    return this.entries.get(waterId)?.waterMap;
  }

  getState(waterId: string): DepthMapState {
    return this.find(waterId)?.store.getState() ?? INITIAL_STATE;
  }

  handleScansChange(): void {
    this.listActiveMaps().forEach(waterMap => void waterMap.reloadScans());
    void this.removeDeletedScans();
  }

  handleAreasChange(): void {
    this.listActiveMaps().forEach(waterMap => void waterMap.reloadScans());
  }

  handleSettingsChange(): void {
    this.listActiveMaps().forEach(waterMap => void waterMap.requestUpdate());
  }

  handleLiveSoundings(event: SoundingsEvent): void {
    this.listActiveMaps().forEach(waterMap => waterMap.addLiveSoundings(event));
  }

  /** Removes what the caches hold of scans that were deleted or have left their water. Never rejects. */
  removeDeletedScans(): Promise<void> {
    const {files, scans} = this.dependencies;
    return (
      this.cacheCleanups
        .run(async () => {
          for (const waterId of await listCachedWaterIds(files)) {
            const waterScans = await scans.list({waterId});
            const cache = new CellCache(new CacheFiles(files, waterId));
            if (
              waterScans.length === 0 ||
              (await cache.listOrphanNames(waterScans)).length > 0
            ) {
              // The tiles hold their depths too, so the map is updated.
              await this.loadLevels(waterId);
            }
          }
        })
        // The next launch or change of a scan tries again.
        .catch(error => logEvent('Cleaning the depth map cache failed', error))
    );
  }

  /** Drops the maps that are not in use, and every cache on disk. */
  async clearCache(): Promise<void> {
    await this.removeDeletedScans();
    await Promise.all([
      ...this.evictIdleMaps(0),
      ...this.listActiveMaps().map(waterMap => waterMap.reloadScans()),
    ]);
    await this.dependencies.files.remove(DEPTH_MAP_DIRECTORY);
  }

  dispose(): void {
    this.entries.forEach(({waterMap}) => void waterMap.dispose());
    this.entries.clear();
  }

  private async readUpToDate<Result>(
    waterId: string,
    read: (waterMap: WaterDepthMap) => Result | Promise<Result>,
  ): Promise<Result> {
    const {release} = this.acquire(waterId);
    try {
      const waterMap = this.find(waterId);
      await waterMap?.requestUpdate();
      if (!waterMap || waterMap.store.getState().status === 'failed') {
        throw new Error(`Building the depth map of water ${waterId} failed`);
      }
      return await read(waterMap);
    } finally {
      release();
    }
  }

  private listActiveMaps(): WaterDepthMap[] {
    return [...this.entries.values()]
      .filter(({userCount}) => userCount > 0)
      .map(({waterMap}) => waterMap);
  }

  /** Returns a promise for the disposal of each evicted map. */
  private evictIdleMaps(keptCount: number): Promise<void>[] {
    const idleEntries = [...this.entries].filter(
      ([, {userCount}]) => userCount === 0,
    );
    const evictedCount = Math.max(0, idleEntries.length - keptCount);
    return idleEntries.slice(0, evictedCount).map(([waterId, {waterMap}]) => {
      this.entries.delete(waterId);
      return waterMap.dispose();
    });
  }
}
