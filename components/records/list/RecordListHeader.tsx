import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RecordQuery} from '../../../services/database/RecordTable';
import {SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useLayout} from '../../generic/hooks/useLayout';
import {PageTitle} from '../../generic/layout/Screen';
import {LISTED_KINDS, type ListedKind} from '../../navigation';
import {CatchLinks} from '../catches/CatchLinks';
import {FilterButtons} from './FilterButtons';
import {SearchField} from './SearchField';
import {TransferButtons} from './TransferButtons';

interface RecordListHeaderProps {
  kind: ListedKind;
  query: RecordQuery;
  onKindChange(kind: ListedKind): void;
  onQueryChange(changes: RecordQuery): void;
  /** The screen owns the sheets, because a rotation remounts this header. */
  onOpenSheet(name: 'filter' | 'export'): void;
}

export function RecordListHeader({
  kind,
  query,
  onKindChange,
  onQueryChange,
  onOpenSheet,
}: RecordListHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useLayout();

  return (
    <View style={isShort ? styles.shortHeader : styles.header}>
      {!isShort && (
        <PageTitle title={t('records.title')}>
          <TransferButtons
            color="accent"
            onExport={() => onOpenSheet('export')}
          />
        </PageTitle>
      )}
      <SegmentedControl
        accessibilityLabel={t('records.title')}
        options={LISTED_KINDS.map(value => ({
          value,
          label: t(`records.kinds.${value}`),
        }))}
        value={kind}
        onChange={onKindChange}
      />
      <View style={styles.row}>
        <SearchField
          value={query.search ?? ''}
          onChange={search => onQueryChange({search})}
        />
        <RoundButton
          icon="tune-variant"
          variant="plain"
          color="accent"
          accessibilityLabel={t('records.sortAndFilter')}
          onPress={() => onOpenSheet('filter')}
        />
      </View>
      <FilterButtons filter={query} onChange={onQueryChange} />
      {kind === 'catches' && (
        <CatchLinks waterId={query.waterId} year={query.year} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  shortHeader: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs},
});
