import path from 'node:path';

import type {Browser} from 'playwright-core';

import {createTranslator} from '../../translation';
import {PreviewPage} from '../browser/PreviewPage';
import {captureVariants} from './captureVariants';
import {installClock} from './pageClock';
import type {Scene, SceneContext} from './Scene';
import {DEFAULT_LANGUAGE_TAG, type Variant, VARIANTS} from './variants';

/** Ends a scene that has no more captures to take. */
const LAST_CAPTURE_TAKEN = Symbol('last capture taken');

export interface SceneRun {
  name: string;
  scene: Scene;
  /** The language in which the app starts. */
  languageTag: string;
  variants: Variant[];
  /** The captures to take, or all of them. */
  captureNames?: string[];
  isRetry?: boolean;
}

interface RunOptions {
  outputDirectory: string;
  deviceScaleFactor: number;
}

function listLanguageRuns(run: SceneRun, captureNames: string[]): SceneRun[] {
  return [...new Set(run.variants.map(variant => variant.languageTag))]
    .filter(languageTag => languageTag !== DEFAULT_LANGUAGE_TAG)
    .map(languageTag => ({
      ...run,
      languageTag,
      variants: run.variants.filter(
        variant => variant.languageTag === languageTag,
      ),
      captureNames,
      isRetry: false,
    }));
}

/**
 * Runs a scene on a fresh install. It switches the language for each capture, which
 * misses text that the app holds in its state. Resolves to the runs that repeat those
 * captures with the app started in each other language.
 */
export async function runScene(
  browser: Browser,
  run: SceneRun,
  {outputDirectory, deviceScaleFactor}: RunOptions,
): Promise<SceneRun[]> {
  const {name, scene, languageTag, variants, captureNames} = run;
  const preview = await PreviewPage.open(browser, {
    languageTag,
    deviceScaleFactor,
    preparePage: installClock,
  });
  const untranslatedNames: string[] = [];
  const capture = async (captureName: string): Promise<void> => {
    const {hasUntranslatedText} = await captureVariants(
      preview.page,
      captureName,
      {
        outputDirectory,
        variants:
          !captureNames || captureNames.includes(captureName) ? variants : [],
        sceneVariant: {...VARIANTS[0], languageTag},
      },
    );
    if (hasUntranslatedText) {
      untranslatedNames.push(captureName);
    }
    if (captureName === captureNames?.at(-1)) {
      throw LAST_CAPTURE_TAKEN;
    }
  };

  try {
    const t = createTranslator([languageTag]).t as SceneContext['t'];
    await scene({preview, t, capture}).catch(error => {
      if (error !== LAST_CAPTURE_TAKEN) {
        throw error;
      }
    });
    if (preview.errors.length > 0) {
      throw new AggregateError(preview.errors, 'The page threw an error');
    }
  } catch (error) {
    const fileName = `FAILED-${name.replace('/', '-')}.${languageTag}.png`;
    await preview.page.screenshot({path: path.join(outputDirectory, fileName)});
    throw error;
  } finally {
    await preview.page.close();
  }
  return captureNames || untranslatedNames.length === 0
    ? []
    : listLanguageRuns(run, untranslatedNames);
}
