import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {
  createPacketScanner,
  encodePacket,
  MAX_PAYLOAD_BYTES,
} from '../../../protocols/leadline/packet';

const SYNC_BYTES = [0xa5, 0x5a];
const LENGTH_OFFSET = 6;
const MAX_PACKET_BYTES = MAX_PAYLOAD_BYTES + 13;
const RUN_OPTIONS = {seed: 20_260_110, numRuns: 200};

const packetArbitrary = fc.record({
  version: fc.nat(255),
  typeCode: fc.nat(255),
  sequence: fc.nat(0xffff),
  payload: fc.oneof(
    fc.uint8Array({maxLength: 30}),
    fc.uint8Array({maxLength: MAX_PAYLOAD_BYTES, size: 'max'}),
  ),
});
const packetsArbitrary = fc.array(packetArbitrary, {
  minLength: 1,
  maxLength: 6,
});
const chunkSizesArbitrary = fc.array(
  fc.oneof(fc.integer({min: 1, max: 20}), fc.integer({min: 1, max: 5000})),
  {minLength: 1},
);
/** Random bytes with frequent sync sequences and valid headers that promise a payload. */
const noiseArbitrary = fc
  .array(
    fc.oneof(
      fc.uint8Array({maxLength: 400, size: 'max'}),
      fc.constant(Uint8Array.from(SYNC_BYTES)),
      fc.nat(0xffff).map(createHeader),
      fc.nat(MAX_PAYLOAD_BYTES).map(createHeader),
    ),
  )
  .map(concatenateBytes);

/** Completes the longest packet that a false header can promise. */
const PADDING = new Uint8Array(MAX_PACKET_BYTES);
const SMALL_PACKET = {
  version: 1,
  typeCode: 2,
  sequence: 3,
  payload: Uint8Array.of(4),
};

function concatenateBytes(parts) {
  return new Uint8Array(Buffer.concat(parts));
}

function createHeader(payloadByteCount) {
  const header = Buffer.of(...SYNC_BYTES, 0, 0, 0, 0, 0, 0, 0);
  header.writeUInt16LE(payloadByteCount, LENGTH_OFFSET);
  header[8] = crc32(header.subarray(0, 8)) & 0xff;
  return header;
}

function splitBytes(bytes, chunkSizes) {
  const chunks = [];
  for (let start = 0; start < bytes.length;) {
    const end = start + chunkSizes[chunks.length % chunkSizes.length];
    chunks.push(bytes.subarray(start, end));
    start = end;
  }
  return chunks;
}

function decodeParts(parts, chunkSizes = [20]) {
  const scanner = createPacketScanner();
  return splitBytes(concatenateBytes(parts), chunkSizes).flatMap(chunk =>
    scanner.push(chunk),
  );
}

/** Comparing encoded strings is much faster than comparing typed arrays. */
function expectPackets(actual, expected) {
  const toHex = packet => Buffer.from(encodePacket(packet)).toString('hex');
  expect(actual.map(toHex)).toEqual(expected.map(toHex));
}

test('any split of a stream gives the same packets', () => {
  fc.assert(
    fc.property(packetsArbitrary, chunkSizesArbitrary, (packets, sizes) => {
      expectPackets(decodeParts(packets.map(encodePacket), sizes), packets);
    }),
    RUN_OPTIONS,
  );
});

test('noise gives no packet and never buffers a whole packet', () => {
  fc.assert(
    fc.property(noiseArbitrary, chunkSizesArbitrary, (noise, sizes) => {
      const scanner = createPacketScanner();
      for (const chunk of splitBytes(noise, sizes)) {
        expect(scanner.push(chunk)).toHaveLength(0);
        expect(scanner.bufferedByteCount).toBeLessThan(MAX_PACKET_BYTES);
      }
    }),
    RUN_OPTIONS,
  );
});

test('finds every packet between runs of noise', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(noiseArbitrary, packetArbitrary), {maxLength: 4}),
      chunkSizesArbitrary,
      (pairs, sizes) => {
        const parts = pairs.flatMap(([noise, packet]) => [
          noise,
          encodePacket(packet),
        ]);
        expectPackets(
          decodeParts([...parts, PADDING], sizes),
          pairs.map(([, packet]) => packet),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('a damaged byte loses only its own packet', () => {
  fc.assert(
    fc.property(
      packetsArbitrary,
      fc.nat(),
      fc.integer({min: 1, max: 255}),
      (packets, byteIndex, mask) => {
        const [damaged, ...intact] = packets.map(encodePacket);
        damaged[byteIndex % damaged.length] ^= mask;
        expectPackets(
          decodeParts([damaged, ...intact, PADDING]),
          packets.slice(1),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('a truncated packet loses only itself', () => {
  fc.assert(
    fc.property(packetsArbitrary, fc.nat(), (packets, byteCount) => {
      const [first, ...intact] = packets.map(encodePacket);
      // Cutting the whole checksum keeps the following bytes from completing it by chance.
      const truncated = first.subarray(0, byteCount % (first.length - 4));
      expectPackets(
        decodeParts([truncated, ...intact, PADDING]),
        packets.slice(1),
      );
    }),
    RUN_OPTIONS,
  );
});

test('an oversized length is skipped without waiting for its payload', () => {
  fc.assert(
    fc.property(fc.integer({min: MAX_PAYLOAD_BYTES + 1, max: 0xffff}), size => {
      const parts = [createHeader(size), encodePacket(SMALL_PACKET)];
      expectPackets(decodeParts(parts), [SMALL_PACKET]);
    }),
    RUN_OPTIONS,
  );
});

test('a damaged length does not delay the next packet', () => {
  const damaged = encodePacket(SMALL_PACKET);
  damaged[LENGTH_OFFSET + 1] = 4;
  const parts = [damaged, encodePacket(SMALL_PACKET)];
  expectPackets(decodeParts(parts), [SMALL_PACKET]);
});

test('accepts payloads of the maximum size back to back', () => {
  const packet = {...SMALL_PACKET, payload: new Uint8Array(MAX_PAYLOAD_BYTES)};
  const packets = [packet, packet, packet];
  expectPackets(decodeParts(packets.map(encodePacket), [1292, 4000]), packets);
});
