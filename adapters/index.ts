import type {
  ForegroundServiceAdapter,
  NotificationAdapter,
  NotificationTranslator,
  SoundAdapter,
} from './background';
import type {CompassAdapter} from './compass';
import type {DocumentAdapter} from './documents';
import type {HttpAdapter} from './http';
import type {OnlineMapAdapter} from './map';
import type {PhotoAdapter} from './photos';
import type {FileAdapter, KeyValueAdapter, SqliteAdapter} from './storage';
import type {
  AppStateAdapter,
  BuildConfig,
  ClipboardAdapter,
  HapticAdapter,
  KeepAwakeAdapter,
  LocationAdapter,
  NetworkAdapter,
  PermissionAdapter,
  PhoneProfile,
  SystemSettingsAdapter,
} from './system';
import type {BleAdapter, TcpAdapter, UdpAdapter} from './transport';

/** Everything that the app needs from the phone. An entry point creates these and hands them to `App`. */
export interface Adapters {
  ble: BleAdapter;
  tcp: TcpAdapter;
  udp: UdpAdapter;
  sqlite: SqliteAdapter;
  files: FileAdapter;
  keyValue: KeyValueAdapter;
  documents: DocumentAdapter;
  photos: PhotoAdapter;
  http: HttpAdapter;
  location: LocationAdapter;
  compass: CompassAdapter;
  permissions: PermissionAdapter;
  clipboard: ClipboardAdapter;
  keepAwake: KeepAwakeAdapter;
  haptics: HapticAdapter;
  sound: SoundAdapter;
  appState: AppStateAdapter;
  foregroundService: ForegroundServiceAdapter;
  notifications: NotificationAdapter;
  notificationTranslator: NotificationTranslator;
  network: NetworkAdapter;
  systemSettings: SystemSettingsAdapter;
  /** Null in a build without a map API key. */
  onlineMap: OnlineMapAdapter | null;
  phone: PhoneProfile;
  config: BuildConfig;
}

export type TransportAdapters = Pick<Adapters, 'ble' | 'tcp' | 'udp'>;
