import type {TraceSource} from '../../models/areaDraft';
import type {Unsubscribe} from '../../models/emitter';
import type {Position} from '../../models/position';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {CoreServices} from '../core';

/** A coarser fix would put the bank well inside the water, or the water on the bank. */
const MAX_FIX_ERROR_M = 12;

export type TraceDependencies = Pick<CoreServices, 'keepAwake' | 'location'> &
  Pick<DeviceServices, 'connections'>;

/** Calls `listener` now and with each change; null while the source has no usable fix. */
export function watchTraceSource(
  {connections, keepAwake, location}: TraceDependencies,
  source: TraceSource,
  listener: (position: Position | null) => void,
): Unsubscribe {
  const reportBoat = (): void =>
    listener(getFreshPosition(connections.store.getState().boat));
  const reportPhone = (): void => {
    const {fix} = location.store.getState();
    const isUsable = fix !== null && fix.accuracyM <= MAX_FIX_ERROR_M;
    listener(isUsable ? location.getPosition() : null);
  };
  const subscriptions =
    source === 'boat'
      ? [connections.store.subscribe(reportBoat)]
      : [location.store.subscribe(reportPhone), location.acquire()];
  // The phone's receiver stops when the screen locks.
  subscriptions.push(keepAwake.acquire());
  (source === 'boat' ? reportBoat : reportPhone)();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
