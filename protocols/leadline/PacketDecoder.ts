import {
  CHECKSUM_BYTES,
  computeChecksum,
  computeHeaderCheck,
  HEADER_BYTES,
  HEADER_CHECK_OFFSET,
  LENGTH_OFFSET,
  MAX_PACKET_BYTES,
  MAX_PAYLOAD_BYTES,
  type Packet,
  SEQUENCE_OFFSET,
  SYNC_BYTES,
  TYPE_OFFSET,
  VERSION_OFFSET,
} from './packet';

/** Finds packets in a byte stream with one fixed buffer. After a failed check it searches on from the next byte. */
export class PacketDecoder {
  private readonly buffer = new Uint8Array(2 * MAX_PACKET_BYTES);
  private readonly view = new DataView(this.buffer.buffer);
  private start = 0;
  private end = 0;
  /** Size of the packet at `start` once its header has passed, so that each header is checked once. */
  private packetByteCount: number | null = null;

  get bufferedByteCount(): number {
    return this.end - this.start;
  }

  /** Returns the packets that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): Packet[] {
    const packets: Packet[] = [];
    let remainder = chunk;
    while (remainder.length > MAX_PACKET_BYTES) {
      this.appendBytes(remainder.subarray(0, MAX_PACKET_BYTES));
      this.extractPackets(packets);
      remainder = remainder.subarray(MAX_PACKET_BYTES);
    }
    this.appendBytes(remainder);
    this.extractPackets(packets);
    return packets;
  }

  /** `bytes` always fits: it and the unfinished packet are each at most half of the buffer. */
  private appendBytes(bytes: Uint8Array): void {
    if (this.end + bytes.length > this.buffer.length) {
      this.buffer.copyWithin(0, this.start, this.end);
      this.end -= this.start;
      this.start = 0;
    }
    this.buffer.set(bytes, this.end);
    this.end += bytes.length;
  }

  private extractPackets(packets: Packet[]): void {
    while (this.end - this.start >= (this.packetByteCount ?? HEADER_BYTES)) {
      if (this.packetByteCount === null) {
        this.packetByteCount = this.readPacketByteCount();
        this.start += this.packetByteCount === null ? 1 : 0;
        continue;
      }
      const packet = this.readPacket(this.packetByteCount);
      if (packet) {
        packets.push(packet);
      }
      this.start += packet ? this.packetByteCount : 1;
      this.packetByteCount = null;
    }
  }

  /** Returns null unless a valid header is at `start`. */
  private readPacketByteCount(): number | null {
    const {buffer, start} = this;
    if (
      buffer[start] !== SYNC_BYTES[0] ||
      buffer[start + 1] !== SYNC_BYTES[1] ||
      buffer[start + HEADER_CHECK_OFFSET] !== computeHeaderCheck(buffer, start)
    ) {
      return null;
    }
    const payloadByteCount = this.view.getUint16(start + LENGTH_OFFSET, true);
    return payloadByteCount <= MAX_PAYLOAD_BYTES
      ? HEADER_BYTES + payloadByteCount + CHECKSUM_BYTES
      : null;
  }

  /** Returns null if the checksum fails. */
  private readPacket(packetByteCount: number): Packet | null {
    const {buffer, view, start} = this;
    const checksumOffset = start + packetByteCount - CHECKSUM_BYTES;
    const checksum = computeChecksum(buffer, start, checksumOffset);
    if (view.getUint32(checksumOffset, true) !== checksum) {
      return null;
    }
    return {
      version: buffer[start + VERSION_OFFSET],
      typeCode: buffer[start + TYPE_OFFSET],
      sequence: view.getUint16(start + SEQUENCE_OFFSET, true),
      payload: buffer.slice(start + HEADER_BYTES, checksumOffset),
    };
  }
}
