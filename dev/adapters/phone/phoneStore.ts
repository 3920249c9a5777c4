import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  NotificationContent,
  ServiceType,
} from '../../../adapters/background';
import type {PermissionName} from '../../../adapters/system';
import type {SoundName} from '../../../models/sound';

export const PLATFORM_NAMES = ['android', 'ios'] as const;
/** The user grants an `unasked` permission when the app asks. */
export const PERMISSION_STATES = ['granted', 'unasked', 'refused'] as const;

export interface PhoneState {
  platform: (typeof PLATFORM_NAMES)[number];
  permissions: Record<PermissionName, (typeof PERMISSION_STATES)[number]>;
  isForeground: boolean;
  isKilled: boolean;
  /** `content` is null when Android has dropped it for lack of the permission. */
  service: {content: NotificationContent | null; types: ServiceType[]} | null;
  /** A location watcher runs that was started in the foreground. */
  hasLocationSession: boolean;
  sound: {name: SoundName; isLooping: boolean} | null;
  /** By ID. They outlive the process. */
  notifications: Record<string, NotificationContent>;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(): PhoneStore {
  return createStore<PhoneState>(() => ({
    platform: 'android',
    permissions: {
      bluetooth: 'granted',
      location: 'granted',
      notifications: 'granted',
    },
    isForeground: true,
    isKilled: false,
    service: null,
    hasLocationSession: false,
    sound: null,
    notifications: {},
  }));
}
