import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {CorrectionOutcome} from '../../../services/boat/CorrectionService';
import {useAnnouncement} from '../../generic/hooks/useAnnouncement';
import {useServices} from '../../generic/hooks/useServices';
import {Banner} from '../../generic/states/Banner';
import type {BoatCheck} from './useBoatCheck';
import type {Verdict} from './verdicts';

const TONES = {
  corrected: 'success',
  rebootPostponed: 'warning',
  refused: 'danger',
  interrupted: 'warning',
  notReconnected: 'warning',
} as const satisfies Record<CorrectionOutcome, string>;

const UNREAD_VERDICTS: Verdict[] = ['checking', 'unreadable', 'disconnected'];

/** Success holds only while the boat reports nothing to correct, and a failure only until it does. */
function isOutcomeCurrent(
  outcome: CorrectionOutcome,
  {verdict, correctableFindings}: BoatCheck,
): boolean {
  if (outcome === 'notReconnected') {
    return verdict === 'disconnected';
  }
  const isCorrected =
    !UNREAD_VERDICTS.includes(verdict) && correctableFindings.length === 0;
  return outcome === 'corrected' ? isCorrected : !isCorrected;
}

interface OutcomeBannerProps {
  outcome: CorrectionOutcome;
  check: BoatCheck;
}

export function OutcomeBanner({
  outcome,
  check,
}: OutcomeBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {corrections} = useServices();
  const isCurrent = isOutcomeCurrent(outcome, check);
  const title = t(`boatCheck.outcomes.${outcome}.title`);
  useAnnouncement(isCurrent ? title : null);
  useEffect(() => {
    if (!isCurrent) {
      corrections.clearOutcome();
    }
  }, [corrections, isCurrent]);
  if (!isCurrent) {
    return null;
  }
  return (
    <Banner
      tone={TONES[outcome]}
      title={title}
      message={t(`boatCheck.outcomes.${outcome}.message`)}
    />
  );
}
