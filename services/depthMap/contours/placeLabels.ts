import {range} from 'd3-array';

import type {Contour, ContourLabel} from '../../../models/depthMap';

/** Contour vertices are roughly one grid node apart, so their count stands in for length. */
const LABEL_SPACING_VERTEX_COUNT = 8;

/** Evenly spaced candidates along each line. */
export function placeLabels({level, isMajor, lines}: Contour): ContourLabel[] {
  return lines.flatMap(line =>
    range(
      LABEL_SPACING_VERTEX_COUNT / 2,
      line.length / 2,
      LABEL_SPACING_VERTEX_COUNT,
    ).map(index => ({
      x: line[2 * index],
      y: line[2 * index + 1],
      level,
      isMajor,
    })),
  );
}
