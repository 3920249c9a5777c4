import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../../generic/RoundButton';
import {ValueRow} from '../../generic/ValueRow';

interface ChannelStepperProps {
  name: string;
  valueText: string;
  value: number;
  range: {min: number; max: number};
  onChange(value: number): void;
}

export function ChannelStepper({
  name,
  valueText,
  value,
  range,
  onChange,
}: ChannelStepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ValueRow label={name} value={valueText}>
      <RoundButton
        icon="minus"
        variant="plain"
        color="accent"
        accessibilityLabel={t('devices.outputs.decrease', {name})}
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <RoundButton
        icon="plus"
        variant="plain"
        color="accent"
        accessibilityLabel={t('devices.outputs.increase', {name})}
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </ValueRow>
  );
}
