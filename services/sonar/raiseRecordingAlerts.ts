import type {RecordingFailure} from '../../models/alert';
import {toPosition} from '../../models/position';
import {ACQUISITION_DURATION_MS} from '../../models/positionFilter';
import type {CoreServices} from '../core';
import type {RecordingStopEvent, ScanRecorder} from './ScanRecorder';
import type {SonarService} from './SonarService';

/** Longer than the confirmation of a new fix, which needs no alert. */
const MISSING_POSITION_DELAY_MS = ACQUISITION_DURATION_MS + 3000;

interface Dependencies extends Pick<CoreServices, 'alerts' | 'disposer'> {
  sonar: SonarService;
  recorder: ScanRecorder;
}

function getFailure({
  reason,
  outcome,
}: RecordingStopEvent): RecordingFailure | null {
  if (outcome === 'deferred') {
    return outcome;
  }
  return reason === 'diskFull' || reason === 'writeFailed' ? reason : null;
}

function watchPositions({
  alerts,
  disposer,
  recorder,
  sonar,
}: Dependencies): void {
  const key = {kind: 'recordingWithoutPosition'} as const;
  let missingSinceMs: number | null = null;
  disposer.add(
    sonar.onPing(ping => {
      if (toPosition(ping)) {
        missingSinceMs = null;
        alerts.clear(key);
        return;
      }
      missingSinceMs ??= performance.now();
      if (
        recorder.store.getState().scanId !== null &&
        performance.now() - missingSinceMs >= MISSING_POSITION_DELAY_MS
      ) {
        alerts.raise({...key, severity: 'warning'});
      }
    }),
  );
  disposer.add(
    recorder.store.subscribe(({isActive}) => {
      if (!isActive) {
        alerts.clear(key);
      }
    }),
  );
}

function watchStorage({alerts, disposer, recorder}: Dependencies): void {
  const key = {kind: 'recordingFailed'} as const;
  disposer.add(
    recorder.onStop(event => {
      const failure = getFailure(event);
      if (failure) {
        const hasSavedScan = event.savedScanCount > 0;
        alerts.raise({...key, severity: 'warning', failure, hasSavedScan});
      }
    }),
  );
  disposer.add(
    recorder.store.subscribe(({isActive}, previous) => {
      if (isActive && !previous.isActive) {
        alerts.clear(key);
      }
    }),
  );
}

/** Raises the faults of a recording that lose data unless the angler acts. */
export function raiseRecordingAlerts(dependencies: Dependencies): void {
  watchPositions(dependencies);
  watchStorage(dependencies);
}
