import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {Emitter} from '../../models/emitter';
import {logEvent} from '../../models/log';
import {
  getDefaultSettings,
  type Settings,
  settingsSchema,
} from '../../models/settings';
import {StoredValue} from '../common/StoredValue';

const STORAGE_KEY = 'settings';

export class SettingsService {
  readonly store: StoreApi<Settings>;
  private readonly saveFailures = new Emitter();
  readonly onSaveFailure = this.saveFailures.subscribe;

  constructor(private readonly adapters: Pick<Adapters, 'keyValue' | 'phone'>) {
    this.store = createStore(() =>
      getDefaultSettings(adapters.phone.regionCode),
    );
  }

  /** Unreadable settings leave the defaults. */
  async load(): Promise<void> {
    const {keyValue} = this.adapters;
    const stored = await new StoredValue(
      keyValue,
      STORAGE_KEY,
      settingsSchema,
    ).load();
    if (stored !== null) {
      this.store.setState(stored);
    }
  }

  /** Applies at once; a failed write is reported through `onSaveFailure`. */
  async update(changes: Partial<Settings>): Promise<void> {
    this.store.setState(changes);
    try {
      await this.adapters.keyValue.setItem(
        STORAGE_KEY,
        JSON.stringify(this.store.getState()),
      );
    } catch (error) {
      logEvent('Failed to save the settings', error);
      this.saveFailures.emit();
    }
  }

  async reset(): Promise<void> {
    await this.adapters.keyValue.removeItem(STORAGE_KEY);
    this.store.setState(getDefaultSettings(this.adapters.phone.regionCode));
  }
}
