import {
  createField,
  type Field,
  getTileKey,
  MAX_COVERAGE,
  TILE_NODE_COUNT,
  type TileAddress,
} from './grid';

/** Nodes of the neighbouring tiles that a tile depends on: one for the blur, and the shared border. */
export const PADDING_NODE_COUNT = 2;
/** Nodes per side of a smoothed field, which shares its border nodes with its neighbours. */
export const SMOOTH_NODE_COUNT = TILE_NODE_COUNT + 1;
const WINDOW_NODE_COUNT = SMOOTH_NODE_COUNT + 2;
/** A larger change would lower the crest of a bar. */
const MAX_VALUE_CHANGE = 0.08;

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
    window.measuredCoverage.set(
      source.measuredCoverage.subarray(start, end),
      target,
    );
  }
}

/** 3×3 binomial blur, which drops the outermost nodes. A node next to a NaN keeps its value. */
function blurValues(input: Float32Array): Float32Array {
  const inputSize = WINDOW_NODE_COUNT;
  const size = SMOOTH_NODE_COUNT;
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
      const change = (west + 2 * centre + east) / 16 - value;
      output[target++] =
        change > MAX_VALUE_CHANGE
          ? value + MAX_VALUE_CHANGE
          : change >= -MAX_VALUE_CHANGE
            ? value + change
            : change < 0
              ? value - MAX_VALUE_CHANGE
              : value;
      west = centre;
      centre = east;
      value = eastValue;
    }
  }
  return output;
}

function cropCoverage(input: Int8Array): Int8Array {
  const output = new Int8Array(SMOOTH_NODE_COUNT ** 2);
  for (let row = 0; row < SMOOTH_NODE_COUNT; row++) {
    const start = (row + 1) * WINDOW_NODE_COUNT + 1;
    output.set(
      input.subarray(start, start + SMOOTH_NODE_COUNT),
      row * SMOOTH_NODE_COUNT,
    );
  }
  return output;
}

/** The same blur in integers, for the steps where a measured triangle meets an interpolated one. */
function blurCoverage(input: Int8Array): Int8Array {
  const stride = WINDOW_NODE_COUNT;
  const output = new Int8Array(SMOOTH_NODE_COUNT ** 2);
  let target = 0;
  for (let row = 1; row <= SMOOTH_NODE_COUNT; row++) {
    let node = row * stride;
    let west = input[node - stride] + 2 * input[node] + input[node + stride];
    node++;
    let centre = input[node - stride] + 2 * input[node] + input[node + stride];
    for (const end = node + SMOOTH_NODE_COUNT; node++ < end;) {
      const east =
        input[node - stride] + 2 * input[node] + input[node + stride];
      output[target++] = (west + 2 * centre + east + 8) >> 4;
      west = centre;
      centre = east;
    }
  }
  return output;
}

/**
 * Rounds off the facets of the triangulation. Neighbouring tiles compute their
 * shared nodes from the same inputs, so their contours meet exactly.
 * Null when nothing is painted.
 */
export function smoothField(
  address: TileAddress,
  getRaster: (key: string) => Field | undefined,
): Field | null {
  const window = createField(WINDOW_NODE_COUNT);
  for (const rowStep of [-1, 0, 1]) {
    for (const columnStep of [-1, 0, 1]) {
      const source = getRaster(
        getTileKey({
          column: address.column + columnStep,
          row: address.row + rowStep,
        }),
      );
      if (source) {
        copyIntoWindow(
          window,
          source,
          1 + columnStep * TILE_NODE_COUNT,
          1 + rowStep * TILE_NODE_COUNT,
        );
      }
    }
  }
  // The native search settles most tiles.
  if (
    !window.coverage.includes(MAX_COVERAGE) &&
    window.coverage.every(coverage => coverage <= 0)
  ) {
    return null;
  }
  return {
    values: blurValues(window.values),
    coverage: cropCoverage(window.coverage),
    measuredCoverage: blurCoverage(window.measuredCoverage),
  };
}
