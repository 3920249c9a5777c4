import {MAX_TRANSDUCER_OFFSET_M} from '../../models/device';
import {toPosition, type Position} from '../../models/position';
import {toValidReading} from '../../models/readingLimits';
import {fromDepthUnit} from '../../models/units';

export interface DepthSentence {
  type: 'depth';
  source: 'DBT' | 'DPT' | 'DBS';
  /** Below the transducer, without any offset, but in DBS below the surface; null without a bottom lock. */
  depthM: number | null;
  /** Depth of the transducer below the surface, where DPT reports it. */
  transducerOffsetM: number | null;
}

export interface PositionSentence {
  type: 'position';
  source: 'GGA' | 'RMC' | 'GLL';
  /** Null without a fix. */
  position: Position | null;
  /** Since midnight UTC. */
  timeOfDayMs: number | null;
  /** Unix time of that midnight; only RMC carries a date. */
  dateMs: number | null;
  /** Only RMC carries it. */
  motion: Motion | null;
  /** Only GGA carries it. */
  satelliteCount?: number | null;
}

export interface Motion {
  courseDeg: number | null;
  speedMps: number | null;
}

export type NmeaSentence =
  | DepthSentence
  | PositionSentence
  | {type: 'temperature'; tempC: number | null}
  | {type: 'motion'; motion: Motion}
  | {type: 'accuracy'; accuracyM: number | null}
  /** Well-formed, but of a type that the app does not use. */
  | {type: 'unknown'}
  | {type: 'invalid'};

export const MPS_PER_KNOT = 1852 / 3600;
export const METRES_PER_FATHOM = 1.8288;

// The checksum is optional: Deeper omits it on DBT.
const SENTENCE_PATTERN =
  /^[$!]([A-Z0-9]{3,}(?:,[ -)+-~]*)?)(?:\*([0-9A-Fa-f]{2}))?$/;
// GGA qualities 1–5 are satellite fixes; 6 and above are estimates.
const SATELLITE_FIX_PATTERN = /^[1-5]$/;

function getChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) {
    checksum ^= body.charCodeAt(index);
  }
  return checksum;
}

/** Frames `body`, the text between `$` and `*`, as one line. */
export function formatSentence(body: string): string {
  const checksum = getChecksum(body).toString(16).toUpperCase();
  return `$${body}*${checksum.padStart(2, '0')}\r\n`;
}

function parseNumber(field = '', scale = 1): number | null {
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(field)
    ? Number(field) * scale
    : null;
}

/** A negative offset is the distance to the keel, not to the surface. */
function parseTransducerOffsetM(field = ''): number | null {
  const offsetM = parseNumber(field);
  return offsetM !== null && offsetM > 0 && offsetM <= MAX_TRANSDUCER_OFFSET_M
    ? offsetM
    : null;
}

/** `field` is degrees and decimal minutes, as in 5310.8115. */
function parseCoordinate(field = '', hemisphere = ''): number | null {
  const match = /^(\d{1,3})([0-5]\d(?:\.\d*)?)$/.exec(field);
  if (!match || !/^[NSEW]$/.test(hemisphere)) {
    return null;
  }
  const degrees = Number(match[1]) + Number(match[2]) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -degrees : degrees;
}

function parsePosition(fields: string[], start: number): Position | null {
  return toPosition({
    lat: parseCoordinate(fields[start], fields[start + 1]),
    lon: parseCoordinate(fields[start + 2], fields[start + 3]),
  });
}

function parseTimeOfDayMs(field = ''): number | null {
  const match = /^(\d\d)(\d\d)(\d\d(?:\.\d*)?)$/.exec(field);
  if (!match) {
    return null;
  }
  const [hours, minutes, seconds] = match.slice(1).map(Number);
  return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

function parseDateMs(field = ''): number | null {
  const match = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/.exec(field);
  if (!match) {
    return null;
  }
  const [day, month, year] = match.slice(1).map(Number);
  return Date.UTC(2000 + year, month - 1, day);
}

/** In metres, else feet, else fathoms. A value without its unit was cut short. */
function parseDbtDepthM(fields: string[]): number | null {
  return (
    (fields[3] === 'M' ? parseNumber(fields[2]) : null) ??
    (fields[1] === 'f'
      ? parseNumber(fields[0], fromDepthUnit(1, 'ft'))
      : null) ??
    (fields[5] === 'F' ? parseNumber(fields[4], METRES_PER_FATHOM) : null)
  );
}

/** From the standard deviations of latitude and longitude. */
function parseAccuracyM(fields: string[]): number | null {
  const northM = parseNumber(fields[5]);
  const eastM = parseNumber(fields[6]);
  return northM === null || eastM === null ? null : Math.hypot(northM, eastM);
}

function parseFields(formatter: string, fields: string[]): NmeaSentence {
  switch (formatter) {
    case 'DBS':
    case 'DBT':
      return {
        type: 'depth',
        source: formatter,
        depthM: toValidReading('depthM', parseDbtDepthM(fields)),
        transducerOffsetM: null,
      };
    case 'DPT':
      return {
        type: 'depth',
        source: formatter,
        depthM: toValidReading('depthM', parseNumber(fields[0])),
        transducerOffsetM: parseTransducerOffsetM(fields[1]),
      };
    case 'MTW':
      return {
        type: 'temperature',
        tempC: fields[1] === 'C' ? parseNumber(fields[0]) : null,
      };
    case 'GGA':
      return {
        type: 'position',
        source: formatter,
        position: SATELLITE_FIX_PATTERN.test(fields[5])
          ? parsePosition(fields, 1)
          : null,
        timeOfDayMs: parseTimeOfDayMs(fields[0]),
        dateMs: null,
        motion: null,
        satelliteCount: parseNumber(fields[6]),
      };
    case 'RMC':
      return {
        type: 'position',
        source: formatter,
        position: fields[1] === 'A' ? parsePosition(fields, 2) : null,
        timeOfDayMs: parseTimeOfDayMs(fields[0]),
        dateMs: parseDateMs(fields[8]),
        motion: {
          courseDeg: parseNumber(fields[7]),
          speedMps: parseNumber(fields[6], MPS_PER_KNOT),
        },
      };
    case 'GLL':
      return {
        type: 'position',
        source: formatter,
        // Receivers before NMEA 2.0 send no status field.
        position: fields[5] === 'V' ? null : parsePosition(fields, 0),
        timeOfDayMs: parseTimeOfDayMs(fields[4]),
        dateMs: null,
        motion: null,
      };
    case 'GST':
      return {type: 'accuracy', accuracyM: parseAccuracyM(fields)};
    case 'VTG':
      return {
        type: 'motion',
        motion: {
          courseDeg: parseNumber(fields[0]),
          speedMps: parseNumber(fields[4], MPS_PER_KNOT),
        },
      };
    default:
      return {type: 'unknown'};
  }
}

/** Parses one line from any talker. Text before the sentence, such as a logger's timestamp, is skipped. */
export function parseSentence(line: string): NmeaSentence {
  const match = SENTENCE_PATTERN.exec(line.replace(/^[^$!]+/, '').trimEnd());
  if (!match) {
    return {type: 'invalid'};
  }
  const [, body, checksum] = match;
  if (checksum !== undefined && parseInt(checksum, 16) !== getChecksum(body)) {
    return {type: 'invalid'};
  }
  const [address, ...fields] = body.split(',');
  // Addresses that start with P are proprietary: PGRMC is not an RMC.
  return address.startsWith('P')
    ? {type: 'unknown'}
    : parseFields(address.slice(2), fields);
}
