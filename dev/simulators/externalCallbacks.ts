const externalCallbacks = new WeakSet<object>();

/** Marks a timer's callback as running outside the app, so that the simulated phone never suspends it. */
export function markExternal(callback: () => void): () => void {
  externalCallbacks.add(callback);
  return callback;
}

export function isExternal(callback: object): boolean {
  return externalCallbacks.has(callback);
}
