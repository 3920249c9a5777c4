import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../models/alert';
import {countOpenPasses} from '../../models/surveyCoverage';
import {useTripStore} from '../autopilot/tripStore';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';
import {getAlertMessage} from './getAlertMessage';
import {useRequestPermission} from './useRequestPermission';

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
  const formatter = useFormatter();
  const {alerts, home} = useServices();
  const tripStore = useTripStore();
  const showToast = useToast();
  const requestPermission = useRequestPermission();
  return useCallback(
    alert => {
      const message = getAlertMessage(t, formatter, alert);
      const createContent = (...actions: AlertAction[]): AlertContent => ({
        message,
        actions: [
          ...actions,
          {
            label: t('alerts.acknowledge'),
            onPress: () => alerts.acknowledge(alert),
          },
        ],
      });
      const moveHome = (): void => {
        if (!home.moveToLaunch()) {
          showToast(t('autopilot.blockers.noFix'));
        }
      };

      switch (alert.kind) {
        case 'backgroundRestricted':
          return alert.restriction === 'noLocation'
            ? createContent({
                label: t('background.allowLocation'),
                onPress: () => requestPermission('location'),
              })
            : createContent();
        case 'surveyEnd': {
          const {passes, surveyArea, deferredPassCount} = alert;
          if (!surveyArea || countOpenPasses(passes) === 0) {
            return createContent();
          }
          const label = deferredPassCount
            ? t('map.survey.continue')
            : t('alerts.runMissedPasses');
          const onPress = (): void => {
            alerts.acknowledge(alert);
            tripStore.setState({
              pendingRequest: {
                ...surveyArea,
                kind: 'survey',
                passes,
                speedMps: null,
              },
            });
          };
          return createContent({label, onPress});
        }
        case 'homeUnconfirmed':
          return {
            message,
            actions: [
              {label: t('autopilot.home.keep'), onPress: () => home.confirm()},
              {
                label: t(
                  `autopilot.home.${alert.hasLeftLaunch ? 'moveToLaunch' : 'move'}`,
                ),
                onPress: moveHome,
              },
            ],
          };
        default:
          return createContent();
      }
    },
    [alerts, formatter, home, requestPermission, tripStore, showToast, t],
  );
}
