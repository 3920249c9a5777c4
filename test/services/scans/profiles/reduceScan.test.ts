import {max, min} from 'd3-array';

import {toSoundings} from '../../../../dev/depthMap/soundingRows';
import {reduceScan} from '../../../../services/scans/profiles/reduceScan';
import {toLakePosition} from '../../depthMap/surveys';

/** Pings at 10 Hz from a boat that runs north at 1 m/s and gets one fix a second. */
function reducePings(frameCount, getFields = () => ({})) {
  const createRow = index => ({
    ...toLakePosition(0, Math.floor(index / 10)),
    depthM: 3 + Math.sin(index / 7),
    timeMs: 100 * index,
    ...getFields(index),
  });
  return reduceScan({
    frameCount,
    durationMs: 100 * (frameCount - 1),
    readSoundings: async (start, count) =>
      toSoundings(
        Array.from({length: Math.min(count, frameCount - start)}, (_, offset) =>
          createRow(start + offset),
        ),
      ),
  });
}

test('keeps every ping of a short scan', async () => {
  const {profile} = await reducePings(100);
  expect(profile.map(point => point.frameIndex)).toEqual([
    ...Array(100).keys(),
  ]);
});

test('bounds the points of a long scan', async () => {
  const bucketCount = 600;
  const {profile} = await reducePings(50_000);
  expect(profile.length).toBeLessThanOrEqual(3 * bucketCount + 1);
});

test('keeps both ends of a long scan', async () => {
  const {profile} = await reducePings(50_000);
  expect([profile[0].frameIndex, profile.at(-1).frameIndex]).toEqual([
    0, 49_999,
  ]);
});

test('keeps a minimum and a maximum of one ping each', async () => {
  const extremes = {12_345: {depthM: 0.5}, 12_346: {depthM: 9}};
  const {profile} = await reducePings(50_000, index => extremes[index]);
  expect(min(profile, point => point.depthM)).toBe(0.5);
  expect(max(profile, point => point.depthM)).toBe(9);
});

test('marks a stretch without a bottom lock', async () => {
  const {profile} = await reducePings(20, index =>
    index === 5 ? {depthM: NaN} : {},
  );
  expect(profile[5].depthM).toBeNull();
});

test('measures the distance across batches and between fixes', async () => {
  const {profile} = await reducePings(20_000);
  for (const {distanceM, timeMs} of profile) {
    expect(Math.abs(distanceM - timeMs / 1000)).toBeLessThan(3.1);
  }
});

test('counts no distance for GPS jitter at rest', async () => {
  const {lengthM} = await reducePings(1000, index =>
    toLakePosition(0.7 * Math.sin(index), 0),
  );
  expect(lengthM).toBe(0);
});

test('has no track without positions', async () => {
  const {track} = await reducePings(20, () => ({lat: NaN, lon: NaN}));
  expect(track).toEqual([]);
});

test('is empty for a scan without frames', async () => {
  expect((await reducePings(0)).profile).toEqual([]);
});
