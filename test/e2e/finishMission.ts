import type {PreviewPage} from '../../dev/browser/PreviewPage';

const TIME_STEP_MS = 2000;
const MAX_MISSION_DURATION_MS = 15 * 60 * 1000;

/** Runs the simulated time ahead until the autopilot bar closes. */
export async function finishMission(preview: PreviewPage) {
  await preview.getByRole('button', 'Pause autopilot').waitFor();
  await preview.evaluate(
    async ({services, simulation}, {stepMs, maxDurationMs}) => {
      let queuedFrameCount = 0;
      simulation.devices.fullBoat.sonar.onFrame(() => queuedFrameCount++);
      services.connections.onFrame(() => queuedFrameCount--);
      for (let timeMs = 0; timeMs < maxDurationMs; timeMs += stepMs) {
        const {mission} = services.autopilot.getMissionState();
        if (mission === null) {
          return;
        }
        simulation.clock.advance(stepMs);
        // Statuses overtake queued frames, so a survey would end before its passes have arrived.
        do {
          await new Promise(resolve => setTimeout(resolve, 20));
        } while (mission.kind === 'survey' && queuedFrameCount > 0);
      }
      throw new Error(`The mission did not end within ${maxDurationMs} ms`);
    },
    {stepMs: TIME_STEP_MS, maxDurationMs: MAX_MISSION_DURATION_MS},
  );
}
