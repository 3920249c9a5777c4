import {sort} from 'd3-array';

import type {DepthLayer} from '../../../models/depthLayer';
import type {Point} from '../../../models/geometry';
import {
  areOverlapping,
  isClear,
  isCrossedBy,
  isInside,
  listSegments,
  selectFreeLabels,
  type Box,
} from '../../../models/labelLayout';
import {toScreenOffset} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {CATCH_COUNT_BOX} from '../content/CatchCount';
import {getMarkerBox, getZIndex, type MapMarker} from '../content/mapMarker';
import {
  CAPTION_STYLE,
  estimateLabelSize,
  NUMERIC_LABEL_STYLE,
} from './labelMetrics';
import {pickContourLabels, type LabelView} from './pickContourLabels';

const CAPTION_GAP_DP = 2;
const MAX_CAPTION_COUNT = 40;
const BADGE_SIZE = {width: 10, height: 12};
const CROSSHAIR_SIZE = {width: 18, height: 18};

/** The sides of a marker where its caption may go, in order of preference. */
const CAPTION_SIDES: Point[] = [
  {x: 0, y: 1},
  {x: 1, y: 0},
  {x: -1, y: 0},
  {x: 0, y: -1},
  {x: 0.5, y: 1},
  {x: -0.5, y: 1},
  {x: 0.5, y: -1},
  {x: -0.5, y: -1},
];

/** A number on the map: the depth of a contour, or the radius of a range ring. */
export interface NumericLabel {
  kind: 'contour' | 'range';
  text: string;
  position: Position;
}

export interface PositionedLabel extends NumericLabel {
  box: Box;
}

/** About the centre of its marker. */
export interface CaptionBox extends Box {
  side: Point;
}

/** What a tool draws above the labels. */
export interface ToolShape {
  line: Position[];
  handles: {position: Position; sizeDp: number}[];
}

export interface LabelContent {
  markers: MapMarker[];
  numericLabels: NumericLabel[];
  /** Numeric labels must not overlap these, where they would look like waypoint numbers or hide a stretch. Captions avoid them if they can. */
  routeLines: Position[][];
  toolShape?: ToolShape | null;
  /** Controls inside the free area, in dp from the viewport's centre. */
  controlBoxes?: Box[];
  /** Numeric labels then keep clear of the centre of the free area. */
  hasCrosshair?: boolean;
  /** The layer whose contours get labels. */
  contours: {layer: DepthLayer; formatLevel(level: number): string} | null;
}

export interface LabelLayout {
  captions: Map<string, CaptionBox>;
  /** By marker ID. */
  catchCounts: Map<string, number>;
  numericLabels: PositionedLabel[];
}

function getCaptionBox(
  markerBox: Box,
  caption: string,
  side: Point,
): CaptionBox {
  const {width, height} = estimateLabelSize(caption, CAPTION_STYLE);
  return {
    x: side.x * ((markerBox.width + width) / 2 + CAPTION_GAP_DP),
    y: side.y * ((markerBox.height + height) / 2 + CAPTION_GAP_DP),
    width,
    height,
    side,
  };
}

/** Converts `captionBox` to dp from the viewport's centre, like `markerBox`. */
export function toViewportBox(captionBox: Box, markerBox: Box): Box {
  return {
    ...captionBox,
    x: markerBox.x + captionBox.x,
    y: markerBox.y + captionBox.y,
  };
}

/** Leaves out a count that would cover another marker's number or the cursor, and adds the others' boxes to `obstacles`. */
function layOutCatchCounts(
  markers: MapMarker[],
  {camera}: LabelView,
  obstacles: Box[],
): LabelLayout['catchCounts'] {
  const catchCounts: LabelLayout['catchCounts'] = new Map();
  const protectedMarkers = markers.filter(
    ({badge, kind}) => badge !== undefined || kind === 'cursor',
  );
  for (const marker of markers) {
    if (!marker.catchCount) {
      continue;
    }
    const box = toViewportBox(CATCH_COUNT_BOX, getMarkerBox(marker, camera));
    const protectedBoxes = protectedMarkers
      .filter(other => other !== marker)
      .map(other => ({...getMarkerBox(other, camera), ...BADGE_SIZE}));
    if (isClear(box, protectedBoxes)) {
      obstacles.push(box);
      catchCounts.set(marker.id, marker.catchCount);
    }
  }
  return catchCounts;
}

type BoxPredicate = (box: Box) => boolean;

/** The first side of `markerBox` that passes `isFree` and the earliest possible one of `preferences`. */
function findCaptionBox(
  markerBox: Box,
  caption: string,
  isFree: BoxPredicate,
  preferences: BoxPredicate[],
): CaptionBox | undefined {
  const freeBoxes = CAPTION_SIDES.map(side =>
    getCaptionBox(markerBox, caption, side),
  ).filter(offset => isFree(toViewportBox(offset, markerBox)));
  for (const isPreferred of preferences) {
    const captionBox = freeBoxes.find(offset =>
      isPreferred(toViewportBox(offset, markerBox)),
    );
    if (captionBox) {
      return captionBox;
    }
  }
  return undefined;
}

