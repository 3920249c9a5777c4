import {CommandError} from '../../models/deviceCommand';
import {AcknowledgementTracker} from '../../protocols/AcknowledgementTracker';
import {WriteQueue} from '../../protocols/WriteQueue';
import {createManualTransport} from './createManualTransport';

const TIMEOUT_MS = 1000;
let transport;
let tracker;

/** Resolves with the reply, or with the name of the failure. */
function sendRequest(key, policy = {}) {
  return tracker
    .request({key, bytes: Uint8Array.of(key), timeoutMs: TIMEOUT_MS, ...policy})
    .catch(error => error.failure);
}

async function expireAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await transport.finishWrites();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  transport = createManualTransport();
  tracker = new AcknowledgementTracker(new WriteQueue(transport));
});

test('matches replies to requests by key', async () => {
  const results = [sendRequest(1), sendRequest(2)];
  await transport.finishWrites();
  tracker.reject(2, new CommandError('noFix'));
  tracker.resolve(1, 'reply');
  expect(await Promise.all(results)).toEqual(['reply', 'noFix']);
  expect(jest.getTimerCount()).toBe(0);
});

test('starts no timer when the reply arrives before the write ends', async () => {
  sendRequest(1);
  tracker.resolve(1, 'reply');
  await transport.finishWrites();
  expect(jest.getTimerCount()).toBe(0);
});

test('times out after one write by default', async () => {
  const result = sendRequest(1);
  await expireAttempts(3);
  expect(await result).toBe('timeout');
  expect(transport.written).toEqual([1]);
});

test('retries up to maxAttemptCount', async () => {
  const result = sendRequest(1, {maxAttemptCount: 3});
  await expireAttempts(5);
  expect(await result).toBe('timeout');
  expect(transport.written).toEqual([1, 1, 1]);
});

test('does not count time in the queue towards the timeout', async () => {
  const result = sendRequest(1);
  await jest.advanceTimersByTimeAsync(5 * TIMEOUT_MS);
  await transport.finishWrites();
  tracker.resolve(1, 'reply');
  expect(await result).toBe('reply');
});

test('refuses a second request with a pending key', async () => {
  sendRequest(1);
  expect(await sendRequest(1)).toBe('busy');
});

describe('an abort', () => {
  let cancelled;

  beforeEach(async () => {
    sendRequest(1);
    cancelled = sendRequest(2, {isCancelledByAbort: true});
    sendRequest(3);
    sendRequest(9, {isAbort: true});
    await transport.finishWrites();
  });

  test('is written first, without the request that it cancels', () => {
    expect(transport.written).toEqual([1, 9, 3]);
  });

  test('rejects the request that it cancels', async () => {
    expect(await cancelled).toBe('cancelled');
  });
});

test('an abort replaces a pending request with its key', async () => {
  const results = [sendRequest(1), sendRequest(1, {isAbort: true})];
  await transport.finishWrites();
  tracker.resolve(1, 'reply');
  expect(await Promise.all(results)).toEqual(['cancelled', 'reply']);
});

describe('close', () => {
  let results;

  beforeEach(async () => {
    results = [sendRequest(1), sendRequest(2)];
    await transport.finishWrites(1);
    tracker.close();
  });

  test('rejects pending requests', async () => {
    expect(await Promise.all(results)).toEqual([
      'disconnected',
      'disconnected',
    ]);
  });

  test('releases the timers of pending requests', async () => {
    await Promise.all(results);
    expect(jest.getTimerCount()).toBe(0);
  });
});
