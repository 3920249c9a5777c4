import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';

import {StoredValue} from '../common/StoredValue';
import type {CoreServices} from '../core';
import type {ConnectionManager} from './ConnectionManager';
import type {Connections} from './types';

interface Dependencies extends CoreServices {
  connections: ConnectionManager;
}

function getDeviceIds({boat, sonar}: Connections): string[] {
  return [boat, sonar].flatMap(connection => connection?.device.id ?? []);
}

/**
 * Stores which devices are in use, which a device is until the angler disconnects it. Call it once at launch.
 * With `shouldReconnect` it starts to reconnect those of the last run, and does not wait for their links.
 */
export async function restoreLinks(
  {adapters, connections, disposer, records}: Dependencies,
  shouldReconnect: boolean,
): Promise<void> {
  const storedIds = new StoredValue(
    adapters.keyValue,
    'linkedDevices',
    z.array(z.string()),
  );
  let savedIds = (await storedIds.load()) ?? [];
  for (const id of shouldReconnect ? savedIds : []) {
    const device = await records.devices.get(id);
    // A boat on a mission already has the link.
    if (device && !connections.store.getState()[device.kind]) {
      connections.resume(device);
    }
  }

  const saveChangedIds = (): void => {
    const ids = getDeviceIds(connections.store.getState());
    if (!shallow(ids, savedIds)) {
      savedIds = ids;
      void storedIds.save(ids.length > 0 ? ids : null);
    }
  };
  saveChangedIds();
  disposer.add(connections.store.subscribe(saveChangedIds));
}
