import {getDistanceM} from '../../models/geometry';
import {ARRIVAL_RADIUS_M, isAtLaunchSite} from '../../models/launchSite';
import {toPosition} from '../../models/position';
import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {LaunchSiteService} from './LaunchSiteService';

/** A faster boat is still being carried, or coasting. */
const MAX_REST_SPEED_MPS = 0.3;

interface Dependencies extends CoreServices, DeviceServices, BoatServices {
  launchSites: LaunchSiteService;
}

/**
 * Moves Home to the boat once it rests at a launch site that the angler has just selected, or at the
 * selected one while Home is in doubt. The site itself is on the bank, so it never becomes Home.
 */
export function moveHomeToLaunchSite(dependencies: Dependencies): void {
  const {autopilot, connections, disposer, driving, home, launchSites} =
    dependencies;
  disposer.add(
    connections.onStatus(({kind, status}) => {
      const {selectedSite} = launchSites.store.getState();
      const position = toPosition(status);
      if (kind !== 'boat' || !selectedSite || !position) {
        return;
      }
      if (autopilot.getMissionState().phase !== 'idle') {
        // The angler is using the present Home, and the trip may end in front of the site.
        launchSites.clearHomeRequest();
        return;
      }
      const isAtRest =
        !driving.store.getState().isDriving &&
        (status.speedMps ?? 0) <= MAX_REST_SPEED_MPS;
      const phonePosition = dependencies.location.getPosition();
      const isPhoneElsewhere =
        phonePosition !== null &&
        getDistanceM(phonePosition, selectedSite) > ARRIVAL_RADIUS_M;
      if (
        !isAtRest ||
        isPhoneElsewhere ||
        !isAtLaunchSite(position, selectedSite)
      ) {
        return;
      }
      const {homePosition, isConfirmed} = home.store.getState();
      const isHomeElsewhere =
        !homePosition || !isAtLaunchSite(homePosition, selectedSite);
      if (!isConfirmed || (isHomeElsewhere && launchSites.isHomeRequested)) {
        home.relocate(position);
      }
      launchSites.clearHomeRequest();
    }),
  );
}
