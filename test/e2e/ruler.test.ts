import assert from 'node:assert/strict';

import {tapMap, waitUntilStationary} from '../../dev/browser/mapActions';
import {type PreviewPage, VIEWPORTS} from '../../dev/browser/PreviewPage';
import {testInPreview} from './testInPreview';

async function getCentre(preview: PreviewPage, name: string) {
  const target = preview.getByRole('img', name);
  await waitUntilStationary(preview, target);
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

async function dragBy(
  preview: PreviewPage,
  name: string,
  dx: number,
  dy: number,
) {
  const {mouse} = preview.page;
  const {x, y} = await getCentre(preview, name);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + dx, y + dy, {steps: 5});
  await mouse.up();
}

function countSpots(preview: PreviewPage) {
  return preview.evaluate(({services}) => services.records.spots.count());
}

testInPreview(
  'measure to a spot on a small phone, then save the cursor after storage has failed',
  async preview => {
    await preview.page.setViewportSize(VIEWPORTS.small);
    await preview.evaluate(async ({loadSampleData, services}) => {
      await loadSampleData();
      const [water] = await services.records.waters.list();
      await services.depthMaps.load(water.id);
    });
    const spotCount = await countSpots(preview);
    await preview.openTab('Map');
    await tapMap(preview, preview.getByRole('button', /^Behind the island/));
    await preview.press('Ruler and cross-section');

    await dragBy(preview, 'End B of the ruler', -150, 260);
    const end = await getCentre(preview, 'End B of the ruler');
    const close = await preview.getByRole('button', 'Close').boundingBox();
    assert.ok(end.y < close!.y, 'End B is under the card');

    const cursor = await getCentre(preview, 'Cursor on the ruler');
    await dragBy(preview, 'Cross-section from A to B', -90, 0);
    assert.ok(
      (await getCentre(preview, 'Cursor on the ruler')).y < cursor.y,
      'The cursor on the map did not follow the chart',
    );

    await preview.evaluate(({services: {records}}) => {
      const {create} = records.spots;
      records.spots.create = () => {
        records.spots.create = create;
        return Promise.reject(new Error('I/O error'));
      };
    });
    await preview.press('Save spot');
    await preview.press('Save');
    await preview.waitForText(/^Could not save/);
    assert.equal(await countSpots(preview), spotCount);
    await preview.press('Save');
    await preview.waitForText(/saved/i);
    assert.equal(await countSpots(preview), spotCount + 1);
    await preview.getByRole('img', 'Cross-section from A to B').waitFor();
  },
);
