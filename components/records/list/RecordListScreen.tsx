import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import type {
  RecordQuery,
  RecordSort,
} from '../../../services/database/RecordTable';
import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Button} from '../../generic/Button';
import {EmptyState} from '../../generic/EmptyState';
import {LoadingState} from '../../generic/LoadingState';
import {NameSheet} from '../../generic/NameSheet';
import {Screen} from '../../generic/Screen';
import {Section} from '../../generic/Section';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';
import type {RecordKind, RecordsScreenProps} from '../../navigation';
import {type AnyRecord, RECORD_KINDS} from '../recordKinds';
import {RecordListEmpty} from './RecordListEmpty';
import {RecordListHeader} from './RecordListHeader';
import {RecordRow} from './RecordRow';
import {useRecordPages} from './useRecordPages';

export function RecordListScreen({
  navigation,
  route,
}: RecordsScreenProps<'RecordList'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {currentWater} = useServices();
  const {kind = 'spots', waterId} = route.params ?? {};
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<RecordSort>('newest');
  /** Null unless the user is picking scans to compare. */
  const [comparedIds, setComparedIds] = useState<string[] | null>(null);
  const [isCreatingWater, setIsCreatingWater] = useState(false);

  const query: RecordQuery = {
    search,
    sort,
    waterId: kind === 'waters' ? undefined : waterId,
  };
  const {items, totalCount, status, loadMore, retry} = useRecordPages(
    kind,
    query,
  );

  const changeQuery = (changes: RecordQuery): void => {
    setSearch(changes.search ?? search);
    setSort(changes.sort ?? sort);
    if ('waterId' in changes) {
      navigation.setParams({waterId: changes.waterId});
    }
  };
  const changeKind = (nextKind: RecordKind): void => {
    setSort('newest');
    setComparedIds(null);
    navigation.setParams({kind: nextKind});
  };
  const selectRecord = (id: string): void => {
    if (comparedIds === null) {
      navigation.navigate(RECORD_KINDS[kind].detailScreen, {
        id,
        query,
      });
    } else if (comparedIds.length === 0 || comparedIds[0] === id) {
      setComparedIds(comparedIds.length === 0 ? [id] : []);
    } else {
      setComparedIds(null);
      navigation.navigate('Compare', {scanIds: [comparedIds[0], id]});
    }
  };

  const getGroupTitle = (record?: AnyRecord): string | undefined =>
    record && sort === 'newest' && kind !== 'waters'
      ? format.month(
          'startedAt' in record ? record.startedAt : record.createdAt,
        )
      : undefined;

  const emptyStates = {
    pending: <LoadingState />,
    error: (
      <EmptyState
        icon="database-alert-outline"
        message={t('common.loadFailed')}
        action={{label: t('common.retry'), onPress: retry}}
      />
    ),
    success: (
      <RecordListEmpty
        kind={kind}
        isFiltered={search !== '' || query.waterId !== undefined}
        onClearFilter={() => changeQuery({search: '', waterId: undefined})}
        onCreateWater={() => setIsCreatingWater(true)}
      />
    ),
  };

  const footer = totalCount > 0 && (
    <View style={styles.footer}>
      <AppText variant="label" color="secondaryText" style={styles.total}>
        {comparedIds
          ? t('records.scan.compareHint')
          : t(`records.totals.${kind}`, {count: totalCount})}
      </AppText>
      {kind === 'scans' && totalCount > 1 && (
        <Button
          variant="secondary"
          icon={comparedIds ? 'close' : 'compare-horizontal'}
          label={t(comparedIds ? 'common.cancel' : 'records.scan.compare')}
          onPress={() => setComparedIds(comparedIds ? null : [])}
        />
      )}
      {kind === 'waters' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('records.waters.create')}
          onPress={() => setIsCreatingWater(true)}
        />
      )}
    </View>
  );

  return (
    <Screen scrollable={false} footer={footer}>
      <FlatList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({item, index}) => (
          <Section
            title={
              getGroupTitle(item) === getGroupTitle(items[index - 1])
                ? undefined
                : getGroupTitle(item)
            }>
            <RecordRow
              record={item}
              checked={comparedIds?.includes(item.id)}
              onPress={() => selectRecord(item.id)}
            />
          </Section>
        )}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <RecordListHeader
            kind={kind}
            query={query}
            onKindChange={changeKind}
            onQueryChange={changeQuery}
          />
        }
        ListEmptyComponent={emptyStates[status]}
      />
      {isCreatingWater && (
        <NameSheet
          title={t('records.waters.create')}
          initialName=""
          onSave={name => currentWater.create(name, null)}
          onClose={() => setIsCreatingWater(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: SPACING.lg},
  header: {paddingBottom: SPACING.sm},
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  total: {flex: 1},
});
