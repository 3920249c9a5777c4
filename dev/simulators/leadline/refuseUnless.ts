import type {RefusalReason} from '../../../models/deviceCommand';

export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`Command refused: ${reason}`);
  }
}

/** Ends a command's execution; the device answers with a refusal for `reason`. */
export function refuseUnless(
  condition: unknown,
  reason: RefusalReason,
): asserts condition {
  if (!condition) {
    throw new Refusal(reason);
  }
}
