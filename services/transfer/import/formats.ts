import {strFromU8} from 'fflate';

import {readTlog} from '../../../protocols/mavlink/TlogDecoder';
import type {Task} from '../../common/Task';
import {BACKUP_FORMAT} from '../backup/backupFormat';
import {readSharedWater} from '../sharing/readSharedWater';
import {SHARED_WATER_FORMAT} from '../sharing/sharedWaterFormat';
import {
  TransferError,
  type ForeignFormat,
  type Refusal,
} from '../TransferError';
import {MissionParser} from './ardupilot/MissionParser';
import {readTelemetryLog} from './ardupilot/readTelemetryLog';
import {CsvParser} from './csv/CsvParser';
import {detectLayout} from './csv/detectLayout';
import {readDeeperScan} from './deeper/readDeeperScan';
import {GeoJsonParser} from './GeoJsonParser';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_LOG_BYTES,
  MAX_MISSION_BYTES,
} from './limits';
import {LowranceDecoder} from './lowrance/LowranceDecoder';
import {readLowranceLog} from './lowrance/readLowranceLog';
import {NmeaLogParser} from './NmeaLogParser';
import type {FileContents, FormatParser} from './parsedFile';
import type {SkipLog} from './SkipLog';
import {
  readRange,
  readText,
  type ReadContext,
  type SourceFile,
} from './sourceFile';
import {GpxParser} from './xml/GpxParser';
import {KmlParser} from './xml/KmlParser';

const HEAD_BYTES = 8 * 1024;
/** Random bytes have 10%. */
const MAX_CONTROL_CHARACTER_SHARE = 0.02;
const TEXT_NAME_PATTERN = /\.(csv|txt|gpx|kml|nmea|(geo)?json)$/i;
const ECHO_FILE_NAME_PATTERN = /sonar\.csv$/i;
const XML_ROOT_PATTERN = /<(?:\w+:)?(gpx|kml)[\s>]/i;
const NMEA_SENTENCE_PATTERN = /[$!][A-Z]{5},/;

/** What a file's format is detected from. */
export interface FileHead {
  file: SourceFile;
  bytes: Uint8Array;
  /** `bytes` as UTF-8. */
  text: string;
  /** One character per byte, for matching signatures. */
  latin1: string;
  isBinary: boolean;
}

interface ImportFormat {
  matches(head: FileHead): boolean;
  /** Rejects with a `TransferError` when the file is refused. */
  read(head: FileHead, context: ReadContext): Promise<FileContents>;
}

/* eslint-disable no-control-regex -- File signatures consist of control characters. */
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0e-\x19\x1c-\x1f]/g;
const UTF16_PATTERN =
  /^(\xff\xfe[\t-~]\0|\xfe\xff\0[\t-~]|\0?([\t\n\r -\xff]\0){8,}[^\0]?$)/;

/**
 * The first match decides. It goes by content, because pickers and mail apps rename files;
 * only a binary format without a reliable signature also goes by its extension.
 */
