import type {DepthMap} from '../../models/depthMap';
import type {ScanLevels} from '../../models/waterLevel';
import {IDLE_WEED_STATE, type WeedMapState} from './WeedMap';

export interface DepthMapState {
  /** A live recording extends a `ready` map without a `building` phase. */
  status: 'building' | 'ready' | 'failed';
  progress: number;
  /** Null when nothing is surveyed. While `building`, the previous map or a part of the first one. */
  map: DepthMap | null;
  levels: ScanLevels;
  /** Above the reference level; null unless a scan of the last day gives it. */
  todayLevelM: number | null;
  /** Whether any of the water's scans has echoes. */
  hasEchoes: boolean;
  weed: WeedMapState;
}

export const INITIAL_STATE: DepthMapState = {
  status: 'building',
  progress: 0,
  map: null,
  levels: {},
  todayLevelM: null,
  hasEchoes: false,
  weed: IDLE_WEED_STATE,
};
