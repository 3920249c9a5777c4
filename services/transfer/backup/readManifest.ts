import {sum} from 'd3-array';
import {z} from 'zod';

import type {FileAdapter} from '../../../adapters/storage';
import {dateSchema} from '../../../models/fields';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_SIGNATURE,
  entrySchema,
  MAX_MANIFEST_BYTES,
  MAX_PREAMBLE_BYTES,
  RECORDS_PATH,
  type BackupEntry,
  type Manifest,
} from './backupFormat';

// The entries are validated separately, between checkpoints.
const manifestSchema = z.object({
  createdAt: dateSchema,
  entries: z.array(z.unknown()),
});

/** Runs a parser, and reports its failure as a damaged backup. */
export function parseOrRefuse<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new TransferError({reason: 'corruptBackup'}, {cause});
  }
}

/** Checks a backup's version and length without reading its entries. `dataOffset` is where those start. */
export async function readManifest(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<Manifest & {dataOffset: number}> {
  const readString = async (offset: number, length: number): Promise<string> =>
    new TextDecoder().decode(await files.read(path, offset, length));
  const fileBytes = (await files.getSize(path)) ?? 0;
  const {preambleBytes, manifestBytes} = parsePreamble(
    await readString(0, MAX_PREAMBLE_BYTES),
  );
  const dataOffset = preambleBytes + manifestBytes;
  if (dataOffset > fileBytes) {
    throw new TransferError({reason: 'truncatedBackup'});
  }

  const text = await readString(preambleBytes, manifestBytes);
  const manifest = parseOrRefuse(() => manifestSchema.parse(JSON.parse(text)));
  const entries: BackupEntry[] = [];
  await task.forEachIndex(manifest.entries.length, index => {
    entries.push(
      parseOrRefuse(() => entrySchema.parse(manifest.entries[index])),
    );
  });

  const expectedBytes = dataOffset + sum(entries, entry => entry.sizeBytes);
  if (expectedBytes > fileBytes) {
    throw new TransferError({reason: 'truncatedBackup'});
  }
  if (expectedBytes < fileBytes || entries.at(0)?.path !== RECORDS_PATH) {
    throw new TransferError({reason: 'corruptBackup'});
  }
  return {createdAt: manifest.createdAt, entries, dataOffset};
}

function parsePreamble(head: string): {
  preambleBytes: number;
  manifestBytes: number;
} {
  if (!head.startsWith(`${BACKUP_SIGNATURE} `)) {
    throw new TransferError({reason: 'notBackup'});
  }
  const preambleBytes = head.indexOf('\n') + 1;
  if (preambleBytes === 0) {
    throw new TransferError({reason: 'truncatedBackup'});
  }
  const [, version, manifestBytes] = head
    .slice(0, preambleBytes)
    .split(' ')
    .map(Number);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new TransferError({reason: 'newerBackup'});
  }
  const isValidLength =
    Number.isInteger(manifestBytes) &&
    manifestBytes > 0 &&
    manifestBytes <= MAX_MANIFEST_BYTES;
  const isValidVersion = Number.isInteger(version) && version >= 1;
  if (!isValidVersion || !isValidLength) {
    throw new TransferError({reason: 'corruptBackup'});
  }
  return {preambleBytes, manifestBytes};
}
