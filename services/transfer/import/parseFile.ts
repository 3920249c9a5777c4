import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../common/Task';
import {BACKUP_SIGNATURE} from '../backup/backupFormat';
import {type ByteSource, readText} from '../readText';
import {TransferError} from '../TransferError';
import {CsvParser} from './csv/CsvParser';
import {detectLayout} from './csv/detectLayout';
import {GeoJsonParser} from './GeoJsonParser';
import {MAX_IMPORT_FILE_BYTES} from './limits';
import {NmeaLogParser} from './NmeaLogParser';
import type {FormatParser, ParsedFile} from './parsedFile';
import {readKmz} from './readKmz';
import {SkipLog} from './SkipLog';
import {GpxParser} from './xml/GpxParser';
import {KmlParser} from './xml/KmlParser';

type FileFormat = 'gpx' | 'kml' | 'geojson' | 'csv' | 'nmea';

const HEAD_BYTES = 8 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const XML_ROOT_PATTERN = /<(?:\w+:)?(gpx|kml)[\s>]/i;
const NMEA_SENTENCE_PATTERN = /[$!][A-Z]{5},/;

/** Null is a size that is not known yet. */
export function assertImportSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new TransferError({
      reason: 'fileTooLarge',
      limitBytes: MAX_IMPORT_FILE_BYTES,
    });
  }
}

/** Reads a GPX, KML, KMZ, GeoJSON, CSV or NMEA file. Rejects with a `TransferError` unless it holds something to import. */
export async function parseFile(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<ParsedFile> {
  assertImportSize(await files.getSize(path));
  const head = new TextDecoder().decode(await files.read(path, 0, HEAD_BYTES));
  const isArchive = head.startsWith(ZIP_SIGNATURE);
  const format = isArchive ? 'kml' : detectFormat(head);
  const skipLog = new SkipLog();
  const parser = createParser(format, head, skipLog);
  const source = isArchive ? toByteSource(await readKmz(files, path)) : files;
  await readText(source, path, task, (text, fraction) => {
    parser.write(text);
    task.setProgress(fraction);
  });

  const contents = await parser.finish(task);
  const skipped = skipLog.list();
  const {spots, routes, tracks, areas = []} = contents;
  if (spots.length + routes.length + tracks.length + areas.length === 0) {
    throw new TransferError({
      reason: 'nothingFound',
      skipped: skipped.at(0) ?? null,
    });
  }
  return {...contents, skipped};
}

function toByteSource(bytes: Uint8Array): ByteSource {
  return {
    getSize: async () => bytes.length,
    read: async (_, offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Detects the format from the content, because pickers and mail apps rename files. */
function detectFormat(head: string): FileFormat {
  if (head.trim() === '') {
    throw new TransferError({reason: 'emptyFile'});
  }
  if (head.startsWith(BACKUP_SIGNATURE)) {
    throw new TransferError({reason: 'backupFile'});
  }
  if (head.trimStart().startsWith('{') && !NMEA_SENTENCE_PATTERN.test(head)) {
    return 'geojson';
  }
  const rootName = XML_ROOT_PATTERN.exec(head)?.[1].toLowerCase();
  if (rootName === 'gpx' || rootName === 'kml') {
    return rootName;
  }
  if (NMEA_SENTENCE_PATTERN.test(head)) {
    return 'nmea';
  }
  if (head.includes('\0')) {
    throw new TransferError({reason: 'notUtf8'});
  }
  return 'csv';
}

function createParser(
  format: FileFormat,
  head: string,
  skipLog: SkipLog,
): FormatParser {
  switch (format) {
    case 'gpx':
      return new GpxParser(skipLog);
    case 'kml':
      return new KmlParser(skipLog);
    case 'geojson':
      return new GeoJsonParser(skipLog);
    case 'nmea':
      return new NmeaLogParser(skipLog);
    case 'csv':
      return new CsvParser(detectLayout(head), skipLog);
  }
}
