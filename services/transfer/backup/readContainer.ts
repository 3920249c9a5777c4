import {sum} from 'd3-array';
import {z} from 'zod';

import {dateSchema} from '../../../models/fields';
import type {Task} from '../../common/Task';
import {readRange, readText, type SourceFile} from '../import/sourceFile';
import {TransferError} from '../TransferError';
import {
  parseOrRefuse,
  RECORDS_PATH,
  type ContainerEntry,
  type ContainerFormat,
} from './container';

/** The preamble is one line that is shorter than this. */
const MAX_PREAMBLE_BYTES = 128;
const MAX_MANIFEST_BYTES = 8_000_000;

// The entries are validated separately, between checkpoints.
const manifestSchema = z.object({
  createdAt: dateSchema,
  entries: z.array(z.unknown()),
});

interface Manifest<Entry> {
  createdAt: string;
  /** In the order of their bytes; the records come first. */
  entries: Entry[];
  /** Where the first entry starts. */
  dataOffset: number;
}

async function readString(
  file: SourceFile,
  offset: number,
  length: number,
  task: Task,
): Promise<string> {
  return new TextDecoder().decode(
    await readRange(file, {offset, length}, task),
  );
}

export async function hasSignature(
  file: SourceFile,
  {signature}: ContainerFormat,
  task: Task,
): Promise<boolean> {
  const prefix = `${signature} `;
  return (await readString(file, 0, prefix.length, task)) === prefix;
}

/** Checks a container's version and length without reading its entries. */
export async function readManifest<Entry extends ContainerEntry>(
  file: SourceFile,
  format: ContainerFormat<Entry>,
  task: Task,
): Promise<Manifest<Entry>> {
  const {refusals, entrySchema} = format;
  if (!(await hasSignature(file, format, task))) {
    throw new TransferError(refusals.foreign);
  }
  const {preambleBytes, manifestBytes} = parsePreamble(
    await readString(file, 0, MAX_PREAMBLE_BYTES, task),
    format,
  );
  const dataOffset = preambleBytes + manifestBytes;
  if (dataOffset > file.sizeBytes) {
    throw new TransferError(refusals.truncated);
  }

  const text = await readString(file, preambleBytes, manifestBytes, task);
  const manifest = parseOrRefuse(format, () =>
    manifestSchema.parse(JSON.parse(text)),
  );
  const entries: Entry[] = [];
  await task.forEachIndex(manifest.entries.length, index => {
    entries.push(
      parseOrRefuse(format, () => entrySchema.parse(manifest.entries[index])),
    );
  });

  const expectedBytes = dataOffset + sum(entries, entry => entry.sizeBytes);
  if (expectedBytes > file.sizeBytes) {
    throw new TransferError(refusals.truncated);
  }
  if (expectedBytes < file.sizeBytes || entries.at(0)?.path !== RECORDS_PATH) {
    throw new TransferError(refusals.corrupt);
  }
  return {createdAt: manifest.createdAt, entries, dataOffset};
}

function parsePreamble(
  head: string,
  {version: latestVersion, refusals}: ContainerFormat,
): {preambleBytes: number; manifestBytes: number} {
  const preambleBytes = head.indexOf('\n') + 1;
  if (preambleBytes === 0) {
    throw new TransferError(refusals.truncated);
  }
  const [, version, manifestBytes] = head
    .slice(0, preambleBytes)
    .split(' ')
    .map(Number);
  if (version > latestVersion) {
    throw new TransferError(refusals.newer);
  }
  const isValidLength =
    Number.isInteger(manifestBytes) &&
    manifestBytes > 0 &&
    manifestBytes <= MAX_MANIFEST_BYTES;
  const isValidVersion = Number.isInteger(version) && version >= 1;
  if (!isValidVersion || !isValidLength) {
    throw new TransferError(refusals.corrupt);
  }
  return {preambleBytes, manifestBytes};
}

/** Passes each line of a records entry to `onLine`. */
export async function readLines(
  entry: SourceFile,
  {maxLineLength, refusals}: ContainerFormat,
  task: Task,
  onLine: (line: string) => void,
): Promise<void> {
  let partialLine = '';
  await readText(entry, {task}, text => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    if (lines[0].length > maxLineLength) {
      throw new TransferError(refusals.corrupt);
    }
    partialLine = lines.pop() ?? '';
    lines.forEach(line => onLine(line));
  });
  if (partialLine !== '') {
    throw new TransferError(refusals.corrupt);
  }
}
