import {routeFirmwareRequests} from '../../dev/browser/routeFirmwareRequests';
import {testInPreview} from './testInPreview';

testInPreview(
  'installs the update on Retry after a corrupt image',
  async preview => {
    const server = await routeFirmwareRequests(preview);
    await preview.evaluate(({connectDevice}) => connectDevice('basicBoat'));
    await preview.press('Details of BB-1');
    await preview.press('Check for update');

    server.setMode('corrupt');
    await preview.press('Install');
    await preview.waitForText('The update file is damaged');

    server.setMode('matching');
    await preview.press('Retry');
    await preview.waitForText('Update installed');
    await preview.press('Back to device');
    await preview.waitForText('1.10.0');
  },
);
