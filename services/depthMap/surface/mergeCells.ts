import {sum} from 'd3-array';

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
  /** From a square that was split: on a slope, beside one, or at the end of a track. */
  isDetail: boolean;
  /** It fills a gap or is among scattered soundings, where a gap is no sign of land. */
  isSparse: boolean;
}

export interface CellSource {
  records: Float32Array;
  depthOffsetM: number;
}

/** A square is split when its depths have a larger standard deviation. */
const SQUARE_LEVELS = [
  {sizeM: 8, maxDeviationM: 0.2},
  {sizeM: 4, maxDeviationM: 0.13},
  {sizeM: CELL_SIZE_M, maxDeviationM: Infinity},
];
/** A tile with fewer cells is quick to triangulate without the largest squares. */
const MIN_DENSE_CELL_COUNT = 200;
/** Along a track, one of the largest squares holds more sounded cells than this on average. */
const MIN_TRACK_WEIGHT = 1.2;
/** The neighbours of a square that deviates this much, or of a step this steep, are split too, which keeps an edge sharp. */
const MIN_EDGE_VARIANCE = 0.3 ** 2;
const MIN_EDGE_SLOPE = 0.25;
/** Bounds the time of one triangulation where many scans disagree. */
const MAX_VERTEX_COUNT = 900;
/** Keeps a hardness of 0 or 1 inside the bands. */
const HARDNESS_MARGIN = 1e-3;
const MAX_HARDNESS =
  HARDNESS_LEVELS.length * HARDNESS_SCALE.interval - HARDNESS_MARGIN;

/** Holds weighted sums until `divideSums` turns them into means. `offsets` are those of its records. */
interface Square extends Omit<Vertex, 'isDetail' | 'isSparse'> {
  variance: number;
  weight: number;
  offsets: number[];
  index: number;
  isAtEdge: boolean;
  neighbourCount: number;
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

/** Single precision, so that a vertex is the same after it was cached. */
function divideSums(square: Square): void {
  const {weight} = square;
  const depthM = square.depthM / weight;
  square.x = Math.fround(square.x / weight);
  square.y = Math.fround(square.y / weight);
  square.value = Math.fround(square.value / weight);
  square.depthM = Math.fround(depthM);
  square.variance = square.variance / weight - depthM * depthM;
}

/** `squareNumbers` maps an index in the tile to a position in `squares`, counted from 1. */
function markEdges(
  squares: Square[],
  squareNumbers: Uint16Array,
  columnCount: number,
  minStepM: number,
): void {
  const forwardSteps = [1, columnCount - 1, columnCount, columnCount + 1];
  for (const square of squares) {
    for (let step = 0; step < forwardSteps.length; step++) {
      const squareNumber = squareNumbers[square.index + forwardSteps[step]];
      if (squareNumber > 0) {
        const other = squares[squareNumber - 1];
        const stepM = square.depthM - other.depthM;
        square.neighbourCount++;
        other.neighbourCount++;
        if (
          stepM > minStepM ||
          stepM < -minStepM ||
          square.variance > MIN_EDGE_VARIANCE ||
          other.variance > MIN_EDGE_VARIANCE
        ) {
          square.isAtEdge = true;
          other.isAtEdge = true;
        }
      }
    }
  }
}

/** The last column and row only catch positions that round onto the border. */
function isOnBorder(index: number, columnCount: number): boolean {
  const column = index % columnCount;
  const row = (index - column) / columnCount;
  return (
    column === 0 ||
    row === 0 ||
    column >= columnCount - 2 ||
    row >= columnCount - 2
  );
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
        variance: depthM * weightedDepthM,
        weight,
        offsets: [offset],
        index,
        isAtEdge: false,
        // A track may go on in the next tile.
        neighbourCount: isOnBorder(index, columnCount) ? 1 : 0,
      });
    } else {
      const square = squares[squareNumber - 1];
      square.x += x * weight;
      square.y += y * weight;
      square.value += value;
      square.depthM += weightedDepthM;
      square.variance += depthM * weightedDepthM;
      square.weight += weight;
      square.offsets.push(offset);
    }
  }
  squares.forEach(divideSums);
  if (sizeM > CELL_SIZE_M) {
    markEdges(squares, squareNumbers, columnCount, MIN_EDGE_SLOPE * sizeM);
  }
  return squares;
}

function toVertex(
  {x, y, value, depthM, weight}: Square,
  isDetail: boolean,
  isScattered: boolean,
): Vertex {
  return {x, y, value, depthM, isDetail, isSparse: isScattered || weight < 1};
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
  let isScattered = false;
  const levels = SQUARE_LEVELS.slice(
    offsets.length < MIN_DENSE_CELL_COUNT ? 1 : 0,
  );
  for (const {sizeM, maxDeviationM} of levels) {
    const squares = sumIntoSquares(
      records,
      offsets,
      valueField,
      address,
      sizeM,
    );
    const isDetail = sizeM < levels[0].sizeM;
    if (!isDetail) {
      isScattered =
        sum(squares, square => square.weight) <
        MIN_TRACK_WEIGHT * squares.length;
    }
    const unevenSquares: Square[] = [];
    // A split adds up to three vertices.
    const maxSplitCount = Math.max(
      0,
      Math.floor((MAX_VERTEX_COUNT - vertices.length - squares.length) / 3),
    );
    for (const square of squares) {
      // A large square would pull back the end of a track.
      const isEnd = !isDetail && square.neighbourCount <= 1;
      if (
        isEnd ||
        square.isAtEdge ||
        square.variance > maxDeviationM * maxDeviationM
      ) {
        unevenSquares.push(square);
      } else {
        vertices.push(toVertex(square, isDetail, isScattered));
      }
    }
    if (unevenSquares.length > maxSplitCount) {
      unevenSquares.sort((a, b) => b.variance - a.variance);
      vertices.push(
        ...unevenSquares
          .splice(maxSplitCount)
          .map(square => toVertex(square, true, isScattered)),
      );
    }
    offsets = unevenSquares.flatMap(square => square.offsets);
  }
  return vertices;
}
