import type {BoatStatus} from '../../models/boatStatus';
import {
  ConnectionError,
  type ConnectionFailure,
} from '../../models/connectionError';
import {
  createDevice,
  getReportedId,
  type Device,
  type ProtocolId,
} from '../../models/device';
import {CommandError, type DeviceCommand} from '../../models/deviceCommand';
import {logEvent} from '../../models/log';
import {toPosition} from '../../models/position';
import type {SonarFrame} from '../../models/sonarFrame';
import {DevicePositionFilter} from './DevicePositionFilter';
import {getConnectionFailure} from './getConnectionFailure';
import type {MonitoredLink} from './MonitoredLink';
import {RetrySchedule} from './RetrySchedule';
import type {Connection} from './types';

export interface SessionDependencies {
  createLink(protocol: ProtocolId): MonitoredLink;
  isSuspended(): boolean;
  /** While this is true, the retries do not end. */
  isLinkRequired(): boolean;
  saveDevice(device: Device): void;
  onChange(connection: Connection): void;
  onFrame(frame: SonarFrame): void;
  onStatus(status: BoatStatus): void;
  onLost(): void;
}

interface Attempt {
  link: MonitoredLink;
  result: Promise<void>;
}

/**
 * The state machine of one device: disconnected → connecting → connected → lost,
 * then connected after a successful retry or disconnected after the last one.
 *
 * No timer is set while the app is suspended. The system fires the overdue ones on return,
 * which would mark a working link lost and use up the retries.
 */
export class ConnectionSession {
  connection: Connection;
  wasLost = false;

  private readonly positionFilter: DevicePositionFilter;
  private link: MonitoredLink | null = null;
  private attempt: Attempt | null = null;
  private readonly retrySchedule = new RetrySchedule(
    () => this.retry(),
    () =>
      this.dependencies.isLinkRequired()
        ? this.startRetries()
        : this.stopConnecting('unreachable'),
  );

  constructor(
    device: Device,
    private readonly dependencies: SessionDependencies,
  ) {
    this.positionFilter = new DevicePositionFilter(device.kind);
    this.connection = {
      device,
      state: 'disconnected',
      status: null,
      lastPosition: null,
      trackOrigin: null,
      failure: null,
    };
  }

  /** Rejects with a `ConnectionError`, as `checkPreconditions` may. During `lost` it is one extra retry. */
  async connect(checkPreconditions?: () => Promise<void>): Promise<void> {
    if (this.connection.state === 'connected') {
      return;
    }
    if (this.connection.state === 'disconnected') {
      this.update({state: 'connecting', failure: null});
    }
    if (!this.attempt) {
      const link = this.dependencies.createLink(
        this.connection.device.address.protocol,
      );
      this.attempt = {link, result: this.runAttempt(link, checkPreconditions)};
    }
    await this.attempt.result;
  }

  /** Goes from `disconnected` to `lost`, which starts the retries. */
  resume(): void {
    if (this.connection.state === 'disconnected') {
      this.wasLost = true;
      this.update({state: 'lost', failure: null});
      this.startRetries();
    }
  }

  resumeIfRequired(): void {
    if (this.dependencies.isLinkRequired()) {
      this.resume();
    }
  }

  /** Takes over a connected `link` to `device`. */
  attach(link: MonitoredLink, device: Device): void {
    this.release();
    this.link = link;
    link.observe({
      onFrame: frame =>
        this.dependencies.onFrame(this.positionFilter.filterFrame(frame)),
      onStatus: status => this.handleStatus(status),
      onInfo: info => this.updateDevice({...info, id: device.id}),
      onStatusStale: () => this.update({status: this.getStaleStatus()}),
      onLost: () => this.handleLoss(),
    });
    link.setMonitoring(!this.dependencies.isSuspended());
    this.update({device, state: 'connected', failure: null});
    this.dependencies.saveDevice(device);
    if (link.latestStatus) {
      this.handleStatus(link.latestStatus);
    }
  }

  send(command: DeviceCommand): Promise<void> {
    return this.link
      ? this.link.send(command)
      : Promise.reject(new CommandError('disconnected'));
  }

  updateDevice(fields: Partial<Device>): void {
    this.update({device: {...this.connection.device, ...fields}});
    this.dependencies.saveDevice(this.connection.device);
  }

