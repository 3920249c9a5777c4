import type {ProtocolDefinition} from '../TransportLink';
import {NmeaSession} from './NmeaSession';

export const NMEA_PROTOCOL: ProtocolDefinition = {
  bindsRemoteUdpPort: true,
  createSession: context => new NmeaSession(context),
};
