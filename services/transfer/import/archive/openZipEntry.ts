import {buf as crc32} from 'crc-32';
import {Inflate} from 'fflate';

import {concatenateBytes} from '../../../../models/concatenateBytes';
import type {Task} from '../../../common/Task';
import {TransferError} from '../../TransferError';
import {readRange, type SourceFile} from '../sourceFile';
import type {ZipEntry} from './readZipDirectory';

const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most a thousandfold, so one step stays short whatever the archive holds. */
const INFLATE_BYTES = 128;
/** A reader can write to storage for each chunk, so smaller ones are joined. */
const CHUNK_BYTES = 64 * 1024;
/** Twice the longest block that Deflate emits in one piece. fflate would keep buffering what follows the stream's end. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;

/** The entry as a file that is unpacked while it is read. Reading rejects when it differs from its stated size or checksum. */
export function openZipEntry(archive: SourceFile, entry: ZipEntry): SourceFile {
  let isVerified = false;
  return {
    name: `${archive.name}/${entry.name}`,
    sizeBytes: entry.sizeBytes,
    async *readFrom(start, task) {
      let offset = 0;
      let checksum = 0;
      for await (const bytes of joinChunks(unpackEntry(archive, entry, task))) {
        const end = offset + bytes.length;
        if (!isVerified) {
          checksum = crc32(bytes, checksum);
          isVerified = end === entry.sizeBytes && checksum === entry.checksum;
        }
        if (end >= entry.sizeBytes && !isVerified) {
          break;
        }
        if (end > start) {
          yield bytes.subarray(Math.max(0, start - offset));
        }
        if (end === entry.sizeBytes) {
          return;
        }
        offset = end;
      }
      throw new TransferError({reason: 'damagedArchive'});
    },
  };
}

async function* unpackEntry(
  archive: SourceFile,
  entry: ZipEntry,
  task: Task,
): AsyncIterable<Uint8Array> {
  const isStored = entry.method === STORED_METHOD;
  if (entry.isEncrypted || !(isStored || entry.method === DEFLATE_METHOD)) {
    throw new TransferError({reason: 'protectedArchive'});
  }
  const inflate = isStored ? null : createInflater();
  const stepBytes = isStored ? CHUNK_BYTES : INFLATE_BYTES;
  const dataOffset = await readDataOffset(archive, entry, task);
  let remainingBytes = entry.packedBytes;
  for await (const chunk of archive.readFrom(dataOffset, task)) {
    const packed = chunk.subarray(0, remainingBytes);
    for (let offset = 0; offset < packed.length; offset += stepBytes) {
      await task.checkpoint();
      const step = packed.subarray(offset, offset + stepBytes);
      yield inflate ? inflate(step) : step;
    }
    remainingBytes -= packed.length;
    if (remainingBytes === 0) {
      return;
    }
  }
}

async function* joinChunks(
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  const parts: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of chunks) {
    parts.push(chunk);
    length += chunk.length;
    if (length >= CHUNK_BYTES) {
      yield concatenateBytes(parts.splice(0));
      length = 0;
    }
  }
  yield concatenateBytes(parts);
}

/** The data follows the local header's name and extra field, whose lengths can differ from the directory's. */
async function readDataOffset(
  archive: SourceFile,
  {headerOffset: offset}: ZipEntry,
  task: Task,
): Promise<number> {
  const length = LOCAL_HEADER_BYTES;
  const header = await readRange(archive, {offset, length}, task);
  if (header.length < length) {
    throw new TransferError({reason: 'damagedArchive'});
  }
  const view = new DataView(header.buffer);
  return offset + length + view.getUint16(26, true) + view.getUint16(28, true);
}

/** The returned function takes consecutive parts of a Deflate stream. */
function createInflater(): (packed: Uint8Array) => Uint8Array {
  let output: Uint8Array = new Uint8Array(0);
  let bytesWithoutOutput = 0;
  const stream = new Inflate(bytes => {
    output = bytes;
  });
  return packed => {
    try {
      stream.push(packed);
    } catch (cause) {
      throw new TransferError({reason: 'damagedArchive'}, {cause});
    }
    bytesWithoutOutput =
      output.length > 0 ? 0 : bytesWithoutOutput + packed.length;
    if (bytesWithoutOutput > MAX_BYTES_WITHOUT_OUTPUT) {
      throw new TransferError({reason: 'damagedArchive'});
    }
    return output;
  };
}
