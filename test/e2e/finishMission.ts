import type {PreviewPage} from '../../dev/browser/PreviewPage';

const TIME_STEP_MS = 2000;
const MAX_MISSION_DURATION_MS = 15 * 60 * 1000;

/** Runs the simulated time ahead until the autopilot bar closes. */
export async function finishMission(preview: PreviewPage) {
  await preview.getByRole('button', 'Pause autopilot').waitFor();
  await preview.evaluate(
    async ({services, simulation}, {stepMs, maxDurationMs}) => {
      for (let timeMs = 0; timeMs < maxDurationMs; timeMs += stepMs) {
        if (services.autopilot.getMissionState().mission === null) {
          return;
        }
        simulation.clock.advance(stepMs);
        await new Promise(resolve => setTimeout(resolve, 20));
      }
      throw new Error(`The mission did not end within ${maxDurationMs} ms`);
    },
    {stepMs: TIME_STEP_MS, maxDurationMs: MAX_MISSION_DURATION_MS},
  );
}
