import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '../../../support/fakeTimers';
import {press, runInApp, waitForText} from '../../../support/renderApp';
import {openBoatCheck} from './boatCheckHelpers';

/** As the first release stored them. */
const CHANNELS_WITHOUT_TRAVELS = {hopperServos: [9, 10], lightRelay: null};

async function openHopper(setup = {}) {
  const app = await openBoatCheck(setup, {
    settings: {outputChannels: CHANNELS_WITHOUT_TRAVELS},
  });
  await press('Hopper 1');
  return {...app, getPulseUs: () => app.rover.outputs.servoPulsesUs[8]};
}

function moveSlider(name, pulseUs) {
  return runInApp(() =>
    fireEvent(screen.getByLabelText(name), 'slidingComplete', pulseUs),
  );
}

it('tests a set-up without travels at the default position', async () => {
  const {getPulseUs} = await openHopper();

  await press('Test');
  await advanceTime(1000);

  expect(getPulseUs()).toBe(1900);
});

it('tests unsaved positions for the chosen duration', async () => {
  const {getPulseUs} = await openHopper();
  await moveSlider('Open', 1100);
  await moveSlider('Closed', 1800);
  await press('Stays open for: more');

  await press('Test');

  await advanceTime(2600);
  expect(getPulseUs()).toBe(1100);
  await advanceTime(1500);
  expect(getPulseUs()).toBe(1800);
});

it('releases bait with the saved positions', async () => {
  const {getPulseUs, services} = await openHopper();
  await moveSlider('Open', 2100);
  await press('Closed: less');
  await press('Save');
  await advanceTime(1000);

  await runInApp(() => services.boatControls.releaseHopper(0));

  expect(getPulseUs()).toBe(2100);
  await advanceTime(3000);
  expect(getPulseUs()).toBe(1480);
});

it('keeps the positions when the outputs change', async () => {
  const {getSavedDevice} = await openHopper();
  await moveSlider('Open', 2100);
  await press('Save');

  await press('Set outputs');
  await press('Higher output for Lights');
  await press('Save');

  const {hopperTravels} = (await getSavedDevice()).outputChannels;
  expect(hopperTravels.map(travel => travel.openPulseUs)).toEqual([2100, 1900]);
});

it('cannot save positions that are almost equal', async () => {
  await openHopper();

  await moveSlider('Closed', 1860);

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('says why the boat refuses a test', async () => {
  const {getPulseUs} = await openHopper({parameters: {SERVO9_FUNCTION: 70}});

  await press('Test');

  await waitForText(/^This hopper cannot open/);
  expect(getPulseUs()).toBe(0);
});

it('keeps its input when the link drops', async () => {
  const {simulation} = await openHopper();
  await moveSlider('Open', 2100);

  simulation.setFailure('signalLoss', true);

  await waitForText('Connect the boat to test the hopper.');
  expect(screen.getByText('130°')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Test'})).toBeDisabled();
});

it('asks before it discards a change', async () => {
  await openHopper();
  await press('Open: more');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
