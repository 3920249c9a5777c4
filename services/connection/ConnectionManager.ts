import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {ConnectionError} from '../../models/connectionError';
import {
  createDevice,
  DEVICE_KINDS,
  isSameAddress,
  type Device,
  type DeviceAddress,
  type DeviceKind,
  type DeviceSettings,
  type ProtocolId,
} from '../../models/device';
import {CommandError, type DeviceCommand} from '../../models/deviceCommand';
import {Emitter, type Unsubscribe} from '../../models/emitter';
import {logEvent, logWarning} from '../../models/log';
import type {DeviceLink} from '../../protocols/DeviceLink';
import type {Lifecycle} from '../core/Lifecycle';
import type {DeviceTable} from '../database/DeviceTable';
import {ConnectionSession} from './ConnectionSession';
import {MonitoredLink} from './MonitoredLink';
import {requireBluetoothPermission} from './requireBluetoothPermission';
import {isConnected} from './selectors';
import type {
  ConnectedEvent,
  Connections,
  DisconnectedEvent,
  FrameEvent,
  StatusEvent,
} from './types';

interface Dependencies {
  adapters: Pick<Adapters, 'permissions'>;
  lifecycle: Lifecycle;
  devices: DeviceTable;
  createLink(protocol: ProtocolId): DeviceLink;
}

/** Holds one boat connection and one sonar connection. */
export class ConnectionManager {
  readonly store = createStore<Connections>(() => ({boat: null, sonar: null}));

  private readonly frames = new Emitter<FrameEvent>();
  private readonly statuses = new Emitter<StatusEvent>();
  private readonly connected = new Emitter<ConnectedEvent>();
  private readonly disconnected = new Emitter<DisconnectedEvent>();

  readonly onFrame = this.frames.subscribe;
  readonly onStatus = this.statuses.subscribe;
  /** Fires once the store says `connected`, and before any subscriber of the store can send. */
  readonly onConnected = this.connected.subscribe;
  readonly onDisconnected = this.disconnected.subscribe;

  private readonly sessions = new Map<DeviceKind, ConnectionSession>();
  /** Links to new addresses, whose kind is unknown until the device answers. */
  private readonly pendingLinks = new Set<MonitoredLink>();
  private readonly subscriptions: Unsubscribe[];
  private isLinkRequired: (deviceId: string) => boolean = () => false;

  constructor(private readonly dependencies: Dependencies) {
    this.subscriptions = [
      this.store.subscribe((next, previous) =>
        this.emitConnected(next, previous),
      ),
      dependencies.lifecycle.onSuspendedChange(isSuspended =>
        this.sessions.forEach(session => session.setSuspended(isSuspended)),
      ),
      dependencies.lifecycle.store.subscribe(({isForeground}, previous) => {
        if (isForeground !== previous.isForeground) {
          this.sessions.forEach(session =>
            isForeground ? session.retryIfLost() : session.saveLastReading(),
          );
        }
      }),
    ];
  }

  /**
   * Connects a saved device, or saves and connects whichever device answers at an address.
   * It replaces a connection of the same kind. Rejects with a `ConnectionError`.
   * `signal` cancels a connection to an address; `disconnect` cancels one to a saved device.
   */
  connect(
    target: Device | DeviceAddress,
    signal?: AbortSignal,
  ): Promise<Device> {
    return 'id' in target
      ? this.connectSavedDevice(target)
      : this.connectAddress(target, signal);
  }

  /** Treats the link to `device` as just lost: retries now, and then on the usual schedule. */
  resume(device: Device): void {
    this.getOrCreateSession(device).resume();
  }

  /** The retries for a device do not end while `isLinkRequired` is true for it. */
  setLinkRequirement(isLinkRequired: (deviceId: string) => boolean): void {
    this.isLinkRequired = isLinkRequired;
  }

  disconnect(kind: DeviceKind): void {
    const session = this.sessions.get(kind);
    if (!session) {
      return;
    }
    logEvent(`The user closed the ${kind}'s link`);
    session.saveLastReading();
    session.release();
    this.sessions.delete(kind);
    this.store.setState({[kind]: null});
    if (session.wasLost || isConnected(session.connection)) {
      this.disconnected.emit({kind, reason: 'user'});
    }
  }

  /** Closes every link without an event. They count as lost, and are retried when the app returns. */
  closeUntilForeground(): void {
    this.sessions.forEach(session => session.closeWithoutRetries());
  }

