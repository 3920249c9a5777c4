import type {ProtocolId} from '../../models/device';
import {createDeviceLink} from '../../protocols/createDeviceLink';
import type {DeviceLink} from '../../protocols/DeviceLink';
import type {CoreServices} from '../core';
import {ConnectionManager} from './ConnectionManager';
import {Discovery} from './Discovery';

export interface DeviceServices {
  connections: ConnectionManager;
  discovery: Discovery;
}

export function createDeviceServices({
  adapters,
  disposer,
  lifecycle,
  records,
}: CoreServices): DeviceServices {
  const createLink = (protocol: ProtocolId): DeviceLink =>
    createDeviceLink(protocol, adapters);
  const connections = new ConnectionManager({
    adapters,
    lifecycle,
    devices: records.devices,
    createLink,
  });
  const discovery = new Discovery({
    permissions: adapters.permissions,
    createLink,
  });
  disposer.add(() => connections.dispose());
  disposer.add(() => discovery.stopScan());
  return {connections, discovery};
}
