import type {Scan} from '../../../models/scan';
import {getVisitFilter} from '../../../models/visit';
import {groupByLevel} from '../../../models/waterLevel';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {useVisitAt} from '../../queries/useVisitAt';

/** The other scans of the visit that `scan` is from. For an imported or older scan, its level group stands in. */
export function useVisitScans({id, waterId, startedAt}: Scan): Scan[] {
  const visit = useVisitAt(waterId, startedAt);
  const filter = visit ? getVisitFilter(visit) : {waterId};
  const {data: scans = []} = useRecordQuery(
    'scans',
    ['ofVisit', filter],
    async records =>
      waterId === null ? [] : (await records.scans.list(filter)).reverse(),
  );
  const members = visit
    ? scans
    : groupByLevel(scans).find(group => group.some(scan => scan.id === id));
  return members?.filter(scan => scan.id !== id) ?? [];
}
