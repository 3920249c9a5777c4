import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {Icon} from '../../generic/display/Icon';
import type {MapViewport} from '../../map/view/MapViewport';

/** Marks `viewport.getCentre()`, where a tool's button places a point. */
export function Crosshair({viewport}: {viewport: MapViewport}): ReactElement {
  const insets = useStore(viewport.store, state => state.insets);
  return (
    <View style={[styles.area, insets]}>
      <View style={styles.icon}>
        <Icon name="plus-thick" size={24} color="background" />
      </View>
      <Icon name="plus" size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  icon: {position: 'absolute'},
});
