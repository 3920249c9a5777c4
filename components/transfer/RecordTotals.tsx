import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MISSING_VALUE} from '../../translation/formatter';
import {StatRow} from '../generic/StatRow';
import {useFormat} from '../generic/useFormat';
import {useRecordCounts} from '../generic/useRecordQuery';
import {LISTED_KINDS} from '../navigation';

/** How many records are on this phone. */
export function RecordTotals(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const counts = useRecordCounts(LISTED_KINDS);
  const stats = LISTED_KINDS.map(kind => {
    const count = counts[kind];
    return {
      label: t(`transfer.labels.${kind}`, {count: count ?? 0}),
      value: count === undefined ? MISSING_VALUE : format.number(count),
    };
  });
  return <StatRow stats={stats} />;
}
