import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../models/alert';
import {countOpenPasses} from '../../models/surveyCoverage';
import {getOutcomeText} from '../autopilot/missionText';
import {useTripStore} from '../autopilot/tripStore';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';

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
  return useCallback(
    alert => {
      const createContent = (
        message: string,
        ...actions: AlertAction[]
      ): AlertContent => ({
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
        case 'lowBattery':
          return createContent(
            t(`alerts.lowBattery.${alert.deviceKind}`, {
              name: alert.name,
              percentage: alert.percentage,
            }),
          );
        case 'failsafe':
          return createContent(t(`alerts.failsafe.${alert.cause}`));
        case 'noFix':
          return createContent(t('alerts.noFix'));
        case 'hazardAhead':
          return createContent(t(`alerts.hazardAhead.${alert.hazard}`));
        case 'tripEnd':
          return createContent(getOutcomeText(t, formatter, alert.outcome));
        case 'surveyEnd': {
          const {passes, surveyArea, deferredPassCount} = alert;
          const counts = {count: countOpenPasses(passes), total: passes.length};
          if (counts.count === 0) {
            return createContent(t('autopilot.outcomes.surveyed'));
          }
          const [message, label] = deferredPassCount
            ? [t('map.survey.passesLeft', counts), t('map.survey.continue')]
            : [t('alerts.missedPasses', counts), t('alerts.runMissedPasses')];
          if (!surveyArea) {
            return createContent(message);
          }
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
          return createContent(message, {label, onPress});
        }
        case 'homeUnconfirmed':
          return {
            message: t('autopilot.home.message', {
              distance: formatter.formatDistance(alert.distanceM),
            }),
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
        case 'recordingWithoutPosition':
          return createContent(t('alerts.recording.noPosition'));
        case 'recordingFailed': {
          const {failure, hasSavedScan} = alert;
          const key =
            hasSavedScan || failure === 'deferred'
              ? failure
              : (`${failure}Discarded` as const);
          return createContent(t(`alerts.recording.${key}`));
        }
      }
    },
    [alerts, formatter, home, tripStore, showToast, t],
  );
}
