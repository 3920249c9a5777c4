import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {getDistanceM} from '../../models/geometry';
import {logWarning} from '../../models/log';
import type {Position} from '../../models/position';
import {type Water, WATER_RADIUS_M} from '../../models/water';
import {StoredValue} from '../common/StoredValue';
import type {Records} from '../database/Records';
import {createWater} from './createWater';

const STORAGE_KEY = 'currentWaterId';
/** The current water is found again when the boat has moved this far. */
const REEVALUATION_DISTANCE_M = 300;
/** Two shorelines can lie much closer than that, so they are checked after this distance. */
const SHORELINE_CHECK_DISTANCE_M = 20;
/** A water that the user picked holds for one visit. */
const PICK_DURATION_MS = 12 * 3_600_000;

export interface WaterLocator {
  isOnMap(water: Water, position: Position): Promise<boolean>;
}

interface CurrentWaterState {
  waterId: string | null;
}

/** The water that new spots, scans and routes are assigned to. */
export class CurrentWaterService {
  readonly store = createStore<CurrentWaterState>(() => ({waterId: null}));
  private readonly storedId: StoredValue<string>;
  private evaluatedPosition: Position | null = null;
  /** By the wall clock, which runs on while the phone sleeps. Null unless the user picked the current water. */
  private pickedAtMs: number | null = null;
  private shorelineCheck: {position: Position; waterIdsKey: string} | null =
    null;
  private locator: WaterLocator | null = null;

  constructor(
    private readonly records: Records,
    private readonly adapters: Pick<Adapters, 'files' | 'keyValue'>,
  ) {
    this.storedId = new StoredValue(adapters.keyValue, STORAGE_KEY, z.string());
  }

  /** Depth maps are built on this service, so they are connected afterwards. */
  setLocator(locator: WaterLocator): void {
    this.locator = locator;
  }

  /** Restores the last choice, or the newest water when that one no longer exists. */
  async load(): Promise<void> {
    const storedId = await this.storedId.load();
    const stored =
      storedId === null ? null : await this.records.waters.get(storedId);
    const [newest] = await this.records.waters.list({limit: 1});
    this.evaluatedPosition = null;
    this.pickedAtMs = null;
    this.store.setState({waterId: (stored ?? newest)?.id ?? null});
  }

  /** The user's pick, which wins over the distance rule. */
  select(waterId: string | null): Promise<void> {
    const switching = this.switchTo(waterId);
    this.pickedAtMs = waterId === null ? null : Date.now();
    return switching;
  }

  /** A change that the user did not ask for. Never rejects: after a failed write, it holds until the app closes. */
  async switchTo(waterId: string | null): Promise<void> {
    if (waterId !== this.store.getState().waterId) {
      this.pickedAtMs = null;
    }
    this.store.setState({waterId});
    await this.storedId.save(waterId);
  }

  /** Switches to a water that encloses `position` or is in range of it, preferably the current one, or else to none. */
  async switchToWaterAt(position: Position): Promise<void> {
    const waterIds = [
      ...(await this.records.mapAreas.findEnclosingWaterIds(position)),
      ...(await this.records.waters.findNearbyIds(position)),
    ];
    const {waterId} = this.store.getState();
    await this.switchTo(
      waterIds.find(id => id === waterId) ??
        waterIds.at(0) ??
        (await this.findMappedWaterId(position, null)),
    );
  }

  /** Creates a water with the unassigned records around `position`, and makes it the current one. */
  async create(name: string, position: Position | null): Promise<Water> {
    const water = await createWater(
      {records: this.records, files: this.adapters.files},
      name,
      position,
    );
    // Naming the water that a device is on picks it; any other is only planned for.
    const {evaluatedPosition} = this;
    const isPick =
      evaluatedPosition !== null &&
      getDistanceM(evaluatedPosition, position ?? evaluatedPosition) <=
        WATER_RADIUS_M;
    await (isPick ? this.select(water.id) : this.switchTo(water.id));
    return water;
  }

  /**
   * In this order: a picked water in range, the water whose shoreline or else depth map
   * holds `position`, a picked water anywhere, the current water in range, and the nearest one in range.
   */
  async findWaterId(position: Position | null): Promise<string | null> {
    const {waterId} = this.store.getState();
    if (position === null) {
      return waterId;
    }
    const {mapAreas, waters} = this.records;
    const enclosingIds = await mapAreas.findEnclosingWaterIds(position);
    const nearbyIds = await waters.findNearbyIds(position);
    const isInRange =
      waterId !== null &&
      ([...enclosingIds, ...nearbyIds].includes(waterId) ||
        !(await waters.hasLocation(waterId)));
    const isPicked =
      this.pickedAtMs !== null &&
      Date.now() - this.pickedAtMs < PICK_DURATION_MS;
    if (isPicked && isInRange) {
      return waterId;
    }
    if (enclosingIds.length > 0) {
      return enclosingIds.find(id => id === waterId) ?? enclosingIds[0];
    }
    const defaultId = isPicked || isInRange ? waterId : (nearbyIds[0] ?? null);
    return (await this.findMappedWaterId(position, defaultId)) ?? defaultId;
  }

  /** Follows the position of the boat or sonar. Never rejects. */
  async reportPosition(position: Position): Promise<void> {
    try {
      const isNearEvaluated =
        this.evaluatedPosition !== null &&
        getDistanceM(this.evaluatedPosition, position) <
          REEVALUATION_DISTANCE_M;
      if (isNearEvaluated && !(await this.hasEnteredShoreline(position))) {
        return;
      }
      this.evaluatedPosition = position;
      const previousId = this.store.getState().waterId;
      const waterId = await this.findWaterId(position);
      // Asking the maps takes time, in which the boat or the user may have moved on.
      if (
        this.evaluatedPosition !== position ||
        this.store.getState().waterId !== previousId
      ) {
        return;
      }
      await this.switchTo(waterId);
      if (waterId !== null) {
        await this.records.waters.setMissingPosition(waterId, position);
      }
    } catch (error) {
      logWarning('Failed to update the current water', error);
    }
  }

  /** Never rejects. */
  async clearIfDeleted(): Promise<void> {
    const {waterId} = this.store.getState();
    try {
      if (waterId !== null && !(await this.records.waters.get(waterId))) {
        this.evaluatedPosition = null;
        await this.switchTo(null);
      }
    } catch (error) {
      logWarning(`Failed to check that water ${waterId} exists`, error);
    }
  }

  private async hasEnteredShoreline(position: Position): Promise<boolean> {
    const previous = this.shorelineCheck;
    if (
      previous &&
      getDistanceM(previous.position, position) < SHORELINE_CHECK_DISTANCE_M
    ) {
      return false;
    }
    const waterIds =
      await this.records.mapAreas.findEnclosingWaterIds(position);
    const waterIdsKey = waterIds.join();
    this.shorelineCheck = {position, waterIdsKey};
    return waterIds.length > 0 && waterIdsKey !== previous?.waterIdsKey;
  }

  /** The map of `defaultId` is opened only to settle a tie, which it wins. */
  private async findMappedWaterId(
    position: Position,
    defaultId: string | null,
  ): Promise<string | null> {
    const waters = await this.records.waters.list();
    const defaultWater = waters.find(water => water.id === defaultId);
    for (const water of waters) {
      if (
        water !== defaultWater &&
        (await this.locator?.isOnMap(water, position))
      ) {
        const isTie =
          defaultWater && (await this.locator?.isOnMap(defaultWater, position));
        return isTie ? defaultId : water.id;
      }
    }
    return null;
  }
}
