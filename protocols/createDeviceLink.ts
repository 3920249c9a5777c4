import type {TransportAdapters} from '../adapters';
import type {ProtocolId} from '../models/device';
import type {DeviceLink} from './DeviceLink';
import {KOGGER_PROTOCOL} from './kogger';
import {LEADLINE_PROTOCOL} from './leadline';
import {MAVLINK_PROTOCOL} from './mavlink';
import {NMEA_PROTOCOL} from './nmea';
import {type ProtocolDefinition, TransportLink} from './TransportLink';

const PROTOCOLS: Record<ProtocolId, ProtocolDefinition> = {
  leadline: LEADLINE_PROTOCOL,
  mavlink: MAVLINK_PROTOCOL,
  nmea: NMEA_PROTOCOL,
  kogger: KOGGER_PROTOCOL,
};

export function createDeviceLink(
  protocol: ProtocolId,
  adapters: TransportAdapters,
): DeviceLink {
  return new TransportLink(PROTOCOLS[protocol], adapters);
}
