import type {Device} from '../../models/device';
import {isUnanswered} from '../../models/deviceCommand';
import {FirmwareError, isNewerVersion} from '../../models/firmware';
import type {ConnectionManager} from '../connection/ConnectionManager';
import {findConnection} from '../connection/selectors';

/** Longer than the connection's retries, which normally end the wait. */
const RESTART_TIMEOUT_MS = 90_000;

/** Has the device install the transferred image, and resolves only when it reports `version`. */
export async function commitImage(
  connections: ConnectionManager,
  device: Device,
  version: string,
  signal: AbortSignal,
): Promise<void> {
  const cleanups: (() => void)[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      let isAcknowledged = false;
      const stopWaiting = (): void =>
        reject(
          new FirmwareError(
            isAcknowledged ? 'unconfirmed' : 'commitUnanswered',
          ),
        );
      const timer = setTimeout(stopWaiting, RESTART_TIMEOUT_MS);
      signal.addEventListener('abort', stopWaiting);
      let hasRestarted = false;
      cleanups.push(
        () => clearTimeout(timer),
        () => signal.removeEventListener('abort', stopWaiting),
        connections.store.subscribe(state => {
          const connection = findConnection(state, device.id);
          if (!connection || connection.state === 'disconnected') {
            stopWaiting();
          } else if (connection.state !== 'connected') {
            hasRestarted = true;
          } else if (!isNewerVersion(version, connection.device.firmware)) {
            resolve();
          } else if (hasRestarted) {
            reject(new FirmwareError('transferFailed'));
          }
        }),
      );
      // Without an acknowledgement the device may still have installed the image; its version decides.
      connections.send(device.kind, {type: 'firmwareCommit'}).then(
        () => {
          isAcknowledged = true;
        },
        error => {
          if (!isUnanswered(error)) {
            reject(error);
          }
        },
      );
    });
  } finally {
    cleanups.forEach(cleanup => cleanup());
  }
}
