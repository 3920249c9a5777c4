import {getLowestBatteryPct} from '../../models/battery';
import type {BoatStatus} from '../../models/boatStatus';
import type {Device} from '../../models/device';
import {toPosition, type Position} from '../../models/position';
import type {Connection, Connections} from './types';

export function isConnected(connection: Connection | null): boolean {
  return connection?.state === 'connected';
}

export function hasConnectedDevice({boat, sonar}: Connections): boolean {
  return isConnected(boat) || isConnected(sonar);
}

/** The connections that are up, connecting or being retried, the boat's first. */
export function getLinks({boat, sonar}: Connections): Connection[] {
  return [boat, sonar]
    .filter(connection => connection !== null)
    .filter(({state}) => state !== 'disconnected');
}

export function findConnection(
  {boat, sonar}: Connections,
  deviceId: string,
): Connection | null {
  return [boat, sonar].find(entry => entry?.device.id === deviceId) ?? null;
}

/** True once the last status is too old, as after a suspension. False before the first one. */
export function isStale({status}: Connection): boolean {
  return status?.connected === false;
}

/** Null when the status is stale or the link is down. */
export function getFreshStatus(
  connection: Connection | null,
): BoatStatus | null {
  return connection?.status?.connected ? connection.status : null;
}

/** Returns a new object on each call, so a `useStore` selector needs `useShallow`. */
export function getFreshPosition(
  connection: Connection | null,
): Position | null {
  const status = getFreshStatus(connection);
  return status && toPosition(status);
}

/** The level of the lower pack; null when it is unknown or stale. */
export function getFreshBatteryPct(
  connection: Connection | null,
): number | null {
  return (
    connection &&
    getLowestBatteryPct(connection.device, getFreshStatus(connection))
  );
}

/** What the screens show. Retries that cannot succeed until the user acts, as with Bluetooth off, count as `disconnected`. */
export function getLinkState(
  connection: Connection | null,
): Pick<Connection, 'state' | 'failure'> {
  const {state = 'disconnected', failure = null} = connection ?? {};
  const needsUserAction = failure !== null && failure !== 'unreachable';
  return {state: needsUserAction ? 'disconnected' : state, failure};
}

/** The device that a change of Wi-Fi network would put out of reach; the boat, if there are two. */
export function findWifiDevice(connections: Connections): Device | null {
  return (
    getLinks(connections)
      .filter(connection =>
        ['connected', 'lost'].includes(getLinkState(connection).state),
      )
      .map(({device}) => device)
      .find(({transport}) => transport === 'wifi') ?? null
  );
}
