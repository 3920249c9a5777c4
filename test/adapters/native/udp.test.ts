/** @jest-environment node */
import dgram from 'node:dgram';
import {EventEmitter} from 'node:events';

import {createUdpAdapter} from '../../../adapters/native/udp';
import {addCleanup} from '../../support/cleanup';
import {installFakeTimers} from '../../support/fakeTimers';
import {waitForEvent, waitForValue} from '../../support/realTimeWaits';

/**
 * A library whose sockets finish closing only when the test says so. Like Android, it lets the
 * app bind a port twice; `foreignPorts` belong to other apps.
 */
function createFakeSockets(foreignPorts = []) {
  const sockets = [];
  const createSocket = jest.fn(() => {
    const socket = Object.assign(new EventEmitter(), {
      send: jest.fn(),
      close: jest.fn(callback => socket.port === undefined && callback()),
      bind(port) {
        if (foreignPorts.includes(port)) {
          socket.emit('error', new Error('EADDRINUSE'));
        } else {
          sockets.push(Object.assign(socket, {port}));
          socket.emit('listening');
        }
      },
    });
    return socket;
  });
  installFakeTimers();
  const adapter = createUdpAdapter({createSocket});
  return {
    createSocket,
    sockets,
    connect: () => adapter.connect('127.0.0.1', 9000, 14_550),
    getBoundPorts: () => sockets.map(socket => socket.port),
  };
}

async function connectOverLoopback() {
  const peer = dgram.createSocket('udp4').bind(0, '127.0.0.1');
  await waitForEvent(peer, 'listening');
  const socket = dgram.createSocket('udp4');
  const transport = await createUdpAdapter({
    createSocket: () => socket,
  }).connect('127.0.0.1', peer.address().port);
  addCleanup(() => {
    transport.close();
    peer.close();
  });
  return {transport, peer, socket};
}

test('a datagram goes to the peer and its reply comes back', async () => {
  const {transport, peer} = await connectOverLoopback();
  peer.on('message', (bytes, {port, address}) =>
    peer.send(bytes.reverse(), port, address),
  );
  const reply = waitForValue(transport.onData);
  await transport.write(Uint8Array.of(1, 2, 3));
  expect(await reply).toEqual(Uint8Array.of(3, 2, 1));
});

test('a datagram from another host is ignored', async () => {
  const {transport, socket} = await connectOverLoopback();
  const listener = jest.fn();
  transport.onData(listener);
  socket.emit('message', Uint8Array.of(1), {address: '127.0.0.2'});
  expect(listener).not.toHaveBeenCalled();
});

test('the socket is told its peer, which selects the network on Android', async () => {
  const {connect, createSocket} = createFakeSockets();
  await connect();
  expect(createSocket).toHaveBeenCalledWith({
    type: 'udp4',
    peerAddress: '127.0.0.1',
  });
});

test('close() waits for a datagram in flight', async () => {
  const {connect, sockets} = createFakeSockets();
  const transport = await connect();
  transport.write(Uint8Array.of(1)).catch(() => null);
  transport.close();
  await jest.advanceTimersByTimeAsync(100);
  expect(sockets[0].close).not.toHaveBeenCalled();
  sockets[0].send.mock.lastCall[5]();
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets[0].close).toHaveBeenCalled();
});

describe('the local port', () => {
  test('is bound again only after the previous socket has closed', async () => {
    const {connect, sockets, getBoundPorts} = createFakeSockets();
    (await connect()).close();
    void connect();
    await jest.advanceTimersByTimeAsync(100);
    expect(getBoundPorts()).toEqual([14_550]);
    sockets[0].close.mock.lastCall[0]();
    await jest.advanceTimersByTimeAsync(0);
    expect(getBoundPorts()).toEqual([14_550, 14_550]);
  });

  test('is bound again although the previous socket never reports its close', async () => {
    const {connect, getBoundPorts} = createFakeSockets();
    (await connect()).close();
    void connect();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getBoundPorts()).toEqual([14_550, 14_550]);
  });

  test('is not taken from an open transport', async () => {
    const {connect, getBoundPorts} = createFakeSockets();
    await Promise.all([connect(), connect()]);
    expect(getBoundPorts()).toEqual([14_550, 14_551]);
  });

  test('is the next one while another app holds it', async () => {
    const {connect, getBoundPorts} = createFakeSockets([14_550]);
    await connect();
    expect(getBoundPorts()).toEqual([14_551]);
  });

  test('is unreachable when its alternatives are in use too', async () => {
    const {connect} = createFakeSockets([14_550, 14_551, 14_552, 14_553]);
    await expect(connect()).rejects.toMatchObject({failure: 'unreachable'});
  });
});
