import {getLakePosition} from '../../support/createRecord';
import {runInApp} from '../../support/renderApp';
import {sendBoat} from '../../support/startMission';
import {openLive} from '../live/liveHelpers';

/** Live with a boat that sends no echo, which is slow to simulate. */
export async function openLiveWithoutEcho() {
  const app = await openLive();
  app.device.sonar.stop();
  return app;
}

export function sendBoatNorth({services}, northM, options = {}) {
  return runInApp(() =>
    sendBoat(services, {
      target: {...getLakePosition(0, northM), name: 'Reed bed'},

      ...options,
    }),
  );
}
