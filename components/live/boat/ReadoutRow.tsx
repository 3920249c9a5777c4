import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {useBoat} from '../../autopilot/useBoat';
import {AppText} from '../../generic/AppText';
import {useFormat} from '../../generic/useFormat';
import {useBoatReadings} from './useBoatReadings';

type ReadoutName = 'heading' | 'speed' | 'home';

const EDGE_ALIGNMENTS = ['left', 'right'] as const;

interface ReadoutRowProps {
  names: [ReadoutName, ReadoutName];
  /** Pushes the two readouts to the edges. */
  isSpread?: boolean;
}

/** Absent on a boat without GPS, which has none of these readings. */
export function ReadoutRow({
  names,
  isSpread = false,
}: ReadoutRowProps): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {headingDeg, speedMps, homeDistanceM} = useBoatReadings();
  const {hasGps} = useBoat(boat => getBoatControls(boat?.device));
  if (!hasGps) {
    return null;
  }
  const values = {
    heading: format.bearing(headingDeg),
    speed: format.speed(speedMps),
    home: format.distance(homeDistanceM),
  };
  return (
    <View style={styles.row}>
      {names.map((name, index) => (
        <Readout
          key={name}
          label={t(`live.boat.${name}`)}
          value={values[name]}
          align={isSpread ? EDGE_ALIGNMENTS[index] : 'center'}
        />
      ))}
    </View>
  );
}

interface ReadoutProps {
  label: string;
  value: string;
  align: 'left' | 'center' | 'right';
}

function Readout({label, value, align}: ReadoutProps): ReactElement {
  const textProps = {
    align,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.2,
  };
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={styles.readout}>
      <AppText variant="caption" color="secondaryText" {...textProps}>
        {label}
      </AppText>
      <AppText variant="reading" {...textProps}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a very short screen the readouts give way to the buttons.
  row: {flexDirection: 'row', flexShrink: 1, overflow: 'hidden'},
  readout: {flexGrow: 1, flexShrink: 1, minWidth: '45%'},
});
