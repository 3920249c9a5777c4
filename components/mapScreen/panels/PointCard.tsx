import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getFeatureAccess} from '../../../models/device';
import {getHardnessName} from '../../../models/hardness';
import type {Position} from '../../../models/position';
import {isConnected} from '../../../services/connection/selectors';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {useBoat} from '../../autopilot/useBoat';
import {CastingFigures} from '../../casting/CastingFigures';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {useAddSpot} from '../../map/content/useAddSpot';
import {useWeedText} from '../../map/content/useWeedText';
import type {DepthMapView} from '../../queries/useDepthMap';
import {NearbyPings} from './NearbyPings';
import {PanelCard} from './PanelCard';
import {useMoveHome} from './useMoveHome';

interface PointCardProps {
  position: Position;
  depthMap: DepthMapView;
  onMeasure(start: Position): void;
  onClose(): void;
}

/** The map's data at a tapped position. */
export function PointCard({
  position,
  depthMap,
  onMeasure,
  onClose,
}: PointCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const addSpot = useAddSpot(depthMap);
  const moveHome = useMoveHome(onClose);
  const sonarMode = useSettings(settings => settings.sonarMode);
  const hasAutopilot = useBoat(
    boat =>
      boat !== null &&
      isConnected(boat) &&
      getFeatureAccess(boat.device, 'autopilot') === 'active',
  );
  const isOpenWater = useStore(
    useServices().charts.store,
    ({chart}) => !chart?.findObstacleAt(position),
  );
  const canSend = hasAutopilot && isOpenWater;
  const hasHome = useStore(
    useServices().home.store,
    state => state.homePosition !== null,
  );

  const hasDepths = sonarMode && depthMap.map !== null;
  const depth = depthMap.getDepth(position);
  const hardness = hasDepths ? depthMap.getHardness(position) : null;
  const reading =
    depth === null
      ? t('map.card.notSurveyed')
      : t(
          depth.isMeasured
            ? 'map.card.depthReading'
            : 'map.card.estimatedReading',
          {depth: formatter.formatDepth(depth.depthM)},
        );
  const weedText = useWeedText(depthMap, position);
  const levelM = depthMap.map?.levelM ?? 0;
  const notes =
    hasDepths && depth
      ? [
          t(depth.isMeasured ? 'map.card.measured' : 'map.card.estimated'),
          ...(levelM === 0 ? [] : [t('map.card.today')]),
          ...(weedText === null ? [] : [weedText]),
        ]
      : [];
  const bottomStats =
    hardness === null
      ? []
      : [
          {
            label: t('map.card.bottom'),
            value: t(`map.card.hardness.${getHardnessName(hardness)}`),
          },
        ];

  return (
    <PanelCard
      title={hasDepths ? reading : t('map.markers.point')}
      subtitle={[...notes, formatter.formatCoordinates(position)].join(' · ')}
      actions={
        <RoundButton
          variant="plain"
          color="accent"
          icon="ruler"
          accessibilityLabel={t('ruler.measureFromHere')}
          onPress={() => onMeasure(position)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant={canSend ? 'secondary' : 'primary'}
            icon="map-marker-plus"
            label={t('map.card.saveSpot')}
            onPress={() => {
              onClose();
              addSpot(position);
            }}
          />
          {canSend && <SendBoatButton target={position} />}
        </ButtonRow>
      }
      onClose={onClose}>
      <CastingFigures target={position} leadingStats={bottomStats} />
      {hasHome && (
        <Button
          variant="secondary"
          label={t('map.home.moveHere')}
          onPress={() => moveHome(position)}
        />
      )}
      {sonarMode && (
        <NearbyPings waterId={depthMap.waterId} position={position} />
      )}
    </PanelCard>
  );
}
