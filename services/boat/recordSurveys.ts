import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import type {AutopilotService} from './AutopilotService';

interface Dependencies extends CoreServices, SonarServices {
  autopilot: AutopilotService;
}

/**
 * Records while a survey runs. A lost sonar ends the scan, and the rest of the survey goes into a new one.
 * A recording that the angler started or stopped is left alone.
 */
export function recordSurveys(dependencies: Dependencies): void {
  const {autopilot, disposer, recorder} = dependencies;
  const getScanId = (): string | null => recorder.store.getState().scanId;
  let ownScanId: string | null = null;
  let canStart = true;

  disposer.add(
    recorder.store.subscribe(({stopReason}) => {
      if (stopReason !== null && autopilot.store.getState().mission) {
        canStart = stopReason === 'disconnected';
      }
    }),
  );
  disposer.add(
    autopilot.store.subscribe(({mission, phase}) => {
      if (!mission) {
        canStart = true;
        if (ownScanId !== null && ownScanId === getScanId()) {
          recorder.stop();
        }
      } else if (
        mission.kind === 'survey' &&
        phase === 'running' &&
        canStart &&
        getScanId() === null
      ) {
        // Without a live sonar this does nothing, and the next status tries again.
        recorder.start();
        ownScanId = getScanId();
      }
    }),
  );
}
