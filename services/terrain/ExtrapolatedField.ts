import {clamp} from '../../models/math';
import type {Task} from '../common/Task';
import type {HeightField} from './heightField';

/** Nodes per side of a block. */
const BLOCK_SIZE = 4;
const UNREACHED = 0xffff;
const ROW_BATCH_SIZE = 8;

/** Continues the depths at the painted edge outwards, because the triangles on that edge have corners beyond it. */
export class ExtrapolatedField {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly blockDepthsM: Float32Array;
  /** Each block's Manhattan distance in blocks to one with a depth of its own. */
  private readonly blockDistances: Uint16Array;

  private constructor(private readonly field: HeightField) {
    this.columnCount = Math.ceil(field.columnCount / BLOCK_SIZE);
    this.rowCount = Math.ceil(field.rowCount / BLOCK_SIZE);
    const blockCount = this.columnCount * this.rowCount;
    this.blockDepthsM = new Float32Array(blockCount);
    this.blockDistances = new Uint16Array(blockCount).fill(UNREACHED);
  }

  static async create(
    field: HeightField,
    task: Task,
  ): Promise<ExtrapolatedField> {
    const result = new ExtrapolatedField(field);
    let frontier = await result.seedBlocks(task);
    while (frontier.length > 0) {
      frontier = await result.expandFrontier(frontier, task);
    }
    return result;
  }

  /** Defined for any node, also outside the field. */
  getDepthM(column: number, row: number): number {
    const {columnCount, rowCount, depthsM} = this.field;
    const depthM =
      column < columnCount && row < rowCount
        ? depthsM[row * columnCount + column]
        : NaN;
    return depthM >= 0 ? depthM : this.blockDepthsM[this.getBlock(column, row)];
  }

  /** False only if nothing is painted within `radius` nodes along both axes. */
  isNearPaintedNode(column: number, row: number, radius: number): boolean {
    return (
      this.blockDistances[this.getBlock(column, row)] <=
      2 * Math.ceil(radius / BLOCK_SIZE)
    );
  }

  private getBlock(column: number, row: number): number {
    return (
      clamp(Math.floor(row / BLOCK_SIZE), 0, this.rowCount - 1) *
        this.columnCount +
      clamp(Math.floor(column / BLOCK_SIZE), 0, this.columnCount - 1)
    );
  }

  /** Returns the blocks that have a depth. A node past the painted edge is preferred, as the nearest to the outside. */
  private async seedBlocks(task: Task): Promise<number[]> {
    const {columnCount, rowCount, depthsM, paintedMask} = this.field;
    const {blockDepthsM, blockDistances} = this;
    const seeds: number[] = [];
    const seedRow = (row: number): void => {
      const firstBlock = this.getBlock(0, row);
      for (
        let column = 0, node = row * columnCount;
        column < columnCount;
        column++, node++
      ) {
        if (depthsM[node] >= 0) {
          const block = firstBlock + ((column / BLOCK_SIZE) | 0);
          if (blockDistances[block] === UNREACHED) {
            blockDistances[block] = 0;
            blockDepthsM[block] = depthsM[node];
            seeds.push(block);
          } else if (paintedMask[node] === 0) {
            blockDepthsM[block] = depthsM[node];
          }
        }
      }
    };
    await task.forEachBatch(
      rowCount,
      (start, end) => {
        for (let row = start; row < end; row++) {
          seedRow(row);
        }
      },
      ROW_BATCH_SIZE,
    );
    return seeds;
  }

  /** One step of a breadth-first search. */
  private async expandFrontier(
    frontier: number[],
    task: Task,
  ): Promise<number[]> {
    const {columnCount, blockDepthsM, blockDistances} = this;
    const nextFrontier: number[] = [];
    const visitBlock = (block: number, source: number): void => {
      if (blockDistances[block] === UNREACHED) {
        blockDistances[block] = blockDistances[source] + 1;
        blockDepthsM[block] = blockDepthsM[source];
        nextFrontier.push(block);
      }
    };
    await task.forEachIndex(frontier.length, index => {
      const block = frontier[index];
      const column = block % columnCount;
      visitBlock(block - columnCount, block);
      visitBlock(block + columnCount, block);
      if (column > 0) {
        visitBlock(block - 1, block);
      }
      if (column < columnCount - 1) {
        visitBlock(block + 1, block);
      }
    });
    return nextFrontier;
  }
}
