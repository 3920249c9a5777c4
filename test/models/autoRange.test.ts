import {getAutoRangeM} from '../../models/autoRange';
import {createFrame, createFrames} from '../support/createFrames';

const createDepthFrame = depthM => createFrame({depthM, sampleCount: 0});
const repeatDepth = (depthM, count) =>
  Array(count).fill(createDepthFrame(depthM));
const createSlope = (fromM, toM, count) =>
  Array.from({length: count}, (_, index) =>
    createDepthFrame(fromM + ((toM - fromM) * index) / (count - 1)),
  );

test('the range leaves room below the deepest visible bottom', () => {
  expect(getAutoRangeM(createSlope(2, 4, 100), null)).toBe(6);
});

test('the range includes the transducer offset', () => {
  expect(getAutoRangeM(repeatDepth(3, 100), null, 1)).toBe(6);
});

test('the first depth sets the range', () => {
  expect(getAutoRangeM(repeatDepth(9, 1), null)).toBe(12);
});

test('the range follows a drop-off', () => {
  expect(getAutoRangeM(createSlope(2, 12.8, 30), 3)).toBe(18);
});

test('the range shrinks when the deep water has scrolled away', () => {
  expect(getAutoRangeM(repeatDepth(2, 100), 18)).toBe(3);
});

test('a depth that oscillates at a step does not toggle the range', () => {
  let rangeM = 4;
  const rangesM = [3.1, 3, 3.1, 3].map(
    depthM => (rangeM = getAutoRangeM(repeatDepth(depthM, 20), rangeM)),
  );
  expect(rangesM).toEqual([5, 5, 5, 5]);
});

test('a single false depth is ignored', () => {
  expect(
    getAutoRangeM(
      [...repeatDepth(2, 50), createDepthFrame(19), ...repeatDepth(2, 50)],
      3,
    ),
  ).toBe(3);
});

test('a cast into much deeper water is followed', () => {
  expect(getAutoRangeM([...repeatDepth(1, 50), ...repeatDepth(9, 10)], 2)).toBe(
    12,
  );
});

test('a cast onto a flat bottom at 35 m is followed', () => {
  expect(getAutoRangeM(repeatDepth(35, 100), 2)).toBe(50);
});

test('a sustained large depth is followed', () => {
  expect(getAutoRangeM(createSlope(43, 45, 100), 6)).toBe(65);
});

describe('a steady 45 m', () => {
  const frames = createFrames(100, () => ({depthM: 45, rangeM: 60}));

  test('is followed when the echo shows a bottom there', () => {
    expect(getAutoRangeM(frames, 3)).toBe(65);
  });

  test.each([
    ['shows no bottom', new Uint8Array(240).fill(20)],
    ['is saturated', new Uint8Array(240).fill(255)],
    ['is missing', new Uint8Array(0)],
  ])('is ignored when the echo %s', (_, echo) => {
    const airFrames = frames.map(frame => ({...frame, echo}));
    expect(getAutoRangeM(airFrames, 3)).toBe(3);
  });
});

describe('a sonar lifted out of the water keeps the range', () => {
  test.each([
    ['while it reports nothing', repeatDepth(null, 100)],
    [
      'when it starts to report 45 m',
      [...repeatDepth(2, 100), ...repeatDepth(45, 100)],
    ],
    ['when only 45 m is visible', createSlope(44.8, 45.2, 250)],
    [
      'when it is back in the water',
      [...repeatDepth(45, 200), ...repeatDepth(2, 10)],
    ],
  ])('%s', (_, frames) => {
    expect(getAutoRangeM(frames, 3)).toBe(3);
  });
});

test('a sonar that was switched on in the air finds its range in the water', () => {
  const airRangeM = getAutoRangeM(repeatDepth(45, 100), null);
  expect(
    getAutoRangeM([...repeatDepth(45, 100), ...repeatDepth(2, 5)], airRangeM),
  ).toBe(3);
});
