// Packs pings into the bytes of a one-channel texture, one ping per row.
import {clamp} from '../../models/math';
import {getGroundDepthM, type Ping, type PingSequence} from '../../models/ping';
import {MAX_ECHO_SAMPLE_COUNT} from '../../models/sonarFrame';

/** Small, because the newest tile is uploaded again with each ping. */
export const TILE_PING_COUNT = 64;
/** The first row repeats the previous tile's last ping, so that interpolation leaves no seam. */
export const TILE_ROW_COUNT = TILE_PING_COUNT + 1;

// A row starts with the ping's own scale, as two big-endian 16-bit fields.
export const RANGE_CM_OFFSET = 0;
export const SAMPLE_COUNT_OFFSET = 2;
/** 1–255, or 0 when unknown. */
export const HARDNESS_OFFSET = 4;
/** 16 bits; 0 without a bottom lock. */
export const GROUND_CM_OFFSET = 5;
/** In steps of `WEED_STEP_M`. */
export const WEED_HEIGHT_OFFSET = 7;
export const WEED_STEP_M = 0.02;
export const SAMPLES_OFFSET = 8;
export const TILE_ROW_BYTES = SAMPLES_OFFSET + MAX_ECHO_SAMPLE_COUNT;
export const TILE_BYTES = TILE_ROW_COUNT * TILE_ROW_BYTES;

function writeUint16(bytes: Uint8Array, offset: number, value: number): void {
  const field = clamp(Math.round(value), 0, 0xffff);
  bytes[offset] = field >> 8;
  bytes[offset + 1] = field & 0xff;
}

function writeRow(bytes: Uint8Array, offset: number, ping: Ping): void {
  const groundM = getGroundDepthM(ping) ?? 0;
  writeUint16(bytes, offset + RANGE_CM_OFFSET, ping.rangeM * 100);
  writeUint16(bytes, offset + SAMPLE_COUNT_OFFSET, ping.echo.length);
  writeUint16(bytes, offset + GROUND_CM_OFFSET, groundM * 100);
  bytes[offset + WEED_HEIGHT_OFFSET] = Math.min(
    0xff,
    Math.round((ping.weed?.heightM ?? 0) / WEED_STEP_M),
  );
  bytes[offset + HARDNESS_OFFSET] =
    ping.hardness === null ? 0 : 1 + Math.round(ping.hardness * 254);
  bytes.set(ping.echo, offset + SAMPLES_OFFSET);
}

/** Fills `bytes`, which holds `TILE_BYTES`. The row of a missing ping has no samples. */
export function writeEchoTile(
  pings: PingSequence,
  tileIndex: number,
  bytes: Uint8Array,
): void {
  const firstIndex = tileIndex * TILE_PING_COUNT - 1;
  for (let row = 0; row < TILE_ROW_COUNT; row++) {
    const offset = row * TILE_ROW_BYTES;
    const ping = pings.get(firstIndex + row);
    if (ping) {
      writeRow(bytes, offset, ping);
    } else {
      bytes.fill(0, offset, offset + SAMPLES_OFFSET);
    }
  }
}
