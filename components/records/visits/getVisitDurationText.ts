import type {Visit} from '../../../models/visit';
import type {Formatter} from '../../../translation/formatter';

/** Null while the visit is unfinished. */
export function getVisitDurationText(
  formatter: Formatter,
  {startedAt, endedAt}: Visit,
): string | null {
  return (
    endedAt &&
    formatter.formatHoursAndMinutes(Date.parse(endedAt) - Date.parse(startedAt))
  );
}
