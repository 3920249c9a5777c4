import {ConnectionError} from '../../models/connectionError';
import type {ByteTransport, UdpAdapter} from '../transport';
import {ManagedTransport, waitUntilSettled} from './ManagedTransport';

/** `localPort` and the ports after it. Fixed alternatives cannot fill a bridge's client table, as random ones would. */
const LOCAL_PORT_COUNT = 4;
const CLOSE_TIMEOUT_MS = 500;

interface UdpSocket {
  on(
    event: 'message',
    listener: (bytes: Uint8Array, sender: {address: string}) => void,
  ): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'listening', listener: () => void): unknown;
  bind(port: number): unknown;
  send(
    bytes: Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    callback: (error?: Error | null) => void,
  ): unknown;
  close(callback: () => void): unknown;
}

/** What react-native-udp and `node:dgram` have in common. */
export interface UdpModule {
  /** `peerAddress` comes from our patch: Android binds the socket to the Wi-Fi network that holds it. */
  createSocket(options: {type: 'udp4'; peerAddress: string}): UdpSocket;
}

export function createUdpAdapter(sockets: UdpModule): UdpAdapter {
  // Android lets a second socket bind a port, and then diverts the first one's datagrams to it.
  const boundPorts = new Set<number>();
  let pendingCloses = Promise.resolve();

  function openSocket(
    host: string,
    port: number,
    localPort: number,
  ): Promise<ByteTransport> {
    return new Promise((resolve, reject) => {
      const socket = sockets.createSocket({type: 'udp4', peerAddress: host});
      const transport = new ManagedTransport({
        write: bytes =>
          new Promise((resolveWrite, rejectWrite) =>
            socket.send(bytes, 0, bytes.length, port, host, error =>
              error ? rejectWrite(error) : resolveWrite(),
            ),
          ),
        release: () => {
          const closed = closeSocket();
          pendingCloses = pendingCloses.then(() => closed);
        },
      });

      async function closeSocket(): Promise<void> {
        await transport.flush();
        await waitUntilSettled(
          new Promise<void>(resolveClose => socket.close(resolveClose)),
          CLOSE_TIMEOUT_MS,
        );
        boundPorts.delete(localPort);
      }

      socket.on('listening', () => resolve(transport));
      // react-native-udp cannot connect a socket, so other senders are filtered here.
      socket.on(
        'message',
        (bytes, {address}) => address === host && transport.handleData(bytes),
      );
      socket.on('error', cause => {
        reject(new ConnectionError('unreachable', {cause}));
        transport.handleClose();
      });
      boundPorts.add(localPort);
      socket.bind(localPort);
    });
  }

  return {
    async connect(host, port, localPort) {
      if (localPort === undefined) {
        return openSocket(host, port, 0);
      }
      // A reconnection can start while the previous socket still holds the port.
      await pendingCloses;
      let lastError: unknown = new ConnectionError('unreachable');
      for (let offset = 0; offset < LOCAL_PORT_COUNT; offset++) {
        try {
          if (!boundPorts.has(localPort + offset)) {
            return await openSocket(host, port, localPort + offset);
          }
        } catch (error) {
          lastError = error;
        }
      }
      throw lastError;
    },
  };
}
