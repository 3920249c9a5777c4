import {HARDNESS_LEVELS, HARDNESS_SCALE} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import {
  CELL_DEPTH,
  CELL_FIELD_COUNT,
  CELL_HARDNESS,
  CELL_SIZE_M,
  CELL_WEIGHT,
  CELL_X,
  CELL_Y,
} from '../reduction/ScanCells';
import {getTileRectangle, TILE_SIZE_M, type TileAddress} from './grid';

export type Quantity = 'depth' | 'hardness';

/** The mean of all scans in a square. Depths are below the reference level. */
export interface Vertex extends Point {
  value: number;
  depthM: number;
}

export interface CellSource {
  records: Float32Array;
  depthOffsetM: number;
}

/** A square is split when its depths have a larger standard deviation. */
const SQUARE_LEVELS = [
  {sizeM: 4 * CELL_SIZE_M, maxDeviationM: 0.1},
  {sizeM: 2 * CELL_SIZE_M, maxDeviationM: 0.13},
  {sizeM: CELL_SIZE_M, maxDeviationM: Infinity},
];
/** The neighbours of a square that deviates this much, or of a step this steep, are split too, which keeps an edge sharp. */
const MIN_EDGE_DEVIATION_M = 0.3;
const MIN_EDGE_SLOPE = 0.25;
/** Bounds the time of one triangulation where many scans disagree. */
const MAX_VERTEX_COUNT = 900;
/** Keeps a hardness of 0 or 1 inside the bands. */
const HARDNESS_MARGIN = 1e-3;
const MAX_HARDNESS =
  HARDNESS_LEVELS.length * HARDNESS_SCALE.interval - HARDNESS_MARGIN;

/** Weighted sums, and the offsets of the records that they cover. */
interface Square extends Vertex {
  squaredDepth: number;
  weight: number;
  offsets: number[];
  index: number;
  isAtEdge: boolean;
}

/** One array of records, with the scans' offsets applied. */
function concatenateSources(sources: CellSource[]): Float32Array {
  const merged = new Float32Array(
    sources.reduce((length, {records}) => length + records.length, 0),
  );
  let start = 0;
  for (const {records, depthOffsetM} of sources) {
    merged.set(records, start);
    const end = start + records.length;
    if (depthOffsetM !== 0) {
      for (let offset = start; offset < end; offset += CELL_FIELD_COUNT) {
        merged[offset + CELL_DEPTH] += depthOffsetM;
      }
    }
    start = end;
  }
  return merged;
}

function getVariance({depthM, squaredDepth, weight}: Square): number {
  return (squaredDepth - (depthM * depthM) / weight) / weight;
}

/** `squareNumbers` maps an index in the tile to a position in `squares`, counted from 1. */
function markEdges(
  squares: Square[],
  squareNumbers: Uint16Array,
  columnCount: number,
  minStepM: number,
): void {
  const forwardSteps = [1, columnCount - 1, columnCount, columnCount + 1];
  const depthsM = squares.map(({depthM, weight}) => depthM / weight);
  const areSteep = squares.map(
    square => getVariance(square) > MIN_EDGE_DEVIATION_M * MIN_EDGE_DEVIATION_M,
  );
  const neighbourCounts = new Uint8Array(squares.length);
  for (let first = 0; first < squares.length; first++) {
    for (let step = 0; step < forwardSteps.length; step++) {
      const second =
        squareNumbers[squares[first].index + forwardSteps[step]] - 1;
      if (second < 0) {
        continue;
      }
      neighbourCounts[first]++;
      neighbourCounts[second]++;
      if (
        areSteep[first] ||
        areSteep[second] ||
        Math.abs(depthsM[first] - depthsM[second]) > minStepM
      ) {
        squares[first].isAtEdge = true;
        squares[second].isAtEdge = true;
      }
    }
  }
  // A large square would pull back the end of a track.
  squares.forEach((square, index) => {
    square.isAtEdge ||= neighbourCounts[index] <= 1;
  });
}

