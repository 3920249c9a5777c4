import type {RequestPolicy} from '../AcknowledgementTracker';

const TIMEOUT_MS = 2000;
const IDEMPOTENT: RequestPolicy = {timeoutMs: TIMEOUT_MS, maxAttemptCount: 3};

/** A message is resent only if a repeated or late copy is harmless. */
export const REQUEST_POLICIES = {
  hello: {timeoutMs: 1000, maxAttemptCount: 5},
  releaseHopper: {timeoutMs: TIMEOUT_MS},
  setLights: {timeoutMs: TIMEOUT_MS},
  routeChunk: {...IDEMPOTENT, isCancelledByAbort: true},
  routeSpeed: {...IDEMPOTENT, isCancelledByAbort: true},
  go: {timeoutMs: TIMEOUT_MS, isCancelledByAbort: true},
  pause: IDEMPOTENT,
  resume: {timeoutMs: TIMEOUT_MS, isCancelledByAbort: true},
  abort: {timeoutMs: 700, maxAttemptCount: 3, isAbort: true},
  activate: {timeoutMs: 5000},
  // The device erases flash before it answers the first, and hashes the image before it answers the last.
  firmwareBegin: {timeoutMs: 15_000},
  firmwareChunk: IDEMPOTENT,
  firmwareCommit: {timeoutMs: 30_000},
} satisfies Record<string, RequestPolicy>;

export type RequestType = keyof typeof REQUEST_POLICIES;
