// Backups and shared waters have one layout, which docs/data-formats.md describes:
// a preamble, a manifest, then the bytes of each entry.
import {sum} from 'd3-array';
import {z} from 'zod';

import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../common/Task';
import {TransferError, type Refusal} from '../TransferError';
import {copyBytes} from './copyBytes';

/** The path of the first entry. */
export const RECORDS_PATH = 'records.jsonl';

export const entrySchema = z.object({
  path: z.string(),
  sizeBytes: z.int().nonnegative(),
});

export type ContainerEntry = z.infer<typeof entrySchema>;

export interface ContainerFormat<Entry = ContainerEntry> {
  signature: string;
  version: number;
  entrySchema: z.ZodType<Entry>;
  /** In characters; a longer line of the records entry is damage. */
  maxLineLength: number;
  refusals: Record<'foreign' | 'newer' | 'truncated' | 'corrupt', Refusal>;
}

/** Runs a parser, and reports its failure as a damaged file of `format`. */
export function parseOrRefuse<Value>(
  {refusals}: ContainerFormat,
  parse: () => Value,
): Value {
  try {
    return parse();
  } catch (cause) {
    throw new TransferError(refusals.corrupt, {cause});
  }
}

export async function writeContainer<Entry extends ContainerEntry>(
  files: FileAdapter,
  {
    format,
    sources,
    path,
  }: {
    format: ContainerFormat<Entry>;
    /** Each entry, and the file that holds its bytes. */
    sources: {entry: Entry; fromPath: string}[];
    path: string;
  },
  task: Task,
): Promise<void> {
  const encoder = new TextEncoder();
  const entries = sources.map(source => source.entry);
  const manifest = {createdAt: new Date().toISOString(), entries};
  const manifestBytes = encoder.encode(`${JSON.stringify(manifest)}\n`);
  const preamble = `${format.signature} ${format.version} ${manifestBytes.length}\n`;
  await files.write(path, encoder.encode(preamble));
  await files.append(path, manifestBytes);

  const onBytesCopied = task.trackProgress(
    sum(entries, entry => entry.sizeBytes),
  );
  for (const {entry, fromPath} of sources) {
    const {sizeBytes} = entry;
    await copyBytes(
      files,
      {fromPath, offset: 0, sizeBytes, toPath: path, onBytesCopied},
      task,
    );
  }
}
