import {screen} from '@testing-library/react-native';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {
  fillField,
  press,
  runInApp,
  setWindowSize,
} from '../../support/renderApp';
import {openLive} from './liveHelpers';

async function openLiveWithSonar(sonarName = 'wifiSonar') {
  const app = await openLive('fullBoat');
  app.device.sonar.stop();
  const sonar = await connectDevice(app, sonarName);
  await advanceTime(1000);
  return {...app, sonar};
}

describe('the status strip in portrait', () => {
  it('shows the sonar’s battery', async () => {
    const {simulation} = await openLiveWithSonar();
    simulation.devices.wifiSonar.setBattery([4], [63]);
    await advanceTime(1100);
    expect(screen.getByText('63%')).toBeOnTheScreen();
  });

  it('shows the sonar’s satellites', async () => {
    await openLiveWithSonar('deeperSonar');
    expect(
      screen.getByLabelText('Deeper: GPS fix, satellites: 11'),
    ).toBeOnTheScreen();
  });

  it('shows that the sonar’s chosen position source has no fix', async () => {
    const {services, sonar, phone} = await openLiveWithSonar();
    phone.position = null;
    await runInApp(() =>
      services.connections.updateDevice(sonar.id, {positionSource: 'phone'}),
    );
    expect(screen.getByLabelText('WS-1: no GPS fix')).toBeOnTheScreen();
  });
});

describe('Save spot', () => {
  it('starts with the position of the boat on its own panel', async () => {
    await openLiveWithSonar();
    await press('Sonar Mode', 'switch');
    await press('Save spot here');
    expect(screen.getByRole('radio', {name: /^Boat position/})).toBeChecked();
  });

  it('saves the other position when it is chosen', async () => {
    const {services} = await openLiveWithSonar();
    await press('Save spot');
    await fillField('Name', 'Margin');
    await press(/^Boat position/, 'radio');
    await press('Save');
    const [spot] = await services.records.spots.list();
    expect(spot).toMatchObject({name: 'Margin', depthM: null});
    expect(getDistanceM(spot, LANDMARKS.launch)).toBeLessThan(1);
  });
});

it('gives the sonar panel a small phone’s whole screen while the boat’s link is down', async () => {
  const {device} = await openLiveWithSonar();
  await setWindowSize({width: 360, height: 640});
  expect(screen.getByLabelText('Joystick')).toBeOnTheScreen();
  await runInApp(() => device.disconnect());
  expect(screen.queryByLabelText('Joystick')).toBeNull();
});
