import {advanceTime} from '../../support/fakeTimers';
import '../echogram/allowSkiaGradients';

import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {EchogramRenderer} from '../../../components/echogram/drawing/EchogramRenderer';
import * as echogramModule from '../../../components/echogram/Echogram';
import * as readoutsModule from '../../../components/echogram/Readouts';
import * as panelsModule from '../../../components/live/LivePanels';
import * as liveEchogramModule from '../../../components/live/sonar/LiveEchogram';
import {createFrames, WATER_LEVEL} from '../../support/createFrames';
import {openTab, press, runInApp} from '../../support/renderApp';
import {openLiveWithIdleSonar} from './liveHelpers';

// The plot is 300 dp wide, which is 200 pings.
const LAYOUT = {x: 0, y: 0, width: 320, height: 400};

async function openLive(deviceSettings = {}) {
  const app = await openLiveWithIdleSonar(deviceSettings);
  const {sonar} = app;
  const record = jest.spyOn(EchogramRenderer.prototype, 'record');
  await runInApp(() =>
    fireEvent(screen.getByLabelText('Sonar picture'), 'layout', {
      nativeEvent: {layout: LAYOUT},
    }),
  );
  async function sendFrames(frames) {
    frames.forEach(sonar.sendFrame);
    await advanceTime(1000);
  }
  return {
    ...app,
    sendFrames,
    record,
    getScene: () => record.mock.lastCall[0],
  };
}

function fireGesture(testId, events) {
  return runInApp(() => fireGestureHandler(getByGestureTestId(testId), events));
}

afterEach(() => jest.restoreAllMocks());

