import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {
  fillField,
  press,
  renderApp,
  runInApp,
  waitForText,
} from '../../support/renderApp';
import {sendBoatNorth} from '../autopilot/openTrip';

let app;

beforeEach(async () => {
  app = await renderApp();
  await press('Connect a device');
});

describe('Bluetooth', () => {
  describe('a denied permission', () => {
    beforeEach(async () => {
      app.simulation.setFailure('permissionDenied', true);
      await press('Bluetooth bait boat');
    });

    it('is explained', () => {
      expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
    });

    it('leads to a scan on return from the settings', async () => {
      await press('Open settings');
      app.simulation.setFailure('permissionDenied', false);
      await advanceTime(1000);

      expect(app.phone.openedSettings).toEqual(['app']);
      expect(screen.getByRole('button', {name: 'BB-2'})).toBeOnTheScreen();
    });
  });

  it('says that Bluetooth is off', async () => {
    app.simulation.setFailure('bluetoothOff', true);
    await press('Bluetooth bait boat');

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('offers Help when 15 s find nothing', async () => {
    app.simulation.setFailure('signalLoss', true);
    await press('Bluetooth bait boat');
    await advanceTime(15_000);
    expect(screen.getByText('No boat found')).toBeOnTheScreen();

    await press('Help');
    expect(screen.getByText(/one phone at a time/)).toBeOnTheScreen();
  });

  describe('a declined pairing', () => {
    beforeEach(async () => {
      app.simulation.setFailure('declinedPairing', true);
      await press('Bluetooth bait boat');
      await press('BB-1');
    });

    it('is explained', () => {
      expect(screen.getByText('Pairing did not finish')).toBeOnTheScreen();
    });

    it('connects on Retry', async () => {
      app.simulation.setFailure('declinedPairing', false);
      await press('Retry');
      expect(await screen.findByText('BB-1 is connected')).toBeOnTheScreen();
    });
  });
});

describe('Wi-Fi', () => {
  it('probes the address on return from the Wi-Fi settings', async () => {
    await press('Wi-Fi sonar');
    await press('Open Wi-Fi settings');
    await advanceTime(1000);

    expect(app.phone.openedSettings).toEqual(['wifi']);
    expect(await screen.findByText('WS-1 is connected')).toBeOnTheScreen();
  });

  it('offers Retry and Help when nothing answers', async () => {
    app.simulation.setFailure('signalLoss', true);
    await press('Wi-Fi sonar');
    await press('Connect');
    await advanceTime(15_000);

    expect(screen.getByText('No answer')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Help'})).toBeOnTheScreen();
  });

  it('connects to an edited address, typed with commas', async () => {
    const connect = jest.spyOn(app.adapters.tcp, 'connect');
    await press('Wi-Fi sonar');
    await fillField('IP address', '127,0,0,1');
    await fillField('Port', '9000');
    await press('Connect');

    expect(connect).toHaveBeenCalledWith('127.0.0.1', 9000);
  });

  it("replaces an edited address with the range extender's", async () => {
    await press('Deeper');
    await fillField('IP address', '127.0.0.1');
    await press('Range extender', 'radio');

    expect(screen.getByDisplayValue('192.168.12.1')).toBeOnTheScreen();
  });

  it('keeps an edited address from UDP to TCP', async () => {
    await press('ArduPilot boat');
    await fillField('IP address', '127.0.0.1');
    await press('Wi-Fi (TCP)', 'radio');

    expect(screen.getByDisplayValue('127.0.0.1')).toBeOnTheScreen();
  });

  it("asks before the phone leaves a connected boat's Wi-Fi", async () => {
    await connectDevice(app, 'ardupilotBoat');
    await press('Deeper');
    await press('Open Wi-Fi settings');
    expect(app.phone.openedSettings).toEqual([]);

    await press('Change Wi-Fi');
    expect(app.phone.openedSettings).toEqual(['wifi']);
  });

  it("asks before the phone leaves a lost boat's Wi-Fi", async () => {
    await connectDevice(app, 'ardupilotBoat');
    app.simulation.setFailure('signalLoss', true);
    await advanceTime(3500);
    await press('Deeper');
    await press('Open Wi-Fi settings');

    expect(screen.getByText('Change Wi-Fi network?')).toBeOnTheScreen();
  });

  it('asks which Deeper has answered', async () => {
    await connectDevice(app, 'deeperSonar');
    await press('Deeper');
    await press('Connect');
    await waitForText('Which one is this?');
    await press('Add as a new device');
    await advanceTime(5000);

    expect(await screen.findByText('Deeper 2 is connected')).toBeOnTheScreen();
  });

  it('shows the error beside an invalid port', async () => {
    await press('Wi-Fi sonar');
    await fillField('Port', '70000');
    await press('Connect');

    expect(screen.getByText('Enter 1 to 65535.')).toBeOnTheScreen();
  });

  it('connects nothing after Cancel', async () => {
    app.simulation.setFailure('signalLoss', true);
    await press('Wi-Fi sonar');
    await press('Connect');
    await press('Cancel');
    app.simulation.setFailure('signalLoss', false);
    await advanceTime(10_000);

    expect(app.simulation.devices.wifiSonar.isConnected).toBe(false);
  });

  it.each([
    ['ArduPilot boat', 'boat', 'mavlink'],
    ['Deeper', 'sonar', 'nmea'],
    ['Another echo sounder', 'sonar', 'nmea'],
    ['Kogger', 'sonar', 'kogger'],
  ])('connects %s with its preset', async (title, kind, protocol) => {
    await press(title);
    await press('Connect');
    await advanceTime(5000);

    expect(await screen.findByText(/ is connected$/)).toBeOnTheScreen();
    expect(
      app.services.connections.store.getState()[kind].device.address.protocol,
    ).toBe(protocol);
  });
});

it('disconnects a recording boat when the user confirms Disconnect', async () => {
  await connectDevice(app, 'fullBoat');
  await runInApp(() => app.services.recorder.start());
  await press('Bluetooth bait boat');
  await press('Disconnect');
  await advanceTime(500);

  expect(app.simulation.devices.fullBoat.isConnected).toBe(false);
});

describe('a boat that answers while another has an unconfirmed Stop', () => {
  let firstBoat;

  beforeEach(async () => {
    firstBoat = app.simulation.devices.fullBoat;
    await connectDevice(app, 'fullBoat');
    firstBoat.sonar.stop();
    await advanceTime(ACQUISITION_MS);
    await sendBoatNorth(app, 220);
    await press('ArduPilot boat');
    await press('Disconnect');
    app.simulation.setFailure('bluetoothOff', true);
    await press('Stop');
    await press('Connect');
    await advanceTime(5000);
  });

  it('lets that Stop be delivered after Cancel', async () => {
    await press('Cancel');
    app.simulation.setFailure('bluetoothOff', false);
    await advanceTime(7000);

    expect(firstBoat.boat.autopilot.state).toBe('aborted');
  });

  it('takes the link after Disconnect', async () => {
    await press('Disconnect');

    expect(await screen.findByText(/ is connected$/)).toBeOnTheScreen();
  });
});
