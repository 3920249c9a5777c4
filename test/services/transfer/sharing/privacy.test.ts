import {max, min, pairs, range} from 'd3-array';

import {getDistanceM} from '../../../../models/geometry';
import {Task} from '../../../../services/common/Task';
import {buildSharedMap} from '../../../../services/transfer/sharing/buildSharedMap';
import {loadWaterContents} from '../../../../services/transfer/sharing/selectRecords';
import {
  createMapArea,
  createRoute,
  createSpot,
  getLakePosition,
} from '../../../support/createRecord';
import {listFrames} from '../import/logSupport';
import {parseContent} from '../support';
import {
  createAppWithWater,
  createSender,
  createSharedBytes,
  listPassPoints,
  recordScan,
  unpackFile,
} from './support';

const DATE = '2025-06-01T04:00:00.000Z';
/** No two of them, and none of the sender's other positions, have a coordinate in common. */
const SECRETS = Object.fromEntries(
  ['spot', 'approach', 'site', 'home', 'catch', 'bait', 'rod', 'line'].map(
    (name, index) => [
      name,
      getLakePosition(-40.3 - index * 7, 7.3 + index * 7),
    ],
  ),
);

async function addSecretRecords({services, waterId, scan, spots}) {
  const {records, home} = services;
  const spot = await createSpot(records, {
    ...SECRETS.spot,
    name: 'SECRET spot',
    waterId,
  });
  await records.spots.update(spots[0].id, {approachPosition: SECRETS.approach});
  await records.scans.update(scan.id, {name: 'SECRET', deviceId: 'SECRET'});
  await records.launchSites.save({
    ...SECRETS.site,
    id: 'SECRET-site',
    name: 'SECRET swim',
    waterId,
    createdAt: DATE,
  });
  await records.rods.save({
    id: 'SECRET-rod',
    number: 1,
    waterId,
    spotId: spots[0].id,
    hopperIndexes: [0],
    baitedAt: DATE,
    baitPosition: SECRETS.rod,
    confirmedPath: [SECRETS.rod],
  });
  await records.catches.save({
    ...SECRETS.catch,
    id: 'SECRET-catch',
    caughtAt: DATE,
    waterId,
    spotId: spots[0].id,
    species: 'SECRET',
    bait: 'SECRET',
    notes: 'SECRET',
  });
  await records.baitDrops.save({
    id: 'SECRET-bait',
    rodNumber: 1,
    ...SECRETS.bait,
    releasedAt: DATE,
    hopperIndexes: [0],
    waterId,
    spotId: spots[0].id,
  });
  await createMapArea(records, waterId, {
    kind: 'exclusionLine',
    corners: [SECRETS.site, SECRETS.line],
    expiresAt: '2099-01-01T00:00:00.000Z',
  });
  await home.mergeHomes([
    {deviceId: 'SECRET', position: SECRETS.home, setAtMs: 1, trail: []},
  ]);
  return spot;
}

/** Its selected route passes every kind of secret position. */
async function createSenderWithSecrets() {
  const app = await createSender();
  const spot = await addSecretRecords(app);
  const route = await createRoute(app.services.records, [], {
    waterId: app.waterId,
    waypoints: [
      ...app.route.waypoints,
      {...SECRETS.spot, spotId: spot.id},
      {...SECRETS.bait, spotId: null, hopperIndexes: [0]},
      ...['spot', 'approach', 'site', 'home'].map(name => ({
        ...SECRETS[name],
        spotId: null,
      })),
    ],
  });
  return {...app, spot, selectedIds: [...app.selectedIds, route.id]};
}

/** Looks for each coordinate as a double, and as text to 10 cm. */
function containsPosition(bytes, {lat, lon}) {
  return [lat, lon].some(
    value =>
      bytes.includes(Buffer.from(Float64Array.of(value).buffer)) ||
      bytes.includes(value.toFixed(10).slice(0, -4)),
  );
}

