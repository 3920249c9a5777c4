import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';

import {Emitter} from '../../models/emitter';
import {logEvent, logWarning} from '../../models/log';
import {toPosition} from '../../models/position';
import {isRodOut, type Rod, type RodWithSpot} from '../../models/rod';
import type {CoreServices} from '../core';
import type {Tables} from '../database/Records';

/** The rods of the current water. A change by the angler rejects when storage fails. */
export class RodService {
  /** By number. */
  readonly store = createStore<{rods: RodWithSpot[]}>(() => ({rods: []}));
  private readonly casts = new Emitter<Rod>();
  /** Fires when the angler marks a rod as cast by hand. */
  readonly onCast = this.casts.subscribe;
  private readonly saveFailures = new Emitter<void>();
  /** Fires when the result of a trip could not be stored. */
  readonly onSaveFailure = this.saveFailures.subscribe;

  constructor(private readonly dependencies: CoreServices) {
    const {adapters, currentWater, disposer, records} = dependencies;
    const reloadRods = (): void =>
      void this.load().catch(error =>
        logWarning('Failed to read the rods', error),
      );
    disposer.add(
      currentWater.store.subscribe(({waterId}, previous) => {
        if (waterId !== previous.waterId) {
          reloadRods();
        }
      }),
    );
    // A change of a spot is announced for its rods too.
    disposer.add(records.onChange(kind => kind === 'rods' && reloadRods()));
    // A bait can expire while the phone sleeps.
    disposer.add(adapters.appState.onChange(reloadRods));
  }

  async load(): Promise<void> {
    const {waterId} = this.dependencies.currentWater.store.getState();
    this.store.setState({rods: await this.list(waterId)});
  }

  /** A rod that was left out at an earlier visit counts as reeled in. */
  async list(waterId: string | null): Promise<RodWithSpot[]> {
    const rods = await this.dependencies.records.rods.listWithSpots(waterId);
    return rods.map(rod =>
      isRodOut(rod, Date.now()) ? rod : {...rod, baitedAt: null},
    );
  }

  /** Creates the rod if `waterId` has none with this `number`, and makes that water the current one. */
  async assignSpot(
    fields: Pick<Rod, 'waterId' | 'number' | 'spotId'>,
  ): Promise<void> {
    const {currentWater, records} = this.dependencies;
    const {waterId, number, spotId} = fields;
    await records.transaction(async tables => {
      const rods = await tables.rods.list({waterId});
      const rod = rods.find(candidate => candidate.number === number);
      if (rod?.spotId !== spotId) {
        await tables.rods.save({
          id: rod?.id ?? createUuid(),
          waterId,
          number,
          spotId,
          hopperIndexes: rod?.hopperIndexes ?? [],
          baitedAt: null,
          baitPosition: null,
          confirmedPath: null,
        });
      }
    });
    await currentWater.switchTo(waterId);
  }

  async setHoppers(rodId: string, hopperIndexes: number[]): Promise<void> {
    await this.dependencies.records.rods.update(rodId, {hopperIndexes});
  }

  async markCast(rodId: string): Promise<void> {
    const baitedAt = new Date().toISOString();
    const rod = await this.dependencies.records.transaction(tables =>
      saveCast(tables, rodId, baitedAt),
    );
    if (rod) {
      this.casts.emit(rod);
    }
  }

  async markReeledIn(rodId: string): Promise<void> {
    await this.dependencies.records.rods.update(rodId, {baitedAt: null});
  }

  /** Skips a rod that was given another spot during the trip. Never rejects. */
  async updateFromTrip(
    {id, spotId}: Pick<Rod, 'id' | 'spotId'>,
    changes: Partial<Rod>,
  ): Promise<void> {
    try {
      await this.dependencies.records.transaction(async ({rods}) => {
        if ((await rods.get(id))?.spotId === spotId) {
          await rods.update(id, changes);
        }
      });
    } catch (error) {
      logEvent(`Failed to update rod ${id}`, error);
      this.saveFailures.emit();
    }
  }
}

async function saveCast(
  {baitDrops, rods, spots}: Tables,
  rodId: string,
  baitedAt: string,
): Promise<Rod | null> {
  const rod = await rods.get(rodId);
  const spot = rod?.spotId ? await spots.get(rod.spotId) : null;
  const baitPosition = spot && toPosition(spot);
  if (rod && baitPosition) {
    await baitDrops.save({
      id: createUuid(),
      ...baitPosition,
      releasedAt: baitedAt,
      hopperIndexes: [],
      waterId: rod.waterId,
      spotId: rod.spotId,
      rodNumber: rod.number,
    });
  }
  return rods.update(rodId, {baitedAt, baitPosition});
}
