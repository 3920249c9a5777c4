import {useStore} from 'zustand';

import {getBoatControls} from '../../models/boatControls';
import type {Settings} from '../../models/settings';
import {isConnected} from '../../services/connection/selectors';
import {useBoat} from '../autopilot/useBoat';
import {useHasMission} from '../autopilot/useHasMission';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';

/** A lower phone window cannot hold both the boat's controls and the autopilot bar's lost link message. */
const MIN_WINDOW_HEIGHT_FOR_LOST_LINK = 800;

export type LiveLayout =
  Settings['liveLayout'] | 'boat' | 'mapAndCompass' | 'map';

export function useIsSonarShown(): boolean {
  const sonarMode = useSettings(settings => settings.sonarMode);
  const isActive = useStore(
    useServices().sonar.store,
    state => state.source?.access === 'active',
  );
  return sonarMode && isActive;
}

export function useHasBoatGps(): boolean {
  return useBoat(boat => boat !== null && getBoatControls(boat.device).hasGps);
}

export function useLiveLayout(): LiveLayout {
  const {height, isLandscape, isTablet} = useLayout();
  const liveLayout = useSettings(settings => settings.liveLayout);
  const isSonarShown = useIsSonarShown();
  const hasMission = useHasMission();
  const isLinked = useBoat(isConnected);
  const isLinkDown = useBoat(boat => boat !== null && !isConnected(boat));
  const hasTrack = useHasBoatGps() || hasMission;
  const isMapChosen = liveLayout === 'mapAndBoat' && (isSonarShown || hasTrack);

  // The controls are disabled without a link, so they are hidden.
  const isLowWindow = !isTablet && height < MIN_WINDOW_HEIGHT_FOR_LOST_LINK;
  if (hasMission && !isLinked && isLowWindow) {
    return isSonarShown && !isMapChosen ? 'sonar' : 'map';
  }
  if (isMapChosen) {
    return isTablet ? 'mapAndCompass' : 'mapAndBoat';
  }
  if (isSonarShown) {
    // The link notices would leave no room for the Record button.
    const isCrowded =
      isLinkDown &&
      isLowWindow &&
      !isLandscape &&
      liveLayout === 'sonarAndBoat';
    return isCrowded ? 'sonar' : liveLayout;
  }
  return isTablet && hasTrack ? 'mapAndCompass' : 'boat';
}
