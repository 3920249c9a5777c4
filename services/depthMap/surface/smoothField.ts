import {
  createField,
  EDGE_BUFFER_M,
  type Field,
  getTileKey,
  TILE_NODE_COUNT,
  type TileAddress,
} from './grid';

const PASS_COUNT = 2;
/** Nodes of the neighbouring tiles that a tile depends on: one per pass, and the shared border. */
export const PADDING_NODE_COUNT = PASS_COUNT + 1;
/** Nodes per side of a smoothed field, which shares its border nodes with its neighbours. */
export const SMOOTH_NODE_COUNT = TILE_NODE_COUNT + 1;
const WINDOW_NODE_COUNT = SMOOTH_NODE_COUNT + 2 * PASS_COUNT;

/** Copies the part of a tile's nodes that falls in the window; the offsets are in window nodes. */
function copyIntoWindow(
  window: Field,
  source: Field,
  columnOffset: number,
  rowOffset: number,
): void {
  const firstColumn = Math.max(0, -columnOffset);
  const endColumn = Math.min(TILE_NODE_COUNT, WINDOW_NODE_COUNT - columnOffset);
  const endRow = Math.min(TILE_NODE_COUNT, WINDOW_NODE_COUNT - rowOffset);
  for (let row = Math.max(0, -rowOffset); row < endRow; row++) {
    const start = row * TILE_NODE_COUNT + firstColumn;
    const end = row * TILE_NODE_COUNT + endColumn;
    const target =
      (row + rowOffset) * WINDOW_NODE_COUNT + columnOffset + firstColumn;
    window.values.set(source.values.subarray(start, end), target);
    window.coverage.set(source.coverage.subarray(start, end), target);
  }
}

/** 3×3 binomial blur, which drops the outermost nodes. A node next to a NaN keeps its value. */
function blur(input: Float32Array, inputSize: number): Float32Array {
  const size = inputSize - 2;
  const output = new Float32Array(size * size);
  let target = 0;
  for (let row = 1; row <= size; row++) {
    let node = row * inputSize;
    let west =
      input[node - inputSize] + 2 * input[node] + input[node + inputSize];
    let value = input[++node];
    let centre = input[node - inputSize] + 2 * value + input[node + inputSize];
    for (const end = node + size; node < end;) {
      const eastValue = input[++node];
      const east =
        input[node - inputSize] + 2 * eastValue + input[node + inputSize];
      const mean = (west + 2 * centre + east) / 16;
      output[target++] = mean > -Infinity ? mean : value;
      west = centre;
      centre = east;
      value = eastValue;
    }
  }
  return output;
}

function blurWindow(window: Float32Array): Float32Array {
  let nodes = window;
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    nodes = blur(nodes, WINDOW_NODE_COUNT - 2 * pass);
  }
  return nodes;
}

/**
 * Rounds off the facets of the triangulation. Neighbouring tiles compute their
 * shared nodes from the same inputs, so their contours meet exactly.
 */
export function smoothField(
  address: TileAddress,
  rasters: ReadonlyMap<string, Field>,
): Field {
  const window = createField(WINDOW_NODE_COUNT);
  for (const rowStep of [-1, 0, 1]) {
    for (const columnStep of [-1, 0, 1]) {
      const source = rasters.get(
        getTileKey({
          column: address.column + columnStep,
          row: address.row + rowStep,
        }),
      );
      if (source) {
        copyIntoWindow(
          window,
          source,
          PASS_COUNT + columnStep * TILE_NODE_COUNT,
          PASS_COUNT + rowStep * TILE_NODE_COUNT,
        );
      }
    }
  }
  const isInterior = window.coverage.every(value => value === EDGE_BUFFER_M);
  return {
    values: blurWindow(window.values),
    coverage: isInterior
      ? new Float32Array(SMOOTH_NODE_COUNT ** 2).fill(EDGE_BUFFER_M)
      : blurWindow(window.coverage),
  };
}
