import dgram from 'node:dgram';
import {once} from 'node:events';

import {LOOPBACK_HOST} from '../../../dev/simulators/transport/serveOnLoopback';

/** The far end of one of the simulator's serial ports. It is UDP, so it outlasts a reboot. */
export class SerialPort {
  private simulatorPort = null;

  private constructor(private readonly socket) {
    socket.on('message', (_, sender) => (this.simulatorPort = sender.port));
  }

  static async open() {
    const socket = dgram.createSocket('udp4').bind(0, LOOPBACK_HOST);
    await once(socket, 'listening');
    return new SerialPort(socket);
  }

  /** The value of the simulator's `--serialN` option. */
  get deviceString() {
    return `udpclient:${LOOPBACK_HOST}:${this.socket.address().port}`;
  }

  onData(listener) {
    this.socket.on('message', listener);
  }

  /** Discards `bytes` until the simulator has sent something. */
  write(bytes) {
    if (this.simulatorPort !== null) {
      this.socket.send(bytes, this.simulatorPort, LOOPBACK_HOST);
    }
  }

  close() {
    this.simulatorPort = null;
    this.socket.close();
  }
}
