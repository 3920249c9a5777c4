import {shallow} from 'zustand/vanilla/shallow';

import {
  chooseDepthScale,
  type DepthGrid,
  type DepthMap,
  HARDNESS_SCALE,
  listLevels,
  type MapDepth,
  type Rectangle,
} from '../../models/depthMap';
import {createProjection, type Projection} from '../../models/geometry';
import type {AreaOutline} from '../../models/mapArea';
import {clamp} from '../../models/math';
import type {Bounds, Position} from '../../models/position';
import type {DepthUnit} from '../../models/settings';
import type {ScanLevels} from '../../models/waterLevel';
import {ContourCache} from './contours/ContourCache';
import type {ReducedScan} from './levels/estimateLevels';
import {scaleProgress} from './steps';
import {
  getDistanceToAreaM,
  type SurfaceSummary,
  summarizeSurface,
} from './summarizeSurface';
import {NODE_SPACING_M, TILE_NODE_COUNT} from './surface/grid';
import {createShore} from './surface/Shore';
import {Surface, type SurfaceScan} from './surface/Surface';
import type {SurfaceTile} from './surface/SurfaceTile';

/** A band excludes its upper limit. */
const MAX_BAND_FRACTION = 0.99;
/** A tap is moved into the band that is drawn there, unless that would falsify it by more. */
const MAX_BAND_CORRECTION_M = 0.08;
/** Farther from its origin, the projection distorts a map. */
const MAX_ORIGIN_DISTANCE_M = 50_000;

export interface DrawOptions {
  depthUnit: DepthUnit;
  includeHardness: boolean;
  /** The water level to show depths at, above the reference level. */
  levelM: number;
}

function toBounds(area: Rectangle, {unproject}: Projection): Bounds {
  const southWest = unproject({x: area.minX, y: area.minY});
  const northEast = unproject({x: area.maxX, y: area.maxY});
  return {
    south: southWest.lat,
    west: southWest.lon,
    north: northEast.lat,
    east: northEast.lon,
  };
}

export function toSurfaceScans(
  scans: ReducedScan[],
  levels: ScanLevels,
): SurfaceScan[] {
  return scans.map(scan => ({
    key: `${scan.id}:${scan.frameCount}`,
    cells: scan.cells,
    depthOffsetM: scan.transducerOffsetM - levels[scan.id].levelM,
  }));
}

/**
 * Builds one depth map from reduced scans, incrementally. It does no I/O and sets no
 * timer; its generators yield their progress in [0, 1] after each short step.
 */
export class DepthMapBuilder {
  readonly depth = new Surface('depth');
  readonly hardness = new Surface('hardness');
  /** Null when nothing is painted. */
  summary: SurfaceSummary | null = null;

  private readonly projection: Projection;
  private readonly depthContours = new ContourCache();
  private readonly hardnessContours = new ContourCache();
  private lastDrawn: {inputs: unknown[]; map: DepthMap} | null = null;

  constructor(readonly origin: Position) {
    this.projection = createProjection(origin);
  }

  /** The next update clips the map to these shorelines and islands. `key` must change with them. */
  setShore(key: string, outlines: readonly AreaOutline[]): void {
    if (key !== this.depth.shore.key) {
      const shore = createShore(key, outlines, this.projection);
      this.depth.shore = shore;
      this.hardness.shore = shore;
    }
  }

  /** Rebuilds the tiles whose scans, offsets or shore changed. */
  *update(
    scans: ReducedScan[],
    levels: ScanLevels,
    includeHardness: boolean,
  ): Generator<number> {
    const surfaceScans = toSurfaceScans(scans, levels);
    const depthShare = includeHardness ? 0.5 : 1;
    yield* scaleProgress(this.depth.update(surfaceScans), 0, depthShare);
    if (includeHardness) {
      yield* scaleProgress(this.hardness.update(surfaceScans), depthShare, 1);
    } else {
      this.hardness.tiles.clear();
    }
    this.summary = summarizeSurface(
      this.depth.listSmoothedTiles(),
      scans.some(({cells}) =>
        [...cells.values()].some(tile => tile.hasAttribute),
      ),
    );
  }

