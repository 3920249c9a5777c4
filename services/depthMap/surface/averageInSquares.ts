import type {Point} from '../../../models/geometry';
import {
  CELL_DEPTH,
  CELL_SIZE_M,
  CELL_WEIGHT,
  CELL_X,
  CELL_Y,
} from '../reduction/ScanCells';
import {getTileRectangle, TILE_SIZE_M, type TileAddress} from './grid';

/** The neighbours of a square that deviates this much, or of a step this steep, are split too, which keeps an edge sharp. */
const MIN_EDGE_VARIANCE = 0.3 ** 2;
const MIN_EDGE_SLOPE = 0.25;

/** Holds weighted sums until `divideSums` turns them into means. `offsets` are those of its records. */
export interface Square extends Point {
  value: number;
  depthM: number;
  variance: number;
  weight: number;
  offsets: number[];
  index: number;
  isAtEdge: boolean;
  neighbourCount: number;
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

/** Averages the records at `offsets` in the squares of one tile. */
export function averageInSquares(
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
