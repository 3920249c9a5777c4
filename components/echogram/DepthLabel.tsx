import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Text, TSpan} from 'react-native-svg';

import {PALETTES} from '../../stylesheets/palettes';
import {useFormatter} from '../generic/hooks/useFormatter';
import {usePaletteName} from './usePaletteName';

// Proportions of the whole number's font size.
const DECIMAL_SCALE = 0.62;
const UNIT_SCALE = 0.34;
const OUTLINE_SCALE = 0.09;
const BASELINE_SCALE = 0.84;
const DIGIT_WIDTH_SCALE = 0.66;
/** Of the decimal and the unit together. */
const SUFFIX_WIDTH_SCALE = 1.2;

interface DepthLabelProps {
  depthM: number | null;
  fontSize: number;
}

/** The large depth, outlined so that it reads on any part of the picture. */
export function DepthLabel({depthM, fontSize}: DepthLabelProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const text = formatter.formatDepthValue(depthM);
  // The last two characters are the decimal separator and one digit.
  const wholeLength = depthM === null ? text.length : text.length - 2;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={
        depthM === null
          ? t('sonar.noDepth')
          : t('sonar.depth', {depth: formatter.formatDepth(depthM)})
      }>
      <OutlinedNumber
        text={text}
        wholeLength={wholeLength}
        unit={formatter.depthUnit}
        fontSize={fontSize}
      />
    </View>
  );
}

interface OutlinedNumberProps {
  text: string;
  /** How many characters of `text` have the full size. */
  wholeLength: number;
  unit: string;
  fontSize: number;
}

/** Memoised, because most readings round to the text of the one before. */
const OutlinedNumber = memo(function OutlinedNumber({
  text,
  wholeLength,
  unit,
  fontSize,
}: OutlinedNumberProps): ReactElement {
  const palette = PALETTES[usePaletteName()];
  const outlineWidth = fontSize * OUTLINE_SCALE;
  const width =
    fontSize * (wholeLength * DIGIT_WIDTH_SCALE + SUFFIX_WIDTH_SCALE);
  return (
    <Svg aria-hidden width={width} height={fontSize}>
      {[outlineWidth, 0].map(strokeWidth => (
        <Text
          key={strokeWidth}
          x={outlineWidth / 2}
          y={fontSize * BASELINE_SCALE}
          fontWeight="800"
          fill={palette.marker}
          stroke={palette.markerOutline}
          strokeWidth={strokeWidth}
          strokeLinejoin="round">
          <TSpan fontSize={fontSize}>{text.slice(0, wholeLength)}</TSpan>
          <TSpan fontSize={fontSize * DECIMAL_SCALE}>
            {text.slice(wholeLength)}
          </TSpan>
          <TSpan dx={outlineWidth} fontSize={fontSize * UNIT_SCALE}>
            {unit}
          </TSpan>
        </Text>
      ))}
    </Svg>
  );
});
