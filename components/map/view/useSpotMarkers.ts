import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {getBounds} from '../../../models/geometry';
import {MAX_ZOOM, type MapCamera, type Size} from '../../../models/mapCamera';
import type {Spot} from '../../../models/spot';
import {clusterSpots} from '../../../models/spotClusters';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {createSpotMarker} from '../content/createSpotMarker';
import type {MapMarker} from '../content/mapMarker';
import type {FishingContent} from '../content/useFishingContent';
import type {MapViewport} from './MapViewport';

const MAX_BADGE_COUNT = 999;

export interface SpotOptions {
  spots: readonly Spot[];
  selectedSpotId?: string | null;
  fishing?: FishingContent;
  onSpotPress?(spot: Spot): void;
}

/** Pins and clusters for the spots in view. The selected spot and those with a rod are never part of a cluster. */
export function useSpotMarkers(
  {spots, selectedSpotId, fishing, onSpotPress}: SpotOptions,
  viewport: MapViewport,
  camera: MapCamera,
  size: Size,
): MapMarker[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const clusters = useMemo(() => {
    const isSeparate = ({id}: Spot): boolean =>
      id === selectedSpotId || fishing?.hasRod(id) === true;
    return [
      ...clusterSpots(
        spots.filter(spot => !isSeparate(spot)),
        camera,
        size,
      ),
      ...spots
        .filter(isSeparate)
        .map(spot => ({position: spot, spots: [spot]})),
    ];
  }, [spots, selectedSpotId, fishing, camera, size]);

  return useMemo(() => {
    const toSpotMarker = (spot: Spot): MapMarker => ({
      ...createSpotMarker(spot, t, formatter),
      kind: spot.id === selectedSpotId ? 'selectedSpot' : 'spot',
      onPress: onSpotPress && (() => onSpotPress(spot)),
    });
    // Spots that no zoom separates are selected from their cluster one at a time.
    const openCluster = (members: Spot[]): void => {
      const bounds = getBounds(members);
      if (bounds && camera.zoom < MAX_ZOOM) {
        viewport.zoomInto(bounds);
      } else {
        const selectedIndex = spots.findIndex(({id}) => id === selectedSpotId);
        const next = members.find(spot => spots.indexOf(spot) > selectedIndex);
        onSpotPress?.(next ?? members[0]);
      }
    };
    const toDecoratedMarker = (spot: Spot): MapMarker => {
      const marker = toSpotMarker(spot);
      const isSelected = spot.id === selectedSpotId;
      return fishing?.decorateSpot(marker, spot.id, isSelected) ?? marker;
    };
    return clusters.map(({position, spots: members}): MapMarker => {
      const count = members.length;
      return count === 1
        ? toDecoratedMarker(members[0])
        : {
            id: `cluster/${members[0].id}`,
            kind: 'cluster',
            position,
            badge:
              count > MAX_BADGE_COUNT
                ? `${Math.floor(count / 1000)}k`
                : String(count),
            accessibilityLabel: t('map.markers.cluster', {count}),
            onPress: () => openCluster(members),
          };
    });
  }, [
    clusters,
    spots,
    selectedSpotId,
    fishing,
    onSpotPress,
    viewport,
    camera,
    formatter,
    t,
  ]);
}
