import simplify from 'simplify-js';

import type {MapLine, MapPolygon, MapShapes} from '../../adapters/map';
import {
  findBandIndex,
  isInRange,
  type DepthLayer,
} from '../../models/depthLayer';
import {
  toPoints,
  type Band,
  type Coordinates,
  type MapTile,
  type Rectangle,
} from '../../models/depthMap';
import {createProjection, getBounds, type Point} from '../../models/geometry';
import type {Bounds, Position} from '../../models/position';
import type {Task} from '../common/Task';

/** Each polygon and line of an online map is a native view. */
export const MAX_DEPTH_OBJECT_COUNT = 600;
const MAX_INTERPOLATED_OBJECT_COUNT = 200;
const TOLERANCE_DP = 1;
const MIN_SHAPE_SIZE_DP = 6;
const BORDER_TOLERANCE_M = 1e-3;

const simplifiedPaths = new WeakMap<
  Coordinates,
  {toleranceM: number; positions: Position[]}
>();

export interface VisibleArea {
  bounds: Bounds;
  metresPerDp: number;
}

function isOnBorder({x, y}: Point, rectangle: Rectangle): boolean {
  const {minX, maxX, minY, maxY} = rectangle;
  return Math.min(x - minX, maxX - x, y - minY, maxY - y) < BORDER_TOLERANCE_M;
}

/** Keeps the vertices on the tile's border, so that no gap opens between neighbouring tiles. */
function simplifyInTile(
  coordinates: Coordinates,
  rectangle: Rectangle,
  toleranceM: number,
): Point[] {
  const points = toPoints(coordinates);
  const simplified = [points[0]];
  let startIndex = 0;
  for (let index = 1; index < points.length; index++) {
    if (index === points.length - 1 || isOnBorder(points[index], rectangle)) {
      const section = points.slice(startIndex, index + 1);
      simplified.push(...simplify(section, toleranceM).slice(1));
      startIndex = index;
    }
  }
  return simplified;
}

function reachesDistance(coordinates: Coordinates, distanceM: number): boolean {
  return coordinates.some(
    (value, index) => Math.abs(value - coordinates[index % 2]) >= distanceM,
  );
}

/** Merges each `stride` bands into one, but never across the edge of the highlighted range. */
function mergeBands(
  {bands}: MapTile,
  {scale}: DepthLayer,
  stride: number,
): (Band & {color: string})[] {
  const getGroupStart = (index: number): number =>
    index % stride === 0 ||
    isInRange(scale.highlight, index) !== isInRange(scale.highlight, index - 1)
      ? index
      : getGroupStart(index - 1);
  const starts = bands.map(({level}) =>
    getGroupStart(findBandIndex(scale, level)),
  );
  return bands
    .map((band, index) => ({...band, color: scale.colors[starts[index]]}))
    .filter((_, index) => starts[index] !== starts[index - 1]);
}

interface TileShape {
  id: string;
  tile: MapTile;
  color: string;
  /** Order within the tile, which no other tile overlaps. */
  zIndex: number;
  /** A polygon's rings, or one polyline. */
  paths: Coordinates[];
}

/** The largest ones, when there are too many. */
function listInterpolatedPolygons(
  tiles: MapTile[],
  {interpolatedColor: color}: DepthLayer,
  minSizeM: number,
): TileShape[] {
  return tiles
    .flatMap(tile =>
      tile.interpolatedAreas.map((paths, index) => {
        const id = `${tile.key}/interpolated/${index}`;
        return {id, tile, color, zIndex: tile.bands.length, paths};
      }),
    )
    .filter(({paths}) => reachesDistance(paths[0], minSizeM))
    .sort((first, second) => second.paths[0].length - first.paths[0].length)
    .slice(0, MAX_INTERPOLATED_OBJECT_COUNT);
}

