import {hasCapability} from '../../models/device';
import {toPosition, type Position} from '../../models/position';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {HomeService} from './HomeService';

const RETRY_INTERVAL_MS = 5000;

interface Dependencies extends CoreServices, DeviceServices {
  home: HomeService;
}

/** Makes a boat's own failsafe return to the confirmed Home. Each link sends it anew, because a reboot resets it. */
export function sendHomeToBoat({
  connections,
  disposer,
  home,
}: Dependencies): void {
  let request: {position: Position; retryAtMs: number} | null = null;

  async function sendHome(): Promise<void> {
    const {boat} = connections.store.getState();
    const position = home.getVerifiedPosition();
    if (
      !position ||
      !boat?.status ||
      !toPosition(boat.status) ||
      !hasCapability(boat.device, 'failsafe') ||
      (request?.position === position && performance.now() < request.retryAtMs)
    ) {
      return;
    }
    const attempt = {position, retryAtMs: Infinity};
    request = attempt;
    await connections.send('boat', {type: 'setHome', position}).catch(() => {
      attempt.retryAtMs = performance.now() + RETRY_INTERVAL_MS;
    });
  }

  disposer.add(
    connections.onConnected(({kind}) => {
      if (kind === 'boat') {
        request = null;
      }
    }),
  );
  disposer.add(connections.onStatus(sendHome));
}
