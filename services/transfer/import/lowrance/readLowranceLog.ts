import {TransferError} from '../../TransferError';
import {EchoTrackBuilder, type PingReader} from '../EchoTrackBuilder';
import type {FileContents} from '../parsedFile';
import {getRangeM, resampleEcho} from '../resampleEcho';
import {
  forEachChunk,
  type ReadContext,
  type SourceFile,
  type StreamContext,
} from '../sourceFile';
import {LowranceDecoder, type LowranceFrame} from './LowranceDecoder';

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
    track: new EchoTrackBuilder(),
    maxRangeM: 0,
  }));
  let hasFrames = false;
  const damagedPartCount = await readFrames(file, context, frames => {
    for (const frame of frames) {
      const beam = beams.at(frame.channel);
      hasFrames = true;
      if (beam) {
        beam.track.add(frame);
        beam.maxRangeM = Math.max(beam.maxRangeM, getRangeM(frame));
      }
    }
  });

  const maxCount = Math.max(...beams.map(({track}) => track.pingCount));
  const beam = beams.find(
    ({track}) => track.pingCount > maxCount * MIN_PING_SHARE,
  );
  if (!beam) {
    throw new TransferError({
      reason: hasFrames ? 'noDownwardBeam' : 'damagedLog',
    });
  }
  context.skipLog.addCount('damagedPart', damagedPartCount);
  const {channel, track, maxRangeM} = beam;
  const readPings: PingReader = async (task, onPing) => {
    await readFrames(file, {task}, async frames => {
      for (const frame of frames) {
        if (frame.channel === channel) {
          await onPing(frame, resampleEcho(frame));
        }
      }
    });
  };
  return track.finish({maxRangeM, readPings}, context.skipLog);
}

/** Returns the number of damaged parts. */
async function readFrames(
  file: SourceFile,
  context: StreamContext,
  onFrames: (frames: LowranceFrame[]) => void | Promise<void>,
): Promise<number> {
  const decoder = new LowranceDecoder();
  const {isFinished} = decoder;
  await forEachChunk(file, {...context, isFinished}, CHUNK_BYTES, chunk =>
    onFrames(decoder.push(chunk)),
  );
  return decoder.damagedPartCount;
}
