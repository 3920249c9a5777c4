import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {getHopperName} from './getHopperName';

interface HopperFieldProps {
  hopperCount: number;
  hopperIndexes: readonly number[];
  onChange(hopperIndexes: number[]): void;
}

/** Which hoppers open on arrival: none, one or all. */
export function HopperField({
  hopperCount,
  hopperIndexes,
  onChange,
}: HopperFieldProps): ReactElement | null {
  const {t} = useTranslation();
  const label = t('autopilot.sendBoat.bait');
  if (hopperCount === 0) {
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
  const options = [
    {value: [], label: t('autopilot.hoppers.none')},
    ...allIndexes.map(index => ({
      value: [index],
      label: t(`autopilot.hoppers.${getHopperName(index, hopperCount)}`, {
        number: index + 1,
      }),
    })),
    {
      value: allIndexes,
      label: t(`autopilot.hoppers.${hopperCount === 2 ? 'both' : 'all'}`),
    },
  ];
  const selected = options.find(
    ({value}) => value.join() === hopperIndexes.join(),
  );
  return (
    <SegmentedControl
      accessibilityLabel={label}
      options={options}
      value={selected?.value ?? []}
      onChange={onChange}
    />
  );
}
