import {type BoatStatus, isUnderWay} from '../../models/boatStatus';
import {findHazardAhead, type Hazard} from '../../models/hazard';
import {type Position, toPosition} from '../../models/position';
import type {DeviceServices} from '../connection';
import {getFreshStatus} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {ChartService} from './ChartService';
import type {DrivingService} from './DrivingService';
import type {HomeService} from './HomeService';

const ALERT_KEY = {kind: 'hazardAhead'} as const;
const TRACK_DURATION_MS = 4000;
/** The boat can still be coasting this long after the finger has left the joystick. */
const COASTING_MS = 10_000;
/** A course that swings past an obstacle raises one alert, and not one per swing. */
const CLEAR_DELAY_MS = 2000;

interface Dependencies extends CoreServices, DeviceServices {
  charts: ChartService;
  driving: DrivingService;
  home: HomeService;
}

/** Warns when the joystick is taking the boat towards land, a no-go area or a shallow. It sends no command. */
export function raiseHazardAlerts(dependencies: Dependencies): void {
  const {alerts, charts, connections, disposer, driving, home} = dependencies;
  let track: {position: Position; timeMs: number}[] = [];
  let releasedAtMs = -Infinity;
  let hazardSeenAtMs = -Infinity;

  function findHazard(status: BoatStatus, nowMs: number): Hazard | null {
    const {chart} = charts.store.getState();
    const position = toPosition(status);
    const isDriven =
      driving.store.getState().isDriving || nowMs - releasedAtMs <= COASTING_MS;
    if (!chart || !position || !isDriven || isUnderWay(status)) {
      return null;
    }
    return findHazardAhead(chart, {
      position,
      previousPositions: track.map(fix => fix.position),
      speedMps: status.speedMps ?? 0,
      homePosition: home.store.getState().homePosition,
    });
  }

  function handleStatus(status: BoatStatus): void {
    const nowMs = performance.now();
    track = track.filter(({timeMs}) => nowMs - timeMs <= TRACK_DURATION_MS);
    const hazard = findHazard(status, nowMs);
    const position = toPosition(status);
    if (position) {
      track.push({position, timeMs: nowMs});
    }
    if (hazard) {
      hazardSeenAtMs = nowMs;
      alerts.raise({...ALERT_KEY, severity: 'safety', hazard});
    } else if (nowMs - hazardSeenAtMs >= CLEAR_DELAY_MS) {
      alerts.clear(ALERT_KEY);
    }
  }

  disposer.add(
    driving.store.subscribe(({isDriving}, previous) => {
      if (previous.isDriving && !isDriving) {
        releasedAtMs = performance.now();
      }
    }),
  );
  disposer.add(
    connections.onStatus(({kind, status}) => {
      if (kind === 'boat') {
        handleStatus(status);
      }
    }),
  );
  disposer.add(
    connections.store.subscribe(({boat}) => {
      if (!getFreshStatus(boat)) {
        track = [];
        alerts.clear(ALERT_KEY);
      }
    }),
  );
}
