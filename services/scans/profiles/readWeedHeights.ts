import type {Task} from '../../common/Task';
import {EchoAnalyzer} from '../../echogram/analysis/EchoAnalyzer';
import {WEED_WINDOW_PING_COUNT} from '../../echogram/analysis/WeedFilter';
import type {ScanReader} from '../storage/ScanReader';

const BLOCK_PING_COUNT = 64;

/**
 * The weed height in metres under each ping of `readSoundings(start, count)`: 0 on clean ground, NaN when unknown.
 * The result does not depend on how a scan is split into calls.
 */
export async function readWeedHeights(
  reader: Pick<ScanReader, 'frameCount' | 'readFrames'>,
  start: number,
  count: number,
  task: Task,
): Promise<Float32Array> {
  const firstIndex = Math.max(0, start - WEED_WINDOW_PING_COUNT);
  const endIndex = Math.min(start + count, reader.frameCount);
  const heightsM = new Float32Array(Math.max(0, endIndex - firstIndex));
  const analyzer = new EchoAnalyzer({findsArches: false});
  await task.forEachBatch(
    heightsM.length,
    async (offset, end) => {
      const pings = await reader.readFrames(firstIndex + offset, end - offset);
      pings.forEach((ping, index) => {
        heightsM[offset + index] = analyzer.analyze(ping).weed?.heightM ?? NaN;
      });
    },
    BLOCK_PING_COUNT,
  );
  return heightsM.subarray(start - firstIndex);
}
