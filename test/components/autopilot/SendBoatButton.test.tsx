import {screen} from '@testing-library/react-native';

import {getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {
  LANDSCAPE,
  openTab,
  press,
  runInApp,
  setWindowSize,
  waitForText,
} from '../../support/renderApp';
import {activateMarker, layOutMaps} from '../map/mapDriver';
import {openLiveWithoutEcho} from './openTrip';

async function openPreview({services}) {
  await runInApp(() =>
    services.records.spots.create({
      ...getLakePosition(0, 10),
      name: 'Reed bed',
      depthM: null,
      bottomType: null,
      notes: '',
      waterId: null,
    }),
  );
  await openTab('Records');
  await press(/^Reed bed/);
  await press('Send boat');
  await layOutMaps();
}

describe('after a trip with the left hopper and a return', () => {
  beforeEach(async () => {
    await openPreview(await openLiveWithoutEcho());
    await press('Bait L', 'radio');
    await press('Come back afterwards', 'switch');
    await press('Send');
    await waitForText(/The boat is back/, 60_000);
    await activateMarker(/^Reed bed/);
    await press('Send boat');
  });

  it('offers the same hopper again', () => {
    expect(screen.getByRole('radio', {name: 'Bait L'})).toBeChecked();
  });

  it('offers to come back again', () => {
    expect(
      screen.getByRole('switch', {name: 'Come back afterwards'}),
    ).toBeChecked();
  });
});

it('keeps its preview open on rotation', async () => {
  await openPreview(await openLiveWithoutEcho());
  await setWindowSize(LANDSCAPE);
  expect(screen.getByRole('button', {name: 'Send'})).toBeOnTheScreen();
});

it('releases the only hopper of a boat by a switch', async () => {
  const app = await openLiveWithoutEcho();
  const {id} = app.services.connections.store.getState().boat.device;
  await runInApp(() =>
    app.services.connections.updateDevice(id, {hopperCount: 1}),
  );
  await openPreview(app);
  await press('Release bait on arrival', 'switch');
  await press('Send');
  await advanceTime(30_000);
  expect(app.device.boat.releaseCounts).toEqual([1, 0]);
});
