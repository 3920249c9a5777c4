import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../common/Task';

const CHUNK_BYTES = 512 * 1024;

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
      const source = {
        path: fromPath,
        offset: offset + start,
        length: end - start,
      };
      if ((await files.appendRange(toPath, source)) < source.length) {
        throw new Error(`${fromPath} ends before byte ${offset + end}`);
      }
      onBytesCopied(source.length);
    },
    CHUNK_BYTES,
  );
}
