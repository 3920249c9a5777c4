import {isOnMission} from '../../models/missionState';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';

/** Two connection attempts per boat. */
const TURN_DURATION_MS = 10_000;

interface Dependencies extends CoreServices {
  autopilot: AutopilotService;
}

/** The app links to one boat at a time, so several boats with an undelivered Stop take turns. */
export function rotateStopDelivery({autopilot, disposer}: Dependencies): void {
  let stoppingIds: string[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;

  function connectNextBoat(): void {
    const index = stoppingIds.indexOf(autopilot.getMissionState().deviceId);
    autopilot.reconnect(stoppingIds[(index + 1) % stoppingIds.length]);
  }

  disposer.add(() => clearInterval(timer));
  disposer.add(
    autopilot.store.subscribe(({states}) => {
      const previousCount = stoppingIds.length;
      stoppingIds = states
        .filter(state => isOnMission(state) && state.stop)
        .map(state => state.deviceId);
      if (stoppingIds.length === previousCount) {
        return;
      }
      clearInterval(timer);
      if (stoppingIds.length > 1) {
        timer = setInterval(connectNextBoat, TURN_DURATION_MS);
      }
      if (stoppingIds.length > 0 && stoppingIds.length < previousCount) {
        connectNextBoat();
      }
    }),
  );
}
