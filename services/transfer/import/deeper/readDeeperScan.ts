import {bisectCenter} from 'd3-array';

import {EchoTrackBuilder, type PingReader} from '../EchoTrackBuilder';
import type {FileContents} from '../parsedFile';
import {
  getRangeM,
  NO_ECHO,
  resampleEcho,
  type LoggedEcho,
} from '../resampleEcho';
import type {RowTable} from '../RowTable';
import {SkipLog} from '../SkipLog';
import {
  forEachChunk,
  type ReadContext,
  type SourceFile,
  type StreamContext,
} from '../sourceFile';
import {EchoRowDecoder, type EchoRow} from './EchoRowDecoder';
import {EchoScaleEstimator, type EchoScale} from './EchoScaleEstimator';
import {readBathymetry} from './readBathymetry';

const CHUNK_BYTES = 16 * 1024;
/** Under half the time between two pings. */
const MAX_TIME_DIFFERENCE_MS = 30;

type EchoVisitor = (
  pingIndex: number,
  samples: Uint16Array,
) => void | Promise<void>;

/** Reads the two files of Deeper's "Scan data" export as one track. Both are read again when they are stored. */
export async function readDeeperScan(
  file: SourceFile,
  context: ReadContext,
): Promise<FileContents> {
  const {echoFile} = file;
  if (!echoFile) {
    throw new Error(`File ${file.name} has no echoFile`);
  }
  const pings = await readBathymetry(file, context);
  const estimator = new EchoScaleEstimator();
  let longestSamples: Uint16Array = new Uint16Array(0);
  const unmatchedCount = await forEachEcho(
    echoFile,
    pings,
    context,
    (pingIndex, samples) => {
      const {depthM} = pings.getRow(pingIndex);
      estimator.add(samples, depthM);
      if (samples.length > longestSamples.length) {
        longestSamples = samples;
      }
    },
  );
  context.skipLog.addCount('noDepth', unmatchedCount);

  const track = new EchoTrackBuilder();
  await context.task.forEachIndex(pings.count, index =>
    track.add(pings.getRow(index)),
  );
  const scale = estimator.getScale();
  return track.finish(
    {
      maxRangeM: getRangeM(toLoggedEcho(longestSamples, scale)),
      readPings: createPingReader(file, echoFile, scale),
    },
    context.skipLog,
  );
}

function toLoggedEcho(samples: Uint16Array, scale: EchoScale): LoggedEcho {
  const lowerLimitM = samples.length / scale.samplesPerMetre;
  return {samples, upperLimitM: 0, lowerLimitM};
}

/** Visits each echo that has a ping at its time, in the pings' order. Returns the number of other echoes. */
async function forEachEcho(
  echoFile: SourceFile,
  pings: RowTable,
  context: StreamContext,
  visit: EchoVisitor,
): Promise<number> {
  const timesMs = pings.getColumns().timeMs;
  const decoder = new EchoRowDecoder();
  let nextIndex = 0;
  let unmatchedCount = 0;
  const visitRows = async (rows: EchoRow[]): Promise<void> => {
    for (const {timeMs, samples} of rows) {
      const index =
        timesMs[nextIndex] === timeMs
          ? nextIndex
          : bisectCenter(timesMs, timeMs, nextIndex);
      if (Math.abs(timesMs[index] - timeMs) <= MAX_TIME_DIFFERENCE_MS) {
        nextIndex = index + 1;
        await visit(index, samples);
      } else {
        unmatchedCount++;
      }
    }
  };
  await forEachChunk(echoFile, context, CHUNK_BYTES, chunk =>
    visitRows(decoder.push(chunk)),
  );
  await visitRows(decoder.flush());
  return unmatchedCount;
}

function createPingReader(
  file: SourceFile,
  echoFile: SourceFile,
  scale: EchoScale,
): PingReader {
  const gain = 255 / scale.maxIntensity;
  return async (task, onPing) => {
    const pings = await readBathymetry(file, {task, skipLog: new SkipLog()});
    let nextIndex = 0;
    const addPingsWithoutEcho = async (endIndex: number): Promise<void> => {
      while (nextIndex < endIndex) {
        await onPing(pings.getRow(nextIndex++), NO_ECHO);
      }
    };
    await forEachEcho(echoFile, pings, {task}, async (index, samples) => {
      await addPingsWithoutEcho(index);
      const echo = resampleEcho(toLoggedEcho(samples, scale), gain);
      await onPing(pings.getRow(nextIndex++), echo);
    });
    await addPingsWithoutEcho(pings.count);
  };
}
