import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {DeviceKind, Feature} from '../models/device';
import type {Position} from '../models/position';
import type {RecordFilter, RecordQuery} from '../services/database/RecordTable';

/** The record kinds that have a segment in Records, in the segments' order. */
export const LISTED_KINDS = [
  'spots',
  'scans',
  'routes',
  'waters',
  'catches',
] as const;

export type ListedKind = (typeof LISTED_KINDS)[number];

export type LiveStackParams = {
  LiveOverview: undefined;
};

export type MapStackParams = {
  MapOverview:
    | {
        waterId?: string;
        spotId?: string;
        scanId?: string;
        routeId?: string;
        /** For a record that has no pin of its own. */
        position?: Position;
        /** Opens the route in the editor instead of previewing its trip. */
        isEditing?: boolean;
      }
    | undefined;
  MapAreas: {waterId: string};
};

/** A swipe moves between the records that `query` lists. */
export type RecordDetailParams = {id: string; query?: RecordQuery};

export type StatisticsFilter = Pick<RecordFilter, 'waterId' | 'year'>;

export type RecordsStackParams = {
  RecordList:
    ({kind?: ListedKind; spotId?: string} & StatisticsFilter) | undefined;
  SpotDetail: RecordDetailParams;
  ScanDetail: RecordDetailParams;
  RouteDetail: RecordDetailParams;
  WaterDetail: RecordDetailParams;
  CatchDetail: RecordDetailParams;
  Statistics: StatisticsFilter;
  VisitList: Pick<RecordFilter, 'waterId'>;
  VisitDetail: RecordDetailParams;
};

export type RecordDetailScreen = Exclude<
  keyof RecordsStackParams,
  'RecordList' | 'Statistics' | 'VisitList'
>;

export type DevicesStackParams = {
  DeviceList: undefined;
  DeviceDetail: {deviceId: string};
};

export type SettingsStackParams = {
  SettingsOverview: undefined;
  Sounds: undefined;
  About: undefined;
  Licenses: undefined;
};

export type TabParams = {
  LiveTab: NavigatorScreenParams<LiveStackParams> | undefined;
  MapTab: NavigatorScreenParams<MapStackParams> | undefined;
  RecordsTab: NavigatorScreenParams<RecordsStackParams> | undefined;
  DevicesTab: NavigatorScreenParams<DevicesStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Connect: {kind?: DeviceKind} | undefined;
  Activation: {deviceId: string; feature: Feature};
  FirmwareUpdate: {deviceId: string};
  BoatCheck: {deviceId: string};
  SpotAim: {id: string};
  SpotEdit: {id: string};
  ScanEdit: {id: string};
  CatchAdd: undefined;
  CatchEdit: {id: string};
  Photos: {catchId: string; index: number};
  /** With `frameIndex`, it opens paused at that ping. */
  Playback: {scanId: string; frameIndex?: number};
  Terrain: {waterId: string};
  ScanProfile: {scanId: string};
  Compare: {scanIds: [string, string]};
  /** `documentUrl` is a file that another app has opened with this one. */
  Import: {documentUrl: string} | undefined;
  ShareWater: {waterId: string};
  Backup: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
export type RecordsScreenProps<Name extends keyof RecordsStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<RecordsStackParams, Name>,
    NativeStackScreenProps<RootStackParams>
  >;
export type SettingsScreenProps<Name extends keyof SettingsStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<SettingsStackParams, Name>,
    NativeStackScreenProps<RootStackParams>
  >;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its default types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface exists to be merged.
    interface RootParamList extends RootStackParams {}
  }
}
