import dgram from 'node:dgram';
import {once} from 'node:events';

import {createUdpAdapter} from '../../../adapters/native/udp';
import {addCleanup} from '../../support/cleanup';

async function connectOverLoopback() {
  const peer = dgram.createSocket('udp4').bind(0, '127.0.0.1');
  await once(peer, 'listening');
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
  const reply = new Promise(transport.onData);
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

test('a local port that is in use is unreachable', async () => {
  const {peer, socket} = await connectOverLoopback();
  await expect(
    createUdpAdapter(dgram).connect(
      '127.0.0.1',
      peer.address().port,
      socket.address().port,
    ),
  ).rejects.toMatchObject({failure: 'unreachable'});
});
