import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {useBoat} from '../../autopilot/useBoat';
import {SquareFrame} from '../../generic/layout/SquareFrame';
import {BatteryGauge} from './BatteryGauge';
import {Compass} from './Compass';
import {ReadoutRow} from './ReadoutRow';

const MIN_LEGIBLE_SIZE = 112;
const MIN_READOUT_SIZE = 56;
const MAX_SIZE = 420;

/** The compass, or the battery on a boat without GPS. When the controls need the space, only the distance from Home remains. */
export function MainDial({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {hasGps} = useBoat(boat => getBoatControls(boat?.device));
  const Dial = hasGps ? Compass : BatteryGauge;
  return (
    <SquareFrame minSize={0} maxSize={MAX_SIZE} style={style}>
      {size =>
        size >= MIN_LEGIBLE_SIZE ? (
          <Dial size={size} />
        ) : (
          size >= MIN_READOUT_SIZE && (
            <View style={styles.readout}>
              <ReadoutRow names={['home']} />
            </View>
          )
        )
      }
    </SquareFrame>
  );
}

const styles = StyleSheet.create({readout: {alignSelf: 'stretch'}});
