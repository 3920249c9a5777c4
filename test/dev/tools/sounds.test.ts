import fs from 'node:fs';
import path from 'node:path';

import {createWavFile} from '../../../dev/tools/sounds/createWavFile';
import {SCORES} from '../../../dev/tools/sounds/scores';
import {SOUND_DURATION_MS} from '../../../models/sound';

test.each(Object.keys(SCORES))(
  '%s.wav matches its score (npm run generate-sounds)',
  name => {
    const file = fs.readFileSync(
      path.join(__dirname, `../../../assets/sounds/${name}.wav`),
    );
    expect(file.equals(createWavFile(SCORES[name]))).toBe(true);
  },
);

test('no sound is cut off by the next one', () => {
  const durationsMs = Object.values(SCORES).map(score => score.durationMs);
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(SOUND_DURATION_MS);
});
