import {isRouteValid} from '../../../../models/route';
import {createRoute, createSpot} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {
  createGpx,
  createZigzagRoute,
  exportText,
  getRefusal,
  importContent,
  previewContent,
} from '../support';

const START = {lat: 48.1, lon: 9.1};
const END = {lat: 48.101, lon: 9.1};

let app;
let records;

beforeEach(async () => {
  app = await createTestServices();
  records = app.services.records;
});

function formatRoute(points) {
  return `<rte>${points.map(({lat, lon}) => `<rtept lat="${lat}" lon="${lon}"/>`).join('')}</rte>`;
}

test('an imported route follows a stored spot that is moved', async () => {
  const {id} = await createSpot(records, END);
  await importContent(app, 'a.gpx', createGpx(formatRoute([START, END])));
  await records.spots.update(id, {lat: 48.102});

  const [{waypoints}] = await records.routes.list();
  expect(waypoints[1]).toMatchObject({spotId: id, lat: 48.102});
});

test('a route that a file holds twice is added once', async () => {
  const text = createGpx(formatRoute([START, END]).repeat(2));
  expect(await importContent(app, 'a.gpx', text)).toMatchObject({
    routeCount: 1,
  });
});

test('a route that repeats one position is not imported', async () => {
  const text = createGpx(formatRoute([START, START]));
  expect(await getRefusal(previewContent(app, 'a.gpx', text))).toMatchObject({
    skipped: {reason: 'routeTooShort'},
  });
});

test('a stored route that repeats one position is invalid', () => {
  expect(isRouteValid({waypoints: [START, START]})).toBe(false);
});

test('a split route has no part that stays in one position', async () => {
  const text = createGpx(formatRoute([...Array(50).fill(START), END]));
  expect(await importContent(app, 'a.gpx', text)).toMatchObject({
    routeCount: 1,
  });
});

test('a zigzag of 5,000 points can be simplified', async () => {
  const {routes} = await previewContent(
    app,
    'a.gpx',
    createGpx(createZigzagRoute(5000)),
  );
  expect(routes[0].simplified.points.length).toBeLessThanOrEqual(20);
});

test("a single route's GPX names its spots", async () => {
  const spots = [
    await createSpot(records, {...START, name: 'Plateau'}),
    await createSpot(records, {...END, name: 'Lilies'}),
  ];
  const {id} = await createRoute(records, spots);
  expect(await exportText(app, {type: 'route', id}, 'gpx')).toMatch(
    /<rtept.*Plateau.*\n.*<rtept.*Lilies/,
  );
});
