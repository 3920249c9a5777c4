import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Spot} from '../../../models/spot';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {PanelCard} from './PanelCard';
import {useHomeStats} from './useHomeStats';

interface SpotCardProps {
  spot: Spot;
  /** Shown for a spot that was saved without a depth. */
  mapDepthM: number | null;
  onClose(): void;
}

export function SpotCard({
  spot,
  mapDepthM,
  onClose,
}: SpotCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const hasAutopilot = useAutopilotBoat() !== null;
  const depth = formatter.formatDepth(spot.depthM ?? mapDepthM);
  const stats = [
    {label: t('map.card.depth'), value: depth},
    ...useHomeStats(spot),
  ];
  return (
    <PanelCard title={spot.name} subtitle={spot.notes} onClose={onClose}>
      <StatRow stats={stats} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('map.card.details')}
          onPress={() =>
            openTab('RecordsTab', {screen: 'SpotDetail', params: {id: spot.id}})
          }
        />
        {hasAutopilot && <SendBoatButton spot={spot} />}
      </ButtonRow>
    </PanelCard>
  );
}
