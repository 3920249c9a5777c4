import assert from 'node:assert/strict';

import {type PreviewPage, VIEWPORTS} from '../../dev/browser/PreviewPage';
import {finishMission} from './finishMission';
import {testInPreview} from './testInPreview';

function holdRod(preview: PreviewPage) {
  return preview.hold('Bait rod 1');
}

function readReleaseCounts(preview: PreviewPage) {
  return preview.evaluate(
    ({simulation}) => simulation.devices.fullBoat.boat.releaseCounts,
  );
}

testInPreview(
  'bait a rod at night on a small phone, then by one hold while GPS, the link and storage fail',
  async preview => {
    await preview.page.setViewportSize(VIEWPORTS.small);
    await preview.evaluate(
      async ({loadSampleData, connectDevice, services}) => {
        await loadSampleData();
        await services.settings.update({theme: 'night'});
        await connectDevice('fullBoat');
      },
    );
    await preview.openTab('Live');
    await holdRod(preview);
    await preview.press('Send');
    await finishMission(preview);
    // Skipping the way back leaves no time for the browser's database to store the trip.
    await preview.page.waitForFunction(
      () =>
        globalThis.leadlineDev.services.rods.store.getState().rods[0]
          .confirmedPath,
    );
    await preview.openTab('Live');

    await preview.setFailure('gpsLoss', true);
    await preview.page.waitForTimeout(1500);
    await holdRod(preview);
    await preview.waitForText('The boat has no GPS fix yet.');
    await preview.setFailure('gpsLoss', false);
    await preview.page.waitForFunction(
      () => !globalThis.leadlineDev.services.missions.getBlocker('sendBoat'),
    );

    await holdRod(preview);
    await preview.getByRole('button', 'Pause autopilot').waitFor();
    await preview.setFailure('signalLoss', true);
    await preview.waitForText(/^Connection lost/);
    await preview.openTab('Map');
    await holdRod(preview);
    await preview.waitForText('Autopilot is already on. Stop it first.');
    await preview.evaluate(({services: {records}}) => {
      records.transaction = () => Promise.reject(new Error('I/O error'));
    });
    await preview.setFailure('signalLoss', false);
    await Promise.all([
      preview.waitForText(/^The rod’s trip could not be saved/),
      finishMission(preview),
    ]);
    assert.deepEqual(await readReleaseCounts(preview), [2, 0]);
  },
);