  /** Removes the device's record; its scans stay. */
  async forget(id: string): Promise<void> {
    const session = this.findSession(device => device.id === id);
    if (session) {
      this.disconnect(session.connection.device.kind);
    }
    await this.dependencies.devices.remove(id);
  }

  /** Rejects when the record cannot be saved, and then changes nothing. */
  async updateDevice(
    id: string,
    fields: Partial<DeviceSettings>,
  ): Promise<void> {
    await this.dependencies.devices.update(id, fields);
    this.findSession(other => other.id === id)?.updateDevice(fields);
  }

  send(kind: DeviceKind, command: DeviceCommand): Promise<void> {
    const result =
      this.sessions.get(kind)?.send(command) ??
      Promise.reject(new CommandError('disconnected'));
    result.catch(error => logEvent(`Sending ${command.type} failed`, error));
    return result;
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.pendingLinks.forEach(link => link.close());
    this.pendingLinks.clear();
    this.sessions.forEach(session => session.release());
    this.sessions.clear();
  }

  private async connectSavedDevice(device: Device): Promise<Device> {
    const session = this.getOrCreateSession(device);
    await session.connect(() => this.requirePermission(device.address));
    return session.connection.device;
  }

  private async connectAddress(
    address: DeviceAddress,
    signal?: AbortSignal,
  ): Promise<Device> {
    const findSession = (): ConnectionSession | undefined =>
      this.findSession(device => isSameAddress(device.address, address));
    const existingSession = findSession();
    if (existingSession?.connection.state === 'connected') {
      return existingSession.connection.device;
    }
    // A device accepts one link, so retries to this address would compete with the new one.
    existingSession?.stopConnecting('unreachable');

    const link = this.createLink(address.protocol);
    const cancel = (): void => {
      this.pendingLinks.delete(link);
      link.close();
    };
    this.pendingLinks.add(link);
    signal?.addEventListener('abort', cancel);
    try {
      const info = await link.connect({
        endpoint: address.endpoint,
        getBoatSettings: () =>
          findSession()?.connection.device ?? {outputChannels: null},
      });
      const savedDevice = await this.dependencies.devices.get(info.id);
      if (!this.pendingLinks.delete(link)) {
        throw new ConnectionError('unreachable');
      }
      const device = createDevice(info, address, savedDevice);
      this.getOrCreateSession(device).attach(link, device);
      return device;
    } catch (error) {
      logEvent(`Connecting to a new ${address.protocol} device failed`, error);
      cancel();
      findSession()?.resumeIfRequired();
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancel);
    }
  }

  private async requirePermission({endpoint}: DeviceAddress): Promise<void> {
    if (endpoint.type === 'ble') {
      await requireBluetoothPermission(this.dependencies.adapters.permissions);
    }
  }

  private getOrCreateSession(device: Device): ConnectionSession {
    const {kind} = device;
    const existingSession = this.sessions.get(kind);
    if (existingSession?.connection.device.id === device.id) {
      return existingSession;
    }
    this.disconnect(kind);
    const session = new ConnectionSession(device, {
      createLink: protocol => this.createLink(protocol),
      isSuspended: () => this.dependencies.lifecycle.isSuspended(),
      isLinkRequired: () => this.isLinkRequired(device.id),
      saveDevice: changedDevice => this.saveInBackground(changedDevice),
      onChange: connection => this.store.setState({[kind]: connection}),
      onFrame: frame => this.frames.emit({kind, frame}),
      onStatus: status => this.statuses.emit({kind, status}),
      onLost: () => this.disconnected.emit({kind, reason: 'lost'}),
    });
    this.sessions.set(kind, session);
    return session;
  }

  private findSession(
    predicate: (device: Device) => boolean,
  ): ConnectionSession | undefined {
    return [...this.sessions.values()].find(session =>
      predicate(session.connection.device),
    );
  }

  private createLink(protocol: ProtocolId): MonitoredLink {
    return new MonitoredLink(this.dependencies.createLink(protocol));
  }

  /** A full disk must not cost the link to a boat on the water, and the device reports these fields again. */
  private saveInBackground(device: Device): void {
    this.dependencies.devices
      .save(device)
      .catch(error => logWarning(`Saving device ${device.id} failed`, error));
  }

  private emitConnected(next: Connections, previous: Connections): void {
    for (const kind of DEVICE_KINDS) {
      if (isConnected(next[kind]) && !isConnected(previous[kind])) {
        const isReconnection = this.sessions.get(kind)?.wasLost ?? false;
        this.connected.emit({kind, isReconnection});
      }
    }
  }
}
