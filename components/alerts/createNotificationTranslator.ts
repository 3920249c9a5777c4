import type {i18n, TFunction} from 'i18next';

import type {
  BackgroundStatus,
  NotificationTranslator,
} from '../../adapters/background';
import type {PhoneProfile} from '../../adapters/system';
import type {Settings} from '../../models/settings';
import {createTranslator} from '../../translation';
import {Formatter} from '../../translation/formatter';
import {getMissionTitle, getRemainingText} from '../autopilot/missionText';
import {getAlertMessage} from './getAlertMessage';

function getStatusTitle(
  t: TFunction,
  {operation, mission, recordedMs, links}: BackgroundStatus,
): string {
  if (links.length > 0 && !links[0].isConnected) {
    return t(
      links[0].isLost ? 'background.status.lost' : 'devices.states.connecting',
    );
  }
  if (mission) {
    return getMissionTitle(t, mission);
  }
  if (operation === 'recording') {
    const minutes = Math.floor(recordedMs / 60_000);
    return t('background.status.recording', {minutes});
  }
  return operation === 'firmwareUpdate' || operation === 'transfer'
    ? t(`background.status.${operation}`)
    : t('background.status.connected');
}

function getStatusBody(
  t: TFunction,
  formatter: Formatter,
  {mission, links}: BackgroundStatus,
): string {
  if (links.length === 0) {
    return t('background.status.transferHint');
  }
  const [{isConnected}] = links;
  if (mission?.stop && !isConnected) {
    return t('autopilot.lost.stopUndelivered');
  }
  const parts = links.map(({name, isLost, batteryPct}) => {
    if (isLost) {
      return t('background.status.reconnecting', {name});
    }
    return batteryPct === null
      ? name
      : t('background.status.battery', {name, percentage: batteryPct});
  });
  if (mission?.progress && isConnected) {
    parts.unshift(getRemainingText(t, formatter, mission.progress));
  }
  return parts.join(' · ');
}

/** Uses no React, because nothing renders in the background. */
export function createNotificationTranslator(
  phone: PhoneProfile,
): NotificationTranslator {
  let current: {languages: string; translator: i18n} | null = null;

  /** Android changes the language without restarting JavaScript. */
  function getLocalization(settings: Settings): [TFunction, Formatter] {
    const {languageTags} = phone;
    const languages = languageTags.join();
    if (current?.languages !== languages) {
      current = {languages, translator: createTranslator(languageTags)};
    }
    const {t, language} = current.translator;
    return [t, new Formatter(t, language, settings)];
  }

  return {
    describeStatus: (status, settings) => {
      const [t, formatter] = getLocalization(settings);
      return {
        channelName: t('background.channels.status'),
        title: getStatusTitle(t, status),
        body: getStatusBody(t, formatter, status),
        action: status.mission && {id: 'stop', label: t('autopilot.stop')},
      };
    },
    describeAlert: (alert, settings) => {
      const [t, formatter] = getLocalization(settings);
      return {
        channelName: t('background.channels.alerts'),
        title: t(`background.alertTitles.${alert.severity}`),
        body: getAlertMessage(t, formatter, alert),
        action:
          alert.severity === 'safety'
            ? {id: 'silence', label: t('background.silence')}
            : null,
      };
    },
  };
}
