import {createTranslator} from '../../translation';
import {TRANSLATIONS} from '../../translation/resources';

const LANGUAGES = ['de', 'fr', 'it', 'es', 'nl'];

/** `{a: {b: 'text'}}` becomes `[['a.b', 'text']]`. */
function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(TRANSLATIONS[language]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

test.each(LANGUAGES)(
  '%s has exactly the keys and placeholders of English',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

test.each(['en', ...LANGUAGES])('%s has no empty text', language => {
  expect(
    listEntries(TRANSLATIONS[language]).filter(
      ([, text]) => text.trim() === '',
    ),
  ).toEqual([]);
});

test.each(['en', ...LANGUAGES])(
  '%s has a no-break space between a value and its unit',
  language => {
    expect(
      listEntries(TRANSLATIONS[language]).filter(([, text]) =>
        /(\}\}|\d) (%|k?m|ft|h|min|V|m?Ah|[MG][Bo])(?![\p{L}’])/u.test(text),
      ),
    ).toEqual([]);
  },
);

test('the first supported language of the phone is used', () => {
  expect(createTranslator(['sv-SE', 'de-AT', 'en-GB']).t('common.cancel')).toBe(
    'Abbrechen',
  );
});

test('an unsupported language falls back to English', () => {
  expect(createTranslator(['sv-SE']).t('common.cancel')).toBe('Cancel');
});

test('French uses the singular for zero', () => {
  const {t} = createTranslator(['fr-FR']);
  expect(t('records.totals.spots', {count: 0})).toBe(
    t('records.totals.spots', {count: 1}).replace('1', '0'),
  );
});

test.each([
  ['fr-FR', '1\u202F000\u202F000 plans d’eau'],
  ['it-IT', '1.000.000 laghi'],
  ['es-ES', '1.000.000 lagos'],
])('%s has a plural for exactly one million', (languageTag, expected) => {
  const {t} = createTranslator([languageTag]);
  expect(t('records.totals.waters', {count: 1_000_000})).toBe(expected);
});

test('Italian does not name Sonar Mode like a power-saving mode', () => {
  expect(
    listEntries(TRANSLATIONS.it).filter(([, text]) =>
      /modalità eco\b/i.test(text),
    ),
  ).toEqual([]);
});
