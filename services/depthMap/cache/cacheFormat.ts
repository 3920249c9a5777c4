// A cache file: checksum, version and header length as three 32-bit words, a JSON header, then typed arrays.
import {strFromU8, strToU8} from 'fflate';

/** Raise it whenever a stage computes or stores something else; files of another version are rebuilt. */
export const CACHE_VERSION = 6;

const WORD_BYTES = 4;
const PREFIX_WORD_COUNT = 3;
const FNV_OFFSET = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;

export type CacheArray = Float32Array | Int8Array;

export interface EncodedFile {
  bytes: Uint8Array;
  checksum: number;
}

function countWords(byteCount: number): number {
  return Math.ceil(byteCount / WORD_BYTES);
}

/** FNV-1a over whole words, which takes a quarter of the steps of a CRC. The shift carries high bits down. */
function computeChecksum(words: Int32Array): number {
  const {imul} = Math;
  const {length} = words;
  let hash = FNV_OFFSET;
  for (let index = 1; index < length; index++) {
    hash = imul(hash ^ words[index] ^ (hash >> 16), FNV_PRIME);
  }
  return hash;
}

export function encodeCacheFile(
  header: unknown,
  arrays: CacheArray[] = [],
): EncodedFile {
  const json = strToU8(JSON.stringify(header));
  const parts = [json, ...arrays];
  const words = new Int32Array(
    parts.reduce(
      (count, part) => count + countWords(part.byteLength),
      PREFIX_WORD_COUNT,
    ),
  );
  const bytes = new Uint8Array(words.buffer);
  let offset = PREFIX_WORD_COUNT * WORD_BYTES;
  for (const {buffer, byteOffset, byteLength} of parts) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += countWords(byteLength) * WORD_BYTES;
  }
  words[1] = CACHE_VERSION;
  words[2] = json.length;
  words[0] = computeChecksum(words);
  return {bytes, checksum: words[0]};
}

/** Returns a file's arrays in the order in which they were encoded. */
export class CacheFileReader<Header> {
  readonly header: Header;
  readonly checksum: number;
  private readonly buffer: ArrayBufferLike;
  private offset = PREFIX_WORD_COUNT * WORD_BYTES;

  private constructor(words: Int32Array) {
    this.buffer = words.buffer;
    this.checksum = words[0];
    const json = new Uint8Array(this.buffer, this.advance(words[2]), words[2]);
    this.header = JSON.parse(strFromU8(json));
  }

  /** Null for a file that is damaged, cut short or of another version. */
  static open<Header>(bytes: Uint8Array): CacheFileReader<Header> | null {
    if (bytes.length % WORD_BYTES !== 0) {
      return null;
    }
    // A copy, because `bytes` may start anywhere in its buffer.
    const words = new Int32Array(new Uint8Array(bytes).buffer);
    return words[1] === CACHE_VERSION && words[0] === computeChecksum(words)
      ? new CacheFileReader(words)
      : null;
  }

  readFloats(length: number): Float32Array {
    const offset = this.advance(length * Float32Array.BYTES_PER_ELEMENT);
    return new Float32Array(this.buffer, offset, length);
  }

  readInt8s(length: number): Int8Array {
    return new Int8Array(this.buffer, this.advance(length), length);
  }

  private advance(byteCount: number): number {
    const {offset} = this;
    this.offset += countWords(byteCount) * WORD_BYTES;
    return offset;
  }
}
