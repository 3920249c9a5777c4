import type {Weed} from '../../../models/weed';

export const WEED_WINDOW_PING_COUNT = 7;
const MAX_AGE_MS = 2000;
/** Interference reaches the bottom in fewer of the pings. */
const MIN_WEED_SHARE = 0.7;
/** Most pings miss the tips of the stems. */
const HEIGHT_QUANTILE = 0.75;

/** Confirms each ping's weed with the pings just before it. */
export class WeedFilter {
  private readonly window: {timeMs: number; weed: Weed | null}[] = [];

  filter(timeMs: number, weed: Weed | null): Weed | null {
    if (this.window.push({timeMs, weed}) > WEED_WINDOW_PING_COUNT) {
      this.window.shift();
    }
    if (!weed) {
      return null;
    }
    const heightsM = [];
    let weedCount = 0;
    for (const entry of this.window) {
      if (entry.weed && timeMs - entry.timeMs <= MAX_AGE_MS) {
        heightsM.push(entry.weed.heightM);
        weedCount += entry.weed.heightM > 0 ? 1 : 0;
      }
    }
    const index = Math.floor(HEIGHT_QUANTILE * heightsM.length);
    return {
      bottomM: weed.bottomM,
      heightM:
        weedCount >= MIN_WEED_SHARE * heightsM.length
          ? heightsM.sort((a, b) => a - b)[index]
          : 0,
    };
  }
}
