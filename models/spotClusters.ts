import Supercluster from 'supercluster';

import {getVisibleBounds, type MapCamera, type Size} from './mapCamera';
import type {Position} from './position';
import type {Spot} from './spot';

const MIN_RADIUS_DP = 30;
/** With more spots in view, the radius grows to keep about this many pins. */
const TARGET_PIN_COUNT = 80;
const TILE_SIZE_DP = 256;

export interface SpotCluster {
  position: Position;
  /** One spot is drawn as its own pin. */
  spots: Spot[];
}

/** Groups the spots in view whose pins would crowd each other. */
export function clusterSpots(
  spots: readonly Spot[],
  camera: MapCamera,
  size: Size,
): SpotCluster[] {
  const {west, south, east, north} = getVisibleBounds(camera, size);
  const visibleSpots = spots.filter(
    ({lat, lon}) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  const densityRadiusDp =
    visibleSpots.length > TARGET_PIN_COUNT
      ? Math.sqrt((size.width * size.height) / TARGET_PIN_COUNT / 1.5)
      : 0;
  // Indexing one zoom level of the visible spots is far cheaper than all levels of all spots.
  const zoom = Math.floor(camera.zoom);
  const index = new Supercluster<{spots: Spot[]}, {spots: Spot[]}>({
    radius: Math.max(MIN_RADIUS_DP, densityRadiusDp),
    extent: TILE_SIZE_DP * 2 ** (camera.zoom - zoom),
    minZoom: zoom,
    maxZoom: zoom,
    map: properties => ({spots: [...properties.spots]}),
    reduce: (cluster, properties) => cluster.spots.push(...properties.spots),
  }).load(
    visibleSpots.map(spot => ({
      type: 'Feature',
      properties: {spots: [spot]},
      geometry: {type: 'Point', coordinates: [spot.lon, spot.lat]},
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({properties, geometry: {coordinates}}) => ({
      position: {lat: coordinates[1], lon: coordinates[0]},
      spots: properties.spots,
    }));
}
