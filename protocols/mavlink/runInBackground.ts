import {CommandError} from '../../models/deviceCommand';
import {logEvent} from '../../models/log';

/** Logs the failure of a request that nobody waits for. A closed link is logged once, by its connection. */
export function logFailure(description: string, error: unknown): void {
  if (!(error instanceof CommandError && error.failure === 'disconnected')) {
    logEvent(`${description} failed`, error);
  }
}

export function runInBackground(
  description: string,
  request: Promise<unknown>,
): void {
  request.catch(error => logFailure(description, error));
}
