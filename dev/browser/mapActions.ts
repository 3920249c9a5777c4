import {isDeepStrictEqual} from 'node:util';

import type {Locator} from 'playwright-core';

import type {PreviewPage} from './PreviewPage';

const CAMERA_ANIMATION_MS = 700;
const STATIONARY_TIMEOUT_MS = 60_000;

/** A busy machine can start a camera animation late, so this waits for two equal readings. */
export async function waitUntilStationary(
  {page}: PreviewPage,
  target: Locator,
): Promise<void> {
  let box = await target.boundingBox();
  let previousBox;
  const deadlineMs = performance.now() + STATIONARY_TIMEOUT_MS;
  do {
    if (performance.now() > deadlineMs) {
      throw new Error(
        `${target} is still moving after ${STATIONARY_TIMEOUT_MS} ms`,
      );
    }
    previousBox = box;
    // The map receives a new window size only when the browser renders a frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(CAMERA_ANIMATION_MS);
    box = await target.boundingBox();
  } while (!isDeepStrictEqual(box, previousBox));
}

export async function getStationaryCentre(
  preview: PreviewPage,
  target: Locator,
): Promise<{x: number; y: number}> {
  await target.waitFor();
  await waitUntilStationary(preview, target);
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`${target} has no bounding box`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Taps the map `x` px right of and `y` px below the centre of `target`. Markers ignore pointer events. */
export async function tapMap(
  preview: PreviewPage,
  target: Locator,
  {x = 0, y = 0} = {},
): Promise<void> {
  const centre = await getStationaryCentre(preview, target);
  await preview.page.mouse.click(centre.x + x, centre.y + y);
}

export function getContourLabels(preview: PreviewPage): Locator {
  return preview.page.getByTestId('map-contour-label').filter({visible: true});
}
