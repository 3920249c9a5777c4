import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CatchRecord} from '../../../models/catchRecord';
import {toPosition} from '../../../models/position';
import {getCatchTitle, listConditions} from '../../catches/catchText';
import {StatRow} from '../../generic/display/StatRow';
import {ValueRow} from '../../generic/display/ValueRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {CopyableRow} from '../../generic/layout/CopyableRow';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';
import type {RecordsScreenProps} from '../../navigation';
import {useRecord} from '../../queries/useRecord';
import {useVisitAt} from '../../queries/useVisitAt';
import {DetailScreen} from '../DetailScreen';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {CatchCard} from './CatchCard';
import {AddPhoto} from './photos/AddPhoto';

export function CatchDetailScreen({
  route: {params},
}: RecordsScreenProps<'CatchDetail'>): ReactElement {
  return (
    <RecordPager kind="catches" params={params}>
      {record => <CatchDetail record={record} />}
    </RecordPager>
  );
}

function CatchDetail({record}: {record: CatchRecord}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation =
    useNavigation<RecordsScreenProps<'CatchDetail'>['navigation']>();
  const {catchLog} = useServices();
  const {id, waterId, spotId} = record;
  const spot = useRecord('spots', spotId);
  const launchSite = useRecord('launchSites', record.launchSiteId);
  const visit = useVisitAt(waterId, record.caughtAt);
  const position = toPosition(record);
  const title = getCatchTitle(t, record);
  const conditions = listConditions(t, formatter, record);
  const openEditor = (): void => navigation.navigate('CatchEdit', {id});
  const details = [
    {label: t('catches.bait'), value: record.bait},
    {label: t('catches.rod'), value: record.rodNumber?.toString()},
    {label: t('catches.swim'), value: launchSite?.name},
    {label: t('records.spot.notes'), value: record.notes},
  ].filter(({value}) => value);

  return (
    <DetailScreen
      title={title}
      editLabel={t('common.edit')}
      onEdit={openEditor}
      header={
        <>
          <CatchCard record={record} onEdit={openEditor} />
          {conditions.length > 0 && <StatRow stats={conditions} />}
          <AddPhoto catchId={id} />
        </>
      }
      map={
        position && {
          waterId,
          cursorPosition: position,
          isCursorFramed: true,
          target:
            spotId === null
              ? {waterId: waterId ?? undefined, position}
              : {spotId},
        }
      }>
      <Section>
        {details.map(detail => (
          <ValueRow key={detail.label} {...detail} />
        ))}
        {position && (
          <CopyableRow
            label={t('records.spot.coordinates')}
            value={formatter.formatCoordinates(position)}
            copyLabel={t('records.spot.copyCoordinates')}
          />
        )}
      </Section>
      <RecordActions
        name={title}
        deleteMessage={t('catches.deleteMessage')}
        onDelete={() => catchLog.remove(id)}>
        {spot && (
          <ListRow
            icon="map-marker"
            title={t('catches.spot')}
            subtitle={spot.name}
            onPress={() => navigation.push('SpotDetail', {id: spot.id})}
          />
        )}
        {visit && (
          <ListRow
            icon="timeline-clock-outline"
            title={t('catches.visits.visit')}
            subtitle={formatter.formatDateTime(visit.startedAt)}
            onPress={() => navigation.push('VisitDetail', {id: visit.id})}
          />
        )}
      </RecordActions>
    </DetailScreen>
  );
}
