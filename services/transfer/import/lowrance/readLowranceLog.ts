import {TransferError} from '../../TransferError';
import type {EchoLog, FileContents} from '../parsedFile';
import {PingTable} from '../PingTable';
import {getRangeM, resampleEcho} from '../resampleEcho';
import {forEachChunk, type ReadContext, type SourceFile} from '../sourceFile';
import {LowranceDecoder} from './LowranceDecoder';

const CHUNK_BYTES = 32 * 1024;
/** Channels 0 to 2, the best first: the primary beam, the secondary one and DownScan. */
const DOWNWARD_CHANNEL_COUNT = 3;
/** A beam with a smaller share of the fullest beam's pings was switched off for most of the log. */
const MIN_PING_SHARE = 0.1;

/** Reads an SL2 or SL3 log as one track. The echoes are read again when they are stored. */
export async function readLowranceLog(
  file: SourceFile,
  context: ReadContext,
): Promise<FileContents> {
  const beams = Array.from({length: DOWNWARD_CHANNEL_COUNT}, (_, channel) => ({
    channel,
    pings: new PingTable(),
    maxRangeM: 0,
  }));
  const decoder = new LowranceDecoder();
  const {isFinished} = decoder;
  let hasFrames = false;
  await forEachChunk(file, {...context, isFinished}, CHUNK_BYTES, chunk => {
    for (const frame of decoder.push(chunk)) {
      const {channel, position, depthM, tempC, timeMs} = frame;
      const beam = beams.at(channel);
      hasFrames = true;
      if (beam) {
        const {lat = NaN, lon = NaN} = position ?? {};
        beam.pings.add({lat, lon, depthM, tempC, timeMs});
        beam.maxRangeM = Math.max(beam.maxRangeM, getRangeM(frame));
      }
    }
  });

  const maxCount = Math.max(...beams.map(({pings}) => pings.count));
  const beam = beams.find(({pings}) => pings.count > maxCount * MIN_PING_SHARE);
  if (!beam) {
    throw new TransferError({
      reason: hasFrames ? 'noDownwardBeam' : 'damagedLog',
    });
  }
  await context.task.forEachIndex(decoder.damagedPartCount, () =>
    context.skipLog.add('damagedPart'),
  );
  return beam.pings.finish(
    {
      maxRangeM: beam.maxRangeM,
      readFrames: createFrameReader(file, beam.channel, beam.pings),
    },
    context,
  );
}

function createFrameReader(
  file: SourceFile,
  channel: number,
  pings: PingTable,
): EchoLog['readFrames'] {
  return (task, onFrames) => {
    const decoder = new LowranceDecoder();
    const {isFinished} = decoder;
    const addFrame = pings.createFrameSink(onFrames);
    return forEachChunk(file, {task, isFinished}, CHUNK_BYTES, async chunk => {
      for (const frame of decoder.push(chunk)) {
        if (frame.channel === channel) {
          await addFrame(resampleEcho(frame));
        }
      }
    });
  };
}
