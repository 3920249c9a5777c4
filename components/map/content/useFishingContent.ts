import {group} from 'd3-array';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {MapShapes} from '../../../adapters/map';
import {isOfWater, type LaunchSite} from '../../../models/launchSite';
import {listRodLines} from '../../../models/rod';
import {useServices} from '../../generic/hooks/useServices';
import {useCatchCounts} from '../../queries/useCatchCounts';
import {useLaunchSite} from '../../queries/useLaunchSite';
import {useRods} from '../../queries/useRods';
import {useMapColors} from '../useMapColors';
import type {MapMarker} from './mapMarker';
import {createCasedLine} from './shapes';

/** A pin has room for this many rod numbers. */
const MAX_BADGE_ROD_COUNT = 2;

export interface FishingContent {
  launchSiteMarkers: MapMarker[];
  rodLines: MapShapes;
  hasRod(spotId: string): boolean;
  /** Adds the spot's rods and its number of catches to its marker. */
  decorateSpot(
    marker: MapMarker,
    spotId: string,
    isSelected: boolean,
  ): MapMarker;
}

function useLaunchSiteMarkers(
  onPress?: (site: LaunchSite) => void,
): MapMarker[] {
  const {t} = useTranslation();
  const {currentWater, launchSites} = useServices();
  const {waterId} = useStore(currentWater.store);
  const {sites, selectedSite} = useStore(launchSites.store);
  return useMemo(
    () =>
      sites
        .filter(site => isOfWater(site, waterId))
        .map(site => ({
          id: `launchSite/${site.id}`,
          kind: site === selectedSite ? 'selectedLaunchSite' : 'launchSite',
          position: site,
          caption: site.name,
          accessibilityLabel: t('rods.swims.marker', {name: site.name}),
          onPress: onPress && (() => onPress(site)),
        })),
    [sites, selectedSite, waterId, onPress, t],
  );
}

function useRodLines(): MapShapes {
  const colors = useMapColors();
  const rods = useRods();
  const {home} = useServices();
  const homePosition = useStore(home.store, state => state.homePosition);
  const origin = useLaunchSite() ?? homePosition;
  return useMemo(() => {
    const style = {color: colors.bait, widthDp: 1.5};
    return {
      polygons: [],
      lines: listRodLines(rods, origin).flatMap((line, index) =>
        createCasedLine(`rod/${index}`, line, style, colors),
      ),
    };
  }, [rods, origin, colors]);
}

/** Launch sites, rods, their lines and catches, for any map of the current water. */
export function useFishingContent(
  onLaunchSitePress?: (site: LaunchSite) => void,
): FishingContent {
  const {t} = useTranslation();
  const rods = useRods();
  const catchCounts = useCatchCounts();
  const launchSiteMarkers = useLaunchSiteMarkers(onLaunchSitePress);
  const rodLines = useRodLines();
  return useMemo(() => {
    const rodsBySpot = group(rods, rod => rod.spotId);
    return {
      launchSiteMarkers,
      rodLines,
      hasRod: spotId => rodsBySpot.has(spotId),
      decorateSpot(marker, spotId, isSelected) {
        const numbers = rodsBySpot.get(spotId)?.map(rod => rod.number) ?? [];
        const catchCount = catchCounts[spotId];
        const labels = [
          marker.accessibilityLabel,
          ...numbers.map(number => t('rods.name', {number})),
          ...(catchCount ? [t('rods.catchCount', {count: catchCount})] : []),
        ];
        return {
          ...marker,
          catchCount,
          accessibilityLabel: labels.join(', '),
          ...(numbers.length > 0 && {
            kind: isSelected ? 'selectedRod' : 'rod',
            badge:
              numbers.length > MAX_BADGE_ROD_COUNT
                ? `${numbers[0]}+`
                : numbers.join('·'),
          }),
        };
      },
    };
  }, [rods, catchCounts, launchSiteMarkers, rodLines, t]);
}
