import {listRodLines} from '../../models/rod';
import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {LaunchSiteService} from './LaunchSiteService';
import {moveHomeToLaunchSite} from './moveHomeToLaunchSite';
import {recordRodTrips} from './recordRodTrips';
import {RodService} from './RodService';
import {RodTripService} from './RodTripService';

export interface RodServices {
  launchSites: LaunchSiteService;
  rods: RodService;
  rodTrips: RodTripService;
}

export function createRodServices(
  dependencies: CoreServices & DeviceServices & BoatServices,
): RodServices {
  const {home, missions} = dependencies;
  const launchSites = new LaunchSiteService(dependencies);
  const rods = new RodService(dependencies);
  moveHomeToLaunchSite({...dependencies, launchSites});
  recordRodTrips({...dependencies, rods});
  missions.setRodLineSource(carriedRodId =>
    listRodLines(
      rods.store.getState().rods.filter(({id}) => id !== carriedRodId),
      launchSites.store.getState().selectedSite ??
        home.store.getState().homePosition,
    ),
  );
  return {launchSites, rods, rodTrips: new RodTripService(dependencies)};
}
