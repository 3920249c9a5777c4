import {
  type Contour,
  type ContourScale,
  listLevels,
  type MapTile,
  type Rectangle,
} from '../../../models/depthMap';
import {
  COVERAGE_PER_M,
  type Field,
  getTileKey,
  getTileRectangle,
} from '../surface/grid';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {classifyField, classifyMask} from './bandGrid';
import {createLabelCandidates} from './createLabelCandidates';
import {extractLines, groupIntoPolygons} from './rings';
import {RingTracer} from './RingTracer';

export interface ContourOptions extends ContourScale {
  /** Added to each value. What then lies below 0 belongs to the first band. */
  valueOffset: number;
}

/** Keeps the rounding of two nearly equal edges from leaving slivers between them. */
const MIN_INTERPOLATED_WIDTH = 0.5 * COVERAGE_PER_M;

function traceInterpolatedAreas(
  {values, coverage, measuredCoverage}: Field,
  rectangle: Rectangle,
): Pick<MapTile, 'interpolatedAreas' | 'interpolatedNodes'> {
  const interpolatedNodes = new Int8Array(coverage.length);
  for (let node = 0, count = coverage.length; node < count; node++) {
    if (
      coverage[node] > 0 &&
      measuredCoverage[node] < -MIN_INTERPOLATED_WIDTH
    ) {
      interpolatedNodes[node] = 1;
    }
  }
  const getCoverage = (node: number): number =>
    Math.min(coverage[node], -MIN_INTERPOLATED_WIDTH - measuredCoverage[node]);
  const [rings] = new RingTracer(
    classifyMask(interpolatedNodes),
    {values, getCoverage},
    rectangle,
    [0],
  ).traceRings();
  return {interpolatedAreas: groupIntoPolygons(rings), interpolatedNodes};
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
  const fieldLevels = levels.map(level => level - valueOffset);
  const rings = new RingTracer(
    classifyField(field, fieldLevels, interval),
    {values: field.values, getCoverage: node => field.coverage[node]},
    rectangle,
    fieldLevels,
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
    nodes: field.values,
    ...(hasInterpolatedNodes
      ? traceInterpolatedAreas(field, rectangle)
      : {interpolatedAreas: [], interpolatedNodes: null}),
  };
}
