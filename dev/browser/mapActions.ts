import {isDeepStrictEqual} from 'node:util';

import type {Locator} from 'playwright-core';

import type {PreviewPage} from './PreviewPage';

const CAMERA_ANIMATION_MS = 700;

/** A busy machine can start a camera animation late, so this waits for two equal readings. */
async function waitUntilStill(
  {page}: PreviewPage,
  target: Locator,
): Promise<void> {
  let box = await target.boundingBox();
  let previousBox;
  do {
    previousBox = box;
    // The map learns of a new window size only when the browser renders a frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(CAMERA_ANIMATION_MS);
    box = await target.boundingBox();
  } while (!isDeepStrictEqual(box, previousBox));
}

/** Taps the map `x` px right of and `y` px below the centre of `target`. Markers let touches through to the map. */
export async function tapMap(
  preview: PreviewPage,
  target: Locator,
  {x = 0, y = 0} = {},
): Promise<void> {
  await target.waitFor();
  await waitUntilStill(preview, target);
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`${target} has no bounding box`);
  }
  await preview.page.mouse.click(
    box.x + box.width / 2 + x,
    box.y + box.height / 2 + y,
  );
}

export function getContourLabels(preview: PreviewPage): Locator {
  // A range ring's label has a unit, and a contour's has none.
  return preview.page
    .getByTestId('map-figure')
    .filter({hasText: /^[\d.,]+$/, visible: true});
}
