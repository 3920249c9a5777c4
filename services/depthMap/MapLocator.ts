import type {FileAdapter} from '../../adapters/storage';
import {createProjection, getDistanceM} from '../../models/geometry';
import {type Position, toPosition} from '../../models/position';
import type {Water} from '../../models/water';
import type {Records} from '../database/Records';
import type {WaterLocator} from '../waters/CurrentWaterService';
import {CacheFiles} from './cache/CacheFiles';
import {type CacheIndex, TileCache} from './cache/TileCache';
import {getScansKey} from './CachedMapBuilder';
import type {DepthMapService} from './DepthMapService';
import {getDistanceToAreaM} from './summarizeSurface';

/** The map of a water that was named farther away is not built just to be asked. */
const MAX_WATER_DISTANCE_M = 30_000;
/** A map that takes longer goes on building, and answers a later question. */
const BUILD_TIMEOUT_MS = 2000;

interface Dependencies {
  files: FileAdapter;
  records: Records;
  depthMaps: DepthMapService;
}

/** Tells whether a water's depth map covers a position, and opens a map only when its bounds allow that. */
export class MapLocator implements WaterLocator {
  /** Null for a water whose index is missing or out of date. */
  private readonly indexes = new Map<string, Promise<CacheIndex | null>>();

  constructor(private readonly dependencies: Dependencies) {}

  handleScansChange(): void {
    this.indexes.clear();
  }

  async isOnMap(water: Water, position: Position): Promise<boolean> {
    const {depthMaps, records} = this.dependencies;
    if (!this.indexes.has(water.id)) {
      this.indexes.set(water.id, this.readCurrentIndex(water.id));
    }
    const index = await this.indexes.get(water.id);
    const mayCover = index
      ? index.summary !== null &&
        getDistanceToAreaM(
          index.summary.paintedArea,
          createProjection(index.origin).project(position),
        ) === 0
      : getDistanceM(toPosition(water) ?? position, position) <=
          MAX_WATER_DISTANCE_M &&
        (await records.scans.count({waterId: water.id})) > 0;
    if (!mayCover) {
      return false;
    }

    const {getGridDepth, release} = depthMaps.acquire(water.id);
    const build = depthMaps.load(water.id).catch(() => null);
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, BUILD_TIMEOUT_MS);
      void build.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const depth = getGridDepth(position, 0);
    release();
    if (!index) {
      // The build has written a new one.
      this.indexes.delete(water.id);
    }
    return depth !== null;
  }

  private async readCurrentIndex(waterId: string): Promise<CacheIndex | null> {
    const {files, records} = this.dependencies;
    const index = await new TileCache(
      new CacheFiles(files, waterId),
    ).readIndex();
    const scans = index
      ? await records.scans.list({waterId}).catch(() => [])
      : [];
    return index?.scansKey === getScansKey(scans.reverse()) ? index : null;
  }
}
