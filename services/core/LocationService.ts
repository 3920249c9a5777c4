import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import type {PhoneFix} from '../../adapters/system';
import type {Unsubscribe} from '../../models/emitter';
import {MAX_FIX_AGE_MS, toPosition, type Position} from '../../models/position';
import {
  LivePositionFilter,
  MAX_CARRIED_SPEED_MPS,
} from '../../models/positionFilter';
import type {Lifecycle} from './Lifecycle';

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

interface Holder {
  includesBackground: boolean;
}

/** The phone's own position. The receiver runs only while a caller holds it. */
export class LocationService {
  readonly store = createStore<LocationState>(() => ({
    fix: null,
    isGranted: false,
  }));
  /** Holds the receiver while the app is on screen. Never prompts; the watcher starts when the permission is granted. */
  readonly acquire = (): Unsubscribe =>
    this.addHolder({includesBackground: false});
  /** Like `acquire`, and also for as long as the app runs in the background. */
  readonly acquireInBackground = (): Unsubscribe =>
    this.addHolder({includesBackground: true});
  readonly dispose: Unsubscribe;

  private readonly holders = new Set<Holder>();
  private stopWatcher: Unsubscribe | null = null;
  private readonly positionFilter = new LivePositionFilter(
    MAX_CARRIED_SPEED_MPS,
  );

  constructor(
    private readonly adapters: Pick<Adapters, 'location' | 'permissions'>,
    private readonly lifecycle: Lifecycle,
  ) {
    this.dispose = lifecycle.store.subscribe(() => {
      this.updateWatcher();
      // The user can change the permission in the system settings while the app is in the background.
      void this.refreshPermission();
    });
  }

  getPosition(): Position | null {
    const {fix} = this.store.getState();
    return fix && {lat: fix.lat, lon: fix.lon};
  }

  async requestPermission(): Promise<boolean> {
    const isGranted = await this.adapters.permissions.request('location');
    this.setGranted(isGranted);
    return isGranted;
  }

  async refreshPermission(): Promise<void> {
    this.setGranted(await this.adapters.permissions.isGranted('location'));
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

  private addHolder(holder: Holder): Unsubscribe {
    this.holders.add(holder);
    this.updateWatcher();
    void this.refreshPermission();
    return () => {
      this.holders.delete(holder);
      this.updateWatcher();
    };
  }

  private setGranted(isGranted: boolean): void {
    this.store.setState({isGranted});
    this.updateWatcher();
  }

  private updateWatcher(): void {
    const {holders, lifecycle} = this;
    const isNeeded = lifecycle.isForeground()
      ? holders.size > 0
      : !lifecycle.isSuspended() &&
        [...holders].some(holder => holder.includesBackground);
    if (isNeeded && this.store.getState().isGranted) {
      this.stopWatcher ??= this.startWatcher();
    } else {
      this.stopWatcher?.();
      this.stopWatcher = null;
    }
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
