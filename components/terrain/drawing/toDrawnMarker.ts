import {createProjection} from '../../../models/geometry';
import type {Terrain} from '../../../services/terrain/buildTerrain';
import {sampleDepthM} from '../../../services/terrain/heightField';
import type {MapColors} from '../../../stylesheets/mapColors';
import type {MapMarker} from '../../map/content/mapMarker';
import {getIconImage, getMarkerIcon} from '../../map/content/markerIcons';
import {MARKER_SHAPES} from '../../map/content/markerShapes';
import {CAPTION_STYLE, estimateLabelSize} from '../../map/view/labelMetrics';
import type {DrawnMarker} from './recordFrame';

const CAPTION_GAP_DP = 3;

/** The caption goes above the icon, clear of the line to the bottom. Where the map is unpainted there is no line. */
export function toDrawnMarker(
  {kind, position, caption, bottomType}: MapMarker,
  {map, field}: Terrain,
  colors: MapColors,
): DrawnMarker {
  const {x, y} = createProjection(map.origin).project(position);
  const {sizeDp, extentDp, upwardOffsetDp} = MARKER_SHAPES[kind];
  const icon = getMarkerIcon(kind, colors, bottomType);
  const captionSize = caption
    ? estimateLabelSize(caption, CAPTION_STYLE)
    : null;
  return {
    x,
    y,
    depthM: sampleDepthM(field, x, y) || 0,
    iconBox: {x: 0, y: -upwardOffsetDp, width: extentDp, height: extentDp},
    captionBox: captionSize && {
      ...captionSize,
      x: 0,
      y: -upwardOffsetDp - (extentDp + captionSize.height) / 2 - CAPTION_GAP_DP,
    },
    image: getIconImage(icon),
    sourceRect: {x: 0, y: 0, width: icon.sizePx, height: icon.sizePx},
    targetRect: {
      x: -sizeDp / 2,
      y: -sizeDp / 2 - upwardOffsetDp,
      width: sizeDp,
      height: sizeDp,
    },
  };
}
