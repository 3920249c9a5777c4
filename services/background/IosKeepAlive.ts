import type {Workload} from '../../models/background';
import type {Unsubscribe} from '../../models/emitter';
import type {CoreServices} from '../core';
import {type KeepAlive, type KeepAliveResult, NO_KEEP_ALIVE} from './KeepAlive';

/**
 * Holds a location watcher while there is a link. Sockets have no background mode of their own,
 * and Bluetooth's does not last through the retries of a lost link.
 */
export class IosKeepAlive implements KeepAlive {
  private releaseLocation: Unsubscribe | null = null;

  constructor(private readonly dependencies: CoreServices) {}

  async apply(workload: Workload | null): Promise<KeepAliveResult> {
    const {lifecycle, location} = this.dependencies;
    const {isGranted} = location.store.getState();
    if (!workload?.hasLink || !isGranted) {
      this.releaseLocation?.();
      this.releaseLocation = null;
    } else if (lifecycle.isForeground()) {
      // A watcher that starts in the background keeps nothing running.
      this.releaseLocation ??= location.acquireInBackground();
    }

    if (!workload) {
      return NO_KEEP_ALIVE;
    }
    if (this.releaseLocation) {
      return {mode: 'location', restriction: null};
    }
    return {
      mode: workload.hasBluetoothLink ? 'bluetooth' : null,
      restriction: workload.hasNetworkLink && !isGranted ? 'noLocation' : null,
    };
  }
}
