import {type Alert, getAlertId} from '../../models/alert';
import {logEvent} from '../../models/log';
import {SerialQueue} from '../common/SerialQueue';
import type {CoreServices} from '../core';
import type {SoundService} from './SoundService';

/** Shows a notification for each alert that begins in the background, until it ends or the app returns. */
export function notifyAlerts(
  dependencies: CoreServices,
  sounds: SoundService,
): void {
  const {adapters, alerts, disposer, lifecycle, settings} = dependencies;
  const {appState, notifications, notificationTranslator} = adapters;
  // The native calls run on several threads, so a cancellation could overtake its notification.
  const queue = new SerialQueue();

  function enqueueCall(call: () => Promise<void>): void {
    queue.run(call).catch(error => logEvent('A notification failed', error));
  }

  function showAlert(alert: Alert): void {
    enqueueCall(() =>
      notifications.show(
        getAlertId(alert),
        notificationTranslator.describeAlert(alert, settings.store.getState()),
      ),
    );
  }

  function handleAppState(isForeground: boolean): void {
    if (isForeground) {
      enqueueCall(() => notifications.cancelAll());
    } else {
      // Off screen, only its notification can silence an alarm.
      alerts.store
        .getState()
        .alerts.filter(alert => sounds.hasAlarm(getAlertId(alert)))
        .forEach(showAlert);
    }
  }

  handleAppState(lifecycle.isForeground());
  disposer.add(appState.onChange(handleAppState));
  disposer.add(
    alerts.onRaise(alert => {
      if (!lifecycle.isForeground()) {
        showAlert(alert);
      }
    }),
  );
  disposer.add(
    alerts.onHide(key => {
      if (!lifecycle.isForeground()) {
        enqueueCall(() => notifications.cancel(getAlertId(key)));
      }
    }),
  );
}