  setSuspended(isSuspended: boolean): void {
    this.link?.setMonitoring(!isSuspended);
    if (isSuspended) {
      this.retrySchedule.stop();
    } else {
      // The age of the last status is unknown, so it is stale until the next one arrives.
      this.update({status: this.getStaleStatus()});
      const {kind, address} = this.connection.device;
      // A UDP socket survives a change of network, and would take another boat at that address for this one.
      if (this.link && kind === 'boat' && address.endpoint.type === 'udp') {
        this.handleLoss();
      }
      this.retryIfLost();
    }
  }

  retryIfLost(): void {
    if (this.connection.state === 'lost') {
      this.startRetries();
    }
  }

  closeWithoutRetries(): void {
    this.saveLastReading();
    this.release();
    if (this.connection.state !== 'disconnected') {
      this.wasLost = true;
      this.update({state: 'lost', status: this.getStaleStatus()});
    }
  }

  /** Ends the retries and any attempt in progress. `failure` applies unless an attempt gave a reason. */
  stopConnecting(failure: ConnectionFailure): void {
    this.release();
    this.update({
      state: 'disconnected',
      failure: this.connection.failure ?? failure,
    });
  }

  /** Stores the time and the battery level that Device Detail shows without a link. */
  saveLastReading(): void {
    const {state, status, device} = this.connection;
    if (state === 'connected') {
      this.updateDevice({
        lastConnectedAt: new Date().toISOString(),
        lastBattery: status
          ? {batteryV: status.batteryV, batteryPct: status.batteryPct}
          : device.lastBattery,
      });
    }
  }

  /** Closes the link and stops every timer, without a state change. */
  release(): void {
    this.retrySchedule.stop();
    this.attempt?.link.close();
    this.attempt = null;
    this.link?.close();
    this.link = null;
  }

  private async runAttempt(
    link: MonitoredLink,
    checkPreconditions?: () => Promise<void>,
  ): Promise<void> {
    const {address, kind} = this.connection.device;
    try {
      await checkPreconditions?.();
      const info = await link.connect({
        endpoint: address.endpoint,
        getBoatSettings: () => this.connection.device,
      });
      if (link.isClosed) {
        throw new ConnectionError('unreachable');
      }
      if (info.id !== getReportedId(this.connection.device)) {
        throw new ConnectionError('differentDevice');
      }
      this.attempt = null;
      this.attach(link, createDevice(info, address, this.connection.device));
    } catch (error) {
      if (this.attempt?.link === link) {
        logEvent(`Connecting to the ${kind} failed`, error);
        link.close();
        this.attempt = null;
        const state =
          this.connection.state === 'lost' ? 'lost' : 'disconnected';
        this.update({state, failure: getConnectionFailure(error)});
        this.resumeIfRequired();
      }
      throw error;
    }
  }

  private startRetries(): void {
    if (!this.dependencies.isSuspended()) {
      this.retrySchedule.restart();
      this.retry();
    }
  }

  private retry(): void {
    // `connection.failure` records the reason, and the schedule decides what follows.
    this.connect().catch(() => undefined);
  }

  private handleStatus(reportedStatus: BoatStatus): void {
    const status = this.positionFilter.filterStatus(reportedStatus);
    const isFirstStatus = this.connection.status === null;
    const lastPosition = toPosition(status) ?? this.connection.lastPosition;
    const {trackOrigin} = this.positionFilter;
    this.update({status, lastPosition, trackOrigin});
    this.dependencies.onStatus(status);
    if (isFirstStatus) {
      this.saveLastReading();
    }
  }

  private handleLoss(): void {
    this.saveLastReading();
    this.release();
    this.wasLost = true;
    if (!this.dependencies.isSuspended()) {
      this.retrySchedule.restart();
    }
    this.update({state: 'lost', status: this.getStaleStatus()});
    this.dependencies.onLost();
  }

  private getStaleStatus(): BoatStatus | null {
    const {status} = this.connection;
    return status && {...status, connected: false};
  }

  private update(fields: Partial<Connection>): void {
    const {kind, model, firmware, address} =
      fields.device ?? this.connection.device;
    if (fields.state && fields.state !== this.connection.state) {
      logEvent(
        `The ${kind}'s link is ${fields.state}: ${model} ${firmware}, ${address.protocol} on ${address.endpoint.type}`,
      );
    }
    this.connection = {...this.connection, ...fields};
    this.dependencies.onChange(this.connection);
  }
}
