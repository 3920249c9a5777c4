import type {TFunction} from 'i18next';

import type {Mission, MissionProgress} from '../../models/mission';
import type {
  MissionEnd,
  MissionPhase,
} from '../../services/boat/AutopilotService';
import type {Formatter} from '../../translation/formatter';

/** A Send boat mission is the boat's position, the spot, and then any way back. */
const SPOT_WAYPOINT_INDEX = 1;

export function getMissionTitle(
  t: TFunction,
  {kind, name}: Mission,
  phase: MissionPhase,
  progress: MissionProgress | null,
): string {
  if (phase !== 'running' && phase !== 'idle') {
    return t(`autopilot.titles.${phase}`);
  }
  // Without progress the boat may be under its failsafe, and going somewhere else.
  if (!progress) {
    return t('autopilot.titles.unknown');
  }
  if (kind === 'sendBoat' && progress.waypointIndex > SPOT_WAYPOINT_INDEX) {
    return t('autopilot.titles.comingBack');
  }
  if (kind === 'route' || kind === 'sendBoat') {
    return name
      ? t(`autopilot.titles.${kind}`, {name})
      : t('autopilot.titles.unknown');
  }
  return t(`autopilot.titles.${kind}`);
}

export function getRemainingText(
  t: TFunction,
  format: Formatter,
  {remainingM, remainingMs}: MissionProgress,
): string {
  const distance = format.distance(remainingM);
  return remainingMs === null
    ? t('autopilot.distanceLeft', {distance})
    : t('autopilot.distanceAndTimeLeft', {
        distance,
        time: format.duration(remainingMs),
      });
}

export function getOutcomeText(
  t: TFunction,
  {mission: {kind, name, waypoints}, outcome}: MissionEnd,
): string {
  if (outcome !== 'arrived') {
    return t(`autopilot.outcomes.${outcome}`);
  }
  if (kind === 'survey') {
    return t('autopilot.outcomes.surveyed');
  }
  const hasWayBack = waypoints.length > SPOT_WAYPOINT_INDEX + 1;
  if (kind === 'return' || (kind === 'sendBoat' && hasWayBack)) {
    return t('autopilot.outcomes.returned');
  }
  return kind === 'sendBoat' && name
    ? t('autopilot.outcomes.arrivedAt', {name})
    : t('autopilot.outcomes.arrived');
}
