import type {AlertSeverity} from '../../models/alert';
import type {MissionEnd} from '../../models/missionState';
import {toPosition} from '../../models/position';
import {ACQUISITION_DURATION_MS} from '../../models/positionFilter';
import {getTripOutcome, type TripOutcome} from '../../models/tripOutcome';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {HomeService} from './HomeService';

/** After a link gap the arrival is known before the position filter accepts the boat's position. */
const POSITION_TIMEOUT_MS = ACQUISITION_DURATION_MS + 2000;

interface Dependencies extends CoreServices {
  autopilot: AutopilotService;
  home: HomeService;
}

function getSeverity({result, release}: TripOutcome): AlertSeverity {
  if (result === 'stuck') {
    return 'safety';
  }
  const isAsRequested =
    ['arrived', 'atHome', 'stopped'].includes(result) &&
    ['none', 'pending', 'released'].includes(release);
  return isAsRequested ? 'info' : 'warning';
}

/** Raises an alert with the outcome of each mission, and clears it when that boat starts the next. */
export function reportTripEnds(dependencies: Dependencies): void {
  const {alerts, autopilot, disposer, home} = dependencies;
  const pendingEnds = new Map<
    string,
    {end: MissionEnd; timer: ReturnType<typeof setTimeout>}
  >();

  function reportEnd(deviceId: string, end: MissionEnd): void {
    clearTimeout(pendingEnds.get(deviceId)?.timer);
    pendingEnds.delete(deviceId);
    const homePosition = home.getHome(deviceId)?.position ?? null;
    const outcome = getTripOutcome(end, homePosition);
    const severity = getSeverity(outcome);
    // An `info` outcome has a key of its own, so that it never replaces a warning.
    const key = {
      kind: 'tripEnd',
      deviceId: severity === 'info' ? undefined : deviceId,
    } as const;
    alerts.clear(key);
    alerts.raise({...key, severity, outcome});
  }

  disposer.add(() => pendingEnds.forEach(({timer}) => clearTimeout(timer)));
  disposer.add(
    autopilot.onMissionEnd(({deviceId, ...end}) => {
      const hasArrived = end.outcome === 'arrived';
      // `SurveyRecorder` reports a completed survey, once it has read the scans.
      if (hasArrived && end.mission.passes) {
        return;
      }
      if (end.position || !hasArrived) {
        reportEnd(deviceId, end);
      } else {
        const timer = setTimeout(
          () => reportEnd(deviceId, end),
          POSITION_TIMEOUT_MS,
        );
        pendingEnds.set(deviceId, {end, timer});
      }
    }),
  );
  disposer.add(
    autopilot.store.subscribe(() => {
      const {deviceId, phase, status} = autopilot.getMissionState();
      const position = status && toPosition(status);
      const end = pendingEnds.get(deviceId)?.end;
      if (end && position) {
        reportEnd(deviceId, {...end, position});
      }
      if (phase === 'starting') {
        alerts.clear({kind: 'tripEnd', deviceId});
      }
    }),
  );
}
