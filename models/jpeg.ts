const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** APP1 holds Exif and XMP, and APP13 holds IPTC. Each of them can state a position. */
const METADATA_MARKERS = [0xe1, 0xed];

/** Returns a copy of `jpeg` without its metadata segments. Throws when it is not a JPEG file. */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    throw new Error('jpeg has no start-of-image marker');
  }
  const output = jpeg.slice();
  let outputLength = 2;
  for (let offset = 2; offset < jpeg.length;) {
    if (jpeg[offset] !== MARKER_PREFIX) {
      throw new Error(`jpeg has no marker at offset ${offset}`);
    }
    const marker = jpeg[offset + 1];
    const endOffset =
      marker === START_OF_SCAN
        ? jpeg.length
        : offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
    if (!METADATA_MARKERS.includes(marker)) {
      output.set(jpeg.subarray(offset, endOffset), outputLength);
      outputLength += endOffset - offset;
    }
    offset = endOffset;
  }
  return output.slice(0, outputLength);
}
