import {DiskFullError} from '../../../../adapters/storage';
import {CancelledError} from '../../../../models/cancellation';
import {Task} from '../../../../services/common/Task';
import {MAX_IMPORT_FILE_BYTES} from '../../../../services/transfer/import/limits';
import {createTestServices} from '../../../support/createTestServices';
import {
  createBowlCsv,
  createCancellingTask,
  createGpx,
  createZigzagRoute,
  getRefusal,
  importContent,
  previewContent,
  takeSnapshot,
} from '../support';

const MIXED_GPX = createGpx(`
  <wpt lat="52" lon="13"><name>Bar</name></wpt>
  <wpt lat="52.001" lon="13"/>
  ${createZigzagRoute(3, 'Short')}
  ${createZigzagRoute(45, 'Long')}
  <trk><trkseg><trkpt lat="52" lon="13"><extensions><depth>2</depth></extensions></trkpt></trkseg></trk>`);

let app;
let records;

beforeEach(async () => {
  app = await createTestServices();
  records = app.services.records;
});

describe('soundings', () => {
  test('become a scan of a new water that has a depth map', async () => {
    const {waterId} = await importContent(
      app,
      'Mill pond.csv',
      createBowlCsv(40),
    );
    expect(await records.waters.get(waterId)).toMatchObject({
      name: 'Mill pond',
      lat: 52,
      lon: 13,
    });
    expect(await records.scans.list()).toMatchObject([
      {
        name: 'Mill pond',
        waterId,
        frameCount: 1600,
        minDepthM: 1,
        maxDepthM: 5,
        hasEcho: false,
      },
    ]);
    const map = await app.services.depthMaps.load(waterId);
    expect(map.deepestPoint.depthM).toBeCloseTo(5, 0);
  });

  test('are offered to the water in range', async () => {
    const water = await records.waters.create('Near', {lat: 52.001, lon: 13});
    const preview = await previewContent(app, 'a.csv', createBowlCsv(3));
    expect(preview.suggestedWater).toEqual({
      type: 'existing',
      waterId: water.id,
    });
  });

  test.each([
    ['depth', 5 / 3.2808],
    ['depth_m', 5],
  ])(
    'under the header %s take the choice of feet only if it names no unit',
    async (header, expectedM) => {
      await importContent(app, 'a.csv', createBowlCsv(3, `lat,lon,${header}`), {
        depthUnit: 'ft',
      });
      expect((await records.scans.list())[0].maxDepthM).toBeCloseTo(expectedM);
    },
  );

  test('are recognised after the file is renamed and saved differently', async () => {
    await importContent(app, 'a.csv', createBowlCsv(5));
    const resaved = createBowlCsv(5).replace(/,/g, ';').replace(/\./g, ',');
    const preview = await previewContent(app, 'b.csv', resaved);
    expect(preview).toMatchObject({
      tracks: [],
      skipped: [{reason: 'duplicateScan'}],
    });
  });
});

describe('spots and routes', () => {
  test('go to the water in range of each', async () => {
    const water = await records.waters.create('Near', {lat: 52, lon: 13});
    await importContent(
      app,
      'a.gpx',
      createGpx(
        '<wpt lat="52.001" lon="13"><name>A</name></wpt><wpt lat="48" lon="13"><name>B</name></wpt>',
      ),
    );
    const spots = await records.spots.list({sort: 'name'});
    expect(spots.map(spot => spot.waterId)).toEqual([water.id, null]);
  });

  test('do not extend a water along a chain of them', async () => {
    const water = await records.waters.create('Near', {lat: 52, lon: 13});
    const waypoints = [52.008, 52.016, 52.024].map(
      lat => `<wpt lat="${lat}" lon="13"/>`,
    );
    await importContent(app, 'a.gpx', createGpx(waypoints.join('')));
    expect(await records.spots.count({waterId: water.id})).toBe(1);
  });

  test('without a name are named after the file', async () => {
    await importContent(app, 'Plotter.gpx', MIXED_GPX);
    const spots = await records.spots.list({sort: 'name'});
    expect(spots.map(spot => spot.name)).toEqual(['Bar', 'Plotter 2']);
  });

  test('are linked where a route point lies on a spot', async () => {
    await importContent(app, 'a.gpx', MIXED_GPX);
    const [spot] = await records.spots.list({search: 'Bar'});
    const [route] = await records.routes.list({search: 'Short'});
    expect(route.waypoints.map(point => point.spotId)).toEqual([
      spot.id,
      null,
      null,
    ]);
  });

  test('a long name is reported and kept in full in the notes', async () => {
    const name = `${'x'.repeat(38)}🐟 by the old oak`;
    const preview = await previewContent(
      app,
      'a.gpx',
      createGpx(
        `<wpt lat="52" lon="13"><name>${name}</name><desc>Deep</desc></wpt>`,
      ),
    );
    expect(preview.spots).toMatchObject([
      {name: `${'x'.repeat(38)}…`, notes: `${name}\nDeep`},
    ]);
    expect(preview.textChanges).toMatchObject([
      {reason: 'spotNameShortened', count: 1},
    ]);
  });

  test('long notes are reported before they are cut', async () => {
    const preview = await previewContent(
      app,
      'a.gpx',
      createGpx(
        `<wpt lat="52" lon="13"><name>Bar</name><desc>${'y'.repeat(501)}</desc></wpt>`,
      ),
    );
    expect(preview.spots[0].notes).toHaveLength(500);
    expect(preview.textChanges).toMatchObject([
      {reason: 'spotNotesShortened', names: ['Bar']},
    ]);
  });
});

