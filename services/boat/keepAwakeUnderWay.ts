import {isOnMission} from '../../models/missionState';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {DrivingService} from './DrivingService';

interface Dependencies extends CoreServices {
  autopilot: AutopilotService;
  driving: DrivingService;
}

/** Keeps the screen on during manual driving and missions. */
export function keepAwakeUnderWay(dependencies: Dependencies): void {
  const {autopilot, disposer, driving, keepAwake} = dependencies;
  let releaseKeepAwake: (() => void) | null = null;

  function updateKeepAwake(): void {
    if (
      driving.store.getState().isDriving ||
      autopilot.store.getState().states.some(isOnMission)
    ) {
      releaseKeepAwake ??= keepAwake.acquire();
    } else {
      releaseKeepAwake?.();
      releaseKeepAwake = null;
    }
  }

  disposer.add(() => releaseKeepAwake?.());
  disposer.add(autopilot.store.subscribe(updateKeepAwake));
  disposer.add(driving.store.subscribe(updateKeepAwake));
}
