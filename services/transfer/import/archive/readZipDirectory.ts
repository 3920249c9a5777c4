// fflate reads a ZIP's directory only from an archive that is in memory whole. The layout is that of PKWARE's APPNOTE.TXT.
import type {Task} from '../../../common/Task';
import {TransferError} from '../../TransferError';
import {MAX_FILE_COUNT} from '../limits';
import {readRange, type SourceFile} from '../sourceFile';

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const ZIP64_END_SIGNATURE = 0x06064b50;
/** The ZIP64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 76;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = MAX_FILE_COUNT * 1024;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  checksum: number;
  sizeBytes: number;
  packedBytes: number;
  headerOffset: number;
}

interface Directory {
  entryCount: number;
  offset: number;
  length: number;
}

export async function readZipDirectory(
  archive: SourceFile,
  task: Task,
): Promise<ZipEntry[]> {
  const length = ZIP64_END_BYTES + END_BYTES + MAX_COMMENT_BYTES;
  const offset = Math.max(0, archive.sizeBytes - length);
  const tail = await readRange(archive, {offset, length}, task);
  const directory = findDirectory(new DataView(tail.buffer));
  if (directory && directory.entryCount > MAX_FILE_COUNT) {
    throw new TransferError({reason: 'tooManyFiles', limit: MAX_FILE_COUNT});
  }
  if (!directory || directory.length > MAX_DIRECTORY_BYTES) {
    throw new TransferError({reason: 'damagedArchive'});
  }
  const bytes = await readRange(archive, directory, task);
  try {
    return parseEntries(bytes, directory.entryCount);
  } catch (cause) {
    throw new TransferError({reason: 'damagedArchive'}, {cause});
  }
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

function findDirectory(tail: DataView): Directory | null {
  let start = tail.byteLength - END_BYTES;
  while (start >= 0 && tail.getUint32(start, true) !== END_SIGNATURE) {
    start--;
  }
  if (start < 0) {
    return null;
  }
  const zip64Start = start - ZIP64_END_BYTES;
  const isZip64 =
    zip64Start >= 0 && tail.getUint32(zip64Start, true) === ZIP64_END_SIGNATURE;
  return isZip64
    ? {
        entryCount: getUint64(tail, zip64Start + 32),
        length: getUint64(tail, zip64Start + 40),
        offset: getUint64(tail, zip64Start + 48),
      }
    : {
        entryCount: tail.getUint16(start + 10, true),
        length: tail.getUint32(start + 12, true),
        offset: tail.getUint32(start + 16, true),
      };
}

/** Throws a `RangeError` for a damaged directory. */
function parseEntries(bytes: Uint8Array, entryCount: number): ZipEntry[] {
  const view = new DataView(bytes.buffer);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let start = 0;
  while (entries.length < entryCount) {
    if (view.getUint32(start, true) !== ENTRY_SIGNATURE) {
      throw new RangeError(`No directory entry at offset ${start}`);
    }
    const nameStart = start + ENTRY_HEADER_BYTES;
    const nameEnd = nameStart + view.getUint16(start + 28, true);
    const extraLength = view.getUint16(start + 30, true);
    const [sizeBytes, packedBytes, headerOffset] = resolveZip64Values(
      [24, 20, 42].map(offset => view.getUint32(start + offset, true)),
      new DataView(bytes.buffer, nameEnd, extraLength),
    );
    entries.push({
      // Some Windows tools separate directories with a backslash.
      name: decoder
        .decode(bytes.subarray(nameStart, nameEnd))
        .replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(start + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(start + 10, true),
      checksum: view.getInt32(start + 16, true),
      sizeBytes,
      packedBytes,
      headerOffset,
    });
    start = nameEnd + extraLength + view.getUint16(start + 32, true);
  }
  if (start !== bytes.length) {
    throw new RangeError(`Entries end at ${start} of ${bytes.length} bytes`);
  }
  return entries;
}

/** The ZIP64 field among `extraFields` holds one 64-bit number for each placeholder in `values`. */
function resolveZip64Values(values: number[], extraFields: DataView): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) {
    return values;
  }
  let fieldStart = 0;
  while (extraFields.getUint16(fieldStart, true) !== ZIP64_FIELD_ID) {
    fieldStart += 4 + extraFields.getUint16(fieldStart + 2, true);
  }
  let valueIndex = 0;
  return values.map(value =>
    value === ZIP64_PLACEHOLDER
      ? getUint64(extraFields, fieldStart + 4 + 8 * valueIndex++)
      : value,
  );
}
