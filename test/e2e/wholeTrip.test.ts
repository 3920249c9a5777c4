import assert from 'node:assert/strict';

import {getContourLabels} from '../../dev/browser/mapActions';
import {PreviewPage} from '../../dev/browser/PreviewPage';
import {finishMission} from './finishMission';
import {openSurveyedSpot} from './openSurveyedSpot';
import {testInPreview} from './testInPreview';

function countRecords(preview: PreviewPage) {
  return preview.evaluate(async ({services: {records}}) => ({
    scans: await records.scans.count(),
    spots: await records.spots.count(),
    catches: await records.catches.count(),
  }));
}

async function baitRodOverLostLink(preview: PreviewPage) {
  await preview.press('Use this spot for rod 1');
  await preview.openTab('Live');
  await preview.hold('Bait rod 1');
  await preview.press('Send');
  await preview.getByRole('button', 'Pause autopilot').waitFor();
  await preview.setFailure('signalLoss', true);
  await preview.waitForText(/^Connection lost/);
  await preview.setFailure('signalLoss', false);
  await finishMission(preview);
}

async function shareWater(preview: PreviewPage) {
  await preview.press(/layers/i);
  await preview.press('Share water');
  await preview.press('Spots: Tick all');
  await preview.press('Share file');
  await preview.page.waitForFunction('leadlineDev.phone.sharedFiles.length');
  return preview.evaluate(({phone}) => {
    const [{name, bytes}] = phone.sharedFiles;
    return {name, bytes: [...bytes]};
  });
}

testInPreview(
  "a trip from a fresh install ends with its map on a friend's phone",
  async preview => {
    await openSurveyedSpot(preview);
    await baitRodOverLostLink(preview);
    await preview.press('Fish on rod 1');
    await preview.press('Save catch');
    await preview.waitForText('Catch saved');
    const file = await shareWater(preview);
    assert.deepEqual(await countRecords(preview), {
      scans: 1,
      spots: 1,
      catches: 1,
    });

    const friend = await PreviewPage.open(preview.page.context().browser());
    await friend.openTab('Settings');
    await friend.evaluate(
      ({phone}, {name, bytes}) =>
        phone.openFile({name, bytes: Uint8Array.from(bytes)}),
      file,
    );
    await friend.press('Import');
    await friend.waitForText('Import finished');
    await friend.reload();
    await friend.openTab('Map');
    await getContourLabels(friend).first().waitFor();
    assert.deepEqual(await countRecords(friend), {
      scans: 1,
      spots: 1,
      catches: 0,
    });
  },
);
