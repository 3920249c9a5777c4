import {ACTIVATION_CODES} from '../../dev/simulators/activationCodes';
import {testInPreview} from './testInPreview';

testInPreview(
  'activates Autopilot, which stays active after a restart',
  async preview => {
    await preview.press('Connect a device');
    await preview.press('Bluetooth bait boat');
    await preview.press('BB-2 Lite');
    await preview.press('Autopilot is locked. Activate it');

    await preview.fillField('Activation code', 'aaaa bbbb cccc dddd');
    await preview.press('Activate');
    await preview.waitForText('That code is not valid for this device.');

    await preview.fillField(
      'Activation code',
      ACTIVATION_CODES.autopilot.toLowerCase(),
    );
    await preview.press('Activate');
    await preview.waitForText('Autopilot is active');
    await preview.press('Done');
    await preview.waitForText('Active');

    await preview.reload();
    await preview.press('Details of BB-2 Lite');
    await preview.waitForText('Active');
    await preview.getByRole('button', 'Sonar is locked. Activate it').waitFor();
  },
);
