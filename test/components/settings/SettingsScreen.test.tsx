import {screen} from '@testing-library/react-native';

import {createSpot} from '../../support/createRecord';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';

test('the depth unit applies to Records', async () => {
  const {services} = await renderApp();
  await runInApp(() => createSpot(services.records, {depthM: 10}));
  await openTab('Settings');
  await press('ft', 'radio');
  await openTab('Records');
  expect(screen.getByText('32.8 ft')).toBeOnTheScreen();
});

test('a setting survives a restart', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await press('Sonar Mode', 'switch');
  await app.restart();
  await openTab('Settings');
  expect(screen.getByRole('switch', {name: 'Sonar Mode'})).not.toBeChecked();
});

test('About shows the version', async () => {
  const {adapters} = await renderApp();
  await openTab('Settings');
  await press('About Leadline');
  expect(
    screen.getByText(`Version ${adapters.config.appVersion}`),
  ).toBeOnTheScreen();
});

test('About shares the diagnostic log', async () => {
  const {phone} = await renderApp();
  await openTab('Settings');
  await press('About Leadline');
  await press(/^Share diagnostic log/);
  expect(Buffer.from(phone.sharedFiles[0].bytes).toString()).toMatch(
    /Leadline [\d.]+ started/,
  );
});
