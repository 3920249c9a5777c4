import {Task} from '../../../../services/common/Task';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {
  createBowlCsv,
  exportText,
  getRefusal,
  importContent,
  parseContent,
} from '../support';

const ALL = {type: 'all'};
const NAMES = [
  '<b>Tom & "Jerry"</b>',
  "O'Neill’s ]]>",
  'Щучья яма',
  '🎣 gravel 🐟',
  '&amp;',
];

let app;
let records;

beforeEach(async () => {
  app = await createTestServices();
  records = app.services.records;
});

describe('GPX', () => {
  test('imports as the same spots and routes on another phone', async () => {
    const spots = [];
    for (const [index, name] of NAMES.entries()) {
      const notes = index > 0 ? `${name}\r\nsecond line` : name;
      spots.push(
        await createSpot(records, {
          ...getLakePosition(index, 7),
          name,
          notes,
          bottomType: 'silt',
        }),
      );
    }
    await createSpot(records, {
      name: 'Greenwich',
      lat: 51.5,
      lon: 2e-7,
      depthM: null,
    });
    await createRoute(records, spots, {name: NAMES[0]});

    const other = await createTestServices();
    await importContent(other, 'a.gpx', await exportText(app, ALL, 'gpx'));

    const listSpots = async ({services}) =>
      (await services.records.spots.list({sort: 'name'})).map(
        ({id, updatedAt, ...fields}) => fields,
      );
    expect(await listSpots(other)).toEqual(await listSpots(app));
    expect(await other.services.records.routes.list()).toMatchObject([
      {
        name: NAMES[0],
        waypoints: spots.map(({lat, lon}) => ({
          lat,
          lon,
          spotId: expect.any(String),
        })),
      },
    ]);
  });

  test('stays well-formed with control characters in a note', async () => {
    await createSpot(records, {notes: 'a\u0001b\u000Bc'});
    const {spots} = await parseContent(await exportText(app, ALL, 'gpx'));
    expect(spots[0].notes).toBe('abc');
  });

  test('of a water holds only its records', async () => {
    const water = await records.waters.create('Mill pond', null);
    await createSpot(records, {name: 'In', waterId: water.id});
    await createSpot(records, {name: 'Out'});
    const {spots} = await parseContent(
      await exportText(app, {type: 'water', id: water.id}, 'gpx'),
    );
    expect(spots.map(spot => spot.name)).toEqual(['In']);
  });

  test('is refused when there is nothing in the scope', async () => {
    expect(await getRefusal(exportText(app, ALL, 'gpx'))).toEqual({
      reason: 'nothingToExport',
    });
  });

  test.each([
    ['../Süd: bank/2', 'Süd-bank-2.gpx'],
    ['🐟', 'Leadline.gpx'],
  ])('of the spot %s is named %s', async (name, fileName) => {
    const {id} = await createSpot(records, {name});
    await exportText(app, {type: 'spot', id}, 'gpx');
    expect(app.phone.sharedFiles[0].name).toBe(fileName);
  });
});

describe('CSV', () => {
  const CSV =
    'lat,lon,depth_m,temp,time\n-33.5,-70.25,2.5,11.5,2024-03-15T10:00:00Z\n-33.6,-70.26,3,,2024-03-15T10:00:02Z';

  test('holds each sounding with the offsets applied', async () => {
    await importContent(app, 'a.csv', CSV);
    const [{id}] = await records.scans.list();
    await records.scans.update(id, {
      transducerOffsetM: 0.25,
      levelOffsetM: 0.5,
    });
    expect(
      (await exportText(app, {type: 'scan', id}, 'csv')).split('\r\n'),
    ).toEqual([
      'lat,lon,depth_m,temperature_c,hardness,time,scan',
      '-33.5000000,-70.2500000,2.250,11.5,,2024-03-15T10:00:00.000Z,1',
      '-33.6000000,-70.2600000,2.750,,,2024-03-15T10:00:02.000Z,1',
      '',
    ]);
  });

  test('gives a sounding above the reference level a depth of 0', async () => {
    await importContent(app, 'a.csv', CSV);
    const [{id}] = await records.scans.list();
    await records.scans.update(id, {levelOffsetM: 2.75});
    expect(await exportText(app, {type: 'scan', id}, 'csv')).toContain(
      '-70.2500000,0.000,',
    );
  });

  test('applies the level that the depth map found', async () => {
    const createCsv = depthM =>
      [
        'lat,lon,depth_m',
        ...Array.from(
          {length: 200},
          (_, index) => `${52 + index / 1e5},13,${depthM}`,
        ),
      ].join('\n');
    await importContent(app, 'first.csv', createCsv(3));
    await importContent(app, 'flood.csv', createCsv(3.4));
    const [{id}] = await records.scans.list({search: 'flood'});
    expect(await exportText(app, {type: 'scan', id}, 'csv')).toContain(
      '13.0000000,3.000,',
    );
  });

  test('has no cell that can run as a formula', async () => {
    await importContent(app, '=cmd|calc;@SUM(A1).csv', CSV);
    const cells = (await exportText(app, ALL, 'csv')).split(/[,;\t\r\n]/);
    expect(
      cells.filter(
        cell => /^\s*[=+@-]/.test(cell) && Number.isNaN(Number(cell)),
      ),
    ).toEqual([]);
  });

  describe("with a scan's file missing", () => {
    let result;

    beforeEach(async () => {
      await importContent(app, 'a.csv', CSV);
      await app.files.remove((await records.scans.list())[0].filePath);
      await importContent(app, 'b.csv', createBowlCsv(3));
      result = await app.services.exporter.share(ALL, 'csv', new Task());
    });

    test('reports that scan', () => {
      expect(result).toEqual({isShared: true, unreadableScanCount: 1});
    });

    test('holds the other scans', async () => {
      expect(
        (await parseContent(app.phone.sharedFiles[0].bytes)).tracks[0].soundings
          .count,
      ).toBe(9);
    });
  });
});

test('GeoJSON holds the contours of a water, longitude first', async () => {
  const {waterId} = await importContent(app, 'a.csv', createBowlCsv(41));
  const {type, features} = JSON.parse(
    await exportText(app, {type: 'water', id: waterId}, 'geojson'),
  );
  expect(type).toBe('FeatureCollection');

  // The bowl is 4 m deep at 0.707 of its 40 m radius.
  const {geometry} = features.find(feature => feature.properties.depth_m === 4);
  expect(geometry.type).toBe('LineString');
  for (const [lon, lat] of geometry.coordinates) {
    expect(
      Math.hypot((lon - 13) / 58e-5 - 1, (lat - 52) / 36e-5 - 1),
    ).toBeCloseTo(0.707, 1);
  }
});
