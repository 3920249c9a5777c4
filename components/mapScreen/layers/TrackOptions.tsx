import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {Section} from '../../generic/layout/Section';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** Older scans are opened from Records. */
const MAX_LISTED_SCAN_COUNT = 10;

interface TrackOptionsProps {
  waterId: string | null;
  scanId: string | null;
  onChange(scanId: string | null): void;
}

export function TrackOptions({
  waterId,
  scanId,
  onChange,
}: TrackOptionsProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {data: scans = []} = useRecordQuery(
    'scans',
    ['map', waterId],
    records => records.scans.list({waterId, limit: MAX_LISTED_SCAN_COUNT}),
  );
  if (scans.length === 0) {
    return null;
  }
  return (
    <Section title={t('map.layers.track')}>
      <ChoiceRow
        title={t('map.layers.noTrack')}
        selected={scanId === null}
        onPress={() => onChange(null)}
      />
      {scans.map(({id, name, startedAt}) => (
        <ChoiceRow
          key={id}
          title={name || formatter.formatDateTime(startedAt)}
          subtitle={name && formatter.formatDateTime(startedAt)}
          selected={id === scanId}
          onPress={() => onChange(id)}
        />
      ))}
    </Section>
  );
}
