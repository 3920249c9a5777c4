import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {fillField, press, renderApp, runInApp} from '../../support/renderApp';

async function openDetail(deviceName) {
  const app = await renderApp();
  const {id, name} = await connectDevice(app, deviceName);
  await press(`Details of ${name}`);
  return {...app, getSavedDevice: () => app.services.records.devices.get(id)};
}

it('renames the device', async () => {
  const {getSavedDevice} = await openDetail('fullBoat');

  await press('Rename');
  await fillField('Name', 'Heron');
  await press('Save');

  expect(screen.getByRole('header', {name: 'Heron'})).toBeOnTheScreen();
  expect((await getSavedDevice()).name).toBe('Heron');
});

it('shows what was last read after Disconnect', async () => {
  await openDetail('fullBoat');

  await press('Disconnect');

  for (const text of ['Not connected', '1.9.2', 'L 90%', 'R 86%']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("sets a sonar's position source", async () => {
  const {getSavedDevice} = await openDetail('wifiSonar');

  await press('The bait boat', 'radio');

  expect((await getSavedDevice()).positionSource).toBe('boat');
});

it('does not choose the phone as the source without the location permission', async () => {
  const {getSavedDevice, simulation} = await openDetail('wifiSonar');
  simulation.setFailure('permissionDenied', true);

  await press('This phone', 'radio');

  expect(screen.getByText(/^Allow location/)).toBeOnTheScreen();
  expect((await getSavedDevice()).positionSource).toBe('own');
});

it('stores a transducer offset typed in feet as metres', async () => {
  const {getSavedDevice, services} = await openDetail('wifiSonar');
  await runInApp(() => services.settings.update({depthUnit: 'ft'}));

  await press('Transducer offset');
  await fillField('Depth below the surface (ft)', '1,5');
  await press('Save');

  expect((await getSavedDevice()).transducerOffsetM).toBeCloseTo(0.457, 3);
});

it('refuses a transducer offset over 5 m', async () => {
  const {getSavedDevice} = await openDetail('wifiSonar');

  await press('Transducer offset');
  await fillField('Depth below the surface (m)', '25');
  await press('Save');

  expect(screen.getByText('Enter a depth from 0 to 5.0 m.')).toBeOnTheScreen();
  expect((await getSavedDevice()).transducerOffsetM).toBe(0);
});

it("stores a boat's minimum depth", async () => {
  const {getSavedDevice} = await openDetail('fullBoat');

  await press('Minimum depth');
  await fillField('Minimum depth (m)', '0.8');
  await press('Save');

  expect((await getSavedDevice()).minDepthM).toBe(0.8);
});

it('forgets the device and keeps its scans', async () => {
  const {services} = await openDetail('fullBoat');
  await advanceTime(500);
  await runInApp(() => services.recorder.start());
  await advanceTime(2000);
  await runInApp(() => services.recorder.stop());

  await press('Forget device');
  await press('Forget');

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  expect(await services.records.scans.count()).toBe(1);
});

describe('output channels', () => {
  it('give the boat its hoppers and lights', async () => {
    const {getSavedDevice} = await openDetail('ardupilotBoat');

    await press('Set outputs');
    await press('2', 'radio');
    await press('Higher output for Lights');
    await press('Save');
    await advanceTime(2000);

    expect(await getSavedDevice()).toMatchObject({
      outputChannels: {hopperServos: [9, 10], lightRelay: 0},
      hopperCount: 2,
      capabilities: expect.arrayContaining(['lights']),
    });
  });

  it('cannot put two hoppers on one servo', async () => {
    await openDetail('ardupilotBoat');

    await press('Set outputs');
    await press('2', 'radio');
    await press('Higher output for Hopper 1');

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});

it.each([
  ['deeperSonar', /maker’s app/],
  ['ardupilotBoat', /Mission Planner/],
])('says where %s gets its updates', async (deviceName, expected) => {
  await openDetail(deviceName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Check for update')).toBeNull();
});
