import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {MAX_LINE_LENGTH_M} from '../../../models/casting';
import {getDistanceM} from '../../../models/geometry';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useSettings} from '../../generic/hooks/useSettings';
import type {DepthMapView} from '../../queries/useDepthMap';
import {PanelCard} from '../panels/PanelCard';
import {PanelText} from '../panels/PanelText';
import {CrossSection} from './CrossSection';
import {MIN_RULER_LENGTH_M, type RulerStore} from './rulerStore';

interface RulerCardProps {
  ruler: RulerStore;
  depthMap: DepthMapView;
  onPlaceAtCrosshair(): void;
  onClose(): void;
}

export function RulerCard({
  ruler,
  depthMap,
  onPlaceAtCrosshair,
  onClose,
}: RulerCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const sonarMode = useSettings(settings => settings.sonarMode);
  const {start, end, cursorFraction} = useStore(ruler);
  const lengthM = getDistanceM(start, end);
  const hasLine = lengthM >= MIN_RULER_LENGTH_M;

  const formatLength = (distanceM: number): string =>
    joinDetails(
      formatter.formatDistance(distanceM),
      distanceM <= MAX_LINE_LENGTH_M && formatter.formatWraps(distanceM),
    );
  const getHint = (): string | null => {
    if (!hasLine) {
      return t('ruler.hint');
    }
    if (!sonarMode) {
      return t('map.layers.sonarModeOff');
    }
    return depthMap.map === null && depthMap.status === 'ready'
      ? t('map.layers.noDepthMap')
      : null;
  };
  const hint = getHint();
  const hasSection = hint === null && depthMap.map !== null;

  return (
    <PanelCard
      hasReadings={hasLine}
      title={hasLine ? formatLength(lengthM) : t('ruler.title')}
      subtitle={
        hasSection
          ? t('ruler.cursorAt', {
              length: formatLength(cursorFraction * lengthM),
            })
          : undefined
      }
      actions={
        <>
          <RoundButton
            variant="plain"
            color="accent"
            icon="swap-horizontal"
            accessibilityLabel={t('ruler.swapEnds')}
            disabled={!hasLine}
            onPress={() =>
              ruler.setState({
                start: end,
                end: start,
                cursorFraction: 1 - cursorFraction,
              })
            }
          />
          <RoundButton
            variant="plain"
            color="accent"
            icon="crosshairs"
            accessibilityLabel={t('ruler.moveEnd')}
            onPress={onPlaceAtCrosshair}
          />
        </>
      }
      onClose={onClose}>
      {hint !== null && <PanelText>{hint}</PanelText>}
      {hasSection && <CrossSection ruler={ruler} waterId={depthMap.waterId} />}
    </PanelCard>
  );
}
