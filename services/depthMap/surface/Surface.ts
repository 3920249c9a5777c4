import type {Rectangle, TileHazards} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {FeatureFinder, listChangedAreas} from '../features/FeatureFinder';
import {triangulateWithFeatures} from '../features/triangulateWithFeatures';
import type {ScanCells} from '../reduction/ScanCells';
import {clipToShore, shoalToShore} from './applyShore';
import {
  areFieldsEqual,
  areHazardsEqual,
  findChangedNodes,
} from './compareFields';
import {findTileHazards, NO_HAZARDS} from './findTileHazards';
import {
  EMPTY_RASTER,
  expandRectangle,
  type Field,
  getTileAddress,
  getTileKey,
  getTileRectangle,
  listTilesIn,
  NODE_SPACING_M,
  type TileAddress,
  VALUE_BUFFER_M,
} from './grid';
import {listVerticesAround} from './listVerticesAround';
import {
  type CellSource,
  mergeCells,
  type Quantity,
  type Vertex,
} from './mergeCells';
import {rasterize} from './rasterize';
import {NO_SHORE, type Shore} from './Shore';
import {PADDING_NODE_COUNT, smoothField} from './smoothField';
import {
  createSurfaceTile,
  sampleTile,
  type SurfaceSample,
  type SurfaceTile,
} from './SurfaceTile';
import type {Mesh} from './triangulate';

/** A triangle that leaves a tile changes a node at most this far from its border. */
const TRIANGLE_REACH_M = 2 * NODE_SPACING_M;

export interface SurfaceScan {
  /** Changes when the scan's soundings do. */
  key: string;
  cells: ScanCells;
  depthOffsetM: number;
}

/** Every stage of one tile, as the disk cache stores it. Immutable. */
export interface TileState {
  address: TileAddress;
  /** Identifies the shore, and the scans and offsets that `vertices` were merged from. */
  sourceKey: string;
  vertices: Vertex[];
  raster: Field;
  hazards: TileHazards;
  /** Null when nothing is painted. */
  smoothed: SurfaceTile | null;
}

interface TileInput {
  address: TileAddress;
  sourceKey: string;
  sources: CellSource[];
}

/** Tiles keyed by `getTileKey`. */
type TileSet = Map<string, TileAddress>;

function addTiles(tiles: TileSet, bounds: Rectangle, marginM: number): void {
  for (const address of listTilesIn(expandRectangle(bounds, marginM))) {
    tiles.set(getTileKey(address), address);
  }
}

/** One quantity over a water: cells merged, triangulated, sampled on a grid and smoothed, tile by tile. */
export class Surface {
  readonly tiles = new Map<string, TileState>();
  /** The next update applies it. */
  shore: Shore = NO_SHORE;

  private readonly features = new FeatureFinder(
    key => this.tiles.get(key)?.vertices,
  );

  constructor(readonly quantity: Quantity) {}

  /** The painted tiles. */
  listSmoothedTiles(): SurfaceTile[] {
    return [...this.tiles.values()].flatMap(tile => tile.smoothed ?? []);
  }

  /** Makes the next update rebuild a tile whose cached state was lost. */
  invalidateTile(address: TileAddress): void {
    this.updateTile(address, {sourceKey: 'invalid'});
  }

  /** Rebuilds the tiles whose scans, offsets or shore changed. Yields its progress in [0, 1] after each step. */
  *update(scans: SurfaceScan[]): Generator<number> {
    const changedInputs = [...this.listInputs(scans)].filter(
      ([key, {sourceKey}]) => this.tiles.get(key)?.sourceKey !== sourceKey,
    );
    const addresses = changedInputs.map(([, input]) => input.address);
    const areasBefore = yield* this.features.collectAreas(addresses, 0);
    const changedTiles: TileSet = new Map();
    for (const [key, {address, sourceKey, sources}] of changedInputs) {
      const vertices = mergeCells(sources, address, this.quantity);
      this.updateTile(address, {sourceKey, vertices});
      changedTiles.set(key, address);
      yield (0.2 * changedTiles.size) / changedInputs.length;
    }

    const reachedTiles: TileSet = new Map();
    const areasAfter = yield* this.features.collectAreas(addresses, 0.2);
    for (const area of listChangedAreas(areasBefore, areasAfter)) {
      addTiles(reachedTiles, area, 0);
    }
    const staleTiles = new Map(changedTiles);
    let rasterizedCount = 0;
    for (const address of changedTiles.values()) {
      const progress = 0.2 + (0.6 * rasterizedCount++) / changedTiles.size;
      const changes = yield* this.rasterizeTile(address, staleTiles, progress);
      addTiles(reachedTiles, changes, TRIANGLE_REACH_M);
    }
    for (const [key, address] of reachedTiles) {
      if (!changedTiles.has(key)) {
        yield* this.rasterizeTile(address, staleTiles, 0.8);
      }
    }

    let smoothedCount = 0;
    for (const [key, address] of staleTiles) {
      const field = smoothField(
        address,
        other => this.tiles.get(other)?.raster,
      );
      if (field && this.quantity === 'weed') {
        // Weed is too patchy to estimate across a gap.
        field.coverage = field.measuredCoverage;
      }
      const before = this.tiles.get(key)?.smoothed;
      if (!before || !field || !areFieldsEqual(before.field, field)) {
        this.updateTile(address, {
          smoothed: field && createSurfaceTile(address, field),
        });
      }
      yield 0.8 + (0.2 * ++smoothedCount) / staleTiles.size;
    }
    this.removeEmptyTiles();
  }

