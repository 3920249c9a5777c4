import {getLowestBatteryPct, isBatteryLow} from '../../models/battery';
import type {Device, DeviceKind} from '../../models/device';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';

/** A shorter dip is voltage sag under load. */
const LOW_BATTERY_DURATION_MS = 5000;
/** A dip ends only at this level, so that a level which alternates around the limit counts as low. */
const RECOVERED_BATTERY_PCT = 20;
/** A flat pack recovers a little at rest; only a changed or charged one reaches this level. */
const CHANGED_BATTERY_PCT = 50;
/** A change of pack also cuts the link, so less is enough at the start of a new one. */
const RECONNECTED_BATTERY_PCT = 30;

/** Raises one alert per battery, for the boat and for a standalone sonar. */
export function monitorBatteries({
  alerts,
  connections,
  disposer,
}: CoreServices & DeviceServices): void {
  const lowSinceMsByDeviceId = new Map<string, number>();
  const newLinkKinds = new Set<DeviceKind>();

  function handleLevel({id, kind, name}: Device, percentage: number): void {
    const key = {kind: 'lowBattery', deviceId: id} as const;
    const isNewLink = newLinkKinds.delete(kind);
    if (
      percentage >= (isNewLink ? RECONNECTED_BATTERY_PCT : CHANGED_BATTERY_PCT)
    ) {
      alerts.clear(key);
    }
    if (percentage >= RECOVERED_BATTERY_PCT) {
      lowSinceMsByDeviceId.delete(id);
    }
    if (!isBatteryLow(percentage)) {
      return;
    }
    const lowSinceMs = lowSinceMsByDeviceId.get(id) ?? performance.now();
    lowSinceMsByDeviceId.set(id, lowSinceMs);
    if (performance.now() - lowSinceMs >= LOW_BATTERY_DURATION_MS) {
      const severity = kind === 'boat' ? 'safety' : 'warning';
      alerts.raise({...key, severity, deviceKind: kind, name, percentage});
    }
  }

  disposer.add(connections.onConnected(({kind}) => newLinkKinds.add(kind)));
  disposer.add(
    connections.onStatus(({kind, status}) => {
      const device = connections.store.getState()[kind]?.device;
      const percentage = device ? getLowestBatteryPct(device, status) : null;
      if (device && percentage !== null) {
        handleLevel(device, percentage);
      }
    }),
  );
}
