import {Lifecycle} from '../../services/core/Lifecycle';

/** In the foreground until the test changes its store. */
export function createLifecycle() {
  return new Lifecycle({isForeground: () => true, onChange: () => () => {}});
}
