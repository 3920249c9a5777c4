import {screen} from '@testing-library/react-native';

import {createSpot} from '../../support/createRecord';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';

const GPX_ROW = 'Spots and routes (GPX)';

let app;

beforeEach(async () => {
  app = await renderApp();
  await runInApp(() => createSpot(app.services.records));
  await openTab('Records');
  await press('Export');
});

test('choosing a format shares the file', async () => {
  await press(GPX_ROW);
  const [{name, bytes}] = app.phone.sharedFiles;
  expect(name).toBe('Leadline.gpx');
  expect(new TextDecoder().decode(bytes)).toContain('<name>Reed bed</name>');
});

test('the sheet closes after sharing', async () => {
  await press(GPX_ROW);
  expect(screen.queryByText(GPX_ROW)).toBeNull();
});

test('a format with nothing to export is disabled and says why', async () => {
  expect(
    await screen.findByRole('button', {name: 'Depth readings (CSV)'}),
  ).toBeDisabled();
  expect(
    screen.getByText('There is no finished scan with depths to export'),
  ).toBeOnTheScreen();
});

test('a full disk is reported in the sheet', async () => {
  app.files.isDiskFull = true;
  await press(GPX_ROW);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
