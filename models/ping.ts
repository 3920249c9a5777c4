import {toPosition, type Position} from './position';
import {getSurfaceDepthM} from './scan';
import type {SonarFrame} from './sonarFrame';

/** A frame as the app keeps it: `t` never decreases, and the position is that of the sonar's position source. */
export interface Ping extends SonarFrame {
  /** Relative bottom hardness in [0, 1]; null without an echo or a bottom lock. */
  hardness: number | null;
}

/** Pings by their index in a scan or a live session. */
export interface PingSequence {
  /** Undefined for a ping that is not in memory. */
  get(index: number): Ping | undefined;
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
