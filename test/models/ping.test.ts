import {getGapMs} from '../../models/ping';
import {createPings} from '../support/createFrames';

test.each([
  ['a silence between echoes', [0, 100, 3600], 4, 3500],
  ['delayed echoes', [0, 100, 2100], 4, null],
  ['a silence between depths', [0, 1000, 9000], 0, 8000],
  ['a steady depth that is repeated after 3.4 s', [0, 200, 3600], 0, null],
  ['a log with one ping in 10 s', [0, 10_000, 20_000], 0, null],
])('the gap of %s', (_, times, sampleCount, expectedMs) => {
  const pings = createPings(3, index => ({t: times[index], sampleCount}));
  expect(getGapMs({get: index => pings[index]}, 2)).toBe(expectedMs);
});
