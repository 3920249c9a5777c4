import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createSpot} from '../../support/createRecord';
import {mockBackButton} from '../../support/mockBackButton';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import {layOutMaps} from '../map/mapDriver';

let pressBack;

beforeEach(async () => {
  pressBack = mockBackButton();
  const {records} = (await renderApp()).services;
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  for (const name of ['Gravel bar', 'Reed bed']) {
    await runInApp(() => createSpot(records, {name, waterId: water.id}));
  }
  await openTab('Records');
});

async function showOnMap() {
  await press('Show on map');
  await layOutMaps();
}

const getHeader = name => screen.getByRole('header', {name});

test('Back from the map returns to the record that opened it', async () => {
  await press('Reed bed');
  await showOnMap();
  await pressBack();
  expect(screen.getByRole('tab', {name: 'Records'})).toBeSelected();
  expect(getHeader('Reed bed')).toBeOnTheScreen();
});

test('the map shows the newly chosen spot on a second visit', async () => {
  await press('Reed bed');
  await showOnMap();
  await openTab('Records');
  await press('Next record');
  await showOnMap();
  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
  expect(getHeader('Gravel bar')).toBeOnTheScreen();
});

test('Back from a record that the map opened leads to the list', async () => {
  await press('Reed bed');
  await showOnMap();
  await press('Details');
  await pressBack();
  expect(getHeader('Records')).toBeOnTheScreen();
});

test('the search for a water does not hide its spots', async () => {
  await press('Waters', 'radio');
  await fillField('Search', 'Mill');
  await press('Mill Pond');
  await press('2 spots');
  expect(screen.getByRole('button', {name: 'Reed bed'})).toBeOnTheScreen();
});

test('Back from the spots of a water returns to the water', async () => {
  await press('Waters', 'radio');
  await press('Mill Pond');
  await press('2 spots');
  await pressBack();
  expect(getHeader('Mill Pond')).toBeOnTheScreen();
});

test('the tab bar is hidden while the keyboard is open', async () => {
  await runInApp(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 500},
    }),
  );
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await runInApp(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});
