import {hasCapability, type Device} from '../models/device';
import type {DeviceServices} from '../services/connection';
import {
  getFreshPosition,
  getFreshStatus,
} from '../services/connection/selectors';
import type {Connection} from '../services/connection/types';
import type {SimulatedDevices, Simulation} from './simulators/createSimulation';

type Services = Pick<DeviceServices, 'connections'>;

/** Also resolves when the connection ends. */
function waitForConnection(
  {connections}: Services,
  {kind}: Device,
  predicate: (connection: Connection) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkConnection = (): void => {
      const connection = connections.store.getState()[kind];
      if (connection?.state !== 'connected' || predicate(connection)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = connections.store.subscribe(checkConnection);
    checkConnection();
  });
}

/** Saves and connects a simulated device as the connect flow does, and resolves after its first status. */
export async function connectSimulatedDevice(
  services: Services,
  simulation: Simulation,
  name: keyof SimulatedDevices,
): Promise<Device> {
  const device = await services.connections.connect(
    simulation.devices[name].address,
  );
  await waitForConnection(
    services,
    device,
    connection => getFreshStatus(connection) !== null,
  );
  return device;
}

/** Like `connectSimulatedDevice`, but resolves only after the app has accepted the device's fix, if it sends one. */
export async function connectAndAcquireFix(
  services: Services,
  simulation: Simulation,
  name: keyof SimulatedDevices,
): Promise<Device> {
  const device = await connectSimulatedDevice(services, simulation, name);
  await waitForConnection(
    services,
    device,
    connection =>
      getFreshPosition(connection) !== null ||
      !hasCapability(device, 'gps') ||
      simulation.failures.getState().gpsLoss,
  );
  return device;
}
