import type {ReactElement} from 'react';

import type {RecordModels} from '../../../models/recordKinds';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {Section} from '../../generic/layout/Section';
import type {ListedKind} from '../../navigation';
import {LIST_DEFINITIONS} from '../listDefinitions';
import type {RowProps} from './recordRows';

interface RecordListItemProps<Kind extends ListedKind> extends RowProps<
  RecordModels[Kind]
> {
  kind: Kind;
  previousRecord?: RecordModels[Kind];
  isSortedByDate: boolean;
}

/** The kind's row, under a heading when it is the first of its month. */
export function RecordListItem<Kind extends ListedKind>({
  kind,
  previousRecord,
  isSortedByDate,
  ...rowProps
}: RecordListItemProps<Kind>): ReactElement {
  const formatter = useFormatter();
  const {Row, getDate} = LIST_DEFINITIONS[kind];
  const [month, previousMonth] = [rowProps.record, previousRecord].map(
    record =>
      record && getDate && isSortedByDate
        ? formatter.formatMonth(getDate(record))
        : undefined,
  );
  return (
    <Section title={month === previousMonth ? undefined : month}>
      <Row {...rowProps} />
    </Section>
  );
}
