/** Covers pings that the link delays and then delivers together. */
const MAX_CLOCK_LEAD_MS = 5000;

/** Gives pings a time that never decreases. The device's intervals are used unless its clock jumps. */
export class PingClock {
  private timeMs = 0;
  private previous: {deviceTimeMs: number; arrivalTimeMs: number} | null = null;

  advance(deviceTimeMs: number, arrivalTimeMs: number): number {
    if (this.previous) {
      const deviceIntervalMs = deviceTimeMs - this.previous.deviceTimeMs;
      const arrivalIntervalMs = arrivalTimeMs - this.previous.arrivalTimeMs;
      const isPlausible =
        deviceIntervalMs >= 0 &&
        deviceIntervalMs <= arrivalIntervalMs + MAX_CLOCK_LEAD_MS;
      this.timeMs += isPlausible ? deviceIntervalMs : arrivalIntervalMs;
    }
    this.previous = {deviceTimeMs, arrivalTimeMs};
    return this.timeMs;
  }
}
