import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as waitMs} from 'node:timers/promises';

import type {Page} from 'playwright-core';

import {VIEWPORTS} from '../browser/PreviewPage';
import {isEnglishText} from './isEnglishText';
import {advanceClock, pauseClock, waitForLayout} from './pageClock';
import {DEFAULT_LANGUAGE_TAG, type Variant} from './variants';

/** Time for a transition to end, and for Skia to draw. */
const SETTLE_TIME_MS = 900;
/** Ends a camera move that a busy machine started late. */
const SETTLE_STEPS_MS = [20, 400];
/** After this time, the loading state is what the scene shows. */
const LOADING_TIMEOUT_MS = 5000;
/** A layout, the render that reacts to it, and the camera's move each take a step. */
const RESIZE_STEPS_MS = [20, 200, 400];
/** Other text can change the layout, and a picture is then drawn again at its new size. */
const TEXT_STEPS_MS = [20, 20];
const THEME_STEPS_MS = [20];

export interface CaptureOptions {
  outputDirectory: string;
  variants: Variant[];
  /** The state to which the page returns. */
  sceneVariant: Variant;
}

function waitUntilLoaded(page: Page): Promise<void> {
  return page
    .getByTestId('loadingState')
    .filter({visible: true})
    .first()
    .waitFor({state: 'hidden', timeout: LOADING_TIMEOUT_MS})
    .catch(() => undefined);
}

/** The header's back arrow is an image, which a busy server sends late. */
async function waitForImages(page: Page): Promise<void> {
  for (const request of await page.requests()) {
    if (request.resourceType() === 'image') {
      await request.response();
    }
  }
}

function getRedrawSteps(variant: Variant, previous: Variant): number[] {
  if (variant.textScale !== 1) {
    return RESIZE_STEPS_MS;
  }
  return variant.languageTag === previous.languageTag
    ? THEME_STEPS_MS
    : TEXT_STEPS_MS;
}

async function applyVariant(
  page: Page,
  variant: Variant,
  previous: Variant,
): Promise<void> {
  await page.evaluate(() => leadlineText.resetTextScale());
  if (variant.theme !== previous.theme) {
    await page.emulateMedia({
      colorScheme: variant.theme === 'light' ? 'light' : 'dark',
    });
    // Chromium sends no change event if a render reads the media query before the next frame.
    await waitForLayout(page);
    // The controls are missing after a failed start-up.
    await page.evaluate(
      theme => void globalThis.leadlineDev?.services.settings.update({theme}),
      variant.theme === 'night' ? variant.theme : ('system' as const),
    );
  }
  if (variant.languageTag !== previous.languageTag) {
    await page.evaluate(
      languageTag => leadlineText.setLanguage(languageTag),
      variant.languageTag,
    );
  }
  if (variant.viewport !== previous.viewport) {
    await page.setViewportSize(VIEWPORTS[variant.viewport]);
    await advanceClock(page, RESIZE_STEPS_MS);
  }
}

/**
 * Saves the screen in each variant, and appends its truncated texts to `truncated.tsv`.
 * The page's clock is paused meanwhile, so that every variant shows the same moment.
 */
export async function captureVariants(
  page: Page,
  name: string,
  {outputDirectory, variants, sceneVariant}: CaptureOptions,
): Promise<{hasUntranslatedText: boolean}> {
  await waitUntilLoaded(page);
  await waitForImages(page);
  await waitMs(SETTLE_TIME_MS);
  await pauseClock(page);
  await advanceClock(page, SETTLE_STEPS_MS);

  let hasUntranslatedText = false;
  let previous = sceneVariant;
  for (const variant of variants) {
    await applyVariant(page, variant, previous);
    const stepsMs = getRedrawSteps(variant, previous);
    previous = variant;
    await page.evaluate(
      scale => leadlineText.setTextScale(scale),
      variant.textScale,
    );
    await advanceClock(page, stepsMs);

    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({
      path: path.join(outputDirectory, fileName),
      // The paused clock does not end a button's CSS transition between two themes.
      animations: 'disabled',
    });
    const texts = await page.evaluate(() => leadlineText.listVisibleTexts());
    fs.appendFileSync(
      path.join(outputDirectory, 'truncated.tsv'),
      texts
        .filter(({isTruncated}) => isTruncated)
        .map(({text}) => `${fileName}\t${JSON.stringify(text)}\n`)
        .join(''),
    );
    hasUntranslatedText ||=
      variant.languageTag !== DEFAULT_LANGUAGE_TAG &&
      texts.some(({text}) => isEnglishText(text));
  }

  await applyVariant(page, sceneVariant, previous);
  await page.clock.resume();
  return {hasUntranslatedText};
}
