import {hashToUnit} from '../../../../dev/simulators/lake/noise';
import {EchoAnalyzer} from '../../../../services/echogram/analysis/EchoAnalyzer';
import {
  createArch,
  createTraceFrames,
  WEED_LEVEL,
} from '../../../support/createEchoes';

function findApexes(frames) {
  const analyzer = new EchoAnalyzer({findsArches: true});
  return frames.flatMap((frame, index) =>
    analyzer.analyze(frame).arches.map(({delayPingCount, depthM}) => ({
      index: index - delayPingCount,
      depthM,
    })),
  );
}

test('an arch is marked once, at its apex', () => {
  expect(findApexes(createTraceFrames(50, createArch(20, 1.5)))).toEqual([
    {index: 20, depthM: expect.closeTo(1.5, 1)},
  ]);
});

test('the half arch of a tilted transducer is marked', () => {
  const frames = createTraceFrames(50, createArch(0, 1.5));
  expect(findApexes(frames)).toHaveLength(1);
});

test.each([
  ['a level line', index => (index < 40 ? 1.5 : null)],
  ['a rising bubble', index => (index < 40 ? 2.5 - index / 30 : null)],
  [
    'a long, curved thermocline',
    index => (index < 300 ? 1.5 + ((index - 150) / 200) ** 2 : null),
  ],
  ['interference at random depths', index => 0.8 + 2 * hashToUnit(index, 0)],
  ['an arch in the surface clutter', createArch(20, 0.35)],
  ['an arch between the two bottom echoes', createArch(20, 4.5)],
])('%s is not a fish', (_, getDepthM) => {
  expect(findApexes(createTraceFrames(320, getDepthM))).toEqual([]);
});

test('an arch within weed is not a fish', () => {
  const frames = createTraceFrames(50, createArch(20, 2.1), [
    [2, 3, WEED_LEVEL],
  ]);
  expect(findApexes(frames)).toEqual([]);
});
