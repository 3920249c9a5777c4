import {unzipSync} from 'fflate';

import type {FileAdapter} from '../../../adapters/storage';
import {TransferError} from '../TransferError';
import {MAX_UNSTREAMED_BYTES} from './limits';

/** The KML document in a KMZ archive. Refuses any other archive, and one that is too large to unpack at once. */
export async function readKmz(
  files: FileAdapter,
  path: string,
): Promise<Uint8Array> {
  const sizeBytes = (await files.getSize(path)) ?? 0;
  const archive =
    sizeBytes <= MAX_UNSTREAMED_BYTES
      ? await files.read(path, 0, sizeBytes)
      : null;
  let matchCount = 0;
  try {
    const [document] = Object.values(
      unzipSync(archive ?? new Uint8Array(), {
        filter: ({name, originalSize}) =>
          /\.kml$/i.test(name) &&
          ++matchCount === 1 &&
          originalSize <= MAX_UNSTREAMED_BYTES,
      }),
    );
    if (document) {
      return document;
    }
  } catch (cause) {
    throw new TransferError({reason: 'archive'}, {cause});
  }
  throw new TransferError({reason: 'archive'});
}
