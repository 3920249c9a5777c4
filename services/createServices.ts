import type {Adapters} from '../adapters';
import {logEvent} from '../models/log';
import {type AreaServices, createAreaServices} from './areas';
import {type BackgroundServices, createBackgroundServices} from './background';
import {type BoatServices, createBoatServices} from './boat';
import {restoreBoats} from './boat/restoreBoats';
import {type CastingServices, createCastingServices} from './casting';
import {type CatchServices, createCatchServices} from './catches';
import {Disposer} from './common/Disposer';
import {createDeviceServices, type DeviceServices} from './connection';
import {followDevicePosition} from './connection/followDevicePosition';
import {restoreLinks} from './connection/restoreLinks';
import {type CoreServices, createCoreServices} from './core';
import {createDepthMapServices, type DepthMapServices} from './depthMap';
import {createFirmwareServices, type FirmwareServices} from './firmware';
import {createMapServices, type MapServices} from './map';
import {createOperationServices, type OperationServices} from './operations';
import {createRodServices, type RodServices} from './rods';
import {createSonarServices, type SonarServices} from './sonar';
import {createTransferServices, type TransferServices} from './transfer';

export type Services = CoreServices &
  DeviceServices &
  SonarServices &
  BoatServices &
  RodServices &
  CatchServices &
  FirmwareServices &
  DepthMapServices &
  MapServices &
  AreaServices &
  CastingServices &
  OperationServices &
  TransferServices &
  BackgroundServices;

/** Builds every service, each area on the ones before it, and recovers what the last run left unfinished. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const disposer = new Disposer();
  try {
    const core = await createCoreServices(adapters, disposer);
    const services = addFeatureServices(core);
    followDevicePosition(services);
    await services.workspace.removeTemporaryFiles();
    await services.scanLibrary.recover();
    await services.surveys.restore();
    await services.areaEditor.load();
    await services.launchSites.restore();
    await services.rods.load();
    await services.visits.load();
    await services.catchLog.restoreDraft();
    await services.notificationPermission.load();
    await restoreBoats(services);
    await restoreLinks(
      services,
      services.visits.store.getState().visit !== null,
    );
    return services;
  } catch (error) {
    logEvent('Starting the services failed', error);
    await disposer.dispose();
    throw error;
  }
}

function addFeatureServices(core: CoreServices): Services {
  const withDevices = {...core, ...createDeviceServices(core)};
  const withSonar = {...withDevices, ...createSonarServices(withDevices)};
  const withMaps = {...withSonar, ...createDepthMapServices(withSonar)};
  const withBoat = {...withMaps, ...createBoatServices(withMaps)};
  const withRods = {...withBoat, ...createRodServices(withBoat)};
  const features = {
    ...withRods,
    ...createCatchServices(withRods),
    ...createFirmwareServices(withSonar, () => operations.getActiveOperation()),
    ...createMapServices(withSonar),
    ...createCastingServices(core),
    ...createAreaServices(withSonar),
  };
  const operations: OperationServices = createOperationServices(features);
  const withOperations = {...features, ...operations};
  const withTransfer = {
    ...withOperations,
    ...createTransferServices(withOperations),
  };
  return {...withTransfer, ...createBackgroundServices(withTransfer)};
}
