import {ScanPlayer} from '../../../../services/scans/playback/ScanPlayer';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {createFrames} from '../../../support/createFrames';
import {FILE_PATH, writeScan} from '../storage/scanTestFiles';

const COLUMN_COUNT = 100;

async function createPlayer(frameCount, getFields = () => ({})) {
  const {files} = await writeScan(
    createFrames(frameCount, index => ({sampleCount: 4, ...getFields(index)})),
  );
  const player = new ScanPlayer(await ScanReader.open(files, FILE_PATH), {
    findsArches: true,
  });
  jest.useFakeTimers();
  player.setColumnCount(COLUMN_COUNT);
  await player.seekToFrame(0);
  return {player, files};
}

async function playScan(player, durationMs) {
  await player.play();
  await jest.advanceTimersByTimeAsync(durationMs);
}

afterEach(() => jest.useRealTimers());

test('playback follows the timestamps', async () => {
  const times = [0, 100, 200, 2000, 2100, 4000];
  const {player} = await createPlayer(times.length, index => ({
    t: times[index],
  }));
  await playScan(player, 1900);
  expect(player.cursorIndex).toBe(2);
  await jest.advanceTimersByTimeAsync(200);
  expect(player.cursorIndex).toBe(4);
});

test('a speed multiplies the rate, across the blocks that are read on the way', async () => {
  const {player} = await createPlayer(2000);
  player.setSpeed(16);
  await playScan(player, 10_000);
  expect(player.cursorIndex).toBe(1600);
});

test('a long silence is skipped', async () => {
  const {player} = await createPlayer(20, index => ({
    t: index * 100 + (index >= 5 ? 3_600_000 : 0),
  }));
  await playScan(player, 1000);
  expect(player.cursorIndex).toBeGreaterThanOrEqual(10);
});

test('setting the phone’s clock back does not disturb playback', async () => {
  const {player} = await createPlayer(100);
  await playScan(player, 1000);
  jest.setSystemTime(Date.now() - 3_600_000);
  await jest.advanceTimersByTimeAsync(1000);
  expect(player.cursorIndex).toBe(20);
});

describe('playback at the end', () => {
  let player;

  beforeEach(async () => {
    ({player} = await createPlayer(20));
    await playScan(player, 5000);
  });

  test('stops on the last ping', () => {
    expect(player.store.getState()).toMatchObject({
      isPlaying: false,
      ping: {t: 1900},
    });
  });

  test('leaves no timer', () => {
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('playing at the end starts again', async () => {
  const {player} = await createPlayer(20);
  await player.seekToFrame(19);
  await playScan(player, 300);
  expect(player.cursorIndex).toBe(3);
});

describe('a seek', () => {
  let player;

  beforeEach(async () => {
    ({player} = await createPlayer(5000));
    await player.seekToTime(400_050);
  });

  test('loads the visible pings', () => {
    expect(player.store.getState().ping.t).toBe(400_000);
    expect(player.pings.get(player.scrollIndex - COLUMN_COUNT)).toBeDefined();
    expect(player.pings.get(player.scrollIndex - 1)).toBeDefined();
  });

  test('drops the distant pings', () => {
    expect(player.pings.get(0)).toBeUndefined();
  });
});

test('of many seeks in a row only the last is read', async () => {
  const {player} = await createPlayer(5000);
  const shownIndexes = [];
  player.onChange(() => shownIndexes.push(player.cursorIndex));
  await Promise.all([1000, 2000, 3000].map(index => player.seekToFrame(index)));
  expect(shownIndexes).toEqual([3000]);
});

test('a drag accumulates moves that are smaller than one ping', async () => {
  const {player} = await createPlayer(100);
  for (let step = 0; step < 10; step++) {
    player.scrollBy(0.3);
    await jest.advanceTimersByTimeAsync(16);
  }
  expect(player.cursorIndex).toBe(3);
});

test('a file that disappears stops playback with a failure', async () => {
  const {player, files} = await createPlayer(2000);
  await files.remove(FILE_PATH);
  player.setSpeed(16);
  await playScan(player, 5000);
  expect(player.store.getState()).toMatchObject({
    isPlaying: false,
    hasFailed: true,
  });
});

test('two consecutive skips accumulate', async () => {
  const {player} = await createPlayer(500);
  await Promise.all([player.skip(10_000), player.skip(10_000)]);
  expect(player.cursorIndex).toBe(200);
});

test('a skip forwards crosses a silence that is longer than the skip', async () => {
  const {player} = await createPlayer(20, index => ({
    t: index * 100 + (index >= 1 ? 3_600_000 : 0),
  }));
  await player.skip(10_000);
  expect(player.cursorIndex).toBe(1);
});
