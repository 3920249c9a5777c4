import assert from 'node:assert/strict';

import {type PreviewPage, VIEWPORTS} from '../../dev/browser/PreviewPage';
import {testInPreview} from './testInPreview';

async function assertHalfHeight(preview: PreviewPage) {
  const bounds = await preview.getByRole('img', 'Sonar picture').boundingBox();
  const height = bounds?.height ?? 0;
  assert.ok(height >= VIEWPORTS.phone.height / 2, `height is ${height} dp`);
}

testInPreview(
  'the echogram has half of the screen with rods and two devices, also during a mission',
  async preview => {
    await preview.evaluate(async ({loadSampleData, connectDevice}) => {
      await loadSampleData();
      await connectDevice('fullBoat');
      await connectDevice('wifiSonar');
    });
    await preview.openTab('Live');
    await preview.getByRole('button', 'Fish on rod 3').waitFor();
    await assertHalfHeight(preview);

    await preview.hold('Bait rod 3');
    await preview.press('Send');
    await preview.getByRole('button', 'Pause autopilot').waitFor();
    await preview.openTab('Live');
    await preview.getByRole('slider', 'Joystick').waitFor();
    await assertHalfHeight(preview);
  },
);
