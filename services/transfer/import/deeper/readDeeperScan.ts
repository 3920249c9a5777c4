import {bisectCenter} from 'd3-array';

import type {EchoLog, FileContents} from '../parsedFile';
import type {PingTable} from '../PingTable';
import {
  getRangeM,
  NO_ECHO,
  resampleEcho,
  type LoggedEcho,
} from '../resampleEcho';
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

/** Reads the two files of Deeper's "Scan data" export as one track. The echoes are read again when they are stored. */
export async function readDeeperScan(
  file: SourceFile,
  context: ReadContext,
): Promise<FileContents> {
  const {echoFile} = file;
  if (!echoFile) {
    throw new Error(`File ${file.name} has no echoFile`);
  }
  const {pings, timesMs} = await readBathymetry(file, context);
  const estimator = new EchoScaleEstimator();
  let longestSamples: Uint16Array = new Uint16Array(0);
  const unmatchedCount = await forEachEcho(
    echoFile,
    timesMs,
    context,
    (pingIndex, samples) => {
      const {depthM} = pings.getRow(pingIndex);
      estimator.add(samples, depthM);
      if (samples.length > longestSamples.length) {
        longestSamples = samples;
      }
    },
  );
  await context.task.forEachIndex(unmatchedCount, () =>
    context.skipLog.add('noDepth'),
  );

  const scale = estimator.getScale();
  return pings.finish(
    {
      maxRangeM: getRangeM(toLoggedEcho(longestSamples, scale)),
      readFrames: createFrameReader(echoFile, {pings, timesMs}, scale),
    },
    context,
  );
}

function toLoggedEcho(samples: Uint16Array, scale: EchoScale): LoggedEcho {
  const lowerLimitM = samples.length / scale.samplesPerMetre;
  return {samples, upperLimitM: 0, lowerLimitM};
}

/** Visits each echo that has a ping at its time, in the pings' order. Returns the number of other echoes. */
async function forEachEcho(
  echoFile: SourceFile,
  timesMs: number[],
  context: StreamContext,
  visit: EchoVisitor,
): Promise<number> {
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

function createFrameReader(
  echoFile: SourceFile,
  {pings, timesMs}: {pings: PingTable; timesMs: number[]},
  scale: EchoScale,
): EchoLog['readFrames'] {
  const gain = 255 / scale.maxIntensity;
  return async (task, onFrames) => {
    const addFrame = pings.createFrameSink(onFrames);
    let nextIndex = 0;
    const addFramesWithoutEcho = async (endIndex: number): Promise<void> => {
      for (; nextIndex < endIndex; nextIndex++) {
        await addFrame(NO_ECHO);
      }
    };
    await forEachEcho(echoFile, timesMs, {task}, async (index, samples) => {
      await addFramesWithoutEcho(index);
      await addFrame(resampleEcho(toLoggedEcho(samples, scale), gain));
      nextIndex++;
    });
    await addFramesWithoutEcho(pings.count);
  };
}
