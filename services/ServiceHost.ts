import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../adapters';
import {createServices, type Services} from './createServices';

interface HostState {
  services: Services | null;
  /** Why the last start failed. */
  error: Error | null;
}

/**
 * Starts the services and owns them. An entry point creates one per JavaScript runtime,
 * because Android remounts the React root on a change of locale or text size, which must not cut a boat's link.
 */
export class ServiceHost {
  readonly store = createStore<HostState>(() => ({
    services: null,
    error: null,
  }));

  constructor(readonly adapters: Adapters) {
    this.start();
  }

  /** Does nothing unless the last start failed. */
  retry(): void {
    if (this.store.getState().error) {
      this.store.setState({error: null});
      this.start();
    }
  }

  private async start(): Promise<void> {
    try {
      this.store.setState({services: await createServices(this.adapters)});
    } catch (error) {
      console.error('createServices failed:', error);
      this.store.setState({error: error as Error});
    }
  }
}
