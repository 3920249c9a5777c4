import {connectAndAcquireFix} from '../../dev/connectSimulatedDevice';
import {runInApp} from './renderApp';

/** Connects a simulated device, such as 'fullBoat', in the result of `renderApp`. */
export function connectDevice({services, simulation}, name) {
  return runInApp(() => connectAndAcquireFix(services, simulation, name));
}