/**
 * A caption shows only whole and with its marker. Adds the box of each shown one to `obstacles`.
 * Bait lies at its spot, so a name with no other room covers `baitBoxes`, and no date shows at a spot without its name.
 */
function layOutCaptions(
  markers: MapMarker[],
  {camera, freeArea}: LabelView,
  obstacles: Box[],
  baitBoxes: Box[],
  {isOffTool, isOffRoute}: Record<'isOffTool' | 'isOffRoute', BoxPredicate>,
): LabelLayout['captions'] {
  const isFree: BoxPredicate = box =>
    isInside(box, freeArea) && isClear(box, obstacles) && isOffTool(box);
  const isOffBait: BoxPredicate = box => isClear(box, baitBoxes);
  const baitPreferences = [
    (box: Box) => isOffBait(box) && isOffRoute(box),
    isOffBait,
  ];
  const namePreferences = [...baitPreferences, isOffRoute, () => true];
  const namelessBoxes: Box[] = [];
  const captions: LabelLayout['captions'] = new Map();
  const ordered = sort(
    markers.map(marker => ({marker, box: getMarkerBox(marker, camera)})),
    ({marker}) => -getZIndex(marker),
    ({box}) => Math.hypot(box.x, box.y),
  );
  for (const {marker, box} of ordered) {
    const {id, caption} = marker;
    const markerMiddle = {...box, width: 0, height: box.height / 2};
    if (caption === undefined || captions.size === MAX_CAPTION_COUNT) {
      continue;
    }
    const isBait = marker.kind === 'baitDrop';
    if (isBait && !isClear(box, namelessBoxes)) {
      continue;
    }
    const preferences = isBait ? baitPreferences : namePreferences;
    const captionBox =
      areOverlapping(markerMiddle, freeArea) &&
      findCaptionBox(box, caption, isFree, preferences);
    if (captionBox) {
      obstacles.push(toViewportBox(captionBox, box));
      captions.set(id, captionBox);
    } else {
      namelessBoxes.push(box);
    }
  }
  return captions;
}

/** The predicate is true for a box that none of `lines` crosses. */
function createLinePredicate(
  lines: Position[][],
  {camera}: LabelView,
): BoxPredicate {
  // A casing or a band repeats the points of its line.
  const distinctLines = new Map(
    lines.map(line => [JSON.stringify(line), line]),
  );
  const segments = [...distinctLines.values()].flatMap(line =>
    listSegments(line.map(position => toScreenOffset(camera, position))),
  );
  return box => !isCrossedBy(box, segments);
}

/** Markers take precedence over captions, and captions over numeric labels. */
export function layOutLabels(
  {
    markers,
    numericLabels,
    routeLines,
    toolShape,
    controlBoxes = [],
    hasCrosshair,
    contours,
  }: LabelContent,
  view: LabelView,
): LabelLayout {
  const {camera} = view;
  const listBoxes = (isBait: boolean): Box[] =>
    markers
      .filter(({kind}) => (kind === 'baitDrop') === isBait)
      .map(marker => getMarkerBox(marker, camera));
  const handleBoxes = (toolShape?.handles ?? []).map(({position, sizeDp}) => ({
    ...toScreenOffset(camera, position),
    width: sizeDp,
    height: sizeDp,
  }));
  const obstacles = [...listBoxes(false), ...handleBoxes, ...controlBoxes];
  const isOffTool = createLinePredicate(
    toolShape ? [toolShape.line] : [],
    view,
  );
  const isOffRoute = createLinePredicate(routeLines, view);
  const baitBoxes = listBoxes(true);
  const catchCounts = layOutCatchCounts(markers, view, obstacles);
  const uncoveredMarkers = markers.filter(marker =>
    isClear(
      {...getMarkerBox(marker, camera), width: 0, height: 0},
      controlBoxes,
    ),
  );
  const captions = layOutCaptions(
    uncoveredMarkers,
    view,
    obstacles,
    baitBoxes,
    {
      isOffTool,
      isOffRoute,
    },
  );
  obstacles.push(...baitBoxes);
  if (hasCrosshair) {
    obstacles.push({...view.freeArea, ...CROSSHAIR_SIZE});
  }
  const isFree = (box: Box): boolean =>
    isClear(box, obstacles) && isOffTool(box) && isOffRoute(box);
  const contourLabels = contours
    ? pickContourLabels(contours.layer, view, isFree).map(
        ({level, position}): NumericLabel => ({
          kind: 'contour',
          text: contours.formatLevel(level),
          position,
        }),
      )
    : [];
  const candidates = [...numericLabels, ...contourLabels].map(label => ({
    ...label,
    box: {
      ...toScreenOffset(camera, label.position),
      ...estimateLabelSize(label.text, NUMERIC_LABEL_STYLE),
    },
  }));
  return {
    captions,
    catchCounts,
    numericLabels: selectFreeLabels(
      candidates.filter(
        ({kind, box}) =>
          isFree(box) && (kind !== 'range' || isInside(box, view.freeArea)),
      ),
      obstacles,
    ),
  };
}
