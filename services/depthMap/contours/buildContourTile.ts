import {
  type Contour,
  type ContourScale,
  listLevels,
  type MapTile,
} from '../../../models/depthMap';
import {getTileKey, getTileRectangle} from '../surface/grid';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {createLabelCandidates} from './createLabelCandidates';
import {extractLines, groupIntoPolygons} from './rings';
import {RingTracer} from './RingTracer';

/** Turns a tile's nodes into drawable geometry. */
export function buildContourTile(
  {address, field, minValue, maxValue}: SurfaceTile,
  {interval, majorStep}: ContourScale,
): MapTile {
  const rectangle = getTileRectangle(address);
  const levels = listLevels(minValue, maxValue, interval);
  const rings = new RingTracer(field, rectangle, levels, interval).traceRings();
  const contours = levels
    .map((level, index): Contour => ({
      level,
      isMajor: Math.round(level / interval) % majorStep === 0,
      lines: rings[index].flatMap(ring => extractLines(ring, 'contour')),
    }))
    .filter(({lines}) => lines.length > 0);
  // The first band covers the tile's whole painted area.
  const outlines = rings[0].flatMap(ring => extractLines(ring, 'outline'));
  return {
    key: getTileKey(address),
    rectangle,
    bands: levels.map((level, index) => ({
      level,
      polygons: groupIntoPolygons(rings[index]),
    })),
    contours,
    outlines,
    labels: createLabelCandidates(contours, outlines),
  };
}
