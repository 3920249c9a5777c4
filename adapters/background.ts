import type {Alert} from '../models/alert';
import type {Workload} from '../models/background';
import type {Listener, Unsubscribe} from '../models/emitter';
import type {OpenMissionState} from '../models/missionState';
import type {Settings} from '../models/settings';
import type {SoundName} from '../models/sound';

export type NotificationActionId = 'stop' | 'silence';

export interface NotificationContent {
  /** Android's settings list the notification under this name. */
  channelName: string;
  title: string;
  body: string;
  action: {id: NotificationActionId; label: string} | null;
}

/** Without the `notifications` permission the system shows nothing. */
export interface NotificationAdapter {
  /** Replaces a notification with the same `id`, without drawing attention again. */
  show(id: string, content: NotificationContent): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Includes those of an earlier launch, and leaves the foreground service's. */
  cancelAll(): Promise<void>;
  /** Also fires for the foreground service's notification. Swiping an alert away counts as `silence`. */
  onAction(listener: Listener<NotificationActionId>): Unsubscribe;
}

export const SERVICE_TYPES = [
  'connectedDevice',
  'dataSync',
  'location',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Android's foreground service, which keeps the timers running. Wait for each call before the next. */
export interface ForegroundServiceAdapter {
  /** False on iOS. */
  readonly isSupported: boolean;
  /**
   * Starts the service, or updates its notification. Android allows a start or a change of `types`
   * only in the foreground, and `location` only with that permission.
   */
  run(content: NotificationContent, types: ServiceType[]): Promise<void>;
  /** Call it only while the service runs. */
  stop(): Promise<void>;
}

/** One sound at a time, with vibration, also in the background and with the phone silenced. */
export interface SoundAdapter {
  /** Which of the phone's volumes applies. */
  readonly volume: 'alarm' | 'media';
  play(name: SoundName, isLooping: boolean): Promise<void>;
  stop(): void;
}

/** What the foreground service's notification reports. */
export interface BackgroundStatus {
  operation: Workload['operation'];
  mission: OpenMissionState | null;
  recordedMs: number;
  links: {
    name: string;
    isConnected: boolean;
    isLost: boolean;
    batteryPct: number | null;
  }[];
}

/** Translates for the services, which hold no text and must not depend on a render. */
export interface NotificationTranslator {
  describeStatus(
    status: BackgroundStatus,
    settings: Settings,
  ): NotificationContent;
  describeAlert(alert: Alert, settings: Settings): NotificationContent;
}
