import {concatenateBytes} from '../../models/concatenateBytes';
import {createEcho, LOG_START_MS, type LoggedPing} from './createPings';

const FEET_PER_METRE = 1 / 0.3048;
const METRES_PER_RADIAN = 6_356_752.3142;

interface LogOptions {
  format?: 2 | 3;
  /** Each ping is written once per channel. */
  channels?: number[];
  headerBytes?: number;
  sampleCount?: number;
  upperLimitM?: number;
  lowerLimitM?: number;
  /** Unix seconds, or what a unit without a date writes. */
  creationTime?: number;
}

/** Writes an SL2 or SL3 file. It shares no table with the importer, so that a wrong offset in either fails the tests. */
export function writeLowranceLog(
  pings: LoggedPing[],
  {
    format = 2,
    channels = [0],
    headerBytes = format === 2 ? 144 : 168,
    sampleCount = 1920,
    upperLimitM = 0,
    lowerLimitM = 10,
    creationTime = LOG_START_MS / 1000,
  }: LogOptions = {},
): Uint8Array {
  const getOffset = (sl2Offset: number, sl3Offset: number): number =>
    format === 2 ? sl2Offset : sl3Offset;
  const frameBytes = headerBytes + sampleCount;
  const echoes = new Map<number, Uint8Array>();
  const parts = [Uint8Array.of(format, 0, 1, 0, 0xb2, 7, 0, 0)];
  for (const {offsetMs, position, depthM, tempC} of pings) {
    const bottomIndex = Math.round(
      (sampleCount * (depthM - upperLimitM)) / (lowerLimitM - upperLimitM),
    );
    const echo =
      echoes.get(bottomIndex) ??
      Uint8Array.from(
        createEcho(sampleCount, bottomIndex),
        value => value * 255,
      );
    echoes.set(bottomIndex, echo);
    // Without a fix, a unit writes its last known position.
    const {lat, lon} = position ?? {lat: 36.1, lon: -95.8};
    const x = (lon * Math.PI) / 180;
    const y = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
    for (const channel of channels) {
      const frameIndex = parts.length - 1;
      const frame = new Uint8Array(frameBytes);
      const view = new DataView(frame.buffer);
      view.setUint32(0, 8 + frameIndex * frameBytes, true);
      view.setUint16(getOffset(28, 8), frameBytes, true);
      view.setUint16(getOffset(32, 12), channel, true);
      view.setUint16(getOffset(34, 44), sampleCount, true);
      view.setFloat32(getOffset(40, 20), upperLimitM * FEET_PER_METRE, true);
      view.setFloat32(getOffset(44, 24), lowerLimitM * FEET_PER_METRE, true);
      view.setUint32(
        getOffset(60, 40),
        frameIndex === 0 ? creationTime : offsetMs,
        true,
      );
      view.setFloat32(getOffset(64, 48), depthM * FEET_PER_METRE, true);
      view.setFloat32(getOffset(104, 88), tempC, true);
      view.setInt32(
        getOffset(108, 92),
        Math.round(x * METRES_PER_RADIAN),
        true,
      );
      view.setInt32(
        getOffset(112, 96),
        Math.round(y * METRES_PER_RADIAN),
        true,
      );
      view.setUint16(getOffset(132, 116), position ? 0x21e : 0xc, true);
      view.setInt32(getOffset(140, 124), offsetMs, true);
      frame.set(echo, headerBytes);
      parts.push(frame);
    }
  }
  return concatenateBytes(parts);
}
