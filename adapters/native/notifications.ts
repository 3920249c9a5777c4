import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import {Emitter} from '../../models/emitter';
import type {
  ForegroundServiceAdapter,
  NotificationActionId,
  NotificationAdapter,
  NotificationContent,
  ServiceType,
} from '../background';

const ANDROID_SERVICE_TYPES: Record<ServiceType, AndroidForegroundServiceType> =
  {
    connectedDevice:
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
    dataSync: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
    location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  };

// Lock screens hide a notification of lower than default importance, and Stop with it.
const CHANNEL_IMPORTANCES = {
  alerts: AndroidImportance.HIGH,
  status: AndroidImportance.DEFAULT,
};

/** On Android the library parses text as HTML, which would alter a name such as "<3 m". */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Neither channel sounds or vibrates: the library gives them notification usage, which silent mode mutes. */
async function createNotification(
  channelId: keyof typeof CHANNEL_IMPORTANCES,
  {channelName, title, body, action}: NotificationContent,
): Promise<Notification> {
  // For an existing channel this only updates the name, which follows the language.
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: CHANNEL_IMPORTANCES[channelId],
    vibration: false,
  });
  return {
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      onlyAlertOnce: true,
      // The default also removes the notification when its button is pressed.
      autoCancel: false,
      pressAction: {id: 'default'},
      // Without `launchActivity` the button works on a locked phone.
      actions: action
        ? [{title: action.label, pressAction: {id: action.id}}]
        : [],
    },
  };
}

/** Call it once, when the bundle loads: the library keeps a single background handler. */
export function createNotificationAdapter(): NotificationAdapter {
  const backgroundEvents = new Emitter<Event>();
  notifee.onBackgroundEvent(async event => backgroundEvents.emit(event));

  return {
    show: async (id, content) => {
      const {action} = content;
      const notification = await createNotification('alerts', content);
      if (action) {
        await notifee.setNotificationCategories([
          {id: action.id, actions: [{id: action.id, title: action.label}]},
        ]);
      }
      await notifee.displayNotification({
        ...notification,
        id,
        android: {...notification.android, showTimestamp: true},
        // During a call iOS can refuse the app's own alarm, but still plays this sound.
        ios: action ? {categoryId: action.id, sound: 'default'} : {},
      });
    },
    cancel: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelDisplayedNotifications(),
    onAction: listener => {
      const handleEvent = ({type, detail}: Event): void => {
        if (type === EventType.ACTION_PRESS && detail.pressAction) {
          listener(detail.pressAction.id as NotificationActionId);
        } else if (type === EventType.DISMISSED) {
          listener('silence');
        }
      };
      const subscriptions = [
        notifee.onForegroundEvent(handleEvent),
        backgroundEvents.subscribe(handleEvent),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** The service starts a headless task, and React Native runs timers for as long as that task's promise is pending. */
export function createForegroundServiceAdapter(): ForegroundServiceAdapter {
  let finishTask: (() => void) | null = null;
  const waitForTask = (): Promise<void> =>
    new Promise(resolveStart =>
      notifee.registerForegroundService(
        () =>
          new Promise(resolveTask => {
            finishTask = resolveTask;
            resolveStart();
          }),
      ),
    );

  return {
    isSupported: Platform.OS === 'android',
    run: async (content, types) => {
      const notification = await createNotification('status', content);
      const taskStart = finishTask ? null : waitForTask();
      await notifee.displayNotification({
        ...notification,
        id: 'status',
        android: {
          ...notification.android,
          asForegroundService: true,
          foregroundServiceTypes: types.map(
            type => ANDROID_SERVICE_TYPES[type],
          ),
        },
      });
      // The task starts up to 500 ms later, and a stop before that would leave it running.
      await taskStart;
    },
    stop: async () => {
      // Neither call implies the other.
      await notifee.stopForegroundService();
      finishTask?.();
      finishTask = null;
    },
  };
}