const FORMATS: ImportFormat[] = [
  createRefusedFormat({reason: 'emptyFile'}, ({text}) => text.trim() === ''),
  createRefusedFormat({reason: 'backupFile'}, ({text}) =>
    text.startsWith(BACKUP_FORMAT.signature),
  ),
  {
    matches: ({text}) => text.startsWith(SHARED_WATER_FORMAT.signature),
    read: ({file}, context) => readSharedWater(file, context),
  },
  {
    matches: isLowranceLog,
    read: ({file}, context) => readLowranceLog(file, context),
  },
  {
    matches: isTelemetryLog,
    read: ({file}, context) => readTelemetryLog(file, context),
  },
  {
    matches: ({file}) => file.echoFile !== undefined,
    read: ({file}, context) => readDeeperScan(file, context),
  },
  createRefusedFormat({reason: 'echoesAlone'}, ({text}) =>
    /^\d{13}(,\d+){100}/.test(text),
  ),
  parseText(
    ({text}) => text.startsWith('QGC WPL'),
    skipLog => new MissionParser(skipLog),
    MAX_MISSION_BYTES,
  ),
  parseText(
    ({text, isBinary}) =>
      !isBinary && /^\s*\{/.test(text) && !NMEA_SENTENCE_PATTERN.test(text),
    skipLog => new GeoJsonParser(skipLog),
  ),
  parseText(
    head => getXmlRootName(head) === 'gpx',
    skipLog => new GpxParser(skipLog),
  ),
  parseText(
    head => getXmlRootName(head) === 'kml',
    skipLog => new KmlParser(skipLog),
  ),
  // A serial log can have binary noise between its sentences.
  parseText(
    ({text}) => NMEA_SENTENCE_PATTERN.test(text),
    skipLog => new NmeaLogParser(skipLog),
  ),
  parseText(
    ({isBinary}) => !isBinary,
    (skipLog, {text}) => new CsvParser(detectLayout(text), skipLog),
  ),
  createRefusedFormat({reason: 'notUtf8'}, ({latin1}) =>
    UTF16_PATTERN.test(latin1),
  ),
  createRefusedFormat({reason: 'damagedLog'}, ({file}) =>
    /\.(sl2|sl3|tlog)$/i.test(file.name),
  ),
  createForeignFormat('garminFit', /\.fit$/i, /^[^]{8}\.FIT/),
  createForeignFormat('garminAdm', /\.adm$/i, /^[^]{16}DSKIMG/),
  createForeignFormat('garminRsd', /\.rsd$/i, /^[^]{0,8}\x7c\x4b\x26\xd9/),
  createForeignFormat('garminQdc', /\.q[dc]c$/i),
  createForeignFormat('humminbirdHwr', /\.(hwr|ht)$/i, /^\x02[\x02\x03]\0\x24/),
  createForeignFormat(
    'humminbirdDat',
    /\.(dat|son|idx)$/i,
    /^(\xc0\xde\xab\x21|\xc1[^]{63}$|\xc3[^]{95}$)/,
  ),
  createForeignFormat('lowranceSlg', /\.slg$/i),
  createForeignFormat('lowranceUsr', /\.usr$/i, /^[\x02-\x06]\0[\0\n]\0/),
];

/** The header gives the format, 2 or 3, as that of a USR file does. The first frame starts with its own offset, 8. */
function isLowranceLog({bytes, latin1}: FileHead): boolean {
  return (
    /^[\x02\x03]\0/.test(latin1) &&
    (latin1.startsWith('\x08\0\0\0', 8) ||
      new LowranceDecoder().push(bytes).length > 0)
  );
}
/* eslint-enable no-control-regex */

function isTelemetryLog({bytes, isBinary}: FileHead): boolean {
  if (!isBinary) {
    return false;
  }
  // Noise also passes a checksum now and then, but hardly twice in a row.
  const records = readTlog(bytes);
  return records.some(
    ({message}, index) =>
      message && message.name !== 'UNKNOWN' && records[index + 1]?.message,
  );
}

function getXmlRootName({text, isBinary}: FileHead): string | undefined {
  return isBinary ? undefined : XML_ROOT_PATTERN.exec(text)?.[1].toLowerCase();
}

function parseText(
  matches: ImportFormat['matches'],
  createParser: (skipLog: SkipLog, head: FileHead) => FormatParser,
  limitBytes = MAX_IMPORT_FILE_BYTES,
): ImportFormat {
  return {
    matches,
    read: async (head, context) => {
      if (head.file.sizeBytes > limitBytes) {
        throw new TransferError({reason: 'fileTooLarge', limitBytes});
      }
      const parser = createParser(context.skipLog, head);
      await readText(head.file, context, text => parser.write(text));
      return parser.finish(context.task);
    },
  };
}

function createRefusedFormat(
  refusal: Refusal,
  matches: ImportFormat['matches'],
): ImportFormat {
  return {matches, read: () => Promise.reject(new TransferError(refusal))};
}

function createForeignFormat(
  format: ForeignFormat,
  namePattern: RegExp,
  signature?: RegExp,
): ImportFormat {
  return createRefusedFormat(
    {reason: 'foreignFormat', format},
    ({file, latin1}) =>
      namePattern.test(file.name) || signature?.test(latin1) === true,
  );
}

/** What can be refused before a file is copied or read. A null size is not known yet. */
export function findSizeRefusal({
  name,
  sizeBytes,
}: {
  name: string;
  sizeBytes: number | null;
}): Refusal | null {
  const isText =
    TEXT_NAME_PATTERN.test(name) && !ECHO_FILE_NAME_PATTERN.test(name);
  const limitBytes = isText ? MAX_IMPORT_FILE_BYTES : MAX_LOG_BYTES;
  return (sizeBytes ?? 0) > limitBytes
    ? {reason: isText ? 'fileTooLarge' : 'logTooLarge', limitBytes}
    : null;
}

export async function readHead(
  file: SourceFile,
  task: Task,
): Promise<FileHead> {
  const refusal = findSizeRefusal(file);
  if (refusal) {
    throw new TransferError(refusal);
  }
  const bytes = await readRange(file, {offset: 0, length: HEAD_BYTES}, task);
  const latin1 = strFromU8(bytes, true);
  const controlCount = latin1.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  return {
    file,
    bytes,
    text: new TextDecoder().decode(bytes),
    latin1,
    isBinary:
      latin1.includes('\0') ||
      controlCount > bytes.length * MAX_CONTROL_CHARACTER_SHARE,
  };
}

/** A ZIP, and so a KMZ, is no format of its own: each file in it is detected in turn. */
export function isArchive({latin1}: FileHead): boolean {
  return latin1.startsWith('PK\x03\x04') || latin1.startsWith('PK\x05\x06');
}

export function detectFormat(head: FileHead): ImportFormat {
  const format = FORMATS.find(candidate => candidate.matches(head));
  if (!format) {
    throw new TransferError({reason: 'unknownFormat'});
  }
  return format;
}
