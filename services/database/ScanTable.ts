import type {Scan, ScanTiming} from '../../models/scan';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText, toSortKey} from './RecordTable';

type ScanRow = Omit<
  Scan,
  'hasEcho' | 'isLevelTyped' | 'thumbnailDepthsM' | 'timing' | 'sharedLevel'
> & {
  timing: ScanTiming | null;
  sharedLevel: string | null;
  searchText: string;
  sortKey: string;
  hasEcho: number;
  isLevelTyped: number;
  thumbnailDepthsM: string;
};

export class ScanTable extends RecordTable<'scans', ScanRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'scans',
      sortColumns: {
        newest: 'startedAt',
        name: 'sortKey',
        depth: 'maxDepthM',
      },
      toColumns: scan => ({
        ...scan,
        searchText: toSearchText(scan.name),
        sortKey: toSortKey(scan.name),
        timing: scan.timing ?? null,
        sharedLevel: scan.sharedLevel ? JSON.stringify(scan.sharedLevel) : null,
        hasEcho: Number(scan.hasEcho),
        isLevelTyped: scan.isLevelTyped ? 1 : 0,
        thumbnailDepthsM: JSON.stringify(scan.thumbnailDepthsM),
      }),
      fromRow: ({searchText, sortKey, ...row}) => ({
        ...row,
        timing: row.timing ?? undefined,
        sharedLevel: row.sharedLevel ? JSON.parse(row.sharedLevel) : undefined,
        hasEcho: row.hasEcho === 1,
        isLevelTyped: row.isLevelTyped === 1,
        thumbnailDepthsM: JSON.parse(row.thumbnailDepthsM),
      }),
    });
  }

  /** The scan being recorded, and any that a crash interrupted. */
  listUnfinished(): Promise<Scan[]> {
    return this.select('WHERE endedAt IS NULL', []);
  }
}
