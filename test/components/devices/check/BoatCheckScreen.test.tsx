import {screen} from '@testing-library/react-native';

import {LANDMARKS} from '../../../../dev/simulators/lake/lake';
import {advanceTime} from '../../../support/fakeTimers';
import {RELOCATION_MS} from '../../../support/fixDurations';
import {
  fillField,
  press,
  renderApp,
  runInApp,
  waitForText,
} from '../../../support/renderApp';
import {
  connectRover,
  FACTORY,
  MONITOR_OFF,
  openBoatCheck,
  pressCorrect,
  VOLTAGE_ONLY,
} from './boatCheckHelpers';

const RUNAWAY = 'The boat could run away';
const RETURN_PROMISE = 'The boat retraces its way, or stops if it cannot';

function dropMessages(boat, droppedName) {
  boat.shouldDropMessage = ({name}) => name === droppedName;
}

describe('the report', () => {
  it('lists what blocks driving first', async () => {
    await openBoatCheck(FACTORY);

    const texts = screen
      .getAllByText(
        /^(Not ready to drive|The boat could run away|Trips would be cut short|It is set up as a car)$/,
      )
      .map(element => element.props.children);

    expect(texts).toEqual([
      'Not ready to drive',
      RUNAWAY,
      'Trips would be cut short',
      'It is set up as a car',
    ]);
  });

  it('passes a boat whose settings are right', async () => {
    await openBoatCheck();

    expect(screen.getByText('All good')).toBeOnTheScreen();
    expect(screen.getByText(RETURN_PROMISE)).toBeOnTheScreen();
  });

  it('promises no return from a boat that is set to stop', async () => {
    await openBoatCheck({parameters: {FS_ACTION: 2}});

    expect(screen.getByText('Almost there')).toBeOnTheScreen();
    expect(screen.queryByText(RETURN_PROMISE)).toBeNull();
  });

  it('shows the satellites and the accuracy', async () => {
    await openBoatCheck();

    expect(screen.getByText('14')).toBeOnTheScreen();
    expect(screen.getByText('±0.8 m')).toBeOnTheScreen();
  });

  it('gives no verdict while the parameters are unread', async () => {
    await openBoatCheck(FACTORY, {
      prepareBoat: boat => dropMessages(boat, 'PARAM_VALUE'),
    });

    expect(screen.getByText('Checking the boat…')).toBeOnTheScreen();
    await waitForText('The settings could not be read', 16_000);
  });

  it('appears when the parameters arrive late', async () => {
    const {boat} = await openBoatCheck(FACTORY, {
      prepareBoat: device => dropMessages(device, 'PARAM_VALUE'),
    });

    dropMessages(boat, null);

    await waitForText(RUNAWAY, 20_000);
  });

  it('is withdrawn without a link', async () => {
    const {simulation} = await openBoatCheck(FACTORY);

    simulation.setFailure('signalLoss', true);

    await waitForText('Not checked');
    expect(screen.queryByText(RUNAWAY)).toBeNull();
  });

  it('connects a disconnected boat', async () => {
    const {services} = await openBoatCheck(FACTORY);
    await runInApp(() => services.connections.disconnect('boat'));

    await press('Connect');

    await waitForText(RUNAWAY);
  });

  it('marks a problem that needs work on the boat', async () => {
    await openBoatCheck(
      {},
      {prepareBoat: ({rover}) => (rover.rangefinder.isSilent = true)},
    );

    await waitForText('The echo sounder is silent', 20_000);
    expect(screen.getByText('Check on the boat')).toBeOnTheScreen();
  });

  it("is the next step on the connect flow's last page", async () => {
    const {simulation} = await renderApp();
    simulation.devices.ardupilotBoat.rover.configure(FACTORY);
    await press('Connect a device');
    await press('ArduPilot boat');
    await press('Connect');
    await waitForText('Not ready to drive');

    await press('Check the boat');

    expect(screen.getByText(RUNAWAY)).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  it('makes a factory boat safe on one tap', async () => {
    const {rover} = await openBoatCheck(FACTORY);

    await pressCorrect();

    await waitForText('Corrected');
    expect(rover.parameters.getActive('FS_GCS_ENABLE')).toBe(1);
    expect(screen.queryByText(RUNAWAY)).toBeNull();
  });

  it('follows the boat through a reboot', async () => {
    const {rover} = await openBoatCheck(MONITOR_OFF);

    await pressCorrect();
    await advanceTime(2000);
    expect(screen.getByText('Waiting for it to reconnect')).toBeOnTheScreen();
    expect(screen.queryByText('Corrected')).toBeNull();

    await waitForText('Corrected', 30_000);
    expect(rover.rebootCount).toBe(1);
    expect(rover.parameters.getActive('BATT_MONITOR')).not.toBe(0);
  });

  it('is unconfirmed when the boat does not return from its reboot', async () => {
    const {simulation} = await openBoatCheck(MONITOR_OFF);
    await pressCorrect();
    await advanceTime(2000);

    simulation.setFailure('signalLoss', true);
    await advanceTime(60_000);

    await waitForText('The correction is not confirmed');
  });

  it('does not reboot a boat that is out on the lake', async () => {
    const {rover} = await openBoatCheck(MONITOR_OFF);
    rover.physics.position = LANDMARKS.gravelBar;
    await advanceTime(RELOCATION_MS);

    await pressCorrect();

    await waitForText('The boat has not restarted');
    await waitForText('Restart needed');
    expect(rover.rebootCount).toBe(0);
  });

  it('is refused by a boat that keeps its old values', async () => {
    const {rover} = await openBoatCheck(FACTORY);
    jest.spyOn(rover.parameters, 'writeFromLink').mockImplementation(() => {});

    await pressCorrect();

    await waitForText('The boat did not accept everything', 30_000);
    expect(screen.getByText(RUNAWAY)).toBeOnTheScreen();
  });

  it('can be repeated after the link was lost midway', async () => {
    const {boat, rover, simulation} = await openBoatCheck(FACTORY);
    let writeCount = 0;
    boat.shouldDropMessage = ({name}) => {
      if (name === 'PARAM_SET' && ++writeCount === 2) {
        simulation.setFailure('signalLoss', true);
      }
      return false;
    };
    await pressCorrect();
    await waitForText('The correction was interrupted');

    simulation.setFailure('signalLoss', false);
    await waitForText(/^Correct \d+ problems?$/, 20_000);
    await pressCorrect();

    await waitForText('Corrected');
    expect(rover.parameters.getActive('FS_ACTION')).toBe(4);
  });
});

describe('the battery', () => {
  it('gets a percentage from its pack type', async () => {
    const {services} = await openBoatCheck(VOLTAGE_ONLY);
    await runInApp(() => services.boatControls.setArmed(true));
    expect(screen.getByText('Not ready for trips')).toBeOnTheScreen();

    await press('Choose battery type');
    await press('Lead-acid 12 V', 'radio');
    await advanceTime(1500);

    expect(screen.queryByText('Not ready for trips')).toBeNull();
    expect(services.missions.getBlocker('route')).toBeNull();
  });

  it('cannot be given a type that does not fit its voltage', async () => {
    await openBoatCheck(VOLTAGE_ONLY);

    await press('Choose battery type');

    expect(screen.getByRole('radio', {name: 'Lead-acid 6 V'})).toBeDisabled();
  });

  it('blocks trips after a change to a pack of a higher voltage', async () => {
    const {rover, services} = await openBoatCheck(VOLTAGE_ONLY, {
      settings: {packType: 'lithium3S'},
    });
    await runInApp(() => services.boatControls.setArmed(true));

    rover.batteryV = [13.6, 0];

    await waitForText('The battery type does not fit');
    expect(services.missions.getBlocker('route')).toBe('voltageOnly');
  });

  it('has its type in Device Detail', async () => {
    const {openDetail} = await connectRover(VOLTAGE_ONLY);
    await openDetail();

    await press('Battery type');
    await press('Li-ion or LiPo 11.1 V (3S)', 'radio');

    expect(screen.getByText('93%')).toBeOnTheScreen();
  });

  it('passes its capacity on to the boat', async () => {
    const {rover} = await openBoatCheck(FACTORY);
    await press('Enter battery size');
    await fillField('Capacity (mAh)', '20000');
    await press('Save');
    await advanceTime(1500);

    await pressCorrect();

    await waitForText('Corrected');
    expect(rover.parameters.getActive('BATT_CAPACITY')).toBe(20_000);
  });

  it('refuses a capacity typed in Ah', async () => {
    const {getSavedDevice} = await openBoatCheck(FACTORY);

    await press('Enter battery size');
    await fillField('Capacity (mAh)', '10');
    await press('Save');

    expect(screen.getByText(/^Enter 500 to 200000/)).toBeOnTheScreen();
    expect((await getSavedDevice()).packCapacityMah).toBeUndefined();
  });
});
