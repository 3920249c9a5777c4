import type {Scan} from '../../models/scan';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText} from './RecordTable';

type ScanRow = Omit<Scan, 'hasEcho' | 'thumbnailDepthsM'> & {
  searchText: string;
  hasEcho: number;
  thumbnailDepthsM: string;
};

export class ScanTable extends RecordTable<Scan, ScanRow> {
  constructor(session: SqlSession) {
    super(session, {
      name: 'scans',
      affectedTables: ['scans'],
      sortColumns: {
        newest: 'startedAt',
        name: 'searchText',
        depth: 'maxDepthM',
      },
      toColumns: scan => ({
        id: scan.id,
        name: scan.name,
        searchText: toSearchText(scan.name),
        deviceId: scan.deviceId,
        waterId: scan.waterId,
        startedAt: scan.startedAt,
        endedAt: scan.endedAt,
        frameCount: scan.frameCount,
        minDepthM: scan.minDepthM,
        maxDepthM: scan.maxDepthM,
        avgDepthM: scan.avgDepthM,
        filePath: scan.filePath,
        hasEcho: Number(scan.hasEcho),
        levelOffsetM: scan.levelOffsetM,
        transducerOffsetM: scan.transducerOffsetM,
        thumbnailDepthsM: JSON.stringify(scan.thumbnailDepthsM),
        importKey: scan.importKey,
      }),
      fromRow: ({searchText, ...row}) => ({
        ...row,
        hasEcho: row.hasEcho === 1,
        thumbnailDepthsM: JSON.parse(row.thumbnailDepthsM),
      }),
    });
  }

  /** The scan being recorded, and any that a crash cut off. */
  listUnfinished(): Promise<Scan[]> {
    return this.select('WHERE endedAt IS NULL', []);
  }

  async findByImportKey(importKey: string): Promise<Scan | null> {
    const [scan] = await this.select('WHERE importKey = ?', [importKey]);
    return scan ?? null;
  }
}
