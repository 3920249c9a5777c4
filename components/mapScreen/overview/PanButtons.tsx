import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import type {MapViewport} from '../../map/view/MapViewport';

const PAN_STEP_DP = 60;
const DIRECTIONS = [
  {name: 'panWest', icon: 'arrow-left', x: 1, y: 0},
  {name: 'panNorth', icon: 'arrow-up', x: 0, y: 1},
  {name: 'panSouth', icon: 'arrow-down', x: 0, y: -1},
  {name: 'panEast', icon: 'arrow-right', x: -1, y: 0},
] as const;

/** The button equivalent of dragging the map. */
export function PanButtons({viewport}: {viewport: MapViewport}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {DIRECTIONS.map(({name, icon, x, y}) => (
        <RoundButton
          key={name}
          icon={icon}
          accessibilityLabel={t(`map.controls.${name}`)}
          onPress={() =>
            viewport.panBy({x: x * PAN_STEP_DP, y: y * PAN_STEP_DP})
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none'},
});
