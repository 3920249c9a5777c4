import {range} from 'd3-array';

import type {Contour, ContourLabel} from '../../../models/depthMap';

/** Contour vertices are roughly one grid node apart, so their count stands in for length. */
const LABEL_SPACING_VERTEX_COUNT = 8;
/** Every second vertex gives a distance to within a grid node. */
const CLEARANCE_VERTEX_STEP = 2;

function measureClearanceM(
  x: number,
  y: number,
  lines: Contour['lines'],
): number {
  let minSquaredDistance = Infinity;
  for (const line of lines) {
    for (
      let index = 0;
      index < line.length;
      index += 2 * CLEARANCE_VERTEX_STEP
    ) {
      const dx = line[index] - x;
      const squaredDx = dx * dx;
      if (squaredDx < minSquaredDistance) {
        const dy = line[index + 1] - y;
        const squaredDistance = squaredDx + dy * dy;
        if (squaredDistance < minSquaredDistance) {
          minSquaredDistance = squaredDistance;
        }
      }
    }
  }
  return Math.sqrt(minSquaredDistance);
}

/** Evenly spaced candidates along each line of a tile. `contours` ascend by level. */
export function createLabelCandidates(
  contours: Contour[],
  outlines: Contour['lines'],
): ContourLabel[] {
  return contours.flatMap(({level, isMajor, lines}, levelIndex) => {
    // Any other level lies behind an adjacent one.
    const otherLines = [
      ...(contours[levelIndex - 1]?.lines ?? []),
      ...(contours[levelIndex + 1]?.lines ?? []),
      ...outlines,
    ];
    return lines.flatMap(line =>
      range(
        LABEL_SPACING_VERTEX_COUNT / 2,
        line.length / 2,
        LABEL_SPACING_VERTEX_COUNT,
      ).map(index => {
        const x = line[2 * index];
        const y = line[2 * index + 1];
        return {
          x,
          y,
          level,
          isMajor,
          clearanceM: measureClearanceM(x, y, otherLines),
        };
      }),
    );
  });
}
