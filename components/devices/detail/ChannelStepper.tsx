import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../generic/ListRow';
import {RoundButton} from '../../generic/RoundButton';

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
    <ListRow
      title={name}
      subtitle={valueText}
      trailing={
        <>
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
        </>
      }
    />
  );
}
