import {useTranslation} from 'react-i18next';

import type {Device, DeviceKind} from '../../models/device';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';

interface ConnectionActions {
  /** Resolves to false if the connected device of `kind` is at work and the user wants to keep it. */
  confirmInterruption(kind: DeviceKind): Promise<boolean>;
  connect(device: Device): Promise<void>;
  disconnect(kind: DeviceKind): Promise<void>;
}

/** Connects and disconnects saved devices, asking first when that cuts off an operation. */
export function useConnectionActions(): ConnectionActions {
  const {t} = useTranslation();
  const {connections, getActiveOperation} = useServices();
  const confirm = useConfirm();

  async function confirmInterruption(kind: DeviceKind): Promise<boolean> {
    const connection = connections.store.getState()[kind];
    const operation = connection && getActiveOperation(connection.device.id);
    if (!operation) {
      return true;
    }
    return confirm({
      title: t('devices.interruption.title', {name: connection.device.name}),
      message: t(`devices.interruption.${operation}`),
      confirmLabel: t('devices.disconnect'),
      destructive: true,
    });
  }

  return {
    confirmInterruption,
    connect: async device => {
      const current = connections.store.getState()[device.kind];
      if (
        current?.device.id === device.id ||
        (await confirmInterruption(device.kind))
      ) {
        // Screens show the reason from the connection's `failure`.
        await connections.connect(device).catch(() => undefined);
      }
    },
    disconnect: async kind => {
      if (await confirmInterruption(kind)) {
        connections.disconnect(kind);
      }
    },
  };
}