  /** Contours the tiles that changed. Returns the last map when none did, and null when nothing is painted. */
  *draw({
    depthUnit,
    includeHardness,
    levelM,
  }: DrawOptions): Generator<number, DepthMap | null> {
    const {summary, projection} = this;
    if (!summary) {
      return null;
    }
    const minDepthM = Math.max(0, summary.minDepthM + levelM);
    const maxDepthM = Math.max(0, summary.maxDepthM + levelM);
    const scale = chooseDepthScale(maxDepthM - minDepthM, depthUnit);
    const tiles = yield* this.depthContours.getTiles(
      this.depth.listSmoothedTiles(),
      {...scale, valueOffset: levelM},
    );
    const hardnessTiles = includeHardness
      ? yield* this.hardnessContours.getTiles(
          this.hardness.listSmoothedTiles(),
          {...HARDNESS_SCALE, valueOffset: 0},
        )
      : [];
    const inputs = [JSON.stringify(summary), ...tiles, ...hardnessTiles];
    if (this.lastDrawn && shallow(this.lastDrawn.inputs, inputs)) {
      return this.lastDrawn.map;
    }
    const map = {
      origin: this.origin,
      bounds: toBounds(summary.paintedArea, projection),
      tiles,
      hardnessTiles,
      hasHardness: summary.hasHardness,
      levelM,
      intervalM: scale.interval,
      majorStep: scale.majorStep,
      levelsM: listLevels(minDepthM, maxDepthM, scale.interval),
      areaM2: summary.areaM2,
      deepestPoint: {
        ...projection.unproject(summary.deepestPoint),
        depthM: maxDepthM,
      },
    };
    this.lastDrawn = {inputs, map};
    return map;
  }

  /** Null unless the map is far from its origin, as after the removal of a first scan from another lake. */
  findCloserOrigin(): Position | null {
    if (!this.summary) {
      return null;
    }
    return getDistanceToAreaM(this.summary.paintedArea, {x: 0, y: 0}) >
      MAX_ORIGIN_DISTANCE_M
      ? this.projection.unproject(this.summary.deepestPoint)
      : null;
  }

  /** What a tap reads on a drawn map; null where it is unpainted. It triangulates, which takes about a millisecond. */
  getDepth(
    position: Position,
    {intervalM, levelM}: Pick<DepthMap, 'intervalM' | 'levelM'>,
  ): MapDepth | null {
    const drawnDepth = this.getGridDepth(position, levelM);
    if (!drawnDepth) {
      return null;
    }
    const exactM =
      this.depth.getExactValue(this.projection.project(position)) + levelM;
    if (Number.isNaN(exactM)) {
      return drawnDepth;
    }
    const bandM = Math.floor(drawnDepth.depthM / intervalM) * intervalM;
    const inBandM = clamp(exactM, bandM, bandM + MAX_BAND_FRACTION * intervalM);
    const depthM =
      Math.abs(inBandM - exactM) <= MAX_BAND_CORRECTION_M ? inBandM : exactM;
    return {...drawnDepth, depthM: Math.max(0, depthM)};
  }

  /** The depth on the drawn 3 m grid at any water level, which rounds off a narrow crest. Null where unpainted. */
  getGridDepth(position: Position, levelM: number): MapDepth | null {
    const sample = this.depth.getDrawnSample(this.projection.project(position));
    return (
      sample && {
        depthM: Math.max(0, sample.value + levelM),
        isMeasured: sample.isMeasured,
      }
    );
  }

  /** The smoothed depths that the contours are traced from. */
  listDrawnTiles(): SurfaceTile[] {
    return this.depth.listSmoothedTiles();
  }

  /** A snapshot, which later updates do not change. */
  getDepthGrid(levelM: number): DepthGrid {
    return {
      origin: this.origin,
      nodeSpacingM: NODE_SPACING_M,
      tileNodeCount: TILE_NODE_COUNT,
      tiles: [...this.depth.tiles.values()].map(
        ({address, raster, hazards}) => ({
          firstColumn: address.column * TILE_NODE_COUNT,
          firstRow: address.row * TILE_NODE_COUNT,
          ...raster,
          ...hazards,
        }),
      ),
      levelM,
    };
  }

  /** Null where the hardness overlay is unpainted or has not been built. */
  getHardness(position: Position): number | null {
    const point = this.projection.project(position);
    return this.hardness.getDrawnSample(point)?.value ?? null;
  }
}
