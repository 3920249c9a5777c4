import {
  createGpx,
  createZigzagRoute,
  getRefusal,
  listRows,
  parseContent,
} from '../support';

const WAYPOINT = '<wpt lat="52.1" lon="13.1"><name>Bar</name></wpt>';

function createKml(body) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Lake</name>${body}</Document></kml>`;
}

describe('GPX', () => {
  test('a waypoint gives a spot with its notes, depth, bottom type and date', async () => {
    const {spots} = await parseContent(
      createGpx(`<wpt lat="52.1" lon="-1.5"><time>2020-05-01T10:00:00Z</time>
        <name>A &amp; B</name><cmt>Tight line</cmt><desc><![CDATA[<2 rods>]]></desc><type>Gravel</type>
        <link href="x"><type>text/html</type></link>
        <extensions><gpxx:WaypointExtension><gpxx:Depth>3.5</gpxx:Depth></gpxx:WaypointExtension></extensions></wpt>`),
    );
    expect(spots).toEqual([
      {
        lat: 52.1,
        lon: -1.5,
        name: 'A & B',
        notes: '<2 rods>\nTight line',
        depthM: 3.5,
        bottomType: 'gravel',
        createdAt: '2020-05-01T10:00:00.000Z',
      },
    ]);
  });

  test('notes that only repeat the name are dropped', async () => {
    const {spots} = await parseContent(
      createGpx(
        '<wpt lat="52" lon="13"><name>Bar</name><cmt>Bar</cmt><desc>Bar</desc></wpt>',
      ),
    );
    expect(spots[0].notes).toBe('');
  });

  test('a route keeps its own name, not that of a point', async () => {
    const {routes} = await parseContent(
      createGpx(
        '<rte><rtept lat="52" lon="13"><name>P1</name></rtept><rtept lat="53" lon="14"/><name>Margins</name></rte>',
      ),
    );
    expect(routes).toEqual([
      {
        name: 'Margins',
        notes: '',
        points: [
          {lat: 52, lon: 13},
          {lat: 53, lon: 14},
        ],
      },
    ]);
  });

  test('a track with depths gives soundings', async () => {
    const {tracks} = await parseContent(
      createGpx(`<trk><name>Dawn</name><trkseg>
        <trkpt lat="52.1" lon="13.1"><extensions><gpxtpx:depth>2.5</gpxtpx:depth><gpxtpx:wtemp>11</gpxtpx:wtemp></extensions></trkpt>
        </trkseg><trkseg>
        <trkpt lat="52.2" lon="13.2"><extensions><raymarine:WaterDepth>3</raymarine:WaterDepth></extensions></trkpt>
        </trkseg></trk>`),
    );
    expect(tracks[0].name).toBe('Dawn');
    expect(tracks[0].soundings.tempC[0]).toBe(11);
    expect(listRows(tracks[0])).toEqual([
      [52.1, 13.1, 2.5],
      [52.2, 13.2, 3],
    ]);
  });

  test.each([
    [
      'trackWithoutDepth',
      '<trk><name>X</name><trkseg><trkpt lat="52" lon="13"><ele>30</ele></trkpt></trkseg></trk>',
    ],
    ['spotWithoutPosition', '<wpt lat="95" lon="13"><name>X</name></wpt>'],
    ['routeTooShort', createZigzagRoute(1, 'X')],
    ['routeTooLong', createZigzagRoute(5001, 'X')],
    [
      'routeWithInvalidPoint',
      createZigzagRoute(3, 'X').replace('lon="13"', 'lon=""'),
    ],
  ])('lists %s as skipped, by name', async (reason, element) => {
    const {skipped} = await parseContent(createGpx(WAYPOINT + element));
    expect(skipped).toMatchObject([{reason, count: 1, names: ['X']}]);
  });

  test('a byte order mark and blank lines may precede the declaration', async () => {
    const {spots} = await parseContent(`\uFEFF\r\n${createGpx(WAYPOINT)}`);
    expect(spots).toHaveLength(1);
  });

  test('multi-byte names survive the read boundaries', async () => {
    const name = 'Щука 🐟'.repeat(4);
    const {spots} = await parseContent(
      createGpx(WAYPOINT.replace('Bar', name).repeat(2000)),
    );
    expect(new Set(spots.map(spot => spot.name))).toEqual(new Set([name]));
  });

  test('a file that is cut short is refused with the line', async () => {
    const text = createGpx(`${WAYPOINT}\n${WAYPOINT}`).slice(0, -20);
    expect(await getRefusal(parseContent(text))).toEqual({
      reason: 'malformedXml',
      line: 4,
    });
  });

  test('a name that is not UTF-8 is refused rather than corrupted', async () => {
    const bytes = Buffer.from(
      createGpx(WAYPOINT.replace('Bar', 'Südufer')),
      'latin1',
    );
    expect(await getRefusal(parseContent(bytes))).toEqual({reason: 'notUtf8'});
  });

  test('a file over the record limit is refused', async () => {
    const text = createGpx('<wpt lat="1" lon="1"/>'.repeat(20_001));
    expect(await getRefusal(parseContent(text))).toEqual({
      reason: 'tooManyRecords',
      limit: 20_000,
    });
  });
});

describe('KML', () => {
  test('a point gives a spot, without the formatting of its description', async () => {
    const {spots} = await parseContent(
      createKml(`<Folder><Placemark><name>Bar</name><description><![CDATA[<b>Hard</b><br>at <3 m]]></description>
        <Point><coordinates>13.1, 52.1, 0</coordinates></Point></Placemark></Folder>`),
    );
    expect(spots).toMatchObject([
      {name: 'Bar', notes: 'Hard\nat <3 m', lat: 52.1, lon: 13.1},
    ]);
  });

  test('each line of a placemark gives a route', async () => {
    const line =
      '<LineString><coordinates>\n13,52,0\n14,53 15,54,0\n</coordinates></LineString>';
    const {routes} = await parseContent(
      createKml(
        `<Placemark><name>Edge</name><MultiGeometry>${line}${line}</MultiGeometry></Placemark>`,
      ),
    );
    const points = [
      {lat: 52, lon: 13},
      {lat: 53, lon: 14},
      {lat: 54, lon: 15},
    ];
    expect(routes).toMatchObject([
      {name: 'Edge', points},
      {name: 'Edge', points},
    ]);
  });

  test('a file of only models is refused with that cause', async () => {
    const text = createKml('<Placemark><Model/></Placemark>');
    expect(await getRefusal(parseContent(text))).toMatchObject({
      reason: 'nothingFound',
      skipped: {reason: 'unsupportedShape', count: 1},
    });
  });
});

test('a KML file that mentions a GPX element is read as KML', async () => {
  const {spots} = await parseContent(
    createKml(`<Placemark><description><![CDATA[From a <gpx> file]]></description>
      <Point><coordinates>13,52</coordinates></Point></Placemark>`),
  );
  expect(spots).toHaveLength(1);
});

test.each([
  [
    '<Placemark><name>Car park</name><address>Mill Road</address></Placemark>',
    'spotWithoutPosition',
  ],
  [
    '<Placemark><name>Car park</name><Point/></Placemark>',
    'spotWithoutPosition',
  ],
  ['<GroundOverlay><name>Car park</name></GroundOverlay>', 'unsupportedShape'],
  ['<NetworkLink><name>Car park</name></NetworkLink>', 'unsupportedShape'],
])('KML lists %s as left out', async (feature, reason) => {
  const {skipped} = await parseContent(
    `<kml><Placemark><Point><coordinates>9,48</coordinates></Point></Placemark>${feature}</kml>`,
  );
  expect(skipped).toMatchObject([{reason, names: ['Car park']}]);
});

test('KML gives a spot the depth in its extended data', async () => {
  const {spots} = await parseContent(
    '<kml><Placemark><ExtendedData><Data name="Depth (m)"><value>2.5</value></Data></ExtendedData><Point><coordinates>9,48</coordinates></Point></Placemark></kml>',
  );
  expect(spots[0].depthM).toBe(2.5);
});
