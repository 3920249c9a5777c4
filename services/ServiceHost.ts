import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../adapters';
import type {Settings} from '../models/settings';
import {SettingsService} from './core/SettingsService';
import {createServices, type Services} from './createServices';

export interface StartFailure {
  error: Error;
  /** The user's choice, which the screen cannot read without the services. */
  theme: Settings['theme'];
}

interface HostState {
  services: Services | null;
  failure: StartFailure | null;
}

/**
 * Starts the services and owns them. An entry point creates one per JavaScript runtime,
 * because Android remounts the React root on a change of locale or text size, which must not cut a boat's link.
 */
export class ServiceHost {
  readonly store = createStore<HostState>(() => ({
    services: null,
    failure: null,
  }));

  constructor(readonly adapters: Adapters) {
    this.start();
  }

  /** Does nothing unless the last start failed. */
  retry(): void {
    if (this.store.getState().failure) {
      this.store.setState({failure: null});
      this.start();
    }
  }

  private async start(): Promise<void> {
    try {
      this.store.setState({services: await createServices(this.adapters)});
    } catch (error) {
      console.error('createServices failed:', error);
      const settings = new SettingsService(this.adapters);
      await settings.load();
      const {theme} = settings.store.getState();
      this.store.setState({failure: {error: error as Error, theme}});
    }
  }
}
