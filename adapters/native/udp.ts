import {ConnectionError} from '../../models/connectionError';
import type {UdpAdapter} from '../transport';
import {ManagedTransport} from './ManagedTransport';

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
  close(): unknown;
}

/** What react-native-udp and `node:dgram` have in common. */
export interface UdpModule {
  createSocket(options: {type: 'udp4'}): UdpSocket;
}

export function createUdpAdapter(sockets: UdpModule): UdpAdapter {
  return {
    connect: (host, port, localPort = 0) =>
      new Promise((resolve, reject) => {
        const socket = sockets.createSocket({type: 'udp4'});
        const transport = new ManagedTransport({
          write: bytes =>
            new Promise((resolveWrite, rejectWrite) =>
              socket.send(bytes, 0, bytes.length, port, host, error =>
                error ? rejectWrite(error) : resolveWrite(),
              ),
            ),
          release: () => socket.close(),
        });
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
        socket.bind(localPort);
      }),
  };
}
