import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {BoatStatus, FailsafeAction} from '../../models/boatStatus';
import {getBearingDeg, getDistanceM} from '../../models/geometry';
import {toPosition} from '../../models/position';
import {AppText} from '../generic/AppText';
import {useAnnouncement} from '../generic/useAnnouncement';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';

/** The message claims a failsafe only when the boat has reported one. */
const MESSAGE_KEYS = {
  stop: 'autopilot.lost.failsafe',
  return: 'autopilot.lost.failsafe',
  positionHold: 'autopilot.lost.failsafe',
  none: 'autopilot.lost.noFailsafe',
  unknown: 'autopilot.lost.unknownFailsafe',
} as const satisfies Record<FailsafeAction, string>;

interface LostLinkMessageProps {
  lastStatus: BoatStatus | null;
  isStopPending: boolean;
}

export function LostLinkMessage({
  lastStatus,
  isStopPending,
}: LostLinkMessageProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {homePosition, trail} = useStore(useServices().home.store);
  // After a restart of the app, only the stored trail knows where the boat was.
  const position = (lastStatus && toPosition(lastStatus)) ?? trail.at(-1);
  const message = t(MESSAGE_KEYS[lastStatus?.failsafe ?? 'unknown']);
  const stopMessage = isStopPending
    ? t('autopilot.lost.stopUndelivered')
    : null;
  useAnnouncement(message);
  useAnnouncement(stopMessage);
  return (
    <>
      <AppText variant="label" color="warning" accessibilityRole="alert">
        {message}
      </AppText>
      {position && homePosition && (
        <AppText variant="caption">
          {t('autopilot.lost.lastSeen', {
            distance: format.distance(getDistanceM(homePosition, position)),
            bearing: format.bearing(getBearingDeg(homePosition, position)),
          })}
        </AppText>
      )}
      {position && (
        <AppText variant="caption" color="secondaryText" selectable>
          {format.coordinates(position)}
        </AppText>
      )}
      {stopMessage && (
        <AppText variant="caption" color="danger" accessibilityRole="alert">
          {stopMessage}
        </AppText>
      )}
    </>
  );
}
