import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Water} from '../../../models/water';
import {MISSING_VALUE} from '../../../translation/formatter';
import {Pill} from '../../generic/display/Pill';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {NameSheet} from '../../generic/overlays/NameSheet';
import type {RecordsScreenProps} from '../../navigation';
import {useRecordCounts} from '../../queries/useRecordQuery';
import {TerrainRow} from '../../terrain/TerrainRow';
import {ShareWaterRow} from '../../transfer/sharing/ShareWaterRow';
import {DetailScreen} from '../DetailScreen';
import {LIST_DEFINITIONS} from '../listDefinitions';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {SurveySummary} from './SurveySummary';
import {useWaterCounts} from './useWaterCounts';
import {useWaterMap} from './useWaterMap';

export function WaterDetailScreen({
  route: {params},
}: RecordsScreenProps<'WaterDetail'>): ReactElement {
  return (
    <RecordPager kind="waters" params={params}>
      {water => <WaterDetail water={water} />}
    </RecordPager>
  );
}

function WaterDetail({water}: {water: Water}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation =
    useNavigation<RecordsScreenProps<'WaterDetail'>['navigation']>();
  const {records, currentWater} = useServices();
  const waterId = water.id;
  const isCurrent = useStore(
    currentWater.store,
    state => state.waterId === waterId,
  );
  const counts = useWaterCounts(waterId);
  const {
    mapAreas: areaCount,
    catches: catchCount,
    visits: visitCount,
  } = useRecordCounts(['mapAreas', 'catches', 'visits'], {waterId});
  const openTab = useOpenTab();
  const map = useWaterMap(waterId);
  const [isRenaming, setIsRenaming] = useState(false);
  const formatCount = (count: number | undefined): string =>
    count === undefined ? MISSING_VALUE : formatter.formatNumber(count);

  return (
    <DetailScreen
      title={water.name}
      editLabel={t('records.rename')}
      onEdit={() => setIsRenaming(true)}
      map={map}>
      <SurveySummary waterId={waterId} />
      <RecordActions
        name={water.name}
        exportScope={{type: 'water', id: waterId}}
        deleteMessage={[
          t('records.waters.deleteMessage'),
          ...(catchCount ? [t('catches.keptAfterDelete')] : []),
          ...(areaCount ? [t('records.waters.deleteAreasMessage')] : []),
        ].join(' ')}
        onDelete={() => records.waters.remove(waterId)}>
        <TerrainRow onPress={() => navigation.navigate('Terrain', {waterId})} />
        {counts.map(({kind, count}) => (
          <ListRow
            key={kind}
            icon={LIST_DEFINITIONS[kind].icon}
            title={t(`records.kinds.${kind}`)}
            accessibilityLabel={
              count === undefined
                ? undefined
                : t(`records.totals.${kind}`, {count})
            }
            trailing={<Pill label={formatCount(count)} />}
            onPress={() => navigation.push('RecordList', {kind, waterId})}
          />
        ))}
        <ListRow
          icon="timeline-clock-outline"
          title={t('catches.visits.title')}
          valueText={formatCount(visitCount)}
          trailing={<Pill label={formatCount(visitCount)} />}
          onPress={() => navigation.push('VisitList', {waterId})}
        />
        <ListRow
          icon="vector-polygon"
          title={t('areas.title')}
          valueText={formatCount(areaCount)}
          trailing={<Pill label={formatCount(areaCount)} />}
          onPress={() =>
            openTab('MapTab', {screen: 'MapAreas', params: {waterId}})
          }
        />
        {!isCurrent && (
          <ListRow
            icon="crosshairs-gps"
            title={t('records.waters.makeCurrent')}
            trailing={null}
            onPress={() => currentWater.select(waterId)}
          />
        )}
        <ShareWaterRow
          onPress={() => navigation.navigate('ShareWater', {waterId})}
        />
      </RecordActions>
      {isRenaming && (
        <NameSheet
          title={t('records.rename')}
          initialName={water.name}
          onSave={name => records.waters.update(waterId, {name})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </DetailScreen>
  );
}
