import {greatest, median, min, sum} from 'd3-array';

import {
  chooseDepthScale,
  type DepthMap,
  HARDNESS_LEVELS,
  HARDNESS_SCALE,
  listLevels,
} from '../../models/depthMap';
import {createProjection, type Projection} from '../../models/geometry';
import {clamp} from '../../models/math';
import type {Bounds, Position} from '../../models/position';
import type {DepthUnit} from '../../models/settings';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../models/soundings';
import {ContourCache} from './contours/ContourCache';
import type {Sample} from './filters/Sample';
import {ScanFilter} from './filters/ScanFilter';
import {
  createEmptyRectangle,
  includePoint,
  NODE_SPACING_M,
} from './surface/grid';
import {Surface} from './surface/Surface';
import type {SurfaceTile} from './surface/SurfaceTile';

/** Keeps a hardness of 1 inside the last band. */
const MAX_HARDNESS = HARDNESS_LEVELS.length * HARDNESS_SCALE.interval - 1e-3;
const MIN_DEPTH_M = 0.01;
const ORIGIN_SOUNDING_COUNT = 200;

/** Takes one scan's soundings, in order. */
export interface ScanInput {
  add(soundings: Soundings): void;
  finish(): void;
}

export interface BuildOptions {
  depthUnit: DepthUnit;
  includeHardness: boolean;
}

/** A median, so that a wild first fix cannot distort the projection. */
function findOrigin({lat, lon}: Soundings): Position | null {
  const start = lat.findIndex(value => !Number.isNaN(value));
  if (start === -1) {
    return null;
  }
  const getMedian = (values: Float64Array): number =>
    median(values.subarray(start, start + ORIGIN_SOUNDING_COUNT)) ??
    values[start];
  return {lat: getMedian(lat), lon: getMedian(lon)};
}

function getPaintedBounds(
  tiles: SurfaceTile[],
  projection: Projection,
): Bounds {
  const bounds = createEmptyRectangle();
  for (const {paintedArea} of tiles) {
    includePoint(bounds, paintedArea.minX, paintedArea.minY);
    includePoint(bounds, paintedArea.maxX, paintedArea.maxY);
  }
  const southWest = projection.unproject({x: bounds.minX, y: bounds.minY});
  const northEast = projection.unproject({x: bounds.maxX, y: bounds.maxY});
  return {
    south: southWest.lat,
    west: southWest.lon,
    north: northEast.lat,
    east: northEast.lon,
  };
}

/** Maps the progress of `steps` onto the range from `start` to `end`. */
function* scaleProgress<Result>(
  steps: Generator<number, Result>,
  start: number,
  end: number,
): Generator<number, Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield start + (end - start) * step.value;
  }
  return step.value;
}

/** Builds one depth map from soundings, incrementally. It does no I/O and sets no timer. */
export class DepthMapBuilder {
  private projection: Projection | null = null;
  /** Of the last build. */
  private intervalM = 1;
  private readonly depth = new Surface();
  private readonly hardness = new Surface();
  private readonly depthContours = new ContourCache();
  private readonly hardnessContours = new ContourCache();

  /** `depthOffsetM` is added to each of the scan's depths. */
  addScan(depthOffsetM: number, {isRecording = false} = {}): ScanInput {
    const filter = new ScanFilter(
      sample => this.addSample(sample, depthOffsetM),
      isRecording,
    );
    return {
      add: soundings => this.projectSoundings(soundings, filter),
      finish: () => filter.finish(),
    };
  }

  /**
   * Rebuilds what changed since the last build, yielding its progress in [0, 1]
   * after each short step. Returns null when nothing is painted. Add no
   * soundings while it runs.
   */
  *build(options: BuildOptions): Generator<number, DepthMap | null> {
    yield* scaleProgress(this.depth.update(), 0, 0.7);
    const {projection} = this;
    const surfaceTiles = [...this.depth.tiles.values()];
    const deepestTile = greatest(surfaceTiles, tile => tile.maxValue);
    if (!projection || !deepestTile) {
      return null;
    }

    const maxDepthM = deepestTile.maxValue;
    const minDepthM = min(surfaceTiles, tile => tile.minValue) ?? maxDepthM;
    const scale = chooseDepthScale(maxDepthM - minDepthM, options.depthUnit);
    const tiles = yield* scaleProgress(
      this.depthContours.getTiles(this.depth, scale),
      0.7,
      0.9,
    );
    this.intervalM = scale.interval;
    return {
      origin: projection.origin,
      bounds: getPaintedBounds(surfaceTiles, projection),
      tiles,
      hardnessTiles: options.includeHardness
        ? yield* scaleProgress(this.buildHardness(), 0.9, 1)
        : [],
      hasHardness: !this.hardness.cells.isEmpty,
      intervalM: scale.interval,
      levelsM: listLevels(minDepthM, maxDepthM, scale.interval),
      areaM2:
        sum(surfaceTiles, tile => tile.paintedNodeCount) * NODE_SPACING_M ** 2,
      deepestPoint: {
        ...projection.unproject(deepestTile.maxPoint),
        depthM: maxDepthM,
      },
    };
  }

  /** Null where the map is unpainted. */
  getDepthM(position: Position): number | null {
    return (
      this.projection &&
      this.depth.getValue(this.projection.project(position), this.intervalM)
    );
  }

  /** Null where the hardness overlay is unpainted or has not been built. */
  getHardness(position: Position): number | null {
    return (
      this.projection &&
      this.hardness.getValue(
        this.projection.project(position),
        HARDNESS_SCALE.interval,
      )
    );
  }

  private *buildHardness(): Generator<number, DepthMap['hardnessTiles']> {
    yield* scaleProgress(this.hardness.update(), 0, 0.8);
    return yield* scaleProgress(
      this.hardnessContours.getTiles(this.hardness, HARDNESS_SCALE),
      0.8,
      1,
    );
  }

  private projectSoundings(soundings: Soundings, filter: ScanFilter): void {
    if (!this.projection) {
      const origin = findOrigin(soundings);
      if (!origin) {
        return;
      }
      this.projection = createProjection(origin);
    }
    const {project} = this.projection;
    const {count, lat, lon, timeMs, depthM, hardness} = soundings;
    for (let start = 0; start < count; start += SOUNDING_BATCH_SIZE) {
      const end = Math.min(count, start + SOUNDING_BATCH_SIZE);
      const samples: Sample[] = [];
      for (let index = start; index < end; index++) {
        const {x, y} = project({lat: lat[index], lon: lon[index]});
        samples.push({
          x,
          y,
          timeMs: timeMs[index],
          depthM: depthM[index],
          hardness: hardness[index],
        });
      }
      filter.addBatch(samples);
    }
  }

  private addSample(sample: Sample, depthOffsetM: number): void {
    const {x, y, hardness} = sample;
    // A margin sounded in a flood may lie above the reference level.
    const depthM = Math.max(MIN_DEPTH_M, sample.depthM + depthOffsetM);
    this.depth.cells.add(x, y, depthM, depthM);
    if (hardness >= 0) {
      this.hardness.cells.add(
        x,
        y,
        clamp(hardness, 1e-3, MAX_HARDNESS),
        depthM,
      );
    }
  }
}
