/** Calls `onTimeout` when `timeoutMs` passes without a `restart`. */
export class Watchdog {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  restart(): void {
    this.stop();
    this.timer = setTimeout(this.onTimeout, this.timeoutMs);
  }

  stop(): void {
    clearTimeout(this.timer);
  }
}
