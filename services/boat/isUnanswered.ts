import {CommandError} from '../../models/deviceCommand';

/** True when the boat neither acknowledged nor refused a command, and so may have carried it out. */
export function isUnanswered(error: unknown): boolean {
  return (
    error instanceof CommandError &&
    (error.failure === 'timeout' || error.failure === 'disconnected')
  );
}
