import {fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createFrames} from '../../../support/createFrames';
import {getLakePosition} from '../../../support/createRecord';
import {createScan} from '../../../support/createScan';
import {openTab, press, renderApp, runInApp} from '../../../support/renderApp';

const CHART_LAYOUT = {x: 0, y: 0, width: 400, height: 300};
const NO_POSITION = {lat: null, lon: null};

/** 101 pings, a second and a metre apart, that deepen from `startDepthM` by 2 m. */
function createSlopeFrames(startDepthM, fields = {}) {
  return createFrames(101, index => ({
    ...getLakePosition(0, index),
    t: 1000 * index,
    depthM: startDepthM + index / 50,
    ...fields,
  }));
}

/** `scans` maps each name to its frames and fields. */
async function openScanList(scans) {
  const {services} = await renderApp();
  for (const [name, [frames, fields]] of Object.entries(scans)) {
    await runInApp(() => createScan(services, frames, {name, ...fields}));
  }
  await openTab('Records');
  await press('Scans', 'radio');
  return services;
}

async function openProfile(frames, fields = {}) {
  const services = await openScanList({Slope: [frames, fields]});
  await press('Slope');
  await press('Full-screen profile');
  return services;
}

async function openComparison(first, second) {
  await openScanList({First: first, Second: second});
  await press('Compare');
  await press('First', 'checkbox');
  await press('Second', 'checkbox');
}

async function dragCursorToEnd(chartLabel) {
  const chart = (await screen.findAllByLabelText(chartLabel)).at(-1);
  await runInApp(() =>
    fireEvent(chart, 'layout', {nativeEvent: {layout: CHART_LAYOUT}}),
  );
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId('profileCursor'), [
      {x: CHART_LAYOUT.width},
    ]),
  );
}

describe('full-screen profile', () => {
  test('the cursor reads depth, time and temperature under the finger', async () => {
    await openProfile(createSlopeFrames(2), {transducerOffsetM: 0.2});
    await dragCursorToEnd('Depth profile');
    expect(screen.getByText('4.2 m')).toBeTruthy();
    expect(screen.getByLabelText('Time: 1:40')).toBeTruthy();
    expect(screen.getByLabelText('Water: 12.5 °C')).toBeTruthy();
  });

  test('a button moves the cursor by one ping', async () => {
    await openProfile(createSlopeFrames(2));
    await press('Move cursor forward');
    expect(screen.getByLabelText('Time: 0:51')).toBeTruthy();
  });

  test('saves a spot at the cursor', async () => {
    const {records} = await openProfile(createSlopeFrames(2));
    await press('Save spot');
    await press('Save');
    const [spot] = await runInApp(() => records.spots.list());
    expect(spot.depthM).toBeCloseTo(3);
    expect(spot.lat).toBeCloseTo(getLakePosition(0, 50).lat, 6);
  });

  test('says why a ping without a position cannot become a spot', async () => {
    await openProfile(createSlopeFrames(2, NO_POSITION));
    expect(await screen.findByText(/needs a GPS position/)).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Save spot'})).toBeDisabled();
  });

  test('explains a scan without depths', async () => {
    await openProfile(createSlopeFrames(2, {depthM: null}));
    expect(await screen.findByText(/found no bottom/)).toBeTruthy();
  });
});

describe('Compare', () => {
  test('shows both depths and their difference at a distance, corrected for the water level', async () => {
    await openComparison(
      [createSlopeFrames(2)],
      [createSlopeFrames(2.8), {levelOffsetM: 0.3}],
    );
    expect(await screen.findByText(/^(49|50) m from the start$/)).toBeTruthy();
    expect(screen.getAllByText('B is 0.5 m deeper')).toHaveLength(2);
  });

  test('falls back to time when a scan has no positions', async () => {
    await openComparison(
      [createSlopeFrames(2)],
      [createSlopeFrames(2, NO_POSITION)],
    );
    await dragCursorToEnd('Depth profiles of both scans');
    expect(screen.getByText('1:40 into the scans')).toBeTruthy();
  });

  test('reverses the second scan', async () => {
    await openComparison(
      [createSlopeFrames(2)],
      [createSlopeFrames(2, NO_POSITION)],
    );
    await dragCursorToEnd('Depth profiles of both scans');
    await press('Reverse B', 'switch');
    expect(screen.getByText('B is 2.0 m shallower')).toBeTruthy();
  });
});
