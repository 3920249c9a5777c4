import type {ReactElement} from 'react';

import {RoundButton} from '../../generic/buttons/RoundButton';
import type {IconName} from '../../generic/display/Icon';
import {ListRow} from '../../generic/layout/ListRow';

interface StepperRowProps {
  icon?: IconName;
  name: string;
  valueText: string;
  value: number;
  range: {min: number; max: number};
  decreaseLabel: string;
  increaseLabel: string;
  onChange(value: number): void;
}

export function StepperRow({
  icon,
  name,
  valueText,
  value,
  range,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={valueText}
      trailing={
        <>
          <RoundButton
            icon="minus"
            variant="plain"
            color="accent"
            accessibilityLabel={decreaseLabel}
            disabled={value <= range.min}
            onPress={() => onChange(value - 1)}
          />
          <RoundButton
            icon="plus"
            variant="plain"
            color="accent"
            accessibilityLabel={increaseLabel}
            disabled={value >= range.max}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    />
  );
}
