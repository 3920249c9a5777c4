import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {SonarSource} from '../../../services/sonar/sonarSource';
import {SPACING} from '../../../stylesheets';
import {DepthViewport} from '../../../services/echogram/DepthViewport';
import {Echogram} from '../../echogram/Echogram';
import {EchogramButton} from '../../echogram/EchogramButtons';
import {useServices} from '../../generic/hooks/useServices';
import {useSaveSpotHere} from '../useSaveSpotHere';
import {StoppedScrim} from './LiveReadouts';
import {RecordButton} from './RecordButton';

const BUTTONS_WIDTH = 128;

/** A low echogram under the map, with its buttons beside it. */
export function EchoStrip({source}: {source: SonarSource}): ReactElement {
  const {t} = useTranslation();
  const {sonar} = useServices();
  const [viewport] = useState(() => new DepthViewport());
  const isReceiving = useStore(sonar.store, state => state.isReceiving);
  const saveSpotHere = useSaveSpotHere('boat');
  return (
    <View style={styles.strip}>
      <View style={styles.buttons}>
        <RecordButton />
        <EchogramButton
          icon="map-marker-plus"
          caption={t('sonar.captions.saveSpot')}
          accessibilityLabel={t('sonar.saveSpot')}
          onPress={saveSpotHere}
        />
      </View>
      <View style={styles.picture}>
        <Echogram
          source={sonar.history}
          viewport={viewport}
          hasEcho={source.hasEcho}
          transducerOffsetM={source.transducerOffsetM}
        />
        {!isReceiving && <StoppedScrim />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {height: '22%', minHeight: 56, maxHeight: 160, flexDirection: 'row'},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    width: BUTTONS_WIDTH,
    paddingHorizontal: SPACING.xs,
  },
  picture: {flex: 1, overflow: 'hidden'},
});
