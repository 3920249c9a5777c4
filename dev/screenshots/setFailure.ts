import type {FailureName} from '../simulators/failures';
import type {SceneContext} from './Scene';

export function setFailure(
  {preview}: SceneContext,
  name: FailureName,
  isEnabled: boolean,
): Promise<void> {
  return preview.evaluate(
    ({simulation}, failure) =>
      simulation.setFailure(failure.name, failure.isEnabled),
    {name, isEnabled},
  );
}
