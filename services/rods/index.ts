import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {LaunchSiteService} from './LaunchSiteService';
import {moveHomeToLaunchSite} from './moveHomeToLaunchSite';
import {RodService} from './RodService';

export interface RodServices {
  launchSites: LaunchSiteService;
  rods: RodService;
}

export function createRodServices(
  dependencies: CoreServices & DeviceServices & BoatServices,
): RodServices {
  const launchSites = new LaunchSiteService(dependencies);
  const rods = new RodService(dependencies);
  moveHomeToLaunchSite({...dependencies, launchSites});
  return {launchSites, rods};
}
