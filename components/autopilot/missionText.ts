import type {TFunction} from 'i18next';

import type {MissionProgress} from '../../models/mission';
import type {OpenMissionState} from '../../models/missionState';
import type {TripOutcome} from '../../models/tripOutcome';
import type {Formatter} from '../../translation/formatter';

export function getMissionTitle(
  t: TFunction,
  {mission: {kind, name, rod}, phase, progress, status}: OpenMissionState,
): string {
  if (phase !== 'running' && phase !== 'idle') {
    return t(`autopilot.titles.${phase}`);
  }
  if (status?.maneuver) {
    return t(`autopilot.titles.maneuvers.${status.maneuver}`);
  }
  // Without progress the boat may be going somewhere else.
  if (!progress) {
    return t('autopilot.titles.unknown');
  }
  if (progress.isComingBack) {
    return t('autopilot.titles.comingBack');
  }
  if (rod) {
    return t('rods.toSpot', {number: rod.number, name});
  }
  if (kind === 'route' || kind === 'sendBoat') {
    return name
      ? t(`autopilot.titles.${kind}`, {name})
      : t('autopilot.titles.goingOut');
  }
  return t(`autopilot.titles.${kind}`);
}

export function getRemainingText(
  t: TFunction,
  formatter: Formatter,
  {remainingM, remainingMs}: MissionProgress,
): string {
  const distance = formatter.formatDistance(remainingM);
  return remainingMs === null
    ? t('autopilot.distanceLeft', {distance})
    : t('autopilot.distanceAndTimeLeft', {
        distance,
        time: formatter.formatDuration(remainingMs),
      });
}

function getResultText(
  t: TFunction,
  formatter: Formatter,
  {result, spotName, homeDistanceM}: TripOutcome,
): string {
  if (result === 'arrived' && spotName) {
    return t('autopilot.outcomes.arrivedAt', {name: spotName});
  }
  if (result === 'awayFromHome') {
    const distance = formatter.formatDistance(homeDistanceM);
    return t('autopilot.outcomes.awayFromHome', {distance});
  }
  return t(`autopilot.outcomes.${result === 'atHome' ? 'returned' : result}`);
}

export function getOutcomeText(
  t: TFunction,
  formatter: Formatter,
  outcome: TripOutcome,
): string {
  const {release, releaseCount, confirmedReleaseCount} = outcome;
  const text = getResultText(t, formatter, outcome);
  return release === 'none' || release === 'pending'
    ? text
    : `${text} ${t(`autopilot.releases.${release}`, {number: confirmedReleaseCount, total: releaseCount})}`;
}
