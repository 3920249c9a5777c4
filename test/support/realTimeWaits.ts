import {once} from 'node:events';
// Jest fakes only the global timers.
import {clearTimeout, setTimeout} from 'node:timers';
import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

function withTimeout(promise, description) {
  const error = new Error(`No ${description} within ${TIMEOUT_MS} ms`);
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(reject, TIMEOUT_MS, error);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Resolves with the next value from `subscribe` that satisfies `predicate`. */
export function waitForValue(subscribe, predicate = () => true) {
  const match = new Promise(resolve =>
    subscribe(value => predicate(value) && resolve(value)),
  );
  return withTimeout(match, `value that satisfies ${predicate}`);
}

/** Resolves with the current or the next state of `store` that satisfies `predicate`. */
export async function waitForState(store, predicate) {
  const state = store.getState();
  return predicate(state) ? state : waitForValue(store.subscribe, predicate);
}

/** Resolves with the arguments of the next `eventName` of a Node event emitter. */
export function waitForEvent(emitter, eventName) {
  return withTimeout(once(emitter, eventName), `'${eventName}' event`);
}

export async function pollUntil(condition) {
  for (let elapsedMs = 0; !condition(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= TIMEOUT_MS) {
      throw new Error(`${condition} is false after ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
