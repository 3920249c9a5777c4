import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {FULL_BOAT} from '../../../dev/simulators/leadline/deviceModels';
import {decodeMessage, encodeMessage} from '../../../protocols/leadline/codec';
import {createPacketScanner} from '../../../protocols/leadline/packet';

const RUN_OPTIONS = {seed: 20_260_110, numRuns: 1000};

const FRAME = {
  t: 123_456,
  depthM: 12.84,
  rangeM: 30.571,
  tempC: -0.55,
  lat: -59.1255489,
  lon: 179.3735855,
  fish: [{depthM: 3.2, size: 3}],
  echo: Uint8Array.from({length: 1024}, (_, index) => index),
};
const EMPTY_FRAME = {
  ...FRAME,
  depthM: null,
  tempC: null,
  lat: null,
  lon: null,
  fish: [],
  echo: new Uint8Array(),
};
const STATUS = {
  lat: 52.438,
  lon: -1.5,
  headingDeg: 359.99,
  speedMps: 1.25,
  batteryV: [12.04, null],
  batteryPct: [null, 0],
  hopperOpen: [false, true],
  lightsOn: true,
  autopilotState: 'paused',
  waypointIndex: 150,
  failsafe: 'return',
};

function toPacket(message, sequence?) {
  return createPacketScanner().push(encodeMessage(message, sequence))[0];
}

function toHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

test.each([
  {type: 'hello'},
  {type: 'joystick', throttle: -1, steering: 0.25},
  {type: 'releaseHopper', hopperIndex: 1},
  {type: 'setLights', lightsOn: true},
  {
    type: 'routeChunk',
    totalCount: 300,
    startIndex: 296,
    waypoints: [
      {lat: 1.5, lon: -2.5, hopperIndex: null},
      {lat: -90, lon: 180, hopperIndex: 0},
    ],
  },
  {type: 'go'},
  {type: 'pause'},
  {type: 'resume'},
  {type: 'abort'},
  {type: 'activate', code: 'ABCD1234EFGH5678'},
  {type: 'firmwareBegin', version: '1.2', sizeBytes: 524_288, sha256: 'ab'},
  {type: 'firmwareChunk', offset: 70_000, bytes: new Uint8Array(512).fill(7)},
  {type: 'firmwareCommit'},
  {type: 'acknowledgement'},
  {type: 'refusal', reason: 'codeUsed', text: 'Déjà utilisé'},
  {type: 'info', info: FULL_BOAT.info},
  {type: 'status', status: STATUS},
  {type: 'frame', frame: FRAME},
  {type: 'frame', frame: EMPTY_FRAME},
])('a $type message survives the codec', message => {
  expect(decodeMessage(toPacket(message))).toEqual(message);
});

test('depths survive to the millimetre', () => {
  fc.assert(
    fc.property(fc.nat(500_000), depthMm => {
      const frame = {...EMPTY_FRAME, depthM: depthMm / 1000};
      const decoded = decodeMessage(toPacket({type: 'frame', frame}));
      expect(decoded.frame.depthM).toBe(frame.depthM);
    }),
    RUN_OPTIONS,
  );
});

test.each([
  [{type: 'abort'}, 7, 'a55a012407000000a06f0f60d2'],
  [
    {type: 'joystick', throttle: 1, steering: -0.5},
    0,
    'a55a011000000200dd64ce182087ac',
  ],
])('%j has the documented bytes', (message, sequence, expectedHex) => {
  expect(toHex(encodeMessage(message, sequence))).toBe(expectedHex);
});

test('the checksum is the CRC-32 of zlib', () => {
  const bytes = Buffer.from(encodeMessage({type: 'frame', frame: FRAME}));
  expect(bytes.readUInt32LE(bytes.length - 4)).toBe(
    crc32(bytes.subarray(0, -4)),
  );
});

test.each([
  {type: 'releaseHopper', hopperIndex: 256},
  {type: 'releaseHopper', hopperIndex: -1},
  {type: 'joystick', throttle: NaN, steering: 0},
  {type: 'firmwareChunk', offset: 0, bytes: new Uint8Array(513)},
  {type: 'frame', frame: {...FRAME, echo: new Uint8Array(1025)}},
])('refuses to encode a $type value that does not fit', message => {
  expect(() => encodeMessage(message)).toThrow(RangeError);
});

test('decoding a random payload never throws', () => {
  fc.assert(
    fc.property(fc.nat(255), fc.uint8Array(), (typeCode, payload) => {
      const packet = {version: 1, typeCode, sequence: 0, payload};
      expect(() => decodeMessage(packet)).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

test('drops a payload that ends early', () => {
  const packet = toPacket({type: 'frame', frame: FRAME});
  const payload = packet.payload.subarray(0, -1);
  expect(decodeMessage({...packet, payload})).toBeNull();
});

test('ignores fields that newer firmware appends', () => {
  const message = {type: 'status', status: STATUS};
  const packet = toPacket(message);
  const payload = Uint8Array.of(...packet.payload, 1, 2, 3);
  expect(decodeMessage({...packet, payload})).toEqual(message);
});

test('reads an unknown refusal reason as other', () => {
  const packet = toPacket({type: 'refusal', reason: 'busy', text: ''});
  packet.payload[0] = 200;
  expect(decodeMessage(packet).reason).toBe('other');
});
