import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';
import {MAX_LABEL_FONT_SCALE} from '../../map/view/labelMetrics';

interface MapChipProps {
  icon: IconName;
  label: string;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  /** Puts the icon above the label, so that several fit across a phone. */
  isStacked?: boolean;
  onPress(): void;
}

/** A labelled button that floats over the map. */
export function MapChip({
  icon,
  label,
  trailingIcon,
  accessibilityLabel = label,
  isStacked = false,
  onPress,
}: MapChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isStacked && styles.stackedChip]}>
      <Icon name={icon} size={20} color="accent" />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={isStacked ? 1 : MAX_LABEL_FONT_SCALE}
        style={[styles.label, isStacked && styles.stackedLabel]}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color="secondaryText" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: 14,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
  stackedChip: {
    minWidth: TOUCH_TARGET,
    maxWidth: 104,
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 5,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS,
  },
  label: {flexShrink: 1},
  stackedLabel: {fontSize: 12, lineHeight: 16},
}));
