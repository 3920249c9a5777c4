import type {FailsafeCause} from '../../models/boatStatus';
import type {MissionState} from '../../models/missionState';
import {toPosition} from '../../models/position';
import {ACQUISITION_DURATION_MS} from '../../models/positionFilter';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';

/** A shorter gap can be the position filter confirming a fix. */
const NO_FIX_DELAY_MS = ACQUISITION_DURATION_MS + 3000;

interface Dependencies extends CoreServices {
  autopilot: AutopilotService;
}

/** Raises the alerts that follow from the connected boat's state. */
export function raiseBoatAlerts(dependencies: Dependencies): void {
  const {alerts, autopilot, disposer} = dependencies;
  let noFixSinceMs: number | null = null;
  let failsafeCause: FailsafeCause | null = null;

  function updateFixAlert({phase, status}: MissionState): void {
    if (phase !== 'running' || !status || toPosition(status)) {
      noFixSinceMs = null;
      alerts.clear({kind: 'noFix'});
      return;
    }
    noFixSinceMs ??= performance.now();
    if (performance.now() - noFixSinceMs >= NO_FIX_DELAY_MS) {
      alerts.raise({kind: 'noFix', severity: 'safety'});
    }
  }

  /** Without a status the alert stays, because nothing shows that the failsafe has ended. */
  function updateFailsafeAlert({status}: MissionState): void {
    if (!status || status.failsafeCause === failsafeCause) {
      return;
    }
    ({failsafeCause} = status);
    alerts.clear({kind: 'failsafe'});
    if (failsafeCause) {
      alerts.raise({
        kind: 'failsafe',
        severity: 'safety',
        cause: failsafeCause,
      });
    }
  }

  function updateDepthLimitAlert({status}: MissionState): void {
    const limitM = status?.exceededDepthLimitM;
    if (limitM) {
      alerts.raise({kind: 'depthLimit', severity: 'warning', limitM});
    } else {
      alerts.clear({kind: 'depthLimit'});
    }
  }

  disposer.add(
    autopilot.store.subscribe(() => {
      const state = autopilot.getMissionState();
      updateFixAlert(state);
      updateFailsafeAlert(state);
      updateDepthLimitAlert(state);
    }),
  );
}
