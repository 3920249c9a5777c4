import {
  MAX_FIX_AGE_MS,
  toPosition,
  type Position,
} from '../../../../models/position';
import {
  COORDINATE_SCALE,
  GPS_FIX_3D,
} from '../../../../protocols/mavlink/constants';
import type {Message} from '../../../../protocols/mavlink/messages';
import {Sounder} from '../../../../protocols/mavlink/Sounder';
import {
  TlogDecoder,
  type TlogRecord,
} from '../../../../protocols/mavlink/TlogDecoder';
import type {FileContents} from '../parsedFile';
import {forEachChunk, type ReadContext, type SourceFile} from '../sourceFile';
import {TrackBuilder} from '../TrackBuilder';

const CHUNK_BYTES = 4 * 1024;

/** The position of each vehicle in a log, by the log's own clock. */
class VehiclePositions {
  private readonly estimates = new Map<
    number,
    {position: Position | null; timeMs: number}
  >();
  private readonly fixTypes = new Map<number, number>();

  handleMessage(message: Message, timeMs: number): void {
    const {systemId} = message.sender;
    if (message.name === 'GPS_RAW_INT') {
      this.fixTypes.set(systemId, message.fixType);
    } else if (message.name === 'GLOBAL_POSITION_INT') {
      this.setEstimate(systemId, message, timeMs);
    } else if (message.name === 'WATER_DEPTH' && message.lat !== 0) {
      this.setEstimate(systemId, {lat: message.lat, lon: message.lng}, timeMs);
    }
  }

  /** A sonar bridge with a system ID of its own is aboard the first vehicle. */
  getPosition(systemId: number, timeMs: number): Position | null {
    const estimate =
      this.estimates.get(systemId) ?? [...this.estimates.values()].at(0);
    return estimate && Math.abs(timeMs - estimate.timeMs) <= MAX_FIX_AGE_MS
      ? estimate.position
      : null;
  }

  private setEstimate(
    systemId: number,
    scaled: Position,
    timeMs: number,
  ): void {
    // The boat keeps sending its estimate after the receiver has lost the fix.
    const hasFix = (this.fixTypes.get(systemId) ?? GPS_FIX_3D) >= GPS_FIX_3D;
    const lat = scaled.lat / COORDINATE_SCALE;
    const lon = scaled.lon / COORDINATE_SCALE;
    const position = hasFix ? toPosition({lat, lon}) : null;
    this.estimates.set(systemId, {position, timeMs});
  }
}

/** Reads a ground station's `.tlog` as one track, with the soundings that a live link would have given. */
export async function readTelemetryLog(
  file: SourceFile,
  context: ReadContext,
): Promise<FileContents> {
  const decoder = new TlogDecoder();
  const positions = new VehiclePositions();
  const sounder = new Sounder();
  const builder = new TrackBuilder(context.skipLog);
  let damagedPartCount = 0;
  const addRecord = ({message, timeMs}: TlogRecord): void => {
    if (!message) {
      damagedPartCount++;
    } else if (message.name !== 'UNKNOWN') {
      positions.handleMessage(message, timeMs);
      const reading = sounder.extractSounding(message, timeMs);
      if (reading) {
        const position = positions.getPosition(message.sender.systemId, timeMs);
        builder.add({
          lat: position?.lat ?? NaN,
          lon: position?.lon ?? NaN,
          depthM: reading.depthM ?? NaN,
          tempC: reading.tempC ?? NaN,
          timeMs,
        });
      }
    }
  };
  await forEachChunk(file, context, CHUNK_BYTES, chunk =>
    decoder.push(chunk).forEach(addRecord),
  );
  decoder.flush().forEach(addRecord);
  const track = await builder.finish('', context.task);
  // Every radio link garbles a few records, which is not why a log has no depths.
  if (track) {
    context.skipLog.addCount('damagedPart', damagedPartCount);
  }
  return {spots: [], routes: [], tracks: track ? [track] : []};
}
