import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING, type ThemeColors} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';

/** Of a one-line chip, at every text size. */
export const CHIP_HEIGHT = 24;

interface ReadoutChipProps {
  icon: IconName;
  text: string;
  accessibilityLabel?: string;
  color?: keyof ThemeColors;
}

export const ReadoutChip = memo(function ReadoutChip({
  icon,
  text,
  accessibilityLabel = text,
  color = 'text',
}: ReadoutChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={styles.chip}>
      <Icon name={icon} size={15} color={color} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.15}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    paddingVertical: 1,
    borderRadius: SPACING.md,
    backgroundColor: colors.overlay,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
