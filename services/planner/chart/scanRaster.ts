import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';

/** What the soundings say about a node. */
export const SOURCES = {unsurveyed: 0, interpolated: 1, measured: 2} as const;

/** The paint reaches 5 m beyond the outermost soundings, where there may be land. Only the first 2.2 m count. */
const MIN_TRUSTED_COVERAGE = 28;
export const MAX_COVERAGE = 50;
export const COVERAGE_PER_M = 10;
const ROWS_PER_STEP = 8;

export interface RasterScan {
  /** One of `SOURCES` per node. */
  sources: Uint8Array;
  /** 1 per painted node. */
  paintMask: Uint8Array;
  /** The painted nodes near the painted edge. */
  fringeNodes: number[];
  measuredShallowNodes: number[];
  interpolatedShallowNodes: number[];
  /** Those that are deep enough. */
  interpolatedNodes: number[];
}

/** The only pass over all nodes; later stages work from its lists. */
export async function scanRaster(
  raster: DepthRaster,
  minDepthM: number,
  task: Task,
): Promise<RasterScan> {
  const {leastValues: values, coverage, measuredCoverage} = raster;
  const {interpolated, measured} = SOURCES;
  const minValue = minDepthM - raster.levelM;
  const scan: RasterScan = {
    sources: new Uint8Array(values.length),
    paintMask: new Uint8Array(values.length),
    fringeNodes: [],
    measuredShallowNodes: [],
    interpolatedShallowNodes: [],
    interpolatedNodes: [],
  };
  const {sources, paintMask} = scan;
  const scanNodes = (start: number, end: number): void => {
    for (let node = start; node < end; node++) {
      const inside = coverage[node];
      if (inside <= 0) {
        continue;
      }
      const isMeasured = measuredCoverage[node] > 0;
      paintMask[node] = 1;
      if (inside < MAX_COVERAGE) {
        scan.fringeNodes.push(node);
      }
      if (values[node] < minValue) {
        (isMeasured
          ? scan.measuredShallowNodes
          : scan.interpolatedShallowNodes
        ).push(node);
      } else if (inside >= MIN_TRUSTED_COVERAGE) {
        sources[node] = isMeasured ? measured : interpolated;
        if (!isMeasured) {
          scan.interpolatedNodes.push(node);
        }
      }
    }
  };
  await task.forEachBatch(
    values.length,
    scanNodes,
    ROWS_PER_STEP * raster.columnCount,
  );
  return scan;
}
