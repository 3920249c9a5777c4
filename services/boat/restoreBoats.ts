import {logWarning} from '../../models/log';
import {isOnMission} from '../../models/missionState';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {HomeService} from './HomeService';
import type {RangeService} from './RangeService';

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
  home: HomeService;
  range: RangeService;
}

async function removeForgottenBoats(dependencies: Dependencies): Promise<void> {
  const {autopilot, connections, home, range, records} = dependencies;
  const deviceIds = new Set([
    ...autopilot.store.getState().states.map(state => state.deviceId),
    ...home.deviceIds,
    ...range.deviceIds,
  ]);
  for (const deviceId of deviceIds) {
    if (
      (await records.devices.get(deviceId)) === null &&
      connections.store.getState().boat?.device.id !== deviceId
    ) {
      autopilot.remove(deviceId);
      home.remove(deviceId);
      range.remove(deviceId);
    }
  }
}

/**
 * Loads each saved boat's mission, Home and consumption, and removes them when the boat is forgotten.
 * Call it once at launch. It starts to reconnect a boat that is on a mission, and does not wait for the link.
 */
export async function restoreBoats(dependencies: Dependencies): Promise<void> {
  const {autopilot, disposer, home, range, records} = dependencies;
  await autopilot.restore();
  const states = autopilot.store.getState().states.filter(isOnMission);
  const state = states.find(({stop}) => stop) ?? states.at(-1);
  await home.restore(state?.deviceId ?? null);
  await range.restore();
  await removeForgottenBoats(dependencies);
  disposer.add(
    records.onChange(tableName => {
      if (tableName === 'devices') {
        removeForgottenBoats(dependencies).catch(error =>
          logWarning('Failed to remove a forgotten boat', error),
        );
      }
    }),
  );
  if (state) {
    await autopilot.reconnect(state.deviceId);
  }
}
