import type {Page} from 'playwright-core';

/** Without a GPU, drawing the echogram at the display's rate takes a whole core. */
const FRAME_INTERVAL_MS = 200;

/** A new echogram picture passes through this many frames on its way to the canvas. */
const FRAMES_PER_STEP = 5;

declare global {
  var runAnimationFrame: () => void;
}

/** Call it before the page loads. The clock runs in real time until it is paused. */
export async function installClock(page: Page): Promise<void> {
  await page.clock.install();
  await page.addInitScript(intervalMs => {
    const callbacks = new Map<number, FrameRequestCallback>();
    let lastId = 0;
    globalThis.requestAnimationFrame = callback => {
      callbacks.set(++lastId, callback);
      return lastId;
    };
    globalThis.cancelAnimationFrame = id => callbacks.delete(id!);
    globalThis.runAnimationFrame = () => {
      for (const [id, callback] of [...callbacks]) {
        if (callbacks.delete(id)) {
          callback(performance.now());
        }
      }
    };
    setInterval(runAnimationFrame, intervalMs);
  }, FRAME_INTERVAL_MS);
}

export async function pauseClock(page: Page): Promise<void> {
  const nowMs = await page.evaluate(() => Date.now());
  // `pauseAt` refuses a time that has passed, so the date is held until it returns.
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
  await page.clock.setSystemTime(nowMs);
}

/** Resolves after the browser's next layout, which the paused clock does not hold back. */
export function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const observer = new ResizeObserver(() => {
          observer.disconnect();
          resolve();
        });
        observer.observe(document.body);
      }),
  );
}

/** Runs the paused page for each step: one layout, its timers, and the frames that follow from them. */
export async function advanceClock(
  page: Page,
  stepsMs: number[],
): Promise<void> {
  for (const stepMs of stepsMs) {
    await waitForLayout(page);
    await page.clock.fastForward(stepMs);
    await page.evaluate(async frameCount => {
      for (let index = 0; index < frameCount; index++) {
        runAnimationFrame();
        await scheduler.yield();
      }
    }, FRAMES_PER_STEP);
  }
}
