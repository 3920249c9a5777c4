import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getPathLengthM} from '../../../models/geometry';
import {isRouteValid, type Route} from '../../../models/route';
import {getSurfaceDepthM, type Scan} from '../../../models/scan';
import type {Spot} from '../../../models/spot';
import {Icon} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {Pill} from '../../generic/display/Pill';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {useWaterName} from '../../queries/useWaters';
import {getScanDurationMs, getScanTitle} from '../scans/scanText';
import {RowValues} from './RowValues';
import {BottomThumbnail, ProfileThumbnail, RouteThumbnail} from './thumbnails';

export interface RowProps<Model> {
  record: Model;
  /** Set while the list is picking records. */
  checked?: boolean;
  onPress(): void;
}

export function SpotRow({record: spot, onPress}: RowProps<Spot>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={spot.name}
      subtitle={joinDetails(
        formatter.formatDate(spot.createdAt),
        useWaterName(spot.waterId),
      )}
      valueText={formatter.formatDepth(spot.depthM)}
      leading={<BottomThumbnail bottomType={spot.bottomType} />}
      trailing={
        <RowValues
          value={formatter.formatDepth(spot.depthM)}
          detail={
            spot.bottomType && t(`records.spot.bottomTypes.${spot.bottomType}`)
          }
        />
      }
      onPress={onPress}
    />
  );
}

export function ScanRow({
  record: scan,
  checked,
  onPress,
}: RowProps<Scan>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const durationMs = getScanDurationMs(scan);
  const depthText = formatter.formatDepth(
    getSurfaceDepthM(scan.maxDepthM, scan.transducerOffsetM),
  );
  const values =
    scan.endedAt === null ? (
      <Pill tone="danger" icon="record" label={t('records.scan.recording')} />
    ) : (
      <RowValues
        value={depthText}
        detail={
          durationMs > 0
            ? formatter.formatDuration(durationMs)
            : t('records.scan.imported')
        }
      />
    );
  return (
    <ListRow
      title={getScanTitle(formatter, scan)}
      subtitle={joinDetails(
        scan.name !== '' && formatter.formatDate(scan.startedAt),
        useWaterName(scan.waterId),
      )}
      valueText={
        scan.endedAt === null ? t('records.scan.recording') : depthText
      }
      leading={<ProfileThumbnail depthsM={scan.thumbnailDepthsM} />}
      trailing={
        checked === undefined ? (
          values
        ) : (
          <Icon
            name={
              checked
                ? 'checkbox-marked-circle'
                : 'checkbox-blank-circle-outline'
            }
            color="accent"
          />
        )
      }
      accessibilityRole={checked === undefined ? 'button' : 'checkbox'}
      checked={checked}
      onPress={onPress}
    />
  );
}

export function RouteRow({
  record: route,
  onPress,
}: RowProps<Route>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isValid = isRouteValid(route);
  const lengthText = formatter.formatDistance(getPathLengthM(route.waypoints));
  return (
    <ListRow
      title={route.name}
      subtitle={joinDetails(
        t('records.route.waypointCount', {count: route.waypoints.length}),
        useWaterName(route.waterId),
      )}
      valueText={isValid ? lengthText : t('records.route.invalid')}
      leading={<RouteThumbnail path={route.waypoints} />}
      trailing={
        isValid ? (
          <RowValues value={lengthText} />
        ) : (
          <Pill tone="danger" icon="alert" label={t('records.route.invalid')} />
        )
      }
      onPress={onPress}
    />
  );
}
