import type {ContourScale, MapTile} from '../../../models/depthMap';
import type {Surface} from '../surface/Surface';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {buildContourTile} from './buildContourTile';

/** Contours a surface's tiles, reusing those whose nodes and scale are unchanged. */
export class ContourCache {
  private tiles = new WeakMap<SurfaceTile, MapTile>();
  private interval = NaN;

  /** Yields its progress in [0, 1] after each tile that it contours. */
  *getTiles(
    surface: Surface,
    scale: ContourScale,
  ): Generator<number, MapTile[]> {
    if (scale.interval !== this.interval) {
      this.interval = scale.interval;
      this.tiles = new WeakMap();
    }
    const mapTiles: MapTile[] = [];
    for (const surfaceTile of surface.tiles.values()) {
      let mapTile = this.tiles.get(surfaceTile);
      if (!mapTile) {
        mapTile = buildContourTile(surfaceTile, scale);
        this.tiles.set(surfaceTile, mapTile);
        yield mapTiles.length / surface.tiles.size;
      }
      mapTiles.push(mapTile);
    }
    return mapTiles;
  }
}
