import fc from 'fast-check';
import {
  common,
  MavLinkProtocolV1,
  MavLinkProtocolV2,
  minimal,
  x25crc,
} from 'node-mavlink';

import {
  createMavlinkDecoder,
  MavlinkEncoder,
} from '../../../protocols/mavlink/codec';
import {MESSAGES} from '../../../protocols/mavlink/messages';
import {
  decodeWithReference,
  REFERENCE_CLASSES,
  toCodecFields,
} from './referenceCodec';

const SEEDED = {seed: 6, numRuns: 50};
const SENDER = {systemId: 7, componentId: 9};
const serializeV2 = message =>
  new MavLinkProtocolV2(7, 9).serialize(message, 0);
const decodeBytes = bytes =>
  createMavlinkDecoder().push(Uint8Array.from(bytes));

function getArbitraryValue({type, length}) {
  if (type === 'char[]') {
    return fc.stringMatching(/^[A-Z_0-9]*$/).map(text => text.slice(0, length));
  }
  if (length) {
    return fc.array(getArbitraryValue({type: type.slice(0, -2)}), {
      minLength: length,
      maxLength: length,
    });
  }
  if (type === 'float') {
    return fc.float({noNaN: true});
  }
  if (type === 'uint64_t') {
    return fc.bigInt(0n, 2n ** 64n - 1n);
  }
  const valueCount = 2 ** Number(/\d+/.exec(type)[0]);
  const min = type.startsWith('int') ? -valueCount / 2 : 0;
  // Zeros exercise the truncation of payloads.
  return fc.oneof(fc.constant(0), fc.integer({min, max: min + valueCount - 1}));
}

describe.each(Object.entries(MESSAGES))('%s', (name, {id, fields}) => {
  const ReferenceClass = REFERENCE_CLASSES[id];
  const keys = Object.keys(fields);
  const referenceMessages = fc
    .record(
      Object.fromEntries(
        ReferenceClass.FIELDS.map(field => [
          field.name,
          getArbitraryValue(field),
        ]),
      ),
    )
    .map(values => Object.assign(new ReferenceClass(), values));

  test('we decode what node-mavlink encodes', () => {
    expect(ReferenceClass.MSG_NAME).toBe(name);
    fc.assert(
      fc.property(referenceMessages, message => {
        const expected = {
          name,
          sender: SENDER,
          ...toCodecFields(name, keys, message),
        };
        expect(decodeBytes(serializeV2(message))).toEqual([expected]);
      }),
      SEEDED,
    );
  });

  test('node-mavlink decodes what we encode', () => {
    fc.assert(
      fc.property(referenceMessages, referenceMessage => {
        const values = toCodecFields(name, keys, referenceMessage);
        const frame = new MavlinkEncoder(SENDER).encode({name, ...values});
        const {header, checksum, message} = decodeWithReference(frame);
        expect(header).toMatchObject({sysid: 7, compid: 9, msgid: id});
        expect(checksum).toBe(
          x25crc(Buffer.from(frame), 1, 2, ReferenceClass.MAGIC_NUMBER),
        );
        expect(toCodecFields(name, keys, message)).toEqual(values);
      }),
      SEEDED,
    );
  });
});

describe('framing', () => {
  const heartbeat = Object.assign(new minimal.Heartbeat(), {customMode: 10});
  const decodedHeartbeat = expect.objectContaining({
    name: 'HEARTBEAT',
    sender: SENDER,
    customMode: 10,
  });

  test('MAVLink 1 and 2 mix on one link', () => {
    const v1Frame = new MavLinkProtocolV1(7, 9).serialize(heartbeat, 0);
    expect(decodeBytes([...v1Frame, ...serializeV2(heartbeat)])).toEqual([
      decodedHeartbeat,
      decodedHeartbeat,
    ]);
  });

  test('a signature is skipped', () => {
    const protocol = new MavLinkProtocolV2(
      7,
      9,
      MavLinkProtocolV2.IFLAG_SIGNED,
    );
    const signedFrame = protocol.sign(
      protocol.serialize(heartbeat, 0),
      1,
      Buffer.alloc(32),
    );
    const decoder = createMavlinkDecoder();
    expect(
      decoder.push(Uint8Array.from([...signedFrame, ...signedFrame])),
    ).toEqual([decodedHeartbeat, decodedHeartbeat]);
    expect(decoder.invalidFrameCount).toBe(0);
  });

  test('a message type that the app does not use is unknown, not invalid', () => {
    expect(decodeBytes(serializeV2(new common.Attitude()))).toEqual([
      {name: 'UNKNOWN', sender: SENDER},
    ]);
  });

  test('a damaged frame is counted once and the next one is decoded', () => {
    const damagedFrame = serializeV2(heartbeat);
    damagedFrame[10] ^= 1;
    const decoder = createMavlinkDecoder();
    expect(
      decoder.push(
        Uint8Array.from([...damagedFrame, ...serializeV2(heartbeat)]),
      ),
    ).toEqual([decodedHeartbeat]);
    expect(decoder.invalidFrameCount).toBe(1);
  });
});
