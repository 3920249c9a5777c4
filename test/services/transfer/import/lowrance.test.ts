import {createPings} from '../../../../dev/logWriters/createPings';
import {writeLowranceLog} from '../../../../dev/logWriters/writeLowranceLog';
import {getRefusal} from '../support';
import {getMaxBottomErrorM, parseLog} from './logSupport';

const PINGS = createPings(100);
const FRAME_BYTES = 144 + 1920;

function setFrameSize(bytes, frameIndex, size) {
  const offset = 8 + frameIndex * FRAME_BYTES + 28;
  new DataView(bytes.buffer).setUint16(offset, size, true);
}

describe.each([
  ['SL2', {format: 2}],
  ['SL3', {format: 3, sampleCount: 3072}],
  ['SL3 with 184-byte headers', {format: 3, headerBytes: 184}],
  ['SL2 of a zoomed view', {upperLimitM: 2}],
])('%s', (_, options) => {
  const bytes = writeLowranceLog(PINGS, {...options, channels: [5, 2, 0]});

  test('gives the readings of each ping', async () => {
    const {frames} = await parseLog(bytes);
    expect(frames).toHaveLength(100);
    expect(frames[99]).toMatchObject({
      t: 9900,
      lat: expect.closeTo(PINGS[99].position.lat, 5),
      lon: expect.closeTo(PINGS[99].position.lon, 5),
      depthM: expect.closeTo(PINGS[99].depthM, 4),
      tempC: 12.5,
    });
  });

  test('has the bottom of each echo at its depth', async () => {
    expect(getMaxBottomErrorM((await parseLog(bytes)).frames)).toBeLessThan(
      0.02,
    );
  });

  test('is dated by its first frame', async () => {
    expect((await parseLog(bytes)).startedAt).toBe('2024-05-03T08:15:00.000Z');
  });
});

test.each([
  ['the primary beam over the secondary', [1, 0], 0],
  ['the secondary beam over DownScan', [2, 1], 1],
  ['DownScan over side scan', [2, 5], 2],
])('a log gives %s', async (_, channels, expectedChannel) => {
  const [first, second] = channels.map(channel =>
    writeLowranceLog(PINGS, {channels: [channel], lowerLimitM: 10 + channel}),
  );
  const {echoLog} = await parseLog(Buffer.concat([first, second.subarray(8)]));
  expect(echoLog.maxRangeM).toBeCloseTo(10 + expectedChannel);
});

test('a log with side scan alone is refused', async () => {
  const bytes = writeLowranceLog(PINGS, {channels: [5]});
  expect(await getRefusal(parseLog(bytes))).toEqual({reason: 'noDownwardBeam'});
});

test.each([
  ['0xFFFFFFFF', 0xffffffff, 0],
  ['an uptime of two weeks', 1_300_000_000, 1_300_000_000],
])('a creation time of %s is no date', async (_, creationTime, startMs) => {
  const pings = PINGS.map(ping => ({
    ...ping,
    offsetMs: ping.offsetMs + startMs,
  }));
  expect(await parseLog(writeLowranceLog(pings, {creationTime}))).toMatchObject(
    {startedAt: null, durationMs: 9900},
  );
});

test('a negative time offset precedes the creation time', async () => {
  const pings = PINGS.map(ping => ({...ping, offsetMs: ping.offsetMs - 500}));
  expect(await parseLog(writeLowranceLog(pings))).toMatchObject({
    startedAt: '2024-05-03T08:14:59.500Z',
    durationMs: 9900,
  });
});

test('0 °C is no temperature', async () => {
  const {frames} = await parseLog(writeLowranceLog([{...PINGS[0], tempC: 0}]));
  expect(frames[0].tempC).toBeNull();
});

test('the last known position of a unit without a fix is not used', async () => {
  const pings = PINGS.map(ping => ({...ping, position: null}));
  const {frames} = await parseLog(writeLowranceLog(pings));
  expect(frames.map(frame => frame.lat)).toEqual(pings.map(() => null));
});

test('a last frame that is cut short is not reported as damage', async () => {
  const {frames, skipped} = await parseLog(
    writeLowranceLog(PINGS).subarray(0, -700),
  );
  expect([frames.length, skipped]).toEqual([99, []]);
});

test.each([0, 1, 144, 2 * FRAME_BYTES, 65_535])(
  'a false frame size of %i loses only that frame',
  async size => {
    const bytes = writeLowranceLog(PINGS);
    setFrameSize(bytes, 31, size);
    const {frames, skipped} = await parseLog(bytes);
    expect(frames).toHaveLength(99);
    expect(skipped).toMatchObject([{reason: 'damagedPart', count: 1}]);
  },
);

test('a log whose frame sizes are all false is refused', async () => {
  const bytes = writeLowranceLog(PINGS);
  PINGS.forEach((_, index) => setFrameSize(bytes, index, 0));
  expect(await getRefusal(parseLog(bytes))).toEqual({reason: 'damagedLog'});
});

describe('a long log', () => {
  const pings = createPings(4500);
  let track;
  beforeAll(async () => {
    track = await parseLog(writeLowranceLog(pings, {sampleCount: 8}));
  });

  test('keeps only a sample of its soundings in memory', () => {
    expect(track.soundings.count).toBeLessThan(2000);
  });

  test('has a sample that reaches its end', () => {
    expect(track.soundings.timeMs.at(-1)).toBeGreaterThan(449_000);
  });

  test('counts every sounding', () => {
    expect(track.soundingCount).toBe(4500);
  });

  test('stores every ping', () => {
    expect(track.frames.map(frame => frame.t)).toEqual(
      pings.map(ping => ping.offsetMs),
    );
  });
});

test.each([
  [20, 0],
  [40, 370],
])(
  'a GPS outage of %i s leaves %i pings without a position',
  async (outageS, expectedCount) => {
    const pings = createPings(500).map((ping, index) =>
      index >= 10 && index < 10 + outageS * 10
        ? {...ping, position: null}
        : ping,
    );
    const {frames, soundingCount} = await parseLog(
      writeLowranceLog(pings, {sampleCount: 8}),
    );
    expect(frames.filter(frame => frame.lat === null)).toHaveLength(
      expectedCount,
    );
    expect(soundingCount).toBe(500 - expectedCount);
  },
);
