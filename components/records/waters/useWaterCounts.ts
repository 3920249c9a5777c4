import {hasParentKind} from '../../../models/recordKinds';
import {LISTED_KINDS, type ListedKind} from '../../navigation';
import {useRecordCounts} from '../../queries/useRecordQuery';

const WATER_CONTENT_KINDS = LISTED_KINDS.filter(kind =>
  hasParentKind(kind, 'waters'),
);

/** A count is undefined until it has been read. */
export function useWaterCounts(
  waterId: string,
): {kind: ListedKind; count: number | undefined}[] {
  const counts = useRecordCounts(WATER_CONTENT_KINDS, {waterId});
  return WATER_CONTENT_KINDS.map(kind => ({kind, count: counts[kind]}));
}
