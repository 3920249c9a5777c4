import type {TcpAdapter, UdpAdapter} from '../../../adapters/transport';
import {ConnectionError} from '../../../models/connectionError';
import type {NetworkEndpoint} from '../../../models/device';
import type {SimulatedDevice, SimulationContext} from '../SimulatedDevice';
import {createMemoryLink} from './createMemoryLink';

/** TCP splits at a common segment size; a UDP datagram arrives whole. */
const MAX_CHUNK_BYTES = {tcp: 536, udp: 65_507};
const FIRST_EPHEMERAL_PORT = 49_152;

/** Answers the devices' own addresses in memory, without a socket. */
export function createNetworkStandIn(
  type: NetworkEndpoint['type'],
  devices: readonly SimulatedDevice[],
  context: SimulationContext,
): TcpAdapter & UdpAdapter {
  const clientPorts = new Map(
    devices.map(device => [device, new Set<number>()]),
  );
  let nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  /** False when the device's client table is full. */
  function registerClient(device: SimulatedDevice, localPort: number): boolean {
    const ports = clientPorts.get(device)!;
    if (ports.size < (device.maxUdpClientCount ?? Infinity)) {
      ports.add(localPort);
    }
    return ports.has(localPort);
  }

  return {
    async connect(
      host: string,
      port: number,
      localPort: number = nextEphemeralPort++,
    ) {
      const device = devices.find(
        ({isReachable, endpoints}) =>
          isReachable &&
          endpoints.some(
            endpoint =>
              endpoint.type === type &&
              endpoint.host === host &&
              endpoint.port === port,
          ),
      );
      // UDP has no handshake: with no device, the socket opens and stays silent.
      const isAnswered = device && !context.failures.getState().signalLoss;
      if (type === 'tcp' && !isAnswered) {
        throw new ConnectionError('unreachable');
      }
      const link = createMemoryLink(
        {maxChunkBytes: MAX_CHUNK_BYTES[type], bytesPerS: Infinity, rssi: null},
        context,
      );
      if (device && (type === 'tcp' || registerClient(device, localPort))) {
        device.accept(link.deviceEnd);
      }
      return link.appEnd;
    },
  };
}
