import {range} from 'd3-array';
import {strToU8, zipSync} from 'fflate';

import {
  createMapArea,
  getLakePosition,
  getLakeRectangle,
} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {
  createGpx,
  getRefusal,
  importContent,
  parseContent,
  previewContent,
} from '../support';

const LAKE = getLakeRectangle(-100, 0, 100, 150);
const ISLAND = getLakeRectangle(20, 60, 50, 80);
const SNAGS = getLakeRectangle(-60, 20, -30, 50);

function toRing(corners) {
  return [...corners, corners[0]].map(({lat, lon}) => [lon, lat, 0]);
}

function createFeature(properties, ...rings) {
  const geometry = {type: 'Polygon', coordinates: rings.map(toRing)};
  return {type: 'Feature', properties, geometry};
}

function createGeoJson(...features) {
  return JSON.stringify({type: 'FeatureCollection', features}, null, 2);
}

function createPlacemark(name, outline, holes = [], extendedData = '') {
  const toBoundary = (element, corners) =>
    `<${element}><LinearRing><tessellate>1</tessellate><coordinates>\n\t${toRing(corners).join(' ')} \n</coordinates></LinearRing></${element}>`;
  const inner = holes.map(hole => toBoundary('innerBoundaryIs', hole));
  return `<Placemark><name>${name}</name>${extendedData}<Polygon>${toBoundary('outerBoundaryIs', outline)}${inner.join('')}</Polygon></Placemark>`;
}

function createKml(...placemarks) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
}

const KML = createKml(
  createPlacemark('Mill Pond', LAKE, [ISLAND]),
  createPlacemark('Snags', SNAGS),
);

let app;

beforeEach(async () => {
  app = await createTestServices();
});

async function importAreas(content, options?) {
  await importContent(app, 'export', content, options);
  const areas = await app.services.records.mapAreas.list();
  return areas.sort((first, second) => first.kind.localeCompare(second.kind));
}

test.each([
  ['KML', KML],
  [
    'KMZ',
    zipSync({'doc.kml': strToU8(KML), 'images/icon.png': new Uint8Array(9)}),
  ],
  [
    'GeoJSON with a byte order mark',
    `\uFEFF${createGeoJson(createFeature({NAME: 'Mill Pond'}, LAKE, ISLAND), createFeature({title: 'Snags'}, SNAGS))}`,
  ],
])(
  '%s gives a shoreline, its hole as an island and the polygon on it as a no-go area',
  async (_, content) => {
    expect(await importAreas(content)).toMatchObject([
      {kind: 'exclusionZone', name: 'Snags', corners: SNAGS},
      {kind: 'island', corners: ISLAND},
      {kind: 'shoreline', name: 'Mill Pond', corners: LAKE},
    ]);
    expect(await app.services.records.waters.list()).toMatchObject([
      {name: 'Mill Pond'},
    ]);
  },
);

test('a bare multi-polygon gives one shoreline for each part', async () => {
  const coordinates = [LAKE, getLakeRectangle(200, 0, 240, 40)].map(corners => [
    toRing(corners),
  ]);
  const areas = await importAreas(
    JSON.stringify({type: 'MultiPolygon', coordinates}),
  );
  expect(areas.map(area => area.kind)).toEqual(['shoreline', 'shoreline']);
});

test.each([
  [
    'a GeoJSON property',
    createGeoJson(createFeature({kind: 'island'}, ISLAND)),
  ],
  [
    "OpenStreetMap's tag",
    createGeoJson(createFeature({place: 'islet'}, ISLAND)),
  ],
  [
    "KML's extended data",
    createKml(
      createPlacemark(
        '',
        ISLAND,
        [],
        '<ExtendedData><Data name="kind"><value>island</value></Data></ExtendedData>',
      ),
    ),
  ],
])('%s names the kind', async (_, content) => {
  expect(await importAreas(content)).toMatchObject([{kind: 'island'}]);
});

