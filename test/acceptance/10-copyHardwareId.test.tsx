import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {press, renderApp} from '../support/renderApp';

it("copies a sonar's hardware ID and shows the toast", async () => {
  const app = await renderApp();
  await connectDevice(app, 'wifiSonar');

  await press('Details of WS-1');
  await press('Copy hardware ID');

  expect(app.phone.clipboardText).toBe(
    app.simulation.devices.wifiSonar.info.id,
  );
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
