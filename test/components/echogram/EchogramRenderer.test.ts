import {readFileSync} from 'node:fs';

import {Skia} from '@shopify/react-native-skia';

import {EchogramRenderer} from '../../../components/echogram/drawing/EchogramRenderer';
import {getColumnX} from '../../../components/echogram/echogramLayout';
import {PALETTES} from '../../../stylesheets/palettes';
import {
  BOTTOM_LEVEL,
  createPings,
  WATER_LEVEL,
} from '../../support/createFrames';
import {createScene, renderScene} from './renderScene';

// The default scene is 200 px high and shows 10 m.
const PIXELS_PER_METRE = 20;
const BACKGROUND = [0, 0, 255];
const MARKER = [255, 0, 0];

const getX = (scene, index) =>
  getColumnX(scene.layout, scene.scrollIndex, index + 0.5);

function findBottomY(getPixel, x) {
  let y = 0;
  while (y < 200 && getPixel(x, y)[0] < (WATER_LEVEL + BOTTOM_LEVEL) / 2) {
    y++;
  }
  return y;
}

function getLevel(pings, overrides, depthM) {
  return renderScene(createScene(pings, overrides)).getPixel(
    100,
    depthM * PIXELS_PER_METRE,
  )[0];
}

test('a level bottom stays level across tiles, ranges and sample counts', () => {
  const pings = createPings(200, index => ({
    rangeM: [4, 8, 17.3][index % 3],
    sampleCount: [480, 240, 1024, 300][index % 4],
  }));
  const {getPixel} = renderScene(createScene(pings));
  for (let x = 2; x < 280; x++) {
    expect(findBottomY(getPixel, x)).toBe(3 * PIXELS_PER_METRE);
  }
});

test('the newest ping is at the right', () => {
  const scene = createScene(
    createPings(200, index => ({depthM: index < 150 ? 2 : 6})),
  );
  const {getPixel} = renderScene(scene);
  expect(
    [getX(scene, 148), getX(scene, 152)].map(x => findBottomY(getPixel, x)),
  ).toEqual([40, 120]);
  expect(getX(scene, 199)).toBeCloseTo(scene.layout.plotWidth - 0.75);
});

test('the depth window scales and shifts the picture', () => {
  const {getPixel} = renderScene(
    createScene(createPings(200), {depthWindow: {topM: 2, bottomM: 4}}),
  );
  expect(findBottomY(getPixel, 100)).toBe(100);
});

test('the transducer offset lowers the picture once', () => {
  const {getPixel} = renderScene(
    createScene(createPings(200), {transducerOffsetM: 0.5}),
  );
  expect(findBottomY(getPixel, 100)).toBe(70);
});

test('nothing is drawn before the first ping', () => {
  const {getPixel} = renderScene(createScene(createPings(100)));
  expect(getPixel(100, 100)).toEqual(BACKGROUND);
});

test('the water below a ping’s range shows only hatching', () => {
  const {getPixel} = renderScene(createScene(createPings(100)));
  const levels = Array.from(
    {length: 8},
    (_, offset) => getPixel(200, 165 + offset)[0],
  );
  expect(Math.min(...levels)).toBe(0);
  expect(Math.max(...levels)).toBeGreaterThan(0);
  expect(Math.max(...levels)).toBeLessThan(30);
});

test('gain raises and lowers the levels', () => {
  const pings = createPings(200);
  const [low, neutral, high] = [0.2, 0.5, 0.7].map(gain =>
    getLevel(pings, {gain}, 5),
  );
  expect(neutral).toBe(BOTTOM_LEVEL);
  expect(low).toBeLessThan(neutral - 30);
  expect(high).toBeGreaterThan(neutral + 30);
});

test('the noise filter dims weak echoes', () => {
  const pings = createPings(200);
  expect(getLevel(pings, {noiseFilter: 1}, 1)).toBeLessThan(WATER_LEVEL / 2);
});

test('the noise filter keeps the bottom', () => {
  const pings = createPings(200);
  expect(getLevel(pings, {noiseFilter: 1}, 5)).toBe(BOTTOM_LEVEL);
});

