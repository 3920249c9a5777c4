import {
  HISTORY_PING_COUNT,
  LiveHistory,
} from '../../../services/sonar/LiveHistory';
import {createPings} from '../../support/createFrames';

function pushPings(history, count) {
  createPings(count, () => ({sampleCount: 0})).forEach(ping =>
    history.push(ping),
  );
}

function createPausedHistory(pingCount) {
  const history = new LiveHistory();
  history.setColumnCount(100);
  pushPings(history, pingCount);
  history.pause();
  return history;
}

test('only the newest pings are kept', () => {
  const history = new LiveHistory();
  pushPings(history, HISTORY_PING_COUNT + 5);
  expect(history.pings.get(4)).toBeUndefined();
  expect(history.pings.get(5).t).toBe(500);
});

test('a paused picture is unchanged by any number of new pings', () => {
  const history = createPausedHistory(300);
  const firstPing = history.pings.get(0);
  pushPings(history, HISTORY_PING_COUNT);
  expect(history.scrollIndex).toBe(300);
  expect(history.pings.get(0)).toBe(firstPing);
});

test('resuming shows the pings that arrived during the pause', () => {
  const history = createPausedHistory(300);
  pushPings(history, 50);
  history.resume();
  expect([history.scrollIndex, history.cursorIndex]).toEqual([350, null]);
});

test('scrolling back moves the cursor with the picture', () => {
  const history = createPausedHistory(300);
  history.scrollBy(-40);
  expect(history.scrollIndex).toBe(260);
  expect(history.store.getState().cursorPing.t).toBe(25_900);
});

test('scrolling back stops at the oldest ping', () => {
  const history = createPausedHistory(300);
  history.scrollBy(-1000);
  expect([history.scrollIndex, history.cursorIndex]).toEqual([100, 0]);
});

test('stepping the cursor scrolls only when it reaches the edge', () => {
  const history = createPausedHistory(300);
  history.stepCursor(-1);
  expect([history.scrollIndex, history.cursorIndex]).toEqual([300, 291]);
  history.moveCursor(202);
  history.stepCursor(-1);
  expect([history.scrollIndex, history.cursorIndex]).toEqual([292, 194]);
});

test('a live picture cannot be scrolled', () => {
  const history = new LiveHistory();
  pushPings(history, 300);
  history.scrollBy(-40);
  expect(history.scrollIndex).toBe(300);
});
