import type {Services} from '../services/createServices';
import type {DevEnvironment} from './createDevEnvironment';
import type {SimulatedDevices} from './simulators/createSimulation';

/** What the dev panel, the e2e tests and the screenshot scenes can reach in the running app. */
export interface DevControls extends DevEnvironment {
  services: Services;
  loadSampleData(): Promise<void>;
  connectDevice(name: keyof SimulatedDevices): Promise<void>;
  setTimeScale(timeScale: number): void;
}

declare global {
  var leadlineDev: DevControls;
}
