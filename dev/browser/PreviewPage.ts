import type {Browser, Locator, Page} from 'playwright-core';

import type {DevControls} from '../devControls';
import type {FailureName} from '../simulators/failures';

const LOAD_TIMEOUT_MS = 240_000;
/** Well over the app's hold, which starts only after a render. */
const HOLD_DURATION_MS = 2000;
const ACTION_TIMEOUT_MS = 60_000;

export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  small: {width: 360, height: 640},
  landscape: {width: 844, height: 390},
  smallLandscape: {width: 640, height: 360},
  tablet: {width: 1180, height: 820},
};

export interface PreviewOptions {
  languageTag?: string;
  deviceScaleFactor?: number;
  /** Runs before the app loads. */
  preparePage?(page: Page): Promise<void>;
}

type Role = Parameters<Page['getByRole']>[0];

/** A fresh install of the app in the preview at `PREVIEW_URL`, without the frame. */
export class PreviewPage {
  /** Uncaught errors. */
  readonly errors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(error));
  }

  static async open(
    browser: Browser,
    {
      languageTag = 'en-NZ',
      deviceScaleFactor = 1,
      preparePage,
    }: PreviewOptions = {},
  ): Promise<PreviewPage> {
    const page = await browser.newPage({
      viewport: VIEWPORTS.phone,
      deviceScaleFactor,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Without Metro's sockets, an edit cannot reload the page in the middle of a run.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    // tsx wraps named functions in this helper, also those that are passed to the page.
    await page.addInitScript('globalThis.__name = value => value');
    await preparePage?.(page);
    const preview = new PreviewPage(page);
    await preview.loadApp(() =>
      page.goto(`${process.env.PREVIEW_URL}/?app&language=${languageTag}`, {
        timeout: LOAD_TIMEOUT_MS,
      }),
    );
    return preview;
  }

  /** Restarts the app; its stored data stays. */
  reload(): Promise<void> {
    return this.loadApp(() => this.page.reload({timeout: LOAD_TIMEOUT_MS}));
  }

  /** Runs `task` in the page, so it can use only its parameters. */
  async evaluate<Result, Argument = undefined>(
    task: (
      controls: DevControls,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.page.evaluate(
      `(${task})(leadlineDev, ${JSON.stringify(argument)})`,
    );
  }

  getByRole(role: Role, name: string | RegExp): Locator {
    return this.page
      .getByRole(role, {name, exact: true})
      .filter({visible: true})
      .last();
  }

  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last();
  }

  press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.getByRole(role, name).click();
  }

  hold(name: string): Promise<void> {
    return this.getByRole('button', name).click({delay: HOLD_DURATION_MS});
  }

  setFailure(name: FailureName, isEnabled: boolean): Promise<void> {
    return this.evaluate(
      ({simulation}, failure) =>
        simulation.setFailure(failure.name, failure.isEnabled),
      {name, isEnabled},
    );
  }

  openTab(name: string): Promise<void> {
    return this.press(name, 'tab');
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getByRole('textbox', label).fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getByText(text).waitFor();
  }

  private async loadApp(navigate: () => Promise<unknown>): Promise<void> {
    const failure = this.page
      .waitForEvent('pageerror', {timeout: 0})
      .then(error => Promise.reject(error));
    // The services start before the navigator, whose first tab depends on what is connected by then.
    const ready = navigate().then(() =>
      this.page
        .getByRole('tab', {includeHidden: true})
        .first()
        .waitFor({state: 'attached', timeout: LOAD_TIMEOUT_MS}),
    );
    await Promise.race([ready, failure]);
  }
}
