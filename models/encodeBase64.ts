/** Each byte of a chunk is one argument of a call, and the stack limits their count. */
const CHUNK_BYTES = 8192;

/** `btoa` is native in Hermes, so no byte passes through the interpreter. */
export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    binary += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return btoa(binary);
}
