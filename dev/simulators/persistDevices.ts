import type {KeyValueAdapter} from '../../adapters/storage';
import {deviceSchema} from '../../models/device';
import {StoredValue} from '../../services/common/StoredValue';
import type {Simulation} from './createSimulation';
import {LeadlineDevice} from './leadline/LeadlineDevice';

const persistedInfoSchema = deviceSchema.pick({
  entitlements: true,
  firmware: true,
});

/** Keeps each device's activation and firmware over a reload, as a real device does over a power cycle. */
export async function persistDevices(
  {devices}: Simulation,
  keyValue: KeyValueAdapter,
): Promise<void> {
  for (const [name, device] of Object.entries(devices)) {
    if (device instanceof LeadlineDevice) {
      const storedInfo = new StoredValue(
        keyValue,
        `simulator:${name}`,
        persistedInfoSchema,
      );
      device.updateInfo((await storedInfo.load()) ?? {});
      device.infoChanges.subscribe(({entitlements, firmware}) =>
        storedInfo.save({entitlements, firmware}),
      );
    }
  }
}
