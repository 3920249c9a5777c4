import {max, min} from 'd3-array';

import type {DepthGrid, MapDepth, Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';

/** Unpainted nodes around the tiles, for the suspect water beyond the survey's edge. */
const PADDING_NODE_COUNT = 22;
const UNPAINTED = -45;

/** The tiles of a depth grid in one array per quantity, row by row from the south-west corner. */
export class DepthRaster {
  readonly spacingM: number;
  readonly levelM: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly bounds: Rectangle;
  readonly values: Float32Array;
  /** `values`, made shallow enough that no ridge between two nodes reads too deep. */
  readonly leastValues: Float32Array;
  readonly coverage: Int8Array;
  readonly measuredCoverage: Int8Array;

  private readonly firstColumn: number;
  private readonly firstRow: number;

  /** `grid` has at least one tile. */
  static async create(grid: DepthGrid, task: Task): Promise<DepthRaster> {
    const raster = new DepthRaster(grid);
    const {tileNodeCount} = grid;
    for (const tile of grid.tiles) {
      await task.checkpoint();
      let target =
        (tile.firstRow - raster.firstRow) * raster.columnCount +
        (tile.firstColumn - raster.firstColumn);
      for (let start = 0; start < tile.values.length; start += tileNodeCount) {
        const end = start + tileNodeCount;
        raster.values.set(tile.values.subarray(start, end), target);
        raster.coverage.set(tile.coverage.subarray(start, end), target);
        raster.measuredCoverage.set(
          tile.measuredCoverage.subarray(start, end),
          target,
        );
        target += raster.columnCount;
      }
    }
    raster.leastValues.set(raster.values);
    for (const {ridgePoints} of grid.tiles) {
      await task.checkpoint();
      for (let index = 0; index < ridgePoints.length; index += 3) {
        raster.limitDepth(
          ridgePoints[index],
          ridgePoints[index + 1],
          ridgePoints[index + 2],
        );
      }
    }
    return raster;
  }

  private constructor({tiles, tileNodeCount, nodeSpacingM, levelM}: DepthGrid) {
    const columns = tiles.map(tile => tile.firstColumn);
    const rows = tiles.map(tile => tile.firstRow);
    const endOffset = tileNodeCount + PADDING_NODE_COUNT;
    this.spacingM = nodeSpacingM;
    this.levelM = levelM;
    this.firstColumn = min(columns)! - PADDING_NODE_COUNT;
    this.firstRow = min(rows)! - PADDING_NODE_COUNT;
    this.columnCount = max(columns)! + endOffset - this.firstColumn;
    this.rowCount = max(rows)! + endOffset - this.firstRow;
    this.bounds = {
      minX: this.firstColumn * nodeSpacingM,
      minY: this.firstRow * nodeSpacingM,
      maxX: (this.firstColumn + this.columnCount - 1) * nodeSpacingM,
      maxY: (this.firstRow + this.rowCount - 1) * nodeSpacingM,
    };
    const nodeCount = this.columnCount * this.rowCount;
    this.values = new Float32Array(nodeCount).fill(NaN);
    this.leastValues = new Float32Array(nodeCount);
    this.coverage = new Int8Array(nodeCount).fill(UNPAINTED);
    this.measuredCoverage = new Int8Array(nodeCount).fill(UNPAINTED);
  }

  getPoint(node: number): Point {
    return {
      x: this.bounds.minX + (node % this.columnCount) * this.spacingM,
      y: this.bounds.minY + Math.floor(node / this.columnCount) * this.spacingM,
    };
  }

  /** -1 outside the raster. */
  findNearestNode(x: number, y: number): number {
    const {spacingM, columnCount} = this;
    const column = x / spacingM - this.firstColumn + 0.5;
    const row = y / spacingM - this.firstRow + 0.5;
    return column < 0 ||
      row < 0 ||
      column >= columnCount ||
      row >= this.rowCount
      ? -1
      : (row | 0) * columnCount + (column | 0);
  }

  /** Null where the map is unpainted. */
  getDepth(x: number, y: number): MapDepth | null {
    const {spacingM, columnCount} = this;
    const south = this.findNearestNode(x - spacingM / 2, y - spacingM / 2);
    const north = south + columnCount;
    const east = x / spacingM - Math.floor(x / spacingM);
    const up = y / spacingM - Math.floor(y / spacingM);
    const sample = (nodes: ArrayLike<number>): number =>
      (nodes[south] * (1 - east) + nodes[south + 1] * east) * (1 - up) +
      (nodes[north] * (1 - east) + nodes[north + 1] * east) * up;
    const depthM = sample(this.leastValues) + this.levelM;
    return sample(this.coverage) > 0 && !Number.isNaN(depthM)
      ? {
          depthM: Math.max(0, depthM),
          isMeasured: sample(this.measuredCoverage) > 0,
        }
      : null;
  }

  /** Raises the deeper nodes around `x, y` until the value between them is at most `value`. */
  private limitDepth(x: number, y: number, value: number): void {
    const {spacingM, columnCount, leastValues} = this;
    const south = this.findNearestNode(x - spacingM / 2, y - spacingM / 2);
    const east = x / spacingM - Math.floor(x / spacingM);
    const up = y / spacingM - Math.floor(y / spacingM);
    const nodes = [
      south,
      south + 1,
      south + columnCount,
      south + columnCount + 1,
    ];
    let deeperSum = 0;
    let shallowerSum = 0;
    for (let corner = 0; corner < 4; corner++) {
      const weight =
        (corner % 2 ? east : 1 - east) * (corner > 1 ? up : 1 - up);
      const difference = weight * (leastValues[nodes[corner]] - value);
      deeperSum += difference > 0 ? difference : 0;
      shallowerSum -= difference < 0 ? difference : 0;
    }
    for (let corner = 0; corner < 4 && deeperSum > shallowerSum; corner++) {
      const difference = leastValues[nodes[corner]] - value;
      if (difference > 0) {
        leastValues[nodes[corner]] =
          value + (difference * shallowerSum) / deeperSum;
      }
    }
  }
}
