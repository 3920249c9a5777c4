import assert from 'node:assert/strict';
import {test} from 'node:test';

import {launchBrowser} from '../../dev/browser/launchBrowser';
import {PreviewPage} from '../../dev/browser/PreviewPage';

const TEST_TIMEOUT_MS = 600_000;

/** Runs `task` on a fresh install, and also fails on any uncaught error in the page. */
export function testInPreview(
  name: string,
  task: (preview: PreviewPage) => Promise<void>,
) {
  test(name, {timeout: TEST_TIMEOUT_MS}, async context => {
    const browser = await launchBrowser();
    context.after(() => browser.close());
    const preview = await PreviewPage.open(browser);
    await task(preview).catch(async error => {
      context.diagnostic(await preview.page.locator('body').ariaSnapshot());
      throw error;
    });
    assert.deepEqual(preview.errors, []);
  });
}
