import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Scan} from '../../../../models/scan';
import type {ScanPlayer} from '../../../../services/scans/playback/ScanPlayer';
import {useLayout} from '../../../generic/hooks/useLayout';
import {useServices} from '../../../generic/hooks/useServices';
import {PlaybackEchogram} from './PlaybackEchogram';
import {ScanOverview} from './ScanOverview';
import {TransportBar} from './TransportBar';

interface PlaybackViewProps {
  scan: Scan;
  player: ScanPlayer;
  /** Opens paused at this ping. */
  frameIndex?: number;
}

/** Starts playing when it appears, and pauses when another screen or app covers it. */
export function PlaybackView({
  scan,
  player,
  frameIndex,
}: PlaybackViewProps): ReactElement {
  const {isLandscape} = useLayout();
  const {appState} = useServices().adapters;
  const insets = useSafeAreaInsets();
  useEffect(() => {
    player.seekToFrame(frameIndex ?? 0);
    if (frameIndex === undefined) {
      player.play();
    }
  }, [player, frameIndex]);
  useFocusEffect(useCallback(() => () => player.pause(), [player]));
  useEffect(() => appState.onChange(() => player.pause()), [appState, player]);
  return (
    <View
      style={[
        styles.fill,
        isLandscape && styles.row,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View style={styles.fill}>
        <View style={styles.fill}>
          <PlaybackEchogram scan={scan} player={player} />
        </View>
        <TransportBar player={player} />
      </View>
      <ScanOverview scan={scan} player={player} isSidebar={isLandscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});
