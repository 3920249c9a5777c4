import {logEvent} from '../../models/log';
import type {AutopilotService} from './AutopilotService';
import type {BoatControlService} from './BoatControlService';

interface Dependencies {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
}

/** Arms the boat for `action`, and disarms it again if `action` rejects and no mission may be running. */
export async function armAndRun(
  {autopilot, boatControls}: Dependencies,
  action: () => Promise<void>,
): Promise<void> {
  try {
    await boatControls.arm();
    await action();
  } catch (error) {
    if (autopilot.getMissionState().phase === 'idle') {
      await boatControls
        .setArmed(false)
        .catch(cause => logEvent('Disarming the boat again failed', cause));
    }
    throw error;
  }
}
