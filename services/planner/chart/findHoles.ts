import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';

/** A run of nodes in one row, without `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Fills the region of zeros in `mask` around `seed`. The first and last column and row of `mask` are 1. */
async function fillRegion(
  mask: Uint8Array,
  columnCount: number,
  seed: number,
  task: Task,
): Promise<Span[]> {
  const spans: Span[] = [];
  const seeds = [seed];
  while (seeds.length > 0) {
    const node = seeds.pop()!;
    if (mask[node]) {
      continue;
    }
    const start = mask.lastIndexOf(1, node) + 1;
    const end = mask.indexOf(1, node);
    mask.fill(1, start, end);
    spans.push({start, end});
    for (const offset of [-columnCount, columnCount]) {
      const row = mask.subarray(start + offset, end + offset);
      for (let index = row.indexOf(0); index >= 0;) {
        seeds.push(start + offset + index);
        const runEnd = row.indexOf(1, index);
        index = runEnd < 0 ? -1 : row.indexOf(0, runEnd);
      }
    }
    if (spans.length % 100 === 0) {
      await task.checkpoint();
    }
  }
  return spans;
}

/** The unpainted regions that the paint surrounds. */
export async function findHoles(
  {columnCount}: DepthRaster,
  paintMask: Uint8Array,
  task: Task,
): Promise<Span[][]> {
  const mask = paintMask.slice().fill(1, 0, columnCount).fill(1, -columnCount);
  for (let node = columnCount; node < mask.length; node += columnCount) {
    mask.fill(1, node - 1, node + 1);
  }
  const regions: Span[][] = [];
  for (let seed = mask.indexOf(0); seed >= 0; seed = mask.indexOf(0, seed)) {
    regions.push(await fillRegion(mask, columnCount, seed, task));
  }
  // The first region starts in the raster's padding, so it is the outside.
  return regions.slice(1);
}
