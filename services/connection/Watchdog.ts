/** Calls `onTimeout` when `timeoutMs` passes without a `restart`. */
export class Watchdog {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private deadlineMs = 0;

  constructor(
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  /** Only moves the deadline while a timer is pending, because each timer costs two native calls. */
  restart(): void {
    this.deadlineMs = performance.now() + this.timeoutMs;
    this.timer ??= setTimeout(this.checkDeadline, this.timeoutMs);
  }

  stop(): void {
    if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }

  private readonly checkDeadline = (): void => {
    const remainingMs = this.deadlineMs - performance.now();
    if (remainingMs > 0) {
      this.timer = setTimeout(this.checkDeadline, remainingMs);
    } else {
      this.timer = null;
      this.onTimeout();
    }
  };
}
