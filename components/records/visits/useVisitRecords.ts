import type {BaitDrop} from '../../../models/baitDrop';
import type {CatchRecord} from '../../../models/catchRecord';
import type {Scan} from '../../../models/scan';
import {getVisitFilter, type Visit} from '../../../models/visit';
import {listVisitScans} from '../../../services/catches/listVisitScans';
import {useRecordQuery} from '../../queries/useRecordQuery';

interface VisitRecords {
  scans: Scan[];
  baitDrops: BaitDrop[];
  catches: CatchRecord[];
}

/** Newest first; empty while they load. */
export function useVisitRecords(visit: Visit): VisitRecords {
  const filter = getVisitFilter(visit);
  const key = ['ofVisit', filter];
  const {data: scans = []} = useRecordQuery('scans', key, records =>
    listVisitScans(records, visit),
  );
  const {data: baitDrops = []} = useRecordQuery('baitDrops', key, records =>
    records.baitDrops.list(filter),
  );
  const {data: catches = []} = useRecordQuery('catches', key, records =>
    records.catches.list(filter),
  );
  return {scans, baitDrops, catches};
}
