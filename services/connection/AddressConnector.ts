import {ConnectionError} from '../../models/connectionError';
import {
  getReportedId,
  isSameAddress,
  type Device,
  type DeviceAddress,
  type ProtocolId,
} from '../../models/device';
import {logEvent} from '../../models/log';
import type {DeviceTable} from '../database/DeviceTable';
import type {ConnectionSession} from './ConnectionSession';
import {identifyDevice, listUnits} from './identifyDevice';
import type {MonitoredLink} from './MonitoredLink';
import {isStale} from './selectors';
import type {SessionRegistry} from './SessionRegistry';
import type {AddressOptions} from './types';

interface Dependencies {
  devices: DeviceTable;
  registry: SessionRegistry;
  createLink(protocol: ProtocolId): MonitoredLink;
}

/** Connects whichever device answers at an address, and gives its link to a session. */
export class AddressConnector {
  /** A link has no session until the device answers, because its kind is unknown. */
  private readonly pendingLinks = new Set<MonitoredLink>();

  constructor(private readonly dependencies: Dependencies) {}

  async connect(
    address: DeviceAddress,
    {signal, chooseDevice, beforeReplace}: AddressOptions,
  ): Promise<Device> {
    const {createLink, devices, registry} = this.dependencies;
    const findSession = (): ConnectionSession | undefined =>
      registry.findSession(device => isSameAddress(device.address, address));
    const existing = findSession()?.connection;
    if (existing?.state === 'connected') {
      const {device} = existing;
      if (!isStale(existing)) {
        if (!device.isIdShared || !chooseDevice) {
          return device;
        }
        // A retry may have reached another unit under this one's name.
        const unit = await chooseDevice(
          await listUnits(devices, getReportedId(device)),
        );
        if (unit?.id === device.id) {
          return device;
        }
        chooseDevice = async () => unit;
      }
      registry.disconnectDevice(device.id);
    }
    // A device accepts one link, so retries to this address would compete with the new one.
    findSession()?.stopConnecting('unreachable');

    const link = createLink(address.protocol);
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
      const device = await identifyDevice(devices, info, address, chooseDevice);
      const current = registry.getSession(device.kind)?.connection.device;
      if (current && current.id !== device.id && !signal?.aborted) {
        await beforeReplace?.(device.kind);
      }
      if (!this.pendingLinks.delete(link)) {
        throw new ConnectionError('unreachable');
      }
      registry.getOrCreateSession(device).attach(link, device);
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

  dispose(): void {
    this.pendingLinks.forEach(link => link.close());
    this.pendingLinks.clear();
  }
}
