import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {connectDevice} from '../../support/connectDevice';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {mockBackButton} from '../../support/mockBackButton';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';

let app;
let records;
let spots;
let pressBack;

beforeEach(async () => {
  pressBack = mockBackButton();
  app = await renderApp();
  records = app.services.records;
  const older = await runInApp(() =>
    createSpot(records, {
      name: 'Gravel bar',
      lat: 52.12345678,
      lon: 13.5,
      depthM: 1.234,
    }),
  );
  spots = [
    older,
    await runInApp(() => createSpot(records, {name: 'Reed bed'})),
  ];
  await openTab('Records');
});

async function openEditor() {
  await press('Gravel bar');
  await press('Edit');
}

test('search narrows the list and its total', async () => {
  await fillField('Search', 'reed');
  expect(screen.queryByText('Gravel bar')).toBeNull();
  expect(screen.getByText('1 spot')).toBeOnTheScreen();
});

test('the water filter hides the spots of other waters', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  await runInApp(() => records.spots.update(spots[0].id, {waterId: water.id}));
  await press('Sort and filter');
  await press('Mill Pond', 'radio');
  expect(screen.getByText('Gravel bar')).toBeOnTheScreen();
  expect(screen.queryByText('Reed bed')).toBeNull();
});

test.each([
  ['a swipe shows the next spot', -120, 0, 'Gravel bar'],
  ['a flick shows the next spot', -40, -900, 'Gravel bar'],
  ['a short drag keeps the spot', -40, 0, 'Reed bed'],
  ['a swipe before the first spot keeps it', 200, 0, 'Reed bed'],
])('%s', async (_title, translationX, velocityX, expectedName) => {
  await press('Reed bed');
  await runInApp(async () => {
    fireGestureHandler(getByGestureTestId('recordSwipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {translationX},
      {state: State.END, translationX, velocityX},
    ]);
    await jest.advanceTimersByTimeAsync(500);
  });
  expect(screen.getByRole('header', {name: expectedName})).toBeOnTheScreen();
});

test('coordinates are copied with decimal points', async () => {
  await press('Gravel bar');
  await press('Copy coordinates');
  expect(app.phone.clipboardText).toBe('52.123457, 13.500000');
});

test('a coordinate can be typed with a decimal comma', async () => {
  await openEditor();
  await fillField('Longitude', '-1,25');
  await press('Save');
  expect(await screen.findByText('52.123457, -1.250000')).toBeOnTheScreen();
});

test('renaming keeps the exact depth and position', async () => {
  await openEditor();
  await fillField('Name', 'The bar');
  await press('Save');
  expect(await records.spots.get(spots[0].id)).toMatchObject({
    name: 'The bar',
    lat: 52.12345678,
    depthM: 1.234,
  });
});

test('a latitude out of range shows its error and cannot be saved', async () => {
  await openEditor();
  await fillField('Latitude', '91');
  expect(
    screen.getByText('Enter degrees between −90 and 90.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(
    screen.getByText('Correct the marked fields to save'),
  ).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  await openEditor();
  await fillField('Notes', 'Two rod lengths out');
  jest.spyOn(records.spots, 'update').mockRejectedValue(new Error('disk full'));
  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Two rod lengths out')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await openEditor();
  await fillField('Notes', 'Two rod lengths out');
  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a spot names the routes that it changes', async () => {
  await runInApp(() => createRoute(records, spots, {name: 'Margins'}));
  await press('Gravel bar');
  await press('Delete');
  expect(
    screen.getByText(
      /removed from these routes: Margins\. These are left too short to run: Margins\./,
    ),
  ).toBeOnTheScreen();
});

test('a deleted spot leaves the list', async () => {
  await press('Gravel bar');
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText('1 spot')).toBeOnTheScreen();
});

test('a failed deletion logs its cause', async () => {
  jest.spyOn(records.spots, 'remove').mockRejectedValue(new Error('I/O error'));
  await press('Gravel bar');
  await press('Delete');
  await press('Delete');
  await screen.findByText(/^Could not delete/);
  expect(await app.services.diagnosticLog.getText()).toContain('I/O error');
});

test('the depth sort puts the deepest spot first', async () => {
  await runInApp(() => records.spots.update(spots[0].id, {depthM: 9}));
  await press('Sort and filter');
  await press('Deepest', 'radio');
  await press('Close');
  expect(screen.getAllByText(/^(Gravel bar|Reed bed)$/)[0]).toHaveTextContent(
    'Gravel bar',
  );
});

test('the end of the list loads the next page', async () => {
  for (let number = 1; number <= 11; number++) {
    await runInApp(() => createSpot(records, {name: `Spot ${number}`}));
  }
  const getNames = () =>
    screen.UNSAFE_getByType(FlatList).props.data.map(spot => spot.name);
  expect(getNames()).not.toContain('Gravel bar');
  await runInApp(() =>
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'),
  );
  expect(getNames()).toHaveLength(13);
  expect(getNames().at(-1)).toBe('Gravel bar');
});

test('the bottom type can be chosen', async () => {
  await openEditor();
  await press('Silt', 'radio');
  await press('Save');
  expect((await records.spots.get(spots[0].id)).bottomType).toBe('silt');
});

test('the detail shows the distance from Home in metres and wraps', async () => {
  await connectDevice(app, 'fullBoat');
  await runInApp(() => app.services.home.move(getLakePosition(0, 0)));
  await press('Reed bed');
  expect(screen.getByLabelText(/^From Home: 30\sm$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wraps: 8.2')).toBeOnTheScreen();
});
