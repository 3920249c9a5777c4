import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../models/alert';
import {useServices} from '../generic/useServices';

export interface AlertAction {
  label: string;
  onPress(): void;
}

export interface AlertContent {
  message: string;
  actions: AlertAction[];
}

/** The returned function gives the text and the buttons of an alert. */
export function useAlertContent(): (alert: Alert) => AlertContent {
  const {t} = useTranslation();
  const {alerts} = useServices();
  return useCallback(
    alert => {
      const acknowledge = {
        label: t('alerts.acknowledge'),
        onPress: () => alerts.acknowledge(alert),
      };
      switch (alert.kind) {
        case 'lowBattery':
          return {
            message: t(`alerts.lowBattery.${alert.deviceKind}`, {
              name: alert.name,
              percentage: alert.percentage,
            }),
            actions: [acknowledge],
          };
        case 'recordingWithoutPosition':
          return {
            message: t('alerts.recording.noPosition'),
            actions: [acknowledge],
          };
        case 'recordingFailed': {
          const {failure, hasSavedScan} = alert;
          const key =
            hasSavedScan || failure === 'deferred'
              ? failure
              : (`${failure}Discarded` as const);
          return {
            message: t(`alerts.recording.${key}`),
            actions: [acknowledge],
          };
        }
      }
    },
    [alerts, t],
  );
}
