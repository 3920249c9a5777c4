import assert from 'node:assert/strict';

import {getContourLabels, tapMap} from '../../dev/browser/mapActions';
import type {PreviewPage} from '../../dev/browser/PreviewPage';
import {LANDMARKS} from '../../dev/simulators/lake/lake';
import {getDistanceM} from '../../models/geometry';
import {finishMission} from './finishMission';
import {testInPreview} from './testInPreview';

const SPOT_NAME = 'Behind the island';

async function dragApproachPoint(preview: PreviewPage) {
  const {mouse} = preview.page;
  const handle = preview.getByRole('img', 'Approach point');
  // The tap does nothing, but waits for the camera.
  await tapMap(preview, handle, {x: 0, y: 80});
  const {x, y, width, height} = await handle.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 - 20, y + height / 2 - 30, {steps: 8});
  await mouse.up();
  await preview.waitForText('Approach point');
}

testInPreview(
  'drag an approach point, lose GPS and the link, bait behind the island, return without storage',
  async preview => {
    await preview.evaluate(
      async ({loadSampleData, connectDevice, services}) => {
        await loadSampleData();
        // A map that is still growing would move the camera under the first tap.
        await services.depthMaps.load(
          services.currentWater.store.getState().waterId,
        );
        await connectDevice('fullBoat');
      },
    );
    await preview.openTab('Map');
    await getContourLabels(preview).first().waitFor();
    await tapMap(preview, preview.getByRole('button', new RegExp(SPOT_NAME)));
    await preview.press('Send boat');
    await dragApproachPoint(preview);
    await preview.press('Both', 'radio');

    await preview.setFailure('gpsLoss', true);
    await preview.waitForText('The boat has no GPS fix yet.');
    await preview.setFailure('gpsLoss', false);
    await preview.setFailure('signalLoss', true);
    await preview.waitForText('Connect a boat first.');
    await preview.setFailure('signalLoss', false);
    await preview.press('Send');
    await finishMission(preview);

    const readBoat = () =>
      preview.evaluate(async ({services, simulation}, search) => {
        const {physics, releaseCounts} = simulation.devices.fullBoat.boat;
        const [spot] = await services.records.spots.list({search});
        return {position: physics.position, releaseCounts, spot};
      }, SPOT_NAME);
    const {position, releaseCounts, spot} = await readBoat();
    assert.ok(getDistanceM(position, spot) < 3);
    assert.deepEqual(releaseCounts, [1, 1]);
    assert.notEqual(spot.approachPosition, null);

    await preview.evaluate(({services: {charts, depthMaps}}) => {
      depthMaps.loadDepthGrid = () => Promise.reject(new Error('I/O error'));
      charts.reload();
    });
    await preview.openTab('Live');
    await preview.press('Return to Home');
    await finishMission(preview);
    assert.ok(getDistanceM((await readBoat()).position, LANDMARKS.launch) < 3);
  },
);
