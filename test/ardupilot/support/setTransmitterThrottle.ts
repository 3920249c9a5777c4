import dgram from 'node:dgram';

import {LOOPBACK_HOST} from '../../../dev/simulators/transport/serveOnLoopback';

const RC_INPUT_PORT = 5501;

/** Moves the radio transmitter's throttle stick, which then stays there. */
export async function setTransmitterThrottle(pulseUs) {
  const socket = dgram.createSocket('udp4');
  // Zero leaves a channel as it is.
  const channels = Uint16Array.of(0, 0, pulseUs, 0, 0, 0, 0, 0);
  await new Promise(resolve =>
    socket.send(channels, RC_INPUT_PORT, LOOPBACK_HOST, resolve),
  );
  socket.close();
}
