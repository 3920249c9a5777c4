import type {Scan} from '../../../models/scan';
import {groupIntoVisits} from '../../../models/waterLevel';
import {useServices} from '../../generic/hooks/useServices';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** The other scans of the visit that `scan` is from. */
export function useVisitScans({id, waterId}: Scan): Scan[] {
  const {records} = useServices();
  const {data = []} = useRecordQuery('scans', ['visit', id], async () => {
    const scans = waterId === null ? [] : await records.scans.list({waterId});
    const visit = groupIntoVisits(scans.reverse()).find(members =>
      members.some(scan => scan.id === id),
    );
    return visit?.filter(scan => scan.id !== id) ?? [];
  });
  return data;
}
