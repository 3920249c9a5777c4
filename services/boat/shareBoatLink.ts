import {isOnMission, type OpenMissionState} from '../../models/missionState';
import type {DeviceServices} from '../connection';
import {isConnected} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';

/** Two connection attempts per boat. */
const TURN_DURATION_MS = 10_000;

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
}

/** The app links to one boat at a time, so a boat on a mission that does not answer must not keep the link from another. */
export function shareBoatLink(dependencies: Dependencies): void {
  const {autopilot, connections, disposer} = dependencies;
  let turn: {deviceId: string; timer: ReturnType<typeof setTimeout>} | null =
    null;

  function getOpenStates(): OpenMissionState[] {
    return autopilot.store.getState().states.filter(isOnMission);
  }

  function connectNextBoat(): void {
    const deviceIds = getOpenStates().map(state => state.deviceId);
    const index = deviceIds.indexOf(autopilot.getMissionState().deviceId);
    autopilot.reconnect(deviceIds[(index + 1) % deviceIds.length]);
  }

  function updateTurn(): void {
    const state = autopilot.getMissionState();
    const isWaiting =
      isOnMission(state) &&
      !isConnected(connections.store.getState().boat) &&
      getOpenStates().length > 1;
    if (isWaiting && turn?.deviceId === state.deviceId) {
      return;
    }
    clearTimeout(turn?.timer);
    turn = isWaiting
      ? {
          deviceId: state.deviceId,
          timer: setTimeout(connectNextBoat, TURN_DURATION_MS),
        }
      : null;
  }

  disposer.add(() => clearTimeout(turn?.timer));
  disposer.add(autopilot.store.subscribe(updateTurn));
  disposer.add(connections.store.subscribe(updateTurn));
  disposer.add(
    autopilot.store.subscribe(({states}, previous) => {
      const hasDeliveredStop = previous.states.some(
        ({deviceId, stop}) => stop && !autopilot.getMissionState(deviceId).stop,
      );
      const next = states.find(state => isOnMission(state) && state.stop);
      if (hasDeliveredStop && next) {
        autopilot.reconnect(next.deviceId);
      }
    }),
  );
}
