import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getPathLengthM} from '../../../models/geometry';
import {isRouteValid, type Route} from '../../../models/route';
import {GoButton} from '../../autopilot/GoButton';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {Banner} from '../../generic/states/Banner';
import type {RecordsScreenProps} from '../../navigation';
import {DetailScreen} from '../DetailScreen';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {WaterField} from '../WaterPicker';
import {WaypointList} from './WaypointList';

export function RouteDetailScreen({
  route: {params},
}: RecordsScreenProps<'RouteDetail'>): ReactElement {
  return (
    <RecordPager kind="routes" params={params}>
      {route => <RouteDetail route={route} />}
    </RecordPager>
  );
}

function RouteDetail({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const saveChange = useSaveChange();
  const {routes} = useServices().records;
  const [isRenaming, setIsRenaming] = useState(false);
  const {id, name, waypoints, waterId} = route;
  const isValid = isRouteValid(route);
  const openOnMap = (): void =>
    openTab('MapTab', {
      screen: 'MapOverview',
      params: {routeId: id, isEditing: true},
    });

  return (
    <DetailScreen
      title={name}
      editLabel={t('records.rename')}
      onEdit={() => setIsRenaming(true)}
      header={
        !isValid && (
          <Banner tone="danger" message={t('records.route.invalidMessage')} />
        )
      }
      map={
        waypoints.length > 0 ? {waterId, route, target: {routeId: id}} : null
      }
      footer={isValid && <GoButton route={route} />}>
      <StatRow
        stats={[
          {
            label: t('records.route.length'),
            value: formatter.formatDistance(getPathLengthM(waypoints)),
          },
          {
            label: t('records.route.waypoints', {count: waypoints.length}),
            value: formatter.formatNumber(waypoints.length),
          },
          {
            label: t('records.route.state'),
            value: t(isValid ? 'records.route.valid' : 'records.route.invalid'),
          },
        ]}
      />
      <WaypointList waypoints={waypoints} />
      <RecordActions
        name={name}
        exportScope={{type: 'route', id}}
        deleteMessage={t('records.route.deleteMessage')}
        onDelete={() => routes.remove(id)}>
        <WaterField
          waterId={waterId}
          position={waypoints[0]}
          onChange={nextWaterId =>
            saveChange(() => routes.update(id, {waterId: nextWaterId}))
          }
        />
        <ListRow
          icon="vector-polyline-edit"
          title={t('records.route.editOnMap')}
          onPress={openOnMap}
        />
      </RecordActions>
      {isRenaming && (
        <NameSheet
          title={t('records.rename')}
          initialName={name}
          onSave={nextName => routes.update(id, {name: nextName})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </DetailScreen>
  );
}
