import {sort} from 'd3-array';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {createProjection, getDistanceM} from '../../models/geometry';
import {isOfWater} from '../../models/launchSite';
import {getMetresPerDp} from '../../models/mapCamera';
import type {Position} from '../../models/position';
import {clusterSpots, type SpotCluster} from '../../models/spotClusters';
import {MAX_MARKER_COUNT} from '../../services/terrain/annotations';
import type {TerrainView} from '../../services/terrain/terrainCamera';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {createSpotMarker} from '../map/content/createSpotMarker';
import type {MapMarker} from '../map/content/mapMarker';
import {useSpots} from '../queries/useSpots';

const MAX_SITE_MARKER_COUNT = MAX_MARKER_COUNT / 2;

interface TerrainMarkers {
  markers: MapMarker[];
  /** Null when every launch site of the water has a marker. */
  limitText: string | null;
}

/** A water's launch sites and its spots around `view`. Spots cluster until they fit the limit of a frame. */
export function useTerrainMarkers(
  waterId: string,
  origin: Position,
  view: TerrainView,
): TerrainMarkers {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {spots} = useSpots();
  const {sites, selectedSite} = useStore(useServices().launchSites.store);
  return useMemo(() => {
    const centre = createProjection(origin).unproject(view.camera);
    const waterSites = sites.filter(site => isOfWater(site, waterId));
    const siteMarkers = sort(waterSites, site => getDistanceM(site, centre))
      .slice(0, MAX_SITE_MARKER_COUNT)
      .map((site): MapMarker => ({
        id: `launchSite/${site.id}`,
        kind: site === selectedSite ? 'selectedLaunchSite' : 'launchSite',
        position: site,
        caption: site.name,
        accessibilityLabel: t('rods.swims.marker', {name: site.name}),
      }));

    // The square of a flat map that holds whatever an orbit can bring into view.
    const sideDp = Math.hypot(view.size.width, view.size.height / view.cosTilt);
    const zoom = Math.log2(getMetresPerDp({...centre, zoom: 0}) * view.dpPerM);
    const clusterAt = (zoomOutCount: number): SpotCluster[] => {
      const clusters = clusterSpots(
        spots,
        {...centre, zoom: zoom - zoomOutCount},
        {width: sideDp / 2 ** zoomOutCount, height: sideDp / 2 ** zoomOutCount},
      );
      return clusters.length + siteMarkers.length > MAX_MARKER_COUNT
        ? clusterAt(zoomOutCount + 1)
        : clusters;
    };
    const spotMarkers = clusterAt(0).map(
      ({position, spots: [first, ...others]}): MapMarker =>
        others.length === 0
          ? createSpotMarker(first, t, formatter)
          : {
              id: `cluster/${first.id}`,
              kind: 'cluster',
              position,
              badge: String(others.length + 1),
              accessibilityLabel: t('map.markers.cluster', {
                count: others.length + 1,
              }),
            },
    );
    return {
      markers: [...spotMarkers, ...siteMarkers],
      limitText:
        siteMarkers.length < waterSites.length
          ? t('terrain.nearestSites', {
              shown: siteMarkers.length,
              total: waterSites.length,
            })
          : null,
    };
  }, [waterId, origin, view, spots, sites, selectedSite, t, formatter]);
}
