import type {Listener, Unsubscribe} from '../models/emitter';
import type {Position} from '../models/position';

export interface PhoneFix extends Position {
  accuracyM: number;
}

export interface LocationAdapter {
  /** Reports about one fix a second. Needs the location permission; only one watcher may be active. */
  watch(listener: Listener<PhoneFix>): Unsubscribe;
}

/** `bluetooth` covers everything that a scan needs on this platform, location included. */
export type PermissionName = 'bluetooth' | 'location' | 'notifications';

export interface PermissionAdapter {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it; true when granted. */
  request(name: PermissionName): Promise<boolean>;
}

export interface ClipboardAdapter {
  setText(text: string): void;
}

export interface KeepAwakeAdapter {
  setEnabled(enabled: boolean): void;
}

export type HapticEffect = 'selection' | 'success' | 'warning';

export interface HapticAdapter {
  trigger(effect: HapticEffect): void;
}

export interface AppStateAdapter {
  isForeground(): boolean;
  onChange(listener: Listener<boolean>): Unsubscribe;
  /** False in the background, and on iOS also under Control Centre or a call, where the app runs but gets no touches. */
  isInteractive(): boolean;
  onInteractiveChange(listener: Listener<boolean>): Unsubscribe;
}

export interface NetworkAdapter {
  /** The system's own estimate; it makes no request. */
  isOnline(): boolean;
  onChange(listener: Listener<boolean>): Unsubscribe;
}

export interface SystemSettingsAdapter {
  /** False on iOS, where the two radio methods open the app's settings instead. */
  canOpenRadioSettings: boolean;
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}

export interface PhoneProfile {
  isTablet: boolean;
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166 country code. */
  regionCode: string;
}

export interface BuildConfig {
  appVersion: string;
  /** The firmware record's URL, with `{model}` where the model name goes; null in a build without updates. */
  firmwareUrlTemplate: string | null;
}
