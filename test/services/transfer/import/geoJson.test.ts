import fc from 'fast-check';

import {FeatureSplitter} from '../../../../services/transfer/import/FeatureSplitter';
import {getRefusal, listRows, parseContent, summarizeContent} from '../support';

function createFeature(type, coordinates, properties = {}) {
  return {type: 'Feature', properties, geometry: {type, coordinates}};
}

function createCollection(...features) {
  return JSON.stringify({type: 'FeatureCollection', features});
}

test('a named point is a spot with its depth', async () => {
  const properties = {Name: 'Plateau', 'Depth (cm)': 150, notes: 'Two rods'};
  const text = createCollection(createFeature('Point', [9, 48], properties));
  expect((await parseContent(text)).spots).toMatchObject([
    {name: 'Plateau', lat: 48, lon: 9, depthM: 1.5, notes: 'Two rods'},
  ]);
});

test('unnamed points with depths are soundings', async () => {
  const text = createCollection(
    createFeature('Point', [9, 48], {
      depth_m: 2,
      temp: 11,
      time: '2024-06-14T05:30:00Z',
    }),
    createFeature('Point', [9.1, 48.1], {
      depth_m: '3.5',
      temp: null,
      time: '2024-06-14T05:30:10Z',
    }),
  );
  expect(await summarizeContent(text)).toEqual({
    spotCount: 0,
    routeCount: 0,
    areaCount: 0,
    skippedRowCount: 0,
    soundingCount: 2,
    interpolatedCount: 0,
    minDepthM: 2,
    maxDepthM: 3.5,
    startedAt: '2024-06-14T05:30:00.000Z',
    durationS: 10,
    minTempC: 11,
    maxTempC: 11,
    echoFrameCount: 0,
    maxRangeM: null,
    south: 48,
    west: 9,
    north: 48.1,
    east: 9.1,
  });
});

test('a depth without a unit leaves the unit to the user', async () => {
  const text = createCollection(createFeature('Point', [9, 48], {depth: 2}));
  expect((await parseContent(text)).tracks[0].isDepthUnitAssumed).toBe(true);
});

test('a property that only starts with "depth" is no depth', async () => {
  const text = createCollection(
    createFeature('Point', [9, 48], {depth_quality: 9, depth: 2}),
  );
  expect(listRows((await parseContent(text)).tracks[0])).toEqual([[48, 9, 2]]);
});

test('a line with a depth is skipped as a contour', async () => {
  const line = [
    [9, 48],
    [9.1, 48],
  ];
  const {routes, skipped} = await parseContent(
    createCollection(
      createFeature('LineString', line, {DEPTH: 4}),
      createFeature('LineString', line, {name: 'Dam'}),
    ),
  );
  expect(routes).toMatchObject([{name: 'Dam'}]);
  expect(skipped).toMatchObject([{reason: 'depthContour', count: 1}]);
});

test('a feature without a geometry is listed', async () => {
  const text = createCollection({
    type: 'Feature',
    properties: {name: 'Car park'},
    geometry: null,
  });
  expect(await getRefusal(parseContent(text))).toMatchObject({
    skipped: {reason: 'spotWithoutPosition', names: ['Car park']},
  });
});

test('a collection that is cut short is refused', async () => {
  const feature = createFeature('Point', [9, 48]);
  const text = createCollection(feature, feature).slice(0, -20);
  expect(await getRefusal(parseContent(text))).toEqual({
    reason: 'malformedJson',
  });
});

test('features are split the same for any chunk length', () => {
  const featureArbitrary = fc.record({
    name: fc.string({unit: fc.constantFrom(...'"\\{}[]a')}),
    features: fc.array(fc.jsonValue({maxDepth: 2})),
  });
  fc.assert(
    fc.property(
      fc.array(featureArbitrary),
      fc.integer({min: 1, max: 30}),
      (features, chunkLength) => {
        const text = JSON.stringify({links: [{rel: 'self'}], features});
        const featureTexts = [];
        const splitter = new FeatureSplitter(item => featureTexts.push(item));
        for (let start = 0; start < text.length; start += chunkLength) {
          splitter.write(text.slice(start, start + chunkLength));
        }
        expect(featureTexts).toEqual(
          features.map(item => JSON.stringify(item)),
        );
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['a type in lower case', 'point', [9, 48]],
  ['coordinates as strings', 'Point', ['9.0', '48.0']],
])('a point is read with %s', async (_, type, coordinates) => {
  const {spots} = await parseContent(
    createCollection(createFeature(type, coordinates)),
  );
  expect(spots).toMatchObject([{lat: 48, lon: 9}]);
});

test('a feature that is parsed in steps keeps its values', async () => {
  const ring = Array.from({length: 3000}, (_, index) => [
    9 + Math.cos(index / 478) / 100,
    48 + Math.sin(index / 478) / 100,
  ]);
  const feature = createFeature('Polygon', [ring], {name: '"[1,2],[3,4]'});
  const {areas} = await parseContent(JSON.stringify(feature, null, 4));
  expect(areas).toMatchObject([
    {name: '"[1,2],[3,4]', corners: ring.map(([lon, lat]) => ({lat, lon}))},
  ]);
});
