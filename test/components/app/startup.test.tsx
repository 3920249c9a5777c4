import {render, screen} from '@testing-library/react-native';

import {App} from '../../../App';
import {SettingsService} from '../../../services/core/SettingsService';
import {DATABASE_NAME} from '../../../services/database/openDatabase';
import {ServiceHost} from '../../../services/ServiceHost';
import {THEMES} from '../../../stylesheets';
import {createFreshInstall} from '../../support/createTestEnvironment';

async function renderAppOnDatabase(sql, settings = {}) {
  const {adapters} = await createFreshInstall();
  await new SettingsService(adapters).update(settings);
  await (await adapters.sqlite.open(DATABASE_NAME)).execute(sql);
  // The app logs the cause of a failed start-up.
  console.error.mockImplementation(() => undefined);
  render(<App host={new ServiceHost(adapters)} />);
}

test('a database from a newer version asks for an update', async () => {
  await renderAppOnDatabase('PRAGMA user_version = 999');
  expect(
    await screen.findByText(/saved by a newer Leadline/, {}, {timeout: 30_000}),
  ).toBeOnTheScreen();
});

test('a failed migration says that nothing was changed', async () => {
  await renderAppOnDatabase('CREATE TABLE scans (conflicting TEXT)');
  expect(
    await screen.findByText(/^Nothing was changed/, {}, {timeout: 30_000}),
  ).toBeOnTheScreen();
});

test('the cause of a failed start-up is logged', async () => {
  await renderAppOnDatabase('PRAGMA user_version = 999');
  await screen.findByText('Retry', {}, {timeout: 30_000});
  expect(console.error).toHaveBeenCalledWith(
    'createServices failed:',
    expect.objectContaining({failure: 'newerVersion'}),
  );
});

test('a failed start-up keeps the night theme', async () => {
  await renderAppOnDatabase('PRAGMA user_version = 999', {theme: 'night'});
  expect(
    await screen.findByText(/saved by a newer Leadline/, {}, {timeout: 30_000}),
  ).toHaveStyle({color: THEMES.night.colors.secondaryText});
});
