import type {Adapters} from '../adapters';
import {createNotificationTranslator} from '../components/alerts/createNotificationTranslator';
import {version} from '../package.json';
import {createHttpAdapter} from './adapters/httpAdapter';
import {MemoryFileAdapter} from './adapters/MemoryFileAdapter';
import {SimulatedCamera} from './adapters/SimulatedCamera';
import {
  createSimulatedCompass,
  type SimulatedCompass,
} from './adapters/simulatedCompass';
import {SimulatedPhone} from './adapters/SimulatedPhone';
import {
  FIRMWARE_SERVER_PORT,
  getFirmwareUrlTemplate,
} from './firmwareServer/firmwareServerApi';
import {createSimulation, type Simulation} from './simulators/createSimulation';
import {LANDMARKS} from './simulators/lake/lake';

export const FIRMWARE_SERVER_ORIGIN = `http://127.0.0.1:${FIRMWARE_SERVER_PORT}`;

export interface DevEnvironment {
  adapters: Adapters;
  simulation: Simulation;
  phone: SimulatedPhone;
  camera: SimulatedCamera;
  compass: SimulatedCompass;
  files: MemoryFileAdapter;
}

/** The stand-ins that the dev entries and the tests hand to `App`, around the storage that each of them has. */
export function createDevEnvironment(
  host: Pick<Adapters, 'sqlite' | 'keyValue' | 'phone'>,
  files = new MemoryFileAdapter(),
): DevEnvironment {
  const simulation = createSimulation();
  const phone = new SimulatedPhone(simulation.failures, LANDMARKS.launch);
  const camera = new SimulatedCamera();
  const compass = createSimulatedCompass();
  const adapters: Adapters = {
    ...phone.process.wrapTransports(simulation.adapters),
    ...phone.createAdapters(files),
    compass,
    files,
    http: createHttpAdapter(files),
    photos: camera.createAdapter(files, simulation.failures),
    notificationTranslator: createNotificationTranslator(host.phone),
    onlineMap: null,
    config: {
      appVersion: version,
      firmwareUrlTemplate: getFirmwareUrlTemplate(FIRMWARE_SERVER_ORIGIN),
    },
    ...host,
  };
  return {adapters, simulation, phone, camera, compass, files};
}
