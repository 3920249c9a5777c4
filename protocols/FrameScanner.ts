export interface FrameFormat<Frame> {
  isStartByte(byte: number): boolean;
  /** The bytes that `getFrameByteCount` needs. */
  headerByteCount: number;
  /** Null when `header` cannot start a frame. */
  getFrameByteCount(header: Uint8Array): number | null;
  /** Null when the checksum is wrong. */
  parseFrame(bytes: Uint8Array): Frame | null;
}

/** Finds the frames of a binary protocol in a byte stream, however it is split. It buffers less than one frame. */
export class FrameScanner<Frame> {
  /** Runs of bytes that belong to no valid frame. */
  invalidFrameCount = 0;

  private buffer = new Uint8Array(0);
  private isSynchronized = true;

  constructor(private readonly format: FrameFormat<Frame>) {}

  get bufferedByteCount(): number {
    return this.buffer.length;
  }

  push(chunk: Uint8Array): Frame[] {
    const {format} = this;
    const bytes = new Uint8Array(this.buffer.length + chunk.length);
    bytes.set(this.buffer);
    bytes.set(chunk, this.buffer.length);

    const frames: Frame[] = [];
    let offset = 0;
    while (offset + format.headerByteCount <= bytes.length) {
      const byteCount = format.isStartByte(bytes[offset])
        ? format.getFrameByteCount(bytes.subarray(offset))
        : null;
      const end = offset + (byteCount ?? 0);
      if (end > bytes.length) {
        break;
      }
      const frame = byteCount && format.parseFrame(bytes.subarray(offset, end));
      if (frame) {
        frames.push(frame);
        offset = end;
      } else {
        // The length may be corrupt, so the next frame can start at any byte.
        offset++;
        this.invalidFrameCount += this.isSynchronized ? 1 : 0;
      }
      this.isSynchronized = Boolean(frame);
    }
    this.buffer = bytes.slice(offset);
    return frames;
  }
}
