import assert from 'node:assert/strict';

import {type PreviewPage, VIEWPORTS} from '../../dev/browser/PreviewPage';
import {testInPreview} from './testInPreview';

/** Taps a button without scrolling. It must be a full-size target in the lower half of the screen. */
async function tapWithThumb(preview: PreviewPage, name: string) {
  const button = preview.getByRole('button', name);
  await button.waitFor();
  const {x, y, width, height} = await button.boundingBox();
  const screenHeight = VIEWPORTS.small.height;
  assert.ok(Math.min(width, height) >= 48, `${name} is ${width}x${height}`);
  assert.ok(
    y >= screenHeight / 2 && y + height <= screenHeight,
    `${name} is at y=${y}`,
  );
  await preview.page.mouse.click(x + width / 2, y + height / 2);
}

testInPreview(
  'a fish is logged with two touches at night on a small phone',
  async preview => {
    await preview.page.setViewportSize(VIEWPORTS.small);
    await preview.evaluate(async ({services}) => {
      const position = {lat: 52, lon: 13};
      const {id: waterId} = await services.currentWater.create('Pit', position);
      const {id: spotId} = await services.records.spots.create({
        ...position,
        name: 'Bar',
        depthM: 2,
        bottomType: null,
        notes: '',
        waterId,
      });
      for (const number of [1, 2, 3, 4]) {
        await services.rods.assignSpot({waterId, number, spotId});
      }
      await services.settings.update({theme: 'night'});
    });
    await preview.openTab('Map');

    await tapWithThumb(preview, 'Fish');
    await tapWithThumb(preview, 'Fish on rod 2');

    await preview.waitForText('Catch saved');
    await preview.reload();
    const catches = await preview.evaluate(({services}) =>
      services.records.catches.list(),
    );
    assert.deepEqual(
      catches.map(({rodNumber, depthM}) => ({rodNumber, depthM})),
      [{rodNumber: 2, depthM: 2}],
    );
  },
);
