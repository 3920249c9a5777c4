import type {FileAdapter} from '../../adapters/storage';
import type {Task} from '../common/Task';

const READ_BYTES = 128 * 1024;
/** Hermes parses this much text well within a time slice. */
const DECODE_BYTES = 4 * 1024;

export type ByteSource = Pick<FileAdapter, 'getSize' | 'read'>;

/** Passes a UTF-8 file to `onText` in small chunks. Invalid bytes become U+FFFD. */
export async function readText(
  files: ByteSource,
  path: string,
  task: Task,
  onText: (text: string, fraction: number) => void,
): Promise<void> {
  const sizeBytes = (await files.getSize(path)) ?? 0;
  const decoder = new TextDecoder();
  for (let offset = 0; offset < sizeBytes; offset += READ_BYTES) {
    const bytes = await files.read(path, offset, READ_BYTES);
    await task.forEachBatch(
      bytes.length,
      (start, end) => {
        const stream = offset + end < sizeBytes;
        onText(
          decoder.decode(bytes.subarray(start, end), {stream}),
          (offset + end) / sizeBytes,
        );
      },
      DECODE_BYTES,
    );
  }
}
