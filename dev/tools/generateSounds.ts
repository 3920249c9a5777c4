// Writes the alarms and cues in assets/sounds/.
import fs from 'node:fs';
import path from 'node:path';

import {ROOT_DIRECTORY} from './native/runCommand';
import {createWavFile} from './sounds/createWavFile';
import {SCORES} from './sounds/scores';

for (const [name, score] of Object.entries(SCORES)) {
  const relativePath = `assets/sounds/${name}.wav`;
  const file = createWavFile(score);
  fs.writeFileSync(path.join(ROOT_DIRECTORY, relativePath), file);
  console.log(`${relativePath}: ${file.length} bytes`);
}
