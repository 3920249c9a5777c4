import type {Coordinates, DepthGrid, Rectangle} from '../../models/depthMap';
import {
  createProjection,
  getExtent,
  getPointDistanceM,
  interpolatePoint,
  type Point,
  type Projection,
} from '../../models/geometry';
import {isClosedKind, isLandKind} from '../../models/mapArea';
import {
  type ChartSource,
  DEFAULT_MIN_DEPTH_M,
  type Obstacle,
  type ObstacleHit,
} from '../../models/plan';
import {isInsideRing} from '../../models/polygon';
import type {Position} from '../../models/position';
import type {Task} from '../common/Task';
import {
  clipShoreline,
  closeRing,
  createBorder,
  toCoordinates,
} from './chart/areaBorders';
import {DepthRaster} from './chart/DepthRaster';
import {EdgeIndex} from './chart/EdgeIndex';
import {findRisks, RISKS} from './chart/findRisks';
import {scanRaster, SOURCES} from './chart/scanRaster';
import {traceShallows} from './chart/traceShallows';

const CHART_RADIUS_M = 5000;
/** Suspected land this near to drawn land or to a measured shallow is that obstacle. */
const CHARTED_LAND_M = 10;
const CHARTED_SHALLOW_M = 3;
const SHALLOW: Obstacle = {kind: 'shallow', areaIndex: null};

/** The depth map as the planner reads it; `sources` and `risks` have one entry per node of `raster`. */
export interface ChartDepths {
  raster: DepthRaster;
  sources: Uint8Array;
  risks: Uint8Array;
  minDepthM: number;
}

/** What limits the boat on one water, in metres around one origin. Immutable once `createChart` resolves. */
export class Chart {
  /** The edges of all obstacles, each with the water on its left. */
  readonly borders = new EdgeIndex<Obstacle>();
  /** The corners of a rectangle around each border and the depth map. */
  readonly extent: Point[] = [];
  /** Nothing is planned outside it. */
  readonly range: Rectangle;
  depths: ChartDepths | null = null;

  private readonly rings: {ring: Coordinates; obstacle: Obstacle}[] = [];

  constructor(
    readonly projection: Projection,
    centre: Position,
  ) {
    const {x, y} = projection.project(centre);
    this.range = {
      minX: x - CHART_RADIUS_M,
      minY: y - CHART_RADIUS_M,
      maxX: x + CHART_RADIUS_M,
      maxY: y + CHART_RADIUS_M,
    };
  }

  isInRange({x, y}: Point): boolean {
    const {minX, minY, maxX, maxY} = this.range;
    return x >= minX && x <= maxX && y >= minY && y <= maxY;
  }

  /** Land and no-go areas take precedence over a shallow. */
  findObstacleAt(position: Position): Obstacle | null {
    return this.findObstacleAtPoint(this.projection.project(position));
  }

  findObstacleAtPoint({x, y}: Point): Obstacle | null {
    const isShoreline = ({kind}: Obstacle): boolean => kind === 'shoreline';
    const around = this.rings
      .filter(({ring}) => isInsideRing(ring, x, y))
      .map(({obstacle}) => obstacle);
    const shoreline = this.rings.find(({obstacle}) => isShoreline(obstacle));
    if (shoreline && !around.some(isShoreline)) {
      return shoreline.obstacle;
    }
    const area = around.find(
      obstacle => obstacle !== SHALLOW && !isShoreline(obstacle),
    );
    // Deep water inside a shallow lies in two of its rings.
    const shallowCount = around.filter(obstacle => obstacle === SHALLOW).length;
    return area ?? (shallowCount % 2 === 1 ? SHALLOW : null);
  }

  /** Whether it is unmeasured, and the soundings around it suggest land or a shallow. */
  isSuspectAt(position: Position): boolean {
    return this.isSuspectAtPoint(this.projection.project(position));
  }

  isSuspectAtPoint({x, y}: Point): boolean {
    const {depths} = this;
    const node = depths?.raster.findNearestNode(x, y) ?? -1;
    return (
      depths?.risks[node] === RISKS.land &&
      depths.sources[node] === SOURCES.unsurveyed
    );
  }

