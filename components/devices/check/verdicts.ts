import type {Severity} from '../../../models/boatCheckReport';
import type {IconName} from '../../generic/display/Icon';
import type {Tone} from '../../generic/display/Pill';

/** A severity is that of the worst problem. */
export type Verdict =
  | Severity
  | 'rebootPending'
  | 'passed'
  | 'checking'
  | 'unreadable'
  | 'disconnected';

/** Each verdict has its own shape, because the night theme has one colour. */
export const VERDICT_STYLES = {
  driving: {icon: 'alert-octagon', tone: 'danger'},
  trips: {icon: 'alert', tone: 'warning'},
  nothing: {icon: 'wrench', tone: 'accent'},
  rebootPending: {icon: 'restart-alert', tone: 'warning'},
  passed: {icon: 'shield-check', tone: 'success'},
  checking: {icon: 'shield-search', tone: 'accent'},
  unreadable: {icon: 'help-rhombus', tone: 'danger'},
  disconnected: {icon: 'link-variant-off', tone: 'secondaryText'},
} as const satisfies Record<Verdict, {icon: IconName; tone: Tone}>;
