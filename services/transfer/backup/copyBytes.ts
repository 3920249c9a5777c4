import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../core/Task';

/** The phone passes file data as base64, and converting more than this at once blocks the thread. */
const CHUNK_BYTES = 128 * 1024;

interface CopyOptions {
  fromPath: string;
  offset: number;
  sizeBytes: number;
  toPath: string;
  onBytesCopied(byteCount: number): void;
}

/** Appends a range of one file to another, holding one chunk in memory. */
export async function copyBytes(
  files: FileAdapter,
  {fromPath, offset, sizeBytes, toPath, onBytesCopied}: CopyOptions,
  task: Task,
): Promise<void> {
  await task.forEachBatch(
    sizeBytes,
    async (start, end) => {
      const bytes = await files.read(fromPath, offset + start, end - start);
      if (bytes.length < end - start) {
        throw new Error(`${fromPath} ends before byte ${offset + end}`);
      }
      await task.checkpoint();
      await files.append(toPath, bytes);
      onBytesCopied(bytes.length);
    },
    CHUNK_BYTES,
  );
}
