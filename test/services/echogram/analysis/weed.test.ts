import {EchoAnalyzer} from '../../../../services/echogram/analysis/EchoAnalyzer';
import {createLayeredFrame, WEED_LEVEL} from '../../../support/createEchoes';
import {BOTTOM_LEVEL, createFrame} from '../../../support/createFrames';

const WEED = [2, 3, WEED_LEVEL];

function analyzeWeed(...frames) {
  const analyzer = new EchoAnalyzer({findsArches: false});
  return frames.map(frame => analyzer.analyze(frame).weed).at(-1);
}

test.each([
  ['the bottom', 3],
  ['the top of the weed', 2],
])('weed is measured when the sounder locks onto %s', (_, depthM) => {
  const weed = analyzeWeed({...createLayeredFrame([WEED]), depthM});
  expect(weed.bottomM).toBeCloseTo(3, 1);
  expect(Math.abs(weed.heightM - 1)).toBeLessThan(0.1);
});

test.each([
  ['a bare bottom', createFrame()],
  ['a fish above the bottom', createLayeredFrame([[2.4, 2.7, WEED_LEVEL]])],
  ['a depth that lags above a slope', {...createFrame(), depthM: 2.4}],
  ['a depth that lags below a slope', {...createFrame(), depthM: 3.25}],
  ['the log of a zoomed view', createLayeredFrame([[0, 1.5, 0]])],
  [
    'a weak layer in deep water',
    createLayeredFrame([[11.5, 13, WEED_LEVEL]], {depthM: 13, rangeM: 16}),
  ],
])('%s is clean ground', (_, frame) => {
  expect(analyzeWeed(frame).heightM).toBe(0);
});

test.each([
  ['without an echo', createFrame({sampleCount: 0})],
  ['without a bottom lock', {...createLayeredFrame([WEED]), depthM: null}],
  ['with the bottom beyond the range', createFrame({depthM: 9})],
  ['at a depth of 0', createFrame({depthM: 0})],
  ['at a negative depth', createFrame({depthM: -1})],
  ['in a blank echo', createLayeredFrame([[0, 6, 0]])],
  ['in a saturated echo', createLayeredFrame([[0, 6, 255]])],
  [
    'under a layer as strong as ground',
    createLayeredFrame([[2, 3, BOTTOM_LEVEL]]),
  ],
])('weed is unknown %s', (_, frame) => {
  expect(analyzeWeed(createLayeredFrame([WEED]), frame)).toBeNull();
});

test('interference in every second ping is not weed', () => {
  const pair = [createFrame(), createLayeredFrame([WEED])];
  expect(analyzeWeed(...Array(5).fill(pair).flat()).heightM).toBe(0);
});

test('weed does not carry over a gap in the pings', () => {
  const weedFrames = Array(10).fill(createLayeredFrame([WEED]));
  expect(analyzeWeed(...weedFrames, createFrame({t: 5000})).heightM).toBe(0);
});
