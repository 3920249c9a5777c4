import path from 'node:path';

import {type PreviewPage, VIEWPORTS} from '../browser/PreviewPage';
import type {ThemeName} from '../../stylesheets/themes';

/** Time for layout, and for Skia to draw at the new size. */
const SETTLE_TIME_MS = 700;
/** After this time, the loading state is what the scene shows. */
const LOADING_TIMEOUT_MS = 5000;

export interface CaptureOptions {
  outputDirectory: string;
  viewports: (keyof typeof VIEWPORTS)[];
  themes: ThemeName[];
  textScale: number;
}

async function applyTheme(
  preview: PreviewPage,
  theme: ThemeName,
): Promise<void> {
  await preview.page.emulateMedia({
    colorScheme: theme === 'light' ? 'light' : 'dark',
  });
  // Chromium sends no change event if a render reads the media query before the next frame.
  await preview.page.evaluate(() => new Promise(requestAnimationFrame));
  // The controls are missing after a failed start-up, whose screen follows the system theme.
  await preview.page.evaluate(
    setting =>
      globalThis.leadlineDev?.services.settings.update({theme: setting}),
    theme === 'night' ? theme : ('system' as const),
  );
}

/** A browser has no system text size, so this scales the text as a phone would. Icons keep their size. */
function scaleText(preview: PreviewPage, textScale: number): Promise<void> {
  return preview.page.evaluate(scale => {
    for (const element of document.querySelectorAll<HTMLElement>(
      'div[dir="auto"], h1, input, textarea',
    )) {
      if (
        !getComputedStyle(element).fontFamily.includes('MaterialDesignIcons')
      ) {
        element.style.zoom = String(scale);
      }
    }
  }, textScale);
}

function waitUntilLoaded({page}: PreviewPage): Promise<void> {
  return page
    .getByTestId('loadingState')
    .filter({visible: true})
    .first()
    .waitFor({state: 'hidden', timeout: LOADING_TIMEOUT_MS})
    .catch(() => undefined);
}

export async function captureVariants(
  preview: PreviewPage,
  name: string,
  {outputDirectory, viewports, themes, textScale}: CaptureOptions,
): Promise<void> {
  const {page} = preview;
  for (const viewport of viewports) {
    await page.setViewportSize(VIEWPORTS[viewport]);
    for (const theme of themes) {
      await applyTheme(preview, theme);
      await page.waitForTimeout(SETTLE_TIME_MS);
      await waitUntilLoaded(preview);
      if (textScale !== 1) {
        await scaleText(preview, textScale);
        await page.waitForTimeout(SETTLE_TIME_MS);
      }
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${viewport}.${theme}.png`),
      });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await applyTheme(preview, 'light');
}
