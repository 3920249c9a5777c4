import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {HOPPER_PULSE_RANGE_US} from '../../../models/hopper';
import {SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {Slider} from '../../generic/forms/Slider';
import {CENTER_PULSE_US, toServoAngleDeg} from './servoAngle';

const STEP_US = 20;

/** Outlined and filled, as the arms of `ServoDial` are. */
const MARKERS = {
  closed: {name: 'circle-outline', color: 'text'},
  open: {name: 'circle', color: 'accent'},
} as const;

interface PositionSliderProps {
  position: keyof typeof MARKERS;
  /** Null is the position that the boat has stored. */
  pulseUs: number | null;
  onChange(pulseUs: number): void;
}

export function PositionSlider({
  position,
  pulseUs,
  onChange,
}: PositionSliderProps): ReactElement {
  const {t} = useTranslation();
  const name = t(`devices.hopper.${position}`);
  const currentUs = pulseUs ?? CENTER_PULSE_US;
  // Feeding the value back during a drag makes the native thumb jump.
  const [thumbUs, setThumbUs] = useState(currentUs);
  const setPulse = (valueUs: number): void => {
    setThumbUs(valueUs);
    onChange(valueUs);
  };
  const {min, max} = HOPPER_PULSE_RANGE_US;
  return (
    <View>
      <View style={styles.heading}>
        <Icon {...MARKERS[position]} size={14} />
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText color="secondaryText" style={styles.value}>
          {pulseUs === null
            ? t('devices.hopper.storedPosition')
            : `${toServoAngleDeg(pulseUs)}°`}
        </AppText>
      </View>
      <View style={styles.controls}>
        <RoundButton
          icon="minus"
          variant="plain"
          color="accent"
          accessibilityLabel={t('devices.hopper.decrease', {name})}
          disabled={currentUs <= min}
          onPress={() => setPulse(currentUs - STEP_US)}
        />
        <Slider
          accessibilityLabel={name}
          minimumValue={min}
          maximumValue={max}
          step={STEP_US}
          value={thumbUs}
          onValueChange={onChange}
          onSlidingComplete={setPulse}
          style={styles.slider}
        />
        <RoundButton
          icon="plus"
          variant="plain"
          color="accent"
          accessibilityLabel={t('devices.hopper.increase', {name})}
          disabled={currentUs >= max}
          onPress={() => setPulse(currentUs + STEP_US)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: {flexGrow: 1},
  value: {fontVariant: ['tabular-nums']},
  controls: {flexDirection: 'row', alignItems: 'center'},
  slider: {flex: 1},
});
