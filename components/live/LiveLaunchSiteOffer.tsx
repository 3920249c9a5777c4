import type {ComponentProps, ReactElement} from 'react';
import {useStore} from 'zustand';

import {getDistanceM} from '../../models/geometry';
import {ARRIVAL_RADIUS_M} from '../../models/launchSite';
import {isConnected} from '../../services/connection/selectors';
import {useBoat} from '../autopilot/useBoat';
import {useHasMission} from '../autopilot/useHasMission';
import {useServices} from '../generic/hooks/useServices';
import {LaunchSiteOffer} from '../rods/LaunchSiteOffer';

/** Hidden while the boat is out or its link is down, when the angler needs the whole picture. */
export function LiveLaunchSiteOffer(
  offerProps: ComponentProps<typeof LaunchSiteOffer>,
): ReactElement | null {
  const {launchSites} = useServices();
  const site = useStore(launchSites.store, state => state.suggestedSite);
  const hasMission = useHasMission();
  const isBoatOut = useBoat(boat => {
    const position = boat?.lastPosition;
    return (
      !!site && !!position && getDistanceM(position, site) > ARRIVAL_RADIUS_M
    );
  });
  const isLinkDown = useBoat(boat => boat !== null && !isConnected(boat));
  return hasMission || isBoatOut || isLinkDown ? null : (
    <LaunchSiteOffer {...offerProps} />
  );
}
