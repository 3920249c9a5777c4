import type {Device} from '../models/device';
import type {DeviceServices} from '../services/connection';
import type {SimulatedDevices, Simulation} from './simulators/createSimulation';

/** Saves and connects a simulated device as the connect flow does, and resolves after its first status. */
export async function connectSimulatedDevice(
  {connections}: Pick<DeviceServices, 'connections'>,
  simulation: Simulation,
  name: keyof SimulatedDevices,
): Promise<Device> {
  const device = await connections.connect(simulation.devices[name].address);
  const isSettled = (): boolean => {
    const connection = connections.store.getState()[device.kind];
    return connection?.state !== 'connected' || !!connection.status?.connected;
  };
  if (!isSettled()) {
    await new Promise<void>(resolve => {
      const unsubscribe = connections.store.subscribe(() => {
        if (isSettled()) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
  return device;
}
