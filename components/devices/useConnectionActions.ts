import {useTranslation} from 'react-i18next';

import type {Device, DeviceKind} from '../../models/device';
import {mayMoveWithoutLink} from '../../models/missionState';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';

interface ConnectionActions {
  /** Resolves to false if `device` has an active operation and the user declines to interrupt it. */
  confirmDisconnect(device: Device): Promise<boolean>;
  /** The same for the connected device of `kind`. */
  confirmInterruption(kind: DeviceKind): Promise<boolean>;
  connect(device: Device): Promise<void>;
  disconnect(kind: DeviceKind): Promise<void>;
}

/** Connects and disconnects saved devices, asking first when that interrupts an operation. */
export function useConnectionActions(): ConnectionActions {
  const {t} = useTranslation();
  const {autopilot, connections, driving, getActiveOperation} = useServices();
  const confirm = useConfirm();

  async function confirmDisconnect({id, name}: Device): Promise<boolean> {
    if (connections.store.getState().boat?.device.id === id) {
      await driving.holdNearHome();
    }
    const state = autopilot.getMissionState(id);
    const reason =
      getActiveOperation(id) ??
      (state.status && mayMoveWithoutLink(state) ? 'failsafe' : null);
    return (
      !reason ||
      confirm({
        title: t('devices.interruption.title', {name}),
        message: t(`devices.interruption.${reason}`),
        confirmLabel: t('devices.disconnect'),
        destructive: true,
      })
    );
  }

  async function confirmInterruption(kind: DeviceKind): Promise<boolean> {
    const connection = connections.store.getState()[kind];
    return !connection || confirmDisconnect(connection.device);
  }

  return {
    confirmDisconnect,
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
