import type {Contour, ContourLabel} from '../../../models/depthMap';
import {RADIANS_PER_DEGREE} from '../../../models/geometry';

// Contour vertices are roughly one grid node apart, so their count stands in for length.
const LABEL_SPACING_VERTEX_COUNT = 24;
/** Vertices on either side of a label that give its direction. */
const HALF_SPAN_VERTEX_COUNT = 3;

/** Evenly spaced candidates along each line that is long enough to carry text. */
export function placeLabels({level, isMajor, lines}: Contour): ContourLabel[] {
  return lines.flatMap(line => {
    const vertexCount = line.length / 2;
    const labelCount = Math.round(vertexCount / LABEL_SPACING_VERTEX_COUNT);
    return Array.from({length: labelCount}, (_, labelIndex) => {
      const index =
        2 * Math.floor(((labelIndex + 0.5) * vertexCount) / labelCount);
      const before = index - 2 * HALF_SPAN_VERTEX_COUNT;
      const after = index + 2 * HALF_SPAN_VERTEX_COUNT;
      const dx = line[after] - line[before];
      const dy = line[after + 1] - line[before + 1];
      const angle = Math.atan2(dx < 0 ? -dy : dy, Math.abs(dx));
      return {
        x: line[index],
        y: line[index + 1],
        level,
        isMajor,
        angleDeg: angle / RADIANS_PER_DEGREE,
      };
    });
  });
}
