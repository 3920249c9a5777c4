import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../../models/recordKinds';
import {ChipRow} from '../generic/forms/ChipRow';
import {useRecordQuery} from '../queries/useRecordQuery';

interface YearChipsProps {
  kind: RecordKind;
  /** Undefined for all years. */
  year: number | undefined;
  onChange(year: number | undefined): void;
}

/** Chooses among the years that have a record of `kind`. */
export function YearChips({
  kind,
  year,
  onChange,
}: YearChipsProps): ReactElement {
  const {t} = useTranslation();
  const {data: years = []} = useRecordQuery(kind, ['years'], records =>
    records[kind].listYears(),
  );
  return (
    <ChipRow
      options={[
        {value: undefined, label: t('catches.allYears')},
        ...years.map(value => ({value, label: String(value)})),
      ]}
      value={year}
      onChange={onChange}
    />
  );
}
