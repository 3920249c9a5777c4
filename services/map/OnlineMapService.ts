import {createStore} from 'zustand/vanilla';

import type {Unsubscribe} from '../../models/emitter';
import {logEvent} from '../../models/log';
import type {CoreServices} from '../core';

export const INITIALIZATION_TIMEOUT_MS = 5000;

/** The grid shows in every status except `ready`. */
export type OnlineMapStatus =
  /** The build has no API key. */
  | 'unavailable'
  | 'unasked'
  | 'declined'
  | 'offline'
  | 'starting'
  | 'failed'
  | 'ready';

type SdkState = 'idle' | 'starting' | 'failed' | 'ready';
type Dependencies = Pick<CoreServices, 'adapters' | 'disposer' | 'settings'>;

/** Decides whether the online map may be used, and starts its SDK when a map first needs it. */
export class OnlineMapService {
  readonly store = createStore<{status: OnlineMapStatus}>(() => ({
    status: 'unavailable',
  }));

  private sdkState: SdkState = 'idle';
  private consumerCount = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, disposer, settings} = dependencies;
    disposer.add(settings.store.subscribe(() => this.updateStatus()));
    disposer.add(adapters.network.onChange(() => this.retry()));
    disposer.add(() => clearTimeout(this.timeout));
    this.updateStatus();
  }

  /** Held while a map is mounted; the SDK never starts without one. */
  acquire(): Unsubscribe {
    this.consumerCount++;
    this.updateStatus();
    return () => {
      this.consumerCount--;
    };
  }

  retry(): void {
    this.setSdkState(this.sdkState === 'failed' ? 'idle' : this.sdkState);
  }

  private getStatus(): OnlineMapStatus {
    const {adapters, settings} = this.dependencies;
    const consent = settings.store.getState().onlineMap;
    if (adapters.onlineMap === null) {
      return 'unavailable';
    }
    if (consent !== 'allowed') {
      return consent;
    }
    if (!adapters.network.isOnline()) {
      return 'offline';
    }
    return this.sdkState === 'idle' ? 'starting' : this.sdkState;
  }

  private updateStatus(): void {
    const status = this.getStatus();
    if (
      status === 'starting' &&
      this.sdkState === 'idle' &&
      this.consumerCount > 0
    ) {
      void this.startSdk();
    } else {
      this.store.setState({status});
    }
  }

  private setSdkState(sdkState: SdkState): void {
    this.sdkState = sdkState;
    this.updateStatus();
  }

  private async startSdk(): Promise<void> {
    this.timeout = setTimeout(
      () => this.setSdkState('failed'),
      INITIALIZATION_TIMEOUT_MS,
    );
    const {timeout} = this;
    this.setSdkState('starting');
    try {
      await this.dependencies.adapters.onlineMap?.initialize();
      this.setSdkState('ready');
    } catch (error) {
      logEvent('Failed to initialize the online map', error);
      this.setSdkState('failed');
    } finally {
      clearTimeout(timeout);
    }
  }
}
