export class CancelledError extends Error {}

/** React Native's `AbortSignal` lacks this method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new CancelledError('The operation was cancelled');
  }
}

/** A rejection handler that rethrows every other error. */
export function ignoreCancellation(error: unknown): void {
  if (!(error instanceof CancelledError)) {
    throw error;
  }
}
