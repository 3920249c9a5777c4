import {range} from 'd3-array';

import type {MapLine, MapPolygon, MapShapes} from '../../../adapters/map';
import {createProjection, getBounds} from '../../../models/geometry';
import {
  isClosedKind,
  isLandKind,
  type AreaOutline,
  type MapAreaKind,
} from '../../../models/mapArea';
import {findCrossings} from '../../../models/polygon';
import type {Position} from '../../../models/position';
import type {MapColors} from '../../../stylesheets/mapColors';
import {getCorners} from './getCorners';
import {createCasedLine, createLine} from './shapes';

/** How far the land is drawn around a shoreline: about 10 km. */
const LAND_MARGIN_DEG = 0.1;
/** On an online map each hatch line is a native view. */
const MAX_HATCH_ROW_COUNT = 14;
const MIN_HATCH_SPACING_M = 4;
/** Hexadecimal alpha, through which an online map's paths and pictures stay readable. */
const ONLINE_FILL_ALPHA = '59';

export interface AreaLayers {
  /** Land and water, below the depth map. */
  chart: MapShapes;
  /** Islands, banks and what is forbidden, above it. */
  areas: MapShapes;
}

function createPolygon(
  id: string,
  points: Position[],
  color: string,
): MapPolygon {
  return {id, points, holes: [], color};
}

function getOutlinePath({kind, corners}: AreaOutline): Position[] {
  return isClosedKind(kind) && corners.length > 2
    ? [...corners, corners[0]]
    : corners;
}

function createLandCorners(shorelines: AreaOutline[]): Position[] {
  const [southWest, northEast] = getCorners(
    getBounds(shorelines.flatMap(({corners}) => corners)),
  );
  const south = southWest.lat - LAND_MARGIN_DEG;
  const west = southWest.lon - LAND_MARGIN_DEG;
  const north = northEast.lat + LAND_MARGIN_DEG;
  const east = northEast.lon + LAND_MARGIN_DEG;
  return [
    {lat: south, lon: west},
    {lat: south, lon: east},
    {lat: north, lon: east},
    {lat: north, lon: west},
  ];
}

/** Diagonal segments inside `corners`, which mark a no-go area without colour. */
function listHatchSegments(corners: Position[]): Position[][] {
  const {project, unproject} = createProjection(corners[0]);
  const rotated = corners.map(project).map(({x, y}) => ({
    x: (x + y) * Math.SQRT1_2,
    y: (y - x) * Math.SQRT1_2,
  }));
  const ring = rotated.flatMap(({x, y}) => [x, y]);
  const minY = Math.min(...rotated.map(({y}) => y));
  const maxY = Math.max(...rotated.map(({y}) => y));
  const spacingM = Math.max(
    MIN_HATCH_SPACING_M,
    (maxY - minY) / MAX_HATCH_ROW_COUNT,
  );
  return range(minY + spacingM / 2, maxY, spacingM).flatMap(y => {
    const ends = findCrossings(ring, y).map(x =>
      unproject({x: (x - y) * Math.SQRT1_2, y: (x + y) * Math.SQRT1_2}),
    );
    return range(0, ends.length, 2).map(index => ends.slice(index, index + 2));
  });
}

function createAreaLines(
  id: string,
  area: AreaOutline,
  colors: MapColors,
): MapLine[] {
  const path = getOutlinePath(area);
  if (isLandKind(area.kind)) {
    return [createLine(id, path, {color: colors.bank, widthDp: 1.5})];
  }
  const color = colors.exclusion;
  if (area.kind === 'exclusionLine') {
    return createCasedLine(id, path, {color, widthDp: 2.5, dashDp: 6}, colors);
  }
  return [
    ...listHatchSegments(area.corners).map((segment, index) =>
      createLine(`${id}/hatch/${index}`, segment, {color, widthDp: 1}),
    ),
    ...createCasedLine(id, path, {color, widthDp: 2}, colors),
  ];
}

export function createAreaLayers(
  areas: readonly AreaOutline[],
  colors: MapColors,
  isOnline: boolean,
): AreaLayers {
  const alpha = isOnline ? ONLINE_FILL_ALPHA : '';
  const fillAreas = (kind: MapAreaKind, color: string): MapPolygon[] =>
    areas
      .filter(area => area.kind === kind)
      .map(({corners}, index) =>
        createPolygon(`${kind}/${index}`, corners, color),
      );
  const shorelines = areas.filter(({kind}) => kind === 'shoreline');
  const land =
    shorelines.length > 0
      ? createPolygon(
          'land',
          createLandCorners(shorelines),
          colors.land + alpha,
        )
      : [];
  return {
    chart: {
      polygons: [land, fillAreas('shoreline', colors.water + alpha)].flat(),
      lines: [],
    },
    areas: {
      polygons: [
        ...fillAreas('island', colors.land + alpha),
        ...fillAreas('exclusionZone', colors.exclusionFill),
      ],
      lines: areas.flatMap((area, index) =>
        createAreaLines(`area/${index}`, area, colors),
      ),
    },
  };
}

/** The outline that is being marked. Its closing edge is dashed, since the next corner replaces it. */
export function createDraftShapes(
  {kind, corners}: AreaOutline,
  colors: MapColors,
): MapShapes {
  const style = {color: colors.route, widthDp: 2.5};
  const lines = createCasedLine('draft', corners, style, colors);
  if (!isClosedKind(kind) || corners.length < 3) {
    return {polygons: [], lines};
  }
  const closingEdge = [corners[corners.length - 1], corners[0]];
  return {
    // A fill would tint the whole depth map inside a shoreline.
    polygons:
      kind === 'shoreline'
        ? []
        : [createPolygon('draft', corners, colors.surveyArea)],
    lines: [
      ...lines,
      ...createCasedLine('closing', closingEdge, {...style, dashDp: 5}, colors),
    ],
  };
}
