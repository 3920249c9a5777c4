import {createSocket} from 'node:dgram';
import {on} from 'node:events';
import {connect} from 'node:net';
import {createSimulation} from '../../../dev/simulators/createSimulation';
import {
  LOOPBACK_HOST,
  serveTcp,
  serveUdp,
} from '../../../dev/simulators/transport/serveOnLoopback';
import {decodeMessage, encodeMessage} from '../../../protocols/leadline/codec';
import {createPacketScanner} from '../../../protocols/leadline/packet';

const HELLO_BYTES = encodeMessage({type: 'hello'}, 1);
let simulation;
let server;

async function readMessageTypes(socket, eventName, messageCount) {
  const scanner = createPacketScanner();
  const types = [];
  for await (const [bytes] of on(socket, eventName)) {
    const messages = scanner.push(bytes).map(decodeMessage);
    types.push(...messages.map(({type}) => type));
    if (types.length >= messageCount) {
      return types.slice(0, messageCount);
    }
  }
}

beforeEach(() => {
  simulation = createSimulation();
});

afterEach(async () => {
  simulation.dispose();
  await server.close();
});

test('the sonar streams over TCP', async () => {
  server = await serveTcp(simulation.devices.wifiSonar);
  const socket = connect(server.port, LOOPBACK_HOST);
  socket.write(HELLO_BYTES);
  const types = await readMessageTypes(socket, 'data', 3);
  socket.destroy();
  expect(types).toEqual(['info', 'status', 'frame']);
});

test('a device streams over UDP', async () => {
  server = await serveUdp(simulation.devices.wifiSonar);
  const socket = createSocket('udp4').bind(0, LOOPBACK_HOST);
  socket.send(HELLO_BYTES, server.port, LOOPBACK_HOST);
  const types = await readMessageTypes(socket, 'message', 3);
  socket.close();
  expect(types).toEqual(['info', 'status', 'frame']);
});