async function readSharedPings(app, options = {}) {
  const {tracks} = await parseContent(await createSharedBytes(app, options));
  return (await Promise.all(tracks.map(listFrames))).flat();
}

describe.each([false, true])('with includeEchoes %s', includeEchoes => {
  test('the bytes hold no secret position', async () => {
    const app = await createSenderWithSecrets();
    const water = await app.services.records.waters.get(app.waterId);
    const positions = {...SECRETS, water, selectedSpot: app.spots[0]};

    const bytes = await createSharedBytes(app, {includeEchoes});

    expect(
      Object.keys(positions).filter(name =>
        containsPosition(bytes, positions[name]),
      ),
    ).toEqual(['selectedSpot']);
  });

  test('the bytes hold no secret text', async () => {
    const app = await createSenderWithSecrets();

    const bytes = await createSharedBytes(app, {includeEchoes});

    const texts = ['SECRET', app.spot.id, 'depthUnit', 'hopper', 'The Point'];
    expect(texts.filter(text => bytes.includes(text))).toEqual(['The Point']);
  });

  test('a scan has no ping near its start or its end', async () => {
    const pings = await readSharedPings(await createSender(), {includeEchoes});

    for (const end of [getLakePosition(0, 0), getLakePosition(32, 50)]) {
      expect(min(pings, ping => getDistanceM(ping, end))).toBeGreaterThan(9.9);
    }
  });

  describe('a stop of two minutes', () => {
    const points = [
      ...range(40).map(y => [0, y]),
      ...range(120).map(index => [Math.sin(index / 9) / 2, 40]),
      ...range(41, 80).map(y => [0, y]),
    ];

    test('leaves no cluster of pings', async () => {
      const app = await createSender({points});

      const pings = await readSharedPings(app, {includeEchoes});

      const stepsM = pairs(pings, getDistanceM);
      expect(min(stepsM)).toBeGreaterThan(0.9);
      expect(max(stepsM)).toBeLessThan(3);
    });

    test('leaves no pause in the times', async () => {
      const app = await createSender({points});

      const pings = await readSharedPings(app, {includeEchoes});

      expect(new Set(pairs(pings, (a, b) => b.t - a.t))).toEqual(
        new Set([1000]),
      );
    });
  });
});

test('a line has only the fields of the format', async () => {
  const bytes = await createSharedBytes(await createSenderWithSecrets());

  const {lines} = unpackFile(bytes);

  expect(
    Object.fromEntries(
      lines.map(({type, ...line}) => [type, Object.keys(line).join(' ')]),
    ),
  ).toEqual({
    water: 'name',
    spot: 'id name lat lon depthM bottomType notes',
    launchSite: 'id name lat lon',
    route: 'id name waypoints',
    area: 'id name kind corners',
    scan: 'key startedAt isTimed frameCount transducerOffsetM levelM referenceKey',
  });
});

test('without a selection, the file holds only the map', async () => {
  const bytes = await createSharedBytes(await createSender(), {
    selectedIds: [],
  });

  const types = unpackFile(bytes).lines.map(line => line.type);
  expect(types).toEqual(['water', 'area', 'scan']);
});

test('a route with one selected spot is left out', async () => {
  const app = await createSender();

  const bytes = await createSharedBytes(app, {
    selectedIds: [app.route.id, app.spots[0].id],
  });

  expect(bytes.includes(app.route.name)).toBe(false);
});

test('a scan that was recorded on one spot is left out', async () => {
  const app = await createSender();
  const points = range(60).map(index => [70 + Math.sin(index) * 2, 90]);
  await recordScan(app, app.waterId, {points, day: 2});

  const {scans} = unpackFile(await createSharedBytes(app));

  expect(scans).toHaveLength(1);
});

