import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

import type {FirmwareInfo} from '../../models/firmware';

const RELEASE_VERSION = '1.10.0';
const IMAGE_SIZE_BYTES = 512 * 1024;
const RELEASE_NOTES = [
  'Reconnects faster after the signal drops.',
  'Steadier bottom lock over thick weed.',
  'More accurate battery reading in cold water.',
].join('\n');

/** The same bytes on each call. No two chunks are equal, so a misplaced one changes the hash. */
export function createFirmwareImage(sizeBytes = IMAGE_SIZE_BYTES): Uint8Array {
  const words = Uint32Array.from(
    {length: Math.ceil(sizeBytes / 4)},
    (_, index) => Math.imul(index + 1, 0x9e3779b1),
  );
  return new Uint8Array(words.buffer, 0, sizeBytes);
}

export function createFirmwareInfo(
  model: string,
  image: Uint8Array,
  url: string,
): FirmwareInfo {
  return {
    model,
    version: RELEASE_VERSION,
    notes: RELEASE_NOTES,
    sizeBytes: image.length,
    sha256: bytesToHex(sha256(image)),
    url,
  };
}