test('the noise filter removes interference that lasts one ping', () => {
  const pings = createPings(200);
  pings[100].echo.fill(255);
  const readStreak = noiseFilter =>
    renderScene(createScene(pings, {noiseFilter})).getPixel(151, 20)[0];
  expect(readStreak(0)).toBeGreaterThan(150);
  expect(readStreak(1)).toBeLessThan(WATER_LEVEL);
});

test('the strip along the bottom shows each ping’s hardness', () => {
  const scene = createScene(
    createPings(200, index => ({
      hardness: [0, 1, null][Math.floor(index / 70)],
    })),
  );
  const {getPixel} = renderScene(scene);
  expect(
    [30, 100, 170].map(index => getPixel(getX(scene, index), 197)),
  ).toEqual([[0, 0, 0], [0, 255, 0], BACKGROUND]);
});

test('the A-scope and the pointer show the ping under the cursor', () => {
  const scene = createScene(
    createPings(200, index => ({depthM: index === 50 ? 6 : 2})),
    {cursorIndex: 50},
  );
  const {getPixel} = renderScene(scene);
  expect(findBottomY(getPixel, scene.layout.plotWidth + 10)).toBe(120);
  expect(getPixel(scene.layout.plotWidth - 4, 120)).toEqual(MARKER);
});

describe('fish icons', () => {
  const createFishPings = (size, indexes = [100]) =>
    createPings(200, index => ({
      fish: indexes.includes(index) ? [{depthM: 1.5, size}] : [],
    }));

  function measureIcon(pings, overrides = {}) {
    const {getPixel} = renderScene(createScene(pings, overrides));
    return Array.from({length: 280}, (_, x) => getPixel(x, 30)).filter(
      pixel => `${pixel}` === `${MARKER}`,
    ).length;
  }

  test('grow with the size of the fish', () => {
    const [small, medium, large] = [1, 2, 3].map(size =>
      measureIcon(createFishPings(size)),
    );
    expect(small).toBeGreaterThan(10);
    expect(medium).toBeGreaterThan(small);
    expect(large).toBeGreaterThan(medium);
  });

  test('are drawn once for a fish that several pings report', () => {
    expect(measureIcon(createFishPings(2, [100, 101, 102, 110]))).toBe(
      measureIcon(createFishPings(2)),
    );
  });

  test('lie at the apex of an arch that a later ping reports', () => {
    const arch = {depthM: 1.5, size: 2, delayPingCount: 40};
    const scene = createScene(
      createPings(200, index => ({arches: index === 140 ? [arch] : []})),
    );
    expect(renderScene(scene).getPixel(getX(scene, 100), 30)).toEqual(MARKER);
  });

  test('are left out under the depth', () => {
    const depthBox = {x: 160, y: 30, width: 320, height: 60};
    expect(measureIcon(createFishPings(2), {readoutBoxes: [depthBox]})).toBe(0);
  });

  /** Whether there is a label above and below the fish at `fishY` of ping 100. */
  function findLabels(pings, fishY, chipSpan) {
    const fontBytes = readFileSync(
      require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
    );
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(fontBytes),
    );
    const depthBox = {x: 0, y: 0, width: 0, height: 0};
    const scene = createScene(pings, {
      readoutBoxes: chipSpan && [depthBox, {x: 160, width: 320, ...chipSpan}],
      labels: {
        font: Skia.Font(typeface, 12),
        formatDepth: () => '8',
        listAxisBoxes: () => [],
      },
    });
    const {getPixel} = renderScene(scene);
    return [fishY - 14, fishY + 16].map(
      y => `${getPixel(getX(scene, 100), y)}` === `${MARKER}`,
    );
  }

  test.each([
    ['above without chips', undefined, [true, false]],
    ['below when chips cover that', {y: 10, height: 24}, [false, true]],
    ['nowhere when chips cover both', {y: 30, height: 60}, [false, false]],
  ])('have their label %s', (_, chipSpan, expected) => {
    expect(findLabels(createFishPings(2), 30, chipSpan)).toEqual(expected);
  });

  test.each([
    ['the top edge', [15]],
    ['another fish', [25, 50]],
  ])('have their label below when %s is above', (_, fishYs) => {
    const fish = fishYs.map(y => ({depthM: y / PIXELS_PER_METRE, size: 2}));
    const pings = createPings(200, index => ({
      fish: index === 100 ? fish : [],
      depthM: 6,
    }));
    const [, isBelow] = findLabels(pings, fishYs.at(-1));
    expect(isBelow).toBe(true);
  });

  test('can be hidden', () => {
    expect(measureIcon(createFishPings(3), {showsFish: false})).toBe(0);
  });
});