describe.each([
  ['out and back', [...range(60), ...range(60, -1, -1)]],
  ['one way', range(61)],
])('a recorded trip %s to a spot', (_, northings) => {
  test.each([
    ['is left out', false, 0],
    ['is shared with that spot', true, 1],
  ])('%s', async (__, isSelected, scanCount) => {
    const app = await createSender({points: northings.map(y => [-50, y])});
    const {id} = await createSpot(app.services.records, {
      ...getLakePosition(-48, 61),
      waterId: app.waterId,
    });

    const bytes = await createSharedBytes(app, {
      selectedIds: isSelected ? [id] : [],
    });

    expect(unpackFile(bytes).scans).toHaveLength(scanCount);
  });
});

test('a round trip that turns at an unselected spot is left out', async () => {
  const points = [
    ...range(40).map(x => [-100 - x, 0]),
    ...range(80).map(y => [-140 + y / 2, y]),
    ...range(80, -1, -1).map(y => [-100, y]),
  ];
  const app = await createSender({points});
  const createSpotAt = (x, y) =>
    createSpot(app.services.records, {
      ...getLakePosition(x, y),
      waterId: app.waterId,
    });
  await createSpotAt(-141, 1);
  const farthestSpot = await createSpotAt(-100, 80);

  const bytes = await createSharedBytes(app, {selectedIds: [farthestSpot.id]});

  expect(unpackFile(bytes).scans).toHaveLength(0);
});

function listLegPoints([fromX, fromY], [toX, toY]) {
  return range(0, 1, 1 / Math.hypot(toX - fromX, toY - fromY)).map(fraction => [
    fromX + fraction * (toX - fromX),
    fromY + fraction * (toY - fromY),
  ]);
}

test('a small survey with an unselected spot at a corner is shared', async () => {
  const passEnds = range(8).map(index => [
    [0, 3].includes(index % 4) ? -125 : -75,
    80 + 10 * Math.floor(index / 2),
  ]);
  const corners = [[-100, 0], ...passEnds, [-100, 0]];
  const app = await createSender({
    points: pairs(corners, listLegPoints).flat(),
  });
  await createSpot(app.services.records, {
    ...getLakePosition(-75, 110),
    waterId: app.waterId,
  });

  const {scans} = unpackFile(await createSharedBytes(app));

  expect(scans).toHaveLength(1);
});

describe('a trip to an unselected spot that is joined to a survey', () => {
  const spot = [-400, 200];
  const listPassEnds = passCount =>
    range(2 * passCount).map(index => [
      [0, 3].includes(index % 4) ? -325 : -275,
      80 + 10 * Math.floor(index / 2),
    ]);

  async function readPings(corners) {
    const app = await createSender({
      points: pairs(corners, listLegPoints).flat(),
    });
    await createSpot(app.services.records, {
      ...getLakePosition(...spot),
      waterId: app.waterId,
    });
    return readSharedPings(app);
  }

  const getMinDistanceM = (pings, point) =>
    min(pings, ping => getDistanceM(ping, getLakePosition(...point)));

  describe.each([
    ['before it', [[-300, 0], spot, ...listPassEnds(4), [-300, 0]]],
    ['after it', [[-300, 0], ...listPassEnds(4), spot, [-300, 0]]],
    ['after it, one way', [[-300, 0], ...listPassEnds(4), spot]],
    ['after 4 km', [[-300, 0], ...listPassEnds(70), spot, [-300, 0]]],
  ])('%s', (_, corners) => {
    test('is left out', async () => {
      expect(getMinDistanceM(await readPings(corners), spot)).toBeGreaterThan(
        70,
      );
    });

    test('leaves every pass', async () => {
      const pings = await readPings(corners);

      const passEnds = corners.filter(([x, y]) => y > 0 && x !== spot[0]);
      expect(max(passEnds, end => getMinDistanceM(pings, end))).toBeLessThan(3);
    });
  });
});

