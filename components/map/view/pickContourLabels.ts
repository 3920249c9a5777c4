import {groups, sort} from 'd3-array';

import type {DepthLayer} from '../../../models/depthLayer';
import type {ContourLabel} from '../../../models/depthMap';
import {createProjection, rotatePoint} from '../../../models/geometry';
import {
  areOverlapping,
  selectFreeLabels,
  type Box,
} from '../../../models/labelLayout';
import {
  getMetresPerDp,
  getNorthAngle,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';

const MAX_LABEL_COUNT = 60;
const MIN_SPACING_DP = 54;
const SPACING_GROWTH = 1.3;
const TYPICAL_LABEL_SIZE = {width: 24, height: 14};
/** A label closer than this to another contour could be read as that one's. */
const MIN_MAJOR_CLEARANCE_DP = 2.5;
const MIN_MINOR_CLEARANCE_DP = 10;
/** How many labels of its level a major contour gets before a minor one gets its first. */
const MAJOR_RANK_OFFSET = 3;

/** Where contours lie close together, only the wider major ones are distinguishable. */
function getMinClearanceDp({isMajor}: ContourLabel): number {
  return isMajor ? MIN_MAJOR_CLEARANCE_DP : MIN_MINOR_CLEARANCE_DP;
}

/** Widens the spacing until few enough labels remain. */
function spreadLabels<Label extends {box: Box}>(
  labels: Label[],
  spacingDp: number,
): Label[] {
  const selected = selectFreeLabels(
    labels.map(label => ({
      ...label,
      box: {...label.box, width: spacingDp, height: spacingDp * 0.75},
    })),
  );
  return selected.length > MAX_LABEL_COUNT
    ? spreadLabels(selected, spacingDp * SPACING_GROWTH)
    : selected;
}

export interface LabelView {
  camera: MapCamera;
  /** The area to label, which extends beyond the screen. */
  size: Size;
  /** The part of the screen that no control covers. */
  freeArea: Box;
}

/** Spreads labels evenly over the view and over the levels, on sections with enough clearance from other contours. */
export function pickContourLabels(
  {origin, tiles}: DepthLayer,
  {camera, size}: LabelView,
  isFree: (box: Box) => boolean,
): {level: number; position: Position}[] {
  const metresPerDp = getMetresPerDp(camera);
  const {project, unproject} = createProjection(origin);
  const centre = project(camera);
  const viewBox = {x: 0, y: 0, ...size};

  const candidates = tiles
    .flatMap(tile => tile.labels)
    .filter(
      anchor => anchor.clearanceM >= getMinClearanceDp(anchor) * metresPerDp,
    )
    .map(anchor => ({
      anchor,
      box: {
        ...rotatePoint(
          {
            x: (anchor.x - centre.x) / metresPerDp,
            y: (centre.y - anchor.y) / metresPerDp,
          },
          getNorthAngle(camera),
        ),
        ...TYPICAL_LABEL_SIZE,
      },
    }))
    .filter(({box}) => areOverlapping(box, viewBox) && isFree(box));

  const ranked = groups(candidates, ({anchor}) => anchor.level).flatMap(
    ([, group]) =>
      sort(group, ({anchor}) => -anchor.clearanceM).map((candidate, index) => ({
        ...candidate,
        rank: candidate.anchor.isMajor ? index - MAJOR_RANK_OFFSET : index,
      })),
  );
  const ordered = sort(ranked, ({rank}) => rank);
  return spreadLabels(ordered, MIN_SPACING_DP).map(({anchor}) => ({
    level: anchor.level,
    position: unproject(anchor),
  }));
}
