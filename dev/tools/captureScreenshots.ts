import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {launchBrowser} from '../browser/launchBrowser';
import {withPreviewServer} from '../browser/withPreviewServer';
import {type SceneRun, runScene} from '../screenshots/runScene';
import type {Scene} from '../screenshots/Scene';
import {DEFAULT_LANGUAGE_TAG, VARIANTS} from '../screenshots/variants';

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots/scenes');

const {values: flags, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    scenes: {type: 'string', default: ''},
    variants: {type: 'string', default: ''},
    workers: {type: 'string', default: String(os.availableParallelism())},
    'pixel-ratio': {type: 'string', default: '1'},
  },
});
const [outputDirectory] = positionals;
if (!outputDirectory) {
  console.error(
    'Usage: npm run capture-screenshots -- DIRECTORY [--scenes REGEX] [--variants REGEX] [--workers N] [--pixel-ratio N]',
  );
  console.error(`Variants: ${VARIANTS.map(({name}) => name).join(' ')}`);
  process.exit(2);
}

async function listRuns(): Promise<SceneRun[]> {
  const variants = VARIANTS.filter(({name}) =>
    new RegExp(flags.variants).test(name),
  );
  const runs: SceneRun[] = [];
  for (const fileName of fs.readdirSync(SCENE_DIRECTORY)) {
    const {scenes}: {scenes: Record<string, Scene>} = await import(
      path.join(SCENE_DIRECTORY, fileName)
    );
    for (const [sceneName, scene] of Object.entries(scenes)) {
      const name = `${path.parse(fileName).name}/${sceneName}`;
      if (new RegExp(flags.scenes).test(name)) {
        runs.push({name, scene, languageTag: DEFAULT_LANGUAGE_TAG, variants});
      }
    }
  }
  return runs;
}

/** Takes runs from `queue` until it is empty, and appends those that follow from them. */
async function runWorker(queue: SceneRun[]): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (let run = queue.shift(); run; run = queue.shift()) {
      const label = `${run.name} (${run.languageTag})`;
      try {
        queue.unshift(
          ...(await runScene(browser, run, {
            outputDirectory,
            deviceScaleFactor: Number(flags['pixel-ratio']),
          })),
        );
        console.log(`Captured ${label}`);
      } catch (error) {
        console.error(`Scene ${label} failed:`, error);
        // A scene runs in real time, so a busy machine can make it miss a state.
        if (run.isRetry) {
          process.exitCode = 1;
        } else {
          queue.unshift({...run, isRetry: true});
        }
      }
    }
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(): Promise<void> {
  fs.mkdirSync(outputDirectory, {recursive: true});
  const queue = await listRuns();
  await Promise.all(
    Array.from({length: Math.min(Number(flags.workers), queue.length)}, () =>
      runWorker(queue),
    ),
  );
}

// React's development build takes about half as long again to render the variants.
withPreviewServer(captureScreenshots, {isProduction: true});
