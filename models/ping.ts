import type {Position} from './position';
import type {SonarFrame} from './sonarFrame';

/** A frame as the app keeps it: `t` never decreases, and the position is that of the sonar's position source. */
export interface Ping extends SonarFrame {
  /** Relative bottom hardness in [0, 1]; null without an echo or a bottom lock. */
  hardness: number | null;
}

/** What a readout shows and a spot saves. */
export interface SonarReading {
  /** Below the surface: the transducer offset is included. */
  depthM: number | null;
  tempC: number | null;
  position: Position | null;
}
