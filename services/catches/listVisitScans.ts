import {getScanTiming, type Scan} from '../../models/scan';
import {getVisitFilter, type Visit} from '../../models/visit';
import type {Tables} from '../database/Records';

/** Newest first. A file without dates is dated by its import, and belongs to no visit. */
export async function listVisitScans(
  tables: Tables,
  visit: Visit,
): Promise<Scan[]> {
  const scans = await tables.scans.list(getVisitFilter(visit));
  return scans.filter(scan => getScanTiming(scan) === 'absolute');
}