test.each([
  ['turns', [[-235, 60]]],
  ['ends', []],
])(
  'a winding trip that %s at an unselected spot without a stop is left out',
  async (_, lastCorners) => {
    const zigzag = range(6).map(index => [-310 + 10 * index, 60 * (index % 2)]);
    const corners = [...zigzag, [-250, 0], ...lastCorners];
    const app = await createSender({
      points: pairs(corners, listLegPoints).flat(),
    });
    await createSpot(app.services.records, {
      ...getLakePosition(-250, 0),
      waterId: app.waterId,
    });

    const {scans} = unpackFile(await createSharedBytes(app));

    expect(scans).toHaveLength(0);
  },
);

describe('a long track that stops at an unselected spot', () => {
  const stopPoints = range(10).map(() => [-100, 60]);
  /** Passes of 60 m, the first of which ends at the spot. */
  const listZigzagPoints = passCount => {
    const corners = range(passCount + 1).map(i => [
      -110 + 10 * i,
      60 * (i % 2),
    ]);
    const [firstLeg, ...legs] = pairs(corners, listLegPoints);
    return [...firstLeg, ...stopPoints, ...legs.flat()];
  };

  test.each([
    ['is left out if it has few corners', 8, 0],
    ['is shared if it is a survey', 14, 1],
  ])('%s', async (_, passCount, scanCount) => {
    const app = await createSender({
      points: listZigzagPoints(passCount).map(([x, y]) => [x - 200, y]),
    });
    await createSpot(app.services.records, {
      ...getLakePosition(-300, 60),
      waterId: app.waterId,
    });

    const {scans} = unpackFile(await createSharedBytes(app));

    expect(scans).toHaveLength(scanCount);
  });
});

describe('the depth map of the picture', () => {
  async function createSenderWithoutShoreline(scanOptions) {
    const app = await createAppWithWater();
    await recordScan(app, app.waterId, scanOptions);
    return app;
  }

  async function buildMap({services, waterId}) {
    const contents = await loadWaterContents(services, waterId, new Task());
    return buildSharedMap(services, waterId, contents, new Task());
  }

  test.each([
    ['a trip to', [...range(150), ...range(150, -1, -1)].map(y => [0, y])],
    ['a scan on', range(60).map(i => [Math.sin(i) * 3, 150 + Math.cos(i) * 3])],
  ])('does not show %s a spot', async (_, points) => {
    const app = await createSenderWithoutShoreline();
    const {services, waterId} = app;
    await createSpot(services.records, {...getLakePosition(0, 150), waterId});
    await recordScan(app, waterId, {points, day: 2});

    const {bounds} = await buildMap(app);

    expect(bounds.north).toBeLessThan(getLakePosition(0, 70).lat);
  });

  test('has the depths of the own map', async () => {
    const app = await createSenderWithoutShoreline({
      points: [
        ...listPassPoints(),
        ...range(32, -1, -1).map(x => [x, x * 1.5]),
      ],
      transducerOffsetM: 0.4,
      levelM: 0.7,
      levelOffsetM: 0.7,
    });
    const ownMap = await app.services.depthMaps.load(app.waterId);

    const {deepestPoint} = await buildMap(app);

    expect(deepestPoint.depthM).toBeCloseTo(ownMap.deepestPoint.depthM, 1);
  });

  test('skips a scan whose file is missing', async () => {
    const app = await createSenderWithoutShoreline();
    const scan = await recordScan(app, app.waterId, {day: 2});
    await app.files.remove(scan.filePath);

    expect((await buildMap(app)).areaM2).toBeGreaterThan(1000);
  });
});

test('a survey has no gap that marks an unselected spot', async () => {
  const app = await createSender();

  const pings = await readSharedPings(app, {selectedIds: []});

  expect(pings).toEqual(await readSharedPings(app));
});

test('a slow drift keeps a sounding every few metres', async () => {
  const app = await createSender({points: range(0, 60, 0.1).map(y => [0, y])});

  const pings = await readSharedPings(app);

  expect(pings.length).toBeGreaterThan(5);
  expect(max(pairs(pings, getDistanceM))).toBeLessThan(7);
});
