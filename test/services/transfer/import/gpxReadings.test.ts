import {summarizeContent} from '../support';

function summarizePoint(extensions, rootAttributes = '') {
  return summarizeContent(
    `<gpx ${rootAttributes}><trk><trkseg><trkpt lat="48" lon="9"><extensions>${extensions}</extensions></trkpt></trkseg></trk></gpx>`,
  );
}

test.each([
  [
    "Humminbird's centimetres",
    '<h:depth>1250</h:depth>',
    'xmlns:h="http://humminbird.com"',
  ],
  [
    "Humminbird's namespace with another prefix",
    '<ns2:depth>1250</ns2:depth>',
    'xmlns:ns2="http://humminbird.com"',
  ],
  ["Humminbird's prefix without a declaration", '<h:depth>1250</h:depth>', ''],
  [
    'another namespace with that prefix',
    '<h:depth>12.5</h:depth>',
    'xmlns:h="urn:hydrography"',
  ],
  ["Garmin's metres", '<gpxx:Depth>12.5</gpxx:Depth>', ''],
  [
    "Raymarine's metres",
    '<raymarine:WaterDepth>12.5</raymarine:WaterDepth>',
    '',
  ],
  ['a unit in an attribute', '<depth units="dm">125</depth>', ''],
  ['a unit in the text', '<depth>125 dm</depth>', ''],
])('reads a depth in %s', async (_, extensions, rootAttributes) => {
  expect((await summarizePoint(extensions, rootAttributes)).maxDepthM).toBe(
    12.5,
  );
});

test.each([
  ['<h:temperature>14</h:temperature>', '', 14],
  [
    '<gpxtpx:atemp>14</gpxtpx:atemp>',
    'creator="GPSBabel - https://www.gpsbabel.org"',
    14,
  ],
  ['<gpxtpx:atemp>14</gpxtpx:atemp>', 'creator="fenix 7"', null],
  ['<gpxtpx:wtemp>57.2</gpxtpx:wtemp>', '', null],
])(
  'reads %s from <gpx %s> as the water temperature %s',
  async (extensions, rootAttributes, expected) => {
    const summary = await summarizePoint(
      `<depth>2</depth>${extensions}`,
      rootAttributes,
    );
    expect(summary.maxTempC).toBe(expected);
  },
);
