import {useEffect} from 'react';

import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';
import {useAlertContent} from './useAlertContent';

/** Shows an `info` alert as a toast once the app is on screen. */
export function useInfoToasts(): void {
  const {adapters, alerts} = useServices();
  const showToast = useToast();
  const getContent = useAlertContent();
  useEffect(() => {
    const showInfoAlerts = (): void => {
      if (!adapters.appState.isForeground()) {
        return;
      }
      for (const alert of alerts.store.getState().alerts) {
        if (alert.severity === 'info') {
          showToast(getContent(alert).message);
          alerts.clear(alert);
        }
      }
    };
    showInfoAlerts();
    const subscriptions = [
      alerts.onRaise(showInfoAlerts),
      adapters.appState.onChange(showInfoAlerts),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [adapters, alerts, getContent, showToast]);
}
