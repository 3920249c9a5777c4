import {sum} from 'd3-array';

import {
  type BottomQuantity,
  HARDNESS_LEVELS,
  HARDNESS_SCALE,
} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import {
  CELL_DEPTH,
  CELL_FIELD_COUNT,
  CELL_ATTRIBUTE,
  CELL_SIZE_M,
  CELL_X,
  CELL_Y,
} from '../reduction/ScanCells';
import {averageInSquares, type Square} from './averageInSquares';
import type {TileAddress} from './grid';

export type Quantity = 'depth' | BottomQuantity;

/** The mean of all scans in a square. Depths are below the reference level. */
export interface Vertex extends Point {
  value: number;
  depthM: number;
  /** From a square that was split: on a slope, beside one, or at the end of a track. */
  isDetail: boolean;
  /** It fills a gap or is among scattered soundings, where a gap is no sign of land. */
  isSparse: boolean;
  /** The square's shallowest cell, unless its cells are all alike. */
  top?: Point & {depthM: number};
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
/** Bounds the time of one triangulation where many scans disagree. */
const MAX_VERTEX_COUNT = 900;
/** A square whose depths have a smaller standard deviation has no top. */
const MIN_TOP_DEVIATION_M = 0.03;
/** Keeps an attribute of 0, and a hardness of 1, inside the bands. */
const ATTRIBUTE_MARGIN = 1e-3;
const MAX_HARDNESS =
  HARDNESS_LEVELS.length * HARDNESS_SCALE.interval - ATTRIBUTE_MARGIN;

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

function findTop(
  {offsets, variance}: Square,
  records: Float32Array,
): Vertex['top'] {
  if (variance < MIN_TOP_DEVIATION_M * MIN_TOP_DEVIATION_M) {
    return undefined;
  }
  let top = offsets[0];
  for (let index = 1; index < offsets.length; index++) {
    if (records[offsets[index] + CELL_DEPTH] < records[top + CELL_DEPTH]) {
      top = offsets[index];
    }
  }
  return {
    x: records[top + CELL_X],
    y: records[top + CELL_Y],
    depthM: records[top + CELL_DEPTH],
  };
}

function toVertex(
  square: Square,
  records: Float32Array,
  isDetail: boolean,
  isScattered: boolean,
): Vertex {
  const {x, y, value, depthM, weight} = square;
  const isSparse = isScattered || weight < 1;
  return {
    x,
    y,
    value,
    depthM,
    isDetail,
    isSparse,
    top: findTop(square, records),
  };
}

/** Averages the scans' cells in one tile: in large squares where the bottom is even, and in small ones where it is steep. */
export function mergeCells(
  sources: CellSource[],
  address: TileAddress,
  quantity: Quantity,
): Vertex[] {
  const records = concatenateSources(sources);
  const valueField = quantity === 'depth' ? CELL_DEPTH : CELL_ATTRIBUTE;
  let offsets: number[] = [];
  const {length} = records;
  for (let offset = 0; offset < length; offset += CELL_FIELD_COUNT) {
    if (quantity === 'depth') {
      offsets.push(offset);
    } else if (records[offset + CELL_ATTRIBUTE] >= 0) {
      records[offset + CELL_ATTRIBUTE] = clamp(
        records[offset + CELL_ATTRIBUTE],
        ATTRIBUTE_MARGIN,
        quantity === 'hardness' ? MAX_HARDNESS : Infinity,
      );
      offsets.push(offset);
    }
  }

  const vertices: Vertex[] = [];
  let isScattered = false;
  // The largest squares would hide a clearing in weed, which the depth does not show.
  const levels = SQUARE_LEVELS.slice(
    quantity === 'weed' || offsets.length < MIN_DENSE_CELL_COUNT ? 1 : 0,
  );
  for (const {sizeM, maxDeviationM} of levels) {
    const squares = averageInSquares(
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
        vertices.push(toVertex(square, records, isDetail, isScattered));
      }
    }
    if (unevenSquares.length > maxSplitCount) {
      unevenSquares.sort((a, b) => b.variance - a.variance);
      vertices.push(
        ...unevenSquares
          .splice(maxSplitCount)
          .map(square => toVertex(square, records, true, isScattered)),
      );
    }
    offsets = unevenSquares.flatMap(square => square.offsets);
  }
  return vertices;
}
