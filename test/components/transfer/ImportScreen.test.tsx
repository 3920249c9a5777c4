import {screen} from '@testing-library/react-native';

import {
  createBowlCsv,
  createGpx,
  createZigzagRoute,
  toBytes,
} from '../../services/transfer/support';
import {fillField, press, renderApp, runInApp} from '../../support/renderApp';
import {openSettingsRow, pauseFileMethod, setPickedFile} from './support';

const GPX = createGpx(`
  <wpt lat="52" lon="13"><name>Gravel bar</name></wpt>
  ${createZigzagRoute(30)}
  <trk><name>Walk</name><trkseg><trkpt lat="52" lon="13"/></trkseg></trk>`);

let app;
let records;

beforeEach(async () => {
  app = await renderApp();
  records = app.services.records;
  await openSettingsRow('Import spots or depths');
});

async function chooseFile(name, content, button = 'Choose a file') {
  setPickedFile(app, name, content);
  await press(button);
}

test('cancelling the picker leaves the introduction', async () => {
  await press('Choose a file');
  expect(screen.getByText('Bring your spots and depths')).toBeOnTheScreen();
});

test('the preview shows what was found', async () => {
  await chooseFile('plotter.gpx', GPX);
  expect(screen.getByLabelText('Spot: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Route: 1')).toBeOnTheScreen();
});

test('the preview shows what is left out and why', async () => {
  await chooseFile('plotter.gpx', GPX);
  expect(screen.getByText('1 track without depths')).toBeOnTheScreen();
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

test('imported spots appear in Records', async () => {
  await chooseFile('plotter.gpx', GPX);
  await press('Import');
  await press('Show in Records');
  expect(await screen.findByText('Gravel bar')).toBeOnTheScreen();
});

test.each([
  ['Split', 'Added: 1 spot, 2 routes'],
  ['Simplify', 'Added: 1 spot, 1 route'],
])('a long route follows the choice %s', async (choice, expectedText) => {
  await chooseFile('plotter.gpx', GPX);
  await press(choice, 'radio');
  await press('Import');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a second import of a file offers nothing to add', async () => {
  await chooseFile('plotter.gpx', GPX);
  await press('Import');
  await press('Import another file');
  expect(screen.getByText(/nothing new in this file/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
});

test('soundings go to a new water with the typed name', async () => {
  await chooseFile('scan.csv', createBowlCsv(5));
  await fillField('Name of the water', 'Mill pond');
  await press('Import');
  const [water] = await records.waters.list();
  expect(water.name).toBe('Mill pond');
  expect(await records.scans.list()).toMatchObject([{waterId: water.id}]);
});

test('an empty water name is explained and prevents the import', async () => {
  await chooseFile('scan.csv', createBowlCsv(5));
  await fillField('Name of the water', ' ');
  expect(
    screen.getByText('Enter a name of up to 40 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

test('soundings go to a water chosen from the list', async () => {
  const water = await runInApp(() =>
    records.waters.create('Far lake', {lat: 48, lon: 9}),
  );
  await chooseFile('scan.csv', createBowlCsv(5));
  await press('One of your waters', 'radio');
  await press('Far lake', 'radio');
  await press('Import');
  expect(await records.scans.list()).toMatchObject([{waterId: water.id}]);
});

test('choosing feet updates the depths of a file that names no unit', async () => {
  await chooseFile('scan.csv', createBowlCsv(5, 'lat,lon,depth'));
  expect(screen.getByLabelText('Depth: 1.0–5.0 m')).toBeOnTheScreen();
  await press('Feet', 'radio');
  expect(screen.getByLabelText('Depth: 0.3–1.5 m')).toBeOnTheScreen();
});

test('a refused file names the cause', async () => {
  await chooseFile('scan.csv', 'lat,lon,height\n52,13,2');
  expect(screen.getByText(/The table has no depth column/)).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  await chooseFile('scan.csv', 'lat,lon,height\n52,13,2');
  await chooseFile('scan.csv', createBowlCsv(5), 'Choose another file');
  expect(screen.getByLabelText('Depth readings: 25')).toBeOnTheScreen();
});

test('cancel during the import returns to the preview and adds nothing', async () => {
  await chooseFile('scan.csv', createBowlCsv(50));
  const resume = pauseFileMethod(app, 'append');
  await press('Import');
  expect(
    screen.getByRole('progressbar', {name: 'Importing…'}),
  ).toBeOnTheScreen();
  await press('Cancel');
  await runInApp(resume);
  expect(screen.getByRole('button', {name: 'Import'})).toBeEnabled();
  expect(await records.scans.count()).toBe(0);
});

test('a full disk is reported', async () => {
  await chooseFile('scan.csv', createBowlCsv(5));
  app.files.isDiskFull = true;
  await press('Import');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('an import can be retried after a full disk', async () => {
  await chooseFile('scan.csv', createBowlCsv(5));
  app.files.isDiskFull = true;
  await press('Import');
  app.files.isDiskFull = false;
  await press('Import');
  expect(
    screen.getByText('Added: 1 scan, 25 depth readings'),
  ).toBeOnTheScreen();
});

describe('the preview keeps its choices', () => {
  beforeEach(async () => {
    await chooseFile('Mill pond.csv', createBowlCsv(4));
    await fillField('Name of the water', 'Top lake');
  });

  test('when the picker of Change file is cancelled', async () => {
    app.phone.pickFile = async () => null;
    await press('Change file');
    expect(screen.getByDisplayValue('Top lake')).toBeVisible();
  });

  test('when reading the other file is cancelled', async () => {
    const resume = pauseFileMethod(app, 'read');
    await chooseFile('plotter.gpx', GPX, 'Change file');
    await press('Cancel');
    await runInApp(resume);
    expect(screen.getByDisplayValue('Top lake')).toBeVisible();
  });
});

test('a refused file among several is listed with its advice', async () => {
  app.phone.pickFile = async () => [
    {name: 'plotter.gpx', bytes: toBytes(GPX)},
    {name: 'USERDATA.ADM', bytes: new Uint8Array(64)},
  ];
  await press('Choose a file');
  expect(screen.getByText('USERDATA.ADM')).toBeOnTheScreen();
  expect(screen.getByText(/Garmin ADM.*GPX/)).toBeOnTheScreen();
});

test('a file that another app opens is previewed', async () => {
  await runInApp(() =>
    app.phone.openFile({name: 'mail.gpx', bytes: toBytes(GPX)}),
  );
  expect(await screen.findByText('mail.gpx')).toBeOnTheScreen();
});
