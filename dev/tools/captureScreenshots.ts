import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import type {Browser} from 'playwright-core';

import type {ThemeName} from '../../stylesheets/themes';
import {createTranslator} from '../../translation';
import {launchBrowser} from '../browser/launchBrowser';
import {PreviewPage} from '../browser/PreviewPage';
import {withPreviewServer} from '../browser/withPreviewServer';
import {
  type CaptureOptions,
  captureVariants,
} from '../screenshots/captureVariants';
import type {Scene, SceneContext} from '../screenshots/Scene';

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots/scenes');

const {values: flags, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    scenes: {type: 'string', default: ''},
    viewports: {type: 'string', default: 'phone,landscape,tablet'},
    themes: {type: 'string', default: 'light,dark,night'},
    language: {type: 'string', default: 'en-NZ'},
    'text-scale': {type: 'string', default: '1'},
    'pixel-ratio': {type: 'string', default: '1'},
  },
});
const [outputDirectory] = positionals;
if (!outputDirectory) {
  console.error(
    'Usage: npm run capture-screenshots -- DIRECTORY [--scenes REGEX] [--viewports phone,small,landscape,smallLandscape,tablet] [--themes light,dark,night] [--language TAG] [--text-scale N] [--pixel-ratio N]',
  );
  process.exit(2);
}

async function runScene(
  browser: Browser,
  name: string,
  scene: Scene,
): Promise<void> {
  const preview = await PreviewPage.open(browser, {
    languageTag: flags.language,
    deviceScaleFactor: Number(flags['pixel-ratio']),
  });
  const themes = flags.themes.split(',') as ThemeName[];
  try {
    await scene({
      preview,
      t: createTranslator([flags.language]).t as SceneContext['t'],
      capture: (captureName, {night = false} = {}) =>
        captureVariants(preview, captureName, {
          outputDirectory,
          viewports: flags.viewports.split(',') as CaptureOptions['viewports'],
          themes: themes.filter(theme => night || theme !== 'night'),
          textScale: Number(flags['text-scale']),
        }),
    });
    if (preview.errors.length > 0) {
      throw new Error('The page threw an uncaught error');
    }
    console.log(`Captured ${name}`);
  } catch (error) {
    console.error(`Scene ${name} failed:`, error, ...preview.errors);
    await preview.page.screenshot({
      path: path.join(outputDirectory, `FAILED-${name.replace('/', '-')}.png`),
    });
    process.exitCode = 1;
  } finally {
    await preview.page.close();
  }
}

withPreviewServer(async () => {
  fs.mkdirSync(outputDirectory, {recursive: true});
  const browser = await launchBrowser();
  try {
    for (const fileName of fs.readdirSync(SCENE_DIRECTORY)) {
      const {scenes}: {scenes: Record<string, Scene>} = await import(
        path.join(SCENE_DIRECTORY, fileName)
      );
      for (const [sceneName, scene] of Object.entries(scenes)) {
        const name = `${path.parse(fileName).name}/${sceneName}`;
        if (new RegExp(flags.scenes).test(name)) {
          await runScene(browser, name, scene);
        }
      }
    }
  } finally {
    await browser.close();
  }
});
