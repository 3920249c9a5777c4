import type {TransportAdapters} from '../adapters';
import type {BlePeripheral, ByteTransport} from '../adapters/transport';
import type {BoatStatus} from '../models/boatStatus';
import {ConnectionError} from '../models/connectionError';
import type {DeviceInfo} from '../models/device';
import {CommandError, type DeviceCommand} from '../models/deviceCommand';
import {Emitter, type Listener, type Unsubscribe} from '../models/emitter';
import {sanitizeFrame, sanitizeStatus} from '../models/readingLimits';
import type {SonarFrame} from '../models/sonarFrame';
import type {ConnectOptions, DeviceLink} from './DeviceLink';
import {openTransport, type TransportOptions} from './openTransport';

export interface SessionContext {
  transport: Pick<ByteTransport, 'write' | 'getRssi'>;
  options: ConnectOptions;
  emitFrame: Listener<SonarFrame>;
  emitStatus: Listener<BoatStatus>;
  emitInfo: Listener<DeviceInfo>;
}

/** One protocol's conversation over an open transport. */
export interface ProtocolSession {
  /** Performs the handshake. Any rejection but a `ConnectionError` is reported as `unreachable`. */
  start(): Promise<DeviceInfo>;
  receive(bytes: Uint8Array): void;
  send(command: DeviceCommand): Promise<void>;
  /** Releases timers and rejects everything pending. Called once, just before the transport closes. */
  close(): void;
}

export interface ProtocolDefinition extends TransportOptions {
  createSession(context: SessionContext): ProtocolSession;
}

/** The part of a `DeviceLink` that every protocol shares: scanning, events, the limits of readings and the transport's lifetime. */
export class TransportLink implements DeviceLink {
  private readonly frames = new Emitter<SonarFrame>();
  private readonly statuses = new Emitter<BoatStatus>();
  private readonly infos = new Emitter<DeviceInfo>();
  private readonly closures = new Emitter();
  private readonly cleanups: Unsubscribe[] = [];
  private session: ProtocolSession | null = null;
  private isClosed = false;

  readonly onFrame = this.frames.subscribe;
  readonly onStatus = this.statuses.subscribe;
  readonly onInfo = this.infos.subscribe;
  readonly onClose = this.closures.subscribe;

  constructor(
    private readonly protocol: ProtocolDefinition,
    private readonly adapters: TransportAdapters,
  ) {}

  async scan(
    listener: Listener<BlePeripheral>,
    signal: AbortSignal,
  ): Promise<void> {
    const {bleProfile} = this.protocol;
    if (bleProfile) {
      await this.adapters.ble.scan(bleProfile.serviceUuid, listener, signal);
    }
  }

  connect(options: ConnectOptions): Promise<DeviceInfo> {
    return new Promise((resolve, reject) => {
      this.cleanups.push(() => reject(new ConnectionError('unreachable')));
      this.startSession(options).then(resolve, (cause: unknown) => {
        reject(
          cause instanceof ConnectionError
            ? cause
            : new ConnectionError('unreachable', {cause}),
        );
        this.disconnect();
      });
    });
  }

  send(command: DeviceCommand): Promise<void> {
    return this.session
      ? this.session.send(command)
      : Promise.reject(new CommandError('disconnected'));
  }

  disconnect(): void {
    this.isClosed = true;
    this.session = null;
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }

  private async startSession(options: ConnectOptions): Promise<DeviceInfo> {
    const {adapters, protocol} = this;
    const transport = await openTransport(options.endpoint, adapters, protocol);
    if (this.isClosed) {
      transport.close();
      throw new ConnectionError('unreachable');
    }
    const session = protocol.createSession({
      transport,
      options,
      emitFrame: frame => this.frames.emit(sanitizeFrame(frame)),
      emitStatus: status => this.statuses.emit(sanitizeStatus(status)),
      emitInfo: this.infos.emit,
    });
    this.session = session;
    this.cleanups.push(
      transport.onData(bytes => session.receive(bytes)),
      transport.onClose(() => {
        this.disconnect();
        this.closures.emit();
      }),
      () => session.close(),
      () => transport.close(),
    );
    return session.start();
  }
}
