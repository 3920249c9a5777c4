// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import {TRANSLATIONS} from './resources';
import type {Translation} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

const FALLBACK_LANGUAGE = 'en';

interface TextTree {
  [key: string]: string | TextTree;
}

/**
 * Copies each `_other` text to `_many`. French, Italian and Spanish select `_many` for
 * exact millions, and i18next falls back to English when that key is missing.
 */
function addManyPlurals(tree: TextTree): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}

/** The screens and the notifications each have a translator. */
const resourcesByLanguage = new Map<string, {translation: TextTree}>();

function getResource(
  language: string,
  translation: TextTree,
): {translation: TextTree} {
  const resource = resourcesByLanguage.get(language) ?? {
    translation: addManyPlurals(translation),
  };
  resourcesByLanguage.set(language, resource);
  return resource;
}

function getLanguage(languageTag: string): string {
  return languageTag.split('-')[0];
}

/** Uses the first of the phone's languages that the app has; its full tag also selects number and date formats. */
export function createTranslator(languageTags: readonly string[]): i18n {
  const languageTag =
    languageTags.find(tag => getLanguage(tag) in TRANSLATIONS) ??
    FALLBACK_LANGUAGE;
  const usedLanguages = [getLanguage(languageTag), FALLBACK_LANGUAGE];
  const translator = createInstance();
  translator.init({
    lng: languageTag,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS)
        .filter(([language]) => usedLanguages.includes(language))
        .map(([language, translation]) => [
          language,
          getResource(language, translation),
        ]),
    ),
    initAsync: false,
    // React renders strings as text, so escaping would show entities.
    interpolation: {escapeValue: false},
  });
  return translator;
}
