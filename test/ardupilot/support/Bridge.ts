import dgram from 'node:dgram';
import {once} from 'node:events';
import net from 'node:net';

import {LOOPBACK_HOST} from '../../../dev/simulators/transport/serveOnLoopback';

const MAX_UDP_CLIENT_COUNT = 8;

/** A Wi-Fi bridge between the app and the simulator's telemetry port, with DroneBridge's client limit. */
export class Bridge {
  /** While true, everything is discarded in both directions, as when the boat is out of range. */
  isCut = false;
  readonly udpClientPorts = new Set();

  private readonly udpSocket = dgram.createSocket('udp4');
  private readonly tcpServer = net.createServer();
  private readonly tcpClients = new Set();

  constructor(private readonly serialPort) {
    serialPort.onData(bytes => this.sendToClients(bytes));
    this.udpSocket.on('message', (bytes, {port}) => {
      if (!this.isCut && this.udpClientPorts.size < MAX_UDP_CLIENT_COUNT) {
        this.udpClientPorts.add(port);
      }
      this.sendToBoat(bytes);
    });
    this.tcpServer.on('connection', client => {
      this.tcpClients.add(client.setNoDelay());
      client.on('data', bytes => this.sendToBoat(bytes));
      client.on('error', () => client.destroy());
      client.on('close', () => this.tcpClients.delete(client));
    });
  }

  async listen() {
    await once(this.udpSocket.bind(0, LOOPBACK_HOST), 'listening');
    await once(this.tcpServer.listen(0, LOOPBACK_HOST), 'listening');
  }

  getAddress(type) {
    const {port} = (type === 'udp' ? this.udpSocket : this.tcpServer).address();
    return {protocol: 'mavlink', endpoint: {type, host: LOOPBACK_HOST, port}};
  }

  close() {
    this.isCut = true;
    this.udpSocket.close();
    this.tcpServer.close();
    this.tcpClients.forEach(client => client.destroy());
  }

  private sendToBoat(bytes) {
    if (!this.isCut) {
      this.serialPort.write(bytes);
    }
  }

  private sendToClients(bytes) {
    if (!this.isCut) {
      this.udpClientPorts.forEach(port =>
        this.udpSocket.send(bytes, port, LOOPBACK_HOST),
      );
      this.tcpClients.forEach(client => client.write(bytes));
    }
  }
}
