/** Collects the cleanup of timers and subscriptions. */
export class Disposer {
  private readonly cleanups: (() => unknown)[] = [];

  add(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Runs in reverse order, so that a service stops before the ones that it depends on. */
  async dispose(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }
}
