import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {ConnectionError} from '../../models/connectionError';
import {
  DEVICE_KINDS,
  getReportedId,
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
import {identifyDevice, listUnits} from './identifyDevice';
import {MonitoredLink} from './MonitoredLink';
import {requireBluetoothPermission} from './requireBluetoothPermission';
import {isConnected, isStale} from './selectors';
import type {
  AddressOptions,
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

/** The commands that the app sends without an action of the user. */
const AUTOMATIC_COMMAND_TYPES: DeviceCommand['type'][] = [
  'holdNearHome',
  'setHome',
  'suspendDriving',
];

/** Holds one boat connection and one sonar connection. */
export class ConnectionManager {
  readonly store = createStore<Connections>(() => ({boat: null, sonar: null}));
  /** The attempts to switch to another saved device. The connected one keeps its link until that one answers. */
  readonly candidateStore = createStore<Connections>(() => ({
    boat: null,
    sonar: null,
  }));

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
  private readonly candidates = new Map<DeviceKind, ConnectionSession>();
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
   * Once that answers, it replaces the connected device of the same kind. Rejects with a `ConnectionError`.
   * `options.signal` cancels a connection to an address; `disconnectDevice` cancels one to a saved device.
   */
  connect(
    target: Device | DeviceAddress,
    options: AddressOptions = {},
  ): Promise<Device> {
    return 'id' in target
      ? this.connectSavedDevice(target)
      : this.connectAddress(target, options);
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
    this.discardCandidate(kind);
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

  /** Ends the link to device `id` or the attempt at one, and leaves any other device connected. */
  disconnectDevice(id: string): void {
    for (const kind of DEVICE_KINDS) {
      if (this.sessions.get(kind)?.connection.device.id === id) {
        this.disconnect(kind);
      } else if (this.candidates.get(kind)?.connection.device.id === id) {
        this.discardCandidate(kind);
      }
    }
  }

  /** Closes every link without an event. They count as lost, and are retried when the app returns. */
  closeUntilForeground(): void {
    this.sessions.forEach(session => session.closeWithoutRetries());
  }

  /** Removes the device's record; its scans stay. */
  async forget(id: string): Promise<void> {
    this.disconnectDevice(id);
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
    if (!AUTOMATIC_COMMAND_TYPES.includes(command.type)) {
      // A late answer must not take the link from a device that the user has since used.
      this.discardCandidate(kind);
    }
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
    DEVICE_KINDS.forEach(kind => this.discardCandidate(kind));
    this.sessions.forEach(session => session.release());
    this.sessions.clear();
  }

  private async connectSavedDevice(device: Device): Promise<Device> {
    const current = this.store.getState()[device.kind];
    const other =
      isConnected(current) && current?.device.id !== device.id ? current : null;
    const isAddressInUse =
      other !== null && isSameAddress(other.device.address, device.address);
    // With a shared ID or a stale link, only the user knows which device is at the address.
    const isSwitch =
      other !== null &&
      !(
        isAddressInUse &&
        (isStale(other) ||
          getReportedId(other.device) === getReportedId(device))
      );
    const session = isSwitch
      ? this.getOrCreateCandidate(device)
      : this.getOrCreateSession(device);
    await session.connect(async () => {
      // A device accepts one link, so a second one would end the first.
      if (isSwitch && isAddressInUse) {
        throw new ConnectionError('differentDevice');
      }
      await this.requirePermission(device.address);
    });
    return session.connection.device;
  }

  private async connectAddress(
    address: DeviceAddress,
    {signal, chooseDevice}: AddressOptions,
  ): Promise<Device> {
    const findSession = (): ConnectionSession | undefined =>
      this.findSession(device => isSameAddress(device.address, address));
    const existing = findSession()?.connection;
    if (existing?.state === 'connected') {
      const {device} = existing;
      if (!isStale(existing)) {
        if (!device.isIdShared || !chooseDevice) {
          return device;
        }
        // A retry may have reached another unit under this one's name.
        const unit = await chooseDevice(
          await listUnits(this.dependencies.devices, getReportedId(device)),
        );
        if (unit?.id === device.id) {
          return device;
        }
        chooseDevice = async () => unit;
      }
      this.disconnectDevice(device.id);
    }
    // A device accepts one link, so retries to this address would compete with the new one.
    findSession()?.stopConnecting('unreachable');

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
      const device = await identifyDevice(
        this.dependencies.devices,
        info,
        address,
        chooseDevice,
      );
      if (!this.pendingLinks.delete(link)) {
        throw new ConnectionError('unreachable');
      }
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
      this.discardCandidate(kind);
      return existingSession;
    }
    this.disconnect(kind);
    const session = this.createSession(device);
    this.sessions.set(kind, session);
    return session;
  }

  private getOrCreateCandidate(device: Device): ConnectionSession {
    const existingCandidate = this.candidates.get(device.kind);
    if (existingCandidate?.connection.device.id === device.id) {
      return existingCandidate;
    }
    this.discardCandidate(device.kind);
    const candidate = this.createSession(device);
    this.candidates.set(device.kind, candidate);
    return candidate;
  }

  private discardCandidate(kind: DeviceKind): void {
    this.candidates.get(kind)?.release();
    this.candidates.delete(kind);
    this.candidateStore.setState({[kind]: null});
  }

  /** A candidate that has connected replaces the session of its kind. */
  private publishConnection(session: ConnectionSession): void {
    const {connection} = session;
    const {kind} = connection.device;
    if (this.candidates.get(kind) === session) {
      if (!isConnected(connection)) {
        this.candidateStore.setState({[kind]: connection});
        return;
      }
      this.candidates.delete(kind);
      this.disconnect(kind);
      this.sessions.set(kind, session);
    }
    this.store.setState({[kind]: connection});
  }

  private createSession(device: Device): ConnectionSession {
    const {kind} = device;
    const session: ConnectionSession = new ConnectionSession(device, {
      createLink: protocol => this.createLink(protocol),
      isSuspended: () => this.dependencies.lifecycle.isSuspended(),
      isLinkRequired: () =>
        this.sessions.get(kind) === session && this.isLinkRequired(device.id),
      saveDevice: changedDevice => this.saveInBackground(changedDevice),
      onChange: () => this.publishConnection(session),
      onFrame: frame => this.frames.emit({kind, frame}),
      onStatus: status => this.statuses.emit({kind, status}),
      onLost: () => this.disconnected.emit({kind, reason: 'lost'}),
    });
    return session;
  }

  private findSession(
    predicate: (device: Device) => boolean,
  ): ConnectionSession | undefined {
    return [...this.sessions.values(), ...this.candidates.values()].find(
      session => predicate(session.connection.device),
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
