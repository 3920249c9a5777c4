import type {Coordinates, Polygon} from '../../../models/depthMap';
import {getSignedArea, isInsideRing} from '../../../models/polygon';
import type {Ring, VertexKind} from './RingTracer';

/** Puts each hole into the smallest outer ring around it. */
export function groupIntoPolygons(rings: Ring[]): Polygon[] {
  if (rings.length === 1) {
    return [[rings[0].coordinates]];
  }
  const measured = rings
    .map(({coordinates}) => ({coordinates, area: getSignedArea(coordinates)}))
    .sort((a, b) => a.area - b.area);
  const polygons = measured
    .filter(({area}) => area > 0)
    .map(({coordinates}) => [coordinates]);
  for (const {coordinates: hole} of measured.filter(({area}) => area < 0)) {
    polygons
      .find(([outer]) => isInsideRing(outer, hole[0], hole[1]))
      ?.push(hole);
  }
  return polygons;
}

/** The stretches of `ring` along vertices of `kind`, each extended to the outline where it ends there. */
export function extractLines(
  {coordinates, kinds}: Ring,
  kind: VertexKind,
): Coordinates[] {
  const start = kinds.findIndex(other => other !== kind);
  if (start === -1) {
    return [[...coordinates, coordinates[0], coordinates[1]]];
  }
  const lines: Coordinates[] = [];
  let line: Coordinates = [];
  let previous = start;
  for (let offset = 1; offset <= kinds.length; offset++) {
    const index = (start + offset) % kinds.length;
    if (kinds[index] === kind) {
      if (line.length === 0 && kinds[previous] === 'outline') {
        line.push(coordinates[2 * previous], coordinates[2 * previous + 1]);
      }
      line.push(coordinates[2 * index], coordinates[2 * index + 1]);
    } else if (line.length > 0) {
      if (kinds[index] === 'outline') {
        line.push(coordinates[2 * index], coordinates[2 * index + 1]);
      }
      lines.push(line);
      line = [];
    }
    previous = index;
  }
  return lines.filter(points => points.length >= 4);
}
