import type {Route} from '../../models/route';
import type {Scan} from '../../models/scan';
import type {Spot} from '../../models/spot';
import type {Water} from '../../models/water';
import type {Records} from '../../services/database/Records';
import type {
  RecordSort,
  RecordTable,
} from '../../services/database/RecordTable';
import type {IconName} from '../generic/Icon';
import type {RecordKind} from '../navigation';

export interface RecordModels {
  spots: Spot;
  scans: Scan;
  routes: Route;
  waters: Water;
}

export type AnyRecord = RecordModels[RecordKind];

export const RECORD_KINDS = {
  spots: {
    icon: 'map-marker',
    detailScreen: 'SpotDetail',
    sorts: ['newest', 'name', 'depth'],
  },
  scans: {
    icon: 'radar',
    detailScreen: 'ScanDetail',
    sorts: ['newest', 'name', 'depth'],
  },
  routes: {
    icon: 'map-marker-path',
    detailScreen: 'RouteDetail',
    sorts: ['newest', 'name'],
  },
  waters: {
    icon: 'waves',
    detailScreen: 'WaterDetail',
    sorts: ['newest', 'name'],
  },
} as const satisfies Record<
  RecordKind,
  {icon: IconName; detailScreen: string; sorts: RecordSort[]}
>;

type ReadableTables = {
  [Kind in RecordKind]: Pick<
    RecordTable<RecordModels[Kind], unknown>,
    'get' | 'readPage' | 'listIds'
  >;
};

/** Keeps the link between a generic `kind` and its model type. */
export function getTable<Kind extends RecordKind>(
  records: Records,
  kind: Kind,
): ReadableTables[Kind] {
  const tables: ReadableTables = records;
  return tables[kind];
}
