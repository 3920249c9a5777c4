import type {NetworkEndpoint} from '../../models/device';

/** The first serial line of Kogger's Wi-Fi bridge; the second is on port 14445. */
export const KOGGER_BRIDGE_ENDPOINT: NetworkEndpoint = {
  type: 'udp',
  host: '10.0.0.10',
  port: 14444,
};
