import {useStore} from 'zustand';

import type {Settings} from '../../../models/settings';
import {useServices} from './useServices';

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useServices().settings.store, selector);
}
