import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {useSettings} from '../../generic/hooks/useSettings';
import {Sheet} from '../../generic/overlays/Sheet';
import {TerrainRow} from '../../terrain/TerrainRow';
import type {MapScreenContent} from '../overview/useMapContent';
import {PanelCard} from '../panels/PanelCard';
import {LayerOptions} from './LayerOptions';

interface LayersPanelProps {
  content: MapScreenContent;
  isWide: boolean;
  onClose(): void;
}

/** A side card on a wide screen and a low sheet on a narrow one, so that the map stays in view. */
export function LayersPanel({
  content,
  isWide,
  onClose,
}: LayersPanelProps): ReactElement {
  const {t} = useTranslation();
  const title = t('map.controls.layers');
  const navigation = useNavigation();
  const sonarMode = useSettings(settings => settings.sonarMode);
  const {water} = content;
  const options = (
    <>
      {sonarMode && water && (
        <TerrainRow
          onPress={() => {
            onClose();
            navigation.navigate('Terrain', {waterId: water.id});
          }}
        />
      )}
      <LayerOptions content={content} />
    </>
  );
  return isWide ? (
    <PanelCard title={title} onClose={onClose}>
      <View style={styles.options}>{options}</View>
    </PanelCard>
  ) : (
    <Sheet visible low title={title} onClose={onClose}>
      {options}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: SPACING.lg, paddingHorizontal: SPACING.xs},
});
