import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import type {Spot} from '../../../models/spot';
import {CastingFigures} from '../../casting/CastingFigures';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {SwitchRow} from '../../generic/forms/SwitchRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {Banner} from '../../generic/states/Banner';
import type {DepthMapView} from '../../queries/useDepthMap';
import {PanelCard} from './PanelCard';

interface MoveSpotCardProps {
  spot: Spot;
  /** Where the pin is now; the spot keeps its own position until Save. */
  position: Position;
  depthMap: DepthMapView;
  onClose(): void;
}

export function MoveSpotCard({
  spot,
  position,
  depthMap,
  onClose,
}: MoveSpotCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {records} = useServices();
  const [usesMapDepth, setUsesMapDepth] = useState(true);
  const distanceM = getDistanceM(spot, position);
  const mapDepthM = depthMap.getDepth(position)?.depthM ?? null;
  const depthM = (usesMapDepth ? mapDepthM : null) ?? spot.depthM;
  const save = useMutation({
    mutationFn: () => records.spots.update(spot.id, {...position, depthM}),
    onSuccess: onClose,
  });
  return (
    <PanelCard
      title={spot.name}
      subtitle={
        distanceM === 0
          ? t('casting.move.hint')
          : t('casting.move.distance', {
              distance: formatter.formatDistance(distanceM, 1),
            })
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            label={t('common.save')}
            disabled={distanceM === 0}
            loading={save.isPending}
            onPress={save.mutate}
          />
        </ButtonRow>
      }>
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <CastingFigures
        target={position}
        leadingStats={[
          {label: t('map.card.depth'), value: formatter.formatDepth(depthM)},
        ]}
      />
      {mapDepthM !== null && spot.depthM !== null && (
        <SwitchRow
          title={t('casting.move.useMapDepth')}
          value={usesMapDepth}
          onChange={setUsesMapDepth}
        />
      )}
    </PanelCard>
  );
}
