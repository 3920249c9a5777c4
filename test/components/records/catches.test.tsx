import {fireEvent, screen} from '@testing-library/react-native';

import {
  createJpeg,
  saveCatch,
  setDatabaseReadOnly,
  setUpRod,
} from '../../services/catches/support';
import {advanceTime} from '../../support/fakeTimers';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';

let app;
let records;

beforeEach(async () => {
  app = await renderApp();
  ({records} = app.services);
  Object.assign(app, await runInApp(() => setUpRod(app.services)));
  app.camera.takePhoto = () => createJpeg();
});

function openLogSheet() {
  return runInApp(() => app.services.catchLog.openDraft(app.rod));
}

async function openCatches(...catches) {
  await runInApp(() =>
    Promise.all(catches.map(fields => saveCatch(records, fields))),
  );
  await openTab('Records');
  await press('Catches', 'radio');
}

async function openCatch(fields = {}) {
  await openCatches({species: 'Tench', ...fields});
  await press('Tench');
}

describe('the sheet of a fish', () => {
  test('saves one catch on a double tap', async () => {
    await openLogSheet();
    const button = await screen.findByRole('button', {name: 'Save catch'});
    await runInApp(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await records.catches.list()).toMatchObject([
      {rodNumber: 2, spotId: app.spot.id},
    ]);
  });

  test('keeps the time of the catch through a failed save', async () => {
    await openLogSheet();
    const {caughtAt} = app.services.catchLog.store.getState().draft.record;
    await setDatabaseReadOnly(app, true);
    await press('Save catch');
    await screen.findByText(/^Could not save/);
    await setDatabaseReadOnly(app, false);
    await press('Save catch');
    expect(await records.catches.list()).toMatchObject([{caughtAt}]);
  });

  test('asks before a catch that failed to save is discarded', async () => {
    await openLogSheet();
    await setDatabaseReadOnly(app, true);
    await press('Save catch');
    await press('Close');
    expect(screen.getByText('Discard this catch?')).toBeOnTheScreen();
  });
});

test('a catch is added by hand for a past date', async () => {
  await openCatches();
  await press('Add catch');
  await fillField('Weight (kg)', '9,5');
  await fillField('Day', '14');
  await fillField('Year', '2019');
  await press('Spot');
  await press('Reed bed', 'radio');
  await press('Save');
  expect(await records.catches.list({year: 2019})).toMatchObject([
    {weightKg: 9.5, lat: app.spot.lat, depthM: 2.4},
  ]);
});

test('an earlier species is offered', async () => {
  await openCatches({species: 'Tench'});
  await press('Add catch');
  await press('Tench', 'radio');
  expect(screen.getByDisplayValue('Tench')).toBeOnTheScreen();
});

test('the totals under the list follow the year', async () => {
  await openCatches(
    {caughtAt: '2024-06-01T05:00:00.000Z', weightKg: 4},
    {caughtAt: '2024-07-01T05:00:00.000Z', weightKg: 6.25},
    {caughtAt: '2025-06-01T05:00:00.000Z', weightKg: 20},
  );
  await press('Sort and filter');
  await press('2024', 'radio');
  await press('Close');
  expect(await screen.findByText('2 catches · 10.25 kg')).toBeOnTheScreen();
});

test("a spot in the statistics opens that spot's catches", async () => {
  await openCatches({spotId: app.spot.id, weightKg: 3}, {weightKg: 8});
  await press('Statistics');
  await press('Reed bed');
  expect(await screen.findByText('1 catch · 3.0 kg')).toBeOnTheScreen();
});

test('a denied camera leads to the settings', async () => {
  await openCatch();
  app.simulation.setFailure('permissionDenied', true);
  await press('Take photo');
  await press('Open settings');
  expect(app.phone.openedSettings).toEqual(['app']);
});

test('a photo that failed to save need not be taken again', async () => {
  await openCatch();
  app.files.isDiskFull = true;
  await press('Take photo');
  app.files.isDiskFull = false;
  app.camera.takePhoto = () => null;
  await press('Retry');
  expect(await records.photos.count()).toBe(1);
});

test('a photo is shared as it is stored', async () => {
  await openCatch();
  await press('Choose photo');
  await press('Photo 1 of 1');
  await press('Share photo');
  expect(app.phone.sharedFiles[0].bytes).toEqual(createJpeg());
});

test("a visit's timeline leaves out a catch from before it", async () => {
  const waterId = app.water.id;
  await runInApp(() => saveCatch(records, {species: 'Bream', waterId}));
  await advanceTime(5000);
  await runInApp(() => app.services.rods.markCast(app.rod.id));
  await openCatch({waterId, weightKg: 3});
  await press('Visit');
  await screen.findByRole('button', {name: 'Tench · 3.0 kg'});
  expect(screen.queryByRole('button', {name: 'Bream'})).toBeNull();
  expect(screen.getByLabelText('Catch: 1')).toBeOnTheScreen();
});

test.each([
  ['Waters', 'Mill Pond'],
  ['Spots', 'Reed bed'],
])('deleting from %s says that the catches stay', async (segment, name) => {
  await openCatches({waterId: app.water.id, spotId: app.spot.id});
  await press(segment, 'radio');
  await press(name);
  await advanceTime();
  await press('Delete');
  expect(
    screen.getByText(/Its catches stay, with their positions/),
  ).toBeOnTheScreen();
});
