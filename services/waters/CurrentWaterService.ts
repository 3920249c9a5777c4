import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {getDistanceM} from '../../models/geometry';
import {logWarning} from '../../models/log';
import type {Position} from '../../models/position';
import type {Water} from '../../models/water';
import {StoredValue} from '../common/StoredValue';
import type {Records} from '../database/Records';
import {createWater} from './createWater';

const STORAGE_KEY = 'currentWaterId';
/** The user's choice of water holds until the boat has moved this far. */
const REEVALUATION_DISTANCE_M = 300;

interface CurrentWaterState {
  waterId: string | null;
}

/** The water that new spots, scans and routes are assigned to. */
export class CurrentWaterService {
  readonly store = createStore<CurrentWaterState>(() => ({waterId: null}));
  private readonly storedId: StoredValue<string>;
  private evaluatedPosition: Position | null = null;

  constructor(
    private readonly records: Records,
    private readonly adapters: Pick<Adapters, 'files' | 'keyValue'>,
  ) {
    this.storedId = new StoredValue(adapters.keyValue, STORAGE_KEY, z.string());
  }

  /** Restores the last choice, or the newest water when that one no longer exists. */
  async load(): Promise<void> {
    const storedId = await this.storedId.load();
    const stored =
      storedId === null ? null : await this.records.waters.get(storedId);
    const [newest] = await this.records.waters.list({limit: 1});
    this.evaluatedPosition = null;
    this.store.setState({waterId: (stored ?? newest)?.id ?? null});
  }

  /** Never rejects: after a failed write, the choice holds until the app closes. */
  async select(waterId: string | null): Promise<void> {
    this.store.setState({waterId});
    await this.storedId.save(waterId);
  }

  /** Creates a water with the unassigned records around `position`, and makes it the current one. */
  async create(name: string, position: Position | null): Promise<Water> {
    const water = await createWater(
      {records: this.records, files: this.adapters.files},
      name,
      position,
    );
    await this.select(water.id);
    return water;
  }

  /** The current water if it is in range of `position` or has no location yet, else the nearest in range. */
  async findWaterId(position: Position | null): Promise<string | null> {
    const {waterId} = this.store.getState();
    if (position === null) {
      return waterId;
    }
    const nearbyIds = await this.records.waters.findNearbyIds(position);
    if (
      waterId !== null &&
      (nearbyIds.includes(waterId) ||
        !(await this.records.waters.hasLocation(waterId)))
    ) {
      return waterId;
    }
    return nearbyIds[0] ?? null;
  }

  /** Follows the position of the boat or sonar. Never rejects. */
  async reportPosition(position: Position): Promise<void> {
    if (
      this.evaluatedPosition &&
      getDistanceM(this.evaluatedPosition, position) < REEVALUATION_DISTANCE_M
    ) {
      return;
    }
    this.evaluatedPosition = position;
    try {
      const waterId = await this.findWaterId(position);
      await this.select(waterId);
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
        await this.select(null);
      }
    } catch (error) {
      logWarning(`Failed to check that water ${waterId} exists`, error);
    }
  }
}