function sumIntoSquares(
  records: Float32Array,
  offsets: number[],
  valueField: number,
  address: TileAddress,
  sizeM: number,
): Square[] {
  const {minX, minY} = getTileRectangle(address);
  const columnCount = TILE_SIZE_M / sizeM + 1;
  const squareNumbers = new Uint16Array(columnCount ** 2);
  const squares: Square[] = [];
  for (let position = 0; position < offsets.length; position++) {
    const offset = offsets[position];
    const x = records[offset + CELL_X];
    const y = records[offset + CELL_Y];
    const depthM = records[offset + CELL_DEPTH];
    const weight = records[offset + CELL_WEIGHT];
    const value = records[offset + valueField] * weight;
    const weightedDepthM = depthM * weight;
    const index =
      (((y - minY) / sizeM) | 0) * columnCount + (((x - minX) / sizeM) | 0);
    const squareNumber = squareNumbers[index];
    if (squareNumber === 0) {
      squareNumbers[index] = squares.push({
        x: x * weight,
        y: y * weight,
        value,
        depthM: weightedDepthM,
        squaredDepth: depthM * weightedDepthM,
        weight,
        offsets: [offset],
        index,
        isAtEdge: false,
      });
    } else {
      const square = squares[squareNumber - 1];
      square.x += x * weight;
      square.y += y * weight;
      square.value += value;
      square.depthM += weightedDepthM;
      square.squaredDepth += depthM * weightedDepthM;
      square.weight += weight;
      square.offsets.push(offset);
    }
  }
  if (sizeM > CELL_SIZE_M) {
    markEdges(squares, squareNumbers, columnCount, MIN_EDGE_SLOPE * sizeM);
  }
  return squares;
}

/** Single precision, so that a vertex is the same after it was cached. */
function toVertex({x, y, value, depthM, weight}: Square): Vertex {
  return {
    x: Math.fround(x / weight),
    y: Math.fround(y / weight),
    value: Math.fround(value / weight),
    depthM: Math.fround(depthM / weight),
  };
}

/** Averages the scans' cells in one tile: in large squares where the bottom is even, and in small ones where it is steep. */
export function mergeCells(
  sources: CellSource[],
  address: TileAddress,
  quantity: Quantity,
): Vertex[] {
  const records = concatenateSources(sources);
  const valueField = quantity === 'depth' ? CELL_DEPTH : CELL_HARDNESS;
  let offsets: number[] = [];
  for (let offset = 0; offset < records.length; offset += CELL_FIELD_COUNT) {
    if (quantity === 'depth') {
      offsets.push(offset);
    } else if (records[offset + CELL_HARDNESS] >= 0) {
      const hardness = records[offset + CELL_HARDNESS];
      records[offset + CELL_HARDNESS] = clamp(
        hardness,
        HARDNESS_MARGIN,
        MAX_HARDNESS,
      );
      offsets.push(offset);
    }
  }

  const vertices: Vertex[] = [];
  for (const {sizeM, maxDeviationM} of SQUARE_LEVELS) {
    const squares = sumIntoSquares(
      records,
      offsets,
      valueField,
      address,
      sizeM,
    );
    const unevenSquares: Square[] = [];
    // A split adds up to three vertices.
    const maxSplitCount = Math.max(
      0,
      Math.floor((MAX_VERTEX_COUNT - vertices.length - squares.length) / 3),
    );
    for (const square of squares) {
      if (
        square.isAtEdge ||
        getVariance(square) > maxDeviationM * maxDeviationM
      ) {
        unevenSquares.push(square);
      } else {
        vertices.push(toVertex(square));
      }
    }
    if (unevenSquares.length > maxSplitCount) {
      unevenSquares.sort((a, b) => getVariance(b) - getVariance(a));
      vertices.push(...unevenSquares.splice(maxSplitCount).map(toVertex));
    }
    offsets = unevenSquares.flatMap(square => square.offsets);
  }
  return vertices;
}
