import {getLakePosition} from '../../support/createRecord';
import {advanceTime, runInApp} from '../../support/renderApp';
import {openLive} from '../live/liveHelpers';

const POLL_INTERVAL_MS = 500;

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

export async function advanceUntil(condition, timeoutMs = 60_000) {
  for (let elapsedMs = 0; !condition(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`Not true within ${timeoutMs} ms: ${condition}`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}
