import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {type AddressInfo, createServer, type Socket} from 'node:net';
import {promisify} from 'node:util';
import type {ByteTransport} from '../../../adapters/transport';
import {Emitter} from '../../../models/emitter';
import type {SimulatedDevice} from '../SimulatedDevice';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  port: number;
  /** Closes the server and its connections. */
  close(): Promise<void>;
}

function wrapTcpSocket(socket: Socket): ByteTransport {
  const received = new Emitter<Uint8Array>();
  const closed = new Emitter();
  socket.setNoDelay();
  socket.on('data', data => received.emit(new Uint8Array(data)));
  socket.on('error', () => socket.destroy());
  socket.on('close', closed.emit);
  return {
    write: bytes =>
      new Promise((resolve, reject) => {
        socket.write(bytes, error => (error ? reject(error) : resolve()));
      }),
    onData: received.subscribe,
    onClose: closed.subscribe,
    getRssi: () => null,
    close: () => socket.off('close', closed.emit).destroySoon(),
  };
}

/** Port 0 selects a free port. */
export async function serveTcp(
  device: SimulatedDevice,
  port = 0,
): Promise<LoopbackServer> {
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    if (!device.isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    device.accept(wrapTcpSocket(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      sockets.forEach(socket => socket.destroy());
      await promisify(server.close).call(server);
    },
  };
}

/** The first datagram from each source port opens a connection to `device`. */
export async function serveUdp(
  device: SimulatedDevice,
  port = 0,
): Promise<LoopbackServer> {
  const socket = createSocket('udp4');
  const receivers = new Map<number, Emitter<Uint8Array>>();
  const closed = new Emitter();

  function acceptPeer(peerPort: number): void {
    const received = new Emitter<Uint8Array>();
    receivers.set(peerPort, received);
    device.accept({
      write: bytes =>
        new Promise((resolve, reject) => {
          socket.send(bytes, peerPort, LOOPBACK_HOST, error =>
            error ? reject(error) : resolve(),
          );
        }),
      onData: received.subscribe,
      onClose: closed.subscribe,
      getRssi: () => null,
      close: () => receivers.delete(peerPort),
    });
  }

  socket.on('message', (datagram, peer) => {
    if (device.isReachable && !receivers.has(peer.port)) {
      acceptPeer(peer.port);
    }
    receivers.get(peer.port)?.emit(new Uint8Array(datagram));
  });
  await once(socket.bind(port, LOOPBACK_HOST), 'listening');
  return {
    port: socket.address().port,
    close: async () => {
      closed.emit();
      await once(socket.close(), 'close');
    },
  };
}
