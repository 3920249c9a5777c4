import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getDistanceM} from '../../../models/geometry';
import type {Route} from '../../../models/route';
import {AppText} from '../../generic/display/AppText';
import {Pill} from '../../generic/display/Pill';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** Each waypoint with the name of its spot and its distance from the previous one. */
export function WaypointList({
  waypoints,
}: Pick<Route, 'waypoints'>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const spotIds = waypoints.map(waypoint => waypoint.spotId);
  const {data: spots} = useRecordQuery('spots', ['getMany', spotIds], records =>
    Promise.all(spotIds.map(id => (id ? records.spots.get(id) : null))),
  );
  return (
    <View>
      {waypoints.map((waypoint, index) => (
        <ListRow
          key={index}
          title={
            spots?.[index]?.name ??
            t('records.route.waypoint', {number: index + 1})
          }
          subtitle={formatter.formatCoordinates(waypoint)}
          leading={<Pill label={formatter.formatNumber(index + 1)} />}
          trailing={
            index > 0 && (
              <AppText color="secondaryText">
                {formatter.formatDistance(
                  getDistanceM(waypoints[index - 1], waypoint),
                )}
              </AppText>
            )
          }
        />
      ))}
    </View>
  );
}
