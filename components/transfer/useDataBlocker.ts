import {useStore} from 'zustand';

import type {DataBlocker} from '../../services/transfer/backup/BackupService';
import {useServices} from '../generic/useServices';

/** Why the data cannot be replaced or deleted now; null when it can. */
export function useDataBlocker(): DataBlocker | null {
  const {autopilot, backups, firmware, recorder} = useServices();
  const getBlocker = (): DataBlocker | null => backups.getBlocker();
  // Each of the three stores can change the answer.
  useStore(autopilot.store, getBlocker);
  useStore(firmware.store, getBlocker);
  return useStore(recorder.store, getBlocker);
}
