import type {MapPin} from '../../../adapters/map';
import type {Box} from '../../../models/labelLayout';
import {toScreenOffset, type MapCamera} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import type {BottomType} from '../../../models/spot';
import type {MapColors} from '../../../stylesheets/mapColors';
import {getMarkerIcon} from './markerIcons';
import {MARKER_SHAPES, type MarkerKind} from './markerShapes';

export interface MapMarker {
  id: string;
  kind: MarkerKind;
  position: Position;
  accessibilityLabel: string;
  rotationDeg?: number;
  bottomType?: BottomType | null;
  /** A number inside the marker. */
  badge?: string;
  catchCount?: number;
  /** Shown under the marker where there is room. */
  caption?: string;
  onPress?(): void;
  /** Makes the marker draggable, and is called once, where the finger lifts. */
  onDrag?(position: Position): void;
}

const STACKING_ORDER = Object.keys(MARKER_SHAPES);

export function getZIndex({kind}: MapMarker): number {
  return STACKING_ORDER.indexOf(kind);
}

export function toPin(marker: MapMarker, colors: MapColors): MapPin {
  const {id, kind, position, rotationDeg = null} = marker;
  return {
    id,
    position: {lat: position.lat, lon: position.lon},
    icon: getMarkerIcon(kind, colors, marker.bottomType),
    rotationDeg,
    zIndex: getZIndex(marker),
  };
}

/** In dp from the viewport's centre. */
export function getMarkerBox(marker: MapMarker, camera: MapCamera): Box {
  const {upwardOffsetDp, extentDp} = MARKER_SHAPES[marker.kind];
  const {x, y} = toScreenOffset(camera, marker.position);
  return {x, y: y - upwardOffsetDp, width: extentDp, height: extentDp};
}
