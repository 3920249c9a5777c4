import {shallow} from 'zustand/vanilla/shallow';

import type {MapTile} from '../../models/depthMap';
import {
  expandRectangle,
  getTileKey,
  listTilesIn,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
} from './surface/grid';
import {SMOOTH_NODE_COUNT} from './surface/smoothField';

export const MAX_SHADE = 127;

/** In nodes. Together they blur by about 11 m, which leaves the lake's broad shape. */
const BLUR_STRIDES = [2, 5];
/** The reach of the blur, and one node for each of the two gradients. */
const MARGIN = BLUR_STRIDES[0] + BLUR_STRIDES[1] + 2;
const SIZE = SMOOTH_NODE_COUNT + 2 * MARGIN;

// Neighbouring passes disagree by these errors, so detail below them would show the survey's tracks.
const DEPTH_ERROR_M = 0.04;
const POSITION_ERROR_M = 1.5;
/** Added beside a gap in the survey, where no other pass confirms a pass's level. */
const GAP_ERROR_M = 0.1;
/** It applies in full where this share of the nodes nearby is interpolated. */
const FULL_GAP_SHARE = 0.03;
/** Also hides the false trough that the blur leaves at the foot of each slope. */
const HOLLOW_ERROR_M = 0.18;
/** The detail approaches this height, so that a drop-off is not all black and white. */
const MAX_DETAIL_M = 0.15;

// Shade per unit of the broad slope, per unit of the detail's slope, and per metre of the detail's height.
const BROAD_SLOPE_GAIN = 17;
const DETAIL_SLOPE_GAIN = 70;
const DETAIL_HEIGHT_GAIN = 5.5;
/** Darkens both sides of a bar that points at the light, and so has no side in shadow. */
const CROSS_SLOPE_GAIN = 38;

/** A tile and its eight neighbours, row by row from the south-west. */
type Neighbourhood = (MapTile | undefined)[];

const cache = new WeakMap<
  Float32Array,
  {inputs: (Float32Array | undefined)[]; shades: Int8Array}
>();

/** One grid of the middle tile with a margin; `fillValue` where there is none. */
function createWindow(
  neighbourhood: Neighbourhood,
  gridName: 'nodes' | 'interpolatedNodes',
  fillValue: number,
): Float32Array {
  const values = new Float32Array(SIZE * SIZE).fill(fillValue);
  neighbourhood.forEach((tile, index) => {
    const nodes = tile?.[gridName];
    const columnOffset = MARGIN + ((index % 3) - 1) * TILE_NODE_COUNT;
    const rowOffset = MARGIN + (Math.floor(index / 3) - 1) * TILE_NODE_COUNT;
    const firstColumn = Math.max(0, -columnOffset);
    const endColumn = Math.min(SMOOTH_NODE_COUNT, SIZE - columnOffset);
    const endRow = Math.min(SMOOTH_NODE_COUNT, SIZE - rowOffset);
    for (let row = Math.max(0, -rowOffset); nodes && row < endRow; row++) {
      const start = row * SMOOTH_NODE_COUNT;
      values.set(
        nodes.subarray(start + firstColumn, start + endColumn),
        (row + rowOffset) * SIZE + columnOffset + firstColumn,
      );
    }
  });
  return values;
}

/**
 * A node beside a NaN keeps its value, so that a slope stays straight up to the map's edge.
 * Rows wrap around, which affects only the margin.
 */
function blurAlong(input: Float32Array, step: number): Float32Array {
  const output = input.slice();
  for (let node = step, end = input.length - step; node < end; node++) {
    const sum = input[node - step] + 2 * input[node] + input[node + step];
    // False for NaN, without a call per node.
    if (sum < Infinity) {
      output[node] = sum / 4;
    }
  }
  return output;
}

function blurWindow(values: Float32Array): Float32Array {
  return BLUR_STRIDES.reduce(
    (input, stride) => blurAlong(blurAlong(input, stride), stride * SIZE),
    values,
  );
}

