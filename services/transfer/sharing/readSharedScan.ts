import {concatenateBytes} from '../../../models/concatenateBytes';
import type {Ping} from '../../../models/ping';
import {toPosition} from '../../../models/position';
import {sanitizeFrame, toValidReading} from '../../../models/readingLimits';
import {createSoundings} from '../../../models/soundings';
import {
  decodeRecord,
  FRAME_FILE_HEADER,
  HEADER_BYTES,
  MAX_RECORD_BYTES,
  readRecord,
  readUnverifiedRecord,
} from '../../scans/storage/scanFormat';
import {ExtentsBuilder} from '../import/ExtentsBuilder';
import type {ParsedTrack} from '../import/parsedFile';
import {
  forEachChunk,
  readRange,
  type SourceFile,
  type StreamContext,
} from '../import/sourceFile';
import {sliceColumns} from '../import/trackColumns';
import {TransferError} from '../TransferError';
import {SHARED_WATER_FORMAT, type SharedScan} from './sharedWaterFormat';

const CHUNK_BYTES = 24 * 1024;
const MAX_DURATION_MS = 366 * 24 * 3_600_000;
const MIN_RANGE_M = 0.1;

export function assertIntact(isIntact: boolean): asserts isIntact {
  if (!isIntact) {
    throw new TransferError(SHARED_WATER_FORMAT.refusals.corrupt);
  }
}

function sanitizePing(ping: Ping): Ping {
  const {t, depthM, echo, rangeM, fish} = sanitizeFrame(
    ping.rangeM > 0 && ping.rangeM < MIN_RANGE_M ? {...ping, rangeM: 0} : ping,
  );
  const position = toPosition(ping);
  return {
    t,
    lat: position && position.lat,
    lon: position && position.lon,
    depthM,
    tempC: toValidReading('waterTempC', ping.tempC),
    hardness: toValidReading('hardness', ping.hardness),
    echo,
    rangeM,
    fish: fish.filter(({size}) => size >= 1 && size <= 3),
  };
}

/** Passes every ping of a frame file in batches, without impossible values. Unlike a stored scan, a damaged one is refused. */
async function readPings(
  entry: SourceFile,
  context: StreamContext,
  readNextRecord: typeof readRecord,
  onPings: (pings: Ping[]) => void | Promise<void>,
): Promise<void> {
  const headerRange = {offset: 0, length: HEADER_BYTES};
  const header = await readRange(entry, headerRange, context.task);
  assertIntact(header.join() === FRAME_FILE_HEADER.join());

  let bytes: Uint8Array = new Uint8Array(0);
  let offset = HEADER_BYTES;
  let timeMs = 0;
  await forEachChunk(entry, context, CHUNK_BYTES, chunk => {
    bytes = concatenateBytes([bytes, chunk]);
    const pings: Ping[] = [];
    let record = readNextRecord(bytes, offset);
    for (; record; record = readNextRecord(bytes, offset)) {
      const ping = decodeRecord(record);
      assertIntact(ping.t >= timeMs && ping.t <= MAX_DURATION_MS);
      timeMs = ping.t;
      pings.push(sanitizePing(ping));
      offset += record.length;
    }
    bytes = bytes.subarray(offset);
    offset = 0;
    assertIntact(bytes.length < MAX_RECORD_BYTES);
    return onPings(pings);
  });
  assertIntact(bytes.length === 0);
}

/** Checks and measures a scan. Memory keeps only every `stride`-th sounding; the pings are read again to be stored. */
export async function readSharedScan(
  entry: SourceFile,
  {scan, stride}: {scan: SharedScan; stride: number},
  context: StreamContext,
): Promise<ParsedTrack> {
  const sample = createSoundings(Math.ceil(scan.frameCount / stride));
  const extents = new ExtentsBuilder();
  let frameCount = 0;
  let soundingCount = 0;
  let durationMs = 0;
  let maxRangeM = 0;
  await readPings(entry, context, readRecord, pings => {
    frameCount += pings.length;
    for (const {t, lat, lon, depthM, tempC, echo, rangeM} of pings) {
      durationMs = t;
      maxRangeM = Math.max(maxRangeM, echo.length > 0 ? rangeM : 0);
      if (lat === null || lon === null || depthM === null) {
        continue;
      }
      extents.add(lat, lon, depthM, tempC ?? NaN);
      const index = soundingCount++ / stride;
      if (Number.isInteger(index)) {
        sample.timeMs[index] = t;
        sample.lat[index] = lat;
        sample.lon[index] = lon;
        sample.depthM[index] = depthM;
      }
    }
  });
  assertIntact(frameCount === scan.frameCount);

  return {
    name: '',
    soundings: sliceColumns(sample, 0, Math.ceil(soundingCount / stride)),
    soundingCount,
    echoLog: {
      frameCount,
      maxRangeM,
      // The pass above has verified this copy, and a checksum is a quarter of the import's time.
      readFrames: (task, onFrames) =>
        readPings(entry, {task}, readUnverifiedRecord, onFrames),
    },
    ...extents.getExtents(),
    interpolatedCount: 0,
    transducerOffsetM: scan.transducerOffsetM,
    startedAt: scan.startedAt,
    durationMs: scan.isTimed ? durationMs : null,
    importKey: scan.key,
    isOwnExport: true,
    sharedLevel: {levelM: scan.levelM, referenceKey: scan.referenceKey},
  };
}
