import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Device} from '../../models/device';
import {
  findConnection,
  getLinkState,
} from '../../services/connection/selectors';
import type {Connection} from '../../services/connection/types';
import {useServices} from '../generic/hooks/useServices';
import {useRecordQuery} from '../queries/useRecordQuery';

export function useConnection(deviceId: string): Connection | null {
  return useStore(useServices().connections.store, connections =>
    findConnection(connections, deviceId),
  );
}

/** Unlike `useConnection`, this does not render again for each status. */
export function useLinkState(
  deviceId: string,
): Pick<Connection, 'state' | 'failure'> {
  const {store, candidateStore} = useServices().connections;
  const candidate = useStore(candidateStore, candidates =>
    findConnection(candidates, deviceId),
  );
  return useStore(
    store,
    useShallow(connections =>
      getLinkState(findConnection(connections, deviceId) ?? candidate),
    ),
  );
}

/** Undefined while loading, and null when no such device is saved. */
export function useDevice(deviceId: string): Device | null | undefined {
  const connectedDevice = useStore(
    useServices().connections.store,
    connections => findConnection(connections, deviceId)?.device,
  );
  const {data, isError} = useRecordQuery(
    'devices',
    ['get', deviceId],
    records => records.devices.get(deviceId),
  );
  return connectedDevice ?? (isError ? null : data);
}
