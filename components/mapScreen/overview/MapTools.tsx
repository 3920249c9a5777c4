import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import type {IconName} from '../../generic/display/Icon';
import {useSettings} from '../../generic/hooks/useSettings';
import {MapChip} from './MapChip';
import {
  createRouteEditorPanel,
  createSurveyPanel,
  type MapPanel,
} from './mapPanel';
import {useAutopilotBoat} from './useAutopilotBoat';
import type {MapPanelControls} from './useMapPanel';

interface MapToolsProps {
  controls: MapPanelControls;
  onAddByWraps(): void;
}

/** The two ways to add a spot, `children`, and the two tools that need Autopilot. A locked one leads to Activation. */
export function MapTools({
  controls,
  onAddByWraps,
  children,
}: PropsWithChildren<MapToolsProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const boat = useAutopilotBoat();
  const sonarMode = useSettings(settings => settings.sonarMode);

  const renderTool = (
    label: string,
    icon: IconName,
    createPanel: () => MapPanel,
  ): ReactElement =>
    boat?.access === 'locked' ? (
      <MapChip
        isStacked
        icon="lock"
        label={label}
        accessibilityLabel={t('common.unlockFeature', {feature: label})}
        onPress={() =>
          navigation.navigate('Activation', {
            deviceId: boat.device.id,
            feature: 'autopilot',
          })
        }
      />
    ) : (
      <MapChip
        isStacked
        icon={icon}
        label={label}
        onPress={() => controls.setPanel(createPanel())}
      />
    );

  return (
    <View style={styles.tools}>
      <MapChip
        isStacked
        icon="map-marker-plus"
        label={t('map.tools.spot')}
        onPress={controls.selectCentre}
      />
      <MapChip
        isStacked
        icon="map-marker-distance"
        label={t('casting.add.action')}
        onPress={onAddByWraps}
      />
      {children}
      {boat &&
        renderTool(t('map.tools.route'), 'map-marker-path', () =>
          createRouteEditorPanel(null),
        )}
      {boat &&
        sonarMode &&
        renderTool(t('map.tools.survey'), 'radar', createSurveyPanel)}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
