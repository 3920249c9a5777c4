import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {StoredValue} from '../common/StoredValue';
import type {CoreServices} from '../core';

/** The app explains and asks once by itself; after that only Settings does. */
export class NotificationPermission {
  readonly store = createStore(() => ({isGranted: false, wasOffered: false}));

  private readonly storedOffer: StoredValue<boolean>;

  constructor(private readonly dependencies: CoreServices) {
    const {adapters, disposer} = dependencies;
    this.storedOffer = new StoredValue(
      adapters.keyValue,
      'notificationsOffered',
      z.boolean(),
    );
    // The angler can change the permission in the system settings.
    disposer.add(adapters.appState.onChange(() => this.refresh()));
  }

  async load(): Promise<void> {
    this.store.setState({wasOffered: (await this.storedOffer.load()) ?? false});
    await this.refresh();
  }

  markOffered(): void {
    this.store.setState({wasOffered: true});
    void this.storedOffer.save(true);
  }

  /** Prompts if the system still allows it; true when granted. */
  async request(): Promise<boolean> {
    this.markOffered();
    const {permissions} = this.dependencies.adapters;
    const isGranted = await permissions.request('notifications');
    this.store.setState({isGranted});
    return isGranted;
  }

  private async refresh(): Promise<void> {
    const {permissions} = this.dependencies.adapters;
    this.store.setState({
      isGranted: await permissions.isGranted('notifications'),
    });
  }
}
