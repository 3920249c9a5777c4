import type {StoreApi} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {ConnectionError} from '../../models/connectionError';
import {
  getReportedId,
  isSameAddress,
  type Device,
  type DeviceAddress,
  type DeviceKind,
  type DeviceSettings,
  type ProtocolId,
} from '../../models/device';
import {CommandError, type DeviceCommand} from '../../models/deviceCommand';
import type {Emitter} from '../../models/emitter';
import {logEvent} from '../../models/log';
import type {DeviceLink} from '../../protocols/DeviceLink';
import type {Lifecycle} from '../core/Lifecycle';
import type {DeviceTable} from '../database/DeviceTable';
import {AddressConnector} from './AddressConnector';
import {MonitoredLink} from './MonitoredLink';
import {requireBluetoothPermission} from './requireBluetoothPermission';
import {isConnected, isStale} from './selectors';
import {SessionRegistry} from './SessionRegistry';
import type {
  AddressOptions,
  ConnectedEvent,
  Connection,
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

/** True when `current` keeps its link until `device` has answered. */
function shouldKeepLink(current: Connection, device: Device): boolean {
  // With a shared ID or a stale link, only the user knows which device is at the address.
  const mayBeLinked =
    isSameAddress(current.device.address, device.address) &&
    (isStale(current) ||
      getReportedId(current.device) === getReportedId(device));
  return (
    isConnected(current) && current.device.id !== device.id && !mayBeLinked
  );
}

/** The app's interface to one boat connection and one sonar connection. */
export class ConnectionManager {
  readonly store: StoreApi<Connections>;
  /** The attempts to switch to another saved device. The connected one keeps its link until that one answers. */
  readonly candidateStore: StoreApi<Connections>;

  readonly onFrame: Emitter<FrameEvent>['subscribe'];
  readonly onStatus: Emitter<StatusEvent>['subscribe'];
  /** Fires once the store says `connected`, and before any subscriber of the store can send. */
  readonly onConnected: Emitter<ConnectedEvent>['subscribe'];
  readonly onDisconnected: Emitter<DisconnectedEvent>['subscribe'];

  private readonly registry: SessionRegistry;
  private readonly addressConnector: AddressConnector;
  private isLinkRequired: (deviceId: string) => boolean = () => false;

  constructor(private readonly dependencies: Dependencies) {
    const {devices, lifecycle} = dependencies;
    const createLink = (protocol: ProtocolId): MonitoredLink =>
      new MonitoredLink(dependencies.createLink(protocol));
    const registry = new SessionRegistry({
      lifecycle,
      devices,
      createLink,
      isLinkRequired: deviceId => this.isLinkRequired(deviceId),
    });
    this.registry = registry;
    this.addressConnector = new AddressConnector({
      devices,
      registry,
      createLink,
    });
    this.store = registry.store;
    this.candidateStore = registry.candidateStore;
    this.onFrame = registry.frames.subscribe;
    this.onStatus = registry.statuses.subscribe;
    this.onConnected = registry.connected.subscribe;
    this.onDisconnected = registry.disconnected.subscribe;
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
      : this.addressConnector.connect(target, options);
  }

  /** Treats the link to `device` as just lost: retries now, and then on the usual schedule. */
  resume(device: Device): void {
    this.registry.getOrCreateSession(device).resume();
  }

  /** The retries for a device do not end while `isLinkRequired` is true for it. */
  setLinkRequirement(isLinkRequired: (deviceId: string) => boolean): void {
    this.isLinkRequired = isLinkRequired;
  }

  disconnect(kind: DeviceKind): void {
    this.registry.disconnect(kind);
  }

  /** Ends the link to device `id` or the attempt at one, and leaves any other device connected. */
  disconnectDevice(id: string): void {
    this.registry.disconnectDevice(id);
  }

  /** Closes every link without an event. They count as lost, and are retried when the app returns. */
  closeUntilForeground(): void {
    this.registry.closeWithoutRetries();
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
    this.registry.findSession(other => other.id === id)?.updateDevice(fields);
  }

  send(kind: DeviceKind, command: DeviceCommand): Promise<void> {
    if (!AUTOMATIC_COMMAND_TYPES.includes(command.type)) {
      // A late answer must not take the link from a device that the user has since used.
      this.registry.discardCandidate(kind);
    }
    const result =
      this.registry.getSession(kind)?.send(command) ??
      Promise.reject(new CommandError('disconnected'));
    result.catch(error => logEvent(`Sending ${command.type} failed`, error));
    return result;
  }

  dispose(): void {
    this.addressConnector.dispose();
    this.registry.dispose();
  }

  private async connectSavedDevice(device: Device): Promise<Device> {
    const current = this.store.getState()[device.kind];
    const isSwitch = current !== null && shouldKeepLink(current, device);
    const session = isSwitch
      ? this.registry.getOrCreateCandidate(device)
      : this.registry.getOrCreateSession(device);
    await session.connect(async () => {
      // A device accepts one link, so a second one would end the first.
      if (isSwitch && isSameAddress(current.device.address, device.address)) {
        throw new ConnectionError('differentDevice');
      }
      await this.requirePermission(device.address);
    });
    return session.connection.device;
  }

  private async requirePermission({endpoint}: DeviceAddress): Promise<void> {
    if (endpoint.type === 'ble') {
      await requireBluetoothPermission(this.dependencies.adapters.permissions);
    }
  }
}
