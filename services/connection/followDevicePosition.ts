import {hasCapability, type DeviceKind} from '../../models/device';
import {toPosition} from '../../models/position';
import type {CoreServices} from '../core';
import type {ConnectionManager} from './ConnectionManager';
import type {Connections} from './types';

interface Dependencies extends Pick<CoreServices, 'currentWater' | 'disposer'> {
  connections: ConnectionManager;
}

/** One device only, because two that are far apart would each count as a move from the other. */
function getFollowedKind({boat}: Connections): DeviceKind {
  return boat &&
    boat.state !== 'disconnected' &&
    hasCapability(boat.device, 'gps')
    ? 'boat'
    : 'sonar';
}

/** Lets the current water follow the boat, or else the sonar. */
export function followDevicePosition({
  connections,
  currentWater,
  disposer,
}: Dependencies): void {
  disposer.add(
    connections.onStatus(({kind, status}) => {
      const position = toPosition(status);
      if (position && kind === getFollowedKind(connections.store.getState())) {
        currentWater.reportPosition(position);
      }
    }),
  );
}
