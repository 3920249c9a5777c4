import type {
  BackgroundMode,
  BackgroundRestriction,
  Workload,
} from '../../models/background';

export interface KeepAliveResult {
  mode: BackgroundMode | null;
  restriction: BackgroundRestriction | null;
}

export const NO_KEEP_ALIVE: KeepAliveResult = {mode: null, restriction: null};

/** One platform's way to keep the app running off screen. */
export interface KeepAlive {
  /** Null releases everything. Wait for each call before the next. Never rejects. */
  apply(workload: Workload | null): Promise<KeepAliveResult>;
}
