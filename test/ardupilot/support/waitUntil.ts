import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Resolves with the first truthy result of `predicate`. */
export async function waitUntil(predicate, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const result = predicate();
    if (result) {
      return result;
    }
    if (performance.now() > deadlineMs) {
      throw new Error(`${predicate} is still false after ${timeoutMs} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
