import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {getHopperName} from './getHopperName';

interface HopperFieldProps {
  hopperCount: number;
  /** Null releases no bait. */
  hopperIndex: number | null;
  onChange(hopperIndex: number | null): void;
}

/** Which hopper opens on arrival. */
export function HopperField({
  hopperCount,
  hopperIndex,
  onChange,
}: HopperFieldProps): ReactElement {
  const {t} = useTranslation();
  const label = t('autopilot.sendBoat.bait');
  if (hopperCount === 1) {
    return (
      <SwitchRow
        title={label}
        value={hopperIndex !== null}
        onChange={isOn => onChange(isOn ? 0 : null)}
      />
    );
  }
  const hopperOptions = range(hopperCount).map(index => ({
    value: index,
    label: t(`autopilot.hoppers.${getHopperName(index, hopperCount)}`, {
      number: index + 1,
    }),
  }));
  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <SegmentedControl
        accessibilityLabel={label}
        options={[
          {value: null, label: t('autopilot.sendBoat.noRelease')},
          ...hopperOptions,
        ]}
        value={hopperIndex}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
