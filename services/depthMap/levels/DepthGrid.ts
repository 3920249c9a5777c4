import type {Point} from '../../../models/geometry';
import {
  CELL_DEPTH,
  CELL_FIELD_COUNT,
  CELL_WEIGHT,
  CELL_X,
  CELL_Y,
} from '../reduction/ScanCells';

const BLOCK_SIZE_M = 7.5;
/** In blocks: from any point between passes 20 m apart, it reaches both. */
const SEARCH_RADIUS = 2;
/** Keeps the keys of a water small integers. Blocks that share a key are 120 km apart. */
const KEYS_PER_ROW = 2 ** 14;
/** Neighbouring cells of a track say much the same. */
const CELL_STRIDE = 2;
/** Limits the weight of a very near block. */
const WEIGHT_DAMPING_M2 = 4;
// Together these accept a point between tracks, or up to 1.4 m beside one.
const SPREAD_DAMPING_M2 = 1;
const MAX_LEVERAGE = 2;
/** On a steeper bank, a metre of GPS error outweighs a change of level. */
const MAX_SLOPE = 0.2;

/** The mean of the cells in a square. */
export interface Block extends Point {
  key: number;
  depthM: number;
  count: number;
}

/** A coarse picture of the bottom, for comparing visits. */
export class DepthGrid {
  private readonly blocks = new Map<number, Block>();
  /** For each key, the blocks of its row within `SEARCH_RADIUS`, from west to east. */
  private readonly rowNeighbours = new Map<number, Block[]>();

  listBlocks(): Block[] {
    return [...this.blocks.values()];
  }

  /** Leaves out the cells that only fill a gap. */
  addCells(records: Float32Array, depthOffsetM: number): void {
    const step = CELL_STRIDE * CELL_FIELD_COUNT;
    const {length} = records;
    for (let offset = 0; offset < length; offset += step) {
      if (records[offset + CELL_WEIGHT] === 1) {
        const x = records[offset + CELL_X];
        const y = records[offset + CELL_Y];
        const key =
          Math.floor(x / BLOCK_SIZE_M) +
          KEYS_PER_ROW * Math.floor(y / BLOCK_SIZE_M);
        this.addPoint(key, x, y, records[offset + CELL_DEPTH] + depthOffsetM);
      }
    }
  }

  addGrid(grid: DepthGrid, depthOffsetM: number): void {
    grid.blocks.forEach(({key, x, y, depthM}) =>
      this.addPoint(key, x, y, depthM + depthOffsetM),
    );
  }

  listNeighbours({key}: Block): Block[] {
    const neighbours: Block[] = [];
    for (let row = -SEARCH_RADIUS; row <= SEARCH_RADIUS; row++) {
      const blocks = this.rowNeighbours.get(key + KEYS_PER_ROW * row);
      if (blocks) {
        neighbours.push(...blocks);
      }
    }
    return neighbours;
  }

  private addPoint(key: number, x: number, y: number, depthM: number): void {
    const block = this.blocks.get(key);
    if (block) {
      const count = ++block.count;
      block.x += (x - block.x) / count;
      block.y += (y - block.y) / count;
      block.depthM += (depthM - block.depthM) / count;
    } else {
      this.addBlock({key, x, y, depthM, count: 1});
    }
  }

  private addBlock(block: Block): void {
    const {key} = block;
    this.blocks.set(key, block);
    for (
      let other = key - SEARCH_RADIUS;
      other <= key + SEARCH_RADIUS;
      other++
    ) {
      const blocks = this.rowNeighbours.get(other);
      if (blocks) {
        let index = blocks.length;
        for (; index > 0 && blocks[index - 1].key > key; index--) {
          blocks[index] = blocks[index - 1];
        }
        blocks[index] = block;
      } else {
        this.rowNeighbours.set(other, [block]);
      }
    }
  }
}

/** A plane through the blocks around a point, weighted by their closeness. */
interface Plane {
  /** At the point. */
  depthM: number;
  slope: number;
  /** The point's distance from the blocks' centroid, against their spread in that direction; large for an extrapolation. */
  leverage: number;
}

function fitPlane(
  {x: pointX, y: pointY}: Point,
  blocks: Block[],
  isLocal: boolean,
): Plane {
  let weightSum = 0;
  let sumX = 0;
  let sumY = 0;
  let sumDepth = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  let sumXDepth = 0;
  let sumYDepth = 0;
  for (let index = 0; index < blocks.length; index++) {
    const {x: blockX, y: blockY, depthM} = blocks[index];
    const x = blockX - pointX;
    const y = blockY - pointY;
    const closeness = 1 / (x * x + y * y + WEIGHT_DAMPING_M2);
    const weight = isLocal ? closeness * closeness * closeness : closeness;
    const weightedX = weight * x;
    const weightedY = weight * y;
    weightSum += weight;
    sumX += weightedX;
    sumY += weightedY;
    sumDepth += weight * depthM;
    sumXX += weightedX * x;
    sumXY += weightedX * y;
    sumYY += weightedY * y;
    sumXDepth += weightedX * depthM;
    sumYDepth += weightedY * depthM;
  }
  const meanX = sumX / weightSum;
  const meanY = sumY / weightSum;
  const meanDepthM = sumDepth / weightSum;
  const varianceX = sumXX / weightSum - meanX * meanX + SPREAD_DAMPING_M2;
  const varianceY = sumYY / weightSum - meanY * meanY + SPREAD_DAMPING_M2;
  const covariance = sumXY / weightSum - meanX * meanY;
  const determinant = varianceX * varianceY - covariance * covariance;
  const depthByX = sumXDepth / weightSum - meanX * meanDepthM;
  const depthByY = sumYDepth / weightSum - meanY * meanDepthM;
  const slopeX = (varianceY * depthByX - covariance * depthByY) / determinant;
  const slopeY = (varianceX * depthByY - covariance * depthByX) / determinant;
  return {
    depthM: meanDepthM - slopeX * meanX - slopeY * meanY,
    slope: Math.sqrt(slopeX * slopeX + slopeY * slopeY),
    leverage:
      (varianceY * meanX * meanX -
        2 * covariance * meanX * meanY +
        varianceX * meanY * meanY) /
      determinant,
  };
}

/** Null on a bank and for an extrapolation. The nearest blocks are preferred, because a wide plane misses the bottom's curve. */
export function predictDepthM(point: Point, blocks: Block[]): number | null {
  const wide = fitPlane(point, blocks, false);
  if (wide.slope > MAX_SLOPE) {
    return null;
  }
  const local = fitPlane(point, blocks, true);
  const plane = local.leverage <= MAX_LEVERAGE ? local : wide;
  return plane.leverage <= MAX_LEVERAGE ? plane.depthM : null;
}
