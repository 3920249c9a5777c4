import {ConnectionError} from '../../models/connectionError';
import type {ByteTransport, TcpAdapter} from '../transport';
import {ManagedTransport} from './ManagedTransport';

// iOS rounds this down to whole seconds.
const CONNECT_TIMEOUT_MS = 4000;

interface TcpSocket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'end' | 'close', listener: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(
    bytes: Uint8Array,
    encoding: undefined,
    callback: (error?: Error | null) => void,
  ): unknown;
  destroy(): unknown;
}

/** What react-native-tcp-socket and `node:net` have in common. */
export interface TcpModule {
  createConnection(
    options: {
      host: string;
      port: number;
      interface: 'wifi';
      connectTimeout: number;
    },
    onConnect: () => void,
  ): TcpSocket;
}

function createTransport(socket: TcpSocket): ManagedTransport {
  const transport: ManagedTransport = new ManagedTransport({
    write: bytes =>
      new Promise((resolve, reject) =>
        socket.write(bytes, undefined, error =>
          error ? reject(error) : resolve(),
        ),
      ),
    release: () => void transport.flush().then(() => socket.destroy()),
  });
  return transport;
}

export function createTcpAdapter(sockets: TcpModule): TcpAdapter {
  return {
    connect: (host, port) =>
      new Promise<ByteTransport>((resolve, reject) => {
        // Without `interface`, Android bypasses a Wi-Fi network that has no internet. iOS ignores it, and routes by subnet.
        const socket = sockets.createConnection(
          {host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS},
          () => resolve(transport),
        );
        const transport = createTransport(socket);
        // `error` can come without `close`, so the first of the three ends the connection.
        const handleEnd = (cause?: Error): void => {
          reject(new ConnectionError('unreachable', {cause}));
          transport.handleClose();
        };
        // Joystick commands are small and must not wait to be batched.
        socket.setNoDelay(true);
        socket.on('data', data => transport.handleData(data as Uint8Array));
        socket.on('error', handleEnd);
        socket.on('end', () => handleEnd());
        socket.on('close', () => handleEnd());
      }),
  };
}
