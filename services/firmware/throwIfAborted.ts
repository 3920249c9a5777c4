/** React Native's `AbortSignal` lacks this method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The operation was aborted');
  }
}
