// A spreadsheet reads cells in its own language, so the words are those of all the app's languages.
const MONTH_NAMES = `
  january february march april may june july august september october november december
  januar jänner februar märz mrz mai juni juli oktober dezember
  janvier février mars avril juin juillet août septembre octobre novembre décembre
  gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre dicembre
  enero febrero abril mayo junio julio septiembre octubre noviembre diciembre
  januari februari maart mrt mei augustus`
  .trim()
  .split(/\s+/);
const MIN_ABBREVIATION_LENGTH = 3;
/** As in 1e5, 5 pm, 2024-05-03T08:15 and 5 de mayo. */
const VALUE_WORD_PATTERN = /^(e|[ap]m?|t|de)$/;
const BOOLEAN_PATTERN =
  /^(true|false|wahr|falsch|vrai|faux|vero|verdadero|falso|waar|onwaar)$/;
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Whether a spreadsheet would run `text` as a formula, or turn it into a number, a date or a boolean. */
export function isConvertibleText(text: string): boolean {
  const value = text.trim().toLowerCase();
  const words: string[] = value.match(/\p{L}+/gu) ?? [];
  return (
    FORMULA_PATTERN.test(text) ||
    BOOLEAN_PATTERN.test(value) ||
    (/\d/.test(value) && words.every(isValueWord))
  );
}

function isValueWord(word: string): boolean {
  return word.length < MIN_ABBREVIATION_LENGTH
    ? VALUE_WORD_PATTERN.test(word)
    : MONTH_NAMES.some(name => name.startsWith(word));
}
