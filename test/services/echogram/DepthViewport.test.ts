import {DepthViewport} from '../../../services/echogram/DepthViewport';
import {BUTTON_ROW_HEIGHT} from '../../../components/echogram/echogramLayout';
import {getDepthY} from '../../../models/depthWindow';
import {createPings} from '../../support/createFrames';

test.each([120, 160, 220, 420])(
  'the bed lies above the buttons of a picture %i dp high',
  height => {
    for (const depthM of [1.1, 3, 4.6, 7.6, 20]) {
      const viewport = new DepthViewport();
      viewport.setUncoveredFraction(1 - BUTTON_ROW_HEIGHT / height);
      viewport.followBottom(
        createPings(10, () => ({depthM})),
        0,
        16,
      );
      const {depthWindow} = viewport.store.getState();
      expect(getDepthY(depthWindow, depthM, height)).toBeLessThan(
        height - BUTTON_ROW_HEIGHT,
      );
    }
  },
);

describe('a manual range of 0 to 6 m', () => {
  const HEIGHT = 420;
  let viewport;

  function showBottom(depthM) {
    viewport.followBottom(
      createPings(10, () => ({depthM})),
      0,
      5000,
    );
    return viewport.store.getState().depthWindow;
  }

  beforeEach(() => {
    viewport = new DepthViewport();
    viewport.setUncoveredFraction(1 - BUTTON_ROW_HEIGHT / HEIGHT);
    viewport.setMode('manual');
  });

  test.each([5.2, 5.6, 5.95])(
    'shows a bed at %d m above the buttons',
    depthM => {
      expect(getDepthY(showBottom(depthM), depthM, HEIGHT)).toBeLessThan(
        HEIGHT - BUTTON_ROW_HEIGHT,
      );
    },
  );

  test.each([3, 9])('is as chosen again once the bed is at %d m', depthM => {
    showBottom(5.6);
    expect(showBottom(depthM)).toEqual({topM: 0, bottomM: 6});
  });
});

describe('bottom lock', () => {
  let viewport;
  const getWindow = () => viewport.store.getState().depthWindow;

  beforeEach(() => {
    viewport = new DepthViewport();
    viewport.setMode('bottomLock');
    viewport.followBottom(
      createPings(10, () => ({depthM: 7.5})),
      0,
      16,
    );
  });

  test('zooms around the bottom', () => {
    const bottomY = getDepthY(getWindow(), 0, 100);
    viewport.zoom(2, 0.1);
    expect(getWindow().topM).toBe(-1.5);
    expect(getDepthY(getWindow(), 0, 100)).toBeCloseTo(bottomY);
  });

  test('ignores the pan that accompanies a pinch', () => {
    viewport.pan(0.2);
    expect(getWindow().topM).toBe(-3);
  });

  test('keeps the bottom above the buttons', () => {
    viewport.setUncoveredFraction(0.6);
    expect(getDepthY(getWindow(), 0, 1)).toBeLessThan(0.6);
  });

  test('ends in the range of the current depth', () => {
    viewport.setMode('auto');
    expect(getWindow()).toEqual({topM: 0, bottomM: 10});
  });
});
