import type {Rectangle, TileHazards} from '../../../models/depthMap';
import {
  createEmptyRectangle,
  EMPTY_RASTER,
  type Field,
  includePoint,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
} from './grid';

const ARRAY_NAMES = ['values', 'coverage', 'measuredCoverage'] as const;

/** Bits compare equal for NaN too. */
function toBits(nodes: Float32Array | Int8Array): Int32Array | Int8Array {
  return nodes instanceof Float32Array
    ? new Int32Array(nodes.buffer, nodes.byteOffset, nodes.length)
    : nodes;
}

export function areFieldsEqual(first: Field, second: Field): boolean {
  return ARRAY_NAMES.every(name => {
    const bits = toBits(second[name]);
    return toBits(first[name]).every((value, node) => value === bits[node]);
  });
}

export function areHazardsEqual(
  first: TileHazards,
  second: TileHazards,
): boolean {
  return (['ridgePoints', 'gaps'] as const).every(
    name =>
      first[name].length === second[name].length &&
      first[name].every((value, index) => value === second[name][index]),
  );
}

/** The bounds of the nodes that differ between two rasters of the tile that covers `rectangle`. */
export function findChangedNodes(
  before: Field,
  after: Field,
  {minX, minY}: Rectangle,
): Rectangle {
  const bounds = createEmptyRectangle();
  // Coverage never reaches beyond the values, so they alone show what a first raster adds.
  for (const name of before === EMPTY_RASTER
    ? ARRAY_NAMES.slice(0, 1)
    : ARRAY_NAMES) {
    const beforeBits = toBits(before[name]);
    const afterBits = toBits(after[name]);
    for (let row = 0; row < TILE_NODE_COUNT; row++) {
      const start = row * TILE_NODE_COUNT;
      let first = start;
      let last = start + TILE_NODE_COUNT - 1;
      while (first <= last && beforeBits[first] === afterBits[first]) {
        first++;
      }
      while (last > first && beforeBits[last] === afterBits[last]) {
        last--;
      }
      if (first <= last) {
        const y = minY + row * NODE_SPACING_M;
        includePoint(bounds, minX + (first - start) * NODE_SPACING_M, y);
        includePoint(bounds, minX + (last - start) * NODE_SPACING_M, y);
      }
    }
  }
  return bounds;
}
