import assert from 'node:assert/strict';

import {VIEWPORTS} from '../../dev/browser/PreviewPage';
import {routeFirmwareRequests} from '../../dev/browser/routeFirmwareRequests';
import {ACTIVATION_CODES} from '../../dev/simulators/activationCodes';
import {MAX_NAME_LENGTH} from '../../models/spot';
import {testInPreview} from './testInPreview';

testInPreview(
  'a simulated device keeps its activation and firmware over a reload',
  async preview => {
    await routeFirmwareRequests(preview);
    await preview.evaluate(async ({connectDevice, services}, code) => {
      await connectDevice('lockedBoat');
      await services.connections.send('boat', {type: 'activate', code});
    }, ACTIVATION_CODES.autopilot);
    await preview.press('Details of BB-2 Lite');
    await preview.press('Check for update');
    await preview.press('Install');
    await preview.waitForText('Update installed');

    await preview.reload();

    const info = await preview.evaluate(
      ({simulation}) => simulation.devices.lockedBoat.info,
    );
    assert.equal(info.entitlements.autopilot, 'active');
    assert.equal(info.firmware, '1.10.0');
  },
);

testInPreview(
  'a long name without spaces leaves Rename on the screen',
  async preview => {
    const name = 'W'.repeat(MAX_NAME_LENGTH);
    await preview.evaluate(({connectDevice}) => connectDevice('basicBoat'));
    await preview.press('Details of BB-1');
    await preview.press('Rename');
    await preview.fillField('Name', name);
    await preview.press('Save');
    await preview.getByRole('heading', name).waitFor();

    const box = await preview.getByRole('button', 'Rename').boundingBox();
    assert.ok(box && box.x + box.width <= VIEWPORTS.phone.width);
  },
);
