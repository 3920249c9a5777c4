import {Emitter} from './emitter';

const MAX_MESSAGE_LENGTH = 400;
const MAX_CAUSE_DEPTH = 3;
/** A coordinate with three decimals, or one scaled to an integer, locates a swim. The dotted form of an IP address stays. */
const COORDINATE_PATTERN =
  /(?<![\d.])\d+[.,]\d{3,}(?!\d|\.\d)|(?<![\w.-])-?\d{8,10}(?![\w-])/g;

const messages = new Emitter<string>();
export const onLogMessage = messages.subscribe;

function describeError(error: unknown, depth = 1): string {
  const hasCause = error instanceof Error && error.cause !== undefined;
  return hasCause && depth < MAX_CAUSE_DEPTH
    ? `${error}, caused by ${describeError(error.cause, depth + 1)}`
    : String(error);
}

/** Adds a transition or an expected failure to the diagnostic log. An error can quote data, so coordinates are removed. */
export function logEvent(message: string, error?: unknown): void {
  const text = error ? `${message}: ${describeError(error)}` : message;
  messages.emit(
    text
      .replace(COORDINATE_PATTERN, '#')
      .replace(/\s+/g, ' ')
      .slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** For a failure that no screen reports; it goes to the console too. */
export function logWarning(message: string, error: unknown): void {
  console.warn(`${message}: ${describeError(error)}`);
  logEvent(message, error);
}
