import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import {FirmwareService} from './FirmwareService';

export interface FirmwareServices {
  firmware: FirmwareService;
}

export function createFirmwareServices({
  adapters,
  connections,
  disposer,
  keepAwake,
  recorder,
}: CoreServices & DeviceServices & SonarServices): FirmwareServices {
  const firmware = new FirmwareService({
    adapters,
    connections,
    keepAwake,
    isRecording: () => recorder.store.getState().scanId !== null,
  });
  disposer.add(() => firmware.cancel());
  return {firmware};
}
