import {useSyncExternalStore} from 'react';

import type {Operation} from '../../../models/operation';
import {useServices} from './useServices';

export function useActiveOperation(): Operation | null {
  const {getActiveOperation, onOperationChange} = useServices();
  return useSyncExternalStore(onOperationChange, () => getActiveOperation());
}
