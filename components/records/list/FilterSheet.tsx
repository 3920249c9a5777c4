import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasParentKind} from '../../../models/recordKinds';
import type {RecordQuery} from '../../../services/database/RecordTable';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {Section} from '../../generic/layout/Section';
import {Sheet} from '../../generic/overlays/Sheet';
import type {ListedKind} from '../../navigation';
import {useWaters} from '../../queries/useWaters';
import {LIST_DEFINITIONS} from '../listDefinitions';
import {YearChips} from '../YearChips';

interface FilterSheetProps {
  kind: ListedKind;
  query: RecordQuery;
  onChange(changes: RecordQuery): void;
  onClose(): void;
}

export function FilterSheet({
  kind,
  query,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const waterOptions = [
    {id: undefined, name: t('records.allWaters')},
    ...useWaters(),
    {id: null, name: t('records.noWater')},
  ];
  return (
    <Sheet visible title={t('records.sortAndFilter')} onClose={onClose}>
      <Section title={t('records.sortBy')}>
        <SegmentedControl
          accessibilityLabel={t('records.sortBy')}
          options={LIST_DEFINITIONS[kind].sorts.map(sort => ({
            value: sort,
            label: t(`records.sorts.${sort}`),
          }))}
          value={query.sort}
          onChange={sort => onChange({sort})}
        />
      </Section>
      {LIST_DEFINITIONS[kind].getDate && (
        <Section title={t('catches.year')}>
          <YearChips
            kind={kind}
            year={query.year}
            onChange={year => onChange({year})}
          />
        </Section>
      )}
      {hasParentKind(kind, 'waters') && (
        <Section title={t('records.water')}>
          {waterOptions.map(({id, name}) => (
            <ChoiceRow
              key={String(id)}
              title={name}
              selected={id === query.waterId}
              onPress={() => {
                onChange({waterId: id});
                onClose();
              }}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