describe('weed', () => {
  function findMarkedDepths(depthM, overrides = {}) {
    const weed = {bottomM: 3, heightM: 1};
    const scene = createScene(
      createPings(200, () => ({depthM, weed})),
      overrides,
    );
    const {getPixel} = renderScene(scene);
    return [1.8, 2.2, 2.8, 3.2].filter(pixelDepthM => {
      const [red, green] = getPixel(100, pixelDepthM * PIXELS_PER_METRE);
      return green > red;
    });
  }

  test.each([3, 2])(
    'is marked from the ground up at a reported depth of %i m',
    depthM => {
      expect(findMarkedDepths(depthM)).toEqual([2.2, 2.8]);
    },
  );

  test('can be left unmarked', () => {
    expect(findMarkedDepths(3, {showsWeed: false})).toEqual([]);
  });
});

describe('bottom lock', () => {
  const scene = createScene(
    createPings(200, index => ({
      depthM: index < 100 ? 4 : 6,
      fish: index === 150 ? [{depthM: 5, size: 2}] : [],
    })),
    {
      isBottomLocked: true,
      depthWindow: {topM: -3, bottomM: 1},
      transducerOffsetM: 0.5,
    },
  );

  test('levels the bottom', () => {
    const {getPixel} = renderScene(scene);
    expect(
      [50, 120].map(index => findBottomY(getPixel, getX(scene, index))),
    ).toEqual([150, 150]);
  });

  test('draws a fish at its height above the bottom', () => {
    expect(renderScene(scene).getPixel(getX(scene, 150), 100)).toEqual(MARKER);
  });
});

test('a gap in the pings is marked between its two sides', () => {
  const scene = createScene(
    createPings(200, index => ({t: index * 100 + (index < 100 ? 0 : 5000)})),
  );
  const {getPixel} = renderScene(scene);
  expect(
    [95, 100, 105].map(index => getPixel(getX(scene, index), 30)[0]),
  ).toEqual([WATER_LEVEL, 255, WATER_LEVEL]);
});

describe('the bottom profile of a sonar without echoes', () => {
  const pings = createPings(60, index => ({
    sampleCount: 0,
    rangeM: 0,
    depthM: index >= 30 && index < 40 ? null : 4,
  }));
  const scene = createScene(pings, {hasEcho: false, palette: PALETTES.classic});
  const isGround = ([red, , blue]) => red > blue;

  test('has water above the depth and ground below it', () => {
    const {getPixel} = renderScene(scene);
    expect(
      [76, 84, 190].map(y => isGround(getPixel(getX(scene, 20), y))),
    ).toEqual([false, true, true]);
  });

  test('has a gap where the bottom lock was lost', () => {
    expect(isGround(renderScene(scene).getPixel(getX(scene, 35), 150))).toBe(
      false,
    );
  });
});

test('a new ping uploads one tile and a display change none, however long the history', () => {
  const [ping] = createPings(1);
  const createSceneAt = (endIndex, overrides = {}) =>
    createScene([], {
      pings: {get: index => (index < endIndex ? ping : undefined)},
      scrollIndex: endIndex,
      ...overrides,
    });
  const renderer = new EchogramRenderer();
  renderer.record(createSceneAt(2_000_010));
  const makeImage = jest.spyOn(Skia.Image, 'MakeImage');
  renderer.record(createSceneAt(2_000_011));
  renderer.record(
    createSceneAt(2_000_011, {
      gain: 1,
      palette: PALETTES.day,
      depthWindow: {topM: 1, bottomM: 2},
    }),
  );
  expect(makeImage).toHaveBeenCalledTimes(1);
});
