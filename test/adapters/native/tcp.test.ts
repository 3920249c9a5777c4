/** @jest-environment node */
import net from 'node:net';

import {createTcpAdapter} from '../../../adapters/native/tcp';
import {addCleanup} from '../../support/cleanup';
import {waitForEvent, waitForValue} from '../../support/realTimeWaits';

async function connectOverLoopback() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await waitForEvent(server, 'listening');
  const createConnection = jest.fn(net.createConnection);
  const [transport, [peer]] = await Promise.all([
    createTcpAdapter({createConnection}).connect(
      '127.0.0.1',
      server.address().port,
    ),
    waitForEvent(server, 'connection'),
  ]);
  addCleanup(() => {
    transport.close();
    peer.destroy();
    server.close();
  });
  const {calls, results} = createConnection.mock;
  return {transport, peer, socket: results[0].value, options: calls[0][0]};
}

test('written bytes reach the peer', async () => {
  const {transport, peer} = await connectOverLoopback();
  await transport.write(Uint8Array.of(1, 2, 3));
  const [bytes] = await waitForEvent(peer, 'data');
  expect([...bytes]).toEqual([1, 2, 3]);
});

test('received bytes arrive as a plain Uint8Array', async () => {
  const {transport, peer} = await connectOverLoopback();
  peer.write(Uint8Array.of(4, 5));
  expect(await waitForValue(transport.onData)).toStrictEqual(
    Uint8Array.of(4, 5),
  );
});

test('the socket is bound to Wi-Fi, with a connect timeout', async () => {
  const {options} = await connectOverLoopback();
  expect(options).toMatchObject({interface: 'wifi', connectTimeout: 4000});
});

test('a refused connection is unreachable', async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await waitForEvent(server, 'listening');
  const {port} = server.address();
  await waitForEvent(server.close(), 'close');
  await expect(
    createTcpAdapter(net).connect('127.0.0.1', port),
  ).rejects.toMatchObject({failure: 'unreachable'});
});

test('end followed by close is reported once', async () => {
  const {transport, peer, socket} = await connectOverLoopback();
  const listener = jest.fn();
  transport.onClose(listener);
  peer.end();
  await waitForEvent(socket, 'close');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('nothing is written after an error without close', async () => {
  const {transport, socket} = await connectOverLoopback();
  socket.emit('error', new Error('connection reset'));
  await expect(transport.write(Uint8Array.of(1))).rejects.toThrow('closed');
});

test('close() is not reported as a lost connection', async () => {
  const {transport, socket} = await connectOverLoopback();
  const listener = jest.fn();
  transport.onClose(listener);
  transport.close();
  await waitForEvent(socket, 'close');
  expect(listener).not.toHaveBeenCalled();
});

test('a write whose callback never comes rejects at the close', async () => {
  const {transport, socket} = await connectOverLoopback();
  socket.write = () => true;
  const write = transport.write(Uint8Array.of(1));
  transport.close();
  await expect(write).rejects.toThrow('closed');
});

test('close() waits for a write in flight', async () => {
  const {transport, socket} = await connectOverLoopback();
  const write = jest.spyOn(socket, 'write').mockReturnValue(true);
  transport.write(Uint8Array.of(1)).catch(() => null);
  transport.close();
  await new Promise(setImmediate);
  expect(socket.destroyed).toBe(false);
  write.mock.lastCall[2]();
  await new Promise(setImmediate);
  expect(socket.destroyed).toBe(true);
});

test('close() destroys the socket although a write never finishes', async () => {
  const {transport, socket} = await connectOverLoopback();
  socket.write = () => true;
  transport.write(Uint8Array.of(1)).catch(() => null);
  transport.close();
  await waitForEvent(socket, 'close');
  expect(socket.destroyed).toBe(true);
});
