export const ACTIVATION_CODE_LENGTH = 16;
const ACTIVATION_GROUP_LENGTH = 4;

/**
 * Drops separators and converts to upper case. It does not truncate,
 * so that a code with an extra character is refused and not sent as another code.
 */
export function normalizeActivationCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export type ActivationCodeProblem =
  'incomplete' | 'tooLong' | 'invalidCharacter';

/** Null when the normalized `code` can be sent. */
export function findActivationCodeProblem(
  code: string,
): ActivationCodeProblem | null {
  if (/[^A-Z0-9]/.test(code)) {
    return 'invalidCharacter';
  }
  if (code.length > ACTIVATION_CODE_LENGTH) {
    return 'tooLong';
  }
  return code.length < ACTIVATION_CODE_LENGTH ? 'incomplete' : null;
}

/** Groups a normalized `code` in fours, without a trailing separator, so that backspace removes a character. */
export function formatActivationCode(code: string): string {
  const groups: string[] = [];
  for (let index = 0; index < code.length; index += ACTIVATION_GROUP_LENGTH) {
    groups.push(code.slice(index, index + ACTIVATION_GROUP_LENGTH));
  }
  return groups.join('-');
}
