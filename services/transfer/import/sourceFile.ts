import type {FileAdapter} from '../../../adapters/storage';
import {concatenateBytes} from '../../../models/concatenateBytes';
import type {Task} from '../../common/Task';
import type {SkipLog} from './SkipLog';

const READ_BYTES = 256 * 1024;
/** Hermes parses this much text well within a time slice. */
const TEXT_CHUNK_BYTES = 4 * 1024;

/** A file to import, on the phone or inside an archive. It can be read any number of times. */
export interface SourceFile {
  /** In an archive, it includes the directories. */
  name: string;
  sizeBytes: number;
  /** The file that holds the echoes to this one's soundings. */
  echoFile?: SourceFile;
  /** The bytes from `offset` to the end, at most about a megabyte at a time. */
  readFrom(offset: number, task: Task): AsyncIterable<Uint8Array>;
}

export interface StreamContext {
  task: Task;
  onBytesRead?(byteCount: number): void;
  /** Ends the reading before the end of the file. */
  isFinished?(): boolean;
}

export interface ReadContext extends StreamContext {
  skipLog: SkipLog;
}

export async function openSourceFile(
  files: Pick<FileAdapter, 'getSize' | 'read'>,
  path: string,
  name = path,
): Promise<SourceFile> {
  const sizeBytes = (await files.getSize(path)) ?? 0;
  return {
    name,
    sizeBytes,
    async *readFrom(start) {
      for (let offset = start; offset < sizeBytes; offset += READ_BYTES) {
        yield await files.read(path, offset, READ_BYTES);
      }
    },
  };
}

/** The name without its directories. */
export function getFileName({name}: Pick<SourceFile, 'name'>): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

/** Returns fewer than `length` bytes at the end of the file. */
export async function readRange(
  file: SourceFile,
  {offset, length}: {offset: number; length: number},
  task: Task,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let remainingLength = length;
  for await (const chunk of file.readFrom(offset, task)) {
    chunks.push(chunk.subarray(0, remainingLength));
    remainingLength -= chunk.length;
    if (remainingLength <= 0) {
      break;
    }
  }
  return concatenateBytes(chunks);
}

/** Passes the whole file to `visit` in chunks of at most `chunkBytes`, with a checkpoint before each. */
export async function forEachChunk(
  file: SourceFile,
  {task, onBytesRead, isFinished}: StreamContext,
  chunkBytes: number,
  visit: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  for await (const bytes of file.readFrom(0, task)) {
    await task.forEachBatch(
      bytes.length,
      (start, end) => visit(bytes.subarray(start, end)),
      chunkBytes,
    );
    onBytesRead?.(bytes.length);
    if (isFinished?.()) {
      return;
    }
  }
}

/** Passes a UTF-8 file to `onText` in small chunks. Invalid bytes become U+FFFD. */
export async function readText(
  file: SourceFile,
  context: StreamContext,
  onText: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  let remainingBytes = file.sizeBytes;
  await forEachChunk(file, context, TEXT_CHUNK_BYTES, chunk => {
    remainingBytes -= chunk.length;
    onText(decoder.decode(chunk, {stream: remainingBytes > 0}));
  });
}
