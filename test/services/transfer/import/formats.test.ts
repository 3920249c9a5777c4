import fc from 'fast-check';

import {getRefusal} from '../support';
import {parseNamedFiles} from './logSupport';

function getBinaryRefusal(name, signature, sizeBytes = 64) {
  const bytes = Buffer.from(
    signature.padEnd(sizeBytes, '\0\x01\x9c'),
    'latin1',
  );
  return getRefusal(parseNamedFiles({[name]: bytes}));
}

test.each([
  ['garminFit', '\x0e\x10\x75\x08\xe6\x01\0\0.FIT'],
  ['garminAdm', `${'\0'.repeat(16)}DSKIMG`],
  ['garminRsd', '\x06\x04\x7c\x4b\x26\xd9'],
  ['humminbirdHwr', '\x02\x02\0\x24'],
  ['humminbirdDat', '\xc1'],
  ['humminbirdDat', '\xc0\xde\xab\x21'],
  ['lowranceUsr', '\x02\0\0\0\x43\0'],
])('%s is named by its signature', async (format, signature) => {
  expect(await getBinaryRefusal('attachment', signature)).toEqual({
    reason: 'foreignFormat',
    format,
  });
});

test.each([
  ['garminQdc', '0A1B.QDC'],
  ['lowranceSlg', 'Chart.slg'],
])('%s is named by its extension', async (format, name) => {
  expect(await getBinaryRefusal(name, '')).toEqual({
    reason: 'foreignFormat',
    format,
  });
});

test('a table is read whatever its extension', async () => {
  const {tracks} = await parseNamedFiles({'a.dat': 'lat,lon,depth_m\n52,13,2'});
  expect(tracks).toHaveLength(1);
});

test('no binary file gets advice about UTF-8', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', '{', '<gpx>', '\xff\xfe', '\x89PNG', '%PDF-1.7\n'),
      fc.noBias(fc.uint8Array({minLength: 200, maxLength: 400})),
      async (signature, body) => {
        const bytes = Buffer.concat([Buffer.from(signature, 'latin1'), body]);
        const {reason} = await getRefusal(parseNamedFiles({bytes}));
        expect(reason).toBe('unknownFormat');
      },
    ),
    {seed: 1, numRuns: 200},
  ));
