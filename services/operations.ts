import type {Unsubscribe} from '../models/emitter';
import {isOnMission} from '../models/missionState';
import type {Operation} from '../models/operation';
import type {BoatServices} from './boat';
import type {FirmwareServices} from './firmware';
import type {SonarServices} from './sonar';

export interface OperationServices {
  /** What a disconnect, a firmware update or a change of all data would interrupt. `deviceId` limits it to one device. */
  getActiveOperation(deviceId?: string): Operation | null;
  onOperationChange(listener: () => void): Unsubscribe;
}

export function createOperationServices({
  autopilot,
  firmware,
  recorder,
  sonar,
}: BoatServices & FirmwareServices & SonarServices): OperationServices {
  return {
    getActiveOperation: deviceId => {
      const isAffected = (id: string | undefined): boolean =>
        deviceId === undefined || deviceId === id;
      const missions = autopilot.store.getState().states.filter(isOnMission);
      if (missions.some(state => isAffected(state.deviceId))) {
        return 'mission';
      }
      const {source} = sonar.store.getState();
      if (recorder.store.getState().scanId && isAffected(source?.deviceId)) {
        return 'recording';
      }
      const update = firmware.store.getState();
      return update.phase === 'installing' && isAffected(update.deviceId)
        ? 'firmwareUpdate'
        : null;
    },
    onOperationChange: listener => {
      const subscriptions = [autopilot, firmware, recorder].map(service =>
        service.store.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
