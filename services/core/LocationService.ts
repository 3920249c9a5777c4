import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import type {PhoneFix} from '../../adapters/system';
import type {Unsubscribe} from '../../models/emitter';
import {MAX_FIX_AGE_MS, toPosition, type Position} from '../../models/position';
import {
  LivePositionFilter,
  MAX_CARRIED_SPEED_MPS,
} from '../../models/positionFilter';
import {SharedResource} from '../common/SharedResource';

const FIX_TIMEOUT_MS = 20_000;
/** A cell tower or Wi-Fi estimate is too coarse to mark a spot. */
const MAX_FIX_ERROR_M = 50;

export class LocationError extends Error {
  constructor(readonly failure: 'permissionDenied' | 'timeout') {
    super(`Location failed: ${failure}`);
  }
}

interface LocationState {
  /** Null when stale. */
  fix: PhoneFix | null;
  isGranted: boolean;
}

/** The phone's own position. The receiver runs only while a caller holds it. */
export class LocationService {
  readonly store = createStore<LocationState>(() => ({
    fix: null,
    isGranted: false,
  }));
  /** Never prompts; the watcher starts when the permission is granted. */
  readonly acquire = new SharedResource(() => this.watchWhileGranted()).acquire;

  private readonly positionFilter = new LivePositionFilter(
    MAX_CARRIED_SPEED_MPS,
  );

  constructor(
    private readonly adapters: Pick<
      Adapters,
      'location' | 'permissions' | 'appState'
    >,
  ) {}

  getPosition(): Position | null {
    const {fix} = this.store.getState();
    return fix && {lat: fix.lat, lon: fix.lon};
  }

  async requestPermission(): Promise<boolean> {
    const isGranted = await this.adapters.permissions.request('location');
    this.store.setState({isGranted});
    return isGranted;
  }

  /** Prompts for the permission if needed. Rejects with a `LocationError`. */
  async requestPosition(): Promise<Position> {
    if (!(await this.requestPermission())) {
      throw new LocationError('permissionDenied');
    }
    const release = this.acquire();
    try {
      return this.getPosition() ?? (await this.waitForPosition());
    } finally {
      release();
    }
  }

  private waitForPosition(): Promise<Position> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new LocationError('timeout'));
      }, FIX_TIMEOUT_MS);
      const unsubscribe = this.store.subscribe(() => {
        const position = this.getPosition();
        if (position) {
          clearTimeout(timer);
          unsubscribe();
          resolve(position);
        }
      });
    });
  }

  private watchWhileGranted(): Unsubscribe {
    const {appState, permissions} = this.adapters;
    let stopWatcher: Unsubscribe | null = null;
    const updateWatcher = (): void => {
      const shouldWatch =
        this.store.getState().isGranted && appState.isForeground();
      if (shouldWatch) {
        stopWatcher ??= this.startWatcher();
      } else if (stopWatcher) {
        // Cleared first, because stopping updates the store and so calls this function again.
        const stop = stopWatcher;
        stopWatcher = null;
        stop();
      }
    };
    // The user can change the permission in the system settings while the app is in the background.
    const refreshPermission = async (): Promise<void> => {
      updateWatcher();
      this.store.setState({isGranted: await permissions.isGranted('location')});
    };
    const subscriptions = [
      this.store.subscribe(updateWatcher),
      appState.onChange(refreshPermission),
    ];
    refreshPermission();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stopWatcher?.();
    };
  }

  private startWatcher(): Unsubscribe {
    const clearFix = (): void => this.store.setState({fix: null});
    let staleTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = this.adapters.location.watch(fix => {
      if (
        fix.accuracyM <= MAX_FIX_ERROR_M &&
        this.positionFilter.filterFix(toPosition(fix), performance.now())
      ) {
        clearTimeout(staleTimer);
        staleTimer = setTimeout(clearFix, MAX_FIX_AGE_MS);
        this.store.setState({fix});
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(staleTimer);
      clearFix();
    };
  }
}