async function listPolygons(
  tiles: MapTile[],
  layer: DepthLayer,
  minSizeM: number,
  task: Task,
): Promise<TileShape[]> {
  const interpolated = listInterpolatedPolygons(tiles, layer, minSizeM);
  const maxCount = MAX_DEPTH_OBJECT_COUNT - interpolated.length;
  for (let stride = 1; ; stride++) {
    await task.checkpoint();
    const polygons = tiles.flatMap(tile =>
      mergeBands(tile, layer, stride).flatMap((band, bandIndex) =>
        band.polygons
          .map((paths, index) => {
            const id = `${tile.key}/band/${band.level}/${index}`;
            return {id, tile, color: band.color, zIndex: bandIndex, paths};
          })
          .filter(
            ({paths}) => bandIndex === 0 || reachesDistance(paths[0], minSizeM),
          ),
      ),
    );
    if (polygons.length <= maxCount || stride >= layer.scale.levels.length) {
      return [...polygons.slice(0, maxCount), ...interpolated];
    }
  }
}

function listContours(
  tiles: MapTile[],
  isMajor: boolean,
  color: string,
): TileShape[] {
  return tiles.flatMap(tile =>
    tile.contours
      .filter(contour => contour.isMajor === isMajor)
      .flatMap(({level, lines}) =>
        lines.map((line, index) => {
          const id = `${tile.key}/contour/${level}/${index}`;
          return {id, tile, color, zIndex: isMajor ? 1 : 0, paths: [line]};
        }),
      ),
  );
}

/**
 * The visible tiles as at most `MAX_DEPTH_OBJECT_COUNT` shapes. To fit, it
 * drops the minor contours, then the major ones, and then merges bands.
 */
export async function simplifyDepthLayer(
  layer: DepthLayer,
  {bounds, metresPerDp}: VisibleArea,
  task: Task,
): Promise<MapShapes> {
  const {project, unproject} = createProjection(layer.origin);
  const min = project({lat: bounds.south, lon: bounds.west});
  const max = project({lat: bounds.north, lon: bounds.east});
  const tiles = layer.tiles.filter(
    ({rectangle: {minX, maxX, minY, maxY}}) =>
      maxX >= min.x && minX <= max.x && maxY >= min.y && minY <= max.y,
  );
  // Whole powers of two let a pan, or a new tile while recording, reuse the other tiles' work.
  const toleranceM = 2 ** Math.floor(Math.log2(TOLERANCE_DP * metresPerDp));
  const toPositions = ({tile, paths}: TileShape): Position[][] =>
    paths.map(path => {
      let entry = simplifiedPaths.get(path);
      if (entry?.toleranceM !== toleranceM) {
        const points = simplifyInTile(path, tile.rectangle, toleranceM);
        entry = {toleranceM, positions: points.map(unproject)};
        simplifiedPaths.set(path, entry);
      }
      return entry.positions;
    });

  const minSizeM = MIN_SHAPE_SIZE_DP * metresPerDp;
  const polygons = await listPolygons(tiles, layer, minSizeM, task);
  const major = listContours(tiles, true, layer.majorContourColor);
  const minor = listContours(tiles, false, layer.minorContourColor);
  const contours = [[...minor, ...major], major].find(
    ({length}) => polygons.length + length <= MAX_DEPTH_OBJECT_COUNT,
  );

  const shapes: MapShapes = {polygons: [], lines: []};
  for (const shape of polygons) {
    await task.checkpoint();
    const [points, ...rings] = toPositions(shape);
    const holes = rings.filter(ring => ring.length >= 3);
    const {id, color, zIndex} = shape;
    if (points.length >= 3) {
      shapes.polygons.push({id, color, zIndex, points, holes});
    }
  }
  for (const shape of contours ?? []) {
    await task.checkpoint();
    const [points] = toPositions(shape);
    const {id, color, zIndex} = shape;
    shapes.lines.push({id, color, zIndex, points, widthDp: 1, dashDp: 0});
  }
  return shapes;
}

/** Drops the shapes that lie wholly outside `bounds`. */
export function filterVisibleShapes(
  {polygons, lines}: MapShapes,
  bounds: Bounds,
): MapShapes {
  const isVisible = ({points}: MapPolygon | MapLine): boolean => {
    const extent = getBounds(points);
    return (
      extent !== null &&
      extent.east >= bounds.west &&
      extent.west <= bounds.east &&
      extent.north >= bounds.south &&
      extent.south <= bounds.north
    );
  };
  return {polygons: polygons.filter(isVisible), lines: lines.filter(isVisible)};
}
