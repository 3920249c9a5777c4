import type {Position} from '../../../models/position';
import type {ScanLevels} from '../../../models/waterLevel';
import type {Task} from '../../common/Task';
import type {SurfaceSummary} from '../summarizeSurface';
import {getTileKey, type TileAddress} from '../surface/grid';
import type {Quantity} from '../surface/mergeCells';
import type {Surface, TileState} from '../surface/Surface';
import type {CacheFiles} from './CacheFiles';
import {encodeCacheFile} from './cacheFormat';
import {decodeTile, encodeTile, type TileHeader} from './tileFormat';

const SUFFIX = '.tile';

export interface TileEntry {
  quantity: Quantity;
  address: TileAddress;
  /** A file with another checksum is from a save that did not finish. */
  checksum: number;
}

/** What a map was built from, and the results that are not in its tiles. */
export interface MapState {
  /** Identifies the scans and their offsets; null for a map that is incomplete. */
  scansKey: string | null;
  /** Identifies the shorelines and islands. */
  shoreKey: string;
  includesHardness: boolean;
  levels: ScanLevels;
}

export interface CacheIndex extends MapState {
  origin: Position;
  summary: SurfaceSummary | null;
  tiles: TileEntry[];
}

function getTileName(entry: Omit<TileEntry, 'checksum'>): string {
  return `${entry.quantity}.${getTileKey(entry.address)}${SUFFIX}`;
}

/** A water's finished map on disk: one file per tile, and an index that is written after them. */
export class TileCache {
  /** Of the tiles whose file is up to date. */
  private readonly checksums = new WeakMap<TileState, number>();

  constructor(private readonly files: CacheFiles) {}

  async readIndex(): Promise<CacheIndex | null> {
    const file = await this.files.read<CacheIndex>(this.files.indexPath);
    return file?.header ?? null;
  }

  async readTile(entry: TileEntry): Promise<TileState | null> {
    const path = this.files.getPath(getTileName(entry));
    const file = await this.files.read<TileHeader>(path);
    if (file?.checksum !== entry.checksum) {
      return null;
    }
    const tile = decodeTile(file);
    this.checksums.set(tile, entry.checksum);
    return tile;
  }

  /** Writes the tiles that changed, removes those that are gone, and stops at the first failure. */
  async write(
    index: Omit<CacheIndex, 'tiles'>,
    surfaces: Surface[],
    task: Task,
  ): Promise<void> {
    const tiles: TileEntry[] = [];
    for (const {quantity, tiles: states} of surfaces) {
      for (const tile of states.values()) {
        await task.checkpoint();
        const checksum =
          this.checksums.get(tile) ?? (await this.writeTile(quantity, tile));
        if (checksum === null) {
          return;
        }
        tiles.push({quantity, address: tile.address, checksum});
      }
    }
    const names = new Set(tiles.map(getTileName));
    await this.files.removeNames(
      (await this.files.listNames()).filter(
        name => name.endsWith(SUFFIX) && !names.has(name),
      ),
    );
    await this.files.write(
      this.files.indexPath,
      encodeCacheFile({...index, tiles}),
    );
  }

  private async writeTile(
    quantity: Quantity,
    tile: TileState,
  ): Promise<number | null> {
    const path = this.files.getPath(getTileName({quantity, ...tile}));
    const file = encodeTile(tile);
    if (!(await this.files.write(path, file))) {
      return null;
    }
    this.checksums.set(tile, file.checksum);
    return file.checksum;
  }
}
