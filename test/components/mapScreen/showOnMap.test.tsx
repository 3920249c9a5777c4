import {screen} from '@testing-library/react-native';

import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import {saveCatch} from '../../services/catches/support';
import {layOutMaps} from '../map/mapDriver';

const WATER_CHIP = {name: 'Water: Mill Pond. Choose another'};

async function showUnassignedSpot(position) {
  const {currentWater, records} = (await renderApp()).services;
  await runInApp(() => currentWater.create('Mill Pond', getLakePosition(0, 0)));
  await runInApp(() => createSpot(records, position));
  await openTab('Records');
  await press('Reed bed');
  await press('Show on map');
  await layOutMaps();
}

test("a distant spot without a water does not keep the current water's name", async () => {
  await showUnassignedSpot(getLakePosition(0, 50_000));

  expect(screen.queryByRole('button', WATER_CHIP)).not.toBeOnTheScreen();
  expect(screen.getByText('Name this water')).toBeOnTheScreen();
});

test('a spot without a water keeps the water that it lies on', async () => {
  await showUnassignedSpot(getLakePosition(0, 30));

  expect(screen.getByRole('button', WATER_CHIP)).toBeOnTheScreen();
});

test("a distant catch without a water does not keep the current water's name", async () => {
  const {currentWater, records} = (await renderApp()).services;
  await runInApp(() => currentWater.create('Mill Pond', getLakePosition(0, 0)));
  await runInApp(() =>
    saveCatch(records, {species: 'Tench', ...getLakePosition(0, 50_000)}),
  );
  await openTab('Records');
  await press('Catches', 'radio');
  await press(/Tench/);
  await press('Show on map');
  await layOutMaps();

  expect(screen.getByText('Name this water')).toBeOnTheScreen();
});

test('Edit on map opens the editor without a boat', async () => {
  const {records} = (await renderApp()).services;
  const spot = await runInApp(() => createSpot(records));
  await runInApp(() => createRoute(records, [spot]));
  await openTab('Records');
  await press('Routes', 'radio');
  await press('Margins');
  await press('Edit on map');
  await layOutMaps();

  expect(screen.getByRole('button', {name: 'Save route'})).toBeOnTheScreen();
});
