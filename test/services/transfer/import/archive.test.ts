import {range} from 'd3-array';
import {strToU8, zipSync} from 'fflate';

import {createPings} from '../../../../dev/logWriters/createPings';
import {writeDeeperScan} from '../../../../dev/logWriters/writeDeeperScan';
import {writeLowranceLog} from '../../../../dev/logWriters/writeLowranceLog';
import {createGpx, getRefusal} from '../support';
import {listFrames, parseNamedFiles} from './logSupport';

const GPX = strToU8(createGpx('<wpt lat="52" lon="13"><name>Bar</name></wpt>'));
const KML = strToU8(
  '<kml><Placemark><name>Reeds</name><Point><coordinates>13,52.1</coordinates></Point></Placemark></kml>',
);
const FILES = {
  'spots.gpx': GPX,
  'earth.kmz': zipSync({'doc.kml': KML, 'files/pin.png': new Uint8Array(9)}),
  'Chart 1.sl2': writeLowranceLog(createPings(20)),
  'Mill pond.zip': zipSync(writeDeeperScan(createPings(30))),
  'userdata.adm': new Uint8Array(64).fill(1),
};
/** `a.csv` with one sounding, as Python's zipfile writes it with `ZIP64_LIMIT` 4. */
const ZIP64 = Buffer.from(
  'UEsDBC0AAAAIAPZOKl6c0/Ji//////////8FABQAYS5jc3YBABAAGAAAAAAAAAAaAAAAAAAAAMtJLNHJyc/TSUktKMmIz+UyNdIxNNYx4gIAUEsBAi0DLQAAAAgA9k4qXpzT8mL//////////wUAFAAAAAAAAAAAAIABAAAAAGEuY3N2AQAQABgAAAAAAAAAGgAAAAAAAABQSwYGLAAAAAAAAAAtAC0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAARwAAAAAAAABRAAAAAAAAAFBLBgcAAAAAmAAAAAAAAAABAAAAUEsFBgAAAAABAAEARwAAAFEAAAAAAA==',
  'base64',
);

/** Replaces a 32-bit field of the archive's first directory entry. */
function setDirectoryField(archive, offset, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + offset);
  return bytes;
}

describe.each([
  ['several files', FILES],
  [
    'the files in a ZIP',
    {
      'all.zip': zipSync({
        lake: FILES,
        '__MACOSX/lake/._spots.gpx': KML,
        README: KML,
      }),
    },
  ],
])('%s', (_, files) => {
  test('give the spots of each', async () => {
    const {spots} = await parseNamedFiles(files);
    expect(spots.map(spot => spot.name)).toEqual(['Bar', 'Reeds']);
  });

  test('give their names to their logs', async () => {
    const {tracks} = await parseNamedFiles(files);
    expect(tracks.map(track => track.name)).toEqual(['Chart 1', 'Mill pond']);
  });

  test('keep their echoes', async () => {
    const {tracks} = await parseNamedFiles(files);
    const logs = await Promise.all(tracks.map(listFrames));
    expect(logs.flat().filter(frame => frame.echo.length > 0)).toHaveLength(50);
  });

  test('list the one that is refused', async () => {
    expect((await parseNamedFiles(files)).refusedFiles).toEqual([
      {
        name: 'userdata.adm',
        refusal: {reason: 'foreignFormat', format: 'garminAdm'},
      },
    ]);
  });
});

test('skipped rows of several files are listed by file', async () => {
  const csv = 'lat,lon,depth_m\n52,13,2\n52,13,error';
  const {skipped} = await parseNamedFiles({'a.csv': csv, 'b.csv': csv});
  expect(skipped).toMatchObject([
    {count: 2, lines: [], names: ['a.csv', 'b.csv']},
  ]);
});

test('several files share the record limit', async () => {
  const gpx = strToU8(createGpx('<wpt lat="1" lon="1"/>'.repeat(10_001)));
  expect(await getRefusal(parseNamedFiles({a: gpx, b: gpx}))).toMatchObject({
    reason: 'tooManyRecords',
  });
});

test('a ZIP64 archive is read', async () => {
  expect((await parseNamedFiles({archive: ZIP64})).tracks).toHaveLength(1);
});

test.each([
  ['is cut short', zipSync(FILES).subarray(0, 900), 'damagedArchive'],
  [
    'fails a checksum',
    Buffer.from(
      Buffer.from(zipSync({a: GPX}, {level: 0}))
        .toString('latin1')
        .replace('"52"', '"53"'),
      'latin1',
    ),
    'damagedArchive',
  ],
  [
    'unpacks beyond the size that it states',
    setDirectoryField(zipSync({a: new Uint8Array(2e6).fill(65)}), 24, 100),
    'damagedArchive',
  ],
  [
    'states over 4 GB',
    setDirectoryField(zipSync({a: GPX, b: GPX}), 24, 2 ** 32 - 2),
    'archiveTooLarge',
  ],
  [
    'has a password',
    setDirectoryField(zipSync({a: GPX}), 8, 1),
    'protectedArchive',
  ],
  [
    'is nested three deep',
    zipSync({a: zipSync({b: zipSync({c: GPX})})}),
    'protectedArchive',
  ],
  [
    'has over 1,000 files',
    zipSync(Object.fromEntries(range(1001).map(index => [index, GPX])), {
      level: 0,
    }),
    'tooManyFiles',
  ],
  ['is a workbook', zipSync({'[Content_Types].xml': KML}), 'archive'],
  ['is empty', zipSync({}), 'archive'],
  [
    'has a readme beside a foreign file',
    zipSync({
      'readme.txt': strToU8('Dear angler'),
      'a.adm': FILES['userdata.adm'],
    }),
    'foreignFormat',
  ],
])('an archive that %s is refused', async (_, archive, reason) => {
  expect(await getRefusal(parseNamedFiles({archive}))).toMatchObject({reason});
});