describe('a route over 20 points', () => {
  const gpx = createGpx(createZigzagRoute(45));
  const getPointIndexes = route =>
    route.waypoints.map(({lat}) => Math.round((lat - 52) * 1e4));

  test('is split into consecutive parts without losing a point', async () => {
    await importContent(app, 'a.gpx', gpx, {longRoutes: 'split'});
    const routes = await records.routes.list({sort: 'name'});
    expect(routes.map(route => route.name)).toEqual([
      'Zigzag 1/3',
      'Zigzag 2/3',
      'Zigzag 3/3',
    ]);
    const indexes = routes.map(getPointIndexes);
    expect(indexes.map(part => [part[0], part.at(-1)])).toEqual([
      [0, 15],
      [15, 29],
      [29, 44],
    ]);
    expect(new Set(indexes.flat()).size).toBe(45);
  });

  test('is simplified to the limit, with both of its ends', async () => {
    await importContent(app, 'a.gpx', gpx, {longRoutes: 'simplify'});
    const indexes = getPointIndexes((await records.routes.list())[0]);
    expect(indexes.length).toBeGreaterThan(15);
    expect(indexes.length).toBeLessThanOrEqual(20);
    expect([indexes[0], indexes.at(-1)]).toEqual([0, 44]);
  });
});

test.each(['split', 'simplify'])(
  'a second import adds nothing after %s',
  async longRoutes => {
    await importContent(app, 'a.gpx', MIXED_GPX, {longRoutes});
    const snapshot = await takeSnapshot(app);
    await importContent(app, 'copy of a.gpx', MIXED_GPX);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  },
);

describe('nothing is added', () => {
  let snapshot;

  beforeEach(async () => {
    snapshot = await takeSnapshot(app);
  });

  test('by a preview', async () => {
    await previewContent(app, 'a.gpx', MIXED_GPX);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });

  test.each([
    ['while soundings are written', createBowlCsv(60)],
    ['inside the transaction', MIXED_GPX],
  ])('after a cancel %s', async (_, content) => {
    await expect(
      importContent(app, 'a', content, {}, createCancellingTask(0.5)),
    ).rejects.toThrow(CancelledError);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });

  test('when the disk fills up', async () => {
    const task = new Task(() => (app.files.isDiskFull = true));
    await expect(
      importContent(app, 'a.csv', createBowlCsv(60), {}, task),
    ).rejects.toThrow(DiskFullError);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });
});

describe('a file over the size limit', () => {
  const expected = {reason: 'fileTooLarge', limitBytes: MAX_IMPORT_FILE_BYTES};

  test('is refused before it is copied', async () => {
    const document = {
      name: 'a.csv',
      sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
      copyTo: jest.fn(),
    };
    expect(
      await getRefusal(
        app.services.importer.createPreview([document], new Task()),
      ),
    ).toEqual(expected);
    expect(document.copyTo).not.toHaveBeenCalled();
  });

  test('is refused before it is read when the picker reports no size', async () => {
    jest
      .spyOn(app.files, 'getSize')
      .mockResolvedValue(MAX_IMPORT_FILE_BYTES + 1);
    const read = jest.spyOn(app.files, 'read');
    const document = {name: 'a.csv', sizeBytes: null, copyTo: jest.fn()};
    expect(
      await getRefusal(
        app.services.importer.createPreview([document], new Task()),
      ),
    ).toEqual(expected);
    expect(read).not.toHaveBeenCalled();
  });
});

test('an unreadable scan file journal does not block an import', async () => {
  const app = await createTestServices();
  await app.adapters.keyValue.setItem('unsettledScanFiles', '["scans/');
  const result = await importContent(app, 'bowl.csv', createBowlCsv(4));
  expect(result.soundingCount).toBe(16);
});
