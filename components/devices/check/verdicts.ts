import type {BoatCheckReport, Severity} from '../../../models/boatCheckReport';
import type {IconName} from '../../generic/Icon';

export type Verdict = Severity | 'passed';

/** Each verdict has its own shape, because the night theme has one colour. */
export const VERDICT_STYLES = {
  driving: {icon: 'alert-octagon', tone: 'danger'},
  trips: {icon: 'alert', tone: 'warning'},
  nothing: {icon: 'wrench', tone: 'accent'},
  passed: {icon: 'shield-check', tone: 'success'},
} as const satisfies Record<Verdict, {icon: IconName; tone: string}>;

export function getVerdict({problems}: BoatCheckReport): Verdict {
  return problems.at(0)?.blocks ?? 'passed';
}
