import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TRIP_SPEEDS_MPS} from '../../models/missionPlan';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {useFormatter} from '../generic/hooks/useFormatter';

interface SpeedFieldProps {
  /** Null is the boat's own cruise speed. */
  speedMps: number | null;
  onChange(speedMps: number | null): void;
}

export function SpeedField({
  speedMps,
  onChange,
}: SpeedFieldProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const label = t('autopilot.preview.speed');
  return (
    <View style={styles.field}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <SegmentedControl
        accessibilityLabel={label}
        options={[
          {value: null, label: t('autopilot.preview.ownSpeed')},
          ...TRIP_SPEEDS_MPS.map(value => ({
            value,
            label: formatter.formatSpeed(value),
          })),
        ]}
        value={speedMps}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  label: {paddingHorizontal: SPACING.xs},
});
