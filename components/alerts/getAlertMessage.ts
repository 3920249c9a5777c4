import type {TFunction} from 'i18next';

import type {Alert} from '../../models/alert';
import {countOpenPasses} from '../../models/surveyCoverage';
import type {Formatter} from '../../translation/formatter';
import {getOutcomeText} from '../autopilot/missionText';

/** The same text serves the dock, a toast and a notification. */
export function getAlertMessage(
  t: TFunction,
  formatter: Formatter,
  alert: Alert,
): string {
  switch (alert.kind) {
    case 'lowBattery':
      return t(`alerts.lowBattery.${alert.deviceKind}`, {
        name: alert.name,
        percentage: alert.percentage,
      });
    case 'failsafe':
      return t(`alerts.failsafe.${alert.cause}`);
    case 'noFix':
      return t('alerts.noFix');
    case 'hazardAhead':
      return t(`alerts.hazardAhead.${alert.hazard}`);
    case 'linkLost':
      return t(
        `alerts.linkLost.${alert.severity === 'safety' ? 'trip' : 'recording'}`,
        {name: alert.name},
      );
    case 'linkRestored':
      return t('alerts.linkRestored', {
        name: alert.name,
        duration: formatter.formatDuration(alert.durationMs),
      });
    case 'depthLimit':
    case 'shallowWater':
      return t(`alerts.${alert.kind}`, {
        depth: formatter.formatDepth(alert.limitM),
      });
    case 'backgroundRestricted':
      return t(`background.restrictions.${alert.restriction}`);
    case 'suspended':
      return t('background.suspended');
    case 'tripEnd':
      return getOutcomeText(t, formatter, alert.outcome);
    case 'surveyEnd': {
      const {passes, deferredPassCount} = alert;
      const counts = {count: countOpenPasses(passes), total: passes.length};
      if (counts.count === 0) {
        return t('autopilot.outcomes.surveyed');
      }
      return deferredPassCount
        ? t('map.survey.passesLeft', counts)
        : t('alerts.missedPasses', counts);
    }
    case 'homeUnconfirmed':
      return t('autopilot.home.message', {
        distance: formatter.formatDistance(alert.distanceM),
      });
    case 'recordingWithoutPosition':
      return t('alerts.recording.noPosition');
    case 'recordingFailed': {
      const {failure, hasSavedScan} = alert;
      const key =
        hasSavedScan || failure === 'deferred'
          ? failure
          : (`${failure}Discarded` as const);
      return t(`alerts.recording.${key}`);
    }
  }
}
