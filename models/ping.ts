import {toPosition, type Position} from './position';
import {getSurfaceDepthM} from './scan';
import type {FishTarget, SonarFrame} from './sonarFrame';
import {MIN_WEED_HEIGHT_M, type Weed} from './weed';

/** An ArduPilot boat over a steady depth gives a new sounding only every 3.4 s. */
export const MAX_PING_INTERVAL_MS = 4000;
/** As long as the silence that marks a link lost. After a shorter one, the pings have often only been delayed. */
const MAX_ECHO_INTERVAL_MS = 3000;
/** A log that keeps only one ping in many seconds has no gap between each two. */
const MIN_GAP_RATIO = 3;

/** A fish that the app found in the echoes. */
export interface Arch extends FishTarget {
  /** An arch is known only when it ends, this many pings after its apex. */
  delayPingCount: number;
}

/** Computed from the echoes for Live and playback, and never stored. */
export interface EchoAnalysis {
  /** Null when unknown, such as without an echo or a bottom lock. */
  weed: Weed | null;
  arches: Arch[];
}

/** A frame as the app keeps it: `t` never decreases, and the position is that of the sonar's position source. */
export interface Ping extends SonarFrame, Partial<EchoAnalysis> {
  /** Relative bottom hardness in [0, 1]; null without an echo or a bottom lock. */
  hardness: number | null;
}

/** Pings by their index in a scan or a live session. */
export interface PingSequence {
  /** Undefined for a ping that is not in memory. */
  get(index: number): Ping | undefined;
}

/** The time without pings before the ping at `index`; null for an ordinary interval. */
export function getGapMs(pings: PingSequence, index: number): number | null {
  const ping = pings.get(index);
  const previous = pings.get(index - 1);
  if (!ping || !previous) {
    return null;
  }
  const intervalMs = ping.t - previous.t;
  const maxIntervalMs =
    ping.echo.length > 0 ? MAX_ECHO_INTERVAL_MS : MAX_PING_INTERVAL_MS;
  const isGap =
    intervalMs > maxIntervalMs &&
    intervalMs >
      MIN_GAP_RATIO * (previous.t - (pings.get(index - 2)?.t ?? -Infinity));
  return isGap ? intervalMs : null;
}

/** The ping's depth, unless the sounder has locked onto weed. */
export function getGroundDepthM({depthM, weed}: Ping): number | null {
  const isLockedOnWeed =
    depthM !== null &&
    weed &&
    weed.heightM > 0 &&
    weed.bottomM - depthM >= MIN_WEED_HEIGHT_M;
  return isLockedOnWeed ? weed.bottomM : depthM;
}

/** What a readout shows and a spot saves. */
export interface SonarReading {
  /** Below the surface: the transducer offset is included. */
  depthM: number | null;
  tempC: number | null;
  position: Position | null;
}

export function getReading(
  ping: Ping | null | undefined,
  transducerOffsetM: number,
): SonarReading {
  if (!ping) {
    return {depthM: null, tempC: null, position: null};
  }
  return {
    depthM: getSurfaceDepthM(ping.depthM, transducerOffsetM),
    tempC: ping.tempC,
    position: toPosition(ping),
  };
}
