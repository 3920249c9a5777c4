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
  let hasStarted = false;
  let isOwnRecording = false;

  disposer.add(
    recorder.store.subscribe(({isActive}) => {
      isOwnRecording &&= isActive;
    }),
  );
  disposer.add(
    autopilot.store.subscribe(({mission, phase}) => {
      if (!mission) {
        hasStarted = false;
        if (isOwnRecording) {
          recorder.stop();
        }
      } else if (
        mission.kind === 'survey' &&
        phase === 'running' &&
        !hasStarted
      ) {
        hasStarted = true;
        isOwnRecording = !recorder.store.getState().isActive;
        recorder.start();
      }
    }),
  );
}
