import {least} from 'd3-array';

import {toScreenOffset, type MapCamera} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {TOUCH_TARGET} from '../../../stylesheets';
import {getMarkerBox, type MapMarker} from '../content/mapMarker';

/** The nearest pressable marker whose touch target holds `position`. */
export function findPressedMarker(
  markers: MapMarker[],
  position: Position,
  camera: MapCamera,
): MapMarker | undefined {
  const press = toScreenOffset(camera, position);
  const getDistanceDp = (marker: MapMarker): number => {
    const {x, y} = getMarkerBox(marker, camera);
    return Math.hypot(x - press.x, y - press.y);
  };
  return least(
    markers.filter(
      marker => marker.onPress && getDistanceDp(marker) <= TOUCH_TARGET / 2,
    ),
    getDistanceDp,
  );
}
