import {sort, sum} from 'd3-array';

import {createProjection} from '../../models/geometry';
import type {AreaOutline} from '../../models/mapArea';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import {hasTypedLevel} from '../../models/waterLevel';
import type {Task} from '../common/Task';
import type {ScanLibrary} from '../scans/ScanLibrary';
import type {CacheFiles} from './cache/CacheFiles';
import {encodeCacheFile} from './cache/cacheFormat';
import {CellCache} from './cache/CellCache';
import {type CacheIndex, type MapState, TileCache} from './cache/TileCache';
import {DepthMapBuilder} from './DepthMapBuilder';
import {estimateLevels, type ReducedScan} from './levels/estimateLevels';
import {runSteps} from './steps';
import {getTileAddress, getTileKey} from './surface/grid';
import {WaterCells} from './WaterCells';

/** A recording's level is estimated again each time that it has grown by this factor. */
const LEVEL_GROWTH_FACTOR = 1.25;

/** Changes with everything in the scans' rows that a map depends on. */
export function getScansKey(scans: Scan[]): string {
  return JSON.stringify(
    scans.map(scan => [
      scan.id,
      scan.frameCount,
      scan.startedAt,
      scan.endedAt,
      scan.transducerOffsetM,
      hasTypedLevel(scan) ? scan.levelOffsetM : null,
    ]),
  );
}

/** Changes with the outlines, and is short enough to be stored with each tile. */
export function getShoreKey(outlines: readonly AreaOutline[]): string {
  const shapes = outlines.map(({kind, corners}) => [kind, corners]);
  return shapes.length === 0 ? '' : `${encodeCacheFile(shapes).checksum}/`;
}

function getRecordedSize(scans: ReducedScan[]): number {
  return sum(
    scans.filter(scan => scan.endedAt === null),
    scan => sum(scan.cells.values(), tile => tile.records.length),
  );
}

/** One water's builder, together with the disk cache that restores and stores it. */
export class CachedMapBuilder {
  readonly builder: DepthMapBuilder;
  readonly cells: WaterCells;
  state: MapState = {
    scansKey: null,
    shoreKey: '',
    includesHardness: false,
    levels: {},
  };

  private readonly cellCache: CellCache;
  private readonly tileCache: TileCache;
  /** What `state.levels` were estimated from. */
  private levelInput = {scansKey: '', recordedSize: 0};

  constructor(
    origin: Position,
    scanLibrary: Pick<ScanLibrary, 'open'>,
    private readonly files: CacheFiles,
  ) {
    this.cellCache = new CellCache(files);
    this.tileCache = new TileCache(files);
    this.builder = new DepthMapBuilder(origin);
    this.cells = new WaterCells(origin, scanLibrary, this.cellCache);
  }

  /** Reads the cached tiles, those nearest to `focus` first, and awaits `onTile` after each. */
  async restore(
    {tiles, summary, scansKey, shoreKey, levels, includesHardness}: CacheIndex,
    options: {includeHardness: boolean; focus: Position | null},
    onTile: () => Promise<void>,
  ): Promise<void> {
    const {builder} = this;
    const {origin} = builder;
    const {x, y} = createProjection(origin).project(options.focus ?? origin);
    const focus = getTileAddress(x, y);
    const entries = sort(
      tiles.filter(
        tile => options.includeHardness || tile.quantity === 'depth',
      ),
      ({address}) =>
        Math.hypot(address.column - focus.column, address.row - focus.row),
    );
    builder.summary = summary;
    this.state = {
      scansKey,
      shoreKey,
      levels,
      includesHardness: includesHardness && options.includeHardness,
    };
    for (const entry of entries) {
      const tile = await this.tileCache.readTile(entry);
      const surface =
        entry.quantity === 'depth' ? builder.depth : builder.hardness;
      if (tile) {
        surface.tiles.set(getTileKey(tile.address), tile);
      } else {
        surface.invalidateTile(entry.address);
        this.state.scansKey = null;
      }
      await onTile();
    }
  }

  /** Builds from the cells that have been read. `scansKey` is null while those are not all. */
  async build(
    scans: Scan[],
    {scansKey, includesHardness}: Omit<MapState, 'levels' | 'shoreKey'>,
    onStep: (progress: number) => Promise<void>,
  ): Promise<void> {
    const reducedScans = this.cells.listReducedScans(scans);
    const recordedSize = getRecordedSize(reducedScans);
    let {levels} = this.state;
    if (
      scansKey !== this.levelInput.scansKey ||
      recordedSize > LEVEL_GROWTH_FACTOR * this.levelInput.recordedSize
    ) {
      levels = await runSteps(estimateLevels(reducedScans), () => onStep(0));
      const isComplete = scansKey !== null && this.cells.areAllReadable;
      this.levelInput = {scansKey: isComplete ? scansKey : '', recordedSize};
    }
    await runSteps(
      this.builder.update(reducedScans, levels, includesHardness),
      onStep,
    );
    const shoreKey = this.builder.depth.shore.key;
    this.state = {scansKey, shoreKey, includesHardness, levels};
  }

  /** Stores the map, and removes the cells of scans that are no longer among `scans`. */
  async save(scans: Scan[], task: Task): Promise<void> {
    const {origin, summary, depth, hardness} = this.builder;
    const scansKey = this.cells.areAllReadable ? this.state.scansKey : null;
    await this.files.removeNames(await this.cellCache.listOrphanNames(scans));
    await this.tileCache.write(
      {...this.state, scansKey, origin, summary},
      [depth, hardness],
      task,
    );
  }
}
