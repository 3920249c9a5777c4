import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {DepthLabel} from '../echogram/DepthLabel';
import {useServices} from '../generic/hooks/useServices';
import {LiveMap} from '../map/LiveMap';
import {EchoStrip} from './sonar/EchoStrip';
import {useIsSonarShown} from './useLiveLayout';

const DEPTH_FONT_SIZE = 48;

/** The map to drive by; with a sonar, also its depth and an echo strip. `children` are further chips. */
export function MapPanel({children}: PropsWithChildren): ReactElement {
  const source = useStore(useServices().sonar.store, state => state.source);
  const hasSonar = useIsSonarShown() && source !== null;
  return (
    <View style={styles.panel}>
      <LiveMap>
        {hasSonar && <LiveDepth />}
        {children}
      </LiveMap>
      {hasSonar && <EchoStrip key={source.deviceId} source={source} />}
    </View>
  );
}

/** Subscribes by itself, so that a new depth does not render the map. */
function LiveDepth(): ReactElement {
  const depthM = useStore(useServices().sonar.store, state => state.depthM);
  return <DepthLabel depthM={depthM} fontSize={DEPTH_FONT_SIZE} />;
}

const styles = StyleSheet.create({panel: {flex: 1, overflow: 'hidden'}});
