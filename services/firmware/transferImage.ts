import type {FileAdapter} from '../../adapters/storage';
import {throwIfAborted} from '../../models/cancellation';
import {
  FIRMWARE_CHUNK_BYTES,
  type DeviceCommand,
} from '../../models/deviceCommand';
import type {Listener} from '../../models/emitter';
import type {FirmwareInfo} from '../../models/firmware';
import {getImagePath} from './FirmwareCache';

/** Waiting for each acknowledgement would leave the link idle for a round trip per chunk. */
const MAX_UNACKNOWLEDGED_CHUNK_COUNT = 8;
const READ_BLOCK_BYTES = 64 * FIRMWARE_CHUNK_BYTES;

interface TransferOptions {
  files: FileAdapter;
  send(command: DeviceCommand): Promise<void>;
  /** Receives the acknowledged fraction. */
  onProgress: Listener<number>;
  signal: AbortSignal;
}

/** Resolves when the device has acknowledged every chunk of the cached image. It does not commit the image. */
export async function transferImage(
  info: FirmwareInfo,
  {files, send, onProgress, signal}: TransferOptions,
): Promise<void> {
  const {version, sizeBytes, sha256} = info;
  await send({type: 'firmwareBegin', version, sizeBytes, sha256});

  const pendingChunks: Promise<number>[] = [];
  async function waitForChunks(maxPendingCount: number): Promise<void> {
    for (const chunk of pendingChunks.splice(
      0,
      pendingChunks.length - maxPendingCount,
    )) {
      onProgress((await chunk) / sizeBytes);
    }
    throwIfAborted(signal);
  }

  let block: Uint8Array = new Uint8Array();
  for (let offset = 0; offset < sizeBytes; offset += FIRMWARE_CHUNK_BYTES) {
    const blockOffset = offset % READ_BLOCK_BYTES;
    if (blockOffset === 0) {
      block = await files.read(getImagePath(info), offset, READ_BLOCK_BYTES);
    }
    await waitForChunks(MAX_UNACKNOWLEDGED_CHUNK_COUNT - 1);
    const bytes = block.subarray(
      blockOffset,
      blockOffset + FIRMWARE_CHUNK_BYTES,
    );
    const chunk = send({type: 'firmwareChunk', offset, bytes}).then(
      () => offset + bytes.length,
    );
    // A lost link rejects all pending chunks at once, and only the oldest is awaited.
    chunk.catch(() => undefined);
    pendingChunks.push(chunk);
  }
  await waitForChunks(0);
}
