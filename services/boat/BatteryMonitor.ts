import {getLowestBatteryPct, isBatteryLow} from '../../models/battery';
import type {BoatStatus} from '../../models/boatStatus';
import type {Device, DeviceKind} from '../../models/device';
import {Emitter} from '../../models/emitter';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';

/** A shorter dip is voltage sag under load. */
const LOW_BATTERY_DURATION_MS = 5000;
/** A flat pack recovers a little at rest; only a changed or charged one reaches this level. */
const CHANGED_BATTERY_PCT = 50;

export interface LowBatteryEvent {
  device: Device;
  percentage: number;
}

/** Warns once per battery, for the boat and for a standalone sonar. */
export class BatteryMonitor {
  private readonly warnings = new Emitter<LowBatteryEvent>();
  readonly onLowBattery = this.warnings.subscribe;

  private readonly lowSinceMs = new Map<DeviceKind, number>();
  private readonly warnedDeviceIds = new Set<string>();

  constructor({connections, disposer}: CoreServices & DeviceServices) {
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const device = connections.store.getState()[kind]?.device;
        if (device) {
          this.handleStatus(device, status);
        }
      }),
    );
    disposer.add(
      connections.onDisconnected(({kind}) => this.lowSinceMs.delete(kind)),
    );
  }

  private handleStatus(device: Device, status: BoatStatus): void {
    const percentage = getLowestBatteryPct(device, status);
    if (percentage !== null && percentage >= CHANGED_BATTERY_PCT) {
      this.warnedDeviceIds.delete(device.id);
    }
    if (percentage === null || !isBatteryLow(percentage)) {
      this.lowSinceMs.delete(device.kind);
      return;
    }
    const nowMs = performance.now();
    const sinceMs = this.lowSinceMs.get(device.kind) ?? nowMs;
    this.lowSinceMs.set(device.kind, sinceMs);
    if (
      nowMs - sinceMs >= LOW_BATTERY_DURATION_MS &&
      !this.warnedDeviceIds.has(device.id)
    ) {
      this.warnedDeviceIds.add(device.id);
      this.warnings.emit({device, percentage});
    }
  }
}
