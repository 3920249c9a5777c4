import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MISSING_VALUE} from '../../translation/formatter';
import {StatRow, type Stat} from '../generic/StatRow';
import {useFormat} from '../generic/useFormat';
import {useRecordQuery} from '../generic/useRecordQuery';
import type {RecordKind} from '../navigation';

/** How many records are on this phone. */
export function RecordTotals(): ReactElement {
  const stats = [
    useTotal('spots'),
    useTotal('scans'),
    useTotal('routes'),
    useTotal('waters'),
  ];
  return <StatRow stats={stats} />;
}

function useTotal(kind: RecordKind): Stat {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: count} = useRecordQuery(kind, ['total'], records =>
    records[kind].count(),
  );
  return {
    label: t(`transfer.labels.${kind}`, {count: count ?? 0}),
    value: count === undefined ? MISSING_VALUE : format.number(count),
  };
}
