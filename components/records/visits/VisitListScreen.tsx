import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {getVisitFilter, type Visit} from '../../../models/visit';
import {SPACING} from '../../../stylesheets';
import {Pill} from '../../generic/display/Pill';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {ListRow} from '../../generic/layout/ListRow';
import {Screen} from '../../generic/layout/Screen';
import {EmptyState} from '../../generic/states/EmptyState';
import {LoadingState} from '../../generic/states/LoadingState';
import type {RecordsScreenProps} from '../../navigation';
import {useValidFilter} from '../../queries/useRecord';
import {useRecordCounts} from '../../queries/useRecordQuery';
import {useWaterName} from '../../queries/useWaters';
import type {RowProps} from '../list/recordRows';
import {RowValues} from '../list/RowValues';
import {IconThumbnail} from '../list/thumbnails';
import {useRecordPages} from '../list/useRecordPages';
import {LoadFailure} from '../LoadFailure';
import {getVisitDurationText} from './getVisitDurationText';

export function VisitListScreen({
  navigation,
  route: {params},
}: RecordsScreenProps<'VisitList'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const query = useValidFilter(params);
  const {items, status, loadMore, retry} = useRecordPages('visits', query);
  const emptyStates = {
    pending: <LoadingState />,
    error: <LoadFailure onRetry={retry} />,
    success: (
      <EmptyState
        icon="timeline-clock-outline"
        message={t('catches.visits.empty')}
        action={{label: t('records.openMap'), onPress: () => openTab('MapTab')}}
      />
    ),
  };
  return (
    <Screen scrollable={false}>
      <FlatList
        data={items}
        renderItem={({item}) => (
          <VisitRow
            record={item}
            onPress={() =>
              navigation.navigate('VisitDetail', {id: item.id, query})
            }
          />
        )}
        onEndReached={loadMore}
        ListEmptyComponent={emptyStates[status]}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function VisitRow({record: visit, onPress}: RowProps<Visit>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {catches: count} = useRecordCounts(['catches'], getVisitFilter(visit));
  const countText =
    count === undefined ? '' : t('records.totals.catches', {count});
  const durationText = getVisitDurationText(formatter, visit);
  return (
    <ListRow
      title={useWaterName(visit.waterId) ?? t('records.noWater')}
      subtitle={formatter.formatDateTime(visit.startedAt)}
      valueText={durationText ? countText : t('catches.visits.unfinished')}
      leading={<IconThumbnail icon="timeline-clock-outline" />}
      trailing={
        durationText ? (
          <RowValues value={countText} detail={durationText} />
        ) : (
          <Pill tone="success" label={t('catches.visits.unfinished')} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingVertical: SPACING.sm},
});
