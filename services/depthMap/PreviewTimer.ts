const MIN_INTERVAL_MS = 300;
/** Keeps the previews to a fifth of a build's time. */
const INTERVAL_PER_PREVIEW_TIME = 4;

/** Decides when a map that takes long to load shows what it has so far. */
export class PreviewTimer {
  private dueMs = performance.now() + MIN_INTERVAL_MS;

  async runIfDue(showPreview: () => Promise<void>): Promise<void> {
    const startMs = performance.now();
    if (startMs >= this.dueMs) {
      await showPreview();
      const endMs = performance.now();
      this.dueMs =
        endMs +
        Math.max(
          MIN_INTERVAL_MS,
          INTERVAL_PER_PREVIEW_TIME * (endMs - startMs),
        );
    }
  }
}
