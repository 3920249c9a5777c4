import {useTranslation} from 'react-i18next';

import type {Device, DeviceKind} from '../../models/device';
import {mayMoveWithoutLink} from '../../models/missionState';
import {findWifiDevice} from '../../services/connection/selectors';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';

interface ConnectionActions {
  /** Resolves to false if `device` has an active operation and the user declines to interrupt it. */
  confirmDisconnect(device: Device): Promise<boolean>;
  /** Before another device of `kind` is added: a busy one is disconnected, unless the user declines. An idle one stays. */
  interruptOperation(kind: DeviceKind): Promise<boolean>;
  /** Resolves to false if a device is connected over Wi-Fi and the user wants to stay on its network. */
  confirmWifiChange(): Promise<boolean>;
  connect(device: Device): Promise<void>;
  disconnect(device: Device): Promise<void>;
}

/** Connects and disconnects saved devices, asking first when that interrupts an operation. */
export function useConnectionActions(): ConnectionActions {
  const {t} = useTranslation();
  const {autopilot, connections, driving, getActiveOperation} = useServices();
  const confirm = useConfirm();

  /** Lets a boat near Home hold still, and returns what losing the link would still interrupt. */
  async function prepareDisconnect({id}: Device): Promise<string | null> {
    if (connections.store.getState().boat?.device.id === id) {
      await driving.holdNearHome();
    }
    const state = autopilot.getMissionState(id);
    const reason =
      getActiveOperation(id) ??
      (state.status && mayMoveWithoutLink(state) ? 'failsafe' : null);
    return reason && t(`devices.interruption.${reason}`);
  }

  function confirmInterruption(
    {name}: Device,
    warning: string,
  ): Promise<boolean> {
    return confirm({
      title: t('devices.interruption.title', {name}),
      message: warning,
      confirmLabel: t('devices.disconnect'),
      destructive: true,
    });
  }

  async function confirmDisconnect(device: Device): Promise<boolean> {
    const warning = await prepareDisconnect(device);
    return !warning || confirmInterruption(device, warning);
  }

  return {
    confirmDisconnect,
    interruptOperation: async kind => {
      const device = connections.store.getState()[kind]?.device;
      const warning = device && (await prepareDisconnect(device));
      if (!warning) {
        return true;
      }
      const isConfirmed = await confirmInterruption(device, warning);
      if (isConfirmed) {
        connections.disconnectDevice(device.id);
      }
      return isConfirmed;
    },
    confirmWifiChange: async () => {
      const device = findWifiDevice(connections.store.getState());
      if (!device) {
        return true;
      }
      const warning = await prepareDisconnect(device);
      const message = t('devices.wifiChange.message', {name: device.name});
      return confirm({
        title: t('devices.wifiChange.title'),
        message: warning ? `${message} ${warning}` : message,
        confirmLabel: t('devices.wifiChange.confirm'),
        destructive: warning !== null,
      });
    },
    connect: async device => {
      const current = connections.store.getState()[device.kind]?.device;
      if (
        !current ||
        current.id === device.id ||
        (await confirmDisconnect(current))
      ) {
        // Screens show the reason from the connection's `failure`.
        await connections.connect(device).catch(() => undefined);
      }
    },
    disconnect: async device => {
      if (await confirmDisconnect(device)) {
        connections.disconnectDevice(device.id);
      }
    },
  };
}
