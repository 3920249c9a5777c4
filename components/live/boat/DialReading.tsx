import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../generic/display/AppText';

/** A smaller dial has no room for the detail. */
const MIN_DETAILED_SIZE = 190;
const VALUE_HEIGHT_FRACTION = 0.15;

interface DialReadingProps {
  dialSize: number;
  label: string;
  value: string;
  detail: string | null;
}

/** The text in the middle of a dial. It scales with the dial rather than with the system's text size. */
export function DialReading({
  dialSize,
  label,
  value,
  detail,
}: DialReadingProps): ReactElement {
  const fontSize = Math.round(dialSize * VALUE_HEIGHT_FRACTION);
  const textProps = {align: 'center', maxFontSizeMultiplier: 1} as const;
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`}>
      <AppText variant="caption" color="secondaryText" {...textProps}>
        {label}
      </AppText>
      <AppText
        variant="reading"
        style={{fontSize, lineHeight: fontSize * 1.2}}
        {...textProps}>
        {value}
      </AppText>
      {detail !== null && dialSize >= MIN_DETAILED_SIZE && (
        <AppText variant="label" color="accent" {...textProps}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
