import {sum} from 'd3-array';

import type {Task} from '../../../common/Task';
import {TransferError} from '../../TransferError';
import {attachEchoFiles} from '../deeper/attachEchoFiles';
import {MAX_FILE_COUNT, MAX_LOG_BYTES} from '../limits';
import type {SourceFile} from '../sourceFile';
import {openZipEntry} from './openZipEntry';
import {readZipDirectory} from './readZipDirectory';

/** A ZIP of KMZ files or of Deeper's exports. */
const MAX_NESTING_LEVEL = 1;
/** Excel's and OpenDocument's files are ZIP archives with these entries. */
const OFFICE_ENTRY_NAMES = ['[Content_Types].xml', 'mimetype'];
/** Hidden files, macOS's metadata, a README and a KMZ's icons, which nobody means to import. */
const IGNORED_NAME_PATTERN =
  /(^|\/)(\.[^./]|__MACOSX\/|readme(\.\w+)?$)|\.(png|jpe?g|gif|bmp|svg)$/i;

/** Lists the files in the archives of one import, within limits that hold for all of them together. */
export class ArchiveOpener {
  private unpackedBytes = 0;
  private fileCount = 0;

  constructor(private readonly task: Task) {}

  /** `nestingLevel` is the number of archives around this one. */
  async listFiles(
    archive: SourceFile,
    nestingLevel: number,
  ): Promise<SourceFile[]> {
    if (nestingLevel > MAX_NESTING_LEVEL) {
      throw new TransferError({reason: 'protectedArchive'});
    }
    const entries = (await readZipDirectory(archive, this.task)).filter(
      ({name, sizeBytes}) => sizeBytes > 0 && !IGNORED_NAME_PATTERN.test(name),
    );
    if (
      entries.length === 0 ||
      entries.some(({name}) => OFFICE_ENTRY_NAMES.includes(name))
    ) {
      throw new TransferError({reason: 'archive'});
    }
    // To reach an entry of a nested archive, everything before it is unpacked again.
    this.addToTotals(
      entries.length,
      sum(
        entries,
        entry => entry.sizeBytes + nestingLevel * entry.headerOffset,
      ),
    );
    const files = attachEchoFiles(
      entries.map(entry => openZipEntry(archive, entry)),
    );
    // The archive's name says more than `doc.kml` or `bathymetry.csv`.
    return files.map(file =>
      file.echoFile || /\/doc\.kml$/i.test(file.name)
        ? {...file, name: file.name.slice(0, file.name.lastIndexOf('/'))}
        : file,
    );
  }

  private addToTotals(fileCount: number, unpackedBytes: number): void {
    if (this.fileCount + fileCount > MAX_FILE_COUNT) {
      throw new TransferError({reason: 'tooManyFiles', limit: MAX_FILE_COUNT});
    }
    if (this.unpackedBytes + unpackedBytes > MAX_LOG_BYTES) {
      throw new TransferError({
        reason: 'archiveTooLarge',
        limitBytes: MAX_LOG_BYTES,
      });
    }
    this.fileCount += fileCount;
    this.unpackedBytes += unpackedBytes;
  }
}
