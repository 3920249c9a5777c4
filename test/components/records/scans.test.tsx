import {screen} from '@testing-library/react-native';

import {createFrames} from '../../support/createFrames';
import {createScan} from '../../support/createScan';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';

let app;
let scan;

beforeEach(async () => {
  app = await renderApp();
  const frames = createFrames(20, index => ({depthM: index < 10 ? 2 : 4}));
  scan = await runInApp(() =>
    createScan(app.services, frames, {
      name: 'Bar line',
      transducerOffsetM: 0.5,
    }),
  );
  await runInApp(() => createScan(app.services, frames, {name: 'Margins'}));
  await openTab('Records');
  await press('Scans', 'radio');
});

const readScan = () => app.services.records.scans.get(scan.id);

async function openEditor() {
  await press('Bar line');
  await press('Edit');
}

test('a row reads out its deepest point below the surface', () => {
  expect(
    screen.getByRole('button', {name: 'Bar line'}),
  ).toHaveAccessibilityValue({text: /^4\.5\sm$/});
});

test('the statistics include the transducer offset', async () => {
  await press('Bar line');
  expect(screen.getByLabelText(/^Min: 2\.5\sm$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Average: 3\.5\sm$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Max: 4\.5\sm$/)).toBeOnTheScreen();
});

test('a new name shows on the detail screen', async () => {
  await openEditor();
  await fillField('Name', 'Far bank');
  await press('Save');
  expect(
    await screen.findByRole('header', {name: 'Far bank'}),
  ).toBeOnTheScreen();
});

test('a level below the usual one is stored as a negative offset', async () => {
  await openEditor();
  await fillField('Water level (m)', '0,35');
  await press('Below usual', 'radio');
  await press('Save');
  expect((await readScan()).levelOffsetM).toBe(-0.35);
});

test('a typed level of 0 is kept apart from no level', async () => {
  await openEditor();
  await fillField('Water level (m)', '0');
  await press('Save');
  expect(await screen.findByText('Usual (entered by you)')).toBeOnTheScreen();
});

test('switching back to the automatic level clears the typed one', async () => {
  await openEditor();
  await fillField('Water level (m)', '0.3');
  await press('Save');
  await press('Edit');
  await press(/^Find the level automatically/, 'switch');
  await press('Save');
  expect(await readScan()).toMatchObject({
    isLevelTyped: false,
    levelOffsetM: 0,
  });
});

test('a level over the limit shows its error', async () => {
  await openEditor();
  await fillField('Water level (m)', '51');
  expect(
    screen.getByText(/^Enter a level between 0 and 50\sm\.$/),
  ).toBeOnTheScreen();
});

test('a scan can move to a new water', async () => {
  await openEditor();
  await press('Water');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  await press('Save');
  await press('Save');
  const [water] = await app.services.records.waters.list();
  expect(water.name).toBe('Mill Pond');
  expect((await readScan()).waterId).toBe(water.id);
});

test('a deleted scan leaves the list and the storage', async () => {
  await press('Bar line');
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText('1 scan')).toBeOnTheScreen();
  await expect(app.services.scanLibrary.open(scan)).rejects.toThrow();
});

test('picking two scans opens their comparison', async () => {
  await press('Compare');
  await press('Bar line', 'checkbox');
  await press('Margins', 'checkbox');
  expect(await screen.findByText('Average difference')).toBeOnTheScreen();
});

test('a second tap deselects a scan', async () => {
  await press('Compare');
  await press('Bar line', 'checkbox');
  await press('Bar line', 'checkbox');
  expect(screen.getByRole('checkbox', {name: 'Bar line'})).not.toBeChecked();
});
