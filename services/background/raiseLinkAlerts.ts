import type {AlertSeverity} from '../../models/alert';
import type {Device, DeviceKind} from '../../models/device';
import {isOnMission} from '../../models/missionState';
import type {BackgroundDependencies} from './getWorkload';

/** Leaves time for the first retry, 5 s after the loss. */
export const LINK_ALERT_DELAY_MS = 8000;
/** At the edge of its range a link comes and goes, so soon after one alert the next needs a longer loss. */
export const REPEATED_LINK_ALERT_DELAY_MS = 30_000;
const REPETITION_WINDOW_MS = 120_000;

interface LinkLoss {
  device: Device;
  startMs: number;
  timer: ReturnType<typeof setTimeout>;
  isRaised: boolean;
}

/** Raises an alert when a link stays lost during a trip, or during a recording in the background. */
export function raiseLinkAlerts(dependencies: BackgroundDependencies): void {
  const {alerts, autopilot, connections, disposer, lifecycle, recorder} =
    dependencies;
  const losses = new Map<string, LinkLoss>();
  const lastAlertEndMs = new Map<string, number>();

  function getSeverity({id, kind}: Device): AlertSeverity | null {
    if (isOnMission(autopilot.getMissionState(id))) {
      return 'safety';
    }
    const isRecording =
      recorder.store.getState().isActive &&
      connections.store.getState()[kind]?.device.id === id;
    return isRecording ? 'warning' : null;
  }

  /** Without Bluetooth data, iOS would suspend the app before a delayed alert. */
  function isSuspensionImminent(): boolean {
    const {isForeground, backgroundMode} = lifecycle.store.getState();
    return !isForeground && backgroundMode === 'bluetooth';
  }

  function getDelayMs(deviceId: string): number {
    if (isSuspensionImminent()) {
      return 0;
    }
    const lastEndMs = lastAlertEndMs.get(deviceId) ?? -Infinity;
    return performance.now() - lastEndMs < REPETITION_WINDOW_MS
      ? REPEATED_LINK_ALERT_DELAY_MS
      : LINK_ALERT_DELAY_MS;
  }

  function raiseAlert(loss: LinkLoss): void {
    const {id: deviceId, name} = loss.device;
    const severity = getSeverity(loss.device);
    // On screen, an interrupted recording has its own message.
    if (severity === 'safety' || (severity && !lifecycle.isForeground())) {
      loss.isRaised = true;
      alerts.clear({kind: 'linkRestored', deviceId});
      alerts.raise({kind: 'linkLost', severity, deviceId, name});
    }
  }

  function beginLoss(kind: DeviceKind): void {
    const device = connections.store.getState()[kind]?.device;
    if (device) {
      const loss: LinkLoss = {
        device,
        startMs: performance.now(),
        timer: setTimeout(() => raiseAlert(loss), getDelayMs(device.id)),
        isRaised: false,
      };
      losses.set(device.id, loss);
    }
  }

  function endLoss({device, timer}: LinkLoss): void {
    clearTimeout(timer);
    losses.delete(device.id);
    alerts.clear({kind: 'linkLost', deviceId: device.id});
  }

  function handleReconnection(loss: LinkLoss): void {
    const {id: deviceId, name} = loss.device;
    endLoss(loss);
    if (!loss.isRaised) {
      return;
    }
    lastAlertEndMs.set(deviceId, performance.now());
    if (!lifecycle.isForeground()) {
      // The angler has heard an alarm, and must find its reason on return.
      alerts.raise({
        kind: 'linkRestored',
        severity: 'warning',
        deviceId,
        name,
        durationMs: performance.now() - loss.startMs,
      });
    }
  }

  function endIrrelevantLosses(): void {
    for (const loss of losses.values()) {
      if (getSeverity(loss.device) === null) {
        endLoss(loss);
      }
    }
  }

  disposer.add(() => losses.forEach(({timer}) => clearTimeout(timer)));
  disposer.add(
    lifecycle.store.subscribe(() => {
      if (isSuspensionImminent()) {
        losses.forEach(raiseAlert);
      }
    }),
  );
  disposer.add(dependencies.onOperationChange(endIrrelevantLosses));
  disposer.add(
    connections.onDisconnected(({kind, reason}) =>
      reason === 'lost' ? beginLoss(kind) : endIrrelevantLosses(),
    ),
  );
  disposer.add(
    connections.onConnected(({kind}) => {
      const loss = losses.get(
        connections.store.getState()[kind]?.device.id ?? '',
      );
      if (loss) {
        handleReconnection(loss);
      }
    }),
  );
}
