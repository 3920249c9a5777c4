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

/** Uses the first of the phone's languages that the app has; its full tag also selects number and date formats. */
export function createTranslator(languageTags: readonly string[]): i18n {
  const translator = createInstance();
  translator.init({
    lng: languageTags.find(tag => tag.split('-')[0] in TRANSLATIONS) ?? 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [
        language,
        {translation},
      ]),
    ),
    initAsync: false,
    // React renders strings as text, so escaping would show entities.
    interpolation: {escapeValue: false},
  });
  return translator;
}
