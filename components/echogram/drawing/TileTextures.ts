import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkShader,
} from '@shopify/react-native-skia';

import type {Ping, PingSequence} from '../../../models/ping';
import type {Weed} from '../../../models/weed';
import {
  TILE_BYTES,
  TILE_PING_COUNT,
  TILE_ROW_BYTES,
  TILE_ROW_COUNT,
  writeEchoTile,
} from '../../../services/echogram/echoTile';

interface Tile {
  /** With linear, then with nearest filtering. */
  shaders: SkShader[];
  /** Each row's weed, which a ping can get later, or else its ping, to detect a change. */
  rowKeys: (Weed | Ping | undefined)[];
}

function disposeTile(tile: Tile): void {
  tile.shaders.forEach(shader => shader.dispose());
}

function getRowKeys(pings: PingSequence, tileIndex: number): Tile['rowKeys'] {
  const rowKeys = [];
  for (let row = 0; row < TILE_ROW_COUNT; row++) {
    const ping = pings.get(tileIndex * TILE_PING_COUNT - 1 + row);
    rowKeys.push(ping?.weed ?? ping);
  }
  return rowKeys;
}

/** The textures of the visible tiles. A tile is uploaded again only when its pings change. */
export class TileTextures {
  private readonly tiles = new Map<number, Tile>();
  /** Skia copies the whole underlying buffer, so this must not be a view of a larger one. */
  private readonly bytes = new Uint8Array(TILE_BYTES);

  getShaders(pings: PingSequence, tileIndex: number): SkShader[] {
    const rowKeys = getRowKeys(pings, tileIndex);
    const tile = this.tiles.get(tileIndex);
    if (tile?.rowKeys.every((key, row) => key === rowKeys[row])) {
      return tile.shaders;
    }
    writeEchoTile(pings, tileIndex, this.bytes);
    const shaders = this.createShaders();
    if (tile) {
      disposeTile(tile);
    }
    this.tiles.set(tileIndex, {shaders, rowKeys});
    return shaders;
  }

  retain(firstTileIndex: number, lastTileIndex: number): void {
    this.tiles.forEach((tile, tileIndex) => {
      if (tileIndex < firstTileIndex || tileIndex > lastTileIndex) {
        disposeTile(tile);
        this.tiles.delete(tileIndex);
      }
    });
  }

  dispose(): void {
    this.tiles.forEach(disposeTile);
    this.tiles.clear();
  }

  private createShaders(): SkShader[] {
    const data = Skia.Data.fromBytes(this.bytes);
    const image = Skia.Image.MakeImage(
      {
        width: TILE_ROW_BYTES,
        height: TILE_ROW_COUNT,
        colorType: ColorType.Gray_8,
        alphaType: AlphaType.Opaque,
      },
      data,
      TILE_ROW_BYTES,
    );
    data.dispose();
    if (!image) {
      throw new Error(
        `Cannot create a ${TILE_ROW_BYTES}×${TILE_ROW_COUNT} Gray_8 image`,
      );
    }
    const shaders = [FilterMode.Linear, FilterMode.Nearest].map(filterMode =>
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
      ),
    );
    image.dispose();
    return shaders;
  }
}
