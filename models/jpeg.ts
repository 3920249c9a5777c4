import {concatenateBytes} from './concatenateBytes';

const MARKER_PREFIX = 0xff;
const LAST_RESTART = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** This marker and the higher ones start application segments and comments, any of which can state a position. */
const FIRST_APPLICATION = 0xe0;
/** The identifiers of the application segments that a decoder needs for the colours. */
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;

/** Returns a copy of `jpeg` without metadata, and without anything after its first image. Throws unless it is a whole JPEG file. */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    throw new Error('jpeg has no start-of-image marker');
  }
  const segments = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX) {
    if (jpeg[offset + 1] === END_OF_IMAGE) {
      return concatenateBytes([...segments, jpeg.subarray(offset, offset + 2)]);
    }
    const segment = jpeg.subarray(offset, findSegmentEnd(jpeg, offset));
    if (!isMetadata(segment)) {
      segments.push(segment);
    }
    offset += segment.length;
  }
  throw new Error(`jpeg has no marker at offset ${offset}`);
}

/** A scan's data follows its header, and has only stuffed zeros and restart markers after a `MARKER_PREFIX`. */
function findSegmentEnd(jpeg: Uint8Array, offset: number): number {
  const headerEnd = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
  if (jpeg[offset + 1] !== START_OF_SCAN) {
    return headerEnd;
  }
  let index = jpeg.indexOf(MARKER_PREFIX, headerEnd);
  while (index >= 0 && jpeg[index + 1] <= LAST_RESTART) {
    index = jpeg.indexOf(MARKER_PREFIX, index + 1);
  }
  return index < 0 ? jpeg.length : index;
}

function isMetadata(segment: Uint8Array): boolean {
  const identifier = String.fromCharCode(...segment.subarray(4, 16));
  return (
    segment[1] >= FIRST_APPLICATION && !COLOR_SEGMENT_PATTERN.test(identifier)
  );
}
