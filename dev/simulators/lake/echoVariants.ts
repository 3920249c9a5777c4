import type {SonarFrame} from '../../../models/sonarFrame';
import type {Bottom} from './lake';
import {getValueNoise, hashToUnit} from './noise';

export type EchoVariant = (frame: SonarFrame, bottom: Bottom) => SonarFrame;

function mapEcho(
  frame: SonarFrame,
  getLevel: (level: number, depthM: number) => number,
): SonarFrame {
  const {echo, rangeM} = frame;
  const levels = new Uint8ClampedArray(echo).map((level, index) =>
    getLevel(level, ((index + 0.5) * rangeM) / echo.length),
  );
  return {...frame, echo: new Uint8Array(levels.buffer)};
}

/** Ways in which other sounders and waters differ from the simulated ones. */
export const ECHO_VARIANTS = {
  unchanged: frame => frame,
  lowGain: frame => mapEcho(frame, level => 35 + 0.5 * level),
  highGain: frame => mapEcho(frame, level => 1.4 * level),
  /** Amplitudes instead of their logarithm, with a bottom that saturates. */
  linearScale: frame =>
    mapEcho(frame, level => 255 * Math.exp((level - 190) / 44)),
  lockOnWeed: (frame, {weedHeightM}) => ({
    ...frame,
    depthM: frame.depthM && frame.depthM - weedHeightM,
  }),
  /** Open water in 30% of the weed, in holes of 0.1 m. */
  sparseWeed: (frame, {depthM: bottomM, weedHeightM}) =>
    mapEcho(frame, (level, depthM) => {
      const isWeed = depthM < bottomM - 0.05 && depthM > bottomM - weedHeightM;
      const isHole = hashToUnit(frame.t, Math.floor(depthM / 0.1)) < 0.3;
      return isWeed && isHole ? Math.min(level, 55) : level;
    }),
  /** A burst of 2 m in every fifth ping. */
  interference: frame => {
    const burstM = frame.rangeM * hashToUnit(frame.t, 1);
    return hashToUnit(frame.t, 0) < 0.2
      ? mapEcho(frame, (level, depthM) =>
          Math.abs(depthM - burstM) < 1
            ? Math.max(level, 100 + level / 2)
            : level,
        )
      : frame;
  },
  /** An undulating layer at 2 m. */
  thermocline: frame => {
    const layerM = 2 + 0.15 * getValueNoise(frame.t / 8000, 0, 40);
    return mapEcho(frame, (level, depthM) =>
      Math.max(level, 90 + level / 2 - 400 * Math.abs(depthM - layerM)),
    );
  },
} satisfies Record<string, EchoVariant>;
