import fc from 'fast-check';
import {strToU8} from 'fflate';

import {ChartAssembler} from '../../protocols/kogger/ChartAssembler';
import {createKoggerDecoder, encodeFrame} from '../../protocols/kogger/codec';
import {parseMessage} from '../../protocols/kogger/messages';
import {
  createMavlinkDecoder,
  MavlinkEncoder,
} from '../../protocols/mavlink/codec';
import {MAX_LINE_LENGTH, NmeaDecoder} from '../../protocols/nmea/NmeaDecoder';
import {formatSentence} from '../../protocols/nmea/sentence';

const SEEDED = {seed: 6, numRuns: 300};
const encoder = new MavlinkEncoder({systemId: 1, componentId: 1});

const koggerFrame = fc.record({
  type: fc.constant(1),
  id: fc.constantFrom(2, 3, 5, 0x20, 0x64),
  version: fc.constantFrom(0, 0, 1, 2),
  payload: fc.uint8Array({maxLength: 255, size: 'medium'}),
});

const DECODERS = [
  {
    name: 'MAVLink',
    createDecoder: createMavlinkDecoder,
    maxBufferedByteCount: 280,
    syntaxBytes: [0xfd, 0xfe, 0, 1, 255],
    message: fc
      .oneof(
        fc.record({name: fc.constant('HEARTBEAT'), customMode: fc.nat()}),
        fc.record({name: fc.constant('STATUSTEXT'), text: fc.string()}),
        fc.record({name: fc.constant('WATER_DEPTH'), distance: fc.float()}),
      )
      .map(message => encoder.encode(message)),
  },
  {
    name: 'NMEA',
    createDecoder: () => new NmeaDecoder(),
    maxBufferedByteCount: MAX_LINE_LENGTH + 1,
    syntaxBytes: [...strToU8('$*,\r\n 0')],
    message: fc
      .tuple(
        fc.constantFrom(
          'SDDBT',
          'SDDPT',
          'YXMTW',
          'GPGGA',
          'GNRMC',
          'IIGLL',
          'GPVTG',
        ),
        fc.array(fc.constantFrom('', '1', '5310.8', 'N', 'E', 'A', 'M', 'C')),
      )
      .map(([address, fields]) =>
        strToU8(formatSentence([address, ...fields].join())),
      ),
  },
  {
    name: 'Kogger',
    createDecoder: createKoggerDecoder,
    maxBufferedByteCount: 263,
    syntaxBytes: [0xbb, 0x55, 0, 255],
    message: koggerFrame.map(encodeFrame),
  },
];

const concatenateChunks = chunks =>
  Uint8Array.from(chunks.flatMap(chunk => [...chunk]));

function splitBytes(bytes, chunkSizes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    chunks.push(
      bytes.subarray(
        offset,
        offset + chunkSizes[chunks.length % chunkSizes.length],
      ),
    );
  }
  return chunks;
}

describe.each(DECODERS)(
  '$name',
  ({createDecoder, maxBufferedByteCount, syntaxBytes, message}) => {
    const noise = fc.oneof(
      fc.uint8Array({maxLength: 800, size: 'max'}),
      fc
        .array(fc.constantFrom(...syntaxBytes), {maxLength: 40})
        .map(bytes => Uint8Array.from(bytes)),
    );
    const chunkSizes = fc.array(fc.integer({min: 1, max: 64}), {minLength: 1});

    function decodeChunks(chunks) {
      const decoder = createDecoder();
      return chunks.flatMap(chunk => decoder.push(chunk));
    }

    test('every message of a clean stream is decoded, however it is split', () => {
      fc.assert(
        fc.property(fc.array(message), chunkSizes, (messages, sizes) => {
          const decoded = decodeChunks(
            splitBytes(concatenateChunks(messages), sizes),
          );
          expect(decoded).toHaveLength(messages.length);
          expect(decoded).toEqual(
            messages.flatMap(bytes => decodeChunks([bytes])),
          );
        }),
        SEEDED,
      );
    });

    test('any split of a noisy stream gives the same messages', () => {
      fc.assert(
        fc.property(
          fc.array(fc.oneof(message, noise)),
          chunkSizes,
          (parts, sizes) => {
            const bytes = concatenateChunks(parts);
            expect(decodeChunks(splitBytes(bytes, sizes))).toEqual(
              decodeChunks([bytes]),
            );
          },
        ),
        SEEDED,
      );
    });

    test('random bytes never throw or grow the buffer past its limit', () => {
      const decoder = createDecoder();
      fc.assert(
        fc.property(noise, bytes => {
          decoder.push(bytes);
          expect(decoder.bufferedByteCount).toBeLessThanOrEqual(
            maxBufferedByteCount,
          );
        }),
        {...SEEDED, numRuns: 2000},
      );
    });

    test('decoding resumes after noise', () => {
      fc.assert(
        fc.property(noise, message, (noiseBytes, bytes) => {
          const decoded = decodeChunks([
            noiseBytes,
            ...new Array(40).fill(bytes),
          ]);
          expect(decoded.at(-1)).toEqual(decodeChunks([bytes])[0]);
        }),
        {...SEEDED, numRuns: 100},
      );
    });
  },
);

test('Kogger frames with random payloads give only columns that a frame can hold', () => {
  const assembler = new ChartAssembler();
  fc.assert(
    fc.property(koggerFrame, frame => {
      const message = parseMessage({...frame, route: 0, isResponse: false});
      const column = message?.type === 'chart' ? assembler.push(message) : null;
      expect(column?.echo.length ?? 0).toBeLessThanOrEqual(1024);
    }),
    {...SEEDED, numRuns: 3000},
  );
});
