import {getLakePosition} from '../../support/createRecord';
import {runInApp} from '../../support/renderApp';
import {openLive} from '../live/liveHelpers';

/** Live with a boat that sends no echo, which is slow to simulate. */
export async function openLiveWithoutEcho() {
  const app = await openLive();
  app.device.sonar.stop();
  return app;
}

export function sendBoat({services}, northM, options = {}) {
  return runInApp(() =>
    services.missions.sendBoat({
      target: {...getLakePosition(0, northM), name: 'Reed bed'},
      hopperIndex: null,
      returnAfter: false,
      ...options,
    }),
  );
}
