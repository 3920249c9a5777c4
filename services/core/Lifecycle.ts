import {createStore} from 'zustand/vanilla';

import type {AppStateAdapter} from '../../adapters/system';
import type {BackgroundMode} from '../../models/background';
import type {Listener, Unsubscribe} from '../../models/emitter';

interface LifecycleState {
  isForeground: boolean;
  /** Null when the system will suspend the app in the background. */
  backgroundMode: BackgroundMode | null;
}

function isSuspended({isForeground, backgroundMode}: LifecycleState): boolean {
  return !isForeground && backgroundMode === null;
}

/** Whether the app is on screen, runs in the background, or is suspended. */
export class Lifecycle {
  readonly store = createStore<LifecycleState>(() => ({
    isForeground: true,
    backgroundMode: null,
  }));
  readonly dispose: Unsubscribe;

  private readonly deferredCallbacks = new Set<() => void>();

  constructor(appState: Pick<AppStateAdapter, 'isForeground' | 'onChange'>) {
    this.store.setState({isForeground: appState.isForeground()});
    this.dispose = appState.onChange(isForeground => {
      this.store.setState({isForeground});
      if (isForeground) {
        this.runDeferredCallbacks();
      }
    });
  }

  isForeground(): boolean {
    return this.store.getState().isForeground;
  }

  /** While this is true, timers do not fire. */
  isSuspended(): boolean {
    return isSuspended(this.store.getState());
  }

  onSuspendedChange(listener: Listener<boolean>): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (isSuspended(state) !== isSuspended(previous)) {
        listener(isSuspended(state));
      }
    });
  }

  /** Calls `callback` now, or else once on return, however often it was passed meanwhile. */
  runInForeground(callback: () => void): void {
    if (this.isForeground()) {
      callback();
    } else {
      this.deferredCallbacks.add(callback);
    }
  }

  waitForForeground(): Promise<void> {
    return new Promise(resolve => this.runInForeground(resolve));
  }

  /** Subscribes `listener`, but merges all events in the background into one on return. */
  subscribeInForeground(
    subscribe: (listener: () => void) => Unsubscribe,
    listener: () => void,
  ): Unsubscribe {
    const unsubscribe = subscribe(() => this.runInForeground(listener));
    return () => {
      unsubscribe();
      this.deferredCallbacks.delete(listener);
    };
  }

  private runDeferredCallbacks(): void {
    for (const callback of this.deferredCallbacks) {
      this.deferredCallbacks.delete(callback);
      callback();
    }
  }
}
