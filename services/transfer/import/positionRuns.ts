// `JSON.parse` would block on the positions of a very long feature, so they pass through it as strings and are parsed as they are used.
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';

const MAX_PLAIN_LENGTH = 256 * 1024;
/** A string, which stays as it is, or up to 500 consecutive positions. */
const RUN_PATTERN =
  /"[^"\\]*(?:\\[^][^"\\]*)*"?|(\[[-+.,\deE\s]{1,200}\](?:\s*,\s*\[[-+.,\deE\s]{1,200}\]){1,499})/g;

/** Read the result's coordinate arrays with `expandRuns`. */
export async function parseFeature(text: string, task: Task): Promise<unknown> {
  if (text.length <= MAX_PLAIN_LENGTH) {
    return parseJson(text);
  }
  const parts: string[] = [];
  let start = 0;
  for (const {1: run, index} of text.matchAll(RUN_PATTERN)) {
    await task.checkpoint();
    if (run) {
      parts.push(text.slice(start, index), JSON.stringify(`[${run}]`));
      start = index + run.length;
    }
  }
  return parseJson(parts.join('') + text.slice(start));
}

export function* expandRuns(items: unknown[]): Generator<unknown> {
  for (const item of items) {
    if (typeof item === 'string' && item.startsWith('[')) {
      yield* parseJson(item) as unknown[];
    } else {
      yield item;
    }
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TransferError({reason: 'malformedJson'}, {cause});
  }
}
