// Writes the launcher icons and splash images from the brand's paths and the themes' colours.
import fs from 'node:fs';
import path from 'node:path';

import initializeCanvasKit from 'canvaskit-wasm';

import {createAndroidFiles} from './icons/createAndroidFiles';
import {createIosFiles} from './icons/createIosFiles';
import {ROOT_DIRECTORY} from './native/runCommand';

async function generateIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  const files = {...createAndroidFiles(), ...createIosFiles(canvasKit)};
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, contents);
    console.log(relativePath);
  }
}

generateIcons();
