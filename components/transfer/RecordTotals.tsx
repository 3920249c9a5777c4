import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MISSING_VALUE} from '../../translation/formatter';
import {StatRow} from '../generic/display/StatRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {LISTED_KINDS} from '../navigation';
import {useRecordCounts} from '../queries/useRecordQuery';

/** How many records are on this phone. */
export function RecordTotals(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const counts = useRecordCounts(LISTED_KINDS);
  const stats = LISTED_KINDS.map(kind => {
    const count = counts[kind];
    return {
      label: t(`transfer.labels.${kind}`, {count: count ?? 0}),
      value:
        count === undefined ? MISSING_VALUE : formatter.formatNumber(count),
    };
  });
  return <StatRow stats={stats} />;
}
