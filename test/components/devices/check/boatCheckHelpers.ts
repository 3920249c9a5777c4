import {connectDevice} from '../../../support/connectDevice';
import {advanceTime} from '../../../support/fakeTimers';
import {press, renderApp, runInApp} from '../../../support/renderApp';

export const FACTORY = {settings: 'factory'};
export const VOLTAGE_ONLY = {parameters: {BATT_MONITOR: 3, BATT2_MONITOR: 0}};
export const MONITOR_OFF = {parameters: {BATT_MONITOR: 0, BATT2_MONITOR: 0}};

/** Connects the ArduPilot boat. `prepareBoat` runs first, and `settings` are saved afterwards. */
export async function connectRover(
  setup = {},
  {settings = {}, prepareBoat = undefined} = {},
) {
  const app = await renderApp();
  const boat = app.simulation.devices.ardupilotBoat;
  boat.rover.configure(setup);
  prepareBoat?.(boat);
  const {id, name} = await connectDevice(app, 'ardupilotBoat');
  await runInApp(() => app.services.connections.updateDevice(id, settings));
  await advanceTime(1000);
  return {
    ...app,
    boat,
    rover: boat.rover,
    openDetail: () => press(`Details of ${name}`),
    getSavedDevice: () => app.services.records.devices.get(id),
  };
}

export async function openBoatCheck(setup = {}, options = {}) {
  const app = await connectRover(setup, options);
  await app.openDetail();
  await press('Boat check');
  return app;
}

export function pressCorrect() {
  return press(/^Correct \d+ problems?$/);
}
