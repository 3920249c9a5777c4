import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {measureCast} from '../../../models/casting';
import type {Position} from '../../../models/position';
import type {Spot} from '../../../models/spot';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {AimButton} from '../../casting/AimButton';
import {CastingFigures} from '../../casting/CastingFigures';
import {useCastingOrigin} from '../../casting/useCastingOrigin';
import {SpotCatches} from '../../catches/SpotCatches';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import type {DepthMapView} from '../../queries/useDepthMap';
import {RodAssignment} from '../../rods/RodAssignment';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {PanelCard} from './PanelCard';
import {PanelText} from './PanelText';

interface SpotCardProps {
  spot: Spot;
  depthMap: DepthMapView;
  onMeasure(start: Position, end?: Position): void;
  onMove(): void;
  onClose(): void;
}

export function SpotCard({
  spot,
  depthMap,
  onMeasure,
  onMove,
  onClose,
}: SpotCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const hasAutopilot = useAutopilotBoat() !== null;
  const depthM = spot.depthM ?? depthMap.getDepth(spot, 0)?.depthM ?? null;
  const todayDepthM = depthMap.getTodayDepthM(spot);
  const depthStat = {
    label: t(todayDepthM === null ? 'map.card.depth' : 'map.card.today'),
    value: formatter.formatDepth(todayDepthM ?? depthM),
  };
  const origin = useCastingOrigin()?.position;
  const measureCastLine = (): void =>
    origin && measureCast(origin, spot).lineLengthM !== null
      ? onMeasure(origin, spot)
      : onMeasure(spot);
  return (
    <PanelCard
      title={spot.name}
      actions={
        <>
          <RoundButton
            variant="plain"
            color="accent"
            icon="ruler"
            accessibilityLabel={t('ruler.measureToSpot')}
            onPress={measureCastLine}
          />
          <RoundButton
            variant="plain"
            color="accent"
            icon="cursor-move"
            accessibilityLabel={t('casting.move.action')}
            onPress={onMove}
          />
          <RoundButton
            variant="plain"
            color="accent"
            icon="information-outline"
            accessibilityLabel={t('map.card.details')}
            onPress={() =>
              openTab('RecordsTab', {
                screen: 'SpotDetail',
                params: {id: spot.id},
              })
            }
          />
        </>
      }
      footer={
        <ButtonRow>
          <AimButton spotId={spot.id} />
          {hasAutopilot && <SendBoatButton target={spot} />}
        </ButtonRow>
      }
      onClose={onClose}>
      <CastingFigures target={spot} leadingStats={[depthStat]} />
      <RodAssignment spot={spot} />
      {Boolean(spot.notes) && <PanelText>{spot.notes}</PanelText>}
      <SpotCatches spotId={spot.id} />
    </PanelCard>
  );
}
