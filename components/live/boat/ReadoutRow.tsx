import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {MISSING_VALUE} from '../../../translation/formatter';
import {useBoat} from '../../autopilot/useBoat';
import {useRangeM} from '../../devices/battery/useRangeM';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useBoatReadings} from './useBoatReadings';

type ReadoutName =
  'heading' | 'speed' | 'home' | 'satellites' | 'accuracy' | 'range';

const MAX_FONT_SCALE = 1.2;
/** Of the two lines at the default text size, without the spacing below the value. */
const MIN_LEGIBLE_HEIGHT = 40;
const MIN_LEGIBLE_WIDTH = 64;
const COLUMN_WIDTH = 100;
const EDGE_ALIGNMENTS = ['left', 'right'] as const;

interface ReadoutRowProps {
  names: [ReadoutName] | [ReadoutName, ReadoutName];
  /** Pushes the two readouts to the edges. */
  isSpread?: boolean;
  isColumn?: boolean;
}

/** Absent on a boat without GPS, which has none of these readings. */
export function ReadoutRow({
  names,
  isSpread = false,
  isColumn = false,
}: ReadoutRowProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {headingDeg, speedMps, homeDistanceM, satelliteCount, accuracyM} =
    useBoatReadings();
  const rangeM = useRangeM();
  const {hasGps} = useBoat(boat => getBoatControls(boat?.device));
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [size, setSize] = useState({width: Infinity, height: Infinity});
  const lineCount = isColumn ? names.length : 1;
  const isClipped =
    size.width < MIN_LEGIBLE_WIDTH ||
    size.height < lineCount * MIN_LEGIBLE_HEIGHT * fontScale;
  if (!hasGps) {
    return null;
  }
  const values = {
    heading: formatter.formatBearing(headingDeg),
    speed: formatter.formatSpeed(speedMps),
    home: formatter.formatDistance(homeDistanceM),
    range: formatter.formatDistance(rangeM),
    satellites:
      satelliteCount === null
        ? MISSING_VALUE
        : formatter.formatNumber(satelliteCount),
    accuracy: formatter.formatAccuracy(accuracyM),
  };
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        styles.row,
        isColumn && styles.column,
        isClipped && styles.hidden,
      ]}>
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
    maxFontSizeMultiplier: MAX_FONT_SCALE,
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
  // On a very short screen the readouts are hidden, so that the buttons fit.
  row: {flexDirection: 'row', flexShrink: 1, overflow: 'hidden'},
  column: {flexDirection: 'column', width: COLUMN_WIDTH},
  hidden: {opacity: 0},
  readout: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    justifyContent: 'center',
  },
});
