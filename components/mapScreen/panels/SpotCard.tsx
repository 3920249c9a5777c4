import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Spot} from '../../../models/spot';
import {SendBoatButton} from '../../autopilot/SendBoatButton';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import type {DepthMapView} from '../../queries/useDepthMap';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {PanelCard} from './PanelCard';
import {useHomeStats} from './useHomeStats';

interface SpotCardProps {
  spot: Spot;
  depthMap: DepthMapView;
  onClose(): void;
}

export function SpotCard({
  spot,
  depthMap,
  onClose,
}: SpotCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const hasAutopilot = useAutopilotBoat() !== null;
  const depthM = spot.depthM ?? depthMap.getDepth(spot, 0)?.depthM ?? null;
  const todayDepthM = depthMap.getTodayDepthM(spot);
  const stats = [
    {
      label: t(todayDepthM === null ? 'map.card.depth' : 'map.card.today'),
      value: formatter.formatDepth(todayDepthM ?? depthM),
    },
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
        {hasAutopilot && <SendBoatButton target={spot} />}
      </ButtonRow>
    </PanelCard>
  );
}
