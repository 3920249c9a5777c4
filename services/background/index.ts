import {isOnMission} from '../../models/missionState';
import {BackgroundService} from './BackgroundService';
import type {BackgroundDependencies} from './getWorkload';
import {keepScreenAwake} from './keepScreenAwake';
import {NotificationPermission} from './NotificationPermission';
import {notifyAlerts} from './notifyAlerts';
import {raiseLinkAlerts} from './raiseLinkAlerts';
import {raiseRestrictionAlerts} from './raiseRestrictionAlerts';
import {raiseSonarAlarms} from './raiseSonarAlarms';
import {soundAlerts} from './soundAlerts';
import {SoundService} from './SoundService';

export interface BackgroundServices {
  background: BackgroundService;
  notificationPermission: NotificationPermission;
  sounds: SoundService;
}

/** The notification has one Stop button, which stops every boat. */
function handleStopAction({
  adapters,
  autopilot,
  disposer,
}: BackgroundDependencies): void {
  disposer.add(
    adapters.notifications.onAction(actionId => {
      if (actionId === 'stop') {
        const missions = autopilot.store.getState().states.filter(isOnMission);
        missions.forEach(({deviceId}) => autopilot.stop(deviceId));
      }
    }),
  );
}

export function createBackgroundServices(
  dependencies: BackgroundDependencies,
): BackgroundServices {
  const notificationPermission = new NotificationPermission(dependencies);
  const background = new BackgroundService(
    dependencies,
    notificationPermission,
  );
  const sounds = new SoundService(dependencies.adapters.sound);
  dependencies.disposer.add(() => sounds.stopAll());
  handleStopAction(dependencies);
  keepScreenAwake(dependencies, background);
  notifyAlerts(dependencies, sounds);
  soundAlerts(dependencies, sounds);
  raiseLinkAlerts(dependencies);
  raiseRestrictionAlerts(dependencies, background);
  raiseSonarAlarms(dependencies, sounds);
  return {background, notificationPermission, sounds};
}
