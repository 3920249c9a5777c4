import type {TransportAdapters} from '../adapters';
import {ConnectionError} from '../models/connectionError';
import type {ProtocolId} from '../models/device';
import type {DeviceLink} from './DeviceLink';
import {LEADLINE_PROTOCOL} from './leadline';
import {type ProtocolDefinition, TransportLink} from './TransportLink';

const PROTOCOLS: Partial<Record<ProtocolId, ProtocolDefinition>> = {
  leadline: LEADLINE_PROTOCOL,
};

export function createDeviceLink(
  protocol: ProtocolId,
  adapters: TransportAdapters,
): DeviceLink {
  const definition = PROTOCOLS[protocol];
  if (!definition) {
    throw new ConnectionError('incompatible');
  }
  return new TransportLink(definition, adapters);
}
