import {findBandIndex} from '../../models/depthLayer';
import {type DepthMap, toPoints} from '../../models/depthMap';
import {createProjection, getBounds, type Point} from '../../models/geometry';
import type {AreaOutline, MapAreaKind} from '../../models/mapArea';
import type {Bounds, Position} from '../../models/position';
import {Task} from '../common/Task';

/** Coordinates are whole units of a box with this longer side, which bounds the paths' length. */
const THUMBNAIL_SIZE = 500;
/** Gives a single spot a box. */
const MIN_EXTENT_M = 40;

/** A water as SVG paths, north up. */
export interface Thumbnail {
  width: number;
  height: number;
  shorelinePath: string;
  islandPath: string;
  /** From shallow to deep, in painting order. */
  bandPaths: string[];
  spots: Point[];
}

interface Frame {
  width: number;
  height: number;
  toPoint(position: Position): Point;
}

function createFrame({north, south, east, west}: Bounds): Frame {
  const {project} = createProjection({
    lat: (north + south) / 2,
    lon: (east + west) / 2,
  });
  const corner = project({lat: north, lon: east});
  const widthM = Math.max(MIN_EXTENT_M, 2 * corner.x);
  const heightM = Math.max(MIN_EXTENT_M, 2 * corner.y);
  const scale = THUMBNAIL_SIZE / Math.max(widthM, heightM);
  return {
    width: widthM * scale,
    height: heightM * scale,
    toPoint: position => {
      const {x, y} = project(position);
      return {
        x: Math.round((widthM / 2 + x) * scale),
        y: Math.round((heightM / 2 - y) * scale),
      };
    },
  };
}

function describeRing(ring: readonly Position[], {toPoint}: Frame): string {
  const points = ring
    .map(toPoint)
    .map(({x, y}) => `${x} ${y}`)
    .filter((point, index, all) => point !== all[index - 1]);
  return points.length < 3 ? '' : `M${points.join(' ')}Z`;
}

/** One path holds a band's polygons from all tiles, so that antialiasing shows no tile border. */
async function describeBands(map: DepthMap, frame: Frame): Promise<string[]> {
  const task = new Task();
  const {unproject} = createProjection(map.origin);
  const paths = map.levelsM.map(() => '');
  const scale = {levels: map.levelsM, interval: map.intervalM};
  for (const {level, polygons} of map.tiles.flatMap(tile => tile.bands)) {
    await task.checkpoint();
    paths[findBandIndex(scale, level)] += polygons
      .flat()
      .map(ring => describeRing(toPoints(ring).map(unproject), frame))
      .join('');
  }
  return paths;
}

/** Null when there is nothing to draw. */
export async function createThumbnail(
  map: DepthMap | null,
  areas: readonly AreaOutline[],
  spots: readonly Position[],
): Promise<Thumbnail | null> {
  const listRings = (kind: MapAreaKind): Position[][] =>
    areas.filter(area => area.kind === kind).map(area => area.corners);
  const mapCorners = map
    ? [
        {lat: map.bounds.south, lon: map.bounds.west},
        {lat: map.bounds.north, lon: map.bounds.east},
      ]
    : [];
  const bounds = getBounds([
    ...mapCorners,
    ...listRings('shoreline').flat(),
    ...spots,
  ]);
  if (!bounds) {
    return null;
  }
  const frame = createFrame(bounds);
  const describeAreas = (kind: MapAreaKind): string =>
    listRings(kind)
      .map(ring => describeRing(ring, frame))
      .join('');
  return {
    width: frame.width,
    height: frame.height,
    shorelinePath: describeAreas('shoreline'),
    islandPath: describeAreas('island'),
    bandPaths: map ? await describeBands(map, frame) : [],
    spots: spots.map(frame.toPoint),
  };
}
