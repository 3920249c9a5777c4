import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import type {AutopilotService} from './AutopilotService';

interface Dependencies extends CoreServices, DeviceServices, SonarServices {
  autopilot: AutopilotService;
}

/** Records while a survey runs. A recording that the angler started or stopped is left alone. */
export function recordSurveys(dependencies: Dependencies): void {
  const {autopilot, connections, disposer, recorder} = dependencies;
  let shouldStart = true;
  let isOwnRecording = false;

  disposer.add(
    autopilot.store.subscribe(({mission, phase}) => {
      const isRecording = recorder.store.getState().scanId !== null;
      if (mission?.kind === 'survey' && phase === 'running' && shouldStart) {
        shouldStart = false;
        if (!isRecording) {
          isOwnRecording = true;
          recorder.start();
        }
      } else if (!mission) {
        shouldStart = true;
        if (isOwnRecording) {
          isOwnRecording = false;
          recorder.stop();
        }
      }
    }),
  );
  // A lost link ends the scan, so the rest of the survey goes into a new one.
  disposer.add(
    connections.onConnected(() => {
      shouldStart = true;
    }),
  );
}
