import {
  expandRectangle,
  getTileKey,
  getTileRectangle,
  listTilesIn,
  type TileAddress,
} from '../surface/grid';
import type {Vertex} from '../surface/mergeCells';

export type GetTileVertices = (key: string) => Vertex[] | undefined;

interface Entry<Result> {
  keys: string[];
  inputs: (Vertex[] | undefined)[];
  result: Result;
}

/** The tiles and their neighbours, each once. */
export function listNeighbourhoods(addresses: TileAddress[]): TileAddress[] {
  const tiles = addresses.flatMap(address =>
    listTilesIn(expandRectangle(getTileRectangle(address), 1)),
  );
  return [...new Map(tiles.map(tile => [getTileKey(tile), tile])).values()];
}

/** Keeps what was derived for a tile until its vertices or those of a neighbour change. */
export class TileMemo<Result> {
  private readonly entries = new WeakMap<Vertex[], Entry<Result>>();

  constructor(
    private readonly getTileVertices: GetTileVertices,
    private readonly derive: (
      vertices: Vertex[],
      address: TileAddress,
    ) => Result,
  ) {}

  /** Null for a tile without vertices. */
  get(address: TileAddress): Result | null {
    const {getTileVertices} = this;
    const vertices = getTileVertices(getTileKey(address));
    if (!vertices?.length) {
      return null;
    }
    const entry = this.entries.get(vertices);
    if (
      entry?.keys.every(
        (key, index) => getTileVertices(key) === entry.inputs[index],
      )
    ) {
      return entry.result;
    }
    const keys = listNeighbourhoods([address]).map(getTileKey);
    const result = this.derive(vertices, address);
    this.entries.set(vertices, {
      keys,
      inputs: keys.map(getTileVertices),
      result,
    });
    return result;
  }
}
