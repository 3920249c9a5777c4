import {sort} from 'd3-array';

import type {DepthLayer} from '../../../models/depthLayer';
import {createProjection} from '../../../models/geometry';
import {selectFreeLabels, type Box} from '../../../models/labelLayout';
import {
  getMetresPerDp,
  toScreenOffset,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {getMarkerBox, getZIndex, type MapMarker} from '../content/mapMarker';
import {CAPTION_STYLE, estimateLabelSize, FIGURE_STYLE} from './labelMetrics';

export const CAPTION_GAP_DP = 3;
const MAX_CAPTION_COUNT = 40;
const MAX_FIGURE_COUNT = 50;
const MIN_FIGURE_SPACING_DP = 52;
/** Further out than this, the contours lie too close together to label. */
const MAX_LABELLED_METRES_PER_DP = 8;

/** A number on the map: the depth of a contour, or the radius of a range ring. */
export interface FigureLabel {
  id: string;
  text: string;
  position: Position;
  box: Box;
}

export function createFigureLabel(
  label: Omit<FigureLabel, 'box'>,
  camera: MapCamera,
): FigureLabel {
  const size = estimateLabelSize(label.text, FIGURE_STYLE);
  return {...label, box: {...toScreenOffset(camera, label.position), ...size}};
}

/** Picks evenly spread contour labels inside `size`, major contours first. */
export function pickContourLabels(
  layer: DepthLayer,
  {camera, size}: {camera: MapCamera; size: Size},
  formatLevel: (level: number) => string,
): FigureLabel[] {
  const metresPerDp = getMetresPerDp(camera);
  if (metresPerDp > MAX_LABELLED_METRES_PER_DP) {
    return [];
  }
  const {project, unproject} = createProjection(layer.origin);
  const centre = project(camera);
  const spacingDp = Math.max(
    MIN_FIGURE_SPACING_DP,
    Math.sqrt((size.width * size.height) / MAX_FIGURE_COUNT / 1.6),
  );
  const candidates = layer.tiles
    .flatMap(tile => tile.labels)
    .map(anchor => ({
      anchor,
      box: {
        x: (anchor.x - centre.x) / metresPerDp,
        y: (anchor.y - centre.y) / metresPerDp,
        width: spacingDp,
        height: spacingDp * 0.8,
      },
    }))
    .filter(
      ({box}) =>
        Math.abs(box.x) * 2 < size.width && Math.abs(box.y) * 2 < size.height,
    );
  const majorFirst = sort(candidates, ({anchor}) => (anchor.isMajor ? 0 : 1));
  return selectFreeLabels(majorFirst, [], Infinity).map(({anchor}) =>
    createFigureLabel(
      {
        id: `${anchor.level}/${anchor.x}/${anchor.y}`,
        text: formatLevel(anchor.level),
        position: unproject(anchor),
      },
      camera,
    ),
  );
}

export interface LabelLayout {
  captionedIds: Set<string>;
  figures: FigureLabel[];
}

/** Markers take precedence over captions, and captions over figures. */
export function layOutLabels(
  markers: MapMarker[],
  figures: FigureLabel[],
  camera: MapCamera,
): LabelLayout {
  const markerBoxes = markers.map(marker => getMarkerBox(marker, camera));
  const candidates = markers.flatMap((marker, index) => {
    if (marker.caption === undefined) {
      return [];
    }
    const {x, y, height} = markerBoxes[index];
    const size = estimateLabelSize(marker.caption, CAPTION_STYLE);
    const captionY = y + height / 2 + CAPTION_GAP_DP + size.height / 2;
    return {marker, box: {x, y: captionY, ...size}};
  });
  const captions = selectFreeLabels(
    sort(
      candidates,
      ({marker}) => -getZIndex(marker),
      ({box}) => Math.hypot(box.x, box.y),
    ),
    markerBoxes,
    MAX_CAPTION_COUNT,
  );
  const obstacles = [...markerBoxes, ...captions.map(({box}) => box)];
  return {
    captionedIds: new Set(captions.map(({marker}) => marker.id)),
    figures: selectFreeLabels(figures, obstacles, Infinity),
  };
}