  /** The surface as it is drawn; null where unpainted. It costs a few array reads. */
  getDrawnSample({x, y}: Point): SurfaceSample | null {
    const tile = this.tiles.get(getTileKey(getTileAddress(x, y)))?.smoothed;
    return tile ? sampleTile(tile, x, y) : null;
  }

  /** The grid rounds off small features, so this reads the triangulation itself. NaN far from it. */
  getExactValue({x, y}: Point): number {
    const point = {minX: x, minY: y, maxX: x, maxY: y};
    const area = expandRectangle(point, VALUE_BUFFER_M);
    const field = rasterize(this.triangulateArea(area), point);
    if (this.quantity === 'depth') {
      shoalToShore(field, point, this.shore, this.listVertices(area));
    }
    // The first node of a raster is at the corner of its rectangle.
    return field.values[0];
  }

  /** Includes the tiles that no scan covers any more. */
  private listInputs(scans: SurfaceScan[]): Map<string, TileInput> {
    const inputs = new Map<string, TileInput>();
    this.tiles.forEach(({address}, key) =>
      inputs.set(key, {address, sourceKey: this.shore.key, sources: []}),
    );
    for (const {key: scanKey, cells, depthOffsetM} of scans) {
      const scanSourceKey = `${scanKey}@${depthOffsetM}#`;
      cells.forEach(({address, revision, hasAttribute, records}, key) => {
        if (hasAttribute || this.quantity === 'depth') {
          const input = inputs.get(key) ?? {
            address,
            sourceKey: this.shore.key,
            sources: [],
          };
          input.sourceKey += `${scanSourceKey}${revision};`;
          input.sources.push({records, depthOffsetM});
          inputs.set(key, input);
        }
      });
    }
    return inputs;
  }

  private updateTile(address: TileAddress, changes: Partial<TileState>): void {
    const key = getTileKey(address);
    const tile = this.tiles.get(key) ?? {
      address,
      sourceKey: this.shore.key,
      vertices: [],
      raster: EMPTY_RASTER,
      hazards: NO_HAZARDS,
      smoothed: null,
    };
    this.tiles.set(key, {...tile, ...changes});
  }

  private removeEmptyTiles(): void {
    this.tiles.forEach(({sourceKey, raster, smoothed}, key) => {
      if (
        sourceKey === this.shore.key &&
        !smoothed &&
        (raster === EMPTY_RASTER || raster.values.every(Number.isNaN))
      ) {
        this.tiles.delete(key);
      }
    });
  }

  private listVertices(rectangle: Rectangle): Vertex[] {
    return listVerticesAround(rectangle, key => this.tiles.get(key)?.vertices);
  }

  private triangulateArea(
    rectangle: Rectangle,
    features = this.features.findFeatures(rectangle),
  ): Mesh {
    return triangulateWithFeatures(
      this.listVertices(rectangle),
      expandRectangle(rectangle, VALUE_BUFFER_M),
      features,
    );
  }

  /** Returns the bounds of the nodes that changed, and adds the tiles that depend on them to `staleTiles`. */
  private *rasterizeTile(
    address: TileAddress,
    staleTiles: TileSet,
    progress: number,
  ): Generator<number, Rectangle> {
    const rectangle = getTileRectangle(address);
    const features = this.features.findFeatures(rectangle);
    yield progress;
    const mesh = this.triangulateArea(rectangle, features);
    yield progress;
    // Doubt about the depth beside a crest is none about the weed there.
    const raster = rasterize(
      this.quantity === 'weed' ? {...mesh, uncertainAreas: []} : mesh,
      rectangle,
    );
    if (this.shore.rings.length > 0) {
      yield progress;
      if (this.quantity === 'depth') {
        shoalToShore(
          raster,
          rectangle,
          this.shore,
          this.listVertices(rectangle),
        );
        yield progress;
      }
      clipToShore(raster, rectangle, this.shore);
    }
    const before = this.tiles.get(getTileKey(address))?.raster ?? EMPTY_RASTER;
    const changes = findChangedNodes(before, raster, rectangle);
    if (changes.minX <= changes.maxX) {
      this.updateTile(address, {raster});
      addTiles(staleTiles, changes, PADDING_NODE_COUNT * NODE_SPACING_M);
    }
    if (this.quantity === 'depth') {
      this.updateHazards(address, mesh);
    }
    yield progress;
    return changes;
  }

  private updateHazards(address: TileAddress, mesh: Mesh): void {
    const tile = this.tiles.get(getTileKey(address));
    if (tile) {
      const hazards = findTileHazards(
        mesh,
        tile.vertices,
        tile.raster.values,
        getTileRectangle(address),
      );
      if (!areHazardsEqual(tile.hazards, hazards)) {
        this.updateTile(address, {hazards});
      }
    }
  }
}
