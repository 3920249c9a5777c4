import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CorrectionOutcome} from '../../../services/boat/CorrectionService';
import {Banner} from '../../generic/Banner';
import {useAnnouncement} from '../../generic/useAnnouncement';

const TONES = {
  corrected: 'success',
  rebootPostponed: 'warning',
  refused: 'danger',
  interrupted: 'warning',
  notReconnected: 'warning',
} as const satisfies Record<CorrectionOutcome, string>;

export function OutcomeBanner({
  outcome,
}: {
  outcome: CorrectionOutcome;
}): ReactElement {
  const {t} = useTranslation();
  const title = t(`boatCheck.outcomes.${outcome}.title`);
  useAnnouncement(title);
  return (
    <Banner
      tone={TONES[outcome]}
      title={title}
      message={t(`boatCheck.outcomes.${outcome}.message`)}
    />
  );
}
