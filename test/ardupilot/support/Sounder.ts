import {once} from 'node:events';
import net from 'node:net';

import {LOOPBACK_HOST} from '../../../dev/simulators/transport/serveOnLoopback';
import {formatSentence} from '../../../protocols/nmea/sentence';

/** They make the boat read an NMEA sounder on SERIAL5. */
export const SOUNDER_PARAMETERS = {
  SERIAL5_PROTOCOL: 9,
  RNGFND1_TYPE: 17,
  RNGFND1_ORIENT: 25,
};

/** A 1 Hz NMEA sounder. The simulator connects to it at each boot if it has `SOUNDER_PARAMETERS`. */
export class Sounder {
  readonly sentDepthsM = [];

  private readonly server = net.createServer(socket => {
    this.socket = socket.setNoDelay().on('error', () => socket.destroy());
  });
  private socket = null;
  private timer;

  async listen() {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
  }

  /** The value of the simulator's `--serial5` option. */
  get deviceString() {
    return `tcpclient:${LOOPBACK_HOST}:${this.server.address().port}`;
  }

  start(getDepthM) {
    this.timer = setInterval(() => {
      const depthM = getDepthM(this.sentDepthsM.length);
      this.sentDepthsM.push(depthM);
      this.socket?.write(formatSentence(`SDDPT,${depthM.toFixed(2)},0.0`));
    }, 1000);
  }

  stop() {
    clearInterval(this.timer);
  }

  close() {
    this.stop();
    this.socket?.destroy();
    this.server.close();
  }
}
