import {
  type Contour,
  type ContourScale,
  listLevels,
  type MapTile,
  type Polygon,
  type Rectangle,
} from '../../../models/depthMap';
import {
  COVERAGE_PER_M,
  type Field,
  getTileKey,
  getTileRectangle,
} from '../surface/grid';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {createLabelCandidates} from './createLabelCandidates';
import {extractLines, groupIntoPolygons} from './rings';
import {RingTracer} from './RingTracer';

export interface ContourOptions extends ContourScale {
  /** Added to each value. What then lies below 0 belongs to the first band. */
  valueOffset: number;
}

/** Keeps the rounding of two nearly equal edges from leaving slivers between them. */
const MIN_INTERPOLATED_WIDTH = 0.5 * COVERAGE_PER_M;

function traceInterpolatedAreas(field: Field, rectangle: Rectangle): Polygon[] {
  const {values, coverage, measuredCoverage} = field;
  const interpolated = new Int8Array(coverage.length);
  for (let node = 0; node < coverage.length; node++) {
    const painted = coverage[node];
    const unmeasured = -MIN_INTERPOLATED_WIDTH - measuredCoverage[node];
    interpolated[node] = painted < unmeasured ? painted : unmeasured;
  }
  const [rings] = new RingTracer(
    {values, coverage: interpolated},
    rectangle,
    [0],
    1,
  ).traceRings();
  return groupIntoPolygons(rings);
}

/** Turns a tile's nodes into drawable geometry. */
export function buildContourTile(
  {address, field, minValue, maxValue, hasInterpolatedNodes}: SurfaceTile,
  {interval, majorStep, valueOffset}: ContourOptions,
): MapTile {
  const rectangle = getTileRectangle(address);
  const levels = listLevels(
    Math.max(0, minValue + valueOffset),
    Math.max(0, maxValue + valueOffset),
    interval,
  );
  const rings = new RingTracer(
    field,
    rectangle,
    levels.map(level => level - valueOffset),
    interval,
  ).traceRings();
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
    interpolatedAreas: hasInterpolatedNodes
      ? traceInterpolatedAreas(field, rectangle)
      : [],
    nodes: field.values,
    interpolatedNodes: hasInterpolatedNodes
      ? field.coverage.map((painted, node) =>
          painted > 0 && field.measuredCoverage[node] < -MIN_INTERPOLATED_WIDTH
            ? 1
            : 0,
        )
      : null,
  };
}
