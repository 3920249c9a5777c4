const RETRY_INTERVAL_MS = 5000;
const RETRY_DURATION_MS = 60_000;

/** Calls `onRetry` every `RETRY_INTERVAL_MS`, then `onExpired` after `RETRY_DURATION_MS`. */
export class RetrySchedule {
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly onRetry: () => void,
    private readonly onExpired: () => void,
  ) {}

  restart(): void {
    this.stop();
    let elapsedMs = 0;
    this.timer = setInterval(() => {
      elapsedMs += RETRY_INTERVAL_MS;
      if (elapsedMs < RETRY_DURATION_MS) {
        this.onRetry();
      } else {
        this.stop();
        this.onExpired();
      }
    }, RETRY_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
