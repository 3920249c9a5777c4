import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Water} from '../../../models/water';
import {MISSING_VALUE} from '../../../translation/formatter';
import {Banner} from '../../generic/Banner';
import {ListRow} from '../../generic/ListRow';
import {NameSheet} from '../../generic/NameSheet';
import {Pill} from '../../generic/Pill';
import {RoundButton} from '../../generic/RoundButton';
import {Screen} from '../../generic/Screen';
import {StatRow} from '../../generic/StatRow';
import {useFormat} from '../../generic/useFormat';
import {useOpenTab} from '../../generic/useOpenTab';
import {useRecordQuery} from '../../generic/useRecordQuery';
import {useServices} from '../../generic/useServices';
import type {RecordsScreenProps} from '../../navigation';
import {MapCard} from '../MapCard';
import {RecordActions} from '../RecordActions';
import {RECORD_KINDS} from '../recordKinds';
import {RecordPager} from '../RecordPager';
import {useDepthMap} from '../scans/useDepthMap';
import {useWaterCounts, WATER_CONTENT_KINDS} from './useWaterCounts';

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
  const format = useFormat();
  const openTab = useOpenTab();
  const {records, currentWater} = useServices();
  const waterId = water.id;
  const isCurrent = useStore(
    currentWater.store,
    state => state.waterId === waterId,
  );
  const counts = useWaterCounts(waterId);
  const {map, status} = useDepthMap(waterId);
  const {data: spots = []} = useRecordQuery('spots', ['ofWater', waterId], () =>
    records.spots.list({waterId}),
  );
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen
      title={water.name}
      actions={
        <RoundButton
          icon="pencil-outline"
          variant="plain"
          color="accent"
          accessibilityLabel={t('records.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }>
      {(counts.scans > 0 || spots.length > 0) && (
        <MapCard waterId={waterId} spots={spots} target={{waterId}} />
      )}
      {status === 'ready' && !map ? (
        <Banner icon="radar" message={t('records.waters.notSurveyed')} />
      ) : (
        <StatRow
          stats={[
            {
              label: t('records.waters.area'),
              value: map ? format.area(map.areaM2) : MISSING_VALUE,
            },
            {
              label: t('records.waters.deepest'),
              value: format.depth(map?.deepestPoint.depthM ?? null),
            },
          ]}
        />
      )}
      <RecordActions
        name={water.name}
        exportScope={{type: 'water', id: waterId}}
        deleteMessage={t('records.waters.deleteMessage')}
        onDelete={() => records.waters.remove(waterId)}>
        {WATER_CONTENT_KINDS.map(kind => (
          <ListRow
            key={kind}
            icon={RECORD_KINDS[kind].icon}
            title={t(`records.kinds.${kind}`)}
            accessibilityLabel={t(`records.totals.${kind}`, {
              count: counts[kind],
            })}
            trailing={<Pill label={format.number(counts[kind])} />}
            onPress={() =>
              openTab('RecordsTab', {
                screen: 'RecordList',
                params: {kind, waterId},
              })
            }
          />
        ))}
        {!isCurrent && (
          <ListRow
            icon="crosshairs-gps"
            title={t('records.waters.makeCurrent')}
            trailing={null}
            onPress={() => currentWater.select(waterId)}
          />
        )}
      </RecordActions>
      {isRenaming && (
        <NameSheet
          title={t('records.rename')}
          initialName={water.name}
          onSave={name => records.waters.update(waterId, {name})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
