import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Position} from '../../models/position';
import {RADIUS} from '../../stylesheets';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {RecordMap} from '../map/RecordMap';

const MAP_HEIGHT_FRACTION = 0.3;

/** A path that the boat is about to take, on the current water's map. */
export function PathPreview({path}: {path: Position[]}): ReactElement {
  const {height} = useLayout();
  const {currentWater} = useServices();
  const waterId = useStore(currentWater.store, state => state.waterId);
  const route = useMemo(() => ({waypoints: path}), [path]);
  return (
    <View style={[styles.map, {height: height * MAP_HEIGHT_FRACTION}]}>
      <RecordMap waterId={waterId} route={route} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {borderRadius: RADIUS, overflow: 'hidden'},
});
