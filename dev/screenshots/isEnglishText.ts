import {en} from '../../translation/resources/en';

/** A shorter text can be a name, or the same in another language. */
const MIN_LITERAL_LENGTH = 16;
const PLACEHOLDER_PATTERN = /{{.*?}}/;

function listTemplates(tree: object): string[] {
  return Object.values(tree).flatMap(value =>
    typeof value === 'string' ? value : listTemplates(value),
  );
}

const ENGLISH_LITERALS = listTemplates(en)
  .map(template => template.split(PLACEHOLDER_PATTERN))
  .filter(literals => literals.join('').length >= MIN_LITERAL_LENGTH);

/** Whether `text` contains one of the app's English sentences. */
export function isEnglishText(text: string): boolean {
  return ENGLISH_LITERALS.some(literals =>
    literals.every(literal => text.includes(literal)),
  );
}
