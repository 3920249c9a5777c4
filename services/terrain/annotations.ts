import {sort} from 'd3-array';

import type {ContourLabel, DepthMap} from '../../models/depthMap';
import type {Point} from '../../models/geometry';
import {type Box, isClear} from '../../models/labelLayout';
import type {Size} from '../../models/mapCamera';
import type {Task} from '../common/Task';
import type {TerrainPoint} from './heightField';
import {getVisibleDepthM} from './rayCasting';
import {isInViewport, projectPoint, type TerrainView} from './terrainCamera';

/** These two limit the cost of a frame. */
export const MAX_MARKER_COUNT = 40;
const MAX_LABEL_COUNT = 24;
const LABEL_SPACING_DP = 64;
const LABEL_SIZE = {width: 28, height: 16};
const MAJOR_LABEL_WEIGHT = 3;

/** A marker floats on the surface, above its point on the bottom. */
export interface MarkerAnchor extends TerrainPoint {
  /** Both are relative to the marker's point on the surface. */
  iconBox: Box;
  captionBox: Box | null;
}

export interface MarkerLayout extends Point {
  /** Where the line down from the marker meets the bottom, or the ground that hides it. */
  lineEndY: number;
  isBottomVisible: boolean;
  hasCaption: boolean;
}

/** In the order of the anchors, in dp. A hidden label is null. */
export interface AnnotationLayout {
  markers: MarkerLayout[];
  labels: (Point | null)[];
}

function getLabelScore({clearanceM, isMajor}: ContourLabel): number {
  return clearanceM * (isMajor ? MAJOR_LABEL_WEIGHT : 1);
}

function getLabelSpacingDp({width, height}: Size): number {
  return Math.max(
    LABEL_SPACING_DP,
    Math.sqrt((width * height) / MAX_LABEL_COUNT) / 2,
  );
}

/** Points on the contours for their depth labels, spread over what `view` shows. */
export async function pickLabelAnchors(
  map: DepthMap,
  view: TerrainView,
  task: Task,
): Promise<TerrainPoint[]> {
  const spacingDp = getLabelSpacingDp(view.size);
  const labelsByCell = new Map<string, ContourLabel>();
  for (const tile of map.tiles) {
    await task.checkpoint();
    for (const label of tile.labels) {
      const point = projectPoint(view, label, label.level);
      if (isInViewport(view, point, 0)) {
        const cell = `${Math.floor(point.x / spacingDp)},${Math.floor(point.y / spacingDp)}`;
        const rival = labelsByCell.get(cell);
        if (!rival || getLabelScore(label) > getLabelScore(rival)) {
          labelsByCell.set(cell, label);
        }
      }
    }
  }
  const spacingM = spacingDp / view.dpPerM;
  const anchors: TerrainPoint[] = [];
  for (const {x, y, level} of sort(
    labelsByCell.values(),
    label => -getLabelScore(label),
  )) {
    if (
      anchors.every(other => Math.hypot(other.x - x, other.y - y) >= spacingM)
    ) {
      anchors.push({x, y, depthM: level});
    }
  }
  return anchors.slice(0, MAX_LABEL_COUNT);
}

/** Text gives way to `controlBoxes`, to icons and to earlier text, and a depth label also to the markers' lines. A caption shows only whole. */
export function layOutAnnotations(
  view: TerrainView,
  markerAnchors: MarkerAnchor[],
  labelAnchors: TerrainPoint[],
  controlBoxes?: Box[],
): AnnotationLayout {
  'worklet';
  const points = markerAnchors.map(anchor => projectPoint(view, anchor, 0));
  const moveBox = ({x, y, width, height}: Box, offset: Point): Box => ({
    x: x + offset.x,
    y: y + offset.y,
    width,
    height,
  });
  const boxes = markerAnchors
    .map(({iconBox}, index) => moveBox(iconBox, points[index]))
    .concat(controlBoxes ?? []);
  const reserveBox = (box: Box): boolean => {
    const isFree = isClear(box, boxes);
    if (isFree) {
      boxes.push(box);
    }
    return isFree;
  };
  const isWhole = ({x, y, width, height}: Box): boolean =>
    isInViewport(view, {x: x - width / 2, y: y - height / 2}, 0) &&
    isInViewport(view, {x: x + width / 2, y: y + height / 2}, 0);

  const markers = markerAnchors.map((anchor, index): MarkerLayout => {
    const point = points[index];
    const visibleDepthM = getVisibleDepthM(view, anchor);
    return {
      x: point.x,
      y: point.y,
      lineEndY: point.y + visibleDepthM * view.dropPerM * view.dpPerM,
      isBottomVisible: anchor.depthM > 0 && visibleDepthM === anchor.depthM,
      hasCaption:
        anchor.captionBox !== null &&
        isWhole(moveBox(anchor.captionBox, point)) &&
        reserveBox(moveBox(anchor.captionBox, point)),
    };
  });
  for (const {x, y, lineEndY} of markers) {
    boxes.push({x, y: (y + lineEndY) / 2, width: 0, height: lineEndY - y});
  }
  const labels = labelAnchors.map(anchor => {
    const point = projectPoint(view, anchor, anchor.depthM);
    const isVisible =
      isInViewport(view, point, 0) &&
      getVisibleDepthM(view, anchor) === anchor.depthM &&
      reserveBox({...point, ...LABEL_SIZE});
    return isVisible ? point : null;
  });
  return {markers, labels};
}
