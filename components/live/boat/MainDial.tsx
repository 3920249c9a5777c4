import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {useBoat} from '../../autopilot/useBoat';
import {SquareFrame} from '../../generic/layout/SquareFrame';
import {BatteryGauge} from './BatteryGauge';
import {Compass} from './Compass';

const MIN_LEGIBLE_SIZE = 112;
const MAX_SIZE = 420;

/** The compass, or the battery on a boat without GPS. It is hidden when the controls need the space. */
export function MainDial({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {hasGps} = useBoat(boat => getBoatControls(boat?.device));
  const Dial = hasGps ? Compass : BatteryGauge;
  return (
    <SquareFrame minSize={0} maxSize={MAX_SIZE} style={style}>
      {size => size >= MIN_LEGIBLE_SIZE && <Dial size={size} />}
    </SquareFrame>
  );
}
