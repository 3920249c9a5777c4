import {
  formatEndpoint,
  type DeviceAddress,
  type DeviceInfo,
} from '../../models/device';
import {getEndpointId} from '../getEndpointId';
import {DEEPER_ENDPOINT, DEEPER_RANGE_EXTENDER_ENDPOINT} from './endpoints';

const DEEPER_ADDRESSES = [DEEPER_ENDPOINT, DEEPER_RANGE_EXTENDER_ENDPOINT].map(
  formatEndpoint,
);

/** NMEA has no identity sentence, so the address names the device. */
export function createDeviceInfo(
  endpoint: DeviceAddress['endpoint'],
  hasGps: boolean,
  transducerOffsetM: number | null,
): DeviceInfo {
  const isDeeper = DEEPER_ADDRESSES.includes(formatEndpoint(endpoint));
  return {
    // With and without its range extender, a Deeper is the same device.
    id: getEndpointId({
      protocol: 'nmea',
      endpoint: isDeeper ? DEEPER_ENDPOINT : endpoint,
    }),
    isIdShared: true,
    kind: 'sonar',
    model: isDeeper ? 'Deeper' : 'NMEA 0183',
    firmware: '',
    capabilities: hasGps ? ['sonar', 'gps'] : ['sonar'],
    entitlements: {sonar: 'active', autopilot: 'unsupported'},
    batteryLayout: 'single',
    hopperCount: 0,
    maxWaypointCount: 0,
    ...(transducerOffsetM !== null && {
      reportedTransducerOffsetM: transducerOffsetM,
    }),
  };
}
