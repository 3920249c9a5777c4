/** A header that announces a longer frame is invalid in every format. */
const MAX_FRAME_BYTES = 2048;

export interface FrameFormat<Frame> {
  isStartByte(byte: number): boolean;
  /** The bytes that `getFrameByteCount` needs. */
  headerByteCount: number;
  /** Null when `header` cannot start a frame. */
  getFrameByteCount(header: Uint8Array): number | null;
  /** Null when the checksum is wrong. `bytes` is a copy, which the frame may keep. */
  parseFrame(bytes: Uint8Array): Frame | null;
}

/** Finds the frames of a binary protocol in a byte stream, however it is split, with one fixed buffer. */
export class FrameScanner<Frame> {
  /** Runs of bytes that belong to no valid frame. */
  invalidFrameCount = 0;

  private readonly buffer = new Uint8Array(2 * MAX_FRAME_BYTES);
  private start = 0;
  private end = 0;
  /** Size of the frame at `start` once its header has passed, so that each header is read once. */
  private frameByteCount: number | null = null;
  private isSynchronized = true;

  constructor(private readonly format: FrameFormat<Frame>) {}

  get bufferedByteCount(): number {
    return this.end - this.start;
  }

  /** Returns the frames that `chunk` completes. */
  push(chunk: Uint8Array): Frame[] {
    const frames: Frame[] = [];
    let remainder = chunk;
    while (remainder.length > MAX_FRAME_BYTES) {
      this.appendBytes(remainder.subarray(0, MAX_FRAME_BYTES));
      this.extractFrames(frames);
      remainder = remainder.subarray(MAX_FRAME_BYTES);
    }
    this.appendBytes(remainder);
    this.extractFrames(frames);
    return frames;
  }

  /** `bytes` always fits: it and the unfinished frame are each at most half of the buffer. */
  private appendBytes(bytes: Uint8Array): void {
    if (this.end + bytes.length > this.buffer.length) {
      this.buffer.copyWithin(0, this.start, this.end);
      this.end -= this.start;
      this.start = 0;
    }
    this.buffer.set(bytes, this.end);
    this.end += bytes.length;
  }

  private extractFrames(frames: Frame[]): void {
    const {headerByteCount} = this.format;
    while (this.end - this.start >= (this.frameByteCount ?? headerByteCount)) {
      if (this.frameByteCount === null) {
        this.readHeader();
      } else {
        this.readFrame(this.frameByteCount, frames);
      }
    }
  }

  private readHeader(): void {
    const {buffer, format, start} = this;
    const byteCount = format.isStartByte(buffer[start])
      ? format.getFrameByteCount(buffer.subarray(start, this.end))
      : null;
    if (byteCount && byteCount <= MAX_FRAME_BYTES) {
      this.frameByteCount = byteCount;
    } else {
      this.skipByte();
    }
  }

  private readFrame(byteCount: number, frames: Frame[]): void {
    const end = this.start + byteCount;
    const frame = this.format.parseFrame(this.buffer.slice(this.start, end));
    this.frameByteCount = null;
    if (frame) {
      frames.push(frame);
      this.start = end;
      this.isSynchronized = true;
    } else {
      this.skipByte();
    }
  }

  /** The length may be corrupt, so the next frame can start at any byte. */
  private skipByte(): void {
    this.start++;
    this.invalidFrameCount += this.isSynchronized ? 1 : 0;
    this.isSynchronized = false;
  }
}
