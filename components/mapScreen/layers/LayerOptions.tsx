import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Settings} from '../../../models/settings';
import {SwitchRow} from '../../generic/forms/SwitchRow';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {ShareWaterRow} from '../../transfer/sharing/ShareWaterRow';
import type {DepthMapView} from '../../queries/useDepthMap';
import type {MapScreenContent} from '../overview/useMapContent';
import {BackgroundOptions} from './BackgroundOptions';
import {HighlightOptions} from './HighlightOptions';
import {LayerChoice} from './LayerChoice';
import {LevelOptions} from './LevelOptions';
import {TrackOptions} from './TrackOptions';

function getOverlayLimitation(
  sonarMode: boolean,
  {map, hasEchoes}: DepthMapView,
):
  | 'sonarModeOff'
  | 'noDepthMap'
  | 'noHardness'
  | 'weedNeedsEchoes'
  | 'noEchoes'
  | null {
  if (!sonarMode) {
    return 'sonarModeOff';
  }
  if (map === null) {
    return 'noDepthMap';
  }
  if (!hasEchoes) {
    return map.hasHardness ? 'weedNeedsEchoes' : 'noEchoes';
  }
  return map.hasHardness ? null : 'noHardness';
}

export function LayerOptions({
  content: {depthMap, overlay, water, selection, updateSelection},
}: {
  content: MapScreenContent;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {settings} = useServices();
  const sonarMode = useSettings(state => state.sonarMode);
  const selectedOverlay = useSettings(state => state.depthOverlay);
  const hasRelief = useSettings(state => state.shadedRelief);
  const limitation = getOverlayLimitation(sonarMode, depthMap);
  const canShowWeed = sonarMode && depthMap.map !== null && depthMap.hasEchoes;
  const shownOverlay = overlay?.kind ?? (sonarMode ? selectedOverlay : 'off');
  return (
    <>
      <LayerChoice<Settings['depthOverlay']>
        title={t('map.layers.overlay')}
        options={[
          {value: 'depth', label: t('map.layers.depth'), disabled: !sonarMode},
          {
            value: 'hardness',
            label: t('map.layers.hardness'),
            disabled: !sonarMode || !depthMap.map?.hasHardness,
          },
          {value: 'weed', label: t('map.layers.weed'), disabled: !canShowWeed},
          {value: 'off', label: t('map.layers.off'), disabled: !sonarMode},
        ]}
        // The depth stands in for the weed while its echoes are read.
        value={
          canShowWeed && selectedOverlay === 'weed' ? 'weed' : shownOverlay
        }
        onChange={depthOverlay => settings.update({depthOverlay})}
        reason={limitation && t(`map.layers.${limitation}`)}>
        {overlay?.kind === 'depth' && (
          <>
            <SwitchRow
              title={t('map.layers.relief')}
              value={hasRelief}
              onChange={shadedRelief => settings.update({shadedRelief})}
            />
            <HighlightOptions
              scale={overlay.layer.scale}
              onChange={highlight => updateSelection({highlight})}
            />
          </>
        )}
      </LayerChoice>
      {overlay && <LevelOptions todayLevelM={depthMap.todayLevelM} />}
      <BackgroundOptions />
      <SwitchRow
        title={t('map.layers.panButtons')}
        subtitle={t('map.layers.panButtonsHint')}
        value={selection.hasPanButtons}
        onChange={hasPanButtons => updateSelection({hasPanButtons})}
      />
      <TrackOptions
        waterId={water?.id ?? null}
        scanId={selection.scanId}
        onChange={scanId => updateSelection({scanId})}
      />
      {water && (
        <ShareWaterRow
          onPress={() => navigation.navigate('ShareWater', {waterId: water.id})}
        />
      )}
    </>
  );
}
