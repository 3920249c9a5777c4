import {encodeBase64} from '../../models/encodeBase64';

test.each([0, 1, 2, 256, 8193, 1_000_000])(
  'encodes %d bytes as Buffer does',
  length => {
    const bytes = Uint8Array.from({length}, (_, index) => index % 257);
    expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  },
);
