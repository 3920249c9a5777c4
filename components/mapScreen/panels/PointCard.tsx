import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getFeatureAccess} from '../../../models/device';
import type {Position} from '../../../models/position';
import {isConnected} from '../../../services/connection/selectors';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {useBoat} from '../../autopilot/useBoat';
import {CastingFigures} from '../../casting/CastingFigures';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {useAddSpot} from '../../map/content/useAddSpot';
import type {DepthMapView} from '../../queries/useDepthMap';
import {PanelCard} from './PanelCard';
import {useMoveHome} from './useMoveHome';

const HARDNESS_NAMES = ['soft', 'medium', 'hard'] as const;

function getHardnessName(hardness: number): (typeof HARDNESS_NAMES)[number] {
  const {length} = HARDNESS_NAMES;
  return HARDNESS_NAMES[Math.min(length - 1, Math.floor(hardness * length))];
}

interface PointCardProps {
  position: Position;
  depthMap: DepthMapView;
  onClose(): void;
}

/** The map's data at a tapped position. */
export function PointCard({
  position,
  depthMap,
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
  const levelM = depthMap.map?.levelM ?? 0;
  const notes =
    hasDepths && depth
      ? [
          t(depth.isMeasured ? 'map.card.measured' : 'map.card.estimated'),
          ...(levelM === 0 ? [] : [t('map.card.today')]),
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
      onClose={onClose}>
      <CastingFigures target={position} leadingStats={bottomStats} />
      <ButtonRow>
        {hasHome && (
          <Button
            variant="secondary"
            label={t('map.home.moveHere')}
            onPress={() => moveHome(position)}
          />
        )}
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
    </PanelCard>
  );
}
