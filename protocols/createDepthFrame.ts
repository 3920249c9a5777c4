import type {Position} from '../models/position';
import type {SonarFrame} from '../models/sonarFrame';

const NO_ECHO = new Uint8Array(0);

/** A frame without an echo column, timed on arrival. */
export function createDepthFrame(
  {depthM, tempC}: Pick<SonarFrame, 'depthM' | 'tempC'>,
  position: Position | null,
): SonarFrame {
  return {
    t: Math.round(performance.now()),
    depthM,
    tempC,
    echo: NO_ECHO,
    rangeM: 0,
    fish: [],
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
}
