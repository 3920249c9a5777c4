import {sort} from 'd3-array';
import {z} from 'zod';

import type {KeyValueAdapter} from '../../adapters/storage';
import {type Home, homeSchema} from '../../models/home';
import {StoredValue} from '../common/StoredValue';

const THROTTLE_INTERVAL_MS = 5000;

/** Keeps one Home per boat across a restart, so that a second boat does not replace the first one's. */
export class HomeStorage {
  private homes: Home[] = [];
  private readonly storedHomes: StoredValue<Home[]>;
  private lastSaveTimeMs = -Infinity;

  constructor(keyValue: KeyValueAdapter) {
    this.storedHomes = new StoredValue(keyValue, 'homes', z.array(homeSchema));
  }

  async load(): Promise<void> {
    this.homes = (await this.storedHomes.load()) ?? [];
  }

  /** The most recently changed is last. */
  list(): Home[] {
    return this.homes;
  }

  get(deviceId: string | null): Home | null {
    return this.homes.find(home => home.deviceId === deviceId) ?? null;
  }

  /** In memory only, until the next save. */
  set(home: Home): void {
    this.homes = [...this.listOthers(home.deviceId), home];
  }

  /** Of two Homes of one boat, the newer stays. */
  async merge(homes: Home[]): Promise<void> {
    sort([...homes, ...this.homes], home => home.setAtMs).forEach(home =>
      this.set(home),
    );
    await this.storedHomes.save(this.homes);
  }

  remove(deviceId: string): void {
    this.homes = this.listOthers(deviceId);
    this.storedHomes.save(this.homes.length > 0 ? this.homes : null);
  }

  save(): void {
    // Before `load` there is nothing to save, and saving would erase the stored value.
    if (this.homes.length > 0) {
      this.lastSaveTimeMs = performance.now();
      this.storedHomes.save(this.homes);
    }
  }

  saveThrottled(): void {
    if (performance.now() - this.lastSaveTimeMs >= THROTTLE_INTERVAL_MS) {
      this.save();
    }
  }

  private listOthers(deviceId: string): Home[] {
    return this.homes.filter(home => home.deviceId !== deviceId);
  }
}
