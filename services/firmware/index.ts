import type {Operation} from '../../models/operation';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {FirmwareService} from './FirmwareService';

export interface FirmwareServices {
  firmware: FirmwareService;
}

export function createFirmwareServices(
  {
    adapters,
    connections,
    disposer,
    keepAwake,
    records,
  }: CoreServices & DeviceServices,
  getActiveOperation: () => Operation | null,
): FirmwareServices {
  const firmware = new FirmwareService({
    adapters,
    connections,
    devices: records.devices,
    keepAwake,
    getActiveOperation,
  });
  disposer.add(() => firmware.cancel());
  return {firmware};
}
