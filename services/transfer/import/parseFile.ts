import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../common/Task';
import {BACKUP_SIGNATURE} from '../backup/backupFormat';
import {readText} from '../readText';
import {TransferError} from '../TransferError';
import {CsvParser} from './csv/CsvParser';
import {detectLayout} from './csv/detectLayout';
import {MAX_IMPORT_FILE_BYTES} from './limits';
import {NmeaLogParser} from './NmeaLogParser';
import type {FileFormat, FormatParser, ParsedFile} from './parsedFile';
import {SkipLog} from './SkipLog';
import {GpxParser} from './xml/GpxParser';
import {KmlParser} from './xml/KmlParser';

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

/** Reads a GPX, KML, CSV or NMEA file. Rejects with a `TransferError` unless it holds something to import. */
export async function parseFile(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<ParsedFile> {
  assertImportSize(await files.getSize(path));
  const head = new TextDecoder().decode(await files.read(path, 0, HEAD_BYTES));
  const format = detectFormat(head);
  const skipLog = new SkipLog();
  const parser = createParser(format, head, skipLog);
  await readText(files, path, task, (text, fraction) => {
    parser.write(text);
    task.setProgress(fraction);
  });

  const contents = await parser.finish(task);
  const skipped = skipLog.list();
  if (
    contents.spots.length + contents.routes.length + contents.tracks.length ===
    0
  ) {
    throw new TransferError({
      reason: 'nothingFound',
      skipped: skipped.at(0) ?? null,
    });
  }
  return {...contents, format, skipped};
}

/** Detects the format from the content, because pickers and mail apps rename files. */
function detectFormat(head: string): FileFormat {
  if (head.trim() === '') {
    throw new TransferError({reason: 'emptyFile'});
  }
  if (head.startsWith(BACKUP_SIGNATURE)) {
    throw new TransferError({reason: 'backupFile'});
  }
  if (head.startsWith(ZIP_SIGNATURE)) {
    throw new TransferError({reason: 'archive'});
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
    case 'nmea':
      return new NmeaLogParser(skipLog);
    case 'csv':
      return new CsvParser(detectLayout(head), skipLog);
  }
}
