import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {concatenateBytes} from '../../../models/concatenateBytes';
import {clamp} from '../../../models/math';
import type {Ping} from '../../../models/ping';
import type {Position} from '../../../models/position';
import type {Task} from '../../common/Task';
import {encodeRecord, FRAME_FILE_HEADER} from '../../scans/storage/scanFormat';
import type {ScanReader} from '../../scans/storage/ScanReader';
import {selectPings} from './selectPings';

const BATCH_FRAME_COUNT = 128;
/** A longer pause between two pings would mark a rest. */
const MAX_PING_INTERVAL_MS = 10_000;
const NO_SAMPLES = new Uint8Array(0);

interface Options {
  reader: ScanReader;
  path: string;
  secretTargets: Position[];
  includeEchoes: boolean;
  onFramesRead(frameCount: number): void;
}

/** Reads only the index. A missing value stays NaN, which is how it is stored. */
async function readPingsWithoutEchoes(
  reader: ScanReader,
  start: number,
  count: number,
): Promise<Ping[]> {
  const soundings = await reader.readSoundings(start, count);
  return Array.from(soundings.timeMs, (t, index) => ({
    t,
    lat: soundings.lat[index],
    lon: soundings.lon[index],
    depthM: soundings.depthM[index],
    tempC: soundings.tempC[index],
    hardness: soundings.hardness[index],
    echo: NO_SAMPLES,
    rangeM: 0,
    fish: [],
  }));
}

/** Writes the pings that `selectPings` allows as a frame file whose clock skips the others. `startMs` is the first one's time in the scan. */
export async function writeSharedScan(
  files: FileAdapter,
  {reader, path, secretTargets, includeEchoes, onFramesRead}: Options,
  task: Task,
): Promise<{frameCount: number; startMs: number}> {
  const ranges = await selectPings(reader, secretTargets, task);
  let rangeIndex = 0;
  let sourceTimeMs = 0;
  let timeMs: number | null = null;

  const writeBatch = async (start: number, end: number): Promise<void> => {
    const pings = await (includeEchoes
      ? reader.readFrames(start, end - start)
      : readPingsWithoutEchoes(reader, start, end - start));
    await task.checkpoint();
    const records: Uint8Array[] = [];
    pings.forEach((ping, offset) => {
      const intervalMs = ping.t - sourceTimeMs || 0;
      sourceTimeMs = ping.t;
      if (start + offset === ranges.at(rangeIndex)?.end) {
        rangeIndex++;
      }
      if (start + offset >= (ranges.at(rangeIndex)?.start ?? Infinity)) {
        timeMs =
          timeMs === null
            ? 0
            : timeMs + clamp(intervalMs, 0, MAX_PING_INTERVAL_MS);
        records.push(encodeRecord({...ping, t: timeMs}));
      }
    });
    await files.appendBulk(path, concatenateBytes(records));
    onFramesRead(pings.length);
  };

  await files.write(path, FRAME_FILE_HEADER);
  await task.forEachBatch(reader.frameCount, writeBatch, BATCH_FRAME_COUNT);
  const first = await reader.readSoundings(ranges.at(0)?.start ?? 0, 1);
  return {
    frameCount: sum(ranges, ({start, end}) => end - start),
    startMs: first.timeMs[0],
  };
}
