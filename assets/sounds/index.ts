import arrival from './arrival.wav';
import failsafe from './failsafe.wav';
import fish from './fish.wav';
import linkLost from './linkLost.wav';
import lowBattery from './lowBattery.wav';
import release from './release.wav';
import shallow from './shallow.wav';
import stuck from './stuck.wav';
import warning from './warning.wav';

/** `npm run generate-sounds` writes the files. */
export const SOUND_FILES = {
  arrival,
  failsafe,
  fish,
  linkLost,
  lowBattery,
  release,
  shallow,
  stuck,
  warning,
};
