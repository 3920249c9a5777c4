import type {ReactElement} from 'react';

import type {RecordModels} from '../../../models/recordKinds';
import {Section} from '../../generic/Section';
import {useFormat} from '../../generic/useFormat';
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
  const format = useFormat();
  const {Row, getDate} = LIST_DEFINITIONS[kind];
  const [month, previousMonth] = [rowProps.record, previousRecord].map(
    record =>
      record && getDate && isSortedByDate
        ? format.month(getDate(record))
        : undefined,
  );
  return (
    <Section title={month === previousMonth ? undefined : month}>
      <Row {...rowProps} />
    </Section>
  );
}
