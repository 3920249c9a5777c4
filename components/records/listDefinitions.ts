import type {ComponentType} from 'react';

import type {RecordModels} from '../../models/recordKinds';
import type {RecordSort} from '../../services/database/RecordTable';
import type {IconName} from '../generic/display/Icon';
import type {ListedKind, RecordDetailScreen} from '../navigation';
import {CatchRow} from './catches/CatchRow';
import {RouteRow, type RowProps, ScanRow, SpotRow} from './list/recordRows';
import {WaterCard} from './waters/WaterCard';

export type ListedRecord = RecordModels[ListedKind];

interface ListDefinition<Model> {
  icon: IconName;
  Row: ComponentType<RowProps<Model>>;
  detailScreen: RecordDetailScreen;
  sorts: RecordSort[];
  /** The date that groups the rows by month; without it they are not grouped. */
  getDate?(record: Model): string;
  /** What the empty list offers. */
  emptyAction: 'openMap' | 'openLive' | 'createWater' | 'addCatch';
}

/** How Records shows each kind. */
export const LIST_DEFINITIONS: {
  [Kind in ListedKind]: ListDefinition<RecordModels[Kind]>;
} = {
  spots: {
    icon: 'map-marker',
    Row: SpotRow,
    detailScreen: 'SpotDetail',
    sorts: ['newest', 'name', 'depth'],
    getDate: spot => spot.createdAt,
    emptyAction: 'openMap',
  },
  scans: {
    icon: 'radar',
    Row: ScanRow,
    detailScreen: 'ScanDetail',
    sorts: ['newest', 'name', 'depth'],
    getDate: scan => scan.startedAt,
    emptyAction: 'openLive',
  },
  routes: {
    icon: 'map-marker-path',
    Row: RouteRow,
    detailScreen: 'RouteDetail',
    sorts: ['newest', 'name'],
    getDate: route => route.createdAt,
    emptyAction: 'openMap',
  },
  waters: {
    icon: 'waves',
    Row: WaterCard,
    detailScreen: 'WaterDetail',
    sorts: ['newest', 'name'],
    emptyAction: 'createWater',
  },
  catches: {
    icon: 'fish',
    Row: CatchRow,
    detailScreen: 'CatchDetail',
    sorts: ['newest', 'weight', 'depth'],
    getDate: record => record.caughtAt,
    emptyAction: 'addCatch',
  },
};
