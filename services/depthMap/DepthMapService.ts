import type {DepthMap} from '../../models/depthMap';
import type {SoundingsEvent} from '../sonar/Recording';
import {
  type DepthMapDependencies,
  type DepthMapState,
  INITIAL_STATE,
  WaterDepthMap,
} from './WaterDepthMap';

/** Maps that stay in memory with no user, so that reopening one does not rebuild it. */
const MAX_IDLE_MAP_COUNT = 3;

export interface DepthMapHandle extends Pick<
  WaterDepthMap,
  'store' | 'getDepthM' | 'getHardness'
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

  constructor(private readonly dependencies: DepthMapDependencies) {}

  acquire(waterId: string): DepthMapHandle {
    const entry = this.entries.get(waterId) ?? {
      waterMap: new WaterDepthMap(waterId, this.dependencies),
      userCount: 0,
    };
    this.entries.delete(waterId);
    this.entries.set(waterId, entry);
    const {waterMap} = entry;
    entry.userCount++;
    void waterMap.reloadScans();

    let isReleased = false;
    return {
      store: waterMap.store,
      getDepthM: position => waterMap.getDepthM(position),
      getHardness: position => waterMap.getHardness(position),
      release: () => {
        if (!isReleased) {
          isReleased = true;
          entry.userCount--;
          this.evictIdleMaps(MAX_IDLE_MAP_COUNT);
        }
      },
    };
  }

  /** The up-to-date map, once. Null when nothing is surveyed. */
  async load(waterId: string): Promise<DepthMap | null> {
    const {store, release} = this.acquire(waterId);
    await this.find(waterId)?.requestUpdate();
    release();
    const {status, map} = store.getState();
    if (status === 'failed') {
      throw new Error(`Building the depth map of water ${waterId} failed`);
    }
    return map;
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
  }

  handleSettingsChange(): void {
    this.listActiveMaps().forEach(waterMap => void waterMap.requestUpdate());
  }

  handleLiveSoundings(event: SoundingsEvent): void {
    this.listActiveMaps().forEach(waterMap => waterMap.addLiveSoundings(event));
  }

  /** Drops the maps that are not in use. */
  clearCache(): void {
    this.evictIdleMaps(0);
  }

  dispose(): void {
    this.entries.forEach(({waterMap}) => waterMap.dispose());
    this.entries.clear();
  }

  private listActiveMaps(): WaterDepthMap[] {
    return [...this.entries.values()]
      .filter(({userCount}) => userCount > 0)
      .map(({waterMap}) => waterMap);
  }

  private evictIdleMaps(keptCount: number): void {
    const idleEntries = [...this.entries].filter(
      ([, {userCount}]) => userCount === 0,
    );
    const evictedCount = Math.max(0, idleEntries.length - keptCount);
    for (const [waterId, {waterMap}] of idleEntries.slice(0, evictedCount)) {
      waterMap.dispose();
      this.entries.delete(waterId);
    }
  }
}
