// Long computations are generators that yield between short steps, and set no timer themselves.

/** The least progress to report, since each report renders the map's screen. */
export const PROGRESS_STEP = 0.05;

/** Maps the progress of `steps` onto the range from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Generator<number, Result>,
  start: number,
  end: number,
): Generator<number, Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield start + (end - start) * step.value;
  }
  return step.value;
}

/** Runs `steps` to their end, awaiting `onStep` after each. */
export async function runSteps<Value, Result>(
  steps: Generator<Value, Result>,
  onStep: (value: Value) => Promise<void>,
): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    await onStep(step.value);
  }
  return step.value;
}
