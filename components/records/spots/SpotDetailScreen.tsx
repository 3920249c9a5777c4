import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isRouteValid, type Route} from '../../../models/route';
import type {Spot} from '../../../models/spot';
import {SPACING} from '../../../stylesheets';
import {MISSING_VALUE} from '../../../translation/formatter';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {AimButton} from '../../casting/AimButton';
import {CastingFigures} from '../../casting/CastingFigures';
import {SpotCatches} from '../../catches/SpotCatches';
import {ValueRow} from '../../generic/display/ValueRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {CopyableRow} from '../../generic/layout/CopyableRow';
import {Section} from '../../generic/layout/Section';
import type {RecordsScreenProps} from '../../navigation';
import {useCatchCounts} from '../../queries/useCatchCounts';
import {useDepthMap} from '../../queries/useDepthMap';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {useWaterName} from '../../queries/useWaters';
import {RodAssignment} from '../../rods/RodAssignment';
import {DetailScreen} from '../DetailScreen';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';

export function SpotDetailScreen({
  route: {params},
}: RecordsScreenProps<'SpotDetail'>): ReactElement {
  return (
    <RecordPager kind="spots" params={params}>
      {spot => <SpotDetail spot={spot} />}
    </RecordPager>
  );
}

function getDeleteMessage(
  t: TFunction,
  spotId: string,
  routes: Route[],
  hasCatches: boolean,
): string {
  const joinNames = (list: Route[]): string =>
    list.map(route => route.name).join(', ');
  const invalidated = routes.filter(
    route =>
      !isRouteValid({
        waypoints: route.waypoints.filter(
          waypoint => waypoint.spotId !== spotId,
        ),
      }),
  );
  return [
    t('records.spot.deleteMessage'),
    routes.length > 0 &&
      t('records.spot.deleteFromRoutes', {routes: joinNames(routes)}),
    invalidated.length > 0 &&
      t('records.spot.invalidatesRoutes', {routes: joinNames(invalidated)}),
    hasCatches && t('catches.keptAfterDelete'),
  ]
    .filter(Boolean)
    .join(' ');
}

function SpotDetail({spot}: {spot: Spot}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {records} = useServices();
  const waterName = useWaterName(spot.waterId);
  const {data: routes = []} = useRecordQuery(
    'routes',
    ['withSpot', spot.id],
    () => records.routes.listBySpot(spot.id),
  );
  const todayDepthM = useDepthMap(spot.waterId).getTodayDepthM(spot);
  const hasCatches = Boolean(useCatchCounts()[spot.id]);
  const spots = useMemo(() => [spot], [spot]);

  return (
    <DetailScreen
      title={spot.name}
      editLabel={t('common.edit')}
      onEdit={() => navigation.navigate('SpotEdit', {id: spot.id})}
      map={{waterId: spot.waterId, spots, target: {spotId: spot.id}}}
      footer={
        <View style={styles.actions}>
          <View>
            <AimButton spotId={spot.id} />
          </View>
          <View style={styles.mainAction}>
            <SendBoatButton target={spot} />
          </View>
        </View>
      }>
      <CastingFigures
        target={spot}
        leadingStats={[
          {
            label: t('records.depth'),
            value: formatter.formatDepth(spot.depthM),
          },
        ]}
      />
      <RodAssignment spot={spot} />
      <SpotCatches spotId={spot.id} />
      <Section>
        {todayDepthM !== null && (
          <ValueRow
            label={t('records.spot.depthToday')}
            value={formatter.formatDepth(todayDepthM)}
          />
        )}
        {spot.notes !== '' && (
          <ValueRow label={t('records.spot.notes')} value={spot.notes} />
        )}
        <ValueRow
          label={t('records.spot.bottom')}
          value={
            spot.bottomType
              ? t(`records.spot.bottomTypes.${spot.bottomType}`)
              : MISSING_VALUE
          }
        />
        <CopyableRow
          label={t('records.spot.coordinates')}
          value={formatter.formatCoordinates(spot)}
          copyLabel={t('records.spot.copyCoordinates')}
        />
        <ValueRow
          label={t('records.water')}
          value={waterName ?? t('records.noWater')}
        />
        <ValueRow
          label={t('records.saved')}
          value={formatter.formatDateTime(spot.createdAt)}
        />
      </Section>
      <RecordActions
        name={spot.name}
        exportScope={{type: 'spot', id: spot.id}}
        deleteMessage={getDeleteMessage(t, spot.id, routes, hasCatches)}
        onDelete={() => records.spots.remove(spot.id)}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  // One row at any text size, so that the figures stay in view on a small phone.
  actions: {flexDirection: 'row', gap: SPACING.sm},
  mainAction: {flex: 1},
});
