import type {KeyValueAdapter} from '../../adapters/storage';
import {isSessionExpired, type Home} from '../../models/home';
import {StoredValue} from '../core/StoredValue';
import {homesSchema} from './storedSchemas';

/** One Home per boat, so that connecting a second boat does not cost the first its way back. */
export class HomeStorage {
  /** The most recently changed Home is last. */
  private homes: Home[] = [];
  private readonly storedHomes: StoredValue<Home[]>;

  constructor(keyValue: KeyValueAdapter) {
    this.storedHomes = new StoredValue(keyValue, 'homes', homesSchema);
  }

  get deviceIds(): string[] {
    return this.homes.map(home => home.deviceId);
  }

  /** Drops each expired Home except that of `retainedDeviceId`. */
  async load(retainedDeviceId: string | null): Promise<void> {
    this.homes = ((await this.storedHomes.load()) ?? []).filter(
      home =>
        home.deviceId === retainedDeviceId || !isSessionExpired(home.setAtMs),
    );
  }

  get(deviceId: string | null): Home | null {
    return this.homes.find(home => home.deviceId === deviceId) ?? null;
  }

  /** Changes memory only, until `save`. */
  set(home: Home): void {
    this.remove(home.deviceId);
    this.homes.push(home);
  }

  /** Changes memory only, until `save`. */
  remove(deviceId: string): void {
    this.homes = this.homes.filter(home => home.deviceId !== deviceId);
  }

  save(): void {
    this.storedHomes.save(this.homes.length > 0 ? this.homes : null);
  }
}
