import {formatEndpoint, type DeviceAddress} from '../models/device';

/** A stable ID for a device that reports no hardware ID. */
export function getEndpointId({protocol, endpoint}: DeviceAddress): string {
  return `${protocol}-${formatEndpoint(endpoint)}`.toUpperCase();
}
