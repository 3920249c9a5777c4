import AsyncStorage from '@react-native-async-storage/async-storage';
import TcpSockets from 'react-native-tcp-socket';
import UdpSockets from 'react-native-udp';

import type {Adapters} from '..';
import {appStateAdapter} from './appState';
import {NativeBleAdapter} from './ble/NativeBleAdapter';
import {readBuildConfig, readYandexSettings} from './buildSettings';
import {clipboardAdapter} from './clipboard';
import {compassAdapter} from './compass';
import {documentAdapter} from './documents';
import {fileAdapter} from './files';
import {hapticAdapter} from './haptics';
import {httpAdapter} from './http';
import {keepAwakeAdapter} from './keepAwake';
import {locationAdapter} from './location';
import {createNetworkAdapter} from './network';
import {
  createForegroundServiceAdapter,
  createNotificationAdapter,
} from './notifications';
import {permissionAdapter} from './permissions';
import {phoneProfile} from './phoneProfile';
import {photoAdapter} from './photos';
import {createSoundAdapter} from './sound';
import {sqliteAdapter} from './sqlite';
import {createSystemSettingsAdapter} from './systemSettings';
import {createTcpAdapter} from './tcp';
import {createUdpAdapter} from './udp';
import {createYandexAdapter} from './yandex/createYandexAdapter';

export function createNativeAdapters(): Omit<
  Adapters,
  'notificationTranslator'
> {
  const yandexSettings = readYandexSettings();
  return {
    ble: new NativeBleAdapter(),
    tcp: createTcpAdapter(TcpSockets),
    udp: createUdpAdapter(UdpSockets),
    sqlite: sqliteAdapter,
    files: fileAdapter,
    keyValue: AsyncStorage,
    documents: documentAdapter,
    photos: photoAdapter,
    http: httpAdapter,
    location: locationAdapter,
    compass: compassAdapter,
    permissions: permissionAdapter,
    clipboard: clipboardAdapter,
    keepAwake: keepAwakeAdapter,
    haptics: hapticAdapter,
    sound: createSoundAdapter(),
    appState: appStateAdapter,
    foregroundService: createForegroundServiceAdapter(),
    notifications: createNotificationAdapter(),
    network: createNetworkAdapter(),
    systemSettings: createSystemSettingsAdapter(),
    onlineMap: yandexSettings && createYandexAdapter(yandexSettings),
    phone: phoneProfile,
    config: readBuildConfig(),
  };
}
