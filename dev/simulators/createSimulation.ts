import type {TransportAdapters} from '../../adapters';
import {
  createFailureStore,
  type FailureName,
  type FailureStore,
} from './failures';
import {createHardwareDevices, type HardwareDevices} from './hardware';
import {
  BASIC_BOAT,
  FULL_BOAT,
  LOCKED_BOAT,
  WIFI_SONAR,
} from './leadline/deviceModels';
import {LeadlineDevice} from './leadline/LeadlineDevice';
import type {SimulatedDevice} from './SimulatedDevice';
import {SimulationClock} from './SimulationClock';
import {createBleStandIn} from './transport/createBleStandIn';
import {createNetworkStandIn} from './transport/createNetworkStandIn';

export interface SimulatedDevices extends HardwareDevices {
  fullBoat: LeadlineDevice;
  basicBoat: LeadlineDevice;
  lockedBoat: LeadlineDevice;
  wifiSonar: LeadlineDevice;
}

export interface Simulation {
  adapters: TransportAdapters;
  devices: SimulatedDevices;
  clock: SimulationClock;
  failures: FailureStore;
  setFailure(name: FailureName, enabled: boolean): void;
  dispose(): void;
}

/** Every simulated device on one lake, behind in-memory Bluetooth and Wi-Fi. */
export function createSimulation(): Simulation {
  const context = {
    clock: new SimulationClock(),
    failures: createFailureStore(),
  };
  const devices: SimulatedDevices = {
    fullBoat: new LeadlineDevice(FULL_BOAT, context),
    basicBoat: new LeadlineDevice(BASIC_BOAT, context),
    lockedBoat: new LeadlineDevice(LOCKED_BOAT, context),
    wifiSonar: new LeadlineDevice(WIFI_SONAR, context),
    ...createHardwareDevices(context),
  };
  // The sonar has no controls, so it moves by itself.
  devices.wifiSonar.boat.startCruise();
  const deviceList: SimulatedDevice[] = Object.values(devices);
  return {
    ...context,
    devices,
    adapters: {
      ble: createBleStandIn(deviceList, context),
      tcp: createNetworkStandIn('tcp', deviceList, context),
      udp: createNetworkStandIn('udp', deviceList, context),
    },
    setFailure: (name, enabled) => context.failures.setState({[name]: enabled}),
    dispose: () => deviceList.forEach(device => device.dispose()),
  };
}
