import type {NetworkEndpoint} from '../../models/device';

/** The port registered for NMEA 0183, on both UDP and TCP. */
const NMEA_PORT = 10110;

export const DEEPER_ENDPOINT: NetworkEndpoint = {
  type: 'udp',
  host: '192.168.10.1',
  port: NMEA_PORT,
};

export const DEEPER_RANGE_EXTENDER_ENDPOINT: NetworkEndpoint = {
  ...DEEPER_ENDPOINT,
  host: '192.168.12.1',
};

/** Gateways have no common address; this is the default of the ESP modules in many of them. */
export const GATEWAY_UDP_ENDPOINT: NetworkEndpoint = {
  type: 'udp',
  host: '192.168.4.1',
  port: NMEA_PORT,
};

export const GATEWAY_TCP_ENDPOINT: NetworkEndpoint = {
  ...GATEWAY_UDP_ENDPOINT,
  type: 'tcp',
};
