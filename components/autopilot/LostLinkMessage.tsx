import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FailsafeAction} from '../../models/boatStatus';
import {getBearingDeg, getDistanceM} from '../../models/geometry';
import type {MissionState} from '../../models/missionState';
import {useConnection, useDevice} from '../devices/useDevice';
import {AppText} from '../generic/display/AppText';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';

/** The title claims a failsafe only when the boat has reported one. */
function getLostTitle(t: TFunction, failsafe: FailsafeAction): string {
  if (failsafe === 'none') {
    return t('autopilot.lost.noFailsafe');
  }
  return failsafe === 'unknown'
    ? t('autopilot.lost.unknownFailsafe')
    : t('autopilot.lost.failsafe');
}

export function LostLinkMessage({state}: {state: MissionState}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {deviceId, failsafe, stop} = state;
  const connection = useConnection(deviceId);
  const name = useDevice(deviceId)?.name ?? '';
  const home = useServices().home.getHome(deviceId);
  // After a restart of the app, only the stored trail knows where the boat was.
  const position = connection?.lastPosition ?? home?.trail.at(-1);
  const isRetrying = connection !== null && connection.state !== 'disconnected';
  const title = isRetrying
    ? getLostTitle(t, failsafe)
    : t('autopilot.lost.notConnected', {name});
  const action =
    failsafe === 'none' || failsafe === 'unknown'
      ? null
      : t(`autopilot.lost.actions.${failsafe}`);
  const stopMessage =
    stop &&
    t(`autopilot.lost.${isRetrying ? 'stopUndelivered' : 'stopNeedsLink'}`);
  useAnnouncement([title, action, stopMessage].filter(Boolean).join('\n'));
  return (
    <>
      <AppText variant="label" color="warning" accessibilityRole="alert">
        {title}
      </AppText>
      {connection?.failure === 'bluetoothOff' && (
        <AppText variant="caption" color="danger" accessibilityRole="alert">
          {t('devices.failures.bluetoothOff.title')}
        </AppText>
      )}
      {stopMessage ? (
        <AppText variant="caption" color="danger" accessibilityRole="alert">
          {stopMessage}
        </AppText>
      ) : (
        action && <AppText variant="caption">{action}</AppText>
      )}
      {position && home && (
        <AppText variant="caption" color="secondaryText">
          {t('autopilot.lost.lastSeen', {
            distance: formatter.formatDistance(
              getDistanceM(home.position, position),
            ),
            bearing: formatter.formatBearing(
              getBearingDeg(home.position, position),
            ),
          })}
        </AppText>
      )}
      {position && (
        <AppText variant="caption" color="secondaryText" selectable>
          {formatter.formatCoordinates(position)}
        </AppText>
      )}
    </>
  );
}
