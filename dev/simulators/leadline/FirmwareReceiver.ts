import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {Message} from '../../../protocols/leadline/messages';
import {refuseUnless} from './refuseUnless';

const MAX_IMAGE_BYTES = 16 * 1024 * 1024;

export interface FirmwareImage {
  version: string;
  sha256: string;
  bytes: Uint8Array;
}

/** Receives an image into a spare slot, so that the running firmware survives any failure. */
export class FirmwareReceiver {
  /** The last image that passed verification. */
  installedImage: FirmwareImage | null = null;
  private incomingImage: FirmwareImage | null = null;

  begin({version, sizeBytes, sha256}: Message<'firmwareBegin'>): void {
    refuseUnless(sizeBytes > 0 && sizeBytes <= MAX_IMAGE_BYTES, 'invalidImage');
    this.incomingImage = {version, sha256, bytes: new Uint8Array(sizeBytes)};
  }

  writeChunk({offset, bytes}: Message<'firmwareChunk'>): void {
    const image = this.incomingImage;
    refuseUnless(
      image && offset + bytes.length <= image.bytes.length,
      'invalidArgument',
    );
    image.bytes.set(bytes, offset);
  }

  commit(): FirmwareImage {
    const image = this.incomingImage;
    this.discard();
    refuseUnless(
      image && bytesToHex(sha256(image.bytes)) === image.sha256.toLowerCase(),
      'invalidImage',
    );
    this.installedImage = image;
    return image;
  }

  discard(): void {
    this.incomingImage = null;
  }
}
