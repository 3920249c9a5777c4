import type {Scan} from '../../../models/scan';
import {groupByLevel} from '../../../models/waterLevel';
import {listVisitScans} from '../../../services/catches/listVisitScans';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {useVisitAt} from '../../queries/useVisitAt';

/** The other scans of the visit that `scan` is from. For a scan without a visit, its level group stands in. */
export function useVisitScans({id, waterId, startedAt}: Scan): Scan[] {
  const visit = useVisitAt(waterId, startedAt);
  const {data = []} = useRecordQuery(
    'scans',
    ['visit', id, visit],
    async records => {
      const scans = waterId === null ? [] : await records.scans.list({waterId});
      const members = [
        visit ? await listVisitScans(records, visit) : [],
        ...groupByLevel(scans.reverse()),
      ].find(group => group.some(scan => scan.id === id));
      return members?.filter(scan => scan.id !== id) ?? [];
    },
  );
  return data;
}