test('a line with a kind is an area instead of a route', async () => {
  const corners = LAKE.slice(0, 2);
  const geometry = {
    type: 'LineString',
    coordinates: toRing(corners).slice(0, 2),
  };
  const feature = {
    type: 'Feature',
    properties: {kind: 'exclusionLine'},
    geometry,
  };
  expect(await importAreas(createGeoJson(feature))).toMatchObject([
    {kind: 'exclusionLine', corners},
  ]);
});

test('a no-go area is forbidden whole, holes included', async () => {
  const content = createGeoJson(createFeature(null, LAKE, ISLAND));
  expect(await importAreas(content, {areaKind: 'exclusionZone'})).toMatchObject(
    [{kind: 'exclusionZone'}],
  );
});

describe('with a stored shoreline', () => {
  let waterId;

  beforeEach(async () => {
    const {records} = app.services;
    ({id: waterId} = await records.waters.create(
      'Reservoir',
      getLakePosition(3000, 0),
    ));
    await createMapArea(records, waterId, {corners: LAKE});
    await records.waters.create('Pond', getLakePosition(0, -50));
  });

  test('a polygon inside it is suggested as a no-go area of that water', async () => {
    expect(
      await previewContent(
        app,
        'a.kml',
        createKml(createPlacemark('Snags', SNAGS)),
      ),
    ).toMatchObject({
      suggestedAreaKind: 'exclusionZone',
      suggestedWater: {waterId},
    });
  });

  test('a spot inside it goes to that water', async () => {
    const {lat, lon} = getLakePosition(0, 10);
    await importContent(
      app,
      'a.gpx',
      createGpx(`<wpt lat="${lat}" lon="${lon}"/>`),
    );
    expect(await app.services.records.spots.list()).toMatchObject([{waterId}]);
  });

  test('a file with the same shoreline adds only its new island', async () => {
    const areas = await importAreas(
      createGeoJson(createFeature(null, LAKE, ISLAND)),
    );
    expect(areas).toMatchObject([
      {kind: 'island', waterId},
      {kind: 'shoreline'},
    ]);
  });
});

test('a second import adds nothing', async () => {
  await importAreas(KML);
  expect(await importAreas(KML)).toHaveLength(3);
});

test('a self-crossing outline is left out with the position of the crossing', async () => {
  const {lat, lon} = getLakePosition(0, 75);
  const content = createKml(
    createPlacemark('Pit', [LAKE[0], LAKE[2], LAKE[1], LAKE[3]]),
  );
  expect(await previewContent(app, 'a.kml', content)).toMatchObject({
    areas: [],
    skipped: [
      {
        reason: 'areaSelfCrossing',
        names: [`Pit (${lat.toFixed(5)}, ${lon.toFixed(5)})`],
      },
    ],
  });
});

test('a dense outline is thinned to the corner limit', async () => {
  const corners = range(0, 2 * Math.PI, 0.002).map(angle =>
    getLakePosition(500 * Math.cos(angle), 300 * Math.sin(angle)),
  );
  const {areas, textChanges} = await previewContent(
    app,
    'a',
    createGeoJson(createFeature(null, corners)),
  );
  expect(areas[0].corners.length).toBeLessThanOrEqual(1000);
  expect(textChanges).toMatchObject([{reason: 'areaSimplified'}]);
});

test.each([
  [
    'cut short',
    createGeoJson(createFeature(null, LAKE)).slice(0, 200),
    {reason: 'malformedJson'},
  ],
  ['not GeoJSON', '{"spots": []}', {reason: 'unknownFormat'}],
  [
    'in grid coordinates',
    '{"type":"Polygon","coordinates":[[[408000,5810000],[408100,5810000],[408100,5810100]]]}',
    {reason: 'nothingFound', skipped: {reason: 'areaWithInvalidPoint'}},
  ],
  [
    'of a whole region',
    createGeoJson(...range(201).map(() => createFeature(null, LAKE))),
    {reason: 'tooManyAreas'},
  ],
  [
    'a ZIP without KML',
    zipSync({'lake.shp': new Uint8Array(9)}),
    {reason: 'archive'},
  ],
])(
  'a file that is %s is refused with that cause',
  async (_, content, refusal) => {
    expect(await getRefusal(parseContent(content))).toMatchObject(refusal);
  },
);
