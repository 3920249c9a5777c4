/** Lower growth cannot be told from the rise of the bottom's own echo. */
export const MIN_WEED_HEIGHT_M = 0.2;

/** What stands on the bottom under one ping. */
export interface Weed {
  /** Below the transducer. Deeper than the ping's depth when the sounder has locked onto the weed. */
  bottomM: number;
  /** 0 on clean ground, and otherwise at least `MIN_WEED_HEIGHT_M`. */
  heightM: number;
}
