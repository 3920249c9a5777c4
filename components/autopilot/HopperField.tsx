import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {getHoppersLabel} from './hopperText';

interface HopperFieldProps {
  hopperCount: number;
  hopperIndexes: readonly number[];
  /** Leaves out the choice of none. */
  isRequired?: boolean;
  onChange(hopperIndexes: number[]): void;
}

/** Which hoppers open on arrival: none, one or all. */
export function HopperField({
  hopperCount,
  hopperIndexes,
  isRequired = false,
  onChange,
}: HopperFieldProps): ReactElement | null {
  const {t} = useTranslation();
  const label = t('autopilot.sendBoat.bait');
  if (hopperCount === 0 || (hopperCount === 1 && isRequired)) {
    return null;
  }
  if (hopperCount === 1) {
    return (
      <SwitchRow
        title={label}
        value={hopperIndexes.length > 0}
        onChange={isOn => onChange(isOn ? [0] : [])}
      />
    );
  }
  const allIndexes = range(hopperCount);
  const options = [[], ...allIndexes.map(index => [index]), allIndexes].map(
    value => ({value, label: getHoppersLabel(t, value, hopperCount)}),
  );
  const selected = options.find(
    ({value}) => value.join() === hopperIndexes.join(),
  );
  return (
    <SegmentedControl
      accessibilityLabel={label}
      options={isRequired ? options.slice(1) : options}
      value={selected?.value ?? []}
      onChange={onChange}
    />
  );
}