/** The height of each node above the broad shape, faded out where survey errors can explain it. */
function extractDetail(
  depthsM: Float32Array,
  broadM: Float32Array,
  gapShares: Float32Array,
): Float32Array {
  const detailM = new Float32Array(depthsM.length);
  const errorPerStep = POSITION_ERROR_M / (2 * NODE_SPACING_M);
  const start = (MARGIN - 1) * SIZE;
  for (let node = start, end = depthsM.length - start; node < end; node++) {
    const heightM = broadM[node] - depthsM[node];
    const errorXM = (broadM[node + 1] - broadM[node - 1]) * errorPerStep;
    const errorYM = (broadM[node + SIZE] - broadM[node - SIZE]) * errorPerStep;
    const gapWeight =
      gapShares[node] < FULL_GAP_SHARE ? gapShares[node] / FULL_GAP_SHARE : 1;
    const errorM =
      heightM < 0 ? HOLLOW_ERROR_M : DEPTH_ERROR_M + gapWeight * GAP_ERROR_M;
    const ratio =
      (heightM * heightM) /
      (errorM * errorM + errorXM * errorXM + errorYM * errorYM);
    const confidence = (ratio * ratio) / (1 + ratio * ratio);
    const compression = 1 + (heightM < 0 ? -heightM : heightM) / MAX_DETAIL_M;
    detailM[node] = (heightM * confidence) / compression || 0;
  }
  return detailM;
}

function computeShades(neighbourhood: Neighbourhood): Int8Array {
  const depthsM = createWindow(neighbourhood, 'nodes', NaN);
  const broadM = blurWindow(depthsM);
  const gapShares = blurWindow(
    createWindow(neighbourhood, 'interpolatedNodes', 0),
  );
  const detailM = extractDetail(depthsM, broadM, gapShares);
  const shades = new Int8Array(SMOOTH_NODE_COUNT ** 2);
  const diagonalM = 2 * Math.SQRT2 * NODE_SPACING_M;
  for (let row = 0, target = 0; row < SMOOTH_NODE_COUNT; row++) {
    let node = (row + MARGIN) * SIZE + MARGIN;
    for (const end = node + SMOOTH_NODE_COUNT; node < end; node++) {
      const northWest = node + SIZE - 1;
      const southEast = node - SIZE + 1;
      const crossStepM = detailM[node + SIZE + 1] - detailM[node - SIZE - 1];
      const light =
        (BROAD_SLOPE_GAIN * (broadM[northWest] - broadM[southEast]) +
          DETAIL_SLOPE_GAIN * (detailM[southEast] - detailM[northWest]) -
          CROSS_SLOPE_GAIN * (crossStepM < 0 ? -crossStepM : crossStepM)) /
          diagonalM +
        DETAIL_HEIGHT_GAIN * detailM[node];
      shades[target++] =
        (MAX_SHADE * light) / (light < 0 ? 1 - light : 1 + light);
    }
  }
  return shades;
}

/**
 * The light from the north-west on each of `tile.nodes`, from `-MAX_SHADE` to `MAX_SHADE`; 0 on level bottom.
 * Neighbours agree on their shared nodes. The result keeps its identity while the nodes around it do.
 */
export function shadeRelief(
  tile: MapTile,
  tilesByKey: ReadonlyMap<string, MapTile>,
): Int8Array {
  const neighbourhood = listTilesIn(
    expandRectangle(tile.rectangle, NODE_SPACING_M),
  ).map(address => tilesByKey.get(getTileKey(address)));
  const inputs = neighbourhood.map(neighbour => neighbour?.nodes);
  let entry = cache.get(tile.nodes);
  if (!entry || !shallow(entry.inputs, inputs)) {
    entry = {inputs, shades: computeShades(neighbourhood)};
    cache.set(tile.nodes, entry);
  }
  return entry.shades;
}
