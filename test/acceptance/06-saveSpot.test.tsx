import {screen} from '@testing-library/react-native';

import {openMap} from '../components/map/mapDriver';
import {connectDevice} from '../support/connectDevice';
import {advanceTime} from '../support/fakeTimers';
import {fillField, openTab, press, renderApp} from '../support/renderApp';

test('a spot saved on Live appears in Records and on the Map', async () => {
  const app = await renderApp();
  await connectDevice(app, 'fullBoat');
  await openTab('Live');
  await advanceTime(1000);

  await press(/^Save spot/);
  await fillField('Name', 'Reed bed');
  await press('Save');

  await openTab('Records');
  expect(await screen.findByRole('button', {name: /^Reed bed/})).toBeTruthy();

  await openMap();
  expect(
    screen.getByRole('button', {name: /^Reed bed, [\d.]+ m deep$/}),
  ).toBeTruthy();
});
