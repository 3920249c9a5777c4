import {shallow} from 'zustand/vanilla/shallow';

import type {MapTile} from '../../../models/depthMap';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {buildContourTile, type ContourOptions} from './buildContourTile';

/** Contours a surface's tiles, reusing those whose nodes and options are unchanged. */
export class ContourCache {
  private readonly entries = new WeakMap<
    SurfaceTile,
    {options: ContourOptions; mapTile: MapTile}
  >();

  /** Yields its progress in [0, 1] after each tile that it contours. */
  *getTiles(
    surfaceTiles: SurfaceTile[],
    options: ContourOptions,
  ): Generator<number, MapTile[]> {
    const mapTiles: MapTile[] = [];
    for (const surfaceTile of surfaceTiles) {
      let entry = this.entries.get(surfaceTile);
      if (!entry || !shallow(entry.options, options)) {
        entry = {options, mapTile: buildContourTile(surfaceTile, options)};
        this.entries.set(surfaceTile, entry);
        yield mapTiles.length / surfaceTiles.length;
      }
      mapTiles.push(entry.mapTile);
    }
    return mapTiles;
  }
}
