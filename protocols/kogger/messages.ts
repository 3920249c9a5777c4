import {encodeFrame, FRAME_ID, FRAME_TYPE, type KoggerFrame} from './codec';

export interface ChartFragment {
  type: 'chart';
  /** Index of the fragment's first sample in its column. */
  sequenceOffset: number;
  resolutionMm: number;
  /** The samples between the transducer and the column's first. */
  absoluteOffset: number;
  samples: Uint8Array;
}

export type KoggerMessage =
  | ChartFragment
  | {type: 'distance'; depthM: number | null}
  | {type: 'temperature'; tempC: number}
  | {type: 'hardware'; boardId: number; serialNumber: number}
  | {type: 'firmware'; version: string};

export const VERSION_QUERY = {hardware: 0, firmware: 2};
export const CHART_HEADER_BYTE_COUNT = 6;

const DATASET_CHANNEL = 1;
/** Bit 0 is distance, bit 1 chart and bit 4 temperature. */
const DATASET_MASK = 0b10011;

function parseVersion(version: number, view: DataView): KoggerMessage | null {
  if (version === VERSION_QUERY.hardware && view.byteLength >= 18) {
    return {
      type: 'hardware',
      boardId: view.getUint8(1),
      serialNumber: view.getUint32(14, true),
    };
  }
  if (version === VERSION_QUERY.firmware && view.byteLength >= 9) {
    return {
      type: 'firmware',
      version: `${view.getUint8(8)}.${view.getUint8(7)}`,
    };
  }
  return null;
}

/** Null for a frame that the app does not use, or whose payload is too short. */
export function parseMessage({
  type,
  id,
  version,
  isResponse,
  payload,
}: KoggerFrame): KoggerMessage | null {
  if (type !== FRAME_TYPE.CONTENT || isResponse) {
    return null;
  }
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  if (id === FRAME_ID.VERSION) {
    return parseVersion(version, view);
  }
  if (version !== 0) {
    return null;
  }
  if (id === FRAME_ID.DISTANCE && payload.length >= 4) {
    const distanceMm = view.getUint32(0, true);
    return {
      type: 'distance',
      depthM: distanceMm > 0 ? distanceMm / 1000 : null,
    };
  }
  if (id === FRAME_ID.TEMPERATURE && payload.length >= 2) {
    return {type: 'temperature', tempC: view.getInt16(0, true) / 100};
  }
  if (id === FRAME_ID.CHART && payload.length > CHART_HEADER_BYTE_COUNT) {
    return {
      type: 'chart',
      sequenceOffset: view.getUint16(0, true),
      resolutionMm: view.getUint16(2, true),
      absoluteOffset: view.getUint16(4, true),
      samples: payload.subarray(CHART_HEADER_BYTE_COUNT),
    };
  }
  return null;
}

export function encodeVersionQuery(
  route: number,
  query: keyof typeof VERSION_QUERY,
): Uint8Array {
  return encodeFrame({
    route,
    type: FRAME_TYPE.GETTING,
    id: FRAME_ID.VERSION,
    version: VERSION_QUERY[query],
  });
}

/** Starts the stream. The sonar does not store the setting. */
export function encodeDatasetSetting(
  route: number,
  periodMs: number,
): Uint8Array {
  const payload = new Uint8Array(9);
  const view = new DataView(payload.buffer);
  view.setUint8(0, DATASET_CHANNEL);
  view.setUint32(1, periodMs, true);
  view.setUint32(5, DATASET_MASK, true);
  return encodeFrame({
    route,
    type: FRAME_TYPE.SETTING,
    id: FRAME_ID.DATASET,
    payload,
  });
}
