import './allowSkiaGradients';

import {DepthViewport} from '../../../services/echogram/DepthViewport';
import {EchogramPresenter} from '../../../components/echogram/EchogramPresenter';
import {LiveHistory} from '../../../services/sonar/LiveHistory';
import {createLifecycle} from '../../fakes/createLifecycle';
import {createPings} from '../../support/createFrames';
import {createScene} from './renderScene';

let history, viewport, presenter, frames;

function pushPings(count, depthM = 3) {
  createPings(count, () => ({depthM})).forEach(ping => history.push(ping));
}

beforeEach(() => {
  jest.useFakeTimers();
  history = new LiveHistory();
  viewport = new DepthViewport();
  frames = [];
  presenter = new EchogramPresenter(
    history,
    viewport,
    createLifecycle(),
    frame => frames.push(frame),
  );
  presenter.setAppearance(createScene([]));
  pushPings(10);
  jest.advanceTimersByTime(1000);
  frames = [];
});

afterEach(() => jest.useRealTimers());

test('pings that arrive together are drawn once', () => {
  pushPings(8);
  jest.advanceTimersByTime(1000);
  expect(frames.map(frame => frame.scrollIndex)).toEqual([18]);
});

test.each([66, 1000])(
  'the scroll towards a ping lasts until after the next one, %d ms later',
  intervalMs => {
    for (let index = 0; index < 30; index++) {
      pushPings(1);
      jest.advanceTimersByTime(intervalMs);
    }
    expect(frames.at(-1).scrollDurationMs).toBeGreaterThan(intervalMs);
    expect(frames.at(-1).scrollDurationMs).toBeLessThan(intervalMs + 150);
  },
);

test('a drag is shown at once', () => {
  history.pause();
  jest.advanceTimersByTime(100);
  expect(frames.map(frame => frame.scrollDurationMs)).toEqual([0]);
});

test('a gesture on a 120 Hz display is drawn 60 times a second', () => {
  const requestFrame = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback => setTimeout(callback, 8));
  for (let index = 0; index < 120; index++) {
    viewport.zoom(1.001, 0.5);
    jest.advanceTimersByTime(8);
  }
  requestFrame.mockRestore();
  expect(frames).toHaveLength(60);
});

test('pings that arrive during a pause draw nothing', () => {
  history.pause();
  jest.advanceTimersByTime(100);
  frames = [];
  pushPings(8);
  jest.advanceTimersByTime(1000);
  expect(frames).toEqual([]);
});

test('the automatic range converges on a deeper bottom', () => {
  pushPings(10, 4.5);
  jest.advanceTimersByTime(2000);
  expect(frames.length).toBeGreaterThan(5);
  expect(viewport.store.getState().depthWindow).toEqual({topM: 0, bottomM: 6});
  expect(jest.getTimerCount()).toBe(0);
});

test('a zoomed range ignores the bottom until it is automatic again', () => {
  viewport.zoom(2, 0.5);
  pushPings(10, 4.5);
  jest.advanceTimersByTime(2000);
  expect(viewport.store.getState().depthWindow).toEqual({topM: 1, bottomM: 3});
  viewport.setMode('auto');
  jest.advanceTimersByTime(2000);
  expect(viewport.store.getState().depthWindow).toEqual({topM: 0, bottomM: 6});
});

test('nothing is drawn after disposal', () => {
  pushPings(1);
  presenter.dispose();
  pushPings(1);
  jest.advanceTimersByTime(1000);
  expect(frames).toEqual([]);
});
