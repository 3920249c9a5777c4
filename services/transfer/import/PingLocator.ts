import {interpolate} from '../../../models/math';
import {getGapFraction} from './interpolatePositions';
import {MAX_INTERPOLATION_GAP_MS} from './limits';
import type {TrackRow} from './RowTable';

/** More pings than any sonar sends within `MAX_INTERPOLATION_GAP_MS`, so it applies only when the log's clock has stopped. */
const MAX_PENDING_COUNT = 3000;

/** The streaming form of `interpolatePositions`: it holds back only the pings since the last fix, and sets their positions. */
export class PingLocator<Ping extends TrackRow> {
  private fix: Ping | null = null;
  private pendingPings: Ping[] = [];

  constructor(
    private readonly onPing: (ping: Ping, isInterpolated: boolean) => void,
  ) {}

  push(ping: Ping): void {
    const hasFix = !Number.isNaN(ping.lat);
    if (
      !hasFix &&
      this.fix &&
      Math.abs(ping.timeMs - this.fix.timeMs) <= MAX_INTERPOLATION_GAP_MS &&
      this.pendingPings.length < MAX_PENDING_COUNT
    ) {
      this.pendingPings.push(ping);
    } else {
      this.flush(hasFix ? ping : null);
      this.onPing(ping, false);
    }
  }

  flush(nextFix: Ping | null = null): void {
    const {fix} = this;
    for (const ping of this.pendingPings) {
      if (fix && nextFix) {
        const fraction = getGapFraction(
          ping.timeMs,
          fix.timeMs,
          nextFix.timeMs,
        );
        ping.lat = interpolate(fix.lat, nextFix.lat, fraction);
        ping.lon = interpolate(fix.lon, nextFix.lon, fraction);
      }
      this.onPing(ping, !Number.isNaN(ping.lat));
    }
    this.pendingPings = [];
    this.fix = nextFix;
  }
}
