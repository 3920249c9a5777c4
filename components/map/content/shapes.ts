import {range} from 'd3-array';

import type {MapLine, MapShapes} from '../../../adapters/map';
import {NO_SHAPES} from '../../../adapters/mapContent';
import {getBandColor, type BandScale} from '../../../models/depthLayer';
import {createProjection} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import type {TrackPoint} from '../../../models/scanSeries';
import type {MapColors} from '../../../stylesheets/mapColors';

/** A polyline has one colour, and on an online map each one is a native view. */
const MAX_TRACK_SECTION_COUNT = 200;
/** The trail is redrawn with each fix; its points are at least a metre apart. */
const MAX_TRAIL_POINT_COUNT = 600;
const RING_VERTEX_COUNT = 96;
const CASING_WIDTH_DP = 2;

export function createLine(
  id: string,
  points: readonly Position[],
  style: Pick<MapLine, 'color' | 'widthDp'> & {dashDp?: number},
): MapLine {
  const positions = points.map(({lat, lon}) => ({lat, lon}));
  return {id, points: positions, dashDp: 0, ...style};
}

/** A line on a wider one in the outline colour, which shows on any band. */
export function createCasedLine(
  id: string,
  points: readonly Position[],
  style: Parameters<typeof createLine>[2],
  colors: MapColors,
): MapLine[] {
  const casing = {
    color: colors.outline,
    widthDp: style.widthDp + CASING_WIDTH_DP,
  };
  return points.length < 2
    ? []
    : [
        createLine(`${id}/casing`, points, casing),
        createLine(id, points, style),
      ];
}

export function createRouteShapes(
  waypoints: readonly Position[],
  colors: MapColors,
): MapShapes {
  const style = {color: colors.route, widthDp: 3};
  return {
    polygons: [],
    lines: createCasedLine('route', waypoints, style, colors),
  };
}

export function createSurveyShapes(
  corners: readonly Position[],
  colors: MapColors,
): MapShapes {
  if (corners.length < 2) {
    return NO_SHAPES;
  }
  const border = createLine('area/border', [...corners, corners[0]], {
    color: colors.route,
    widthDp: 1.5,
    dashDp: 5,
  });
  const area = {
    id: 'area',
    points: border.points,
    holes: [],
    color: colors.surveyArea,
  };
  return {
    polygons: corners.length > 2 ? [area] : [],
    lines: [border],
  };
}

export function createTrailShapes(
  trail: readonly Position[],
  colors: MapColors,
): MapShapes {
  const style = {color: colors.boat, widthDp: 2};
  return {
    polygons: [],
    lines: createCasedLine(
      'trail',
      trail.slice(-MAX_TRAIL_POINT_COUNT),
      style,
      colors,
    ),
  };
}

export function createRingShapes(
  centre: Position,
  radiiM: number[],
  colors: MapColors,
): MapShapes {
  const {unproject} = createProjection(centre);
  const lines = radiiM.map(radiusM => {
    const points = range(RING_VERTEX_COUNT + 1).map(index => {
      const angle = (2 * Math.PI * index) / RING_VERTEX_COUNT;
      return unproject({
        x: radiusM * Math.cos(angle),
        y: radiusM * Math.sin(angle),
      });
    });
    const style = {color: colors.rangeRing, widthDp: 1, dashDp: 4};
    return createLine(`ring/${radiusM}`, points, style);
  });
  return {polygons: [], lines};
}

/** `depthOffsetM` brings the scan's raw depths to the level that `scale` uses. */
export function createTrackShapes(
  track: readonly TrackPoint[],
  {
    scale,
    depthOffsetM,
    maxSectionCount = MAX_TRACK_SECTION_COUNT,
  }: {scale: BandScale | null; depthOffsetM: number; maxSectionCount?: number},
  colors: MapColors,
): MapShapes {
  if (track.length < 2) {
    return NO_SHAPES;
  }
  const getColor = ({depthM}: TrackPoint): string =>
    scale && depthM !== null
      ? getBandColor(scale, depthM + depthOffsetM)
      : colors.staleBoat;
  const minSectionLength = Math.ceil(track.length / maxSectionCount);
  const lines = [
    createLine('track/casing', track, {
      color: colors.trackCasing,
      widthDp: 5.5,
    }),
  ];
  let startIndex = 0;
  for (let index = 1; index < track.length; index++) {
    const color = getColor(track[startIndex]);
    const isSectionEnd =
      index - startIndex >= minSectionLength &&
      getColor(track[index]) !== color;
    if (isSectionEnd || index === track.length - 1) {
      const points = track.slice(startIndex, index + 1);
      lines.push(createLine(`track/${index}`, points, {color, widthDp: 3.5}));
      startIndex = index;
    }
  }
  return {polygons: [], lines};
}
