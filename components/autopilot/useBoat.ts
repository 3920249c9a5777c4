import {useStore} from 'zustand';
import {useShallow} from 'zustand/shallow';

import type {Connection} from '../../services/connection/types';
import {useServices} from '../generic/hooks/useServices';

/** Selects from the boat's connection; renders only when the result changes, compared shallowly. */
export function useBoat<Value>(
  selector: (boat: Connection | null) => Value,
): Value {
  return useStore(
    useServices().connections.store,
    useShallow(({boat}) => selector(boat)),
  );
}