describe('100 frames in 5 s', () => {
  let screenRenders;
  let readoutRenders;
  let sonar;
  let sendFrames;
  let record;

  beforeEach(async () => {
    screenRenders = [
      jest.spyOn(panelsModule, 'LivePanels'),
      jest.spyOn(liveEchogramModule, 'LiveEchogram'),
      jest.spyOn(echogramModule, 'Echogram'),
    ];
    readoutRenders = jest.spyOn(readoutsModule, 'Readouts');
    ({sonar, sendFrames, record} = await openLive());
    await sendFrames(createFrames(10));
    for (const spy of [...screenRenders, readoutRenders, record]) {
      expect(spy).toHaveBeenCalled();
      spy.mockClear();
    }

    for (const frame of createFrames(100, index => ({
      depthM: 3 - index / 1000,
    }))) {
      sonar.sendFrame(frame);
      await advanceTime(50);
    }
  });

  it('are each drawn', () => {
    expect(record.mock.calls.length).toBeGreaterThanOrEqual(99);
  });

  it('do not render the screen', () => {
    expect(screenRenders.map(spy => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('render the readouts at most four times a second', () => {
    expect(readoutRenders.mock.calls.length).toBeLessThanOrEqual(20);
  });
});

it('draws nothing while another tab is shown', async () => {
  const {sendFrames, record} = await openLive();
  await openTab('Settings');
  record.mockClear();
  await sendFrames(createFrames(10));
  expect(record).not.toHaveBeenCalled();
});

it('shows the depth in the user’s unit, with the transducer offset', async () => {
  const {services, sendFrames} = await openLive({transducerOffsetM: 0.5});
  await runInApp(() => services.settings.update({depthUnit: 'ft'}));
  await sendFrames(createFrames(5));
  expect(screen.getByLabelText('Depth 11.5 ft')).toBeOnTheScreen();
});

it('replaces a stale depth with a notice', async () => {
  const {sendFrames} = await openLive();
  await sendFrames(createFrames(5));
  await advanceTime(4000);
  expect(screen.getByLabelText('No depth reading')).toBeOnTheScreen();
  expect(
    screen.getByText('No readings. Is the sonar in the water?'),
  ).toBeOnTheScreen();
});

it('announces the loss of the signal', async () => {
  const {sendFrames, simulation} = await openLive();
  await sendFrames(createFrames(5));
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  simulation.setFailure('signalLoss', true);
  await advanceTime(4000);
  expect(announce).toHaveBeenCalledWith('No sonar signal');
});

it('keeps its range while the sonar is lifted out of the water', async () => {
  const {sendFrames, getScene} = await openLive();
  await sendFrames(createFrames(50));
  await sendFrames(createFrames(50, () => ({depthM: null})));
  const airEcho = new Uint8Array(240).fill(WATER_LEVEL);
  await sendFrames(
    createFrames(300, () => ({depthM: 45, rangeM: 50, echo: airEcho})),
  );
  expect(getScene()).toMatchObject({
    scrollIndex: 400,
    depthWindow: {topM: 0, bottomM: 4},
  });
});

it('announces the depth when it changes, at most every five seconds', async () => {
  const {sendFrames} = await openLive();
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();
  for (const depthM of [3, 3.1, 4, 5, 5, 5, 5]) {
    await sendFrames(createFrames(1, () => ({depthM})));
  }
  expect(announce.mock.calls).toEqual([
    ['Depth 3.0\u00A0m'],
    ['Depth 5.0\u00A0m'],
  ]);
});

describe('the depth range', () => {
  it('zooms with a pinch', async () => {
    const {sendFrames, getScene} = await openLive();
    await sendFrames(createFrames(10));
    await fireGesture('echogramPinch', [
      {scale: 1, focalY: 300},
      {scale: 1, focalY: 300},
      {scale: 2, focalY: 300},
    ]);
    expect(getScene().depthWindow).toEqual({topM: 1.5, bottomM: 3.5});
  });

  it('pans with two fingers', async () => {
    const {sendFrames, getScene} = await openLive();
    await sendFrames(createFrames(10));
    await fireGesture('echogramDepthPan', [
      {translationY: 0},
      {translationY: 0},
      {translationY: -100},
    ]);
    expect(getScene().depthWindow).toEqual({topM: 1, bottomM: 5});
  });

  it('zooms with a button', async () => {
    const {sendFrames, getScene} = await openLive();
    await sendFrames(createFrames(10));
    await press('Display');
    await press('Zoom in');
    expect(getScene().depthWindow.topM).toBeGreaterThan(0);
  });

  it('keeps its zoom while Sonar Mode is off', async () => {
    const {services} = await openLive();
    await press('Display');
    await press('Zoom in');
    await runInApp(() => services.settings.update({sonarMode: false}));
    expect(screen.queryByLabelText('Sonar picture')).toBeNull();
    await runInApp(() => services.settings.update({sonarMode: true}));
    await press('Display');
    expect(screen.getByText('1.2–5.5 m')).toBeOnTheScreen();
  });

  it('locks the bottom of a paused picture', async () => {
    const {sendFrames, getScene} = await openLive();
    await sendFrames(createFrames(10));
    await press('Pause picture');
    await press('Display');
    await press(/^Bottom lock/, 'switch');
    expect(getScene()).toMatchObject({isBottomLocked: true, cursorIndex: 9});
  });

  it('returns to automatic after a zoom', async () => {
    const {sendFrames, getScene} = await openLive();
    await sendFrames(createFrames(10));
    await press('Display');
    await press('Zoom in');
    await press('Close');
    await press('Automatic range');
    await advanceTime(1000);
    expect(getScene().depthWindow).toEqual({topM: 0, bottomM: 4});
  });
});

it('applies the Display settings to the picture', async () => {
  const {getScene} = await openLive();
  await press('Display');
  await press('Day', 'radio');
  await press('Fish icons', 'switch');
  await press('Mark weed', 'switch');
  await runInApp(() =>
    fireEvent(screen.getByLabelText('Gain'), 'valueChange', 0.8),
  );
  expect(getScene()).toMatchObject({
    palette: {background: '#F4F9FD'},
    showsFish: false,
    showsWeed: false,
    gain: 0.8,
  });
});

describe('Pause', () => {
  it('saves a spot at the tapped ping’s position and depth, after scrolling back', async () => {
    const {services, sendFrames} = await openLive({transducerOffsetM: 0.25});
    await sendFrames(
      createFrames(400, index => ({
        depthM: 1 + index / 100,
        lat: 52 + index / 100_000,
      })),
    );
    await press('Pause picture');
    await sendFrames(createFrames(20));
    await fireGesture('echogramTimePan', [
      {translationX: 0},
      {translationX: 0},
      {translationX: 150},
    ]);
    await fireGesture('echogramTap', [
      {state: State.BEGAN},
      {state: State.END, x: 150.5},
    ]);
    await press('Save');
    expect(await services.records.spots.list()).toMatchObject([
      {lat: expect.closeTo(52.002, 6), depthM: expect.closeTo(3.25, 2)},
    ]);
  });

  it('says why a ping without a position cannot be saved', async () => {
    const {simulation, sendFrames} = await openLive();
    await act(async () => simulation.setFailure('gpsLoss', true));
    await advanceTime(2000);
    await sendFrames(createFrames(5, () => ({lat: null, lon: null})));
    await press('Pause picture');
    await press('Save spot at the marker');
    expect(
      screen.getByText('There was no GPS position at that moment.'),
    ).toBeOnTheScreen();
  });

  it('does not interrupt a recording', async () => {
    const {services, sendFrames} = await openLive();
    await press('Record');
    await sendFrames(createFrames(5));
    await press('Pause picture');
    await sendFrames(createFrames(20));
    await press('Stop recording');
    expect(await services.records.scans.list()).toMatchObject([
      {frameCount: 25},
    ]);
  });
});

describe('the end of a recording', () => {
  it.each([
    [
      5,
      () => press('Stop recording'),
      'The scan was too short, so it was not saved.',
    ],
    [
      20,
      ({services}) => runInApp(() => services.connections.disconnect('sonar')),
      'The sonar disconnected. The scan so far is saved.',
    ],
    [
      20,
      ({files, sendFrames}) => {
        files.isDiskFull = true;
        return sendFrames(createFrames(5));
      },
      'Storage full. Recording has stopped; the scan is saved.',
    ],
  ])('is explained (case %#)', async (frameCount, endRecording, message) => {
    const live = await openLive();
    await press('Record');
    await live.sendFrames(createFrames(frameCount));
    await endRecording(live);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('by a crash is reported at the next launch', async () => {
    const {services, sendFrames, restart} = await openLive();
    await press('Record');
    await sendFrames(createFrames(20));
    jest
      .spyOn(services.records.scans, 'update')
      .mockRejectedValue(new Error('Process killed'));
    await restart();
    expect(
      await screen.findByText(
        'An interrupted scan was recovered. Find it in Records.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('a recording on a weak link', () => {
  const LINK_LOST = 'Scan saved. Waiting for sonar.';

  async function recordUntilLinkIsLost({simulation, sendFrames}) {
    await sendFrames(createFrames(20));
    await runInApp(() => simulation.devices.wifiSonar.disconnect());
  }

  it('can be stopped while it waits', async () => {
    const live = await openLive();
    await press('Record');
    await recordUntilLinkIsLost(live);
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    await press('Stop recording, which is waiting for the sonar');
    expect(screen.getByText('Scan saved')).toBeOnTheScreen();
  });

  it('explains only the first interruption', async () => {
    const live = await openLive();
    await press('Record');
    await recordUntilLinkIsLost(live);
    expect(screen.getByText(LINK_LOST)).toBeOnTheScreen();
    await advanceTime(12_000);
    await recordUntilLinkIsLost(live);
    expect(screen.queryByText(LINK_LOST)).toBeNull();
  });

  it('ends with the number of its scans', async () => {
    const live = await openLive();
    await press('Record');
    await recordUntilLinkIsLost(live);
    await advanceTime(6000);
    await live.sendFrames(createFrames(20));
    await press('Stop recording');
    expect(screen.getByText('Recording saved as 2 scans.')).toBeOnTheScreen();
  });
});