  /** The first obstacle that the straight line enters, without clearance. Leaving one is no hit. */
  findObstacleAhead(from: Position, to: Position): ObstacleHit | null {
    const {project, unproject} = this.projection;
    const [start, end] = [project(from), project(to)];
    const entry = this.borders
      .listCrossings(start, end)
      .find(({isEntry}) => isEntry);
    if (!entry) {
      return null;
    }
    const {owner, distanceM} = entry;
    const fraction = distanceM / getPointDistanceM(start, end);
    const position = unproject(interpolatePoint(start, end, fraction));
    return {...owner, position, distanceM};
  }

  async addAreas(areas: ChartSource['areas'], task: Task): Promise<void> {
    const outlines = areas
      .map(({kind, corners}, areaIndex) => ({
        obstacle: {kind, areaIndex},
        border: createBorder(kind, corners.map(this.projection.project)),
      }))
      .filter(({border}) => border.length > 2);
    const shorelines = outlines
      .filter(({obstacle}) => obstacle.kind === 'shoreline')
      .map(({border}) => border);
    for (const {obstacle, border} of outlines) {
      await task.checkpoint();
      const others = shorelines.includes(border)
        ? shorelines.filter(other => other !== border)
        : [];
      for (const part of await clipShoreline(border, others, task)) {
        this.borders.addPolyline(part, obstacle);
      }
      if (isClosedKind(obstacle.kind)) {
        this.rings.push({ring: toCoordinates(border), obstacle});
      }
      this.extent.push(...getExtent(border));
    }
  }

  async addDepths(
    grid: DepthGrid,
    minDepthM: number,
    task: Task,
  ): Promise<void> {
    const raster = await DepthRaster.create(grid, task);
    const scan = await scanRaster(raster, minDepthM, task);
    for (const ring of await traceShallows(
      raster,
      scan.measuredShallowNodes,
      minDepthM,
      task,
    )) {
      await task.checkpoint();
      this.borders.addPolyline(closeRing(ring), SHALLOW);
      this.rings.push({ring: toCoordinates(ring), obstacle: SHALLOW});
    }
    const isLand = ({kind}: Obstacle): boolean =>
      kind !== 'shallow' && isLandKind(kind);
    const isShallow = ({kind}: Obstacle): boolean => kind === 'shallow';
    const isCharted = ({x, y}: Point): boolean =>
      this.borders.findEdgeWithin(x, y, CHARTED_LAND_M, isLand) !== null ||
      this.borders.findEdgeWithin(x, y, CHARTED_SHALLOW_M, isShallow) !== null;
    const risks = await findRisks(
      raster,
      scan,
      {minDepthM, isCharted, tiles: grid.tiles},
      task,
    );
    const {minX, minY, maxX, maxY} = raster.bounds;
    this.extent.push({x: minX, y: minY}, {x: maxX, y: maxY});
    this.depths = {raster, sources: scan.sources, risks, minDepthM};
  }
}

export async function createChart(
  {centre, areas, depthGrid, minDepthM = DEFAULT_MIN_DEPTH_M}: ChartSource,
  task: Task,
): Promise<Chart> {
  const chart = new Chart(
    createProjection(depthGrid?.origin ?? centre),
    centre,
  );
  await chart.addAreas(areas, task);
  if (depthGrid) {
    const {nodeSpacingM, tileNodeCount} = depthGrid;
    const tiles = depthGrid.tiles.filter(({firstColumn, firstRow}) =>
      [0, tileNodeCount].some(east =>
        [0, tileNodeCount].some(north =>
          chart.isInRange({
            x: (firstColumn + east) * nodeSpacingM,
            y: (firstRow + north) * nodeSpacingM,
          }),
        ),
      ),
    );
    if (tiles.length > 0) {
      await chart.addDepths({...depthGrid, tiles}, minDepthM, task);
    }
  }
  return chart;
}
