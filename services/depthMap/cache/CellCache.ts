import type {Position} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {Task} from '../../common/Task';
import type {ScanCells, TileCells} from '../reduction/ScanCells';
import {getTileKey} from '../surface/grid';
import {type CacheFiles, toFileName} from './CacheFiles';
import {encodeCacheFile} from './cacheFormat';

const SUFFIX = '.cells';
/** A longer scan is split into several files, so that each is read in one short step. */
const MAX_PART_BYTES = 128 * 1024;

interface PartHeader {
  /** Identifies what the cells were computed from. */
  sourceKey: string;
  partCount: number;
  tiles: (Omit<TileCells, 'records'> & {length: number})[];
}

function getSourceKey({frameCount}: Scan, {lat, lon}: Position): string {
  return `${frameCount}@${lat},${lon}`;
}

function splitIntoParts(cells: ScanCells): TileCells[][] {
  const parts: TileCells[][] = [[]];
  let byteCount = 0;
  for (const tile of cells.values()) {
    if (byteCount >= MAX_PART_BYTES) {
      parts.push([]);
      byteCount = 0;
    }
    parts[parts.length - 1].push(tile);
    byteCount += tile.records.byteLength;
  }
  return parts;
}

/** The cells of a water's finished scans on disk, so that their pings are read only once. */
export class CellCache {
  constructor(
    private readonly files: CacheFiles,
    /** Tells apart the files of a scan's cells with different attributes. */
    private readonly partPrefix = '',
  ) {}

  /** Null unless every part is intact and from the same scan and origin. */
  async read(
    scan: Scan,
    origin: Position,
    task: Task,
  ): Promise<ScanCells | null> {
    const cells = new Map<string, TileCells>();
    for (let part = 0, partCount = 1; part < partCount; part++) {
      await task.checkpoint();
      const file = await this.files.read<PartHeader>(this.getPath(scan, part));
      if (file?.header.sourceKey !== getSourceKey(scan, origin)) {
        return null;
      }
      ({partCount} = file.header);
      for (const {length, ...tile} of file.header.tiles) {
        const records = file.readFloats(length);
        cells.set(getTileKey(tile.address), {...tile, records});
      }
    }
    return cells;
  }

  async write(
    scan: Scan,
    origin: Position,
    cells: ScanCells,
    task: Task,
  ): Promise<void> {
    const parts = splitIntoParts(cells);
    for (const [part, tiles] of parts.entries()) {
      await task.checkpoint();
      const header: PartHeader = {
        sourceKey: getSourceKey(scan, origin),
        partCount: parts.length,
        tiles: tiles.map(({records, ...tile}) => ({
          ...tile,
          length: records.length,
        })),
      };
      const file = encodeCacheFile(
        header,
        tiles.map(tile => tile.records),
      );
      await this.files.write(this.getPath(scan, part), file);
    }
  }

  /** The names of the files that belong to none of `scans`. */
  async listOrphanNames(scans: Scan[]): Promise<string[]> {
    const scanNames = new Set(scans.map(scan => toFileName(scan.id)));
    return (await this.files.listNames()).filter(
      name => name.endsWith(SUFFIX) && !scanNames.has(name.split('.')[0]),
    );
  }

  private getPath(scan: Scan, part: number): string {
    return this.files.getPath(
      `${toFileName(scan.id)}.${this.partPrefix}${part}${SUFFIX}`,
    );
  }
}
