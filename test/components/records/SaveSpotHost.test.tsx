import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';

let records;

beforeEach(async () => {
  const app = await renderApp();
  records = app.services.records;
  await connectDevice(app, 'basicBoat');
  await openTab('Live');
});

async function openSheet() {
  await press(/^Save spot/);
  await advanceTime(ACQUISITION_MS);
}

test('a spot gets the water that it lies in', async () => {
  const water = await runInApp(() =>
    records.waters.create('Mill Pond', getLakePosition(0, 50)),
  );
  await openSheet();
  await press('Save');
  expect(await records.spots.list()).toMatchObject([
    {name: 'Spot 1', waterId: water.id},
  ]);
});

test('a water can be created for the spot', async () => {
  await openSheet();
  await press('Water');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  await press('Save');
  await press('Save');
  const [water] = await records.waters.list();
  expect(water.name).toBe('Mill Pond');
  expect(await records.spots.list()).toMatchObject([{waterId: water.id}]);
});

test('choosing a water keeps the typed name', async () => {
  await openSheet();
  await fillField('Name', 'Reed bed');
  await press('Water');
  await press('No water', 'radio');
  expect(screen.getByDisplayValue('Reed bed')).toBeOnTheScreen();
});
